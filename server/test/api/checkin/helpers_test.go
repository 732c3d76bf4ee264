package checkin_test

import (
	"testing"

	"github.com/google/uuid"

	"passfold/server/test/apitest"
)

// startStudio starts a server with one business and one customer.
func startStudio(t *testing.T) (*apitest.Business, *apitest.Customer) {
	t.Helper()
	studio := apitest.NewServer(t).CreateBusiness()
	return studio, studio.CreateCustomer()
}

func tryCheckIn(customer *apitest.Customer, bookingID uuid.UUID) *apitest.Response {
	return customer.Post("/checkin", JSON{"bookingId": bookingID})
}
