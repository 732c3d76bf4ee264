package payment

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
)

// CardChoice is the card that a request pays with: a saved one, or the Token of a new one.
type CardChoice struct {
	SavedCardID *uuid.UUID
	Token       string
	ShouldSave  bool
}

// NewDeclineError returns the CardDeclined error that shows reason to the user.
func NewDeclineError(reason string) error {
	return apperror.New(apperror.CardDeclined, "the card was declined: %s", reason).WithDetail("reason", reason)
}

// DefaultToPreselected fills an empty choice with the user's preselected card, if there is one.
func (c CardChoice) DefaultToPreselected(db *gorm.DB, userID uuid.UUID, now time.Time) (CardChoice, error) {
	if c.SavedCardID != nil || c.Token != "" {
		return c, nil
	}
	cards, err := ListSavedCards(db, userID, now)
	if len(cards) > 0 {
		c.SavedCardID = &cards[0].ID
	}
	return c, err
}

// ResolveToken returns the gateway's token for the chosen card.
func (c CardChoice) ResolveToken(db *gorm.DB, userID uuid.UUID, now time.Time) (string, error) {
	if (c.SavedCardID == nil) == (c.Token == "") {
		return "", apperror.NewInvalidField("cardToken", "a card payment needs exactly one of cardToken and savedCardId")
	}
	if c.Token != "" {
		return c.Token, nil
	}
	card, err := getSavedCard(db, userID, *c.SavedCardID)
	if err != nil {
		return "", err
	}
	if card.IsExpiredAt(now) {
		return "", NewDeclineError("card has expired")
	}
	return card.Token, nil
}
