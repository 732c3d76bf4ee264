package checkout

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/notification"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// settlement is what the gateway has reported about one attempt.
type settlement struct {
	scope   business.Scope
	order   order.Order
	attempt payment.Attempt
	intent  payment.Intent
	now     time.Time
}

// settleAttempt applies the gateway's answer to an attempt and its order, and returns the attempt.
// The pay request, order reads and the worker all end here, in any order and any number of times.
func (s *Service) settleAttempt(
	ctx context.Context, scope business.Scope, pending order.Order, attemptID uuid.UUID, intent payment.Intent,
) (payment.Attempt, error) {
	result := settlement{scope: scope, order: pending, intent: intent, now: s.Clock.Now()}
	var hasChanged bool
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		previous, err := payment.LockAttempt(tx, attemptID)
		if err != nil {
			return err
		}
		result.attempt = previous.ApplyIntent(intent, result.now)
		if hasChanged = result.attempt.Status != previous.Status; !hasChanged {
			return nil
		}
		if err := payment.UpdateAttempt(tx, result.attempt); err != nil {
			return err
		}
		if result.attempt.Status != payment.AttemptSucceeded {
			return nil
		}

		// The savepoint undoes a completion that is refused halfway, and leaves tx free to refund.
		err = s.DB.Transact(tx.Statement.Context, result.completeOrder)
		if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
			return result.refundCharge(tx)
		}
		return err
	})
	if err == nil && hasChanged && result.attempt.Status == payment.AttemptSucceeded {
		// The order is paid whether or not this works.
		if err := s.updateSavedCards(ctx, result); err != nil {
			slog.WarnContext(ctx, "saved cards not updated", "attemptId", attemptID, "error", err)
		}
	}
	return result.attempt, err
}

// completeOrder takes what the user agreed to, even if a new quote would now differ.
func (s *settlement) completeOrder(tx *gorm.DB) error {
	locked, err := lockPurchase(tx, s.scope, s.order, s.now)
	if err != nil {
		return err
	}
	if lineCount, itemCount := len(s.attempt.Breakdown.Lines), len(locked.basket.Items); lineCount != itemCount {
		return apperror.New(apperror.PriceChanged, "the attempt pays for %d lines and the order now has %d", lineCount, itemCount)
	}
	entitlementIDs := pricing.ListEntitlementIDs(s.attempt.Breakdown.Lines)
	invalid, err := wallet.FindInvalidEntitlement(tx, entitlementIDs, locked.basket.Category, locked.basket.StartsAt)
	if err != nil {
		return err
	}
	if invalid != nil {
		return apperror.New(apperror.PriceChanged, "entitlement %s no longer covers the session", invalid.ID)
	}
	locked.order.IntentID, locked.order.Card = &s.attempt.ID, s.intent.Card
	return locked.complete(tx, s.attempt.Breakdown, s.now)
}

func (s *settlement) refundCharge(tx *gorm.DB) error {
	s.attempt.Status = payment.AttemptRefunded
	if err := payment.UpdateAttempt(tx, s.attempt); err != nil {
		return err
	}
	amount := s.attempt.Breakdown.GetCardAmount()
	if err := payment.EnqueueRefund(tx, s.attempt.ID, amount, s.now); err != nil {
		return err
	}
	refunds := order.Refunds{{Payment: pricing.Payment{Method: pricing.MethodCard, Amount: amount}, Card: s.intent.Card}}
	return notification.Send(tx, notification.Message{
		UserID:     s.order.UserID,
		BusinessID: s.order.BusinessID,
		Type:       notification.TypeChange,
		Title:      "Payment refunded",
		Body: fmt.Sprintf("By the time your bank approved a payment for %s, it could no longer be used. We’re returning %s.",
			s.order.Title, refunds.Describe(s.scope.Business.Currency)),
	}, s.now)
}

func (s *Service) updateSavedCards(ctx context.Context, paid settlement) error {
	if paid.attempt.SavedCardID != nil {
		return payment.MarkCardUsed(s.DB.WithContext(ctx), *paid.attempt.SavedCardID, paid.now)
	}
	if !paid.attempt.ShouldSaveCard {
		return nil
	}
	card, err := s.Gateway.SaveCard(ctx, paid.attempt.ID)
	if err != nil {
		return err
	}
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return payment.StoreSavedCard(tx, paid.scope.UserID, card, paid.now) })
}
