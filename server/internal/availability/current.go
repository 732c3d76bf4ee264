package availability

import (
	"context"
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/database"
	"passfold/server/internal/schedule"
)

// Record is a session, or a row that was read together with its session.
type Record interface {
	GetSession() schedule.Session
}

// ListCurrent returns the result of list as of now, however late ExpireDue runs: when a record's
// session has something due, it expires that and calls list again. Otherwise it adds no query.
func ListCurrent[T Record](
	ctx context.Context, db *database.DB, now time.Time, list func(db *gorm.DB) ([]T, error),
) ([]T, error) {
	records, err := list(db.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	var dueSessions []schedule.Session
	for _, record := range records {
		if session := record.GetSession(); session.HasDueExpiry(now) {
			dueSessions = append(dueSessions, session)
		}
	}
	if len(dueSessions) == 0 {
		return records, nil
	}
	if err := expireSessions(ctx, db, dueSessions, now); err != nil {
		return nil, err
	}
	return list(db.WithContext(ctx))
}

// GetCurrent is ListCurrent for one record.
func GetCurrent[T Record](
	ctx context.Context, db *database.DB, now time.Time, get func(db *gorm.DB) (T, error),
) (T, error) {
	record, err := get(db.WithContext(ctx))
	if err != nil || !record.GetSession().HasDueExpiry(now) {
		return record, err
	}
	if err := expireSessions(ctx, db, []schedule.Session{record.GetSession()}, now); err != nil {
		return record, err
	}
	return get(db.WithContext(ctx))
}
