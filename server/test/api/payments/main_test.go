// Package payments_test tests quotes, payments, refunds, the wallet, products and charge requests.
package payments_test

import (
	"testing"

	"passfold/server/test/apitest"
	"passfold/server/test/testdb"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
