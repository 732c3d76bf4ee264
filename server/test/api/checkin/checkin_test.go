package checkin_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// bookAndOpenWindow books the session, and moves the clock to its start.
func bookAndOpenWindow(customer *apitest.Customer, session api.Session, companions ...api.Companion) api.Booking {
	booking := customer.BookSession(session.ID, companions...)
	customer.Business.Server.AdvanceClockTo(session.StartsAt)
	return booking
}

func TestCheckinWindowIncludesBothEnds(t *testing.T) {
	t.Parallel()
	for _, offsetFromStart := range []time.Duration{-30 * time.Minute, 15 * time.Minute} {
		t.Run(offsetFromStart.String(), func(t *testing.T) {
			t.Parallel()
			studio, customer := startStudio(t)
			booking := customer.BookSession(studio.CreateSession().ID)
			studio.Server.AdvanceClockTo(booking.Session.StartsAt.Add(offsetFromStart))

			actual := apitest.Decode[api.Booking](tryCheckIn(customer, booking.ID), http.StatusOK)

			assert.Equal(t, api.BookingStatusCheckedIn, actual.Status)
		})
	}
}

func TestCheckinOutsideWindowIsRefusedWithItsOpeningTime(t *testing.T) {
	t.Parallel()
	for _, offsetFromStart := range []time.Duration{-30*time.Minute - time.Second, 15*time.Minute + time.Second} {
		t.Run(offsetFromStart.String(), func(t *testing.T) {
			t.Parallel()
			studio, customer := startStudio(t)
			booking := customer.BookSession(studio.CreateSession().ID)
			studio.Server.AdvanceClockTo(booking.Session.StartsAt.Add(offsetFromStart))

			details := tryCheckIn(customer, booking.ID).RequireError(http.StatusConflict, "checkin_window_closed")

			assert.Equal(t, "2027-03-03T08:30:00Z", details["opensAt"])
		})
	}
}

func TestCheckinNamesUnsignedWaivers(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	session, waiver := studio.CreateSessionWithWaiver()
	booking := bookAndOpenWindow(customer, session)

	details := tryCheckIn(customer, booking.ID).RequireError(http.StatusConflict, "waiver_unsigned")

	assert.Equal(t, []any{waiver.ID.String()}, details["waiverIds"])
}

func TestCheckinNeedsOnlyBookersSignature(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	session, waiver := studio.CreateSessionWithWaiver()
	booking := bookAndOpenWindow(customer, session, studio.CreateCustomer().ToGuest())

	customer.SignWaiver(waiver)

	tryCheckIn(customer, booking.ID).RequireStatus(http.StatusOK)
}

func TestCheckinNeedsSignatureOfRevisedWaiver(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	session, waiver := studio.CreateSessionWithWaiver()
	booking := bookAndOpenWindow(customer, session)
	customer.SignWaiver(waiver)

	studio.ReviseWaiver(waiver)

	tryCheckIn(customer, booking.ID).RequireError(http.StatusConflict, "waiver_unsigned")
}

func TestConcurrentCheckinsEarnPointsOnce(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	booking := bookAndOpenWindow(customer, studio.CreateSession())

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return tryCheckIn(customer, booking.ID) })

	require.Equal(t, map[int]int{http.StatusOK: 4}, apitest.CountStatuses(responses))
	assert.EqualValues(t, 10, customer.GetWallet().PointsBalance)
}

func TestRepeatedCheckinAfterWindowKeepsFirstResult(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	booking := bookAndOpenWindow(customer, studio.CreateSession())
	expected := apitest.Decode[api.Booking](tryCheckIn(customer, booking.ID), http.StatusOK)
	studio.Server.AdvanceClock(time.Hour)

	actual := apitest.Decode[api.Booking](tryCheckIn(customer, booking.ID), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestCompanionCannotUseSelfCheckin(t *testing.T) {
	t.Parallel()
	studio, booker := startStudio(t)
	companion := studio.CreateCustomer()
	booking := bookAndOpenWindow(booker, studio.CreateSession(), companion.ToGuest())

	tryCheckIn(companion, booking.ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestCheckinOfHoldIsRefused(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	hold := customer.CreateHold(studio.CreateSession(JSON{"startsAt": apitest.StartTime.Add(20 * time.Minute)}).ID)

	tryCheckIn(customer, hold.ID).RequireError(http.StatusConflict, "invalid_state")
}

func TestDeskAcceptsCodeInLowerCaseWithSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	booking := bookAndOpenWindow(customer, studio.CreateSession())
	code := strings.ToLower(*booking.CheckinCode)

	studio.Post("/staff/checkin", JSON{"code": code[:4] + " - " + code[4:]}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.BookingStatusCheckedIn, customer.GetBooking(booking.ID).Status)
}

func TestDeskRefusesUnsignedWaiver(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	session, _ := studio.CreateSessionWithWaiver()
	booking := bookAndOpenWindow(customer, session)

	studio.Post("/staff/checkin", JSON{"code": booking.CheckinCode}).RequireError(http.StatusConflict, "waiver_unsigned")
}

func TestDeskRefusesCodeOfCancelledBooking(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	booking := customer.BookSession(studio.CreateSession().ID)
	customer.CancelBooking(booking.ID)

	studio.Post("/staff/checkin", JSON{"code": booking.CheckinCode}).RequireError(http.StatusConflict, "booking_cancelled")
}

func TestDeskDoesNotFindCodeOfOtherBusiness(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	booking := bookAndOpenWindow(customer, studio.CreateSession())

	response := studio.Server.CreateBusiness().Post("/staff/checkin", JSON{"code": booking.CheckinCode})

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestConfirmedBookingBecomesNoShowAfterWindow(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	booking := bookAndOpenWindow(customer, studio.CreateSession())

	studio.Server.AdvanceClock(15*time.Minute + time.Second)

	assert.Equal(t, api.BookingStatusNoShow, customer.GetBooking(booking.ID).Status)
}

func TestNoShowJobIsSafeToRunTwice(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	booking := bookAndOpenWindow(customer, studio.CreateSession())
	studio.Server.AdvanceClock(time.Hour)
	expected := customer.GetBooking(booking.ID)

	studio.Server.RunDueJobs()

	assert.Equal(t, expected, customer.GetBooking(booking.ID))
}
