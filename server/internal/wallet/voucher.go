package wallet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
)

// VoucherProblem is the details.reason of an InvalidVoucher error.
type VoucherProblem string

// Another business's code is VoucherUnknown, and a revoked voucher is VoucherExpired.
const (
	VoucherUnknown          VoucherProblem = "unknown"
	VoucherExpired          VoucherProblem = "expired"
	VoucherNotYetValid      VoucherProblem = "not_yet_valid"
	VoucherSpent            VoucherProblem = "spent"
	VoucherOwnedByOtherUser VoucherProblem = "owned_by_other_user"
	VoucherNotApplicable    VoucherProblem = "not_applicable"
)

var voucherProblemsByStatus = map[EntitlementStatus]VoucherProblem{
	StatusNotYetValid: VoucherNotYetValid,
	StatusUsedUp:      VoucherSpent,
	StatusExpired:     VoucherExpired,
	StatusRevoked:     VoucherExpired,
}

// NewVoucherError returns the InvalidVoucher error for problem.
func NewVoucherError(problem VoucherProblem) error {
	return apperror.New(apperror.InvalidVoucher, "the voucher cannot be used: %s", problem).WithDetail("reason", problem)
}

// RequireUsableVoucher returns an InvalidVoucher error unless the user can spend the voucher now.
func RequireUsableVoucher(voucher Entitlement, userID uuid.UUID, now time.Time) error {
	if voucher.UserID != nil && *voucher.UserID != userID {
		return NewVoucherError(VoucherOwnedByOtherUser)
	}
	if problem, exists := voucherProblemsByStatus[voucher.GetStatusAt(now)]; exists {
		return NewVoucherError(problem)
	}
	return nil
}

// ClaimVoucher locks the voucher, checks it with RequireUsableVoucher, and makes the user its owner.
func ClaimVoucher(tx *gorm.DB, voucherID, userID uuid.UUID, now time.Time) (Entitlement, error) {
	voucher, err := GetEntitlement(tx.Clauses(database.RowLock), voucherID)
	if err != nil {
		return Entitlement{}, err
	}
	if err := RequireUsableVoucher(voucher, userID, now); err != nil {
		return Entitlement{}, err
	}
	if voucher.UserID != nil {
		return voucher, nil
	}
	// A gift leaves its purchaser's wallet as it enters the user's.
	publishEntitlementChange(tx, voucher)
	PublishChange(tx, Key{UserID: userID, BusinessID: voucher.BusinessID})
	voucher.UserID = &userID
	return voucher, tx.Select("user_id").Updates(&voucher).Error
}
