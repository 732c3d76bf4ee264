// Package payments_test tests quotes, payments, refunds, the wallet, products and charge requests.
package payments_test

import (
	"testing"

	"passfold/server/test/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
