package checkout

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/chargerequest"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
)

// ChargeRequestState is a charge request with the 3-D Secure page that it waits on, if any.
type ChargeRequestState struct {
	Request      chargerequest.ChargeRequest
	ChallengeURL string
}

// GetChargeRequest returns one of the scope's requests, after reconciling its payment with the gateway.
func (s *Service) GetChargeRequest(ctx context.Context, scope business.Scope, requestID uuid.UUID) (ChargeRequestState, error) {
	request, err := chargerequest.Get(s.DB.WithContext(ctx), scope, requestID)
	if err != nil || request.OrderID == nil {
		return ChargeRequestState{Request: request}, err
	}
	state, err := s.GetOrder(ctx, scope, *request.OrderID)
	if err != nil {
		return ChargeRequestState{}, err
	}
	return s.readChargeRequest(ctx, scope, state)
}

// ApproveChargeRequest pays a pending request by its method. The request stays pending until the
// payment succeeds. A repeat changes nothing.
func (s *Service) ApproveChargeRequest(
	ctx context.Context, scope business.Scope, requestID uuid.UUID, card payment.CardChoice,
) (ChargeRequestState, error) {
	now := s.Clock.Now()
	request, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (chargerequest.ChargeRequest, error) {
		return chargerequest.EnsureOrder(tx, scope, requestID, now)
	})
	if err != nil {
		return ChargeRequestState{}, err
	}
	card, err = card.DefaultToPreselected(s.DB.WithContext(ctx), scope.UserID, now)
	if err != nil {
		return ChargeRequestState{}, err
	}

	// Offering the whole amount keeps a credit charge off the card. The debit checks the balance.
	var funds pricing.Funds
	if request.Method == pricing.MethodCredit {
		funds.Credit = request.Amount
	}
	state, err := s.payOrder(ctx, scope, *request.OrderID, card, func(_ *gorm.DB, charge purchase) (pricing.Breakdown, error) {
		return pricing.PriceBasket(charge.basket, funds).Breakdown, nil
	})
	if err != nil {
		return ChargeRequestState{}, err
	}
	return s.readChargeRequest(ctx, scope, state)
}

func (s *Service) readChargeRequest(ctx context.Context, scope business.Scope, state OrderState) (ChargeRequestState, error) {
	request, err := chargerequest.Get(s.DB.WithContext(ctx), scope, *state.Order.ChargeRequestID)
	return ChargeRequestState{Request: request, ChallengeURL: state.GetChallengeURL()}, err
}

func loadChargePurchase(tx *gorm.DB, scope business.Scope, pending order.Order, now time.Time) (purchase, error) {
	request, err := chargerequest.Lock(tx, scope, *pending.ChargeRequestID)
	if err != nil {
		return purchase{}, err
	}
	found := purchase{order: pending, basket: pricing.NewSingleItemBasket(request.Amount)}
	found.fulfil = func(paid *order.Order) error {
		if err := chargerequest.MarkApproved(tx, request); err != nil {
			return err
		}
		return sendReceipt(tx, scope, *paid, "Charge approved", "You approved “"+paid.Title+"”.", now)
	}
	return found, request.RequirePending(now)
}
