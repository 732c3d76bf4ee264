package reservation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/availability"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/order"
	"passfold/server/internal/schedule"
)

const maxRescheduleOptionCount = 200

// ListRescheduleOptions returns the next sessions that match the user's booking, full ones included.
// They start after now and, unless fromDate is nil, on or after that calendar day.
func (s *Service) ListRescheduleOptions(
	ctx context.Context, scope business.Scope, bookingID uuid.UUID, fromDate *time.Time,
) ([]PricedListing, error) {
	now := s.Clock.Now()
	record, err := getOwnBooking(s.DB.WithContext(ctx), scope, bookingID)
	if err != nil {
		return nil, err
	}
	return s.listSessions(ctx, scope, now, func(query *gorm.DB) *gorm.DB {
		if fromDate != nil {
			query = query.Where("sessions.starts_at >= ?", schedule.GetStartOfDay(scope.Business, *fromDate))
		}
		return filterMatchingSessions(query, record).Where("sessions.starts_at > ?", now).Limit(maxRescheduleOptionCount)
	})
}

// Reschedule moves the user's booking, with its party and orders, to another session.
// A repeat changes nothing.
func (s *Service) Reschedule(
	ctx context.Context, scope business.Scope, bookingID, targetID uuid.UUID,
) (*booking.Booking, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (*booking.Booking, error) {
		now := s.Clock.Now()
		if err := lockPartyAndSessions(tx, scope, bookingID, targetID); err != nil {
			return nil, err
		}
		source, record, err := availability.LockOwnBooking(tx, scope, bookingID, now)
		if err != nil || (source.ID == targetID && record.Status == booking.StatusConfirmed) {
			return record, err
		}
		target, err := availability.Lock(tx, scope.Business, targetID, now)
		if err != nil {
			return nil, err
		}
		if err := requireReschedulable(record, now); err != nil {
			return nil, err
		}
		if err := requireSuitableTarget(tx, record, target.Session, now); err != nil {
			return nil, err
		}
		if err := source.Transfer(tx, record, target, now); err != nil {
			return nil, err
		}
		if err := booking.ScheduleReminders(tx, record.ID, now); err != nil {
			return nil, err
		}
		return record, booking.NotifyParty(tx, record, booking.Notice{
			Type:  notification.TypeChange,
			Title: "Your booking has moved",
			Body: fmt.Sprintf("%s is now on %s, %s.",
				target.Title, scope.Business.FormatTime(target.StartsAt), target.ResourceName),
		}, now)
	})
}

func getOwnBooking(db *gorm.DB, scope business.Scope, bookingID uuid.UUID) (*booking.Booking, error) {
	record, err := booking.Get(db, scope.Business, bookingID)
	if err != nil {
		return nil, err
	}
	return record, record.AuthorizeBooker(scope.UserID)
}

func lockPartyAndSessions(tx *gorm.DB, scope business.Scope, bookingID, targetID uuid.UUID) error {
	record, err := getOwnBooking(tx, scope, bookingID)
	if err != nil {
		return err
	}
	if err := lockParty(tx, record); err != nil {
		return err
	}
	// Another reschedule can commit while this one waits for the party's locks.
	sourceID, err := booking.GetSessionID(tx, bookingID)
	if err != nil {
		return err
	}
	return schedule.LockAll(tx, []uuid.UUID{sourceID, targetID})
}

func requireReschedulable(record *booking.Booking, now time.Time) error {
	switch {
	case record.Status == booking.StatusCancelled:
		return apperror.New(apperror.BookingCancelled, "booking %s is cancelled", record.ID)
	case record.IsHold():
		return apperror.New(apperror.InvalidState, "booking %s is not paid", record.ID)
	case !record.IsRefundable(now):
		return newRescheduleError("cutoff_passed", "booking %s is checked in or past cancelCutoffAt", record.ID)
	default:
		return nil
	}
}

func requireSuitableTarget(db *gorm.DB, record *booking.Booking, target schedule.Session, now time.Time) error {
	isMatch, err := database.Exists(filterMatchingSessions(db.Table("sessions"), record).Where("sessions.id = ?", target.ID))
	if err != nil {
		return err
	}
	if !isMatch {
		return newRescheduleError("session_mismatch", "session %s differs in title, category or price", target.ID)
	}
	if err := target.RequireBookable(now); err != nil {
		return err
	}
	if err := record.RequireValidPartyFor(target, now); err != nil {
		return err
	}
	if err := requirePayersNotBooked(db, record, target.ID); err != nil {
		return err
	}
	return requireValidEntitlements(db, record, target)
}

func requirePayersNotBooked(db *gorm.DB, record *booking.Booking, targetID uuid.UUID) error {
	for _, payer := range record.ListParticipants((*booking.Participant).IsPayer) {
		err := booking.RequireNotBooked(db, targetID, *payer.UserID)
		if apperror.HasCode(err, apperror.AlreadyBooked) && !payer.IsBooker() {
			// The id of a companion's other booking is not the caller's to see.
			return apperror.New(apperror.AlreadyBooked, "a companion already has a booking for session %s", targetID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func requireValidEntitlements(db *gorm.DB, record *booking.Booking, target schedule.Session) error {
	entitlement, err := order.FindInvalidEntitlement(db, record.ListOrderIDs(), target.Category, target.StartsAt)
	if err != nil || entitlement == nil {
		return err
	}
	refusal := newRescheduleError("entitlement_not_valid", "an entitlement is not valid for session %s", target.ID)
	if *entitlement.UserID == record.GetBookerID() {
		return refusal.WithDetail("entitlementName", entitlement.Name)
	}
	return refusal
}

// filterMatchingSessions limits query to the other sessions that would have cost the party the same.
func filterMatchingSessions(query *gorm.DB, record *booking.Booking) *gorm.DB {
	session, terms := record.Session, record.GetTerms()
	return query.
		Where("sessions.id <> ? AND sessions.title = ? AND sessions.category = ?", session.ID, session.Title, session.Category).
		Where("sessions.pricing_unit = ? AND sessions.price = ?", session.PricingUnit, terms.Price).
		Where("sessions.member_price IS NOT DISTINCT FROM ?", terms.MemberPrice)
}

func newRescheduleError(reason, format string, args ...any) *apperror.Error {
	return apperror.New(apperror.InvalidState, format, args...).WithDetail("reason", reason)
}
