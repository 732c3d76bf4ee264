package app

import (
	"passfold/server/internal/account"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/cancellation"
	"passfold/server/internal/checkin"
	"passfold/server/internal/checkout"
	"passfold/server/internal/httpapi"
	"passfold/server/internal/realtime"
	"passfold/server/internal/reservation"
	"passfold/server/internal/waiver"
)

func newAPIServer(deps Dependencies) *httpapi.Server {
	db, clock := deps.DB, deps.Clock
	return &httpapi.Server{
		DB:           db,
		Clock:        clock,
		Hub:          realtime.NewHub(deps.Redis),
		CardTokenURL: deps.CardTokenURL,

		Accounts: &account.Service{DB: db, Clock: clock},
		Auth: &auth.Service{
			DB:          db,
			Clock:       clock,
			Mailer:      deps.Mailer,
			TokenSecret: deps.TokenSecret,
			BcryptCost:  deps.BcryptCost,
		},
		Cancellations: &cancellation.Service{DB: db, Clock: clock},
		Checkins:      &checkin.Service{DB: db, Clock: clock},
		Checkout:      &checkout.Service{DB: db, Clock: clock, Gateway: deps.PaymentGateway},
		Logos:         &business.LogoService{DB: db, Clock: clock, Storage: deps.Storage},
		Reservations:  &reservation.Service{DB: db, Clock: clock},
		Waivers:       &waiver.Service{DB: db, Clock: clock, Storage: deps.Storage},
	}
}
