package visits_test

import (
	"testing"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

// startStudio starts a server with one business and one customer.
func startStudio(t *testing.T) (*apitest.Business, *apitest.Customer) {
	t.Helper()
	studio := apitest.NewServer(t).CreateBusiness()
	return studio, studio.CreateCustomer()
}

// createSessionWithWaiver publishes a new waiver and a session that requires it.
func createSessionWithWaiver(studio *apitest.Business) (api.Session, api.Waiver) {
	waiver := studio.CreateWaiver()
	return studio.CreateSession(apitest.JSON{"waiverIds": []uuid.UUID{waiver.ID}}), waiver
}

func tryCheckIn(customer *apitest.Customer, bookingID uuid.UUID) *apitest.Response {
	return customer.Post("/checkin", apitest.JSON{"bookingId": bookingID})
}

func createFullSession(studio *apitest.Business) api.Session {
	session := studio.CreateSession(apitest.JSON{"capacity": 1, "maxPartySize": 1})
	studio.CreateCustomer().BookSession(session.ID)
	return session
}
