package realtime

import "github.com/google/uuid"

// subscriptionQueueSize bounds the memory that a slow client holds.
const subscriptionQueueSize = 256

// Subscription receives the events of one user and, optionally, of one business.
type Subscription struct {
	userID     uuid.UUID
	businessID uuid.UUID

	// Events yields each event as JSON.
	Events chan []byte
	// Reauthorize signals that the user's credentials or links have changed.
	Reauthorize chan struct{}
	// Stale signals that events were lost, so the client must reconnect and refetch.
	Stale chan struct{}
}

func newSubscription(userID, businessID uuid.UUID) *Subscription {
	return &Subscription{
		userID:      userID,
		businessID:  businessID,
		Events:      make(chan []byte, subscriptionQueueSize),
		Reauthorize: make(chan struct{}, 1),
		Stale:       make(chan struct{}, 1),
	}
}

func (s *Subscription) deliverEvent(encodedEvent []byte) {
	select {
	case s.Events <- encodedEvent:
	default:
		sendSignal(s.Stale)
	}
}

// sendSignal never blocks: a signal that is already pending covers the new one.
func sendSignal(signal chan<- struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}

// subscriptionIndex groups subscriptions by a user id or a business id.
type subscriptionIndex map[uuid.UUID]map[*Subscription]bool

func (index subscriptionIndex) add(id uuid.UUID, subscription *Subscription) {
	if index[id] == nil {
		index[id] = map[*Subscription]bool{}
	}
	index[id][subscription] = true
}

func (index subscriptionIndex) remove(id uuid.UUID, subscription *Subscription) {
	delete(index[id], subscription)
	if len(index[id]) == 0 {
		delete(index, id)
	}
}
