package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
)

func TestCompanionPaymentIsDue24HoursAfterTheBookerPaid(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	assert.Equal(t, "2027-03-02T09:00:00Z", formatTime(*party.invitation.PaymentDueAt))
}

func TestCompanionPaymentIsDueAnHourBeforeASoonerStart(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t), newStartsAtField(5*time.Hour))

	assert.Equal(t, "2027-03-01T13:00:00Z", formatTime(*party.invitation.PaymentDueAt))
}

func TestUnpaidCompanionsCapacityIsFreedAtTheDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	studio.CreateCustomer().BookSession(session.ID, guestWithoutEmail, companionWithoutAccount)

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, 2, studio.GetSession(session.ID).BookedCount)
}

func TestBookingStaysConfirmedWhenACompanionExpires(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	studio.Server.AdvanceClock(24 * time.Hour)

	booking := party.booker.GetBooking(party.booking.ID)
	assert.Equal(t, api.BookingStatusConfirmed, booking.Status)
	assert.Equal(t, api.ParticipantPaymentStatusExpired, booking.Participants[1].PaymentStatus)
}

func TestExpiredCompanionSeesTheBookingAsCancelled(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	studio.Server.AdvanceClock(24 * time.Hour)

	booking := party.companion.GetBooking(party.booking.ID)
	assert.Equal(t, api.BookingStatusCancelled, booking.Status)
	assert.Equal(t, new(api.CancellationReasonCompanionExpired), booking.CancellationReason)
}

func TestPaidCompanionDoesNotExpire(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	party.payAsCompanion()

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, 2, studio.GetSession(party.booking.SessionID).BookedCount)
}

func TestCompanionExpiryNotifiesTheBookerAndTheCompanion(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, "Jo Park didn’t pay in time", getOnlyNotice(party.booker, "change").Title)
	assert.Equal(t, "Your payment link ran out", getOnlyNotice(party.companion, "change").Title)
}

func TestCompanionExpiryIsEmailedToACompanionWithoutAnAccount(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	studio.CreateCustomer().BookSession(studio.CreateSession().ID, companionWithoutAccount)
	studio.Server.RunDueJobs()

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, "Your payment link ran out", studio.Server.ListEmails(*companionWithoutAccount.Email)[0].Subject)
}

func TestCompanionExpiryFailsTheirPendingOrder(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	accepted := party.companion.AcceptPaymentLink(party.invitation)

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, api.OrderStatusFailed, party.companion.GetOrder(*accepted.OrderID).Status)
}

func TestExpiredPaymentLinkCannotBeAcceptedWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	studio.Server.Clock.Advance(24 * time.Hour)

	party.tryAcceptPaymentLink().RequireError(http.StatusConflict, "hold_expired")
}

func TestExpiredCompanionCannotPayWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	studio.IssuePack(party.companion, 5)
	orderID := *party.companion.AcceptPaymentLink(party.invitation).OrderID
	payment := party.companion.PreparePayment(orderID)

	studio.Server.Clock.Advance(24 * time.Hour)

	party.companion.SendPayment(orderID, payment).RequireError(http.StatusConflict, "hold_expired")
}
