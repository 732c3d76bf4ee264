package notification

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/database"
	"passfold/server/internal/mail"
	"passfold/server/internal/outbox"
	"passfold/server/internal/realtime"
)

// recipient says how one message reaches its user outside the app.
type recipient struct {
	IsTypeEnabled bool
	DeviceIDs     []uuid.UUID `gorm:"column:device_ids;serializer:json"`
}

// Send stores message in the inbox and announces it to the user's open apps. It also queues push
// and email when the user's preferences allow the type. It does nothing when the user is not
// linked to the business, has removed it, or has been deleted.
func Send(tx *gorm.DB, message Message, now time.Time) error {
	return sendMessage(tx, message, true, now)
}

// SendWithoutEmail is Send for a message whose email the caller sends with SendEmail.
func SendWithoutEmail(tx *gorm.DB, message Message, now time.Time) error {
	return sendMessage(tx, message, false, now)
}

// SendEmail queues an email regardless of preferences. The address need not belong to a user.
func SendEmail(tx *gorm.DB, email mail.Message, now time.Time) error {
	return outbox.Enqueue(tx, directEmailKind, email, now)
}

func sendMessage(tx *gorm.DB, message Message, includesEmail bool, now time.Time) error {
	target, err := getRecipient(tx, message)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	notification := Notification{ID: database.NewID(), Message: message, CreatedAt: now}
	if err := tx.Create(&notification).Error; err != nil {
		return err
	}
	realtime.PublishAfterCommit(tx, realtime.Event{
		Type:           realtime.TypeNotification,
		BusinessID:     message.BusinessID,
		UserID:         message.UserID,
		NotificationID: notification.ID,
	})
	if !target.IsTypeEnabled {
		return nil
	}

	for _, deviceID := range target.DeviceIDs {
		payload := pushPayload{NotificationID: notification.ID, DeviceID: deviceID}
		if err := outbox.Enqueue(tx, pushKind, payload, now); err != nil {
			return err
		}
	}
	if !includesEmail {
		return nil
	}
	return outbox.Enqueue(tx, notificationEmailKind, notification.ID, now)
}

func getRecipient(tx *gorm.DB, message Message) (recipient, error) {
	var target recipient
	err := tx.Raw(`
		SELECT
			? IS NOT FALSE AS is_type_enabled,
			(SELECT json_agg(id) FROM devices WHERE devices.user_id = customers.user_id) AS device_ids
		FROM customers
		LEFT JOIN notification_prefs ON notification_prefs.user_id = customers.user_id
		WHERE customers.user_id = ? AND customers.business_id = ? AND NOT customers.is_hidden`,
		clause.Column{Name: prefColumnsByType[message.Type]}, message.UserID, message.BusinessID,
	).Take(&target).Error
	return target, err
}
