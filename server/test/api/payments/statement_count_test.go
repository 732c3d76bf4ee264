package payments_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/test/apitest"
)

// addRowToEveryList creates an entitlement, a ledger entry, a product, a charge request and an order.
func addRowToEveryList(customer *apitest.Customer) {
	customer.Business.IssuePack(customer, 1)
	customer.Business.CreateProduct()
	requestCredit(customer)
	customer.PayOrder(holdSession(customer))
}

func TestStatementCountOfAListDoesNotGrowWithItsRows(t *testing.T) {
	paths := []string{
		"/wallet", "/wallet/ledger-entries", "/products", "/charge-requests", "/orders",
		"/staff/entitlements", "/staff/ledger-entries", "/staff/charge-requests", "/staff/orders",
	}
	for _, path := range paths {
		t.Run(path, func(t *testing.T) {
			var counter apitest.StatementCounter
			t.Parallel()
			_, studio, customer := startStudio(t, counter.Attach)
			client := customer.Client
			if strings.HasPrefix(path, "/staff/") {
				client = studio.Client
			}
			readList := func() { client.Get(path).RequireStatus(http.StatusOK) }
			addRowToEveryList(customer)
			expected := counter.CountDuring(readList)
			require.Positive(t, expected)

			addRowToEveryList(customer)

			assert.Equal(t, expected, counter.CountDuring(readList))
		})
	}
}
