package payment

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/database"
)

// SavedCard belongs to a user and works at every business. Its Token never leaves the server.
type SavedCard struct {
	ID     uuid.UUID
	UserID uuid.UUID
	ReusableCard
	LastUsedAt time.Time
}

// IsExpiredAt reports whether the card's last month has ended.
func (c SavedCard) IsExpiredAt(instant time.Time) bool {
	return !instant.Before(time.Date(c.ExpYear, time.Month(c.ExpMonth+1), 1, 0, 0, 0, 0, time.UTC))
}

// ListSavedCards returns unexpired cards before expired ones, each most recently used first.
func ListSavedCards(db *gorm.DB, userID uuid.UUID, now time.Time) ([]SavedCard, error) {
	var cards []SavedCard
	if err := db.Where("user_id = ?", userID).Order("last_used_at DESC, id DESC").Find(&cards).Error; err != nil {
		return nil, err
	}
	var unexpired, expired []SavedCard
	for _, card := range cards {
		if card.IsExpiredAt(now) {
			expired = append(expired, card)
		} else {
			unexpired = append(unexpired, card)
		}
	}
	return append(unexpired, expired...), nil
}

// StoreSavedCard keeps one row for each card number, with its latest token and expiry. A token that
// is replaced, or whose user has been deleted, is deleted at the gateway.
func StoreSavedCard(tx *gorm.DB, userID uuid.UUID, card ReusableCard, now time.Time) error {
	err := auth.LockUser(tx, userID)
	if apperror.HasCode(err, apperror.Unauthenticated) {
		return enqueueCardDeletion(tx, card.Token, now)
	}
	if err != nil {
		return err
	}

	var previous SavedCard
	err = tx.Clauses(database.RowLock).Where("user_id = ? AND fingerprint = ?", userID, card.Fingerprint).Find(&previous).Error
	if err != nil {
		return err
	}
	if previous.ID == uuid.Nil {
		return tx.Create(&SavedCard{ID: database.NewID(), UserID: userID, ReusableCard: card, LastUsedAt: now}).Error
	}
	if err := enqueueCardDeletion(tx, previous.Token, now); err != nil {
		return err
	}
	return tx.Select("token", "exp_month", "exp_year", "last_used_at").
		Updates(&SavedCard{ID: previous.ID, ReusableCard: card, LastUsedAt: now}).Error
}

// MarkCardUsed makes the card the preselected one.
func MarkCardUsed(tx *gorm.DB, cardID uuid.UUID, now time.Time) error {
	return tx.Model(&SavedCard{}).Where("id = ?", cardID).Update("last_used_at", now).Error
}

// DeleteSavedCard deletes one of the user's cards, here and at the gateway.
func DeleteSavedCard(tx *gorm.DB, userID, cardID uuid.UUID, now time.Time) error {
	if _, err := getSavedCard(tx, userID, cardID); err != nil {
		return err
	}
	return deleteSavedCards(tx, clause.Eq{Column: "id", Value: cardID}, now)
}

// DeleteAllSavedCards deletes every card of the user, here and at the gateway.
func DeleteAllSavedCards(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	return deleteSavedCards(tx, clause.Eq{Column: "user_id", Value: userID}, now)
}

func deleteSavedCards(tx *gorm.DB, condition clause.Expression, now time.Time) error {
	var deleted []SavedCard
	if err := tx.Clauses(clause.Returning{}).Where(condition).Delete(&deleted).Error; err != nil {
		return err
	}
	for _, card := range deleted {
		if err := enqueueCardDeletion(tx, card.Token, now); err != nil {
			return err
		}
	}
	return nil
}

func getSavedCard(db *gorm.DB, userID, cardID uuid.UUID) (SavedCard, error) {
	card, err := database.GetByID[SavedCard](db, "saved card", cardID)
	if err == nil && card.UserID != userID {
		return SavedCard{}, apperror.New(apperror.Forbidden, "saved card %s does not belong to user %s", cardID, userID)
	}
	return card, err
}
