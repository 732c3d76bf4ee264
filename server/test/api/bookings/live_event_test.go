package bookings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
)

func TestHoldPublishesAvailabilityThroughAnotherInstance(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	connection := studio.CreateCustomer().WithInstance(studio.Server.StartInstance()).OpenLiveConnection()

	studio.CreateCustomer().CreateHold(session.ID)

	assert.Equal(t, api.LiveEvent{
		Type: "availability", BusinessID: &studio.ID, SessionID: &session.ID,
		RemainingCapacity: new(9), BookedCount: new(0), Revision: new(2),
	}, connection.WaitForEvent("availability"))
}

func TestCapacityChangePublishesAvailabilityWithTheSessionsRevision(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	connection := studio.CreateCustomer().OpenLiveConnection()

	updated := studio.UpdateSession(session.ID, JSON{"capacity": 12})

	event := connection.WaitForEvent("availability")
	assert.Equal(t, new(12), event.RemainingCapacity)
	assert.Equal(t, &updated.Revision, event.Revision)
}

func TestNewSessionPublishesAScheduleEvent(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	connection := studio.CreateCustomer().OpenLiveConnection()

	session := studio.CreateSession()

	assert.Equal(t, &session.ID, connection.WaitForEvent("schedule").SessionID)
}

func TestConfirmationPublishesABookingEventToACompanion(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, guest := studio.CreateSession(), studio.CreateCustomer()
	connection := guest.OpenLiveConnection()

	studio.CreateCustomer().BookSession(session.ID, guest.ToGuest())

	assert.Equal(t, &session.ID, connection.WaitForEvent("booking").SessionID)
}

func TestLeavingPublishesAWaitlistEventToLaterEntries(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	first, second := enqueueCustomer(studio, session.ID, 1), studio.CreateCustomer()
	connection := second.OpenLiveConnection()
	second.JoinWaitlist(session.ID, 1)
	connection.WaitForEvent("waitlist")

	first.leaveWaitlist()

	assert.Equal(t, &session.ID, connection.WaitForEvent("waitlist").SessionID)
}
