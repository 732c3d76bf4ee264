package bookings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
)

func TestCancelSessionRefundsEveryPayerAfterTheCutoff(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, newStartsAtField(3*time.Hour))
	companionOrder := party.payAsCompanion()

	studio.CancelSession(party.booking.SessionID)

	assert.Equal(t, 1500, getCardRefund(studio, *party.booking.OrderID))
	assert.Equal(t, 1500, getCardRefund(studio, companionOrder.ID))
}

func TestCancelSessionRefundsACheckedInBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	_, booking := createCheckedInBooking(studio)

	studio.CancelSession(booking.SessionID)

	assert.Equal(t, 1500, getCardRefund(studio, *booking.OrderID))
}

func TestCancelSessionCancelsItsBookings(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	studio.CancelSession(session.ID)

	booking := session.booker.GetBooking(session.bookingID)
	assert.Equal(t, api.BookingStatusCancelled, booking.Status)
	assert.Equal(t, new(api.CancellationReasonCancelledByBusiness), booking.CancellationReason)
}

func TestRepeatedCancelSessionSendsOneNoticeWithTheRefund(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	studio.CancelSession(session.ID)
	studio.CancelSession(session.ID)

	expected := "Sorry, Northside Studio cancelled your booking for Reformer Pilates on Wed 3 Mar at 09:00. " +
		"We’ve returned £15.00 to your card ending 4242."
	assert.Equal(t, expected, getOnlyNotice(session.booker, "change").Body)
}

func TestCancelSessionFailsTheOrdersOfItsHolds(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	studio.CancelSession(hold.SessionID)

	assert.Equal(t, api.OrderStatusFailed, customer.GetOrder(*hold.OrderID).Status)
}

func TestCancelSessionExpiresOfferedAndWaitingEntries(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	offered := createOffer(studio, 1)
	waiting := enqueueCustomer(studio, offered.entry.SessionID, 1)

	studio.CancelSession(offered.entry.SessionID)

	assert.Equal(t, []api.WaitlistStatus{"expired", "expired"}, listEntryStatuses(offered, waiting))
}

func TestCancelSessionSendsTheWaitlistAChangeNoticeAndNoOffer(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	queued := enqueueCustomer(studio, createFullSession(studio, 1).ID, 1)

	studio.CancelSession(queued.entry.SessionID)

	assert.Equal(t, "Reformer Pilates is cancelled", getOnlyNotice(queued.Customer, "change").Title)
	assert.Empty(t, listNotices(queued.Customer, "waitlist"))
}
