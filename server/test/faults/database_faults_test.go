//go:build faults

package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"passfold/server/test/apitest"
	"passfold/server/test/deployment"
	"passfold/server/test/fakegateway"
)

// dropDatabaseConnections terminates the API's and the worker's connections that match condition,
// and returns their count. It touches no other connection.
func (d *studioDeployment) dropDatabaseConnections(condition string) int64 {
	const terminationTimeoutMs = 5000
	result := d.Server.App.DB.WithContext(d.t.Context()).Exec(
		"SELECT pg_terminate_backend(pid, ?) FROM pg_stat_activity WHERE application_name = ? AND "+condition,
		terminationTimeoutMs, d.Server.Schema.Name)
	assert.NoError(d.t, result.Error)
	return result.RowsAffected
}

func TestConnectionDroppedDuringHoldReturns503AndHoldsNothing(t *testing.T) {
	d := startDeployment(t)
	customer, session := d.studio.CreateCustomer(), d.studio.CreateSession()
	responses := make(chan *apitest.Response, 1)

	// The session's row lock keeps the request inside its transaction until its connection is dropped.
	require.NoError(t, d.Server.App.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec("SELECT FROM sessions FOR UPDATE").Error)
		go func() { responses <- customer.TryCreateHold(session.ID) }()
		deployment.WaitUntil(t, "the request is interrupted", func() bool {
			return d.dropDatabaseConnections("wait_event_type = 'Lock'") > 0
		})
		return nil
	}))

	(<-responses).RequireError(http.StatusServiceUnavailable, "service_unavailable")
	customer.CreateHold(session.ID)
	assert.Equal(t, 9, customer.GetSession(session.ID).RemainingCapacity)
}

func TestConnectionsDroppedAfterGatewayApprovalEndWithOneChargeAndOneEmail(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	hold := customer.CreateHold(d.studio.CreateSession().ID)
	d.SetAfterConfirm(func() { assert.Positive(t, d.dropDatabaseConnections("true")) })

	response := customer.TryPayOrder(*hold.OrderID, d.Gateway.NewCard(fakegateway.ApprovedVisa))

	assert.Contains(t, []int{http.StatusOK, http.StatusServiceUnavailable}, response.Status)
	d.WaitForRow("orders", "status = 'paid'")
	d.WaitForEmptyOutbox()
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, d.listIntents(*hold.OrderID))
	assert.Len(t, d.Server.Fakes.SMTP.ListEmails(customer.User.Email), 1)
}
