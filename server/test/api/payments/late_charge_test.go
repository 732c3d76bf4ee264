package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestChargeIsRefundedInFullWhenTheOrderCanNoLongerComplete(t *testing.T) {
	cases := map[string]func(customer *apitest.Customer, hold api.Booking){
		"hold expired": func(customer *apitest.Customer, _ api.Booking) {
			customer.Business.Server.Clock.Advance(10 * time.Minute)
		},
		"hold released": func(customer *apitest.Customer, hold api.Booking) {
			customer.ReleaseHold(hold.ID)
		},
		"session cancelled": func(customer *apitest.Customer, hold api.Booking) {
			customer.Business.CancelSession(hold.SessionID)
		},
		"order paid with another card": func(customer *apitest.Customer, hold api.Booking) {
			customer.PayOrder(*hold.OrderID)
		},
		"credit spent elsewhere": func(customer *apitest.Customer, _ api.Booking) {
			customer.PayOrder(holdSession(customer), applyCredit)
		},
		"account deleted": func(customer *apitest.Customer, _ api.Booking) {
			customer.DeleteAccount()
		},
	}
	for name, interruptPayment := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, studio, customer := startStudio(t)
			studio.AddCredit(customer, 400)
			hold := customer.CreateHold(studio.CreateSession().ID)
			challengeURL := startChallenge(customer, *hold.OrderID, applyCredit)
			interruptPayment(customer, hold)

			customer.AnswerChallenge(challengeURL, "approve")

			assert.Contains(t, server.ListIntents(*hold.OrderID), apitest.Intent{Status: "succeeded", Amount: 1100, RefundedAmount: 1100})
		})
	}
}

func TestUserIsNotifiedOnceOfARefundedCharge(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)
	challengeURL := startChallenge(customer, orderID)
	server.AdvanceClock(10 * time.Minute)

	customer.AnswerChallenge(challengeURL, "approve")
	server.RunDueJobs()
	server.RunDueJobs()

	assert.Equal(t, api.PaymentAttemptStatusRefunded, customer.GetOrder(orderID).LastPaymentAttempt.Status)
	notices := findNotifications(customer, "Payment refunded")
	require.Len(t, notices, 1)
	assert.Contains(t, notices[0].Body, "£15.00 to your card ending 3220")
}

func TestChargeWhoseVoucherWasTakenLeavesThePackUntouched(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5)
	voucher := studio.IssueVoucher(500)
	orderID := *customer.CreateHold(studio.CreateSession().ID, api.Companion{Name: "Sam Reed"}).OrderID
	challengeURL := startChallenge(customer, orderID, useVoucher(voucher))
	addVoucher(studio.CreateCustomer(), *voucher.Code).RequireStatus(http.StatusOK)

	customer.AnswerChallenge(challengeURL, "approve")

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1000, RefundedAmount: 1000}}, server.ListIntents(orderID))
	assert.Equal(t, 5, *customer.GetEntitlement(pack.ID).CreditsLeft)
}

func TestChargeAtARevokedMemberRateIsRefunded(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	membership := studio.IssueMembership(customer)
	orderID := holdSession(customer, JSON{"memberPrice": apitest.GBP(1000)})
	challengeURL := startChallenge(customer, orderID)
	revokeEntitlement(studio, membership)

	customer.AnswerChallenge(challengeURL, "approve")

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1000, RefundedAmount: 1000}}, server.ListIntents(orderID))
}

func TestChargeThatIncludesAGuestWhoHasSinceLeftIsRefunded(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	guest := studio.CreateCustomer()
	orderID := *customer.CreateHold(studio.CreateSession().ID, guest.ToGuest()).OrderID
	challengeURL := startChallenge(customer, orderID)
	guest.DeleteAccount()

	customer.AnswerChallenge(challengeURL, "approve")

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 3000, RefundedAmount: 3000}}, server.ListIntents(orderID))
}
