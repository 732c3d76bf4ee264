// Package checkin_test tests check-in, no-shows and the waivers that check-in requires.
package checkin_test

import (
	"testing"

	"passfold/server/test/apitest"
	"passfold/server/test/testdb"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
