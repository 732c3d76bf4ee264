package cancellation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/order"
)

// Preview is the outcome of one participant's cancelling (the booker) or leaving (a companion).
type Preview struct {
	Booking      *booking.Booking
	IsRefundable bool
	// Items is what the participant paid with. It comes back only when IsRefundable.
	Items order.Refunds
	// Companions are the others whose participation ends too.
	Companions []*booking.Participant
}

// PreviewCancellation returns what CancelBooking or LeaveBooking would do now.
func (s *Service) PreviewCancellation(ctx context.Context, scope business.Scope, bookingID uuid.UUID) (Preview, error) {
	now := s.Clock.Now()
	record, err := availability.GetCurrent(ctx, s.DB, now, func(db *gorm.DB) (*booking.Booking, error) {
		return booking.GetForParticipant(db, scope, bookingID)
	})
	if err != nil {
		return Preview{}, err
	}
	caller := record.FindUser(scope.UserID)
	if !caller.IsActive() {
		return Preview{}, apperror.New(apperror.BookingCancelled, "booking %s is cancelled", bookingID)
	}
	if err := requireCancellable(record, caller, false, now); err != nil {
		return Preview{}, err
	}
	previews, err := buildPreviews(s.DB.WithContext(ctx), []*booking.Booking{record}, scope.UserID, now)
	if err != nil {
		return Preview{}, err
	}
	return previews[0], nil
}

// buildPreviews reads the user's orders for all bookings in one query.
func buildPreviews(db *gorm.DB, bookings []*booking.Booking, userID uuid.UUID, now time.Time) ([]Preview, error) {
	var orderIDs []uuid.UUID
	for _, record := range bookings {
		if orderID := record.FindUser(userID).OrderID; orderID != nil {
			orderIDs = append(orderIDs, *orderID)
		}
	}
	orders, err := order.FindByIDs(db, orderIDs)
	if err != nil {
		return nil, err
	}
	itemsByBookingID := make(map[uuid.UUID]order.Refunds, len(orders))
	for _, ownOrder := range orders {
		itemsByBookingID[*ownOrder.BookingID] = ownOrder.ListRefundable()
	}

	previews := make([]Preview, len(bookings))
	for index, record := range bookings {
		caller := record.FindUser(userID)
		previews[index] = Preview{
			Booking:      record,
			IsRefundable: isRefundableFor(record, caller, now),
			Items:        itemsByBookingID[record.ID],
		}
		if caller.IsBooker() {
			previews[index].Companions = record.ListActiveCompanions()
		}
	}
	return previews, nil
}
