package wallet

import (
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/shortcode"
)

const minCodeLength = 4

// IssueParams describes a new entitlement. All but Terms is optional.
type IssueParams struct {
	Terms
	UserID      *uuid.UUID
	PurchaserID *uuid.UUID
	// CreditsLeft imports a pack that is partly used.
	CreditsLeft *int
	// Code replaces a voucher's generated code.
	Code      *string
	ValidFrom *time.Time
	ValidTo   *time.Time
}

// Issue creates an entitlement.
func Issue(tx *gorm.DB, businessID uuid.UUID, params IssueParams, now time.Time) (Entitlement, error) {
	if err := params.validateFields(); err != nil {
		return Entitlement{}, err
	}
	entitlement := Entitlement{
		ID:          database.NewID(),
		BusinessID:  businessID,
		UserID:      params.UserID,
		PurchaserID: params.PurchaserID,
		Terms:       params.Terms,
		Balance:     params.InitialBalance,
		Code:        params.Code,
		ValidFrom:   params.resolveValidFrom(now),
		ValidTo:     params.ValidTo,
		CreatedAt:   now,
	}
	if params.CreditsLeft != nil {
		entitlement.Balance = int64(*params.CreditsLeft)
	}
	if params.Type == TypeVoucher {
		if params.Code == nil {
			entitlement.Code = new(generateVoucherCode())
		}
		entitlement.NormalizedCode = new(shortcode.Normalize(*entitlement.Code))
	}

	err := tx.Create(&entitlement).Error
	if database.IsUniqueViolation(err, "entitlements_unique_code") {
		return Entitlement{}, apperror.NewInvalidField("code", "is already the code of another voucher")
	}
	if err != nil {
		return Entitlement{}, err
	}
	publishEntitlementChange(tx, entitlement)
	return entitlement, nil
}

// Revoke makes an entitlement unusable. Bookings that it has already covered stand.
func Revoke(tx *gorm.DB, owner business.Business, entitlementID uuid.UUID) (Entitlement, error) {
	entitlement, err := GetEntitlement(tx.Clauses(database.RowLock), entitlementID)
	if err != nil {
		return Entitlement{}, err
	}
	if err := owner.RequireOwnership(entitlement.BusinessID); err != nil {
		return Entitlement{}, err
	}
	publishEntitlementChange(tx, entitlement)
	err = tx.Model(&entitlement).Update("is_revoked", true).Error
	return entitlement, err
}

func (p IssueParams) validateFields() error {
	switch {
	case p.UserID == nil && p.Type != TypeVoucher:
		return apperror.NewInvalidField("customerId", "is required for a %s", p.Type)
	case p.CreditsLeft != nil && p.Type != TypePack:
		return apperror.NewInvalidField("creditsLeft", "does not apply to a %s", p.Type)
	case p.CreditsLeft != nil && int64(*p.CreditsLeft) > p.InitialBalance:
		return apperror.NewInvalidField("creditsLeft", "%d exceeds creditsTotal %d", *p.CreditsLeft, p.InitialBalance)
	case p.Code != nil && p.Type != TypeVoucher:
		return apperror.NewInvalidField("code", "does not apply to a %s", p.Type)
	case p.Code != nil && utf8.RuneCountInString(shortcode.Normalize(*p.Code)) < minCodeLength:
		return apperror.NewInvalidField("code", "must have at least %d characters besides spaces and hyphens", minCodeLength)
	case p.ValidFrom != nil && p.ValidTo != nil && !p.ValidTo.After(*p.ValidFrom):
		return apperror.NewInvalidField("validTo", "must be after validFrom")
	default:
		return nil
	}
}

func (p IssueParams) resolveValidFrom(now time.Time) time.Time {
	switch {
	case p.ValidFrom != nil:
		return *p.ValidFrom
	case p.ValidTo != nil && p.ValidTo.Before(now):
		// Staff can import an entitlement that has already expired.
		return *p.ValidTo
	default:
		return now
	}
}

func generateVoucherCode() string {
	code := shortcode.Generate(12)
	return code[:4] + "-" + code[4:8] + "-" + code[8:]
}

func publishEntitlementChange(tx *gorm.DB, entitlement Entitlement) {
	if holderID := entitlement.GetHolderID(); holderID != nil {
		PublishChange(tx, Key{UserID: *holderID, BusinessID: entitlement.BusinessID})
	}
}
