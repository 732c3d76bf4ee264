package wallet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

// GetEntitlement returns the entitlement without checking who owns it.
func GetEntitlement(db *gorm.DB, entitlementID uuid.UUID) (Entitlement, error) {
	return database.GetByID[Entitlement](db, "entitlement", entitlementID)
}

// ListEntitlements returns all that the scope's user holds, of every status, newest first.
func ListEntitlements(db *gorm.DB, scope business.Scope) ([]Entitlement, error) {
	return listHeldEntitlements(db.Where("business_id = ?", scope.Business.ID), scope.UserID)
}

func listHeldEntitlements(db *gorm.DB, userID uuid.UUID) ([]Entitlement, error) {
	var entitlements []Entitlement
	err := db.Where("COALESCE(user_id, purchaser_id) = ?", userID).Order("created_at DESC, id DESC").Find(&entitlements).Error
	return entitlements, err
}

// ListIssuedEntitlements returns a page of what a business has issued or sold, newest first.
func ListIssuedEntitlements(db *gorm.DB, filter business.Filter, page database.PageRequest) (database.Page[Entitlement], error) {
	return database.FindPage(filter.Apply(db), page, "created_at", "id",
		func(entitlement Entitlement) (time.Time, uuid.UUID) { return entitlement.CreatedAt, entitlement.ID })
}

// FindInvalidEntitlement returns one of the entitlements that does not cover a session, or nil when
// all of them do.
func FindInvalidEntitlement(db *gorm.DB, entitlementIDs []uuid.UUID, category string, startsAt time.Time) (*Entitlement, error) {
	if len(entitlementIDs) == 0 {
		return nil, nil
	}
	var entitlements []Entitlement
	if err := db.Where("id IN ?", entitlementIDs).Order("id").Find(&entitlements).Error; err != nil {
		return nil, err
	}
	for _, entitlement := range entitlements {
		if !entitlement.CoversSession(category, startsAt) {
			return &entitlement, nil
		}
	}
	return nil, nil
}
