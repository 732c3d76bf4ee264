package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestCreateSessionReturnsWhatWasPublished(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	created := studio.CreateSession(JSON{"memberPrice": apitest.GBP(1000), "description": "All levels.", "instructorName": "Maya"})

	assert.Equal(t, api.Session{
		ID: created.ID, BusinessID: studio.ID, Status: "open", Revision: 1,
		Category: "class", Title: "Reformer Pilates", Description: new("All levels."),
		ResourceName: "Studio 2", InstructorName: new("Maya"),
		StartsAt: time.Date(2027, time.March, 3, 9, 0, 0, 0, time.UTC),
		EndsAt:   time.Date(2027, time.March, 3, 10, 0, 0, 0, time.UTC),
		Capacity: 10, RemainingCapacity: 10, MaxPartySize: 4, CancelCutoffHours: 24, WaiverIds: []uuid.UUID{},
		Price: apitest.GBP(1500), MemberPrice: new(apitest.GBP(1000)), PricingUnit: "participant",
	}, studio.GetSession(created.ID))
}

func TestCreateSessionNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	overridesByField := map[string]JSON{
		"title":                {"title": "   "},
		"capacity":             {"capacity": 0},
		"endsAt":               {"endsAt": "2027-03-03T09:00:00Z"},
		"price.currency":       {"price": JSON{"amount": 1500, "currency": "EUR"}},
		"memberPrice.currency": {"memberPrice": JSON{"amount": 1000, "currency": "EUR"}},
	}
	for field, overrides := range overridesByField {
		t.Run(field, func(t *testing.T) {
			t.Parallel()
			studio := startStudio(t)

			studio.Post("/staff/sessions", studio.NewSessionBody(overrides)).RequireInvalidFields(field)
		})
	}
}

func TestCreateSessionRefusesAnotherBusinessesWaiver(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	waiver := studio.Server.CreateBusiness().CreateWaiver()

	response := studio.Post("/staff/sessions", studio.NewSessionBody(JSON{"waiverIds": []uuid.UUID{waiver.ID}}))

	response.RequireInvalidFields("waiverIds")
}

func TestUpdateSessionStoresZeroValues(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"instructorName": "Maya"})

	studio.UpdateSession(session.ID, JSON{"price": apitest.GBP(0), "cancelCutoffHours": 0, "instructorName": ""})

	actual := studio.GetSession(session.ID)
	assert.Equal(t, apitest.GBP(0), actual.Price)
	assert.Equal(t, 0, actual.CancelCutoffHours)
	assert.Nil(t, actual.InstructorName)
}

func TestUpdateSessionRefusesAStartAfterTheStoredEnd(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	response := studio.Patch("/staff/sessions/"+studio.CreateSession().ID.String(), newStartsAtField(72*time.Hour))

	response.RequireInvalidFields("endsAt")
}

func TestCapacityCannotDropBelowBookedAndHeldCount(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	studio.CreateCustomer().BookSession(session.ID)
	studio.CreateCustomer().CreateHold(session.ID)

	response := studio.Patch("/staff/sessions/"+session.ID.String(), JSON{"capacity": 1})

	response.RequireError(http.StatusConflict, "invalid_state")
}

func TestCancelledSessionCannotBeUpdated(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CancelSession(studio.CreateSession().ID)

	response := studio.Patch("/staff/sessions/"+session.ID.String(), JSON{"title": "Barre"})

	response.RequireError(http.StatusConflict, "invalid_state")
}

func TestStaffSessionListHasEveryStatusOfADayLatestFirst(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	cancelled := studio.CancelSession(studio.CreateSession().ID)
	later := studio.CreateSession(newStartsAtField(50 * time.Hour))
	studio.CreateSession(newStartsAtField(72 * time.Hour))

	assert.Equal(t, []uuid.UUID{later.ID, cancelled.ID}, listIDs(studio.Client, "/staff/sessions?date=2027-03-03"))
}
