// Package auth owns users, sign-in codes and tokens.
package auth

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
	"passfold/server/internal/realtime"
)

// User is one person across all businesses. A deleted user has no email, name or phone.
type User struct {
	ID        uuid.UUID
	Email     string
	Name      string
	Phone     string
	CreatedAt time.Time
	DeletedAt *time.Time
}

// GetUser returns the user, deleted or not.
func GetUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	return database.GetByID[User](db, "user", userID)
}

// LockUser takes the first lock of the lock order, which serializes one user's commands.
// It returns an Unauthenticated error, with the lock held, when the user has been deleted.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	user, err := GetUser(tx.Clauses(database.RowLock).Select("deleted_at"), userID)
	if err == nil && user.DeletedAt != nil {
		return apperror.New(apperror.Unauthenticated, "user %s has been deleted", userID)
	}
	return err
}

// FindOrCreateUser returns the user with the normalized email, and creates one if there is none.
// It locks the user, as LockUser does.
func FindOrCreateUser(tx *gorm.DB, email string, now time.Time) (User, error) {
	var user User
	// The no-op update makes RETURNING yield an existing row.
	err := tx.Raw(`
		INSERT INTO users (id, email, name, phone, created_at) VALUES (?, ?, '', '', ?)
		ON CONFLICT (email) WHERE email IS NOT NULL DO UPDATE SET name = users.name
		RETURNING *`,
		database.NewID(), email, now,
	).Take(&user).Error
	return user, err
}

// EraseUser removes the user's email, name and phone, and revokes every token. The row remains,
// because orders and ledger entries refer to it.
func EraseUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	err := tx.Exec("DELETE FROM auth_codes WHERE email = (SELECT email FROM users WHERE id = ?)", userID).Error
	if err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM auth_sessions WHERE user_id = ?", userID).Error; err != nil {
		return err
	}
	realtime.ReauthorizeAfterCommit(tx, userID)
	return tx.Model(&User{}).Where("id = ?", userID).
		Updates(map[string]any{"email": nil, "name": "", "phone": "", "deleted_at": now}).Error
}
