// Package checkout quotes and pays orders. docs/payments.md describes the flow and its lock order.
package checkout

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
)

// Service runs the payment use cases.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
	// Gateway is nil in a deployment without card payments.
	Gateway payment.Gateway
}

// OrderState is an order with its card payment attempts, newest first.
type OrderState struct {
	Order    order.Order
	Attempts []payment.Attempt
}

// GetChallengeURL returns the 3-D Secure page that a pending order waits on, or "".
func (s OrderState) GetChallengeURL() string {
	if s.Order.Status != order.StatusPending || len(s.Attempts) == 0 {
		return ""
	}
	return s.Attempts[0].ChallengeURL
}

// GetOrder returns one of the scope's orders, after reconciling its open attempts with the gateway.
func (s *Service) GetOrder(ctx context.Context, scope business.Scope, orderID uuid.UUID) (OrderState, error) {
	state, err := s.readOrder(ctx, scope, orderID)
	if err != nil {
		return OrderState{}, err
	}
	var openAttempts []payment.Attempt
	for _, attempt := range state.Attempts {
		if attempt.IsOpen() {
			openAttempts = append(openAttempts, attempt)
		}
	}
	if len(openAttempts) == 0 {
		return state, nil
	}
	if err := s.reconcileAttempts(ctx, openAttempts); err != nil {
		return OrderState{}, err
	}
	return s.readOrder(ctx, scope, orderID)
}

// readOrder reads the attempts first, so that a succeeded attempt never comes with a pending order.
func (s *Service) readOrder(ctx context.Context, scope business.Scope, orderID uuid.UUID) (OrderState, error) {
	db := s.DB.WithContext(ctx)
	attempts, err := payment.ListAttempts(db, orderID)
	if err != nil {
		return OrderState{}, err
	}
	found, err := order.Get(db, scope, orderID)
	if err != nil {
		return OrderState{}, err
	}
	return OrderState{Order: found, Attempts: attempts}, nil
}
