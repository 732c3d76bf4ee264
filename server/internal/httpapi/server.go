// Package httpapi serves the API that openapi.yaml defines. Middleware authorizes and validates each
// request against that file; a handler converts between API types and one call of a lower layer.
package httpapi

import (
	"github.com/jonboulle/clockwork"

	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
	"passfold/server/internal/realtime"
)

// Server has one handler method for each operation of openapi.yaml.
type Server struct {
	DB      *database.DB
	Clock   clockwork.Clock
	Storage *filestorage.Client
	Hub     *realtime.Hub
	Auth    *auth.Service
	Logos   *business.LogoService
	// CardTokenURL is empty when the deployment has no payment gateway.
	CardTokenURL string

	BookingServices
	PaymentServices
	VisitServices
}
