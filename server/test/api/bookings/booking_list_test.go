package bookings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestUpcomingBookingsAreListedSoonestFirst(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	later := customer.BookSession(studio.CreateSession(newStartsAtField(72 * time.Hour)).ID)
	sooner := customer.BookSession(studio.CreateSession().ID)

	assert.Equal(t, []uuid.UUID{sooner.ID, later.ID}, listIDs(customer.Client, "/bookings"))
}

func TestBookingIsUpcomingWhileItsSessionRuns(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)

	studio.Server.AdvanceClockTo(booking.Session.StartsAt.Add(10 * time.Minute))

	assert.Equal(t, []uuid.UUID{booking.ID}, listIDs(customer.Client, "/bookings?period=upcoming"))
}

func TestPastBookingsAreTheEndedAndCancelledOnesLatestFirst(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	ended := customer.BookSession(studio.CreateSession(newStartsAtField(time.Hour)).ID)
	cancelled := customer.CancelBooking(customer.BookSession(studio.CreateSession().ID).ID)
	customer.BookSession(studio.CreateSession().ID)

	studio.Server.AdvanceClockTo(ended.Session.EndsAt)

	assert.Equal(t, []uuid.UUID{cancelled.ID, ended.ID}, listIDs(customer.Client, "/bookings?period=past"))
}

func TestPastBookingsContinueFromTheCursor(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	older := customer.CancelBooking(customer.BookSession(session.ID).ID)
	customer.CancelBooking(customer.BookSession(session.ID).ID)

	firstPage := apitest.Get[api.BookingList](customer, "/bookings?period=past&limit=1")

	assert.Equal(t, []uuid.UUID{older.ID}, listIDs(customer.Client, "/bookings?period=past&cursor="+*firstPage.NextCursor))
}

func TestHoldsAppearInNoList(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	customer.ReleaseHold(customer.CreateHold(session.ID).ID)
	customer.CreateHold(session.ID)

	for _, path := range []string{"/bookings?period=upcoming", "/bookings?period=past", "/upcoming-bookings", "/orders"} {
		assert.Empty(t, listIDs(customer.Client, path), path)
	}
}

func TestBookingListHasOnlyTheActiveBusiness(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	customer.BookSession(studio.CreateSession().ID)

	clubCustomer := studio.Server.CreateBusiness().LinkUser(customer.User)

	assert.Empty(t, listIDs(clubCustomer.Client, "/bookings"))
}

func TestUpcomingBookingsRouteSpansAllLinkedBusinesses(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	club, customer := studio.Server.CreateBusiness(), studio.CreateCustomer()
	atStudio := customer.BookSession(studio.CreateSession().ID)
	atClub := club.LinkUser(customer.User).BookSession(club.CreateSession(newStartsAtField(time.Hour)).ID)

	assert.Equal(t, []uuid.UUID{atClub.ID, atStudio.ID}, listIDs(customer.User.Client, "/upcoming-bookings"))
}

func TestUpcomingBookingsRouteOmitsABusinessThatTheCompanionHasNotLinked(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	guest := studio.Server.SignIn("sam@example.com")

	studio.CreateCustomer().BookSession(studio.CreateSession().ID, api.Companion{Name: "Sam", Email: &guest.Email})

	assert.Empty(t, listIDs(guest.Client, "/upcoming-bookings"))
}
