// Package push sends push messages to phones.
package push

import (
	"context"
	"errors"
)

// Platform is the operating system that issued a push token.
type Platform string

// The supported platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// ErrTokenRejected means that the push token is no longer valid, so a retry cannot succeed.
var ErrTokenRejected = errors.New("push provider rejected the token")

// Message is one push message for one device.
type Message struct {
	ID        string   `json:"id"`
	Platform  Platform `json:"platform,omitempty"`
	PushToken string   `json:"pushToken"`
	Title     string   `json:"title"`
	Body      string   `json:"body"`
	// Data tells the app what to open.
	Data map[string]string `json:"data,omitempty"`
}

// Service delivers push messages.
type Service interface {
	Send(ctx context.Context, message Message) error
}

// Disabled is the Service of a deployment without a push relay. It discards every message.
type Disabled struct{}

// Send implements Service.
func (Disabled) Send(context.Context, Message) error {
	return nil
}
