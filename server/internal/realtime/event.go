// Package realtime carries live events from a committed transaction, over Redis pub/sub, to the
// subscriptions of every API process.
package realtime

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/database"
)

// EventType names the kind of record that changed.
type EventType string

// The types of the LiveEvent schema in openapi.yaml.
const (
	TypeAvailability  EventType = "availability"
	TypeSchedule      EventType = "schedule"
	TypeBooking       EventType = "booking"
	TypeWaitlist      EventType = "waitlist"
	TypeChargeRequest EventType = "charge_request"
	TypeWallet        EventType = "wallet"
	TypeWaiver        EventType = "waiver"
	TypeNotification  EventType = "notification"
)

// Event tells clients what to read again. It carries no personal data.
type Event struct {
	Type       EventType `json:"type"`
	BusinessID uuid.UUID `json:"businessId,omitzero"`
	// UserID selects the recipient. When it is zero, everyone connected to BusinessID gets the event.
	UserID         uuid.UUID `json:"-"`
	SessionID      uuid.UUID `json:"sessionId,omitzero"`
	NotificationID uuid.UUID `json:"notificationId,omitzero"`
	*Availability
}

// Availability is the state of the session in a TypeAvailability event.
type Availability struct {
	RemainingCapacity int `json:"remainingCapacity"`
	BookedCount       int `json:"bookedCount"`
	Revision          int `json:"revision"`
}

// PublishAfterCommit sends event once tx has committed. It never blocks on Redis.
func PublishAfterCommit(tx *gorm.DB, event Event) {
	enqueueAfterCommit(tx, envelope{Action: actionDeliver, UserID: event.UserID, Event: event})
}

// ReauthorizeAfterCommit makes each connection of the user check its credentials again once tx has
// committed. Call it when tx revokes a token or a link.
func ReauthorizeAfterCommit(tx *gorm.DB, userID uuid.UUID) {
	enqueueAfterCommit(tx, envelope{Action: actionReauthorize, UserID: userID})
}

// enqueueAfterCommit does nothing on a database without a Publisher, as in the administrative commands.
func enqueueAfterCommit(tx *gorm.DB, message envelope) {
	if publisher, ok := tx.Plugins[pluginName].(*Publisher); ok {
		database.RunAfterCommit(tx, func() { publisher.enqueue(message) })
	}
}
