// Package notification owns the inbox, notification preferences and push devices, and delivers
// notifications by live event, push and email.
package notification

import (
	"time"

	"github.com/google/uuid"
)

// Type selects the preference that controls push and email.
type Type string

// The types of the Notification schema in openapi.yaml.
const (
	TypeConfirmation  Type = "confirmation"
	TypeReminder      Type = "reminder"
	TypeChange        Type = "change"
	TypeWaitlist      Type = "waitlist"
	TypeChargeRequest Type = "charge_request"
)

// Message is what a business tells one user. Title and Body are plain text in the user's words.
// The optional ids name the record that the app opens.
type Message struct {
	UserID     uuid.UUID
	BusinessID uuid.UUID
	Type       Type
	Title      string
	Body       string
	Mention    Mention `gorm:"embedded;embeddedPrefix:mentioned_"`

	BookingID       *uuid.UUID
	WaitlistEntryID *uuid.UUID
	ChargeRequestID *uuid.UUID
	OrderID         *uuid.UUID
	EntitlementID   *uuid.UUID
}

// AnonymousName starts a sentence about a user who has no name or has been deleted.
const AnonymousName = "A friend"

// Mention identifies another user whose Name starts a message's Title or Body, so that deleting
// their account can erase it.
type Mention struct {
	UserID *uuid.UUID
	Name   string
}

// Notification is a Message in the user's inbox.
type Notification struct {
	ID uuid.UUID
	Message
	IsRead    bool
	CreatedAt time.Time
}
