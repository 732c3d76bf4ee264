package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
)

func TestFreedCapacityIsOfferedToAsManyEntriesAsFit(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 2)
	first, second := enqueueCustomer(studio, session.ID, 1), enqueueCustomer(studio, session.ID, 1)
	third := enqueueCustomer(studio, session.ID, 1)

	session.cancelBooking()

	assert.Equal(t, []api.WaitlistStatus{"offered", "offered", "waiting"}, listEntryStatuses(first, second, third))
}

func TestPartyThatDoesNotFitIsSkippedAndKeepsItsPosition(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 2)
	pair, single := enqueueCustomer(studio, session.ID, 2), enqueueCustomer(studio, session.ID, 1)

	studio.UpdateSession(session.ID, JSON{"capacity": 3})

	assert.Equal(t, []api.WaitlistStatus{"waiting", "offered"}, listEntryStatuses(pair, single))
	assert.Equal(t, 1, pair.getEntry().Position)
}

func TestReleasedHoldIsOffered(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	holder := studio.CreateCustomer()
	hold := holder.CreateHold(studio.CreateSession(JSON{"capacity": 1}).ID)
	queued := enqueueCustomer(studio, hold.SessionID, 1)

	holder.ReleaseHold(hold.ID)

	assert.Equal(t, api.WaitlistStatusOffered, queued.getEntry().Status)
}

func TestExpiredHoldGoesToTheWaitlistBeforeANewBookerWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	hold := studio.CreateCustomer().CreateHold(studio.CreateSession(JSON{"capacity": 1}).ID)
	queued := enqueueCustomer(studio, hold.SessionID, 1)

	studio.Server.Clock.Advance(10 * time.Minute)

	studio.CreateCustomer().TryCreateHold(hold.SessionID).RequireError(http.StatusConflict, "session_full")
	assert.Equal(t, api.WaitlistStatusOffered, queued.getEntry().Status)
}

func TestExpiredCompanionsCapacityIsOffered(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	queued := enqueueCustomer(studio, bookParty(studio, JSON{"capacity": 2}).booking.SessionID, 1)

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, api.WaitlistStatusOffered, queued.getEntry().Status)
}

func TestOfferNoticeGivesTheDeadline(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1)

	notice := getOnlyNotice(offered.Customer, "waitlist")

	assert.Equal(t, "Reformer Pilates on Wed 3 Mar at 09:00 has room for you. Claim it by 09:15.", notice.Body)
	assert.Equal(t, &offered.entry.ID, notice.WaitlistEntryID)
}

func TestOfferHoldsItsCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	offered := createOffer(studio, 1)

	studio.CreateCustomer().TryCreateHold(offered.entry.SessionID).RequireError(http.StatusConflict, "session_full")
}

func TestOfferLastsOfferHoldMin(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1)

	assert.Equal(t, "2027-03-01T09:15:00Z", formatTime(*offered.getEntry().OfferExpiresAt))
}

func TestOfferEndsNoLaterThanTheStart(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1, newStartsAtField(5*time.Minute))

	assert.Equal(t, "2027-03-01T09:05:00Z", formatTime(*offered.getEntry().OfferExpiresAt))
}

func TestExpiredOfferGoesToTheNextEntry(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	first := createOffer(studio, 1)
	second := enqueueCustomer(studio, first.entry.SessionID, 1)

	studio.Server.AdvanceClock(15 * time.Minute)

	assert.Equal(t, []api.WaitlistStatus{"expired", "offered"}, listEntryStatuses(first, second))
}

func TestExpiredOfferFreesItsCapacityWhenNobodyIsWaiting(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	offered := createOffer(studio, 1)

	studio.Server.AdvanceClock(15 * time.Minute)

	assert.Equal(t, 1, studio.GetSession(offered.entry.SessionID).RemainingCapacity)
}

func TestDeclinedOfferGoesToTheNextEntry(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	first := createOffer(studio, 1)
	second := enqueueCustomer(studio, first.entry.SessionID, 1)

	first.leaveWaitlist()

	assert.Equal(t, []api.WaitlistStatus{"left", "offered"}, listEntryStatuses(first, second))
}

func TestClaimedEntryIsNotOfferedAgainWhenItsHoldExpires(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	first := createOffer(studio, 1)
	second := enqueueCustomer(studio, first.entry.SessionID, 1)
	first.claimOffer()

	studio.Server.AdvanceClock(10 * time.Minute)

	assert.Equal(t, []api.WaitlistStatus{"claimed", "offered"}, listEntryStatuses(first, second))
}
