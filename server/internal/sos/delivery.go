package sos

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
)

// deliveryTimeout outlasts a notification's first retry.
const deliveryTimeout = 10 * time.Second

// Delivery is how far the latest alert to a recipient has come. Only evidence of success is
// recorded, so a refusal, a stall and an offline phone all end as DeliveryUnreached.
type Delivery string

// The delivery states. DeliveryUnreached can still become DeliverySent.
const (
	DeliveryPending   Delivery = "pending"
	DeliverySent      Delivery = "sent"
	DeliveryUnreached Delivery = "unreached"
)

// ExpireDeliveries marks the deliveries that are still pending after deliveryTimeout as unreached.
func (s *Service) ExpireDeliveries(ctx context.Context) error {
	now := s.Clock.Now()
	eventIDs, err := s.store.listEventIDsWithOverdueDeliveries(ctx, now)
	for _, eventID := range eventIDs {
		err = errors.Join(err, s.changeEvent(ctx, eventID, func(ctx context.Context, event Event) error {
			s.Hub.PublishChange(ctx, "sos", event.UserID)
			return s.store.expireDeliveries(ctx, event.ID, now)
		}))
	}
	return err
}

func (s *Service) recordSentAlert(ctx context.Context, contactID uuid.UUID, data map[string]string) error {
	eventID, err := uuid.Parse(data["sosId"])
	if err != nil {
		return err
	}
	return s.recordDelivery(ctx, eventID, contactID)
}

func (s *Service) recordSentEmail(ctx context.Context, _ uuid.UUID, data map[string]string) error {
	contactID, err := uuid.Parse(data["contactId"])
	if err != nil {
		return err
	}
	return s.recordSentAlert(ctx, contactID, data)
}

// recordFetch counts a read as a delivery: the app fetches an event after each sos:update frame and
// announces it. That is the only evidence from a phone without a push token.
func (s *Service) recordFetch(ctx context.Context, event Event, viewerID uuid.UUID) {
	recipient, isRecipient := event.findRecipient(viewerID)
	if !isRecipient || recipient.Delivery == DeliverySent {
		return
	}
	if err := s.recordDelivery(ctx, event.ID, viewerID); err != nil && ctx.Err() == nil {
		s.Logger.ErrorContext(ctx, "record SOS delivery", "eventId", event.ID, "error", err)
	}
}

func (s *Service) recordDelivery(ctx context.Context, eventID, contactID uuid.UUID) error {
	senderIDs, err := s.store.setDeliverySent(ctx, eventID, contactID)
	s.Hub.PublishChange(ctx, "sos", senderIDs...)
	return err
}
