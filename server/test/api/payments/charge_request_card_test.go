package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

var byCard = JSON{"method": "card"}

func TestCardChargeUsesThePreselectedCardAndNoCredit(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	payAndSaveCard(customer, fakegateway.ApprovedVisa)
	studio.AddCredit(customer, 400)

	approved := decodeChargeRequest(approveCharge(customer, studio.CreateChargeRequest(customer, byCard)))

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 2000}}, server.ListIntents(*approved.OrderID))
}

func TestCardChargeWithoutACardIsRefused(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)

	approveCharge(customer, studio.CreateChargeRequest(customer, byCard)).RequireInvalidFields("cardToken")
}

func TestDeclinedCardLeavesTheRequestPending(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	request := studio.CreateChargeRequest(customer, byCard)

	approveCharge(customer, request, customer.NewCard(fakegateway.DeclinedCard)).
		RequireError(http.StatusPaymentRequired, "card_declined")

	assert.Equal(t, api.ChargeRequestStatusPending, getChargeRequest(customer, request).Status)
}

// startChargeChallenge approves a new request with the 3-D Secure card.
func startChargeChallenge(customer *apitest.Customer) api.ChargeRequest {
	request := customer.Business.CreateChargeRequest(customer, byCard, JSON{"expiresAt": apitest.StartTime.Add(5 * time.Minute)})
	return decodeChargeRequest(approveCharge(customer, request, customer.NewCard(fakegateway.ChallengeCard)))
}

func TestRequestIsApprovedOnceItsChallengeIs(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	request := startChargeChallenge(customer)
	require.Equal(t, api.ChargeRequestStatusPending, request.Status)

	customer.AnswerChallenge(*request.ChallengeURL, "approve")

	assert.Equal(t, api.ChargeRequestStatusApproved, getChargeRequest(customer, request).Status)
}

func TestChargeForARequestDeclinedDuringItsChallengeIsRefunded(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	request := startChargeChallenge(customer)
	declineCharge(customer, request).RequireStatus(http.StatusOK)

	customer.AnswerChallenge(*request.ChallengeURL, "approve")

	assert.EqualValues(t, 2000, server.ListIntents(*request.OrderID)[0].RefundedAmount)
}

func TestChargeForARequestThatExpiredDuringItsChallengeIsRefunded(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	request := startChargeChallenge(customer)
	server.Clock.Advance(5 * time.Minute)

	customer.AnswerChallenge(*request.ChallengeURL, "approve")

	assert.EqualValues(t, 2000, server.ListIntents(*request.OrderID)[0].RefundedAmount)
}

func TestExpiryFailsTheRequestsOrder(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	request := startChargeChallenge(customer)

	server.AdvanceClock(5 * time.Minute)

	assert.Equal(t, api.OrderStatusFailed, customer.GetOrder(*request.OrderID).Status)
}

func TestRequestsOrderCannotBePaidThroughCheckout(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	request := startChargeChallenge(customer)

	customer.SendPayment(*request.OrderID, JSON{"quoteHash": ""}).RequireError(http.StatusConflict, "invalid_state")
}
