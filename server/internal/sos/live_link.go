package sos

import (
	"context"
	"crypto/sha256"
)

// GetLinkedEvent returns the event and the external contact of an emailed token. The token is the
// sender's consent: the event has its position for as long as it is open.
func (s *Service) GetLinkedEvent(ctx context.Context, token string) (Event, Recipient, error) {
	link, err := s.store.getLiveLink(ctx, hashToken(token))
	if err != nil {
		return Event{}, Recipient{}, err
	}
	event, err := s.getLocatedEvent(ctx, link.EventID)
	if !event.IsOpen() {
		event = event.removeLocation()
	}
	recipient, _ := event.findRecipient(link.ContactID)
	return event, recipient, err
}

// AcknowledgeLinkedEvent records that the external contact of an emailed token is responding.
func (s *Service) AcknowledgeLinkedEvent(ctx context.Context, token string) error {
	link, err := s.store.getLiveLink(ctx, hashToken(token))
	if err != nil {
		return err
	}
	return s.changeEvent(ctx, link.EventID, func(ctx context.Context, event Event) error {
		return s.acknowledge(ctx, event, link.ContactID)
	})
}

// A token has 128 random bits, so an unsalted hash protects it.
func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
