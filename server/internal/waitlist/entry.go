// Package waitlist owns the queue of each full session.
//
// The methods of Entry change it in memory only. Changes are stored through
// availability.LockedSession, which keeps the session's counts in step.
package waitlist

import (
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/business"
	"passfold/server/internal/schedule"
)

// Status is the stage that an entry has reached.
type Status string

// The values of the WaitlistStatus schema in openapi.yaml.
const (
	StatusWaiting Status = "waiting"
	StatusOffered Status = "offered"
	StatusClaimed Status = "claimed"
	StatusExpired Status = "expired"
	StatusLeft    Status = "left"
)

// Entry is one party in a session's queue.
type Entry struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Session   schedule.Session `gorm:"<-:false"`
	UserID    uuid.UUID
	PartySize int
	Status    Status
	// Position counts from 1 among the session's active entries, and is 0 for an entry that has ended.
	// Only Get and ListActive compute it.
	Position       int `gorm:"->"`
	OfferedAt      *time.Time
	OfferExpiresAt *time.Time
	// BookingID is the booking that claimed the offer.
	BookingID *uuid.UUID
}

// TableName implements schema.Tabler.
func (*Entry) TableName() string {
	return "waitlist_entries"
}

// GetSession implements availability.Record.
func (e *Entry) GetSession() schedule.Session {
	return e.Session
}

// IsActive reports whether the entry is still in the queue.
func (e *Entry) IsActive() bool {
	return e.Status == StatusWaiting || e.Status == StatusOffered
}

// GetCounts returns the entry's part of its session's counts.
func (e *Entry) GetCounts() schedule.Counts {
	if e.Status != StatusOffered {
		return schedule.Counts{}
	}
	return schedule.Counts{HeldCount: e.Session.GetRequiredCapacity(e.PartySize)}
}

// GetDeadline returns when an active entry expires, and nil for one that has ended.
func (e *Entry) GetDeadline() *time.Time {
	switch e.Status {
	case StatusWaiting:
		return &e.Session.StartsAt
	case StatusOffered:
		return e.OfferExpiresAt
	default:
		return nil
	}
}

// IsOverdue reports whether the entry is active although its deadline has passed.
func (e *Entry) IsOverdue(now time.Time) bool {
	return e.IsActive() && !now.Before(*e.GetDeadline())
}

// Offer holds capacity from offeredAt until the earlier of owner's OfferHoldMin and the start.
func (e *Entry) Offer(owner business.Business, offeredAt time.Time) {
	expiresAt := offeredAt.Add(time.Duration(owner.OfferHoldMin) * time.Minute)
	if e.Session.StartsAt.Before(expiresAt) {
		expiresAt = e.Session.StartsAt
	}
	e.Status, e.OfferedAt, e.OfferExpiresAt = StatusOffered, &offeredAt, &expiresAt
}

// FollowTimeChange moves an offer's deadline after staff have changed Session's time.
func (e *Entry) FollowTimeChange(owner business.Business) {
	if e.Status == StatusOffered {
		e.Offer(owner, *e.OfferedAt)
	}
}

// Supersede ends the entry because its user has booked: that claims an offer and leaves a queue.
func (e *Entry) Supersede(bookingID uuid.UUID) {
	if e.Status == StatusOffered {
		e.Status, e.BookingID = StatusClaimed, &bookingID
	} else {
		e.Leave()
	}
}

// Leave ends the entry at its user's request.
func (e *Entry) Leave() {
	e.Status = StatusLeft
}

// Expire ends the entry because its deadline has passed or its session is cancelled.
func (e *Entry) Expire() {
	e.Status = StatusExpired
}
