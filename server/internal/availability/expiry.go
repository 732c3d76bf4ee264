package availability

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/schedule"
	"passfold/server/internal/waitlist"
)

// ExpireDue ends every hold, waitlist entry and unpaid companion whose deadline has passed.
func ExpireDue(ctx context.Context, db *database.DB, now time.Time) error {
	sessions, err := schedule.ListDue(db.WithContext(ctx), now)
	if err != nil {
		return err
	}
	return expireSessions(ctx, db, sessions, now)
}

// expireSessions gives each session its own transaction, so that one failure delays no other.
func expireSessions(ctx context.Context, db *database.DB, sessions []schedule.Session, now time.Time) error {
	var errs []error
	for _, session := range sessions {
		errs = append(errs, db.Transact(ctx, func(tx *gorm.DB) error {
			owner, err := business.Get(tx, session.BusinessID)
			if err != nil {
				return err
			}
			_, err = Lock(tx, owner, session.ID, now)
			return err
		}))
	}
	return errors.Join(errs...)
}

// expireDue ends what is due, and rebuilds NextExpiryAt from what remains.
func (s *LockedSession) expireDue(tx *gorm.DB, now time.Time) error {
	overdueBookings, err := booking.LockOverdue(tx, s.Session, now)
	if err != nil {
		return err
	}
	for _, record := range overdueBookings {
		if err := s.expirePayments(tx, record, now); err != nil {
			return err
		}
	}
	if s.NextExpiryAt, err = booking.FindNextPaymentDeadline(tx, s.ID); err != nil {
		return err
	}

	entries, err := waitlist.ListQueue(tx, s.Session)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if !entry.IsOverdue(now) {
			s.addDeadline(entry.GetDeadline())
		} else if err := s.expireEntry(tx, entry, now); err != nil {
			return err
		}
	}
	return nil
}

func (s *LockedSession) expirePayments(tx *gorm.DB, record *booking.Booking, now time.Time) error {
	if record.IsHold() {
		return s.CancelBooking(tx, record, booking.HoldExpired)
	}
	for _, companion := range record.ListParticipants((*booking.Participant).IsAwaitingPayment) {
		if err := s.notifyUnpaidCompanion(tx, record, companion, now); err != nil {
			return err
		}
	}
	return s.UpdateBooking(tx, record, record.ExpireCompanions)
}

func (s *LockedSession) notifyUnpaidCompanion(
	tx *gorm.DB, record *booking.Booking, companion *booking.Participant, now time.Time,
) error {
	booker, description := record.GetBooker(), s.Describe(s.Business)
	bookerOutcome := "Their place has been released, and the rest of your booking stands."
	companionNotice := booking.Notice{
		Type:  notification.TypeChange,
		Title: "Your payment link ran out",
		Body:  fmt.Sprintf("The time to pay for %s has passed. Your place has been released.", description),
	}
	if s.IsPrivateHire() {
		bookerOutcome = "They are still in your party, and you have covered their share."
		companionNotice.Body = fmt.Sprintf("%s has covered your share of %s, so you are still in.",
			booker.GetDisplayName(), description)
		companionNotice.Mention = booker.ToMention()
	}

	err := booking.Notify(tx, record, booker, booking.Notice{
		Type:    notification.TypeChange,
		Title:   companion.GetDisplayName() + " didn’t pay in time",
		Body:    fmt.Sprintf("Their payment link for %s ran out. %s", description, bookerOutcome),
		Mention: companion.ToMention(),
	}, now)
	if err != nil {
		return err
	}
	return booking.Notify(tx, record, companion, companionNotice, now)
}

func (s *LockedSession) expireEntry(tx *gorm.DB, entry *waitlist.Entry, now time.Time) error {
	if entry.Status == waitlist.StatusOffered {
		body := fmt.Sprintf("The time to claim %s has passed, so you are off the waitlist.", s.Describe(s.Business))
		if err := waitlist.Notify(tx, entry, notification.TypeWaitlist, "Your offer ran out", body, now); err != nil {
			return err
		}
	}
	return s.UpdateEntry(tx, entry, entry.Expire)
}
