package business

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/database"
	"passfold/server/internal/idempotency"
	"passfold/server/internal/realtime"
)

// customerRow links a user to a business. Either side can create it.
type customerRow struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	UserID     uuid.UUID
	Name       string
	MemberTier string
	LinkedAt   *time.Time
	IsHidden   bool
	CreatedAt  time.Time
}

func (customerRow) TableName() string {
	return "customers"
}

var customerKeyColumns = []clause.Column{{Name: "user_id"}, {Name: "business_id"}}

// Link adds the business to the user's list, or restores it there, and shares the user's profile
// with it. It returns a NotFound error for an unknown business.
func Link(tx *gorm.DB, businessID, userID uuid.UUID, now time.Time) (Scope, error) {
	if _, err := Get(tx, businessID); err != nil {
		return Scope{}, err
	}
	err := tx.Clauses(clause.OnConflict{
		Columns: customerKeyColumns,
		DoUpdates: clause.Assignments(map[string]any{
			"is_hidden": false,
			"linked_at": gorm.Expr("COALESCE(customers.linked_at, excluded.linked_at)"),
		}),
	}).Create(&customerRow{
		ID:         database.NewID(),
		BusinessID: businessID,
		UserID:     userID,
		LinkedAt:   &now,
		CreatedAt:  now,
	}).Error
	if err != nil {
		return Scope{}, err
	}
	return LoadScope(tx, businessID, userID)
}

// ShareProfile lets a business that added the user by email see the user's own name and phone.
// Call it when the user books or signs there. It runs no query once the profile is shared.
func ShareProfile(tx *gorm.DB, scope Scope, now time.Time) error {
	if scope.IsProfileShared {
		return nil
	}
	return tx.Model(&customerRow{}).Where("id = ? AND linked_at IS NULL", scope.CustomerID).Update("linked_at", now).Error
}

// Unlink hides the business from the user and silences its notifications. The wallet is kept.
func Unlink(tx *gorm.DB, businessID, userID uuid.UUID) error {
	realtime.ReauthorizeAfterCommit(tx, userID)
	return tx.Model(&customerRow{}).
		Where("user_id = ? AND business_id = ?", userID, businessID).
		Update("is_hidden", true).Error
}

// EraseUser deletes the user's links, with the names that staff entered and the stored
// responses that repeat them.
func EraseUser(tx *gorm.DB, userID uuid.UUID) error {
	var deletedRows []customerRow
	if err := tx.Clauses(clause.Returning{}).Where("user_id = ?", userID).Delete(&deletedRows).Error; err != nil {
		return err
	}
	for _, row := range deletedRows {
		if err := idempotency.DeleteResponsesWithID(tx, row.BusinessID, row.ID); err != nil {
			return err
		}
	}
	return nil
}
