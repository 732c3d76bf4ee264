package business

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
	"passfold/server/internal/money"
)

// Create stores a business with the given settings under a new id, and issues its first staff key.
func Create(tx *gorm.DB, settings Business) (StaffCredentials, error) {
	business, err := normalizeSettings(settings)
	if err != nil {
		return StaffCredentials{}, err
	}
	business.ID = database.NewID()
	if err := tx.Create(&business).Error; err != nil {
		return StaffCredentials{}, err
	}
	return RotateStaffKey(tx, business.ID)
}

// Update locks the business, applies change to it and stores the result.
func Update(tx *gorm.DB, businessID uuid.UUID, change func(*Business)) (Business, error) {
	business, err := Get(tx.Clauses(database.RowLock), businessID)
	if err != nil {
		return Business{}, err
	}
	change(&business)
	if business, err = normalizeSettings(business); err != nil {
		return Business{}, err
	}
	return business, tx.Select("*").Updates(&business).Error
}

// normalizeSettings returns business as it is stored, or an InvalidRequest error.
func normalizeSettings(business Business) (Business, error) {
	business.Name = strings.TrimSpace(business.Name)
	business.Town = strings.TrimSpace(business.Town)
	business.Currency = strings.ToUpper(business.Currency)
	business.SearchText = normalizeSearchText(business.Name + " " + business.Town)

	problems := map[string]string{}
	for _, rule := range []struct {
		field   string
		isValid bool
		problem string
	}{
		{"name", business.Name != "", "must not be blank"},
		{"town", business.Town != "", "must not be blank"},
		{"timezone", isTimezone(business.Timezone), "must be an IANA time zone such as Europe/London"},
		{"currency", money.IsCurrency(business.Currency), "must be an ISO 4217 code such as GBP"},
		{"checkinWindowMin", business.CheckinWindowMin >= 0, "must be at least 0"},
		{"offerHoldMin", business.OfferHoldMin >= 1, "must be at least 1"},
		{"pointsPerCheckin", business.PointsPerCheckin >= 0, "must be at least 0"},
	} {
		if !rule.isValid {
			problems[rule.field] = rule.problem
		}
	}
	if len(problems) > 0 {
		return Business{}, apperror.NewInvalidFields(problems)
	}
	return business, nil
}
