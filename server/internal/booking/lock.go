package booking

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/schedule"
)

// Lock is Get with a row lock. A change that affects capacity uses availability.LockBooking instead.
func Lock(tx *gorm.DB, owner business.Business, bookingID uuid.UUID) (*Booking, error) {
	return getOwned(lockWithSession(tx), owner, bookingID)
}

// LockInSession returns a booking of a locked session, or nil when it is not in that session.
func LockInSession(tx *gorm.DB, session schedule.Session, bookingID uuid.UUID) (*Booking, error) {
	bookings, err := lockAllInSession(tx.Where("id = ?", bookingID), session)
	if err != nil || len(bookings) == 0 {
		return nil, err
	}
	return bookings[0], nil
}

// LockUncancelled returns a locked session's bookings and holds that are not cancelled.
func LockUncancelled(tx *gorm.DB, session schedule.Session) ([]*Booking, error) {
	return lockAllInSession(tx.Where("status <> 'cancelled'"), session)
}

// LockOverdue returns a locked session's bookings and holds whose PaymentDueAt has passed.
func LockOverdue(tx *gorm.DB, session schedule.Session, now time.Time) ([]*Booking, error) {
	return lockAllInSession(tx.Where("payment_due_at <= ?", now), session)
}

func lockAllInSession(query *gorm.DB, session schedule.Session) ([]*Booking, error) {
	bookings, err := findBookings(lockRows(query).Where("session_id = ?", session.ID))
	for _, booking := range bookings {
		booking.Session = session
	}
	return bookings, err
}

// lockWithSession reads the session in a later statement, which sees any change that the lock waited for.
func lockWithSession(tx *gorm.DB) *gorm.DB {
	return lockRows(tx).Preload("Session")
}

func lockRows(tx *gorm.DB) *gorm.DB {
	return preloadParticipants(tx).Clauses(database.RowLock).Order("bookings.id")
}
