package app

import (
	"context"
	"slices"
	"time"

	"passfold/server/internal/auth"
	"passfold/server/internal/availability"
	"passfold/server/internal/chargerequest"
	"passfold/server/internal/checkin"
	"passfold/server/internal/database"
	"passfold/server/internal/idempotency"
	"passfold/server/internal/notification"
	"passfold/server/internal/outbox"
	"passfold/server/internal/payment"
	"passfold/server/internal/reservation"
	"passfold/server/internal/wallet"
	"passfold/server/internal/worker"
)

const (
	// reconciliationInterval is longer than the default, because each run reads every open attempt from the gateway.
	reconciliationInterval = 3 * time.Second
	expiryReminderInterval = time.Minute
	cleanupInterval        = 10 * time.Minute
)

// listJobs puts the outbox jobs last, so that RunDueJobs also delivers what the other jobs queue.
func (a *App) listJobs() []worker.Job {
	jobs := []worker.Job{
		{Name: "reconcile_payment_attempts", Run: a.API.Checkout.ReconcileOpenAttempts, Interval: reconciliationInterval},
		{Name: "expire_charge_requests", Run: a.bindJob(chargerequest.ExpireDue)},
		{Name: "expire_holds_offers_and_companions", Run: a.bindJob(availability.ExpireDue)},
		{Name: "mark_no_shows", Run: a.bindJob(checkin.MarkNoShows)},
		{Name: "send_booking_reminders", Run: a.bindJob(reservation.SendDueReminders)},
		{Name: "send_expiry_reminders", Run: a.bindJob(wallet.SendExpiryReminders), Interval: expiryReminderInterval},
		{Name: "delete_expired_auth_state", Run: a.bindJob(auth.DeleteExpired), Interval: cleanupInterval},
		{Name: "delete_expired_idempotency_keys", Run: a.bindJob(idempotency.DeleteExpired), Interval: cleanupInterval},
	}
	return append(jobs, a.listOutboxJobs()...)
}

// listOutboxJobs gives each kind of message a job of its own, so that an outage delays only that kind.
func (a *App) listOutboxJobs() []worker.Job {
	deliverer := &notification.Deliverer{DB: a.DB, Mailer: a.Mailer, Push: a.Push}
	handlers := slices.Concat(
		payment.NewOutboxHandlers(a.PaymentGateway),
		deliverer.NewOutboxHandlers(),
		[]outbox.Handler{a.Storage.NewDeletionHandler()},
	)

	dispatcher := &outbox.Dispatcher{DB: a.DB, Clock: a.Clock, Concurrency: a.OutboxConcurrency}
	var jobs []worker.Job
	for _, handler := range handlers {
		jobs = append(jobs, worker.Job{
			Name: "deliver_" + string(handler.Kind),
			Run:  func(ctx context.Context) error { return dispatcher.DeliverDue(ctx, handler) },
		})
	}
	return jobs
}

// bindJob supplies run with the database and with the time at which each run starts.
func (a *App) bindJob(run func(context.Context, *database.DB, time.Time) error) func(context.Context) error {
	return func(ctx context.Context) error { return run(ctx, a.DB, a.Clock.Now()) }
}
