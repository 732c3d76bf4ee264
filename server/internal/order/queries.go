package order

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// Get returns one of the scope's orders.
func Get(db *gorm.DB, scope business.Scope, orderID uuid.UUID) (Order, error) {
	found, err := GetUnscoped(db, orderID)
	if err != nil {
		return Order{}, err
	}
	return found, scope.RequireOwnership(found.BusinessID, found.UserID)
}

// GetUnscoped returns any user's order, for jobs.
func GetUnscoped(db *gorm.DB, orderID uuid.UUID) (Order, error) {
	return database.GetByID[Order](db, "order", orderID)
}

// ListReceipts returns a page of paid and refunded orders, most recently paid first.
func ListReceipts(db *gorm.DB, filter business.Filter, page database.PageRequest) (database.Page[Order], error) {
	return database.FindPage(filter.Apply(db).Where("paid_at IS NOT NULL"), page, "paid_at", "id",
		func(receipt Order) (time.Time, uuid.UUID) { return *receipt.PaidAt, receipt.ID })
}

// Lock locks the orders and then their payers' wallets, each in ascending order, and returns the
// orders. A transaction passes all the orders that it will change to its first call.
func Lock(tx *gorm.DB, orderIDs []uuid.UUID) ([]Order, error) {
	orders, err := FindByIDs(tx.Clauses(database.RowLock), orderIDs)
	if err != nil {
		return nil, err
	}
	keys := make([]wallet.Key, len(orders))
	for index, locked := range orders {
		keys[index] = locked.getWalletKey()
	}
	_, err = wallet.Lock(tx, keys...)
	return orders, err
}

// FindInvalidEntitlement returns a pack, pass or membership that an unrefunded line of the orders
// used and that does not cover the given session, or nil when there is none.
func FindInvalidEntitlement(db *gorm.DB, orderIDs []uuid.UUID, category string, startsAt time.Time) (*wallet.Entitlement, error) {
	orders, err := FindByIDs(db, orderIDs)
	if err != nil {
		return nil, err
	}
	var lines []pricing.Line
	for _, found := range orders {
		lines = append(lines, found.listRefundableLines()...)
	}
	return wallet.FindInvalidEntitlement(db, pricing.ListEntitlementIDs(lines), category, startsAt)
}

// FindByIDs returns the orders in ascending id order, without checking who owns them.
func FindByIDs(db *gorm.DB, orderIDs []uuid.UUID) ([]Order, error) {
	if len(orderIDs) == 0 {
		return nil, nil
	}
	var orders []Order
	err := db.Where("id IN ?", orderIDs).Order("id").Find(&orders).Error
	return orders, err
}
