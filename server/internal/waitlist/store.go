package waitlist

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/realtime"
	"passfold/server/internal/schedule"
)

// Get returns the user's entry, or a NotFound or Forbidden error.
func Get(db *gorm.DB, scope business.Scope, entryID uuid.UUID) (*Entry, error) {
	entry, err := database.GetByID[Entry](selectEntriesWithPosition(db), "waitlist entry", entryID)
	if err != nil {
		return nil, err
	}
	return &entry, scope.RequireOwnership(entry.Session.BusinessID, entry.UserID)
}

// ListActive returns the user's active entries at one business, soonest session first.
func ListActive(db *gorm.DB, scope business.Scope) ([]*Entry, error) {
	return findActive(selectEntriesWithPosition(db).
		Where(`user_id = ? AND "Session".business_id = ?`, scope.UserID, scope.Business.ID).
		Order(`"Session".starts_at`))
}

// ListActiveByUser returns the user's active entries at every business.
func ListActiveByUser(db *gorm.DB, userID uuid.UUID) ([]*Entry, error) {
	return findActive(selectEntries(db).Where("user_id = ?", userID))
}

// ListQueue returns a session's active entries by position.
func ListQueue(db *gorm.DB, session schedule.Session) ([]*Entry, error) {
	entries, err := findActive(db.Where("session_id = ?", session.ID))
	for _, entry := range entries {
		entry.Session = session
	}
	return entries, err
}

// FindActive returns the user's active entry in a session, or nil.
func FindActive(db *gorm.DB, sessionID, userID uuid.UUID) (*Entry, error) {
	entries, err := findActive(selectEntries(db).Where("user_id = ? AND session_id = ?", userID, sessionID))
	if err != nil || len(entries) == 0 {
		return nil, err
	}
	return entries[0], nil
}

// Create adds an entry to the end of the queue of a session that tx has locked.
func Create(tx *gorm.DB, entry *Entry) error {
	PublishChange(tx, entry)
	return tx.Create(entry).Error
}

// Save stores an entry of a session that tx has locked.
func Save(tx *gorm.DB, entry *Entry) error {
	PublishChange(tx, entry)
	return tx.Select("status", "offered_at", "offer_expires_at", "booking_id").Updates(entry).Error
}

// PublishChange tells the user's open apps that the entry's status or position has changed.
func PublishChange(tx *gorm.DB, entry *Entry) {
	realtime.PublishAfterCommit(tx, realtime.Event{
		Type:       realtime.TypeWaitlist,
		BusinessID: entry.Session.BusinessID,
		UserID:     entry.UserID,
		SessionID:  entry.SessionID,
	})
}

// Notify sends the entry's user a notification that opens the entry.
func Notify(tx *gorm.DB, entry *Entry, messageType notification.Type, title, body string, now time.Time) error {
	return notification.Send(tx, notification.Message{
		UserID:          entry.UserID,
		BusinessID:      entry.Session.BusinessID,
		WaitlistEntryID: &entry.ID,
		Type:            messageType,
		Title:           title,
		Body:            body,
	}, now)
}

// selectEntries loads each entry with its session, whose alias is "Session".
func selectEntries(db *gorm.DB) *gorm.DB {
	return db.Select("waitlist_entries.*").InnerJoins("Session")
}

func selectEntriesWithPosition(db *gorm.DB) *gorm.DB {
	return selectEntries(db).Select(`waitlist_entries.*, (
		SELECT count(*) FROM waitlist_entries AS queue
		WHERE queue.session_id = waitlist_entries.session_id AND queue.sequence_no <= waitlist_entries.sequence_no
			AND queue.status IN ('waiting', 'offered') AND waitlist_entries.status IN ('waiting', 'offered')
	) AS position`)
}

func findActive(query *gorm.DB) ([]*Entry, error) {
	var entries []*Entry
	err := query.Where("waitlist_entries.status IN ('waiting', 'offered')").Order("sequence_no").Find(&entries).Error
	return entries, err
}
