package notification

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/database"
)

// ListInbox returns the user's notifications, newest first.
func ListInbox(db *gorm.DB, userID uuid.UUID, request database.PageRequest) (database.Page[Notification], error) {
	return database.FindPage(selectInbox(db, userID), request, "created_at", "id",
		func(notification Notification) (time.Time, uuid.UUID) { return notification.CreatedAt, notification.ID })
}

// HasUnread reports whether ListInbox has an unread notification on any page.
func HasUnread(db *gorm.DB, userID uuid.UUID) (bool, error) {
	return database.Exists(selectInbox(db, userID).Where("NOT is_read"))
}

// MarkAllRead marks every notification in the user's inbox as read.
func MarkAllRead(db *gorm.DB, userID uuid.UUID) error {
	return selectInbox(db, userID).Where("NOT is_read").Update("is_read", true).Error
}

// selectInbox leaves out the businesses that the user has removed, whose records the app cannot open.
func selectInbox(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Notification{}).
		Where("user_id = ?", userID).
		Where("business_id NOT IN (SELECT business_id FROM customers WHERE user_id = ? AND is_hidden)", userID)
}
