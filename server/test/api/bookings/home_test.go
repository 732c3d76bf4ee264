package bookings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestHomeHasEachUpcomingBookingInFull(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)

	actual := apitest.Get[api.Home](customer, "/home").UpcomingBookings

	assert.Equal(t, []api.Booking{customer.GetBooking(booking.ID)}, actual)
}

func TestHomeListsWaiverOfTwoBookingsOnce(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	session, waiver := studio.CreateSessionWithWaiver()
	customer.BookSession(session.ID)
	customer.BookSession(studio.CreateSession(JSON{"waiverIds": session.WaiverIds}).ID)

	actual := apitest.Get[api.Home](customer, "/home").UnsignedWaivers

	assert.Equal(t, []api.WaiverStatus{{ID: waiver.ID, Title: "Health form"}}, actual)
}

func TestHomeOmitsWaiverThatNoBookingRequires(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	studio.CreateWaiver()
	customer.BookSession(studio.CreateSession().ID)

	assert.Empty(t, apitest.Get[api.Home](customer, "/home").UnsignedWaivers)
}

func TestHomeOmitsSignedWaiver(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	session, waiver := studio.CreateSessionWithWaiver()
	customer.BookSession(session.ID)

	customer.SignWaiver(waiver)

	assert.Empty(t, apitest.Get[api.Home](customer, "/home").UnsignedWaivers)
}

func TestHomeListsOnlyPendingChargeRequests(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	studio.CreateChargeRequest(customer, JSON{"expiresAt": apitest.StartTime.Add(time.Hour)})
	pending := studio.CreateChargeRequest(customer)
	studio.Server.Clock.Advance(time.Hour)

	actual := apitest.Get[api.Home](customer, "/home").ChargeRequests

	require.Len(t, actual, 1)
	assert.Equal(t, pending.ID, actual[0].ID)
}

func TestHomeListsWaitingEntry(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	entry := customer.JoinWaitlist(createFullSession(studio, 1).ID, 1)

	assert.Equal(t, []api.WaitlistEntry{entry}, apitest.Get[api.Home](customer, "/home").WaitlistEntries)
}
