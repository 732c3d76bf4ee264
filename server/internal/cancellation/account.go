package cancellation

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/order"
	"passfold/server/internal/schedule"
	"passfold/server/internal/waitlist"
)

// PreviewAllForUser returns what EndAllForUser would do to the user's bookings, soonest first.
func PreviewAllForUser(db *gorm.DB, userID uuid.UUID, now time.Time) ([]Preview, error) {
	bookings, err := booking.ListUnstarted(db, userID, now)
	if err != nil {
		return nil, err
	}
	return buildPreviews(db, slices.DeleteFunc(bookings, (*booking.Booking).IsHold), userID, now)
}

// EndAllForUser leaves the user's waitlists, and cancels or leaves their holds and future bookings,
// at every business and under the usual refund rules. tx must hold the user's lock and no later one.
func EndAllForUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	entries, err := waitlist.ListActiveByUser(tx, userID)
	if err != nil {
		return err
	}
	bookings, err := lockAllForUser(tx, userID, entries, now)
	if err != nil {
		return err
	}
	// Entries end first, so that no capacity that the user frees is offered back to them.
	for _, entry := range entries {
		owner, err := business.Get(tx, entry.Session.BusinessID)
		if err != nil {
			return err
		}
		if err := availability.LeaveQueue(tx, owner, entry.SessionID, userID, now); err != nil {
			return err
		}
	}
	for _, record := range bookings {
		if err := endParticipation(tx, record.BusinessID, record.ID, userID, now); err != nil {
			return err
		}
	}
	return nil
}

// lockAllForUser takes every lock that EndAllForUser needs, in the lock order.
func lockAllForUser(tx *gorm.DB, userID uuid.UUID, entries []*waitlist.Entry, now time.Time) ([]*booking.Booking, error) {
	bookings, err := booking.ListUnstarted(tx, userID, now)
	if err != nil {
		return nil, err
	}
	var sessionIDs, orderIDs []uuid.UUID
	for _, entry := range entries {
		sessionIDs = append(sessionIDs, entry.SessionID)
	}
	for _, record := range bookings {
		sessionIDs = append(sessionIDs, record.SessionID)
	}
	if err := schedule.LockAll(tx, sessionIDs); err != nil {
		return nil, err
	}

	if bookings, err = booking.LockUnstarted(tx, userID, now); err != nil {
		return nil, err
	}
	for _, record := range bookings {
		orderIDs = append(orderIDs, record.ListOrderIDs()...)
	}
	_, err = order.Lock(tx, orderIDs)
	return bookings, err
}

func endParticipation(tx *gorm.DB, businessID, bookingID, userID uuid.UUID, now time.Time) error {
	owner, err := business.Get(tx, businessID)
	if err != nil {
		return err
	}
	session, record, err := availability.LockBooking(tx, owner, bookingID, now)
	if err != nil {
		return err
	}
	switch participant := record.FindUser(userID); {
	case !participant.IsActive():
		return nil
	case participant.IsBooker():
		return cancelBookings(tx, session, []*booking.Booking{record}, booking.CancelledByBooker, now)
	default:
		return removeCompanion(tx, session, record, participant, now)
	}
}
