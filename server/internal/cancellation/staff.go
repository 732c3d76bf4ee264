package cancellation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/schedule"
	"passfold/server/internal/waitlist"
)

// CancelBookingAsStaff cancels one booking and restores it in full, whatever the time.
// A repeat changes nothing.
func (s *Service) CancelBookingAsStaff(
	ctx context.Context, owner business.Business, bookingID uuid.UUID,
) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		session, record, err := availability.LockBooking(tx, owner, bookingID, now)
		if err != nil || record.Status == booking.StatusCancelled {
			return record, err
		}
		return record, cancelBookings(tx, session, []*booking.Booking{record}, booking.CancelledByBusiness, now)
	})
}

// CancelSession cancels a session, ends its waitlist and restores every booking in full.
// A repeat changes nothing.
func (s *Service) CancelSession(ctx context.Context, owner business.Business, sessionID uuid.UUID) (schedule.Session, error) {
	return s.changeSession(ctx, owner, sessionID, func(tx *gorm.DB, session *availability.LockedSession, now time.Time) error {
		if session.Status == schedule.StatusCancelled {
			return nil
		}
		session.Status = schedule.StatusCancelled
		if err := closeWaitlist(tx, session, now); err != nil {
			return err
		}
		bookings, err := booking.LockUncancelled(tx, session.Session)
		if err != nil {
			return err
		}
		return cancelBookings(tx, session, bookings, booking.CancelledByBusiness, now)
	})
}

// changeSession calls change, which saves the session, in a transaction that has locked it.
func (s *Service) changeSession(
	ctx context.Context, owner business.Business, sessionID uuid.UUID,
	change func(tx *gorm.DB, session *availability.LockedSession, now time.Time) error,
) (schedule.Session, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (schedule.Session, error) {
		now := s.Clock.Now()
		session, err := availability.Lock(tx, owner, sessionID, now)
		if err != nil {
			return schedule.Session{}, err
		}
		if err := change(tx, session, now); err != nil {
			return schedule.Session{}, err
		}
		schedule.PublishChange(tx, session.Session)
		return session.Session, nil
	})
}

func closeWaitlist(tx *gorm.DB, session *availability.LockedSession, now time.Time) error {
	entries, err := waitlist.ListQueue(tx, session.Session)
	if err != nil {
		return err
	}
	body := fmt.Sprintf("%s has cancelled %s, so its waitlist is closed.", session.Business.Name, session.Describe(session.Business))
	for _, entry := range entries {
		if err := session.UpdateEntry(tx, entry, entry.Expire); err != nil {
			return err
		}
		if err := waitlist.Notify(tx, entry, notification.TypeChange, session.Title+" is cancelled", body, now); err != nil {
			return err
		}
	}
	return nil
}
