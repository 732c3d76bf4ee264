package business

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/apperror"
)

// staffKeyPrefix lets secret scanners recognize a leaked key.
const staffKeyPrefix = "passfold_staff_"

type staffKey struct {
	BusinessID uuid.UUID `gorm:"primaryKey"`
	KeyHash    string
}

// StaffCredentials is what a business's back office needs to call the staff routes.
type StaffCredentials struct {
	BusinessID uuid.UUID `json:"id"`
	APIKey     string    `json:"staffApiKey"`
}

// RotateStaffKey returns a new staff key and revokes the previous one. Only its hash is stored.
func RotateStaffKey(db *gorm.DB, businessID uuid.UUID) (StaffCredentials, error) {
	if _, err := Get(db, businessID); err != nil {
		return StaffCredentials{}, err
	}
	key := staffKeyPrefix + rand.Text()
	err := db.Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&staffKey{BusinessID: businessID, KeyHash: hashStaffKey(key)}).Error
	return StaffCredentials{BusinessID: businessID, APIKey: key}, err
}

// AuthorizeStaff returns the business of a staff key, or an Unauthenticated error.
func AuthorizeStaff(db *gorm.DB, key string) (Business, error) {
	var business Business
	err := db.Where("id = (SELECT business_id FROM staff_keys WHERE key_hash = ?)", hashStaffKey(key)).
		Take(&business).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Business{}, apperror.New(apperror.Unauthenticated, "the staff API key is missing, invalid or revoked")
	}
	return business, err
}

// hashStaffKey needs no salt or work factor, because a key has 128 random bits.
func hashStaffKey(key string) string {
	digest := sha256.Sum256([]byte(key))
	return hex.EncodeToString(digest[:])
}
