package realtime

import (
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newAvailabilityEnvelope(sessionID uuid.UUID, revision int) envelope {
	return envelope{
		Action: actionDeliver,
		Event:  Event{Type: TypeAvailability, SessionID: sessionID, Availability: &Availability{Revision: revision}},
	}
}

func newSubscribedHub(t *testing.T) (*Hub, *Subscription) {
	t.Helper()
	hub := NewHub(nil)
	hub.markConnected()
	subscription, err := hub.Subscribe(t.Context(), uuid.New(), uuid.Nil)
	require.NoError(t, err)
	return hub, subscription
}

func TestBatchKeepsOnlyLatestAvailabilityOfEachSession(t *testing.T) {
	sessionID := uuid.New()
	latest, otherSession := newAvailabilityEnvelope(sessionID, 3), newAvailabilityEnvelope(uuid.New(), 1)
	otherType := envelope{Action: actionDeliver, Event: Event{Type: TypeSchedule, SessionID: sessionID}}

	actual := dropSupersededAvailability([]envelope{
		newAvailabilityEnvelope(sessionID, 1), otherType, latest, newAvailabilityEnvelope(sessionID, 2), otherSession,
	})

	assert.Equal(t, []envelope{otherType, latest, otherSession}, actual)
}

func TestFailedPublishIsReplacedByOneReset(t *testing.T) {
	redisServer := miniredis.RunT(t)
	redisServer.SetError("ERR unavailable")
	publisher := NewPublisher(redis.NewClient(&redis.Options{Addr: redisServer.Addr()}))
	publisher.enqueue(newAvailabilityEnvelope(uuid.New(), 1))

	require.Error(t, publisher.flush(t.Context()))
	require.Error(t, publisher.flush(t.Context()))

	assert.Equal(t, []envelope{{Action: actionReset}}, publisher.pending)
}

func TestResetMarksSubscriptionStale(t *testing.T) {
	hub, subscription := newSubscribedHub(t)

	require.NoError(t, hub.dispatchEnvelope(envelope{Action: actionReset}))

	assert.Len(t, subscription.Stale, 1)
}

func TestFullQueueMarksSubscriptionStale(t *testing.T) {
	hub, subscription := newSubscribedHub(t)

	for range subscriptionQueueSize + 1 {
		require.NoError(t, hub.dispatchEnvelope(envelope{Action: actionDeliver, UserID: subscription.userID}))
	}

	assert.Len(t, subscription.Stale, 1)
}
