package app

import (
	"context"

	"passfold/server/internal/availability"
	"passfold/server/internal/cancellation"
	"passfold/server/internal/reservation"
	"passfold/server/internal/worker"
)

// wireBookings adds the services and jobs of the schedule, bookings and waitlists.
func (a *App) wireBookings() {
	a.API.Reservations = &reservation.Service{DB: a.DB, Clock: a.Clock}
	a.API.Cancellations = &cancellation.Service{DB: a.DB, Clock: a.Clock}

	a.addJob(worker.Job{
		Name: "expire_holds_offers_and_companions",
		Run:  func(ctx context.Context) error { return availability.ExpireDue(ctx, a.DB, a.Clock.Now()) },
	})
	a.addJob(worker.Job{
		Name: "send_booking_reminders",
		Run:  func(ctx context.Context) error { return reservation.SendDueReminders(ctx, a.DB, a.Clock.Now()) },
	})
}
