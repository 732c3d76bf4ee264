// Package fakepush is a push.Service that records messages instead of sending them.
package fakepush

import (
	"context"
	"slices"
	"sync"

	"passfold/server/internal/push"
)

// Service records push messages. Its zero value is ready to use.
type Service struct {
	mutex    sync.Mutex
	messages []push.Message
	sendErr  error
}

// Send implements push.Service.
func (s *Service) Send(_ context.Context, message push.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.sendErr == nil {
		s.messages = append(s.messages, message)
	}
	return s.sendErr
}

// SetError makes Send fail with err, or succeed again when err is nil.
func (s *Service) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.sendErr = err
}

// ListMessages returns the messages for pushToken, or all when it is empty, newest first.
func (s *Service) ListMessages(pushToken string) []push.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	matches := []push.Message{}
	for _, message := range slices.Backward(s.messages) {
		if pushToken == "" || message.PushToken == pushToken {
			matches = append(matches, message)
		}
	}
	return matches
}
