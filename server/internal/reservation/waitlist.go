package reservation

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
	"passfold/server/internal/schedule"
	"passfold/server/internal/waitlist"
)

// GetWaitlistEntry returns one of the user's entries.
func (s *Service) GetWaitlistEntry(ctx context.Context, scope business.Scope, entryID uuid.UUID) (*waitlist.Entry, error) {
	return availability.GetCurrent(ctx, s.DB, s.Clock.Now(), func(db *gorm.DB) (*waitlist.Entry, error) {
		return waitlist.Get(db, scope, entryID)
	})
}

// ListWaitlistEntries returns the user's waiting and offered entries, soonest session first.
func (s *Service) ListWaitlistEntries(ctx context.Context, scope business.Scope) ([]*waitlist.Entry, error) {
	return availability.ListCurrent(ctx, s.DB, s.Clock.Now(), func(db *gorm.DB) ([]*waitlist.Entry, error) {
		return waitlist.ListActive(db, scope)
	})
}

// JoinWaitlist queues a party that does not fit the session's remaining capacity.
func (s *Service) JoinWaitlist(
	ctx context.Context, scope business.Scope, sessionID uuid.UUID, partySize int,
) (*waitlist.Entry, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*waitlist.Entry, error) {
		now := s.Clock.Now()
		if err := auth.LockUser(tx, scope.UserID); err != nil {
			return nil, err
		}
		session, err := availability.Lock(tx, scope.Business, sessionID, now)
		if err != nil {
			return nil, err
		}
		if err := requireJoinable(tx, session.Session, scope.UserID, partySize, now); err != nil {
			return nil, err
		}
		entryID, err := session.Enqueue(tx, scope.UserID, partySize)
		if err != nil {
			return nil, err
		}
		if err := session.Save(tx, now); err != nil {
			return nil, err
		}
		return waitlist.Get(tx, scope, entryID)
	})
}

// LeaveWaitlist ends the user's entry, and does nothing to one that has already ended.
func (s *Service) LeaveWaitlist(ctx context.Context, scope business.Scope, entryID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		entry, err := waitlist.Get(tx, scope, entryID)
		if err != nil || !entry.IsActive() {
			return err
		}
		return availability.LeaveQueue(tx, scope.Business, entry.SessionID, scope.UserID, s.Clock.Now())
	})
}

// ClaimOffer turns the user's offer into a hold. A repeat returns the same booking while it stands.
func (s *Service) ClaimOffer(
	ctx context.Context, scope business.Scope, entryID uuid.UUID, companions []booking.Companion,
) (*booking.Booking, error) {
	// This read commits any expiry that is due, which a refused claim would roll back.
	if _, err := s.GetWaitlistEntry(ctx, scope, entryID); err != nil {
		return nil, err
	}
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		if err := lockNewParty(tx, scope, companions, now); err != nil {
			return nil, err
		}
		entry, err := waitlist.Get(tx, scope, entryID)
		if err != nil {
			return nil, err
		}
		switch entry.Status {
		case waitlist.StatusOffered:
			if err := booking.RequirePartySizeWithin(1+len(companions), entry.PartySize); err != nil {
				return nil, err
			}
			return createHold(tx, scope, entry.SessionID, companions, now)
		case waitlist.StatusClaimed:
			return getClaimedBooking(tx, scope.Business, entry)
		case waitlist.StatusExpired:
			return nil, apperror.New(apperror.OfferExpired, "waitlist entry %s has expired", entryID)
		default:
			return nil, apperror.New(apperror.InvalidState, "waitlist entry %s has status %s", entryID, entry.Status)
		}
	})
}

func getClaimedBooking(db *gorm.DB, owner business.Business, entry *waitlist.Entry) (*booking.Booking, error) {
	claimed, err := booking.Get(db, owner, *entry.BookingID)
	if err == nil && claimed.Status == booking.StatusCancelled {
		return nil, apperror.New(apperror.OfferExpired, "the booking that claimed waitlist entry %s has ended", entry.ID)
	}
	return claimed, err
}

func requireJoinable(db *gorm.DB, session schedule.Session, userID uuid.UUID, partySize int, now time.Time) error {
	if err := session.RequireBookable(now); err != nil {
		return err
	}
	if err := booking.RequirePartySizeWithin(partySize, min(session.MaxPartySize, session.Capacity)); err != nil {
		return err
	}
	if err := booking.RequireNotBooked(db, session.ID, userID); err != nil {
		return err
	}
	entry, err := waitlist.FindActive(db, session.ID, userID)
	if err != nil {
		return err
	}
	if entry != nil {
		return apperror.New(apperror.AlreadyWaitlisted, "the user is already on the waitlist of session %s", session.ID).
			WithDetail("waitlistEntryId", entry.ID)
	}
	if session.HasCapacityFor(partySize) {
		return apperror.New(apperror.SessionNotFull,
			"partySize %d fits remainingCapacity %d", partySize, session.GetRemainingCapacity())
	}
	return nil
}
