package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestCancelBookingBeforeCutoffRestoresPackCredit(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	pack := studio.IssuePack(customer, 5)
	booking := customer.BookSession(studio.CreateSession().ID)
	require.Equal(t, 4, getCreditsLeft(customer, pack))

	customer.CancelBooking(booking.ID)

	assert.Equal(t, 5, getCreditsLeft(customer, pack))
}

func TestCancelBookingJustBeforeCutoffRefundsTheCard(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)
	studio.Server.AdvanceClockTo(booking.CancelCutoffAt.Add(-time.Second))

	customer.TryCancelBooking(booking.ID, true).RequireStatus(http.StatusOK)

	assert.Equal(t, 1500, getCardRefund(studio, *booking.OrderID))
}

func TestCancelBookingAtCutoffLeavesTheOrderPaid(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession(newStartsAtField(24 * time.Hour)).ID)

	customer.CancelBooking(booking.ID)

	assert.Equal(t, api.OrderStatusPaid, customer.GetOrder(*booking.OrderID).Status)
	assert.Equal(t, 0, getCardRefund(studio, *booking.OrderID))
}

func TestLateCancellationFreesTheCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 2, newStartsAtField(time.Hour))

	session.cancelBooking()

	assert.Equal(t, 2, studio.GetSession(session.ID).RemainingCapacity)
}

func TestCancelBookingKeepsTheBookingWhenTheExpectedRefundIsNoLongerDue(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)
	studio.Server.AdvanceClockTo(booking.CancelCutoffAt)

	customer.TryCancelBooking(booking.ID, true).RequireError(http.StatusConflict, "refund_changed")

	assert.Equal(t, api.BookingStatusConfirmed, customer.GetBooking(booking.ID).Status)
}

func TestCancelBookingIsRefusedAtTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)
	studio.Server.AdvanceClockTo(booking.Session.StartsAt)

	customer.TryCancelBooking(booking.ID, false).RequireError(http.StatusConflict, "invalid_state")
}

func TestCancelBookingIsRefusedAfterCheckin(t *testing.T) {
	t.Parallel()
	customer, booking := createCheckedInBooking(startStudio(t))

	customer.TryCancelBooking(booking.ID, false).RequireError(http.StatusConflict, "invalid_state")
}

func TestCancelBookingIsRefusedForAHold(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	customer.TryCancelBooking(hold.ID, false).RequireError(http.StatusConflict, "invalid_state")
}

func TestCompanionCannotCancelTheBooking(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.companion.TryCancelBooking(party.booking.ID, false).RequireError(http.StatusForbidden, "forbidden")
}

func TestCancelBookingRefundsEachPayerToWhatTheyPaidWith(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	pack := studio.IssuePack(party.companion, 5)
	party.payAsCompanion()

	party.booker.CancelBooking(party.booking.ID)

	assert.Equal(t, 1500, getCardRefund(studio, *party.booking.OrderID))
	assert.Equal(t, 5, getCreditsLeft(party.companion, pack))
}

func TestCancellationNoticeShowsACompanionOnlyTheirOwnRefund(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	studio.IssuePack(party.companion, 5)
	party.payAsCompanion()

	party.booker.CancelBooking(party.booking.ID)

	expected := "Alex Morgan cancelled your booking for Reformer Pilates on Wed 3 Mar at 09:00. " +
		"We’ve returned 1 credit to 10-class pack."
	assert.Equal(t, expected, getOnlyNotice(party.companion, "change").Body)
}

func TestPreviewListsTheRefunds(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	studio.IssuePack(customer, 5)
	booking := customer.BookSession(studio.CreateSession().ID, guestWithoutEmail)

	preview := previewCancellation(customer, booking.ID)

	assert.True(t, preview.IsRefundable)
	assert.Equal(t, []api.Refund{
		{Method: "pack", CreditCount: new(1), EntitlementName: new("10-class pack")},
		{Method: "card", Amount: new(apitest.GBP(1500)), Card: &api.CardSummary{Brand: "visa", Last4: "4242"}},
	}, preview.Items)
}

func TestPreviewIsNotRefundableAtTheCutoff(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession(newStartsAtField(24 * time.Hour)).ID)

	assert.False(t, previewCancellation(customer, booking.ID).IsRefundable)
}

func TestPreviewListsTheCompanionsWhoseParticipationEnds(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	assert.Equal(t, []api.Participant{party.invitation}, previewCancellation(party.booker, party.booking.ID).Companions)
}

func TestPreviewIsRefusedForACancelledBooking(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))
	party.booker.CancelBooking(party.booking.ID)

	response := party.booker.Get(getBookingPath(party.booking.ID) + "/cancellation-preview")

	response.RequireError(http.StatusConflict, "booking_cancelled")
}
