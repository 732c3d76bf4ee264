package booking

import (
	"crypto/rand"
	"time"

	"passfold/server/internal/schedule"
	"passfold/server/internal/shortcode"
)

const (
	companionPaymentTimeout  = 24 * time.Hour
	companionPaymentLeadTime = time.Hour
)

// Confirm records the booker's payment, and issues a payment link to each self-paying companion.
func (b *Booking) Confirm(now time.Time) {
	b.Status, b.ConfirmedAt = StatusConfirmed, &now
	b.ConfirmedTerms = b.Session.Terms
	b.CheckinCode = new(shortcode.Generate(checkinCodeLength))
	for _, participant := range b.ListParticipants((*Participant).IsActive) {
		if participant.PaysOwn && !participant.IsBooker() {
			participant.PaymentToken = new(rand.Text())
		} else {
			participant.PaymentStatus = PaymentPaid
		}
	}
	b.updatePaymentDeadline()
}

// ConfirmCompanion records the payment of a self-paying companion.
func (b *Booking) ConfirmCompanion(companion *Participant) {
	companion.PaymentStatus = PaymentPaid
	b.updatePaymentDeadline()
}

// ExpireCompanions ends the unpaid companions' participation. In a private hire they stay, because
// the booker has already paid their shares.
func (b *Booking) ExpireCompanions() {
	for _, companion := range b.ListParticipants((*Participant).IsAwaitingPayment) {
		if b.Session.IsPrivateHire() {
			companion.PaymentStatus, companion.PaysOwn, companion.OrderID = PaymentPaid, false, nil
		} else {
			companion.PaymentStatus, companion.CancellationReason = PaymentExpired, new(CompanionExpired)
		}
	}
	b.updatePaymentDeadline()
}

// RemoveCompanion records that a companion has left.
func (b *Booking) RemoveCompanion(companion *Participant) {
	companion.CancellationReason = new(CompanionLeft)
	b.updatePaymentDeadline()
}

// Cancel ends the booking for every active participant.
func (b *Booking) Cancel(reason CancellationReason) {
	b.Status = StatusCancelled
	for _, participant := range b.ListParticipants((*Participant).IsActive) {
		participant.CancellationReason = &reason
	}
	b.updatePaymentDeadline()
}

// Reschedule moves a paid booking to target, whose cutoff applies from then on. It clears a check-in
// from before a time change, so that the party checks in to target.
func (b *Booking) Reschedule(target schedule.Session, now time.Time) {
	b.Status, b.CheckedInAt = StatusConfirmed, nil
	b.ConfirmedTerms = target.Terms
	b.RescheduledAt, b.TimeChangedAt = &now, nil
	b.SetSession(target)
}

// FollowTimeChange moves the booking's deadlines after staff have changed Session's time.
func (b *Booking) FollowTimeChange(now time.Time) {
	b.StartsAt, b.TimeChangedAt = b.Session.StartsAt, &now
	b.updatePaymentDeadline()
	if b.Status == StatusNoShow && !b.HasCheckinClosed(now) {
		b.Status = StatusConfirmed
	}
}

// SetSession sets Session and every field that is derived from it. A companion who is no longer in the
// party keeps the session that they were in.
func (b *Booking) SetSession(session schedule.Session) {
	b.Session, b.SessionID, b.StartsAt = session, session.ID, session.StartsAt
	for _, participant := range b.ListParticipants((*Participant).IsActive) {
		participant.SessionID = session.ID
	}
	b.updatePaymentDeadline()
}

func (b *Booking) updatePaymentDeadline() {
	if b.Status == StatusPendingPayment {
		return
	}
	if len(b.ListParticipants((*Participant).IsAwaitingPayment)) == 0 {
		b.PaymentDueAt = nil
		return
	}
	b.PaymentDueAt = new(b.ConfirmedAt.Add(companionPaymentTimeout))
	if latest := b.Session.StartsAt.Add(-companionPaymentLeadTime); latest.Before(*b.PaymentDueAt) {
		b.PaymentDueAt = &latest
	}
}
