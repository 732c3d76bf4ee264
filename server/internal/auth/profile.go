package auth

import (
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
)

// phonePattern accepts 5 to 15 digits with the separators that people type or paste.
var phonePattern = regexp.MustCompile(`^[(\p{Cf}]*\+?([ ()./\p{Pd}]*\d){5,15}[)\p{Cf}]*$`)

// ProfileChanges holds the fields to change. An empty Phone removes the number.
type ProfileChanges struct {
	Name  *string
	Phone *string
}

// UpdateProfile applies changes and returns the user.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, changes ProfileChanges) (User, error) {
	columns := map[string]any{}
	if changes.Name != nil {
		columns["name"] = collapseWhitespace(*changes.Name)
	}
	if changes.Phone != nil {
		phone := collapseWhitespace(*changes.Phone)
		if phone != "" && !phonePattern.MatchString(phone) {
			return User{}, apperror.NewInvalidField("phone", "must be a phone number of 5 to 15 digits")
		}
		columns["phone"] = phone
	}

	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (User, error) {
		if err := LockUser(tx, userID); err != nil {
			return User{}, err
		}
		if err := tx.Model(&User{}).Where("id = ?", userID).Updates(columns).Error; err != nil {
			return User{}, err
		}
		return GetUser(tx, userID)
	})
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
