// Package bookings_test tests the schedule, holds, companions, the waitlist, cancellation and reminders.
package bookings_test

import (
	"testing"

	"passfold/server/test/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
