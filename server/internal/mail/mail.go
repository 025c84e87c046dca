// Package mail sends plain-text email.
package mail

import "context"

// Message is one email.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a Message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
