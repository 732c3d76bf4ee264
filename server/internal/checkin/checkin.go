// Package checkin records attendance: self check-in, check-in at the desk, and no-shows.
package checkin

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/waiver"
	"passfold/server/internal/wallet"
)

// Service runs the check-in use cases.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
}

// CheckInSelf checks in a booking that the scope's user has made. A repeat changes nothing.
func (s *Service) CheckInSelf(ctx context.Context, scope business.Scope, bookingID uuid.UUID) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		record, err := booking.Lock(tx, scope.Business, bookingID)
		if err != nil {
			return nil, err
		}
		if err := record.AuthorizeBooker(scope.UserID); err != nil {
			return nil, err
		}
		return record, checkInBooking(tx, scope.Business, record, s.Clock.Now())
	})
}

// CheckInByCode checks in the booking whose code staff have scanned or typed. A repeat changes nothing.
func (s *Service) CheckInByCode(ctx context.Context, owner business.Business, code string) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		record, err := booking.LockByCheckinCode(tx, owner, code)
		if err != nil {
			return nil, err
		}
		return record, checkInBooking(tx, owner, record, s.Clock.Now())
	})
}

func checkInBooking(tx *gorm.DB, owner business.Business, record *booking.Booking, now time.Time) error {
	switch record.Status {
	case booking.StatusCheckedIn:
		return nil
	case booking.StatusCancelled:
		return apperror.New(apperror.BookingCancelled, "booking %s is cancelled", record.ID)
	case booking.StatusPendingPayment:
		return apperror.New(apperror.InvalidState, "booking %s has not been paid", record.ID)
	}
	if err := requireOpenWindow(owner, record, now); err != nil {
		return err
	}
	if err := requireSignedWaivers(tx, record); err != nil {
		return err
	}

	record.Status, record.CheckedInAt = booking.StatusCheckedIn, &now
	if err := booking.Save(tx, record); err != nil {
		return err
	}
	booker, err := business.LoadScope(tx, owner.ID, record.GetBookerID())
	if err != nil {
		return err
	}
	return wallet.AddPoints(tx, booker, int64(owner.PointsPerCheckin), "Checked in to "+record.Session.Title, now)
}

func requireOpenWindow(owner business.Business, record *booking.Booking, now time.Time) error {
	opensAt, closesAt := record.GetCheckinWindow(owner)
	if now.Before(opensAt) || record.HasCheckinClosed(now) {
		return apperror.New(apperror.CheckinWindowClosed, "booking %s is outside its check-in window", record.ID).
			WithDetail("opensAt", owner.ToLocalTime(opensAt)).
			WithDetail("closesAt", owner.ToLocalTime(closesAt))
	}
	return nil
}

func requireSignedWaivers(tx *gorm.DB, record *booking.Booking) error {
	bookerID, waiverIDs := record.GetBookerID(), record.Session.WaiverIDs
	index, err := waiver.LoadStatusIndex(tx, waiverIDs, []uuid.UUID{bookerID})
	if err != nil {
		return err
	}
	var unsignedIDs []uuid.UUID
	for _, waiverID := range waiverIDs {
		if !index.Get(bookerID, waiverID).IsSigned() {
			unsignedIDs = append(unsignedIDs, waiverID)
		}
	}
	if len(unsignedIDs) > 0 {
		return apperror.New(apperror.WaiverUnsigned, "the booker has not signed the current version of waivers %v", unsignedIDs).
			WithDetail("waiverIds", unsignedIDs)
	}
	return nil
}
