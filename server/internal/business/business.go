// Package business owns businesses, their staff keys and their customers, and defines the Scope
// that limits every request to one user at one business.
package business

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
	"passfold/server/internal/money"
)

// Business is a gym, studio, club or spa on the platform.
type Business struct {
	ID      uuid.UUID
	Name    string
	Town    string
	Address string
	Phone   string
	// Timezone is an IANA name.
	Timezone string
	// Currency is an ISO 4217 code. It never changes, so amounts are stored without it.
	Currency         string
	CheckinWindowMin int
	OfferHoldMin     int
	PointsPerCheckin int
	// LogoID changes with each upload.
	LogoID     *uuid.UUID
	SearchText string
}

// Get returns the business, or a NotFound error.
func Get(db *gorm.DB, businessID uuid.UUID) (Business, error) {
	return database.GetByID[Business](db, "business", businessID)
}

// FindByIDs returns the businesses with the given ids, keyed by id.
func FindByIDs(db *gorm.DB, businessIDs []uuid.UUID) (map[uuid.UUID]Business, error) {
	var businesses []Business
	if err := db.Where("id IN ?", businessIDs).Find(&businesses).Error; err != nil {
		return nil, err
	}
	businessesByID := make(map[uuid.UUID]Business, len(businesses))
	for _, business := range businesses {
		businessesByID[business.ID] = business
	}
	return businessesByID, nil
}

// RequireOwnership returns a Forbidden error unless a record's businessID is this business's.
func (b Business) RequireOwnership(businessID uuid.UUID) error {
	if businessID != b.ID {
		return apperror.New(apperror.Forbidden, "the record does not belong to business %s", b.ID)
	}
	return nil
}

// ToLocalTime returns instant in the business's time zone.
func (b Business) ToLocalTime(instant time.Time) time.Time {
	return instant.In(b.GetLocation())
}

// FormatTime returns instant as notifications show it: "Thu 14 Jan at 18:00".
func (b Business) FormatTime(instant time.Time) string {
	return b.ToLocalTime(instant).Format("Mon 2 Jan at 15:04")
}

// FormatMoney returns amount, in minor units, as notifications show it: "£10.50".
func (b Business) FormatMoney(amount int64) string {
	return money.Format(amount, b.Currency)
}
