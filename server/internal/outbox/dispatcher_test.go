package outbox_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"passfold/server/internal/outbox"
	"passfold/server/test/testdb"
)

const testKind outbox.Kind = "test"

var startTime = time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)

var failingHandler = outbox.NewHandler(testKind, func(context.Context, int) error { return errors.New("service is down") })

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

// newDispatcher returns a dispatcher whose outbox holds the payloads 0 to messageCount-1.
func newDispatcher(t *testing.T, messageCount int) (*outbox.Dispatcher, *clockwork.FakeClock) {
	t.Helper()
	db, clock := testdb.AcquireSchema(t).Open(t), clockwork.NewFakeClockAt(startTime)
	for payload := range messageCount {
		require.NoError(t, outbox.Enqueue(db.WithContext(t.Context()), testKind, payload, startTime))
	}
	return &outbox.Dispatcher{DB: db, Clock: clock, Concurrency: 1}, clock
}

// deliverPayloads returns the payloads that a successful handler of kind receives.
func deliverPayloads(t *testing.T, dispatcher *outbox.Dispatcher, kind outbox.Kind) []int {
	t.Helper()
	var payloads []int
	require.NoError(t, dispatcher.DeliverDue(t.Context(), outbox.NewHandler(kind, func(_ context.Context, payload int) error {
		payloads = append(payloads, payload)
		return nil
	})))
	return payloads
}

func TestMessagesAreDeliveredOldestFirst(t *testing.T) {
	dispatcher, _ := newDispatcher(t, 3)

	assert.Equal(t, []int{0, 1, 2}, deliverPayloads(t, dispatcher, testKind))
}

func TestDeliveredMessageIsNotDeliveredAgain(t *testing.T) {
	dispatcher, clock := newDispatcher(t, 1)
	deliverPayloads(t, dispatcher, testKind)

	clock.Advance(time.Hour)

	assert.Empty(t, deliverPayloads(t, dispatcher, testKind))
}

func TestHandlerReceivesOnlyItsKind(t *testing.T) {
	dispatcher, _ := newDispatcher(t, 1)

	assert.Empty(t, deliverPayloads(t, dispatcher, "other"))
}

func TestRetryDelayDoubles(t *testing.T) {
	dispatcher, clock := newDispatcher(t, 1)
	var attemptSeconds []float64
	handler := outbox.NewHandler(testKind, func(context.Context, int) error {
		attemptSeconds = append(attemptSeconds, clock.Since(startTime).Seconds())
		return errors.New("service is down")
	})

	for range 16 {
		require.NoError(t, dispatcher.DeliverDue(t.Context(), handler))
		clock.Advance(time.Second)
	}

	assert.Equal(t, []float64{0, 1, 3, 7, 15}, attemptSeconds)
}

func TestFailingMessageIsKeptWithoutRetryPeriod(t *testing.T) {
	dispatcher, clock := newDispatcher(t, 1)
	clock.Advance(365 * 24 * time.Hour)

	require.NoError(t, dispatcher.DeliverDue(t.Context(), failingHandler))

	clock.Advance(time.Second)
	assert.Equal(t, []int{0}, deliverPayloads(t, dispatcher, testKind))
}

func TestFailingMessageIsDiscardedAfterRetryPeriod(t *testing.T) {
	dispatcher, clock := newDispatcher(t, 1)
	clock.Advance(time.Hour)

	require.NoError(t, dispatcher.DeliverDue(t.Context(), failingHandler.WithRetryPeriod(time.Hour)))

	clock.Advance(time.Hour)
	assert.Empty(t, deliverPayloads(t, dispatcher, testKind))
}

func TestMessageOfStalledWorkerIsRedeliveredAfterLease(t *testing.T) {
	dispatcher, clock := newDispatcher(t, 1)
	var payloadsDuringLease, payloadsAfterLease []int

	require.NoError(t, dispatcher.DeliverDue(t.Context(), outbox.NewHandler(testKind, func(context.Context, int) error {
		clock.Advance(29 * time.Second)
		payloadsDuringLease = deliverPayloads(t, dispatcher, testKind)
		clock.Advance(time.Second)
		payloadsAfterLease = deliverPayloads(t, dispatcher, testKind)
		return nil
	})))

	assert.Empty(t, payloadsDuringLease)
	assert.Equal(t, []int{0}, payloadsAfterLease)
}

func TestConcurrentWorkersDeliverEachMessageOnce(t *testing.T) {
	dispatcher, _ := newDispatcher(t, 60)
	dispatcher.Concurrency = 3
	var deliveryCounts [60]atomic.Int32
	handler := outbox.NewHandler(testKind, func(_ context.Context, payload int) error {
		deliveryCounts[payload].Add(1)
		return nil
	})

	var workers errgroup.Group
	for range 4 {
		workers.Go(func() error { return dispatcher.DeliverDue(t.Context(), handler) })
	}

	require.NoError(t, workers.Wait())
	for payload := range deliveryCounts {
		assert.EqualValues(t, 1, deliveryCounts[payload].Load(), "payload %d", payload)
	}
}
