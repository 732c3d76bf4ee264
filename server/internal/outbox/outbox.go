// Package outbox makes a call to an outside system part of a transaction: the call commits as a
// row, and the worker delivers it at least once.
package outbox

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/database"
)

// Kind selects the Handler of a message. Each kind is delivered independently of the others.
type Kind string

type message struct {
	ID            uuid.UUID
	Kind          Kind
	Payload       string
	AttemptCount  int
	NextAttemptAt time.Time
	CreatedAt     time.Time
}

func (message) TableName() string {
	return "outbox_messages"
}

// Enqueue stores payload as JSON, to be delivered after tx commits.
func Enqueue(tx *gorm.DB, kind Kind, payload any, now time.Time) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode %s payload: %w", kind, err)
	}
	return tx.Create(&message{
		ID:            database.NewID(),
		Kind:          kind,
		Payload:       string(encoded),
		NextAttemptAt: now,
		CreatedAt:     now,
	}).Error
}

// Handler delivers the messages of one kind.
type Handler struct {
	Kind    Kind
	deliver func(ctx context.Context, encodedPayload string) error
	// retryPeriod is zero for a kind that is retried indefinitely.
	retryPeriod time.Duration
}

// NewHandler returns a Handler that calls deliver outside any transaction. deliver must be safe to
// repeat. After an error it is retried until it returns nil.
func NewHandler[Payload any](kind Kind, deliver func(context.Context, Payload) error) Handler {
	return Handler{Kind: kind, deliver: func(ctx context.Context, encodedPayload string) error {
		var payload Payload
		if err := json.Unmarshal([]byte(encodedPayload), &payload); err != nil {
			return fmt.Errorf("decode %s payload: %w", kind, err)
		}
		return deliver(ctx, payload)
	}}
}

// WithRetryPeriod returns a copy of the handler that discards a failed message older than period.
func (h Handler) WithRetryPeriod(period time.Duration) Handler {
	h.retryPeriod = period
	return h
}
