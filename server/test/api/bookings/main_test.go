// Package bookings_test tests Home, the schedule, holds, companions, the waitlist, cancellation and reminders.
package bookings_test

import (
	"testing"

	"passfold/server/test/apitest"
	"passfold/server/test/testdb"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
