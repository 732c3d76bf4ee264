package booking

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"passfold/server/internal/notification"

	"passfold/server/internal/apperror"
)

// PaymentStatus says whether a participant is paid for.
type PaymentStatus string

// The values of Participant.paymentStatus in openapi.yaml.
const (
	PaymentPaid     PaymentStatus = "paid"
	PaymentAwaiting PaymentStatus = "awaiting"
	PaymentExpired  PaymentStatus = "expired"
)

// CancellationReason says why a participant is no longer in a session.
type CancellationReason string

// The values of the CancellationReason schema in openapi.yaml.
const (
	HoldExpired         CancellationReason = "hold_expired"
	HoldReleased        CancellationReason = "hold_released"
	CancelledByBooker   CancellationReason = "cancelled_by_booker"
	CancelledByBusiness CancellationReason = "cancelled_by_business"
	CompanionLeft       CancellationReason = "companion_left"
	CompanionExpired    CancellationReason = "companion_expired"
)

// Participant is the booker or one companion.
type Participant struct {
	ID         uuid.UUID
	BookingID  uuid.UUID
	SessionID  uuid.UUID
	PartyIndex int
	// UserID is nil for a companion who was added without an email.
	UserID        *uuid.UUID
	Name          string
	Email         string
	PaysOwn       bool
	PaymentStatus PaymentStatus
	PaymentToken  *string
	// OrderID is set for the booker, and for a companion who has accepted their payment link.
	OrderID            *uuid.UUID
	CancellationReason *CancellationReason
}

// IsBooker reports whether the participant made the booking.
func (p *Participant) IsBooker() bool {
	return p.PartyIndex == 0
}

// IsUser reports whether the participant is the given user.
func (p *Participant) IsUser(userID uuid.UUID) bool {
	return p.UserID != nil && *p.UserID == userID
}

// IsActive reports whether the participant is still in the session.
func (p *Participant) IsActive() bool {
	return p.CancellationReason == nil
}

// HasLeft reports whether the participant is a companion who chose to leave.
func (p *Participant) HasLeft() bool {
	return !p.IsActive() && *p.CancellationReason == CompanionLeft
}

// IsAwaitingPayment reports whether the participant is active and not yet paid for.
func (p *Participant) IsAwaitingPayment() bool {
	return p.IsActive() && p.PaymentStatus == PaymentAwaiting
}

// HasOpenPaymentLink reports whether the participant is a companion who has a link and has yet to pay.
func (p *Participant) HasOpenPaymentLink() bool {
	return p.IsAwaitingPayment() && p.PaymentToken != nil
}

// IsPayer reports whether the participant is active and has an order of their own.
// A user is a payer in at most one booking of a session.
func (p *Participant) IsPayer() bool {
	return p.IsActive() && p.OrderID != nil
}

// GetDisplayName returns the name that starts a sentence about the participant.
func (p *Participant) GetDisplayName() string {
	return cmp.Or(p.Name, notification.AnonymousName)
}

// ToMention marks a notice that starts with the participant's display name.
func (p *Participant) ToMention() notification.Mention {
	return notification.Mention{UserID: p.UserID, Name: p.GetDisplayName()}
}

// GetBooker returns the participant who made the booking.
func (b *Booking) GetBooker() *Participant {
	return &b.Participants[0]
}

// GetBookerID returns the user id of the booker.
func (b *Booking) GetBookerID() uuid.UUID {
	return *b.GetBooker().UserID
}

// GetPartySize returns the number of active participants.
func (b *Booking) GetPartySize() int {
	return len(b.ListParticipants((*Participant).IsActive))
}

// ListParticipants returns the participants that match, in party order.
func (b *Booking) ListParticipants(matches func(*Participant) bool) []*Participant {
	var participants []*Participant
	for index := range b.Participants {
		if matches(&b.Participants[index]) {
			participants = append(participants, &b.Participants[index])
		}
	}
	return participants
}

// ListActiveCompanions returns the active participants other than the booker.
func (b *Booking) ListActiveCompanions() []*Participant {
	return b.ListParticipants(func(participant *Participant) bool { return participant.IsActive() && !participant.IsBooker() })
}

// FindParticipant returns the first participant that matches, or nil.
func (b *Booking) FindParticipant(matches func(Participant) bool) *Participant {
	if index := slices.IndexFunc(b.Participants, matches); index >= 0 {
		return &b.Participants[index]
	}
	return nil
}

// FindUser returns the user's participant, or nil.
func (b *Booking) FindUser(userID uuid.UUID) *Participant {
	return b.FindParticipant(func(candidate Participant) bool { return candidate.IsUser(userID) })
}

// AuthorizeParticipant returns the user's participant, or a Forbidden error.
// Companions have no access to a hold.
func (b *Booking) AuthorizeParticipant(userID uuid.UUID) (*Participant, error) {
	participant := b.FindUser(userID)
	if participant == nil || (b.IsHold() && !participant.IsBooker()) {
		return nil, apperror.New(apperror.Forbidden, "user %s is not a participant of booking %s", userID, b.ID)
	}
	return participant, nil
}

// AuthorizeBooker returns a Forbidden error unless the user made the booking.
func (b *Booking) AuthorizeBooker(userID uuid.UUID) error {
	if b.GetBookerID() != userID {
		return apperror.New(apperror.Forbidden, "user %s is not the booker of booking %s", userID, b.ID)
	}
	return nil
}
