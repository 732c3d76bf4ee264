package availability

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/order"
	"passfold/server/internal/schedule"
)

// AdmitWithoutLock takes the capacity of a new hold for which Listing.NeedsLock is false. As the last
// statement of a transaction, it keeps the session locked only for the commit.
func AdmitWithoutLock(tx *gorm.DB, hold *booking.Booking, now time.Time) error {
	session, err := schedule.AddHeldParty(tx, hold.Session, hold.GetPartySize(), *hold.PaymentDueAt, now)
	if err != nil {
		return err
	}
	publishAvailability(tx, session)
	return nil
}

// Admit takes the capacity of a stored booking that is new to the session. Capacity that is on offer
// to its payers counts as theirs.
func (s *LockedSession) Admit(tx *gorm.DB, record *booking.Booking, now time.Time) error {
	if err := s.RequireBookable(now); err != nil {
		return err
	}
	for _, payer := range record.ListParticipants((*booking.Participant).IsPayer) {
		if err := s.SupersedeEntry(tx, *payer.UserID, record.ID); err != nil {
			return err
		}
	}
	if err := s.RequireCapacityFor(record.GetPartySize()); err != nil {
		return err
	}
	s.replaceCounts(schedule.Counts{}, record.GetCounts())
	s.addDeadline(record.PaymentDueAt)
	return nil
}

// Transfer reschedules a booking from this session to target, and saves both sessions.
func (s *LockedSession) Transfer(tx *gorm.DB, record *booking.Booking, target *LockedSession, now time.Time) error {
	s.replaceCounts(record.GetCounts(), schedule.Counts{})
	record.Reschedule(target.Session, now)
	if err := booking.Save(tx, record); err != nil {
		return err
	}
	if err := target.Admit(tx, record, now); err != nil {
		return err
	}
	if err := target.Save(tx, now); err != nil {
		return err
	}
	return s.Save(tx, now)
}

// UpdateBooking calls change, which alters record, and stores the result. It adjusts the session's
// counts, and fails the orders that can no longer be paid.
func (s *LockedSession) UpdateBooking(tx *gorm.DB, record *booking.Booking, change func()) error {
	previousCounts, pendingOrderIDs := record.GetCounts(), record.ListPendingOrderIDs()
	change()
	s.replaceCounts(previousCounts, record.GetCounts())
	s.addDeadline(record.PaymentDueAt)

	abandonedOrderIDs := slices.DeleteFunc(pendingOrderIDs, func(orderID uuid.UUID) bool {
		return slices.Contains(record.ListOrderIDs(), orderID)
	})
	if err := order.Fail(tx, abandonedOrderIDs); err != nil {
		return err
	}
	return booking.Save(tx, record)
}

// CancelBooking frees a booking's capacity. It refunds nothing and notifies nobody.
func (s *LockedSession) CancelBooking(tx *gorm.DB, record *booking.Booking, reason booking.CancellationReason) error {
	return s.UpdateBooking(tx, record, func() { record.Cancel(reason) })
}
