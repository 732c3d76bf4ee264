package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestClaimStartsATenMinuteHold(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	offered := createOffer(studio, 1)
	studio.Server.AdvanceClock(14 * time.Minute)

	hold := offered.claimOffer()

	assert.Equal(t, "2027-03-01T09:24:00Z", formatTime(*hold.HoldExpiresAt))
}

func TestClaimAcceptsAPartyOfPartySize(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 2)

	response := offered.tryClaimOffer(JSON{"companions": []api.Companion{guestWithoutEmail}})

	assert.Len(t, apitest.Decode[api.Booking](response, http.StatusCreated).Participants, 2)
}

func TestClaimForALargerPartyIsRefusedAndKeepsTheOffer(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1)

	response := offered.tryClaimOffer(JSON{"companions": []api.Companion{guestWithoutEmail}})

	response.RequireError(http.StatusUnprocessableEntity, "invalid_party")
	assert.Equal(t, api.WaitlistStatusOffered, offered.getEntry().Status)
}

func TestClaimForASmallerPartyOffersTheRemainder(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	first := createOffer(studio, 2)
	second := enqueueCustomer(studio, first.entry.SessionID, 1)

	first.claimOffer()

	assert.Equal(t, api.WaitlistStatusOffered, second.getEntry().Status)
}

func TestRepeatedClaimReturnsTheSameHold(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1)
	hold := offered.claimOffer()

	assert.Equal(t, hold, offered.claimOffer())
}

func TestClaimIsRefusedAfterItsHoldHasEnded(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1)
	offered.ReleaseHold(offered.claimOffer().ID)

	offered.tryClaimOffer(nil).RequireError(http.StatusConflict, "offer_expired")
}

func TestClaimIsRefusedAtTheDeadlineWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	offered := createOffer(studio, 1)

	studio.Server.Clock.Advance(15 * time.Minute)

	offered.tryClaimOffer(nil).RequireError(http.StatusConflict, "offer_expired")
}

func TestClaimIsRefusedWithoutAnOffer(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	queued := enqueueCustomer(studio, createFullSession(studio, 1).ID, 1)

	queued.tryClaimOffer(nil).RequireError(http.StatusConflict, "invalid_state")
}

func TestBookingDirectlyClaimsTheOffer(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1)

	hold := offered.CreateHold(offered.entry.SessionID)

	assert.Equal(t, api.WaitlistStatusClaimed, offered.getEntry().Status)
	assert.Equal(t, &hold.ID, offered.getEntry().BookingID)
}
