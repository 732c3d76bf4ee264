package notification

import (
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// EraseUser deletes the user's notifications, preferences and push tokens, which also cancels
// their undelivered push messages and emails. It also removes their name from other users' inboxes.
func EraseUser(tx *gorm.DB, userID uuid.UUID) error {
	// Two users who mention each other would otherwise deadlock when both are deleted at once.
	err := tx.Exec("SELECT FROM notifications WHERE user_id = ? OR mentioned_user_id = ? ORDER BY id FOR UPDATE",
		userID, userID).Error
	if err != nil {
		return err
	}
	for _, model := range []any{&Notification{}, &Prefs{}, &Device{}} {
		if err := tx.Where("user_id = ?", userID).Delete(model).Error; err != nil {
			return err
		}
	}
	return eraseMentions(tx, userID)
}

func eraseMentions(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		UPDATE notifications SET
			title = CASE WHEN starts_with(title, mentioned_name || ' ')
				THEN @name || substr(title, length(mentioned_name) + 1) ELSE title END,
			body = CASE WHEN starts_with(body, mentioned_name || ' ')
				THEN @name || substr(body, length(mentioned_name) + 1) ELSE body END,
			mentioned_user_id = NULL, mentioned_name = ''
		WHERE mentioned_user_id = @userID`,
		sql.Named("name", AnonymousName), sql.Named("userID", userID),
	).Error
}
