// Package platform_test tests sign-in, businesses, notifications, live events and what all routes share.
package platform_test

import (
	"testing"

	"passfold/server/test/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
