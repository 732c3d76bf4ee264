//go:build faults

// Package faults_test runs the production binary with a real Redis, breaks one dependency at a time,
// and checks that nothing is lost or doubled. It needs redis-server on PATH.
package faults_test

import (
	"testing"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/deployment"
	"passfold/server/test/fakegateway"
	"passfold/server/test/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

// studioDeployment is a deployment with one business.
type studioDeployment struct {
	*deployment.Deployment
	t      *testing.T
	studio *apitest.Business
}

func startDeployment(t *testing.T) *studioDeployment {
	t.Helper()
	started := deployment.Start(t)
	return &studioDeployment{Deployment: started, t: t, studio: started.Server.CreateBusiness()}
}

// bookByCard books a new session at 15.00.
func (d *studioDeployment) bookByCard(customer *apitest.Customer) api.Booking {
	d.t.Helper()
	hold := customer.CreateHold(d.studio.CreateSession().ID)
	customer.PayOrder(*hold.OrderID, d.Gateway.NewCard(fakegateway.ApprovedVisa))
	return customer.GetBooking(hold.ID)
}

func (d *studioDeployment) listIntents(orderID uuid.UUID) []apitest.Intent {
	d.t.Helper()
	path := fakegateway.BasePath + "/intents?orderId=" + orderID.String()
	return apitest.Get[struct{ Items []apitest.Intent }](d.Gateway, path).Items
}

func (d *studioDeployment) waitForOutboxRetry() {
	d.t.Helper()
	d.WaitForRow("outbox_messages", "attempt_count > 1")
}
