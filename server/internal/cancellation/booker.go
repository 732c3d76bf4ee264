// Package cancellation holds the use cases that end or change a booking: a booker cancels, a
// companion leaves, staff cancel a booking or change or cancel a session, and an account is deleted.
package cancellation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
)

// Service runs the use cases that a user or staff start.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
}

// CancelBooking cancels the user's own booking. A repeat changes nothing.
func (s *Service) CancelBooking(
	ctx context.Context, scope business.Scope, bookingID uuid.UUID, isRefundExpected bool,
) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		session, record, err := availability.LockOwnBooking(tx, scope, bookingID, now)
		if err != nil || record.Status == booking.StatusCancelled {
			return record, err
		}
		if err := requireCancellable(record, record.GetBooker(), isRefundExpected, now); err != nil {
			return nil, err
		}
		return record, cancelBookings(tx, session, []*booking.Booking{record}, booking.CancelledByBooker, now)
	})
}

// cancelBookings cancels bookings of one session, refunds and notifies their participants, and
// saves the session.
func cancelBookings(
	tx *gorm.DB, session *availability.LockedSession, bookings []*booking.Booking, reason booking.CancellationReason,
	now time.Time,
) error {
	refundsByOrderID, err := refundBookings(tx, bookings, reason, now)
	if err != nil {
		return err
	}
	for _, record := range bookings {
		if err := notifyCancellation(tx, session.Business, record, reason, refundsByOrderID, now); err != nil {
			return err
		}
		if err := session.CancelBooking(tx, record, reason); err != nil {
			return err
		}
	}
	return session.Save(tx, now)
}

func refundBookings(
	tx *gorm.DB, bookings []*booking.Booking, reason booking.CancellationReason, now time.Time,
) (map[uuid.UUID]order.Refunds, error) {
	cause := order.CancelledByUser
	if reason == booking.CancelledByBusiness {
		cause = order.CancelledByBusiness
	}
	var orderIDs []uuid.UUID
	for _, record := range bookings {
		if cause == order.CancelledByBusiness || record.IsRefundable(now) {
			orderIDs = append(orderIDs, record.ListOrderIDs()...)
		}
	}
	return order.RefundAll(tx, orderIDs, cause, now)
}

func requireCancellable(record *booking.Booking, caller *booking.Participant, isRefundExpected bool, now time.Time) error {
	if !record.IsCancellable(now) {
		return apperror.New(apperror.InvalidState,
			"booking %s has status %s; only a confirmed booking can be cancelled, before startsAt", record.ID, record.Status)
	}
	if isRefundExpected && !isRefundableFor(record, caller, now) {
		return apperror.New(apperror.RefundChanged, "isRefundExpected is true and booking %s is not refundable", record.ID)
	}
	return nil
}

// isRefundableFor is false for a companion in a private hire, whose leaving frees no capacity.
func isRefundableFor(record *booking.Booking, caller *booking.Participant, now time.Time) bool {
	return record.IsRefundable(now) && (caller.IsBooker() || !record.Session.IsPrivateHire())
}
