package payments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func sendLedgerEntry(customer *apitest.Customer, kind string, delta int64) *apitest.Response {
	body := JSON{"customerId": customer.CustomerID, "kind": kind, "delta": delta, "reason": "Correction"}
	return customer.Business.Post("/staff/ledger-entries", body)
}

func TestStatementPagesNewestFirstWithRunningBalances(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.AddCredit(customer, 4400)
	studio.AddCredit(customer, 600)

	firstPage := apitest.Get[api.LedgerEntryList](customer, "/wallet/ledger-entries?limit=1")
	secondPage := apitest.Get[api.LedgerEntryList](customer, "/wallet/ledger-entries?limit=1&cursor="+*firstPage.NextCursor)

	assert.EqualValues(t, 5000, firstPage.Items[0].BalanceAfter)
	assert.EqualValues(t, 4400, secondPage.Items[0].BalanceAfter)
}

func TestStatementFiltersByKind(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.AddCredit(customer, 4400)
	sendLedgerEntry(customer, "points", 340).RequireStatus(http.StatusCreated)

	entries := apitest.Get[api.LedgerEntryList](customer, "/wallet/ledger-entries?kind=points").Items

	require.Len(t, entries, 1)
	assert.EqualValues(t, 340, entries[0].BalanceAfter)
}

func TestStaffCanAddAndRemovePoints(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	sendLedgerEntry(customer, "points", 340).RequireStatus(http.StatusCreated)
	sendLedgerEntry(customer, "points", -40).RequireStatus(http.StatusCreated)

	assert.EqualValues(t, 300, customer.GetWallet().PointsBalance)
}

func TestPointsCannotGoBelowZero(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	sendLedgerEntry(customer, "points", 40).RequireStatus(http.StatusCreated)

	sendLedgerEntry(customer, "points", -41).RequireError(http.StatusUnprocessableEntity, "insufficient_credit")
}

func TestPointsAreNotAPaymentMethod(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	sendLedgerEntry(customer, "points", 5000).RequireStatus(http.StatusCreated)

	quote := customer.QuoteOrder(holdSession(customer), applyCredit)

	assert.Equal(t, []api.Payment{{Method: "card", Amount: apitest.GBP(1500)}}, quote.Payments)
}

func TestInvalidCreditDeltaChangesNoBalance(t *testing.T) {
	for name, delta := range map[string]int64{"negative": -100, "zero": 0, "overflowing": 1 << 62} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, studio, customer := startStudio(t)
			studio.AddCredit(customer, 4400)

			sendLedgerEntry(customer, "credit", delta).RequireInvalidFields("delta")

			assert.Equal(t, apitest.GBP(4400), customer.GetWallet().CreditBalance)
		})
	}
}

func TestTopUpRepeatedWithItsIdempotencyKeyIsAddedOnce(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.Client = studio.WithHeader("Idempotency-Key", "top-up-1")

	studio.AddCredit(customer, 4400)
	studio.AddCredit(customer, 4400)

	assert.Equal(t, apitest.GBP(4400), customer.GetWallet().CreditBalance)
}

func TestTopUpByAnotherBusinessIsForbidden(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	body := JSON{"customerId": customer.CustomerID, "kind": "credit", "delta": 100, "reason": "Top-up"}

	server.CreateBusiness().Post("/staff/ledger-entries", body).RequireError(http.StatusForbidden, "forbidden")
}

func TestStaffLedgerFiltersByCustomer(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	expected := studio.AddCredit(customer, 4400)
	studio.AddCredit(studio.CreateCustomer(), 600)

	entries := apitest.Get[api.LedgerEntryList](studio, "/staff/ledger-entries?customerId="+customer.CustomerID.String()).Items

	assert.Equal(t, []api.LedgerEntry{expected}, entries)
}
