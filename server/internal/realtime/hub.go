package realtime

import (
	"context"
	"encoding/json"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"passfold/server/internal/apperror"
)

// Hub receives events from Redis and passes them to the subscriptions of this process.
type Hub struct {
	redis *redis.Client

	mutex      sync.Mutex
	byUser     subscriptionIndex
	byBusiness subscriptionIndex
	// connected is closed while the Redis subscription is active, and replaced when it is lost.
	connected chan struct{}
}

// NewHub returns a Hub that accepts subscriptions once Run has connected.
func NewHub(redisClient *redis.Client) *Hub {
	return &Hub{
		redis:      redisClient,
		byUser:     subscriptionIndex{},
		byBusiness: subscriptionIndex{},
		connected:  make(chan struct{}),
	}
}

// Subscribe returns a subscription that gets every later event or is told that it is stale.
// businessID may be zero. While Redis is unreachable it waits until ctx ends, and then returns a
// ServiceUnavailable error.
func (h *Hub) Subscribe(ctx context.Context, userID, businessID uuid.UUID) (*Subscription, error) {
	subscription := newSubscription(userID, businessID)
	h.mutex.Lock()
	h.byUser.add(userID, subscription)
	if businessID != uuid.Nil {
		h.byBusiness.add(businessID, subscription)
	}
	connected := h.connected
	h.mutex.Unlock()

	select {
	case <-connected:
		return subscription, nil
	case <-ctx.Done():
		h.Unsubscribe(subscription)
		return nil, apperror.NewUnavailable("Redis", ctx.Err())
	}
}

// Unsubscribe stops the subscription's events.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.byUser.remove(subscription.userID, subscription)
	h.byBusiness.remove(subscription.businessID, subscription)
}

func (h *Hub) dispatchEnvelope(message envelope) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	recipients := h.byUser[message.UserID]
	if message.UserID == uuid.Nil {
		recipients = h.byBusiness[message.Event.BusinessID]
	}

	switch message.Action {
	case actionDeliver:
		encodedEvent, err := json.Marshal(message.Event)
		if err != nil {
			return err
		}
		for subscription := range recipients {
			subscription.deliverEvent(encodedEvent)
		}
	case actionReauthorize:
		for subscription := range recipients {
			sendSignal(subscription.Reauthorize)
		}
	case actionReset:
		h.markAllStale()
	}
	return nil
}

func (h *Hub) markConnected() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	close(h.connected)
}

func (h *Hub) markDisconnected() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.connected = make(chan struct{})
	h.markAllStale()
}

// markAllStale requires the mutex.
func (h *Hub) markAllStale() {
	for _, subscriptions := range h.byUser {
		for subscription := range subscriptions {
			sendSignal(subscription.Stale)
		}
	}
}
