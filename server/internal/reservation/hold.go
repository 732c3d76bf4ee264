package reservation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
)

// CreateHold holds capacity for the user and companions, and creates the user's pending order.
func (s *Service) CreateHold(
	ctx context.Context, scope business.Scope, sessionID uuid.UUID, companions []booking.Companion,
) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		if err := lockNewParty(tx, scope, companions, now); err != nil {
			return nil, err
		}
		return createHold(tx, scope, sessionID, companions, now)
	})
}

// ReleaseHold ends the user's hold. It leaves alone a booking in any other status, and a hold whose
// payment is processing.
func (s *Service) ReleaseHold(ctx context.Context, scope business.Scope, bookingID uuid.UUID) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		session, hold, err := availability.LockOwnBooking(tx, scope, bookingID, now)
		if err != nil || hold.Status != booking.StatusPendingPayment {
			return hold, err
		}
		isProcessing, err := payment.IsProcessing(tx, *hold.GetBooker().OrderID)
		if err != nil || isProcessing {
			return hold, err
		}
		if err := session.CancelBooking(tx, hold, booking.HoldReleased); err != nil {
			return nil, err
		}
		return hold, session.Save(tx, now)
	})
}

// createHold follows lockNewParty, which keeps the user's part of the listing true until commit.
func createHold(
	tx *gorm.DB, scope business.Scope, sessionID uuid.UUID, companions []booking.Companion, now time.Time,
) (*booking.Booking, error) {
	listing, err := availability.GetListing(tx, scope, sessionID)
	if err != nil {
		return nil, err
	}
	if err := listing.RequireBookable(now); err != nil {
		return nil, err
	}
	hold, err := booking.NewHold(scope, listing.Session, companions, now)
	if err != nil {
		return nil, err
	}
	if listing.NeedsLock(now) {
		return hold, admitUnderLock(tx, scope, hold, now)
	}

	// Checking first avoids the inserts for a full session. AdmitWithoutLock checks again.
	if err := listing.RequireCapacityFor(hold.GetPartySize()); err != nil {
		return nil, err
	}
	if err := insertHold(tx, scope, hold, now); err != nil {
		return nil, err
	}
	return hold, availability.AdmitWithoutLock(tx, hold, now)
}

func admitUnderLock(tx *gorm.DB, scope business.Scope, hold *booking.Booking, now time.Time) error {
	session, err := availability.Lock(tx, scope.Business, hold.SessionID, now)
	if err != nil {
		return err
	}
	if err := booking.RequireNotBooked(tx, session.ID, scope.UserID); err != nil {
		return err
	}
	hold.SetSession(session.Session)
	if err := insertHold(tx, scope, hold, now); err != nil {
		return err
	}
	if err := session.Admit(tx, hold, now); err != nil {
		return err
	}
	return session.Save(tx, now)
}

func insertHold(tx *gorm.DB, scope business.Scope, hold *booking.Booking, now time.Time) error {
	if err := createOrder(tx, scope, hold, hold.GetBooker(), now); err != nil {
		return err
	}
	if err := business.ShareProfile(tx, scope, now); err != nil {
		return err
	}
	return booking.Create(tx, hold)
}

// createOrder sets payer.OrderID to a new pending order.
func createOrder(tx *gorm.DB, scope business.Scope, record *booking.Booking, payer *booking.Participant, now time.Time) error {
	pending, err := order.CreateForBooking(tx, scope, record.ID, record.Session.Title, record.GetBasket(payer).Items, now)
	payer.OrderID = &pending.ID
	return err
}
