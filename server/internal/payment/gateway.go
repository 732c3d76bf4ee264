// Package payment talks to the card gateway, and stores payment attempts and saved cards.
package payment

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ErrIntentNotFound reports that the gateway has no intent with the given id.
var ErrIntentNotFound = errors.New("intent not found")

// Gateway is the deployment's card processor. Every method is idempotent: the caller chooses the
// ids of intents and refunds, and a repeat moves no more money. An error leaves the result unknown.
type Gateway interface {
	CreateIntent(ctx context.Context, intentID uuid.UUID, params IntentParams) error
	// Confirm charges the card. A decline is an Intent's status, not an error.
	Confirm(ctx context.Context, intentID uuid.UUID, cardToken string) (Intent, error)
	GetIntent(ctx context.Context, intentID uuid.UUID) (Intent, error)
	// SaveCard returns a reusable token for the card that paid a succeeded intent.
	SaveCard(ctx context.Context, intentID uuid.UUID) (ReusableCard, error)
	DeleteCard(ctx context.Context, cardToken string) error
	Refund(ctx context.Context, refundID uuid.UUID, params RefundParams) error
}

// IntentStatus is the state of an intent at the gateway.
type IntentStatus string

// IntentSucceeded and IntentDeclined are final.
const (
	IntentCreated           IntentStatus = "created"
	IntentRequiresChallenge IntentStatus = "requires_challenge"
	IntentSucceeded         IntentStatus = "succeeded"
	IntentDeclined          IntentStatus = "declined"
)

// IntentParams describes one charge. BusinessID identifies the merchant that receives it.
type IntentParams struct {
	BusinessID uuid.UUID `json:"businessId"`
	OrderID    uuid.UUID `json:"orderId"`
	Amount     int64     `json:"amount"`
	Currency   string    `json:"currency"`
}

// Intent is the gateway's record of one charge.
type Intent struct {
	Status        IntentStatus `json:"status"`
	DeclineReason string       `json:"declineReason,omitempty"`
	ChallengeURL  string       `json:"challengeUrl,omitempty"`
	Card          *CardSummary `json:"card,omitempty"`
}

// CardSummary identifies a card to its holder.
type CardSummary struct {
	Brand string `json:"brand"`
	Last4 string `json:"last4"`
}

// ReusableCard is a card stored at the gateway. Fingerprint is the same for every token of one card
// number.
type ReusableCard struct {
	CardSummary
	Token       string `json:"token"`
	Fingerprint string `json:"fingerprint"`
	ExpMonth    int    `json:"expMonth"`
	ExpYear     int    `json:"expYear"`
}

// RefundParams describes the return of all or part of a succeeded intent.
type RefundParams struct {
	IntentID uuid.UUID `json:"intentId"`
	Amount   int64     `json:"amount"`
}
