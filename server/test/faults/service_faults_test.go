//go:build faults

package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/deployment"
	"passfold/server/test/fakegateway"
)

func TestEmailIsSentOnceAfterSMTPOutage(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	d.Server.Fakes.SMTP.SetUnavailable(true)
	d.bookByCard(customer)
	d.waitForOutboxRetry()

	d.Server.Fakes.SMTP.SetUnavailable(false)

	d.WaitForEmptyOutbox()
	assert.Len(t, d.Server.Fakes.SMTP.ListEmails(customer.User.Email), 1)
}

func TestSMTPOutageDoesNotDelayRefund(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	d.Server.Fakes.SMTP.SetUnavailable(true)
	booking := d.bookByCard(customer)

	customer.CancelBooking(booking.ID)

	deployment.WaitUntil(t, "the card is refunded", func() bool { return d.listIntents(*booking.OrderID)[0].RefundedAmount == 1500 })
}

func TestRefundIsPaidOnceAfterGatewayOutage(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	booking := d.bookByCard(customer)
	d.Server.Fakes.Gateway.SetUnavailable(true)
	customer.CancelBooking(booking.ID)
	d.waitForOutboxRetry()

	d.Server.Fakes.Gateway.SetUnavailable(false)

	d.WaitForEmptyOutbox()
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500, RefundedAmount: 1500}}, d.listIntents(*booking.OrderID))
}

func TestUnansweredChargeCompletesOrderAfterGatewayOutage(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	orderID := *customer.CreateHold(d.studio.CreateSession().ID).OrderID
	d.SetAfterConfirm(func() { d.Server.Fakes.Gateway.SetUnavailable(true) })
	response := customer.TryPayOrder(orderID, d.Gateway.NewCard(fakegateway.TimeoutCard))
	require.Equal(t, api.OrderStatusPending, apitest.Decode[api.Order](response, http.StatusOK).Status)

	d.Server.Fakes.Gateway.SetUnavailable(false)

	d.WaitForRow("orders", "status = 'paid'")
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, d.listIntents(orderID))
}

func TestReplacedLogoIsDeletedAfterS3Outage(t *testing.T) {
	d := startDeployment(t)
	d.WorkerProcess.Kill()
	for range 2 {
		d.studio.UploadLogo(d.studio.NewPNG(8, 8)).RequireStatus(http.StatusOK)
	}
	d.Server.Fakes.S3.SetUnavailable(true)
	d.WorkerProcess.Start()
	d.waitForOutboxRetry()

	d.Server.Fakes.S3.SetUnavailable(false)

	d.WaitForEmptyOutbox()
	keys, err := d.Server.Fakes.S3.ListKeys()
	require.NoError(t, err)
	assert.Len(t, keys, 1)
}
