package realtime

import (
	"slices"

	"github.com/google/uuid"
)

// redisChannel carries JSON arrays of envelopes.
const redisChannel = "passfold:live-events"

type action string

const (
	actionDeliver     action = "deliver"
	actionReauthorize action = "reauthorize"
	// actionReset ends every subscription, because events were lost.
	actionReset action = "reset"
)

// envelope is one instruction from a Publisher to every Hub.
type envelope struct {
	Action action    `json:"action"`
	UserID uuid.UUID `json:"userId,omitzero"`
	Event  Event     `json:"event,omitzero"`
}

// dropSupersededAvailability keeps only the highest revision of each session's availability, so
// that a burst of holds on one session costs each client one message per batch.
func dropSupersededAvailability(batch []envelope) []envelope {
	latestRevisions := map[uuid.UUID]int{}
	for _, message := range batch {
		if event := message.Event; event.Availability != nil {
			latestRevisions[event.SessionID] = max(latestRevisions[event.SessionID], event.Revision)
		}
	}
	return slices.DeleteFunc(batch, func(message envelope) bool {
		event := message.Event
		return event.Availability != nil && event.Revision < latestRevisions[event.SessionID]
	})
}
