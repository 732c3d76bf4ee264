package database_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"passfold/server/internal/database"
	"passfold/server/test/testdb"
)

var errRollback = errors.New("roll back")

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

// runNestedTransaction registers a callback in an inner transaction, and returns the order of events.
func runNestedTransaction(t *testing.T, innerErr, outerErr error) []string {
	t.Helper()
	db := testdb.AcquireSchema(t).Open(t)
	var events []string
	err := db.Transact(t.Context(), func(outer *gorm.DB) error {
		require.ErrorIs(t, db.Transact(outer.Statement.Context, func(inner *gorm.DB) error {
			database.RunAfterCommit(inner, func() { events = append(events, "callback") })
			return innerErr
		}), innerErr)
		events = append(events, "outer end")
		return outerErr
	})
	require.ErrorIs(t, err, outerErr)
	return events
}

func TestCallbackOfInnerTransactionWaitsForOuterCommit(t *testing.T) {
	assert.Equal(t, []string{"outer end", "callback"}, runNestedTransaction(t, nil, nil))
}

func TestCallbackIsDroppedWhenOuterTransactionRollsBack(t *testing.T) {
	assert.Equal(t, []string{"outer end"}, runNestedTransaction(t, nil, errRollback))
}

func TestCallbackIsDroppedWhenInnerTransactionRollsBack(t *testing.T) {
	assert.Equal(t, []string{"outer end"}, runNestedTransaction(t, errRollback, nil))
}
