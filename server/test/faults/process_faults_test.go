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
	"passfold/server/test/deployment"
	"passfold/server/test/fakegateway"
)

func TestCrashAfterGatewayApprovalEndsWithOneChargeAndConfirmedBooking(t *testing.T) {
	d := startDeployment(t)
	d.WorkerProcess.Kill()
	customer := d.studio.CreateCustomer()
	hold := customer.CreateHold(d.studio.CreateSession().ID)
	payment := customer.PreparePayment(*hold.OrderID, d.Gateway.NewCard(fakegateway.ApprovedVisa))
	d.SetAfterConfirm(func() { assert.NoError(t, d.APIProcess.SendSignal(syscall.SIGKILL)) })
	_, err := customer.TrySend(http.MethodPost, "/orders/"+hold.OrderID.String()+"/pay", payment)
	require.Error(t, err)
	require.True(t, d.HasRow("orders", "status = 'pending'"))

	d.APIProcess.Start()
	d.WorkerProcess.Start()

	d.WaitForRow("orders", "status = 'paid'")
	customer.BaseURL = d.GetAPIURL()
	assert.Equal(t, api.BookingStatusConfirmed, customer.GetBooking(hold.ID).Status)
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, d.listIntents(*hold.OrderID))
}

func TestShutdownCompletesPaymentInProgress(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	hold := customer.CreateHold(d.studio.CreateSession().ID)
	d.SetAfterConfirm(func() {
		assert.NoError(t, d.APIProcess.SendSignal(syscall.SIGTERM))
		isStopping := func() bool { return strings.Contains(d.APIProcess.ReadOutput(), "API stopping") }
		assert.Eventually(t, isStopping, time.Minute, 50*time.Millisecond)
	})

	customer.PayOrder(*hold.OrderID, d.Gateway.NewCard(fakegateway.ApprovedVisa))

	assert.NoError(t, d.APIProcess.WaitForExit())
}

func TestRestartedWorkerHandlesDeadlineThatPassedMeanwhile(t *testing.T) {
	d := startDeployment(t)
	d.WorkerProcess.Kill()
	customer := d.studio.CreateCustomer()
	expiresAt := time.Now().Add(3 * time.Second)
	d.studio.CreateChargeRequest(customer, apitest.JSON{"expiresAt": expiresAt})
	deployment.WaitUntil(t, "the deadline has passed", func() bool { return time.Now().After(expiresAt) })

	d.WorkerProcess.Start()

	d.WaitForRow("charge_requests", "status = 'expired'")
}
