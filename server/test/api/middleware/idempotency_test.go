package middleware_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/test/apitest"
)

func postCreditWithKey(customer *apitest.Customer, key string, delta int) *apitest.Response {
	return customer.Business.WithHeader("Idempotency-Key", key).Post("/staff/ledger-entries",
		JSON{"customerId": customer.CustomerID, "kind": "credit", "delta": delta, "reason": "Goodwill"})
}

func TestRepeatWithSameKeyReturnsFirstResponse(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	first := postCreditWithKey(customer, "key-1", 500)

	repeat := postCreditWithKey(customer, "key-1", 500)

	repeat.RequireStatus(http.StatusCreated)
	assert.JSONEq(t, string(first.Body), string(repeat.Body))
}

func TestConcurrentRepeatsWithSameKeyCreateOnce(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()

	responses := apitest.SendConcurrently(12, func(int) *apitest.Response { return postCreditWithKey(customer, "key-1", 500) })

	assert.Equal(t, map[int]int{201: 12}, apitest.CountStatuses(responses))
	assert.EqualValues(t, 500, customer.GetWallet().CreditBalance.Amount)
}

func TestSameKeyWithDifferentBodyIsRefused(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	postCreditWithKey(customer, "key-1", 500).RequireStatus(http.StatusCreated)

	postCreditWithKey(customer, "key-1", 900).RequireInvalidFields("Idempotency-Key")
}

func TestFailedRequestDoesNotConsumeKey(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	postCreditWithKey(customer, "key-1", -500).RequireInvalidFields("delta")

	postCreditWithKey(customer, "key-1", 500).RequireStatus(http.StatusCreated)
}

func TestKeysOfDifferentBusinessesAreIndependent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postCreditWithKey(server.CreateBusiness().CreateCustomer(), "key-1", 500).RequireStatus(http.StatusCreated)
	customer := server.CreateBusiness().CreateCustomer()

	postCreditWithKey(customer, "key-1", 900).RequireStatus(http.StatusCreated)

	assert.EqualValues(t, 900, customer.GetWallet().CreditBalance.Amount)
}

func TestAccountDeletionErasesStoredResponsesAboutCustomer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	for _, email := range []string{userEmail, "grace@example.com"} {
		studio.WithHeader("Idempotency-Key", email).Post("/staff/customers", JSON{"email": email, "name": "Name"}).
			RequireStatus(http.StatusCreated)
	}

	server.SignIn(userEmail).DeleteAccount()

	var keys []string
	require.NoError(t, server.App.DB.WithContext(t.Context()).Table("idempotency_keys").Pluck("key", &keys).Error)
	assert.Equal(t, []string{"grace@example.com"}, keys)
}

func TestCleanupJobRunTwiceKeepsKeyYoungerThanThirtyDays(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	postCreditWithKey(customer, "top-up", 500).RequireStatus(http.StatusCreated)
	customer.Business.Server.AdvanceClock(29 * 24 * time.Hour)
	customer.Business.Server.RunDueJobs()

	postCreditWithKey(customer, "top-up", 500).RequireStatus(http.StatusCreated)

	assert.Equal(t, apitest.GBP(500), customer.GetWallet().CreditBalance)
}

func TestKeyExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	postCreditWithKey(customer, "top-up", 500).RequireStatus(http.StatusCreated)
	customer.Business.Server.AdvanceClock(30 * 24 * time.Hour)

	postCreditWithKey(customer, "top-up", 500).RequireStatus(http.StatusCreated)

	assert.Equal(t, apitest.GBP(1000), customer.GetWallet().CreditBalance)
}
