// Package booking owns bookings, their participants and their reminders.
//
// The methods of Booking change it in memory only. A change that affects capacity is stored through
// availability.LockedSession, which keeps the session's counts in step.
package booking

import (
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/schedule"
)

// Status is the stage that a booking has reached.
type Status string

// The values of the BookingStatus schema in openapi.yaml.
const (
	StatusPendingPayment Status = "pending_payment"
	StatusConfirmed      Status = "confirmed"
	StatusCheckedIn      Status = "checked_in"
	StatusCancelled      Status = "cancelled"
	StatusNoShow         Status = "no_show"
)

// Booking is one party in one session. Until its booker has paid it is called a hold.
type Booking struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	SessionID  uuid.UUID
	Session    schedule.Session `gorm:"<-:false"`
	// StartsAt is a copy of Session.StartsAt.
	StartsAt time.Time
	Status   Status
	// Participants starts with the booker, and keeps the companions who have left or expired.
	Participants   []Participant  `gorm:"<-:false"`
	ConfirmedTerms schedule.Terms `gorm:"embedded"`
	CheckinCode    *string
	// PaymentDueAt is the deadline of the hold or, once confirmed, of the unpaid companions.
	PaymentDueAt *time.Time
	// TimeChangedAt is when staff last changed the session's time under this booking.
	TimeChangedAt *time.Time
	RescheduledAt *time.Time
	CheckedInAt   *time.Time
	ConfirmedAt   *time.Time
	CreatedAt     time.Time
}

// GetSession implements availability.Record.
func (b *Booking) GetSession() schedule.Session {
	return b.Session
}

// IsHold reports whether the booker has never paid. A hold that has ended is still a hold.
func (b *Booking) IsHold() bool {
	return b.ConfirmedAt == nil
}

// GetTerms returns the session's current terms for a hold, and otherwise those that were paid for.
func (b *Booking) GetTerms() schedule.Terms {
	if b.IsHold() {
		return b.Session.Terms
	}
	return b.ConfirmedTerms
}

// GetCounts returns the booking's part of its session's counts.
func (b *Booking) GetCounts() schedule.Counts {
	capacity := b.Session.GetRequiredCapacity(b.GetPartySize())
	switch b.Status {
	case StatusCancelled:
		return schedule.Counts{}
	case StatusPendingPayment:
		return schedule.Counts{HeldCount: capacity}
	default:
		return schedule.Counts{BookedCount: capacity}
	}
}

// GetCancelCutoff returns the first instant at which cancelling returns nothing.
func (b *Booking) GetCancelCutoff() time.Time {
	if b.TimeChangedAt != nil {
		return b.Session.StartsAt
	}
	return b.Session.StartsAt.Add(-time.Duration(b.GetTerms().CancelCutoffHours) * time.Hour)
}

// IsCancellable reports whether the booker can cancel and a companion can leave. A check-in rules
// that out, unless staff changed the time afterwards.
func (b *Booking) IsCancellable(now time.Time) bool {
	isCheckinOutdated := b.Status == StatusCheckedIn && b.TimeChangedAt != nil && b.TimeChangedAt.After(*b.CheckedInAt)
	return (b.Status == StatusConfirmed || isCheckinOutdated) && !b.Session.HasStarted(now)
}

// IsRefundable reports whether cancelling at now returns what was paid.
func (b *Booking) IsRefundable(now time.Time) bool {
	return b.IsCancellable(now) && now.Before(b.GetCancelCutoff())
}
