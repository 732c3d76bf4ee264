package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

func TestPayWithPackTakesOneCredit(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5)

	paid := customer.PayOrder(holdSession(customer))

	assert.Equal(t, apitest.GBP(0), paid.Total)
	assert.Equal(t, 4, *customer.GetEntitlement(pack.ID).CreditsLeft)
}

func TestPayWithPackThatCoversCompanionsTakesACreditForEachLine(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5, JSON{"coversCompanions": true})

	customer.PayOrder(*customer.CreateHold(studio.CreateSession().ID, api.Companion{Name: "Sam Reed"}).OrderID)

	assert.Equal(t, 3, *customer.GetEntitlement(pack.ID).CreditsLeft)
}

func TestPayWithPreferPassKeepsThePackCredit(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5)
	pass := studio.IssuePass(customer)

	paid := customer.PayOrder(holdSession(customer), JSON{"preferPass": true})

	assert.Equal(t, &pass.ID, paid.Lines[0].CoveredBy)
	assert.Equal(t, 5, *customer.GetEntitlement(pack.ID).CreditsLeft)
}

func TestPayTakesVoucherThenCreditThenCard(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(500)
	studio.AddCredit(customer, 400)

	paid := customer.PayOrder(holdSession(customer), useVoucher(voucher), applyCredit)

	assert.Zero(t, customer.GetEntitlement(voucher.ID).ValueLeft.Amount)
	assert.Zero(t, customer.GetWallet().CreditBalance.Amount)
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 600}}, server.ListIntents(paid.ID))
}

func TestVoucherAboveThePriceConfirmsWithoutTheGateway(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(2000)
	orderID := holdSession(customer)

	paid := apitest.Decode[api.Order](customer.TryPayOrder(orderID, useVoucher(voucher)), http.StatusOK)

	assert.NotNil(t, paid.ReceiptNo)
	assert.Equal(t, api.BookingStatusConfirmed, getOrderBooking(customer, orderID).Status)
	assert.Equal(t, apitest.GBP(500), *customer.GetEntitlement(voucher.ID).ValueLeft)
	assert.Empty(t, server.ListIntents(orderID))
}

func TestVoucherQuotedForTwoOrdersPaysOnlyOne(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(1500)
	secondOrderID := holdSession(customer)
	secondPayment := customer.PreparePayment(secondOrderID, useVoucher(voucher), customer.NewCard(fakegateway.ApprovedVisa))
	customer.PayOrder(holdSession(customer), useVoucher(voucher))

	response := customer.SendPayment(secondOrderID, secondPayment)

	assert.Equal(t, "spent", getVoucherProblem(response))
	assert.Empty(t, server.ListIntents(secondOrderID))
}

func TestPayAfterTheQuotedCreditWasUsedChargesNoCard(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssuePack(customer, 1)
	orderID := holdSession(customer)
	stalePayment := customer.PreparePayment(orderID, customer.NewCard(fakegateway.ApprovedVisa))
	customer.PayOrder(holdSession(customer))

	customer.SendPayment(orderID, stalePayment).RequireError(http.StatusConflict, "price_changed")

	assert.Empty(t, server.ListIntents(orderID))
}

func TestPayWithOtherOptionsThanQuotedTakesNothing(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.AddCredit(customer, 1500)
	orderID := holdSession(customer)

	response := customer.SendPayment(orderID, apitest.MergeJSON(customer.PreparePayment(orderID), applyCredit))

	response.RequireError(http.StatusConflict, "price_changed")
	assert.Equal(t, apitest.GBP(1500), customer.GetWallet().CreditBalance)
}

func TestPayAfterTheHoldExpiredChargesNoCard(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)
	body := customer.PreparePayment(orderID, customer.NewCard(fakegateway.ApprovedVisa))
	server.Clock.Advance(10 * time.Minute)

	customer.SendPayment(orderID, body).RequireError(http.StatusConflict, "hold_expired")

	assert.Empty(t, server.ListIntents(orderID))
}

func TestRepeatedPayReturnsTheSameOrderAndTakesNothingMore(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.AddCredit(customer, 400)
	orderID := holdSession(customer)
	card := customer.NewCard(fakegateway.ApprovedVisa)
	body := customer.PreparePayment(orderID, useVoucher(studio.IssueVoucher(500)), applyCredit, card)
	expected := apitest.Decode[api.Order](customer.SendPayment(orderID, body), http.StatusOK)

	actual := apitest.Decode[api.Order](customer.SendPayment(orderID, body), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Len(t, server.ListIntents(orderID), 1)
}

func TestPayOfACancelledBookingIsRefused(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	orderID := holdSession(customer)
	body := customer.PreparePayment(orderID, customer.NewCard(fakegateway.ApprovedVisa))
	customer.CancelBooking(*customer.PayOrder(orderID).BookingID)

	customer.SendPayment(orderID, body).RequireError(http.StatusConflict, "booking_cancelled")
}

func TestPayOfAnotherUsersOrderIsForbidden(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	orderID := holdSession(customer)
	body := customer.PreparePayment(orderID, customer.NewCard(fakegateway.ApprovedVisa))

	studio.CreateCustomer().SendPayment(orderID, body).RequireError(http.StatusForbidden, "forbidden")
}
