package checkout

import (
	"context"
	"errors"
	"log/slog"

	"golang.org/x/sync/errgroup"

	"passfold/server/internal/business"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
)

const reconciliationConcurrency = 8

// ReconcileOpenAttempts settles the attempts whose result no request has recorded: after a timeout,
// a crash or a 3-D Secure page.
func (s *Service) ReconcileOpenAttempts(ctx context.Context) error {
	attempts, err := payment.ListOpenAttempts(s.DB.WithContext(ctx))
	if err != nil {
		return err
	}
	return s.reconcileAttempts(ctx, attempts)
}

func (s *Service) reconcileAttempts(ctx context.Context, attempts []payment.Attempt) error {
	if s.Gateway == nil {
		return nil
	}
	var group errgroup.Group
	group.SetLimit(reconciliationConcurrency)
	for _, attempt := range attempts {
		group.Go(func() error { return s.reconcileAttempt(ctx, attempt) })
	}
	return group.Wait()
}

// reconcileAttempt leaves the attempt open when the gateway does not answer.
func (s *Service) reconcileAttempt(ctx context.Context, attempt payment.Attempt) error {
	intent, err := s.Gateway.GetIntent(ctx, attempt.ID)
	if errors.Is(err, payment.ErrIntentNotFound) {
		// Like an unconfirmed intent, a missing one has taken no money so far.
		intent = payment.Intent{Status: payment.IntentCreated}
	} else if err != nil {
		slog.WarnContext(ctx, "payment attempt not reconciled", "attemptId", attempt.ID, "error", err)
		return nil
	}
	if attempt.ApplyIntent(intent, s.Clock.Now()).Status == attempt.Status {
		return nil
	}

	db := s.DB.WithContext(ctx)
	pending, err := order.GetUnscoped(db, attempt.OrderID)
	if err != nil {
		return err
	}
	scope, err := business.LoadScope(db, pending.BusinessID, pending.UserID)
	if err != nil {
		return err
	}
	_, err = s.settleAttempt(context.WithoutCancel(ctx), scope, pending, attempt.ID, intent)
	return err
}
