// Package middleware_test tests what all routes share: authorization, validation, limits, idempotency and logs.
package middleware_test

import (
	"testing"

	"passfold/server/test/apitest"
	"passfold/server/test/testdb"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
