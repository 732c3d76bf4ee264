package cancellation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
)

// LeaveBooking takes the user out of another user's party. A repeat changes nothing.
func (s *Service) LeaveBooking(
	ctx context.Context, scope business.Scope, bookingID uuid.UUID, isRefundExpected bool,
) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		if err := auth.LockUser(tx, scope.UserID); err != nil {
			return nil, err
		}
		session, record, err := availability.LockBooking(tx, scope.Business, bookingID, now)
		if err != nil {
			return nil, err
		}
		companion, err := record.AuthorizeParticipant(scope.UserID)
		if err != nil || !companion.IsActive() {
			return record, err
		}
		if companion.IsBooker() {
			return nil, apperror.New(apperror.InvalidState, "the booker cannot leave booking %s, only cancel it", bookingID)
		}
		if err := requireCancellable(record, companion, isRefundExpected, now); err != nil {
			return nil, err
		}
		return record, removeCompanion(tx, session, record, companion, now)
	})
}

// removeCompanion frees a companion's capacity, refunds and notifies whoever paid, and saves the session.
func removeCompanion(
	tx *gorm.DB, session *availability.LockedSession, record *booking.Booking, companion *booking.Participant, now time.Time,
) error {
	refunds, err := refundCompanion(tx, record, companion, now)
	if err != nil {
		return err
	}
	if err := notifyDeparture(tx, session.Business, record, companion, refunds, now); err != nil {
		return err
	}
	if err := session.UpdateBooking(tx, record, func() { record.RemoveCompanion(companion) }); err != nil {
		return err
	}
	return session.Save(tx, now)
}

// refundCompanion returns what went back to the companion or, when the booker paid for them, to the booker.
func refundCompanion(tx *gorm.DB, record *booking.Booking, companion *booking.Participant, now time.Time) (order.Refunds, error) {
	switch {
	case !isRefundableFor(record, companion, now) || companion.IsAwaitingPayment():
		return nil, nil
	case companion.PaysOwn:
		refundsByOrderID, err := order.RefundAll(tx, []uuid.UUID{*companion.OrderID}, order.CancelledByUser, now)
		return refundsByOrderID[*companion.OrderID], err
	default:
		return order.RefundLine(tx, *record.GetBooker().OrderID, companion.ID, now)
	}
}
