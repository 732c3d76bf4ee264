package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

func removeGateway(dependencies *app.Dependencies, _ *httpapi.Options) {
	dependencies.PaymentGateway, dependencies.CardTokenURL = nil, ""
}

func TestCardPaymentConfirmsTheBooking(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)

	paid := customer.PayOrder(holdSession(customer))

	assert.Equal(t, api.BookingStatusConfirmed, customer.GetBooking(*paid.BookingID).Status)
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, server.ListIntents(paid.ID))
}

func TestCardPartWithoutACardIsRefused(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	customer.TryPayOrder(holdSession(customer)).RequireInvalidFields("cardToken")
}

func TestMistypedCardNumberGetsNoToken(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	tokenURL := *apitest.Get[api.PaymentConfig](customer, "/payment-config").CardTokenURL

	response := server.Anonymous.Post(tokenURL, JSON{"number": "4242 4242 4242 4241", "expMonth": 12, "expYear": 2030, "cvc": "123"})

	response.RequireInvalidFields("number")
}

func TestUnknownCardTokenIsDeclined(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	response := customer.TryPayOrder(holdSession(customer), JSON{"cardToken": "tok_unknown"})

	response.RequireError(http.StatusPaymentRequired, "card_declined")
}

func TestDeclineGivesTheProvidersReason(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	response := customer.TryPayOrder(holdSession(customer), customer.NewCard(fakegateway.DeclinedCard))

	assert.Equal(t, "insufficient funds", response.RequireError(http.StatusPaymentRequired, "card_declined")["reason"])
}

func TestDeclineKeepsTheHoldUntilItsOriginalDeadline(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)
	server.AdvanceClock(4 * time.Minute)

	customer.TryPayOrder(orderID, customer.NewCard(fakegateway.DeclinedCard)).RequireStatus(http.StatusPaymentRequired)

	hold := getOrderBooking(customer, orderID)
	assert.Equal(t, api.BookingStatusPendingPayment, hold.Status)
	assert.Equal(t, 10*time.Minute, hold.HoldExpiresAt.Sub(apitest.StartTime))
}

func TestDeclineTakesNothingFromTheWallet(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.AddCredit(customer, 400)
	voucher := studio.IssueVoucher(500)
	expected := customer.GetWallet()

	customer.TryPayOrder(holdSession(customer), useVoucher(voucher), applyCredit, customer.NewCard(fakegateway.DeclinedCard)).
		RequireStatus(http.StatusPaymentRequired)

	assert.Equal(t, expected, customer.GetWallet())
	assert.Len(t, listLedgerEntries(customer), 1)
}

func TestSecondCardIsChargedOnceAfterADecline(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)
	customer.TryPayOrder(orderID, customer.NewCard(fakegateway.DeclinedCard)).RequireStatus(http.StatusPaymentRequired)

	customer.PayOrder(orderID, customer.NewCard(fakegateway.ApprovedMastercard))

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}, {Status: "declined", Amount: 1500}},
		server.ListIntents(orderID))
}

func TestPaymentConfigHasNoTokenURLWithoutAGateway(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t, removeGateway)

	assert.Nil(t, apitest.Get[api.PaymentConfig](customer, "/payment-config").CardTokenURL)
}

func TestCardPaymentIsUnavailableWithoutAGateway(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t, removeGateway)

	response := customer.TryPayOrder(holdSession(customer), JSON{"cardToken": "tok_1"})

	response.RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestCreditPaysWithoutAGateway(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t, removeGateway)
	studio.AddCredit(customer, 1500)

	paid := apitest.Decode[api.Order](customer.TryPayOrder(holdSession(customer), applyCredit), http.StatusOK)

	assert.Equal(t, api.OrderStatusPaid, paid.Status)
}
