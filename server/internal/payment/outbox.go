package payment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/database"
	"passfold/server/internal/outbox"
)

const (
	refundKind       outbox.Kind = "card_refund"
	cardDeletionKind outbox.Kind = "card_deletion"
)

// refundPayload fixes the refund's id when it is queued, so that every retry is the same refund.
type refundPayload struct {
	RefundID uuid.UUID `json:"refundId"`
	RefundParams
}

// EnqueueRefund makes the worker return amount to the card of an intent after tx commits.
func EnqueueRefund(tx *gorm.DB, intentID uuid.UUID, amount int64, now time.Time) error {
	payload := refundPayload{RefundID: database.NewID(), RefundParams: RefundParams{IntentID: intentID, Amount: amount}}
	return outbox.Enqueue(tx, refundKind, payload, now)
}

func enqueueCardDeletion(tx *gorm.DB, cardToken string, now time.Time) error {
	return outbox.Enqueue(tx, cardDeletionKind, cardToken, now)
}

// NewOutboxHandlers returns the handlers for refunds and card deletions, which retry until the
// gateway accepts. Without a gateway there are none, and the messages wait.
func NewOutboxHandlers(gateway Gateway) []outbox.Handler {
	if gateway == nil {
		return nil
	}
	return []outbox.Handler{
		outbox.NewHandler(refundKind, func(ctx context.Context, payload refundPayload) error {
			return gateway.Refund(ctx, payload.RefundID, payload.RefundParams)
		}),
		outbox.NewHandler(cardDeletionKind, gateway.DeleteCard),
	}
}
