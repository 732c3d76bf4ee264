package notification

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/database"
	"passfold/server/internal/mail"
	"passfold/server/internal/outbox"
	"passfold/server/internal/push"
)

const (
	directEmailKind       outbox.Kind = "direct_email"
	notificationEmailKind outbox.Kind = "notification_email"
	pushKind              outbox.Kind = "push"

	// A message this late is of no use, and the inbox still has the notification.
	emailRetryPeriod = 72 * time.Hour
	pushRetryPeriod  = 24 * time.Hour
)

type pushPayload struct {
	NotificationID uuid.UUID `json:"notificationId"`
	DeviceID       uuid.UUID `json:"deviceId"`
}

// addressedNotification is read at delivery time, so that nothing is sent after account deletion.
type addressedNotification struct {
	Notification
	UserEmail    string
	BusinessName string
}

// Deliverer sends the emails and push messages that Send and SendEmail queue.
type Deliverer struct {
	DB     *database.DB
	Mailer *mail.Client
	Push   push.Service
}

// NewOutboxHandlers returns a handler for each kind of message that this package queues.
func (d *Deliverer) NewOutboxHandlers() []outbox.Handler {
	return []outbox.Handler{
		outbox.NewHandler(directEmailKind, d.deliverEmail).WithRetryPeriod(emailRetryPeriod),
		outbox.NewHandler(notificationEmailKind, d.deliverNotificationEmail).WithRetryPeriod(emailRetryPeriod),
		outbox.NewHandler(pushKind, d.deliverPush).WithRetryPeriod(pushRetryPeriod),
	}
}

func (d *Deliverer) deliverEmail(ctx context.Context, email mail.Message) error {
	err := d.Mailer.Send(ctx, email)
	if errors.Is(err, mail.ErrRecipientRejected) {
		slog.WarnContext(ctx, "email discarded", "error", err)
		return nil
	}
	return err
}

func (d *Deliverer) deliverNotificationEmail(ctx context.Context, notificationID uuid.UUID) error {
	notification, err := getAddressedNotification(d.DB.WithContext(ctx), notificationID)
	if err != nil {
		return ignoreNotFound(err)
	}
	return d.deliverEmail(ctx, mail.Message{
		To:           notification.UserEmail,
		Subject:      notification.Title,
		Body:         notification.Body,
		BusinessName: notification.BusinessName,
		Footer:       "Open Passfold for the details. You can choose which emails you get in Settings.",
	})
}

func (d *Deliverer) deliverPush(ctx context.Context, payload pushPayload) error {
	db := d.DB.WithContext(ctx)
	notification, err := getAddressedNotification(db, payload.NotificationID)
	if err != nil {
		return ignoreNotFound(err)
	}
	var device Device
	if err := db.Where("id = ? AND user_id = ?", payload.DeviceID, notification.UserID).Take(&device).Error; err != nil {
		return ignoreNotFound(err)
	}

	err = d.Push.Send(ctx, newPushMessage(notification.Notification, device))
	if errors.Is(err, push.ErrTokenRejected) {
		return db.Delete(&device).Error
	}
	return err
}

func newPushMessage(notification Notification, device Device) push.Message {
	data := map[string]string{"type": string(notification.Type)}
	for key, id := range map[string]*uuid.UUID{
		"id":              &notification.ID,
		"businessId":      &notification.BusinessID,
		"bookingId":       notification.BookingID,
		"waitlistEntryId": notification.WaitlistEntryID,
		"chargeRequestId": notification.ChargeRequestID,
		"orderId":         notification.OrderID,
		"entitlementId":   notification.EntitlementID,
	} {
		if id != nil {
			data[key] = id.String()
		}
	}
	return push.Message{
		ID:        notification.ID.String() + ":" + device.ID.String(),
		Platform:  device.Platform,
		PushToken: device.PushToken,
		Title:     notification.Title,
		Body:      notification.Body,
		Data:      data,
	}
}

func getAddressedNotification(db *gorm.DB, notificationID uuid.UUID) (addressedNotification, error) {
	var notification addressedNotification
	err := db.Raw(`
		SELECT notifications.*, users.email AS user_email, businesses.name AS business_name
		FROM notifications
		JOIN users ON users.id = notifications.user_id AND users.deleted_at IS NULL
		JOIN businesses ON businesses.id = notifications.business_id
		WHERE notifications.id = ?`,
		notificationID,
	).Take(&notification).Error
	return notification, err
}

// ignoreNotFound ends a delivery whose notification or device has been deleted since it was queued.
func ignoreNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}
