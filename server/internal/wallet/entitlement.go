package wallet

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// EntitlementStatus says whether an entitlement can be used at some time.
type EntitlementStatus string

// The statuses of the Entitlement schema in openapi.yaml.
const (
	StatusActive      EntitlementStatus = "active"
	StatusNotYetValid EntitlementStatus = "not_yet_valid"
	StatusUsedUp      EntitlementStatus = "used_up"
	StatusExpired     EntitlementStatus = "expired"
	StatusRevoked     EntitlementStatus = "revoked"
)

// Entitlement is a pack, pass, membership or voucher.
type Entitlement struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	// UserID is nil for a voucher that nobody has added to a wallet or paid with.
	UserID      *uuid.UUID
	PurchaserID *uuid.UUID
	Terms
	// Balance is what remains of Terms.InitialBalance.
	Balance        int64
	Code           *string
	NormalizedCode *string
	ValidFrom      time.Time
	// ValidTo is the first instant at which the entitlement is invalid.
	ValidTo          *time.Time
	IsRevoked        bool
	IsExpiryNotified bool
	CreatedAt        time.Time
}

// GetHolderID returns the user whose wallet shows the entitlement: its owner, or else its purchaser.
func (e Entitlement) GetHolderID() *uuid.UUID {
	return cmp.Or(e.UserID, e.PurchaserID)
}

// IsHeldBy reports whether the entitlement is in the user's wallet.
func (e Entitlement) IsHeldBy(userID uuid.UUID) bool {
	holderID := e.GetHolderID()
	return holderID != nil && *holderID == userID
}

// IsExpiredAt reports whether ValidTo has passed at instant.
func (e Entitlement) IsExpiredAt(instant time.Time) bool {
	return e.ValidTo != nil && !instant.Before(*e.ValidTo)
}

// CoversCategory reports whether Categories is empty or contains category.
func (e Entitlement) CoversCategory(category string) bool {
	return len(e.Categories) == 0 || slices.Contains(e.Categories, category)
}

// CoversSession reports whether the entitlement is valid for a session, whatever its balance.
func (e Entitlement) CoversSession(category string, startsAt time.Time) bool {
	return !e.IsRevoked && e.CoversCategory(category) && !startsAt.Before(e.ValidFrom) && !e.IsExpiredAt(startsAt)
}

// GetStatusAt returns the status at instant, given the current balance.
func (e Entitlement) GetStatusAt(instant time.Time) EntitlementStatus {
	hasBalance := e.Type == TypePack || e.Type == TypeVoucher
	switch {
	case e.IsRevoked:
		return StatusRevoked
	case hasBalance && e.Balance == 0:
		return StatusUsedUp
	case e.IsExpiredAt(instant):
		return StatusExpired
	case instant.Before(e.ValidFrom):
		return StatusNotYetValid
	default:
		return StatusActive
	}
}
