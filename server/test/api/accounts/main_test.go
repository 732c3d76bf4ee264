// Package accounts_test tests sign-in, profiles, business links, notifications, live events and account deletion.
package accounts_test

import (
	"testing"

	"passfold/server/test/apitest"
	"passfold/server/test/testdb"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
