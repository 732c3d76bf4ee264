package bookings_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// runJobsRepeatedly advances the clock, runs the jobs on two instances at once, and then runs them again.
func runJobsRepeatedly(t *testing.T, server *apitest.Server, duration time.Duration) {
	t.Helper()
	server.Clock.Advance(duration)
	var group sync.WaitGroup
	for _, instance := range []*apitest.Instance{server.Instance, server.StartInstance()} {
		group.Go(func() { assert.NoError(t, instance.App.RunDueJobs(t.Context())) })
	}
	group.Wait()
	server.RunDueJobs()
}

func TestHoldExpiryIsSafeToRunTwice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	studio.CreateCustomer().CreateHold(session.ID)
	studio.Server.AdvanceClock(5 * time.Minute)
	studio.CreateCustomer().CreateHold(session.ID)

	runJobsRepeatedly(t, studio.Server, 5*time.Minute)

	assert.Equal(t, 9, studio.GetSession(session.ID).RemainingCapacity)
}

func TestOfferExpiryIsSafeToRunTwice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	first := createOffer(studio, 1)
	second, third := enqueueCustomer(studio, first.entry.SessionID, 1), enqueueCustomer(studio, first.entry.SessionID, 1)

	runJobsRepeatedly(t, studio.Server, 15*time.Minute)

	assert.Len(t, listNotices(second.Customer, "waitlist"), 1)
	assert.Equal(t, []api.WaitlistStatus{"expired", "offered", "waiting"}, listEntryStatuses(first, second, third))
}

func TestCompanionExpiryIsSafeToRunTwice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	runJobsRepeatedly(t, studio.Server, 24*time.Hour)

	assert.Len(t, listNotices(party.booker, "change"), 1)
	assert.Equal(t, 1, studio.GetSession(party.booking.SessionID).BookedCount)
}

func TestReminderJobIsSafeToRunTwice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	runJobsRepeatedly(t, studio.Server, 46*time.Hour)

	assert.Len(t, listNotices(session.booker, "reminder"), 1)
}
