package httpapi

import (
	"passfold/server/internal/account"
	"passfold/server/internal/checkin"
	"passfold/server/internal/waiver"
)

// VisitServices holds the services behind the waiver, check-in and account deletion routes.
type VisitServices struct {
	Waivers  *waiver.Service
	Checkins *checkin.Service
	Accounts *account.Service
}
