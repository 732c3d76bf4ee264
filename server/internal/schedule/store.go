package schedule

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

// Get returns a session of owner, or a NotFound or Forbidden error.
func Get(db *gorm.DB, owner business.Business, sessionID uuid.UUID) (Session, error) {
	session, err := database.GetByID[Session](db, "session", sessionID)
	if err != nil {
		return Session{}, err
	}
	return session, owner.RequireOwnership(session.BusinessID)
}

// LockAll locks sessions by ascending id, for a transaction that goes on to change several.
func LockAll(tx *gorm.DB, sessionIDs []uuid.UUID) error {
	return tx.Clauses(database.RowLock).Select("id").Where("id IN ?", sessionIDs).Order("id").Find(&[]Session{}).Error
}

// Save stores the next revision of a session that tx has locked.
func Save(tx *gorm.DB, session *Session) error {
	session.Revision++
	return tx.Select("*").Updates(session).Error
}

// AddHeldParty holds a party's capacity until expiresAt, in one statement that both locks the
// session and checks it. session was read without a lock; the result has the new Counts.
func AddHeldParty(tx *gorm.DB, session Session, partySize int, expiresAt, now time.Time) (Session, error) {
	requiredCapacity := session.GetRequiredCapacity(partySize)
	var updated Session
	result := tx.Raw(`
		UPDATE sessions
		SET held_count = held_count + ?, next_expiry_at = LEAST(next_expiry_at, ?), revision = revision + 1
		WHERE id = ? AND booked_count + held_count + ? <= capacity
			AND (status, starts_at, capacity, pricing_unit) = (?, ?, ?, ?)
		RETURNING booked_count, held_count, revision`,
		requiredCapacity, expiresAt,
		session.ID, requiredCapacity,
		session.Status, session.StartsAt, session.Capacity, session.PricingUnit,
	).Find(&updated)
	if result.Error == nil && result.RowsAffected == 0 {
		return Session{}, explainRefusedHold(tx, session.ID, partySize, now)
	}
	session.Counts, session.Revision = updated.Counts, updated.Revision
	return session, result.Error
}

func explainRefusedHold(tx *gorm.DB, sessionID uuid.UUID, partySize int, now time.Time) error {
	session, err := database.GetByID[Session](tx, "session", sessionID)
	if err != nil {
		return err
	}
	if err := session.RequireBookable(now); err != nil {
		return err
	}
	if err := session.RequireCapacityFor(partySize); err != nil {
		return err
	}
	return apperror.New(apperror.InvalidState, "session %s changed during the request", sessionID)
}

// ListDue returns the sessions for which HasDueExpiry is true, the longest overdue first.
func ListDue(db *gorm.DB, now time.Time) ([]Session, error) {
	var sessions []Session
	err := db.Where("next_expiry_at <= ?", now).Order("next_expiry_at").Find(&sessions).Error
	return sessions, err
}

// ListForStaff returns a page of owner's sessions, optionally those of one calendar day.
func ListForStaff(
	db *gorm.DB, owner business.Business, date *time.Time, request database.PageRequest,
) (database.Page[Session], error) {
	query := db.Where("business_id = ?", owner.ID)
	if date != nil {
		query = FilterByDate(query, owner, *date)
	}
	return database.FindPage(query, request, "starts_at", "id", func(session Session) (time.Time, uuid.UUID) {
		return session.StartsAt, session.ID
	})
}
