// Package fake holds the in-memory replacements for external systems, which the dev server and
// the tests pass to app.New.
package fake

import (
	"context"
	"slices"
	"sync"

	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/notification"
)

// PushSender records pushes in memory.
type PushSender = Sender[notification.Push]

// MailSender records email in memory.
type MailSender = Sender[mail.Message]

// Sender records messages instead of delivering them.
type Sender[Message any] struct {
	mutex        sync.Mutex
	messages     []Message
	attemptCount int
	failure      error
}

// Send records message, unless a failure is set.
func (s *Sender[Message]) Send(_ context.Context, message Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.attemptCount++
	if s.failure == nil {
		s.messages = append(s.messages, message)
	}
	return s.failure
}

// SetFailure makes Send return failure. nil restores delivery.
func (s *Sender[Message]) SetFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

// Messages returns the recorded messages, oldest first.
func (s *Sender[Message]) Messages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// AttemptCount returns the number of Send calls, failed ones included.
func (s *Sender[Message]) AttemptCount() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.attemptCount
}
