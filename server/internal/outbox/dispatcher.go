package outbox

import (
	"context"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"passfold/server/internal/database"
)

const (
	deliveryTimeout = 25 * time.Second
	// leaseDuration is how long other workers skip a claimed message. It exceeds deliveryTimeout.
	leaseDuration   = 30 * time.Second
	firstRetryDelay = time.Second
	// maxBackoffExponent caps the retry delay at 256 s.
	maxBackoffExponent = 8
)

// Dispatcher delivers due messages. Any number of them can share a database.
type Dispatcher struct {
	DB    *database.DB
	Clock clockwork.Clock
	// Concurrency is the number of messages of one kind that are delivered at once.
	Concurrency int
}

// DeliverDue makes one attempt at each due message of the handler's kind. A failed attempt is
// logged and rescheduled; the returned error is always a database error.
func (d *Dispatcher) DeliverDue(ctx context.Context, handler Handler) error {
	dueAt := d.Clock.Now()
	for {
		messages, err := d.claimMessages(ctx, handler.Kind, dueAt)
		if err != nil || len(messages) == 0 {
			return err
		}
		var group errgroup.Group
		for _, claimed := range messages {
			group.Go(func() error { return d.attemptDelivery(ctx, handler, claimed) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
}

func (d *Dispatcher) claimMessages(ctx context.Context, kind Kind, dueAt time.Time) ([]message, error) {
	var messages []message
	err := d.DB.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM outbox_messages
			WHERE kind = ? AND next_attempt_at <= ?
			ORDER BY next_attempt_at, id
			LIMIT ? FOR UPDATE SKIP LOCKED
		)
		UPDATE outbox_messages SET attempt_count = attempt_count + 1, next_attempt_at = ?
		WHERE id IN (SELECT id FROM due)
		RETURNING *`,
		kind, dueAt, d.Concurrency, d.Clock.Now().Add(leaseDuration),
	).Scan(&messages).Error
	return messages, err
}

func (d *Dispatcher) attemptDelivery(ctx context.Context, handler Handler, claimed message) error {
	// An attempt that has started is completed and recorded, or the message would be sent twice.
	ctx = context.WithoutCancel(ctx)
	deliveryCtx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	err := handler.deliver(deliveryCtx, claimed.Payload)

	row := d.DB.WithContext(ctx).Model(&message{}).Where("id = ?", claimed.ID)
	if err == nil {
		return row.Delete(&message{}).Error
	}
	logger := slog.With("kind", claimed.Kind, "messageId", claimed.ID, "attemptCount", claimed.AttemptCount, "error", err)
	if handler.retryPeriod > 0 && d.Clock.Since(claimed.CreatedAt) >= handler.retryPeriod {
		logger.ErrorContext(ctx, "outbox message discarded after its retry period")
		return row.Delete(&message{}).Error
	}
	logger.WarnContext(ctx, "outbox delivery failed")
	retryDelay := firstRetryDelay << min(claimed.AttemptCount-1, maxBackoffExponent)
	return row.Update("next_attempt_at", d.Clock.Now().Add(retryDelay)).Error
}
