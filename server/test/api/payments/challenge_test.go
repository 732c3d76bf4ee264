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

func TestOpenChallengeLeavesTheOrderPending(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	orderID := holdSession(customer)

	challengeURL := startChallenge(customer, orderID)

	pending := customer.GetOrder(orderID)
	assert.Equal(t, api.OrderStatusPending, pending.Status)
	assert.Equal(t, &challengeURL, pending.ChallengeURL)
}

func TestChallengeURLIsAbsolute(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	assert.Contains(t, startChallenge(customer, holdSession(customer)), customer.BaseURL+"/")
}

func TestChallengePageShowsTheAmount(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)

	page := server.Anonymous.Get(startChallenge(customer, holdSession(customer)))

	assert.Contains(t, string(page.Body), "£15.00")
}

func TestApprovedChallengePaysTheOrder(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	orderID := holdSession(customer)

	customer.AnswerChallenge(startChallenge(customer, orderID), "approve")

	paid := customer.GetOrder(orderID)
	assert.Equal(t, api.OrderStatusPaid, paid.Status)
	assert.Nil(t, paid.ChallengeURL)
}

func TestFailedChallengeIsADeclineThatKeepsTheHold(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	orderID := holdSession(customer)

	customer.AnswerChallenge(startChallenge(customer, orderID), "fail")

	assert.Equal(t, &api.PaymentAttempt{Status: "declined", DeclineReason: new("card verification failed")},
		customer.GetOrder(orderID).LastPaymentAttempt)
	assert.Equal(t, api.BookingStatusPendingPayment, getOrderBooking(customer, orderID).Status)
}

func TestAbandonedChallengeEndsAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)
	startChallenge(customer, orderID)

	server.AdvanceClock(30 * time.Minute)

	assert.Equal(t, api.PaymentAttemptStatusDeclined, customer.GetOrder(orderID).LastPaymentAttempt.Status)
}

func TestPayAfterAnApprovedChallengeChargesNoSecondCard(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)
	secondPayment := customer.PreparePayment(orderID, customer.NewCard(fakegateway.ApprovedVisa))
	customer.AnswerChallenge(startChallenge(customer, orderID), "approve")

	customer.SendPayment(orderID, secondPayment).RequireStatus(http.StatusOK)

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, server.ListIntents(orderID))
}

func TestTopUpDuringAChallengeDoesNotChangeWhatIsTaken(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.AddCredit(customer, 400)
	orderID := holdSession(customer)
	challengeURL := startChallenge(customer, orderID, applyCredit)
	studio.AddCredit(customer, 1000)

	customer.AnswerChallenge(challengeURL, "approve")

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1100}}, server.ListIntents(orderID))
	assert.Equal(t, apitest.GBP(1000), customer.GetWallet().CreditBalance)
}
