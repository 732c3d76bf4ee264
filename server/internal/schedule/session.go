// Package schedule owns sessions, the time slots that a business publishes.
package schedule

import (
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
)

// Status says whether a session is open or cancelled.
type Status string

// The values of the SessionStatus schema in openapi.yaml.
const (
	StatusOpen      Status = "open"
	StatusCancelled Status = "cancelled"
)

// PricingUnit says what a session's price buys.
type PricingUnit string

// The values of the PricingUnit schema in openapi.yaml.
const (
	PerParticipant PricingUnit = "participant"
	PerBooking     PricingUnit = "booking"
)

// Terms are the fields that a confirmed booking keeps when staff change the session.
type Terms struct {
	Price             int64
	MemberPrice       *int64
	CancelCutoffHours int
}

// Details are the fields that staff set.
type Details struct {
	Category       string
	Title          string
	Description    string
	ResourceName   string
	InstructorName string
	StartsAt       time.Time
	EndsAt         time.Time
	Capacity       int
	MaxPartySize   int
	PricingUnit    PricingUnit
	WaiverIDs      []uuid.UUID `gorm:"column:waiver_ids;serializer:json"`
	Terms
}

// Session is a bookable time slot. Only the availability package changes its Counts.
type Session struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	Status     Status
	Details
	Counts
	// NextExpiryAt is never later than the earliest deadline of a hold, waitlist entry or unpaid
	// companion, so the row itself shows that nothing is due.
	NextExpiryAt *time.Time
	// Revision increases with each write.
	Revision int
}

// GetSession implements availability.Record.
func (s Session) GetSession() Session {
	return s
}

// IsPrivateHire reports whether one party takes the whole session and shares its price.
func (d Details) IsPrivateHire() bool {
	return d.PricingUnit == PerBooking
}

// HasSameTime reports whether both start and end at the same instants.
func (d Details) HasSameTime(other Details) bool {
	return d.StartsAt.Equal(other.StartsAt) && d.EndsAt.Equal(other.EndsAt)
}

// HasStarted reports whether now is at or after the start.
func (s Session) HasStarted(now time.Time) bool {
	return !now.Before(s.StartsAt)
}

// IsBookable reports whether the session is open and has not started.
func (s Session) IsBookable(now time.Time) bool {
	return s.Status == StatusOpen && !s.HasStarted(now)
}

// RequireBookable returns a SessionClosed error unless the session is bookable.
func (s Session) RequireBookable(now time.Time) error {
	if !s.IsBookable(now) {
		return apperror.New(apperror.SessionClosed, "session %s has started or is cancelled", s.ID)
	}
	return nil
}

// HasDueExpiry reports whether a deadline may have passed that the Counts do not yet reflect.
func (s Session) HasDueExpiry(now time.Time) bool {
	return s.NextExpiryAt != nil && !now.Before(*s.NextExpiryAt)
}

// Describe names the session as notifications do: "Reformer Pilates on Thu 14 Jan at 18:00".
func (d Details) Describe(owner business.Business) string {
	return d.Title + " on " + owner.FormatTime(d.StartsAt)
}
