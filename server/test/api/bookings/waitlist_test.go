package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
)

func TestWaitlistPositionsCountFromOne(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	first, second := enqueueCustomer(studio, session.ID, 1), enqueueCustomer(studio, session.ID, 1)

	assert.Equal(t, []int{1, 2}, []int{first.entry.Position, second.entry.Position})
}

func TestJoiningIsAllowedWhenOnlyPartOfThePartyFits(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"capacity": 2})
	studio.CreateCustomer().BookSession(session.ID)

	assert.Equal(t, api.WaitlistStatusWaiting, studio.CreateCustomer().JoinWaitlist(session.ID, 2).Status)
}

func TestJoiningIsRefusedWhenThePartyFits(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"capacity": 2})

	studio.CreateCustomer().TryJoinWaitlist(session.ID, 2).RequireError(http.StatusConflict, "session_not_full")
}

func TestJoiningIsRefusedWhenThePartyExceedsTheCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	response := studio.CreateCustomer().TryJoinWaitlist(createFullSession(studio, 2).ID, 3)

	response.RequireError(http.StatusUnprocessableEntity, "invalid_party")
}

func TestJoiningIsRefusedWhenThePartyExceedsMaxPartySize(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"capacity": 2, "maxPartySize": 1})
	studio.CreateCustomer().BookSession(session.ID)

	response := studio.CreateCustomer().TryJoinWaitlist(session.ID, 2)

	response.RequireError(http.StatusUnprocessableEntity, "invalid_party")
}

func TestJoiningIsRefusedForAUserWithABooking(t *testing.T) {
	t.Parallel()
	session := createFullSession(startStudio(t), 1)

	session.booker.TryJoinWaitlist(session.ID, 1).RequireError(http.StatusConflict, "already_booked")
}

func TestJoiningIsRefusedForAUserWithAnActiveEntry(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	queued := enqueueCustomer(studio, createFullSession(studio, 1).ID, 1)

	queued.TryJoinWaitlist(queued.entry.SessionID, 1).RequireError(http.StatusConflict, "already_waitlisted")
}

func TestJoiningIsRefusedAtTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	studio.Server.AdvanceClockTo(session.StartsAt)

	studio.CreateCustomer().TryJoinWaitlist(session.ID, 1).RequireError(http.StatusConflict, "session_closed")
}

func TestEntryThatHasLeftHasNoPosition(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	enqueueCustomer(studio, session.ID, 1)
	second := enqueueCustomer(studio, session.ID, 1)

	second.leaveWaitlist()

	assert.Equal(t, api.WaitlistStatusLeft, second.getEntry().Status)
	assert.Equal(t, 0, second.getEntry().Position)
}

func TestLeavingMovesLaterEntriesUp(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	first, second := enqueueCustomer(studio, session.ID, 1), enqueueCustomer(studio, session.ID, 1)

	first.leaveWaitlist()

	assert.Equal(t, 1, second.getEntry().Position)
}

func TestRejoiningGoesToTheEndOfTheQueue(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	first := enqueueCustomer(studio, session.ID, 1)
	enqueueCustomer(studio, session.ID, 1)
	first.leaveWaitlist()

	assert.Equal(t, 2, first.JoinWaitlist(session.ID, 1).Position)
}

func TestWaitingEntryExpiresAtTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	queued := enqueueCustomer(studio, session.ID, 1)
	studio.Server.AdvanceClock(time.Hour)

	studio.Server.AdvanceClockTo(session.StartsAt)

	assert.Equal(t, api.WaitlistStatusExpired, queued.getEntry().Status)
}

func TestWaitlistListsActiveEntriesBySessionStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := enqueueCustomer(studio, createFullSession(studio, 1).ID, 1)
	customer.leaveWaitlist()
	later := customer.JoinWaitlist(createFullSession(studio, 1).ID, 1)
	sooner := customer.JoinWaitlist(createFullSession(studio, 1, newStartsAtField(time.Hour)).ID, 1)

	assert.Equal(t, []uuid.UUID{sooner.ID, later.ID}, listIDs(customer.Client, "/waitlist"))
}

func TestBookingDirectlyEndsAWaitingEntryAsLeft(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"capacity": 2})
	studio.CreateCustomer().BookSession(session.ID)
	queued := enqueueCustomer(studio, session.ID, 2)

	queued.CreateHold(session.ID)

	assert.Equal(t, api.WaitlistStatusLeft, queued.getEntry().Status)
}
