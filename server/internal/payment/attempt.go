package payment

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/database"
	"passfold/server/internal/pricing"
)

// AttemptStatus is the server's view of one card charge.
type AttemptStatus string

// AttemptFailed took no money. AttemptRefunded took money after its order could no longer complete.
const (
	AttemptProcessing        AttemptStatus = "processing"
	AttemptRequiresChallenge AttemptStatus = "requires_challenge"
	AttemptSucceeded         AttemptStatus = "succeeded"
	AttemptDeclined          AttemptStatus = "declined"
	AttemptFailed            AttemptStatus = "failed"
	AttemptRefunded          AttemptStatus = "refunded"
)

// unconfirmedTimeout exceeds the 30 s for which the gateway lets an intent be confirmed.
const unconfirmedTimeout = time.Minute

// Attempt is one charge of the card part of an order. It commits before the gateway is called,
// and its ID is the intent's id, so that a charge can always be traced to its order.
type Attempt struct {
	ID      uuid.UUID
	OrderID uuid.UUID
	Status  AttemptStatus
	// Breakdown is what the user agreed to pay.
	Breakdown      pricing.Breakdown `gorm:"serializer:json"`
	SavedCardID    *uuid.UUID
	ShouldSaveCard bool
	ChallengeURL   string
	DeclineReason  string
	CreatedAt      time.Time
}

// IsOpen reports whether the attempt may still take money.
func (a Attempt) IsOpen() bool {
	return a.Status == AttemptProcessing || a.Status == AttemptRequiresChallenge
}

// ApplyIntent returns the attempt as it stands once the gateway has reported intent.
func (a Attempt) ApplyIntent(intent Intent, now time.Time) Attempt {
	switch {
	// Money that was taken is accounted for, even by an attempt that had been marked as failed.
	case intent.Status == IntentSucceeded && a.Status != AttemptRefunded:
		a.Status, a.ChallengeURL = AttemptSucceeded, ""
	case intent.Status == IntentDeclined && a.IsOpen():
		a.Status, a.ChallengeURL, a.DeclineReason = AttemptDeclined, "", intent.DeclineReason
	case intent.Status == IntentRequiresChallenge && a.Status == AttemptProcessing:
		a.Status, a.ChallengeURL = AttemptRequiresChallenge, intent.ChallengeURL
	case intent.Status == IntentCreated && a.Status == AttemptProcessing && now.Sub(a.CreatedAt) >= unconfirmedTimeout:
		a.Status = AttemptFailed
	}
	return a
}

// CreateAttempt stores a processing attempt. The caller holds the order's lock.
func CreateAttempt(tx *gorm.DB, orderID uuid.UUID, breakdown pricing.Breakdown, card CardChoice, now time.Time) (Attempt, error) {
	attempt := Attempt{
		ID:             database.NewID(),
		OrderID:        orderID,
		Status:         AttemptProcessing,
		Breakdown:      breakdown,
		SavedCardID:    card.SavedCardID,
		ShouldSaveCard: card.ShouldSave && card.SavedCardID == nil,
		CreatedAt:      now,
	}
	return attempt, tx.Create(&attempt).Error
}

// LockAttempt serializes the settlements of one attempt. It precedes every other lock.
func LockAttempt(tx *gorm.DB, attemptID uuid.UUID) (Attempt, error) {
	return database.GetByID[Attempt](tx.Clauses(database.RowLock), "payment attempt", attemptID)
}

// UpdateAttempt stores the attempt's status and what the gateway said about it.
func UpdateAttempt(tx *gorm.DB, attempt Attempt) error {
	return tx.Select("status", "challenge_url", "decline_reason").Updates(&attempt).Error
}

// FailAttempt ends an attempt whose intent will never be confirmed.
func FailAttempt(db *gorm.DB, attemptID uuid.UUID) error {
	return UpdateAttempt(db, Attempt{ID: attemptID, Status: AttemptFailed})
}

// IsProcessing reports whether the result of a charge for the order is still unknown.
func IsProcessing(db *gorm.DB, orderID uuid.UUID) (bool, error) {
	return database.Exists(db.Model(&Attempt{}).Where("order_id = ? AND status = ?", orderID, AttemptProcessing))
}

// ListAttempts returns the order's attempts, newest first.
func ListAttempts(db *gorm.DB, orderID uuid.UUID) ([]Attempt, error) {
	var attempts []Attempt
	err := db.Where("order_id = ?", orderID).Order("created_at DESC, id DESC").Find(&attempts).Error
	return attempts, err
}

// ListOpenAttempts returns the open attempts of all orders, oldest first.
func ListOpenAttempts(db *gorm.DB) ([]Attempt, error) {
	var attempts []Attempt
	err := db.Where("status IN ('processing', 'requires_challenge')").Order("created_at").Find(&attempts).Error
	return attempts, err
}

// TableName implements schema.Tabler.
func (Attempt) TableName() string {
	return "payment_attempts"
}
