package checkout

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
)

const gatewayServiceName = "the payment gateway"

var errNoGateway = errors.New("PAYMENT_GATEWAY_URL is not set")

// PayRequest is the quote that the user accepted. Card matters only when the quote has a card part.
type PayRequest struct {
	Options
	QuoteHash string
	Card      payment.CardChoice
}

// priceFunc returns what to take for a locked purchase.
type priceFunc func(tx *gorm.DB, locked purchase) (pricing.Breakdown, error)

// cardCharge is a stored attempt that has not been sent to the gateway.
type cardCharge struct {
	order     order.Order
	attempt   payment.Attempt
	cardToken string
}

// Pay takes exactly what was quoted, or nothing. The order stays pending while its card payment
// waits on 3-D Secure or on the gateway. A repeat changes nothing.
func (s *Service) Pay(ctx context.Context, scope business.Scope, orderID uuid.UUID, request PayRequest) (OrderState, error) {
	userQuoter, err := s.newQuoter(ctx, scope, request.Options, s.Clock.Now())
	if err != nil {
		return OrderState{}, err
	}
	return s.payOrder(ctx, scope, orderID, request.Card, func(tx *gorm.DB, locked purchase) (pricing.Breakdown, error) {
		quote, err := userQuoter.quotePurchase(tx, locked)
		if err == nil && quote.ComputeHash() != request.QuoteHash {
			err = apperror.New(apperror.PriceChanged, "quoteHash does not match the current quote of order %s", orderID)
		}
		return quote.Breakdown, err
	})
}

func (s *Service) payOrder(
	ctx context.Context, scope business.Scope, orderID uuid.UUID, card payment.CardChoice, price priceFunc,
) (OrderState, error) {
	state, err := s.GetOrder(ctx, scope, orderID)
	if err != nil || state.Order.Status == order.StatusPaid {
		return state, err
	}
	charge, paymentErr := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*cardCharge, error) {
		return s.startPayment(tx, scope, state.Order, card, price)
	})
	if paymentErr == nil && charge != nil {
		// A client that disconnects must not leave a charge unrecorded.
		paymentErr = s.chargeCard(context.WithoutCancel(ctx), scope, *charge)
	}

	// A duplicate request that was refused because the first one paid the order has succeeded too.
	state, err = s.readOrder(ctx, scope, orderID)
	if err != nil || state.Order.Status == order.StatusPaid {
		return state, err
	}
	return state, paymentErr
}

// startPayment completes an order that has no card part, and otherwise stores an attempt. It starts
// nothing while an earlier attempt is processing.
func (s *Service) startPayment(
	tx *gorm.DB, scope business.Scope, pending order.Order, card payment.CardChoice, price priceFunc,
) (*cardCharge, error) {
	now := s.Clock.Now()
	locked, err := lockPurchase(tx, scope, pending, now)
	if err != nil {
		return nil, err
	}
	if isProcessing, err := payment.IsProcessing(tx, pending.ID); err != nil || isProcessing {
		return nil, err
	}
	breakdown, err := price(tx, locked)
	if err != nil {
		return nil, err
	}
	if breakdown.GetCardAmount() == 0 {
		return nil, locked.complete(tx, breakdown, now)
	}

	if s.Gateway == nil {
		return nil, apperror.NewUnavailable(gatewayServiceName, errNoGateway)
	}
	cardToken, err := card.ResolveToken(tx, scope.UserID, now)
	if err != nil {
		return nil, err
	}
	attempt, err := payment.CreateAttempt(tx, pending.ID, breakdown, card, now)
	return &cardCharge{order: pending, attempt: attempt, cardToken: cardToken}, err
}

func (s *Service) chargeCard(ctx context.Context, scope business.Scope, charge cardCharge) error {
	attemptID := charge.attempt.ID
	err := s.Gateway.CreateIntent(ctx, attemptID, payment.IntentParams{
		BusinessID: scope.Business.ID,
		OrderID:    charge.order.ID,
		Amount:     charge.attempt.Breakdown.GetCardAmount(),
		Currency:   scope.Business.Currency,
	})
	if err != nil {
		// Only Confirm takes money, so the user can try again at once.
		return errors.Join(apperror.NewUnavailable(gatewayServiceName, err), payment.FailAttempt(s.DB.WithContext(ctx), attemptID))
	}
	intent, err := s.Gateway.Confirm(ctx, attemptID, charge.cardToken)
	if err != nil {
		slog.WarnContext(ctx, "payment result unknown until reconciliation", "attemptId", attemptID, "error", err)
		return nil
	}
	attempt, err := s.settleAttempt(ctx, scope, charge.order, attemptID, intent)
	if err == nil && attempt.Status == payment.AttemptDeclined {
		return payment.NewDeclineError(attempt.DeclineReason)
	}
	return err
}
