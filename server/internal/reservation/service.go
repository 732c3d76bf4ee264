// Package reservation holds the use cases that get a party into a session: holds, the waitlist,
// payment links, confirmation, rescheduling and reminders.
package reservation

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
	"passfold/server/internal/waitlist"
)

// Service runs the use cases that a user starts.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
}

// GetBooking returns a booking in which the user is a participant.
func (s *Service) GetBooking(ctx context.Context, scope business.Scope, bookingID uuid.UUID) (*booking.Booking, error) {
	return availability.GetCurrent(ctx, s.DB, s.Clock.Now(), func(db *gorm.DB) (*booking.Booking, error) {
		return booking.GetForParticipant(db, scope, bookingID)
	})
}

// ListUpcomingBookings returns the user's bookings that have not ended, soonest first.
func (s *Service) ListUpcomingBookings(ctx context.Context, scope business.Scope) ([]*booking.Booking, error) {
	now := s.Clock.Now()
	return availability.ListCurrent(ctx, s.DB, now, func(db *gorm.DB) ([]*booking.Booking, error) {
		return booking.ListUpcoming(db, scope, now)
	})
}

// RequireNoneUpcoming returns an InvalidState error when the user has an upcoming booking or an
// active waitlist entry at the business.
func RequireNoneUpcoming(db *gorm.DB, scope business.Scope, now time.Time) error {
	bookings, err := booking.ListUpcoming(db, scope, now)
	if err != nil {
		return err
	}
	if len(bookings) > 0 {
		return apperror.New(apperror.InvalidState, "the user has an upcoming booking at business %s", scope.Business.ID)
	}
	entries, err := waitlist.ListActive(db, scope)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if !entry.IsOverdue(now) {
			return apperror.New(apperror.InvalidState, "the user is on a waitlist at business %s", scope.Business.ID)
		}
	}
	return nil
}
