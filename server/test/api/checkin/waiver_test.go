package checkin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestRevisingWaiverPublishesNextVersion(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)

	studio.ReviseWaiver(studio.CreateWaiver(), JSON{"body": "Bring water."})

	actual := apitest.Get[api.WaiverList](customer, "/waivers").Items
	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].Version)
	assert.Equal(t, "Bring water.", actual[0].Body)
}

func TestWaiverRefusesRepeatedFieldKey(t *testing.T) {
	t.Parallel()
	studio, _ := startStudio(t)
	field := JSON{"key": "notes", "label": "Notes", "type": "text", "required": false}

	response := studio.Post("/staff/waivers", apitest.NewWaiverBody(JSON{"fields": []JSON{field, field}}))

	response.RequireInvalidFields("fields.1.key")
}

func TestWaiverRefusesChoiceWithoutOptions(t *testing.T) {
	t.Parallel()
	studio, _ := startStudio(t)
	field := JSON{"key": "level", "label": "Level", "type": "choice", "required": true}

	response := studio.Post("/staff/waivers", apitest.NewWaiverBody(JSON{"fields": []JSON{field}}))

	response.RequireInvalidFields("fields.0.options")
}

func TestWaiverWithoutFieldsCanBeSigned(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver(JSON{"fields": []JSON{}})

	assert.Equal(t, 1, customer.SignWaiver(waiver).Version)
}

func TestWaiverListShowsOutdatedSignedVersion(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver()
	customer.SignWaiver(waiver)

	studio.ReviseWaiver(waiver)

	assert.Equal(t, new(1), apitest.Get[api.WaiverList](customer, "/waivers").Items[0].SignedVersion)
}

func TestWaiverListIgnoresOtherUsersSignatures(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)

	studio.CreateCustomer().SignWaiver(studio.CreateWaiver())

	assert.Nil(t, apitest.Get[api.WaiverList](customer, "/waivers").Items[0].SignedVersion)
}

func TestRosterShowsWaiverStatusOfEachCompanion(t *testing.T) {
	t.Parallel()
	studio, booker := startStudio(t)
	session, waiver := studio.CreateSessionWithWaiver()
	companion := studio.CreateCustomer()
	booker.BookSession(session.ID, companion.ToGuest(), api.Companion{Name: "Jo Park"})

	companion.SignWaiver(waiver)

	participants := apitest.Get[api.BookingList](studio, "/staff/sessions/"+session.ID.String()+"/roster").Items[0].Participants
	assert.True(t, (*participants[1].Waivers)[0].IsSigned)
	assert.False(t, (*participants[2].Waivers)[0].IsSigned)
}
