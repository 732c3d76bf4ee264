package auth

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"

	"passfold/server/internal/database"
	"passfold/server/internal/mail"
)

// codeRetention is how long an email's failure count outlives its last code.
const codeRetention = 24 * time.Hour

// Service signs users in and out.
type Service struct {
	DB          *database.DB
	Clock       clockwork.Clock
	Mailer      *mail.Client
	TokenSecret []byte
	BcryptCost  int
}

// DeleteExpired removes expired auth sessions, and the sign-in state of idle emails.
func DeleteExpired(ctx context.Context, db *database.DB, now time.Time) error {
	if err := db.WithContext(ctx).Where("expires_at <= ?", now).Delete(&authSession{}).Error; err != nil {
		return err
	}
	return db.WithContext(ctx).Where("GREATEST(expires_at, locked_until) <= ?", now.Add(-codeRetention)).Delete(&authCode{}).Error
}
