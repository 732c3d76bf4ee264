package app

import (
	"context"
	"time"

	"passfold/server/internal/chargerequest"
	"passfold/server/internal/checkout"
	"passfold/server/internal/payment"
	"passfold/server/internal/wallet"
	"passfold/server/internal/worker"
)

const (
	// Each run asks the gateway about every open attempt.
	reconciliationInterval = 3 * time.Second
	expiryReminderInterval = time.Minute
)

// wirePayments adds the services and jobs of orders, wallets and charge requests.
func (a *App) wirePayments() {
	a.API.Checkout = &checkout.Service{DB: a.DB, Clock: a.Clock, Gateway: a.PaymentGateway}

	a.addJob(worker.Job{
		Name:     "reconcile_payment_attempts",
		Interval: reconciliationInterval,
		Run:      a.API.Checkout.ReconcileOpenAttempts,
	})
	a.addJob(worker.Job{
		Name: "expire_charge_requests",
		Run:  func(ctx context.Context) error { return chargerequest.ExpireDue(ctx, a.DB, a.Clock.Now()) },
	})
	a.addJob(worker.Job{
		Name:     "send_expiry_reminders",
		Interval: expiryReminderInterval,
		Run:      func(ctx context.Context) error { return wallet.SendExpiryReminders(ctx, a.DB, a.Clock.Now()) },
	})
	a.addOutboxHandlers(payment.NewOutboxHandlers(a.PaymentGateway)...)
}
