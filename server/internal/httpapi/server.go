// Package httpapi serves the API that openapi.yaml defines. Middleware authorizes and validates each
// request against that file; a handler converts between API types and one call of a lower layer.
package httpapi

import (
	"github.com/jonboulle/clockwork"

	"passfold/server/internal/account"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/cancellation"
	"passfold/server/internal/checkin"
	"passfold/server/internal/checkout"
	"passfold/server/internal/database"
	"passfold/server/internal/realtime"
	"passfold/server/internal/reservation"
	"passfold/server/internal/waiver"
)

// Server has one handler method for each operation of openapi.yaml.
type Server struct {
	DB    *database.DB
	Clock clockwork.Clock
	Hub   *realtime.Hub
	// CardTokenURL is empty when the deployment has no payment gateway.
	CardTokenURL string

	Accounts      *account.Service
	Auth          *auth.Service
	Cancellations *cancellation.Service
	Checkins      *checkin.Service
	Checkout      *checkout.Service
	Logos         *business.LogoService
	Reservations  *reservation.Service
	Waivers       *waiver.Service
}
