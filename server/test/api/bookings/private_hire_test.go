package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

var privateCourt = JSON{"category": "court", "pricingUnit": "booking", "capacity": 4, "price": apitest.GBP(4000)}

func TestPrivateHireIsTakenWholeByAPartyOfOne(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	court := studio.CreateSession(privateCourt)

	studio.CreateCustomer().CreateHold(court.ID)

	studio.CreateCustomer().TryCreateHold(court.ID).RequireError(http.StatusConflict, "session_full")
}

func TestPrivateHireRefusesAPartyLargerThanItsCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	court := studio.CreateSession(privateCourt, JSON{"capacity": 1})

	response := studio.CreateCustomer().TryCreateHold(court.ID, guestWithoutEmail)

	response.RequireError(http.StatusUnprocessableEntity, "invalid_party")
}

func TestPrivateHirePriceIsSplitWithTheRemainderOnTheBooker(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booker := studio.CreateCustomer()
	hold := booker.CreateHold(studio.CreateSession(privateCourt).ID, guestWithoutEmail, companionWithoutAccount)

	var amounts []int64
	for _, line := range booker.QuoteOrder(*hold.OrderID).Lines {
		amounts = append(amounts, line.Amount.Amount)
	}

	assert.Equal(t, []int64{1334, 1333, 1333}, amounts)
}

func TestPrivateHirePaymentLinkAsksForOneShare(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t), privateCourt)

	assert.Equal(t, apitest.GBP(2000), getPaymentLink(party.companion.Client, party.invitation).Price)
}

func TestPrivateHireCompanionStaysAsAGuestWhenTheirLinkExpires(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, privateCourt)

	studio.Server.AdvanceClock(24 * time.Hour)

	companion := party.booker.GetBooking(party.booking.ID).Participants[1]
	assert.Equal(t, api.ParticipantPaymentStatusPaid, companion.PaymentStatus)
	assert.False(t, companion.PaysOwn)
}

func TestPrivateHireCompanionsOrderFailsWhenTheirLinkExpires(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, privateCourt)
	accepted := party.companion.AcceptPaymentLink(party.invitation)

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, api.OrderStatusFailed, party.companion.GetOrder(*accepted.OrderID).Status)
}

func TestLeavingAPrivateHireIsPreviewedAsNotRefundable(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t), privateCourt)
	party.payAsCompanion()

	assert.False(t, previewCancellation(party.companion, party.booking.ID).IsRefundable)
}

func TestLeavingAPrivateHireRefundsNothing(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, privateCourt)
	companionOrder := party.payAsCompanion()

	party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, 0, getCardRefund(studio, companionOrder.ID))
}

func TestLeavingAPrivateHireFreesNoCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, privateCourt)

	party.companion.LeaveBooking(party.booking.ID)

	assert.Equal(t, 0, studio.GetSession(party.booking.SessionID).RemainingCapacity)
}

func TestCancellingAPrivateHireAlsoRefundsACompanionWhoLeft(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, privateCourt)
	companionOrder := party.payAsCompanion()
	party.companion.LeaveBooking(party.booking.ID)

	party.booker.CancelBooking(party.booking.ID)

	assert.Equal(t, 2000, getCardRefund(studio, companionOrder.ID))
}

func TestCancelledPrivateHireIsOfferedToOnePartyOnly(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, privateCourt)
	first, second := enqueueCustomer(studio, party.booking.SessionID, 1), enqueueCustomer(studio, party.booking.SessionID, 1)

	party.booker.CancelBooking(party.booking.ID)

	assert.Equal(t, []api.WaitlistStatus{"offered", "waiting"}, listEntryStatuses(first, second))
}

func TestAddedCapacityOfABookedPrivateHireBelongsToItsParty(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, privateCourt)

	court := studio.UpdateSession(party.booking.SessionID, JSON{"capacity": 6})

	assert.Equal(t, 0, court.RemainingCapacity)
}

func TestPricingUnitCannotChangeWhileCapacityIsInUse(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	hold := studio.CreateCustomer().CreateHold(studio.CreateSession().ID)

	response := studio.Patch("/staff/sessions/"+hold.SessionID.String(), JSON{"pricingUnit": "booking"})

	response.RequireError(http.StatusConflict, "invalid_state")
}

func TestCompanionWhoLeftAPrivateHireIsNotifiedOfItsRefund(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t), JSON{"pricingUnit": "booking", "price": apitest.GBP(4000)})
	party.payAsCompanion()
	party.companion.LeaveBooking(party.booking.ID)

	party.booker.CancelBooking(party.booking.ID)

	assert.Contains(t, listNotices(party.companion, api.NotificationTypeChange)[0].Body, "£20.00 to your card ending 4242")
}
