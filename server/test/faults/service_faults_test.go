//go:build faults

package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

func TestEmailIsSentOnceAfterSMTPOutage(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	d.server.Fakes.SMTP.SetUnavailable(true)
	d.bookByCard(customer)
	d.waitForOutboxRetry()

	d.server.Fakes.SMTP.SetUnavailable(false)

	d.waitForEmptyOutbox()
	assert.Len(t, d.server.Fakes.SMTP.ListEmails(customer.User.Email), 1)
}

func TestSMTPOutageDoesNotDelayRefund(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	d.server.Fakes.SMTP.SetUnavailable(true)
	booking := d.bookByCard(customer)

	customer.CancelBooking(booking.ID)

	waitUntil(t, "the card is refunded", func() bool { return d.listIntents(*booking.OrderID)[0].RefundedAmount == 1500 })
}

func TestRefundIsPaidOnceAfterGatewayOutage(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	booking := d.bookByCard(customer)
	d.server.Fakes.Gateway.SetUnavailable(true)
	customer.CancelBooking(booking.ID)
	d.waitForOutboxRetry()

	d.server.Fakes.Gateway.SetUnavailable(false)

	d.waitForEmptyOutbox()
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500, RefundedAmount: 1500}}, d.listIntents(*booking.OrderID))
}

func TestUnansweredChargeCompletesOrderAfterGatewayOutage(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	orderID := *customer.CreateHold(d.studio.CreateSession().ID).OrderID
	d.afterConfirm.Store(new(func() { d.server.Fakes.Gateway.SetUnavailable(true) }))
	response := customer.TryPayOrder(orderID, d.gateway.NewCard(fakegateway.TimeoutCard))
	require.Equal(t, api.OrderStatusPending, apitest.Decode[api.Order](response, http.StatusOK).Status)

	d.server.Fakes.Gateway.SetUnavailable(false)

	waitUntil(t, "the order is paid", func() bool { return d.countRows("orders", "status = 'paid'") == 1 })
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, d.listIntents(orderID))
}

func TestReplacedLogoIsDeletedAfterS3Outage(t *testing.T) {
	d := startDeployment(t)
	d.workerProcess.kill()
	for range 2 {
		d.studio.UploadLogo(d.studio.NewPNG(8, 8)).RequireStatus(http.StatusOK)
	}
	d.server.Fakes.S3.SetUnavailable(true)
	d.workerProcess.start()
	d.waitForOutboxRetry()

	d.server.Fakes.S3.SetUnavailable(false)

	d.waitForEmptyOutbox()
	keys, err := d.server.Fakes.S3.ListKeys()
	require.NoError(t, err)
	assert.Len(t, keys, 1)
}
