//go:build faults

package faults_test

import (
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

func TestCrashAfterGatewayApprovalEndsWithOneChargeAndConfirmedBooking(t *testing.T) {
	d := startDeployment(t)
	d.workerProcess.kill()
	customer := d.studio.CreateCustomer()
	hold := customer.CreateHold(d.studio.CreateSession().ID)
	payment := customer.PreparePayment(*hold.OrderID, d.gateway.NewCard(fakegateway.ApprovedVisa))
	crashingProcess := d.apiProcess.command.Process
	d.afterConfirm.Store(new(func() { assert.NoError(t, crashingProcess.Kill()) }))
	_, err := customer.TrySend(http.MethodPost, "/orders/"+hold.OrderID.String()+"/pay", payment)
	require.Error(t, err)
	require.EqualValues(t, 1, d.countRows("orders", "status = 'pending'"))

	d.apiProcess.start()
	d.workerProcess.start()

	waitUntil(t, "the worker completes the order", func() bool { return d.countRows("orders", "status = 'paid'") == 1 })
	customer.BaseURL = "http://" + d.getAPIAddress()
	assert.Equal(t, api.BookingStatusConfirmed, customer.GetBooking(hold.ID).Status)
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, d.listIntents(*hold.OrderID))
}

func TestShutdownCompletesPaymentInProgress(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	hold := customer.CreateHold(d.studio.CreateSession().ID)
	d.afterConfirm.Store(new(func() {
		assert.NoError(t, d.apiProcess.command.Process.Signal(syscall.SIGTERM))
		isStopping := func() bool { return strings.Contains(readOutput(d.apiProcess.outputPath), "API stopping") }
		assert.Eventually(t, isStopping, recoveryTimeout, pollInterval)
	}))

	customer.PayOrder(*hold.OrderID, d.gateway.NewCard(fakegateway.ApprovedVisa))

	assert.NoError(t, d.apiProcess.command.Wait())
}

func TestRestartedWorkerHandlesDeadlineThatPassedMeanwhile(t *testing.T) {
	d := startDeployment(t)
	d.workerProcess.kill()
	customer := d.studio.CreateCustomer()
	expiresAt := time.Now().Add(3 * time.Second)
	d.studio.CreateChargeRequest(customer, apitest.JSON{"expiresAt": expiresAt})
	waitUntil(t, "the deadline has passed", func() bool { return time.Now().After(expiresAt) })

	d.workerProcess.start()

	waitUntil(t, "the request expires", func() bool { return d.countRows("charge_requests", "status = 'expired'") == 1 })
}
