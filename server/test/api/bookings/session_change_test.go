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

func TestChangeNoticeSaysWhatChanged(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		changes  JSON
		expected string
	}{
		"time": {
			JSON{"startsAt": "2027-03-04T18:00:00Z", "endsAt": "2027-03-04T19:00:00Z"},
			"It is now on Thu 4 Mar at 18:00, until 19:00. " +
				"If that doesn’t suit, the booking can be cancelled for free until it starts.",
		},
		"resource":           {JSON{"resourceName": "Studio 1"}, "It has moved to Studio 1."},
		"instructor":         {JSON{"instructorName": "Theo"}, "It is now with Theo."},
		"instructor removed": {JSON{"instructorName": ""}, "It is no longer with Maya."},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			studio := startStudio(t)
			session := createFullSession(studio, 1, JSON{"instructorName": "Maya"})

			studio.UpdateSession(session.ID, testCase.changes)

			assert.Equal(t, testCase.expected, getOnlyNotice(session.booker, "change").Body)
		})
	}
}

func TestChangeNoticeReachesCompanionsAndTheWaitlist(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, JSON{"capacity": 2})
	queued := enqueueCustomer(studio, party.booking.SessionID, 1)

	moveSession(studio, party.booking.SessionID, 72*time.Hour)

	const expected = "Reformer Pilates on Wed 3 Mar at 09:00 has changed"
	assert.Equal(t, expected, getOnlyNotice(party.companion, "change").Title)
	assert.Equal(t, expected, getOnlyNotice(queued.Customer, "change").Title)
}

func TestPriceChangeWithTheSameTimeInAnotherOffsetSendsNoNotice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	studio.UpdateSession(session.ID, JSON{"price": apitest.GBP(1800), "startsAt": "2027-03-03T10:00:00+01:00"})

	assert.Empty(t, listNotices(session.booker, "change"))
}

func TestCutoffChangeLeavesAConfirmedBookingAsItWas(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	studio.UpdateSession(session.ID, JSON{"cancelCutoffHours": 72})

	assert.Equal(t, "2027-03-02T09:00:00Z", formatTime(session.booker.GetBooking(session.bookingID).CancelCutoffAt))
}

func TestTimeChangeMakesAnEarlierBookingRefundableUntilTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)
	moveSession(studio, booking.SessionID, time.Minute)

	customer.CancelBooking(booking.ID)

	assert.Equal(t, 1500, getCardRefund(studio, *booking.OrderID))
}

func TestBookingMadeAfterATimeChangeHasTheUsualCutoff(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	moveSession(studio, session.ID, 72*time.Hour)

	booking := studio.CreateCustomer().BookSession(session.ID)

	assert.Equal(t, "2027-03-03T09:00:00Z", formatTime(booking.CancelCutoffAt))
}

func TestTimeChangeAfterCheckinMakesTheBookingCancellable(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer, booking := createCheckedInBooking(studio)
	studio.Server.AdvanceClock(time.Minute)

	moveSession(studio, booking.SessionID, 24*time.Hour)

	customer.TryCancelBooking(booking.ID, true).RequireStatus(http.StatusOK)
}

func TestTimeChangeMovesTheCompanionDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, newStartsAtField(3*time.Hour))
	moveSession(studio, party.booking.SessionID, 8*time.Hour)

	studio.Server.AdvanceClock(3 * time.Hour)

	companion := party.booker.GetBooking(party.booking.ID).Participants[1]
	assert.Equal(t, "2027-03-01T16:00:00Z", formatTime(*companion.PaymentDueAt))
}

func TestCompanionExpiresAtTheDeadlineOfAnEarlierTime(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	studio.Server.AdvanceClock(time.Hour)
	moveSession(studio, party.booking.SessionID, 3*time.Hour)

	studio.Server.AdvanceClock(time.Hour)

	assert.Equal(t, 1, studio.GetSession(party.booking.SessionID).BookedCount)
}

func TestTimeChangeMovesTheOfferDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	offered := createOffer(studio, 1)

	moveSession(studio, offered.entry.SessionID, 5*time.Minute)

	assert.Equal(t, "2027-03-01T09:05:00Z", formatTime(*offered.getEntry().OfferExpiresAt))
}

func TestPostponementTurnsANoShowBackIntoAConfirmedBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1, newStartsAtField(time.Hour))
	studio.Server.AdvanceClock(2 * time.Hour)
	require.Equal(t, api.BookingStatusNoShow, session.booker.GetBooking(session.bookingID).Status)

	moveSession(studio, session.ID, 24*time.Hour)

	assert.Equal(t, api.BookingStatusConfirmed, session.booker.GetBooking(session.bookingID).Status)
}
