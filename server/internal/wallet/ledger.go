package wallet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

// LedgerKind selects one of a wallet's two balances.
type LedgerKind string

// Credit counts in minor units. Points are not a payment method.
const (
	KindCredit LedgerKind = "credit"
	KindPoints LedgerKind = "points"
)

// LedgerChange is an addition to or deduction from a balance. Reason is shown to the user.
type LedgerChange struct {
	Kind    LedgerKind
	Delta   int64
	Reason  string
	OrderID *uuid.UUID
}

// LedgerEntry is a LedgerChange that has been applied.
type LedgerEntry struct {
	ID uuid.UUID
	Key
	LedgerChange
	BalanceAfter int64
	CreatedAt    time.Time
}

// AddLedgerEntry locks the wallet and applies change. It is the only way in which credit and points
// change, and returns an InsufficientCredit error instead of taking a balance below 0.
func AddLedgerEntry(tx *gorm.DB, key Key, change LedgerChange, now time.Time) (LedgerEntry, error) {
	locked, err := Lock(tx, key)
	if err != nil {
		return LedgerEntry{}, err
	}
	balances := locked[0]
	balance, column := balances.CreditBalance, "credit_balance"
	if change.Kind == KindPoints {
		balance, column = balances.PointsBalance, "points_balance"
	}
	if balance+change.Delta < 0 {
		return LedgerEntry{}, apperror.New(apperror.InsufficientCredit,
			"%s balance %d is less than %d", change.Kind, balance, -change.Delta)
	}

	entry := LedgerEntry{ID: database.NewID(), Key: key, LedgerChange: change, BalanceAfter: balance + change.Delta, CreatedAt: now}
	// now was read before the lock, and entries must sort in the order in which they were applied.
	if balances.LastEntryAt != nil && balances.LastEntryAt.After(now) {
		entry.CreatedAt = *balances.LastEntryAt
	}
	err = tx.Model(&Balances{}).Where("user_id = ? AND business_id = ?", key.UserID, key.BusinessID).
		Updates(map[string]any{column: entry.BalanceAfter, "last_entry_at": entry.CreatedAt}).Error
	if err != nil {
		return LedgerEntry{}, err
	}
	PublishChange(tx, key)
	return entry, tx.Create(&entry).Error
}

// AddStaffLedgerEntry is AddLedgerEntry for staff, who can take credit only through a charge request.
func AddStaffLedgerEntry(tx *gorm.DB, scope business.Scope, change LedgerChange, now time.Time) (LedgerEntry, error) {
	if change.Delta == 0 {
		return LedgerEntry{}, apperror.NewInvalidField("delta", "must not be 0")
	}
	if change.Kind == KindCredit && change.Delta < 0 {
		return LedgerEntry{}, apperror.NewInvalidField("delta", "must be positive for credit; take credit with a charge request")
	}
	return AddLedgerEntry(tx, NewKey(scope), change, now)
}

// AddPoints awards points, and does nothing when there are none to award.
func AddPoints(tx *gorm.DB, scope business.Scope, points int64, reason string, now time.Time) error {
	if points == 0 {
		return nil
	}
	_, err := AddLedgerEntry(tx, NewKey(scope), LedgerChange{Kind: KindPoints, Delta: points, Reason: reason}, now)
	return err
}

// ListLedgerEntries returns a page of entries, newest first. An empty kind selects both kinds.
func ListLedgerEntries(
	db *gorm.DB, filter business.Filter, kind LedgerKind, page database.PageRequest,
) (database.Page[LedgerEntry], error) {
	query := filter.Apply(db)
	if kind != "" {
		query = query.Where("kind = ?", kind)
	}
	return database.FindPage(query, page, "created_at", "id",
		func(entry LedgerEntry) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID })
}
