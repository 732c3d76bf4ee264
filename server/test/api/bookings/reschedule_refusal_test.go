package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/test/apitest"
)

func TestRescheduleToAFullSessionKeepsTheBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party, target := bookParty(studio), studio.CreateSession(thursdayStart, JSON{"capacity": 1})

	tryRescheduleBooking(party.booker, party.booking.ID, target.ID).RequireError(http.StatusConflict, "session_full")

	assert.Equal(t, party.booking, party.booker.GetBooking(party.booking.ID))
}

func TestRescheduleIsRefusedAtTheCutoff(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source := createFullSession(studio, 1, newStartsAtField(24*time.Hour))

	response := tryRescheduleBooking(source.booker, source.bookingID, studio.CreateSession().ID)

	assert.Equal(t, JSON{"reason": "cutoff_passed"}, response.RequireError(http.StatusConflict, "invalid_state"))
}

func TestRescheduleIsRefusedForASessionThatDiffers(t *testing.T) {
	t.Parallel()
	differences := JSON{
		"title": "Barre", "category": "event", "pricingUnit": "booking",
		"price": apitest.GBP(1400), "memberPrice": apitest.GBP(1000),
	}
	for field, value := range differences {
		t.Run(field, func(t *testing.T) {
			t.Parallel()
			studio := startStudio(t)
			source, target := createFullSession(studio, 1), studio.CreateSession(JSON{field: value})

			response := tryRescheduleBooking(source.booker, source.bookingID, target.ID)

			assert.Equal(t, JSON{"reason": "session_mismatch"}, response.RequireError(http.StatusConflict, "invalid_state"))
		})
	}
}

func TestRescheduleIsRefusedForAStartedSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, target := createFullSession(studio, 1), studio.CreateSession(newStartsAtField(0))

	tryRescheduleBooking(source.booker, source.bookingID, target.ID).RequireError(http.StatusConflict, "session_closed")
}

func TestRescheduleIsRefusedForAnotherBusinessesSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, target := createFullSession(studio, 1), studio.Server.CreateBusiness().CreateSession()

	tryRescheduleBooking(source.booker, source.bookingID, target.ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestRescheduleIsRefusedWhenThePartyExceedsTheNewMaxPartySize(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, target := createFullSession(studio, 2), studio.CreateSession(JSON{"maxPartySize": 1})

	tryRescheduleBooking(source.booker, source.bookingID, target.ID).RequireError(http.StatusUnprocessableEntity, "invalid_party")
}

func TestRescheduleNamesTheCallersPackThatIsNotValidThen(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer, target := studio.CreateCustomer(), studio.CreateSession(thursdayStart)
	studio.IssuePack(customer, 5, JSON{"validTo": target.StartsAt})
	booking := customer.BookSession(studio.CreateSession().ID)

	details := tryRescheduleBooking(customer, booking.ID, target.ID).RequireError(http.StatusConflict, "invalid_state")

	assert.Equal(t, JSON{"reason": "entitlement_not_valid", "entitlementName": "10-class pack"}, details)
}

func TestRescheduleDoesNotNameACompanionsPassThatIsNotValidThen(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party, target := bookParty(studio), studio.CreateSession(thursdayStart)
	studio.IssuePass(party.companion, JSON{"validTo": target.StartsAt})
	party.payAsCompanion()

	details := tryRescheduleBooking(party.booker, party.booking.ID, target.ID).RequireError(http.StatusConflict, "invalid_state")

	assert.Equal(t, JSON{"reason": "entitlement_not_valid"}, details)
}

func TestRescheduleNamesTheCallersBookingInTheNewSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source := createFullSession(studio, 1)
	other := source.booker.BookSession(studio.CreateSession(thursdayStart).ID)

	response := tryRescheduleBooking(source.booker, source.bookingID, other.SessionID)

	assert.Equal(t, JSON{"bookingId": other.ID.String()}, response.RequireError(http.StatusConflict, "already_booked"))
}

func TestRescheduleDoesNotNameACompanionsBookingInTheNewSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party, target := bookParty(studio), studio.CreateSession(thursdayStart)
	party.payAsCompanion()
	party.companion.BookSession(target.ID)

	response := tryRescheduleBooking(party.booker, party.booking.ID, target.ID)

	assert.Empty(t, response.RequireError(http.StatusConflict, "already_booked"))
}

func TestCompanionCannotReschedule(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party, target := bookParty(studio), studio.CreateSession(thursdayStart)

	tryRescheduleBooking(party.companion, party.booking.ID, target.ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestHoldCannotBeRescheduled(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	tryRescheduleBooking(customer, hold.ID, studio.CreateSession().ID).RequireError(http.StatusConflict, "invalid_state")
}

func TestCancelledBookingCannotBeRescheduled(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, target := createFullSession(studio, 1), studio.CreateSession(thursdayStart)
	source.cancelBooking()

	tryRescheduleBooking(source.booker, source.bookingID, target.ID).RequireError(http.StatusConflict, "booking_cancelled")
}
