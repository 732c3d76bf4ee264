package bookings_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func cancelAsStaff(studio *apitest.Business, bookingID uuid.UUID) {
	studio.T.Helper()
	studio.Post("/staff"+getBookingPath(bookingID)+"/cancel", nil).RequireStatus(http.StatusOK)
}

func TestRosterOmitsHoldsAndCancelledBookings(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	customer.CancelBooking(customer.BookSession(session.ID).ID)
	customer.CreateHold(session.ID)
	confirmed := studio.CreateCustomer().BookSession(session.ID)

	assert.Equal(t, []uuid.UUID{confirmed.ID}, listIDs(studio.Client, "/staff/sessions/"+session.ID.String()+"/roster"))
}

func TestRosterShowsTheBookersCustomerIDAndCheckinCode(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	roster := apitest.Get[api.BookingList](studio, "/staff/sessions/"+party.booking.SessionID.String()+"/roster")

	assert.Equal(t, &party.booker.CustomerID, roster.Items[0].CustomerID)
	assert.Equal(t, party.booking.CheckinCode, roster.Items[0].CheckinCode)
}

func TestStaffBookingListOmitsHoldsAndOtherBusinesses(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	studio.CreateCustomer().CreateHold(studio.CreateSession().ID)
	createFullSession(studio.Server.CreateBusiness(), 1)

	assert.Equal(t, []uuid.UUID{session.bookingID}, listIDs(studio.Client, "/staff/bookings"))
}

func TestStaffBookingListFiltersByCustomer(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	createFullSession(studio, 1)

	actual := listIDs(studio.Client, "/staff/bookings?customerId="+session.booker.CustomerID.String())

	assert.Equal(t, []uuid.UUID{session.bookingID}, actual)
}

func TestRepeatedStaffCancellationOfANoShowRestoresItOnce(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	pack := studio.IssuePack(customer, 5)
	booking := customer.BookSession(studio.CreateSession().ID)
	studio.Server.AdvanceClockTo(booking.Session.EndsAt)

	cancelAsStaff(studio, booking.ID)
	cancelAsStaff(studio, booking.ID)

	assert.Equal(t, 5, getCreditsLeft(customer, pack))
}

func TestStaffCancellationOffersTheFreedCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	queued := enqueueCustomer(studio, session.ID, 1)

	cancelAsStaff(studio, session.bookingID)

	assert.Equal(t, api.WaitlistStatusOffered, queued.getEntry().Status)
}
