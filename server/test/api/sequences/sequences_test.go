// Package sequences_test runs seeded random sequences of operations, and checks after each step the
// invariants that span features.
package sequences_test

import (
	"flag"
	"fmt"
	"testing"

	"passfold/server/test/testdb"
)

var (
	seedCount      = flag.Uint64("seeds", 2, "number of sequences in each test")
	operationCount = flag.Int("operations", 300, "number of operations in each sequence")
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

func TestInvariantsHoldAfterEveryOperation(t *testing.T) {
	t.Parallel()
	runSequences(t, 1)
}

func TestInvariantsHoldAfterEveryBatchOfConcurrentOperations(t *testing.T) {
	t.Parallel()
	runSequences(t, 4)
}

func runSequences(t *testing.T, batchSize int) {
	for seed := range *seedCount {
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) {
			t.Parallel()
			sequence := newSequence(t, seed)
			for range *operationCount / batchSize {
				sequence.runBatch(batchSize)
				sequence.requireInvariants()
			}
			sequence.requireGatewayMatchesOrders()
			sequence.requireMostOperationsSucceeded()
		})
	}
}
