package bookings_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
)

func TestLeavingFreesOnlyTheCompanionsCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, 1, studio.GetSession(party.booking.SessionID).BookedCount)
}

func TestCompanionWhoLeftSeesTheBookingAsCancelled(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	booking := party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, api.BookingStatusCancelled, booking.Status)
	assert.Equal(t, new(api.CancellationReasonCompanionLeft), booking.CancellationReason)
}

func TestCompanionWhoLeftIsNoLongerAParticipant(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, party.booking.Participants[:1], party.booker.GetBooking(party.booking.ID).Participants)
}

func TestLeavingBeforeTheCutoffRefundsOnlyTheCompanionsOrder(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	companionOrder := party.payAsCompanion()

	party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, 1500, getCardRefund(studio, companionOrder.ID))
	assert.Equal(t, 0, getCardRefund(studio, *party.booking.OrderID))
}

func TestLeavingAtTheCutoffRefundsNothing(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	companionOrder := party.payAsCompanion()
	studio.Server.AdvanceClockTo(party.booking.CancelCutoffAt)

	party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, 0, getCardRefund(studio, companionOrder.ID))
}

func TestLeavingIsRefusedWhenTheExpectedRefundIsNoLongerDue(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	party.payAsCompanion()
	studio.Server.AdvanceClockTo(party.booking.CancelCutoffAt)

	response := party.companion.Post(getBookingPath(party.booking.ID)+"/leave", JSON{"isRefundExpected": true})

	response.RequireError(http.StatusConflict, "refund_changed")
}

func TestGuestWhoLeavesTwiceRefundsTheirLineToTheBookerOnce(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	guest := studio.CreateCustomer()
	booking := studio.CreateCustomer().BookSession(studio.CreateSession().ID, guest.ToGuest())

	guest.LeaveBooking(booking.ID)
	guest.LeaveBooking(booking.ID)

	assert.Equal(t, 1500, getCardRefund(studio, *booking.OrderID))
}

func TestBookerIsNotifiedOfTheDepartureAndTheRefund(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booker, guest := studio.CreateCustomer(), studio.CreateCustomer()
	booking := booker.BookSession(studio.CreateSession().ID, guest.ToGuest())

	guest.LeaveBooking(booking.ID)

	notice := getOnlyNotice(booker, "change")
	assert.Equal(t, "Sam Reed can’t make it", notice.Title)
	assert.Contains(t, notice.Body, "We’ve returned £15.00 to your card ending 4242.")
}

func TestCancellingAfterAGuestLeftRefundsOnlyTheRemainder(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booker, guest := studio.CreateCustomer(), studio.CreateCustomer()
	pack := studio.IssuePack(booker, 5, JSON{"coversCompanions": true})
	booking := booker.BookSession(studio.CreateSession().ID, guest.ToGuest())
	guest.LeaveBooking(booking.ID)

	booker.CancelBooking(booking.ID)

	assert.Equal(t, 5, getCreditsLeft(booker, pack))
}

func TestLeavingFailsTheCompanionsPendingOrder(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))
	accepted := party.companion.AcceptPaymentLink(party.invitation)

	party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, api.OrderStatusFailed, party.companion.GetOrder(*accepted.OrderID).Status)
}

func TestBookerCannotLeave(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.booker.Post(getBookingPath(party.booking.ID)+"/leave", nil).RequireError(http.StatusConflict, "invalid_state")
}

func TestGuestsPreviewOmitsTheBookersPayment(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	guest := studio.CreateCustomer()
	booking := studio.CreateCustomer().BookSession(studio.CreateSession().ID, guest.ToGuest())

	assert.Empty(t, previewCancellation(guest, booking.ID).Items)
}

func TestCompanionWhoLeftDoesNotSeeTheCheckin(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	party.companion.LeaveBooking(party.booking.ID)
	studio.Server.AdvanceClockTo(party.booking.CheckinOpensAt)

	party.booker.Post("/checkin", JSON{"bookingId": party.booking.ID}).RequireStatus(http.StatusOK)

	assert.Nil(t, party.companion.GetBooking(party.booking.ID).CheckedInAt)
}
