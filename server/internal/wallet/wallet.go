// Package wallet owns what a user holds at a business: packs, passes, memberships, vouchers,
// account credit and points, each with its history.
package wallet

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/business"
	"passfold/server/internal/realtime"
)

// Key identifies a wallet.
type Key struct {
	UserID     uuid.UUID
	BusinessID uuid.UUID
}

// NewKey returns the key of the scope's wallet.
func NewKey(scope business.Scope) Key {
	return Key{UserID: scope.UserID, BusinessID: scope.Business.ID}
}

// Balances is a wallet's row, which its first lock creates.
type Balances struct {
	Key
	CreditBalance int64
	PointsBalance int64
	LastEntryAt   *time.Time
}

// TableName implements schema.Tabler.
func (Balances) TableName() string {
	return "wallets"
}

// Wallet is all that a user holds at one business.
type Wallet struct {
	Balances
	Entitlements []Entitlement
}

// Get returns the scope's wallet.
func Get(db *gorm.DB, scope business.Scope) (Wallet, error) {
	balances, err := GetBalances(db, scope)
	if err != nil {
		return Wallet{}, err
	}
	entitlements, err := ListEntitlements(db, scope)
	return Wallet{Balances: balances, Entitlements: entitlements}, err
}

// ListByUser returns the user's wallets, keyed by business id. A missing key is an empty wallet.
func ListByUser(db *gorm.DB, userID uuid.UUID) (map[uuid.UUID]Wallet, error) {
	var allBalances []Balances
	if err := db.Where("user_id = ?", userID).Find(&allBalances).Error; err != nil {
		return nil, err
	}
	entitlements, err := listHeldEntitlements(db, userID)
	if err != nil {
		return nil, err
	}
	wallets := map[uuid.UUID]Wallet{}
	for _, balances := range allBalances {
		wallets[balances.BusinessID] = Wallet{Balances: balances}
	}
	for _, entitlement := range entitlements {
		held := wallets[entitlement.BusinessID]
		held.Entitlements = append(held.Entitlements, entitlement)
		wallets[entitlement.BusinessID] = held
	}
	return wallets, nil
}

// GetBalances returns the scope's credit and points, which are 0 in a wallet that was never used.
func GetBalances(db *gorm.DB, scope business.Scope) (Balances, error) {
	balances := Balances{Key: NewKey(scope)}
	err := scope.ToFilter().Apply(db).Find(&balances).Error
	return balances, err
}

// Lock locks the wallets in ascending key order, and returns their balances in that order.
// A wallet's lock also guards the balances of its entitlements.
func Lock(tx *gorm.DB, keys ...Key) ([]Balances, error) {
	if len(keys) == 0 {
		return nil, nil
	}
	var rows []Balances
	for _, key := range slices.Compact(slices.SortedFunc(slices.Values(keys), compareKeys)) {
		rows = append(rows, Balances{Key: key})
	}
	// The update changes nothing. It makes PostgreSQL lock and return a row that already exists.
	lockExisting := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "business_id"}},
		DoUpdates: clause.Assignments(map[string]any{"credit_balance": gorm.Expr("wallets.credit_balance")}),
	}
	err := tx.Clauses(lockExisting, clause.Returning{}).Create(&rows).Error
	return rows, err
}

// PublishChange tells the user's open apps to read the wallet and its orders again.
func PublishChange(tx *gorm.DB, key Key) {
	realtime.PublishAfterCommit(tx, realtime.Event{Type: realtime.TypeWallet, BusinessID: key.BusinessID, UserID: key.UserID})
}

func compareKeys(a, b Key) int {
	return cmp.Or(slices.Compare(a.UserID[:], b.UserID[:]), slices.Compare(a.BusinessID[:], b.BusinessID[:]))
}
