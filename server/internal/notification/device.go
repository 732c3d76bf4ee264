package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/database"
	"passfold/server/internal/push"
)

// maxDeviceCount bounds the push messages that one notification causes.
const maxDeviceCount = 10

// Device is a push token. Revoking its auth session deletes it.
type Device struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	AuthSessionID uuid.UUID
	Platform      push.Platform
	PushToken     string
}

// RegisterDevice stores device, and takes its push token from whoever registered it before.
// Only the user's newest maxDeviceCount devices are kept.
func RegisterDevice(tx *gorm.DB, device Device) error {
	device.ID = database.NewID()
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "push_token"}},
		DoUpdates: clause.AssignmentColumns([]string{"user_id", "auth_session_id", "platform"}),
	}).Create(&device).Error
	if err != nil {
		return err
	}
	excessIDs := tx.Model(&Device{}).Select("id").
		Where("user_id = ? AND push_token <> ?", device.UserID, device.PushToken).
		Order("id DESC").Offset(maxDeviceCount - 1)
	return tx.Where("id IN (?)", excessIDs).Delete(&Device{}).Error
}
