// Package availability keeps each session's counts in step with its bookings and waitlist entries.
// It locks sessions, expires what is due on them, offers freed capacity and publishes the result.
package availability

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/auth"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/realtime"
	"passfold/server/internal/schedule"
)

// LockedSession is a session whose row lock the transaction holds, with nothing due on it.
// Change its bookings and entries through its methods, and then call Save.
type LockedSession struct {
	schedule.Session
	Business business.Business

	stored         schedule.Session
	isQueueShorter bool
}

// Lock locks a session of owner and expires what is due on it.
func Lock(tx *gorm.DB, owner business.Business, sessionID uuid.UUID, now time.Time) (*LockedSession, error) {
	session, err := schedule.Get(tx.Clauses(database.RowLock), owner, sessionID)
	if err != nil {
		return nil, err
	}
	locked := &LockedSession{Session: session, Business: owner, stored: session}
	if locked.HasDueExpiry(now) {
		return locked, locked.Save(tx, now)
	}
	return locked, nil
}

// LockBooking locks a booking's session as Lock does, and then the booking.
func LockBooking(
	tx *gorm.DB, owner business.Business, bookingID uuid.UUID, now time.Time,
) (*LockedSession, *booking.Booking, error) {
	sessionID, err := booking.GetSessionID(tx, bookingID)
	if err != nil {
		return nil, nil, err
	}
	session, err := Lock(tx, owner, sessionID, now)
	if err != nil {
		return nil, nil, err
	}
	record, err := booking.LockInSession(tx, session.Session, bookingID)
	if err == nil && record == nil {
		// The booking was rescheduled while this transaction waited for the lock.
		return LockBooking(tx, owner, bookingID, now)
	}
	return session, record, err
}

// LockOwnBooking locks the scope's user, and then calls LockBooking for a booking that they have made.
func LockOwnBooking(
	tx *gorm.DB, scope business.Scope, bookingID uuid.UUID, now time.Time,
) (*LockedSession, *booking.Booking, error) {
	if err := auth.LockUser(tx, scope.UserID); err != nil {
		return nil, nil, err
	}
	session, record, err := LockBooking(tx, scope.Business, bookingID, now)
	if err != nil {
		return nil, nil, err
	}
	return session, record, record.AuthorizeBooker(scope.UserID)
}

// Save expires what is due, offers freed capacity to the waitlist, and stores the session.
func (s *LockedSession) Save(tx *gorm.DB, now time.Time) error {
	if s.HasDueExpiry(now) {
		if err := s.expireDue(tx, now); err != nil {
			return err
		}
	}
	if s.isQueueShorter || s.GetRemainingCapacity() > s.stored.GetRemainingCapacity() {
		if err := s.advanceQueue(tx, now); err != nil {
			return err
		}
	}
	if err := schedule.Save(tx, &s.Session); err != nil {
		return err
	}
	if s.Counts != s.stored.Counts || s.Capacity != s.stored.Capacity {
		publishAvailability(tx, s.Session)
	}
	s.stored, s.isQueueShorter = s.Session, false
	return nil
}

// replaceCounts exchanges one record's part of the session's counts.
func (s *LockedSession) replaceCounts(previous, current schedule.Counts) {
	s.BookedCount += current.BookedCount - previous.BookedCount
	s.HeldCount += current.HeldCount - previous.HeldCount
}

// addDeadline keeps NextExpiryAt at or before deadline, which may be nil.
func (s *LockedSession) addDeadline(deadline *time.Time) {
	if deadline != nil && (s.NextExpiryAt == nil || deadline.Before(*s.NextExpiryAt)) {
		s.NextExpiryAt = new(*deadline)
	}
}

func publishAvailability(tx *gorm.DB, session schedule.Session) {
	realtime.PublishAfterCommit(tx, realtime.Event{
		Type:       realtime.TypeAvailability,
		BusinessID: session.BusinessID,
		SessionID:  session.ID,
		Availability: &realtime.Availability{
			RemainingCapacity: session.GetRemainingCapacity(),
			BookedCount:       session.BookedCount,
			Revision:          session.Revision,
		},
	})
}
