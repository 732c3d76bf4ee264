package booking

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

const upcomingCondition = `participants.cancellation_reason IS NULL
	AND bookings.status IN ('confirmed', 'checked_in') AND "Session".ends_at > ?`

// ListUpcoming returns the user's confirmed and checked-in bookings that have not ended, soonest first.
func ListUpcoming(db *gorm.DB, scope business.Scope, now time.Time) ([]*Booking, error) {
	return findUpcoming(selectScopeBookings(db, scope), now)
}

// ListUpcomingAtLinkedBusinesses is ListUpcoming for every business in the user's list.
func ListUpcomingAtLinkedBusinesses(db *gorm.DB, userID uuid.UUID, now time.Time) ([]*Booking, error) {
	query := selectUserBookings(db, userID).
		Where(`"Session".business_id IN (SELECT business_id FROM customers WHERE user_id = ? AND NOT is_hidden)`, userID)
	return findUpcoming(query, now)
}

// ListPast returns a page of the user's ended, missed and cancelled bookings, latest start first.
func ListPast(
	db *gorm.DB, scope business.Scope, request database.PageRequest, now time.Time,
) (database.Page[*Booking], error) {
	query := selectScopeBookings(db, scope).Where("bookings.confirmed_at IS NOT NULL AND NOT ("+upcomingCondition+")", now)
	getSortKey := func(booking *Booking) (time.Time, uuid.UUID) { return booking.StartsAt, booking.ID }
	return database.FindPage(query, request, "bookings.starts_at", "bookings.id", getSortKey)
}

// ListUnstarted returns, across businesses, the pending holds and the bookings still to start in
// which the user is an active participant.
func ListUnstarted(db *gorm.DB, userID uuid.UUID, now time.Time) ([]*Booking, error) {
	return findBookings(filterUnstarted(selectBookings(db), userID, now).Order("bookings.starts_at, bookings.id"))
}

// LockUnstarted is ListUnstarted with row locks.
func LockUnstarted(tx *gorm.DB, userID uuid.UUID, now time.Time) ([]*Booking, error) {
	return findBookings(filterUnstarted(lockWithSession(tx), userID, now))
}

// ListForStaff returns a page of bookings, most recently confirmed first.
func ListForStaff(db *gorm.DB, filter business.Filter, request database.PageRequest) (database.Page[*Booking], error) {
	query := selectBookings(db)
	if filter.UserID != nil {
		query = selectUserBookings(db, *filter.UserID)
	}
	query = query.Where("bookings.business_id = ? AND bookings.confirmed_at IS NOT NULL", filter.BusinessID)
	getSortKey := func(booking *Booking) (time.Time, uuid.UUID) { return *booking.ConfirmedAt, booking.ID }
	return database.FindPage(query, request, "bookings.confirmed_at", "bookings.id", getSortKey)
}

// ListRoster returns the bookings that make up a session's BookedCount, oldest first.
func ListRoster(db *gorm.DB, sessionID uuid.UUID) ([]*Booking, error) {
	return findBookings(selectBookings(db).
		Where("bookings.session_id = ? AND bookings.status IN ('confirmed', 'checked_in', 'no_show')", sessionID).
		Order("bookings.confirmed_at, bookings.id"))
}

func selectUserBookings(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return selectBookings(db).
		Joins("JOIN participants ON participants.booking_id = bookings.id").
		Where("participants.user_id = ?", userID)
}

func selectScopeBookings(db *gorm.DB, scope business.Scope) *gorm.DB {
	return selectUserBookings(db, scope.UserID).Where("bookings.business_id = ?", scope.Business.ID)
}

func findUpcoming(query *gorm.DB, now time.Time) ([]*Booking, error) {
	return findBookings(query.Where(upcomingCondition, now).Order("bookings.starts_at, bookings.id"))
}

func filterUnstarted(query *gorm.DB, userID uuid.UUID, now time.Time) *gorm.DB {
	return query.
		Where("bookings.id IN (SELECT booking_id FROM participants WHERE user_id = ? AND cancellation_reason IS NULL)", userID).
		Where("bookings.status = 'pending_payment' OR bookings.starts_at > ?", now)
}
