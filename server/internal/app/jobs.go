package app

import (
	"context"
	"time"

	"passfold/server/internal/idempotency"
	"passfold/server/internal/notification"
	"passfold/server/internal/outbox"
	"passfold/server/internal/worker"
)

const cleanupInterval = 10 * time.Minute

// addJob registers a periodic job. RunDueJobs runs the jobs in the order of registration.
func (a *App) addJob(job worker.Job) {
	a.jobs = append(a.jobs, job)
}

// addOutboxHandlers gives each handler a job of its own, so that an outage delays only its kind.
func (a *App) addOutboxHandlers(handlers ...outbox.Handler) {
	dispatcher := &outbox.Dispatcher{DB: a.DB, Clock: a.Clock, Concurrency: a.OutboxConcurrency}
	for _, handler := range handlers {
		a.addJob(worker.Job{
			Name: "deliver_" + string(handler.Kind),
			Run:  func(ctx context.Context) error { return dispatcher.DeliverDue(ctx, handler) },
		})
	}
}

// addInfrastructureJobs comes last, so that RunDueJobs also delivers what the other jobs queue.
func (a *App) addInfrastructureJobs() {
	deliverer := &notification.Deliverer{DB: a.DB, Mailer: a.Mailer, Push: a.Push}
	a.addOutboxHandlers(deliverer.NewOutboxHandlers()...)
	a.addOutboxHandlers(a.Storage.NewDeletionHandler())

	a.addJob(worker.Job{Name: "delete_expired_auth_state", Interval: cleanupInterval, Run: a.API.Auth.DeleteExpired})
	a.addJob(worker.Job{
		Name:     "delete_expired_idempotency_keys",
		Interval: cleanupInterval,
		Run: func(ctx context.Context) error {
			return idempotency.DeleteExpired(a.DB.WithContext(ctx), a.Clock.Now())
		},
	})
}
