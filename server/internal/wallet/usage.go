package wallet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

// restoredValidity is the least time that an extension leaves to use a restored balance.
const restoredValidity = 14 * 24 * time.Hour

// BalanceChange is what an order takes from or returns to a pack or voucher.
type BalanceChange struct {
	EntitlementID uuid.UUID
	Delta         int64
	Reason        string
	OrderID       uuid.UUID
}

// EntitlementUsage is a BalanceChange that has been applied.
type EntitlementUsage struct {
	ID uuid.UUID
	BalanceChange
	BalanceAfter int64
	CreatedAt    time.Time
}

// ChangeBalance applies change and returns the entitlement after it. The caller holds the wallet's
// lock. It returns a PriceChanged error instead of taking the balance below 0.
func ChangeBalance(tx *gorm.DB, change BalanceChange, now time.Time) (Entitlement, error) {
	entitlement, err := GetEntitlement(tx, change.EntitlementID)
	if err != nil {
		return Entitlement{}, err
	}
	balanceAfter := entitlement.Balance + change.Delta
	if balanceAfter < 0 {
		return Entitlement{}, apperror.New(apperror.PriceChanged,
			"balance %d of entitlement %s is less than %d", entitlement.Balance, entitlement.ID, -change.Delta)
	}
	if err := tx.Model(&entitlement).Update("balance", balanceAfter).Error; err != nil {
		return Entitlement{}, err
	}
	usage := EntitlementUsage{ID: database.NewID(), BalanceChange: change, BalanceAfter: balanceAfter, CreatedAt: now}
	return entitlement, tx.Create(&usage).Error
}

// ExtendValidity makes the entitlement valid for at least 14 more days.
func ExtendValidity(tx *gorm.DB, entitlementID uuid.UUID, now time.Time) error {
	validTo := now.Add(restoredValidity)
	return tx.Model(&Entitlement{}).Where("id = ? AND valid_to < ?", entitlementID, validTo).
		Updates(map[string]any{"valid_to": validTo, "is_expiry_notified": false}).Error
}

// ListUsages returns a page of the history of an entitlement in the scope's wallet, newest first.
func ListUsages(
	db *gorm.DB, scope business.Scope, entitlementID uuid.UUID, page database.PageRequest,
) (database.Page[EntitlementUsage], error) {
	entitlement, err := GetEntitlement(db, entitlementID)
	if err != nil {
		return database.Page[EntitlementUsage]{}, err
	}
	if entitlement.BusinessID != scope.Business.ID || !entitlement.IsHeldBy(scope.UserID) {
		return database.Page[EntitlementUsage]{}, apperror.New(apperror.Forbidden,
			"entitlement %s is not in this wallet", entitlementID)
	}
	return database.FindPage(db.Where("entitlement_id = ?", entitlementID), page, "created_at", "id",
		func(usage EntitlementUsage) (time.Time, uuid.UUID) { return usage.CreatedAt, usage.ID })
}
