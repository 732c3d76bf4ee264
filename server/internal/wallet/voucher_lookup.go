package wallet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/shortcode"
)

const (
	maxCodeFailures   = 10
	codeFailureWindow = 15 * time.Minute
)

type voucherCodeFailure struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	FailedAt time.Time
}

// LookUpVoucher returns the business's voucher with the given code. It runs its own transaction, so
// that an unknown code counts against the user's limit although the request fails. A voucher that
// is already in the user's wallet is exempt from the limit.
func LookUpVoucher(ctx context.Context, db *database.DB, scope business.Scope, code string, now time.Time) (Entitlement, error) {
	var voucher Entitlement
	err := db.Transact(ctx, func(tx *gorm.DB) error {
		err := tx.Where("business_id = ? AND normalized_code = ?", scope.Business.ID, shortcode.Normalize(code)).Find(&voucher).Error
		if err != nil || voucher.IsHeldBy(scope.UserID) {
			return err
		}
		if err := requireBelowFailureLimit(tx, scope.UserID, now); err != nil {
			return err
		}
		if voucher.ID != uuid.Nil {
			return nil
		}
		return tx.Create(&voucherCodeFailure{ID: database.NewID(), UserID: scope.UserID, FailedAt: now}).Error
	})
	if err != nil {
		return Entitlement{}, err
	}
	if voucher.ID == uuid.Nil {
		return Entitlement{}, NewVoucherError(VoucherUnknown)
	}
	return voucher, nil
}

// requireBelowFailureLimit locks the user, so that concurrent guesses are counted one after another.
func requireBelowFailureLimit(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	if err := auth.LockUser(tx, userID); err != nil {
		return err
	}
	err := tx.Where("user_id = ? AND failed_at <= ?", userID, now.Add(-codeFailureWindow)).Delete(&voucherCodeFailure{}).Error
	if err != nil {
		return err
	}
	var failures []voucherCodeFailure
	if err := tx.Where("user_id = ?", userID).Order("failed_at").Find(&failures).Error; err != nil {
		return err
	}
	if len(failures) < maxCodeFailures {
		return nil
	}
	retryAfter := failures[0].FailedAt.Add(codeFailureWindow).Sub(now)
	return apperror.NewRateLimited(retryAfter, "%d unknown voucher codes within %s", len(failures), codeFailureWindow)
}
