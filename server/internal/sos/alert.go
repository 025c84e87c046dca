package sos

import (
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

const (
	repeatInterval = time.Minute
	maxRepeatCount = 10
)

func (e *Event) restartAlerts(now time.Time) {
	e.State, e.AlertedAt, e.RepeatCount, e.NextRepeatAt = Active, now, 0, new(now.Add(repeatInterval))
}

// RepeatAlerts alerts the contacts of each unacknowledged event whose repeat is due.
func (s *Service) RepeatAlerts(ctx context.Context) error {
	eventIDs, err := s.store.listEventIDsDueForRepeat(ctx, s.Clock.Now())
	for _, eventID := range eventIDs {
		err = errors.Join(err, s.changeEvent(ctx, eventID, s.repeatAlert))
	}
	return err
}

func (s *Service) repeatAlert(ctx context.Context, event Event) error {
	now := s.Clock.Now()
	// Another replica or an acknowledgement can take the lock first.
	if event.NextRepeatAt == nil || event.NextRepeatAt.After(now) {
		return nil
	}
	event.RepeatCount++
	event.NextRepeatAt = nil
	if event.RepeatCount < maxRepeatCount {
		event.NextRepeatAt = new(now.Add(repeatInterval))
	}
	if err := s.store.updateEvent(ctx, event); err != nil {
		return err
	}
	return s.alertMembers(ctx, event, event.listMemberIDs())
}

// synchronizeRecipients alerts those of userID's contacts whom the open event, if there is one,
// has not reached yet, and limits the sharing override to the current contacts. If no responder
// remains, it alerts every member anew.
func (s *Service) synchronizeRecipients(ctx context.Context, userID uuid.UUID) error {
	event, err := s.store.getOpenEvent(ctx, userID)
	if errors.Is(err, ErrEventNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	contacts, err := s.GetContacts(ctx, userID)
	if err != nil {
		return err
	}
	s.publishUpdate(ctx, event.ID)
	if err := s.Sharing.OpenOverride(ctx, userID, contacts.MemberIDs); err != nil {
		return err
	}
	for _, contact := range contacts.External {
		if _, isRecipient := event.findRecipient(contact.ID); !isRecipient {
			if err := s.alertExternalContact(ctx, event, contact); err != nil {
				return err
			}
		}
	}
	if event.State != Acknowledged || len(event.ListResponders()) > 0 {
		return s.startMemberAlerts(ctx, event, lo.Without(contacts.MemberIDs, event.listMemberIDs()...))
	}
	event.restartAlerts(s.Clock.Now())
	if err := s.store.updateEvent(ctx, event); err != nil {
		return err
	}
	return s.startMemberAlerts(ctx, event, contacts.MemberIDs)
}

// startMemberAlerts sends the first alert of a series, whose delivery needs new evidence.
func (s *Service) startMemberAlerts(ctx context.Context, event Event, memberIDs []uuid.UUID) error {
	if err := s.store.upsertMemberRecipients(ctx, event, memberIDs, s.Clock.Now().Add(deliveryTimeout)); err != nil {
		return err
	}
	return s.alertMembers(ctx, event, memberIDs)
}

func (s *Service) alertMembers(ctx context.Context, event Event, memberIDs []uuid.UUID) (err error) {
	if event.Position, err = s.findPosition(ctx, event); err != nil {
		return err
	}
	return s.Notifications.Notify(ctx, buildAlertPushes(event, memberIDs, s.Clock.Now())...)
}

func (s *Service) alertExternalContact(ctx context.Context, event Event, contact ExternalContact) error {
	token, recipient := rand.Text(), Recipient{ContactID: contact.ID, Channel: ChannelNone, Delivery: DeliveryUnreached}
	if contact.Email != "" {
		message := buildAlertEmail(event, contact, s.PublicURL+"/live/"+token)
		data := map[string]string{"type": alertEmailType, "sosId": event.ID.String(), "contactId": contact.ID.String()}
		isEnqueued, err := s.Notifications.EnqueueAlertEmail(ctx, event.UserID, message, data)
		if err != nil {
			return err
		}
		if isEnqueued {
			recipient.Channel, recipient.Delivery = ChannelEmail, DeliveryPending
		}
	}
	return s.store.insertExternalRecipient(ctx, event, recipient, hashToken(token), s.Clock.Now().Add(deliveryTimeout))
}
