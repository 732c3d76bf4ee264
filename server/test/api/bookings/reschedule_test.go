package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// thursdayStart is one day after the default session's start.
var thursdayStart = newStartsAtField(72 * time.Hour)

func tryRescheduleBooking(customer *apitest.Customer, bookingID, sessionID uuid.UUID) *apitest.Response {
	customer.T.Helper()
	return customer.Post(getBookingPath(bookingID)+"/reschedule", JSON{"sessionId": sessionID})
}

func rescheduleBooking(customer *apitest.Customer, bookingID, sessionID uuid.UUID) api.Booking {
	customer.T.Helper()
	return apitest.Decode[api.Booking](tryRescheduleBooking(customer, bookingID, sessionID), http.StatusOK)
}

func TestRescheduleMovesThePartysCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, target := createFullSession(studio, 2), studio.CreateSession(thursdayStart)

	rescheduleBooking(source.booker, source.bookingID, target.ID)

	assert.Equal(t, 0, studio.GetSession(source.ID).BookedCount)
	assert.Equal(t, 2, studio.GetSession(target.ID).BookedCount)
}

func TestRescheduleKeepsTheOrderAndTheCheckinCode(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	moved := rescheduleBooking(party.booker, party.booking.ID, studio.CreateSession(thursdayStart).ID)

	assert.Equal(t, party.booking.OrderID, moved.OrderID)
	assert.Equal(t, party.booking.CheckinCode, moved.CheckinCode)
}

func TestCompanionWhoLeftDoesNotSeeALaterReschedule(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	party.companion.LeaveBooking(party.booking.ID)

	rescheduleBooking(party.booker, party.booking.ID, studio.CreateSession(thursdayStart).ID)

	assert.Equal(t, party.booking.Session, party.companion.GetBooking(party.booking.ID).Session)
}

func TestClosedPaymentLinkDoesNotShowALaterReschedule(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)
	party.companion.LeaveBooking(party.booking.ID)

	rescheduleBooking(party.booker, party.booking.ID, studio.CreateSession(thursdayStart).ID)

	link := apitest.Get[api.PaymentLink](party.companion, apitest.GetPaymentLinkPath(party.invitation))
	assert.Equal(t, party.booking.Session, link.Session)
}

func TestRescheduleClearsACheckinFromBeforeATimeChange(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer, booking := createCheckedInBooking(studio)
	studio.Server.AdvanceClock(time.Minute)
	moveSession(studio, booking.SessionID, 24*time.Hour)

	moved := rescheduleBooking(customer, booking.ID, studio.CreateSession(thursdayStart).ID)

	assert.Equal(t, api.BookingStatusConfirmed, moved.Status)
	assert.Nil(t, moved.CheckedInAt)
}

func TestRescheduleAppliesTheCutoffOfTheNewSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, target := createFullSession(studio, 1), studio.CreateSession(thursdayStart, JSON{"cancelCutoffHours": 2})
	moveSession(studio, source.ID, time.Hour)

	rescheduleBooking(source.booker, source.bookingID, target.ID)

	assert.Equal(t, "2027-03-04T07:00:00Z", formatTime(source.booker.GetBooking(source.bookingID).CancelCutoffAt))
}

func TestRepeatedRescheduleTellsACompanionOnce(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party, target := bookParty(studio), studio.CreateSession(thursdayStart)

	rescheduleBooking(party.booker, party.booking.ID, target.ID)
	rescheduleBooking(party.booker, party.booking.ID, target.ID)

	assert.Equal(t, "Reformer Pilates is now on Thu 4 Mar at 09:00, Studio 2.", getOnlyNotice(party.companion, "change").Body)
}

func TestUnpaidCompanionExpiresAtTheDeadlineOfTheNewSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party, target := bookParty(studio), studio.CreateSession(newStartsAtField(3*time.Hour))
	rescheduleBooking(party.booker, party.booking.ID, target.ID)

	studio.Server.AdvanceClock(2 * time.Hour)

	assert.Equal(t, 1, studio.GetSession(target.ID).BookedCount)
}

func TestRescheduleOffersTheFreedCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source := createFullSession(studio, 1)
	queued := enqueueCustomer(studio, source.ID, 1)

	rescheduleBooking(source.booker, source.bookingID, studio.CreateSession(thursdayStart).ID)

	assert.Equal(t, api.WaitlistStatusOffered, queued.getEntry().Status)
}

func TestRescheduleClaimsTheUsersOfferInTheNewSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	offered := createOffer(studio, 1, thursdayStart)
	booking := offered.BookSession(studio.CreateSession().ID)

	rescheduleBooking(offered.Customer, booking.ID, offered.entry.SessionID)

	assert.Equal(t, api.WaitlistStatusClaimed, offered.getEntry().Status)
}

func TestRescheduleOptionsAreTheOtherBookableSessionsWithTheSameTitleAndPrice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, match := createFullSession(studio, 1), studio.CreateSession(thursdayStart)
	studio.CreateSession(JSON{"title": "Barre"})
	studio.CreateSession(JSON{"price": apitest.GBP(1800)})
	studio.CreateSession(newStartsAtField(-time.Hour))
	studio.CancelSession(studio.CreateSession().ID)

	actual := listIDs(source.booker.Client, getBookingPath(source.bookingID)+"/reschedule-options")

	assert.Equal(t, []uuid.UUID{match.ID}, actual)
}

func TestRescheduleOptionsStartAtTheGivenDate(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source := createFullSession(studio, 1)
	studio.CreateSession(thursdayStart)
	saturday := studio.CreateSession(newStartsAtField(5 * 24 * time.Hour))

	actual := listIDs(source.booker.Client, getBookingPath(source.bookingID)+"/reschedule-options?date=2027-03-05")

	assert.Equal(t, []uuid.UUID{saturday.ID}, actual)
}
