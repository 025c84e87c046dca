package sos

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/sharing"
)

// RetentionPeriod is how long an ended event is kept.
const RetentionPeriod = 30 * 24 * time.Hour

// The refusals of Service. A caller who may not read an event cannot tell that it exists.
var (
	ErrEventNotFound = apperror.New(apperror.NotFound, "sos_not_found", "That SOS is no longer available.")
	ErrNotSender     = apperror.New(apperror.Forbidden, "not_sos_sender", "Only the person who sent an SOS can stop it.")
	ErrNotContact    = apperror.New(apperror.Forbidden, "not_sos_contact", "Only a contact can respond to an SOS.")
	ErrIDTaken       = apperror.New(apperror.Conflict, "id_taken", "That didn't go through. Please try again.")
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB            *database.DB
	Hub           *realtime.Hub
	Circles       *circle.Service
	Sharing       *sharing.Service
	Locations     *location.Service
	Geocoding     *geocoding.Service
	Notifications *notification.Service
	Clock         clockwork.Clock
	Logger        *slog.Logger
	PublicURL     string
	// EncodeEvent returns the data of a sos:update frame.
	EncodeEvent func(Event) any
}

// Service serializes the changes to each user's events and contacts with store.lockUser.
type Service struct {
	Dependencies
	store store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	service := &Service{Dependencies: dependencies, store: store{db: dependencies.DB}}
	dependencies.Notifications.SetSendListener(alertPushType, service.recordSentAlert)
	dependencies.Notifications.SetSendListener(alertEmailType, service.recordSentEmail)
	return service
}

// RaiseEvent opens an event for trigger, or joins trigger to its user's open event.
func (s *Service) RaiseEvent(ctx context.Context, trigger Trigger) error {
	return s.runLocked(ctx, trigger.UserID, func(ctx context.Context) error {
		senderID, err := s.store.getSenderID(ctx, trigger.ID)
		if err == nil && senderID != trigger.UserID {
			return ErrIDTaken.WithDetail("id %s belongs to another user", trigger.ID)
		}
		if !errors.Is(err, ErrEventNotFound) {
			return err // nil for a repeated trigger.
		}
		event, err := s.store.getOpenEvent(ctx, trigger.UserID)
		if errors.Is(err, ErrEventNotFound) {
			return s.openEvent(ctx, trigger)
		}
		if err != nil {
			return err
		}
		return s.joinEvent(ctx, event, trigger)
	})
}

// AcknowledgeEvent records that the user contactID is responding.
func (s *Service) AcknowledgeEvent(ctx context.Context, contactID, triggerID uuid.UUID) error {
	return s.changeEvent(ctx, triggerID, func(ctx context.Context, event Event) error {
		if err := checkViewer(event, contactID); err != nil {
			return err
		}
		return s.acknowledge(ctx, event, contactID)
	})
}

// StopEvent ends userID's event and tells the contacts.
func (s *Service) StopEvent(ctx context.Context, userID, triggerID uuid.UUID) error {
	return s.changeEvent(ctx, triggerID, func(ctx context.Context, event Event) error {
		if err := checkViewer(event, userID); err != nil {
			return err
		}
		if event.UserID != userID {
			return ErrNotSender.WithDetail("event %s belongs to another user", event.ID)
		}
		finalState := Cancelled
		if len(event.ListResponders()) > 0 {
			finalState = Resolved
		}
		return s.endEvent(ctx, event, finalState, describeStop(event))
	})
}

// WithdrawTrigger resolves the event that userID's triggerID raised, if any, unless another of its
// triggers still stands: a late "I'm OK" to a timer does not end an SOS that the user sent.
func (s *Service) WithdrawTrigger(ctx context.Context, userID, triggerID uuid.UUID) error {
	err := s.changeEvent(ctx, triggerID, func(ctx context.Context, event Event) error {
		if event.UserID != userID {
			return nil
		}
		remainingCount, err := s.store.withdrawTrigger(ctx, event.ID, triggerID)
		if err != nil || remainingCount > 0 {
			return err
		}
		return s.endEvent(ctx, event, Resolved, describeLateConfirmation(event))
	})
	if errors.Is(err, ErrEventNotFound) {
		return nil
	}
	return err
}

// DeleteExpired applies RetentionPeriod.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteEndedBefore(ctx, s.Clock.Now().Add(-RetentionPeriod))
}

func (s *Service) openEvent(ctx context.Context, trigger Trigger) error {
	event := Event{ID: trigger.ID, UserID: trigger.UserID, StartedAt: trigger.StartedAt}
	event.applyTrigger(trigger)
	event.restartAlerts(s.Clock.Now())
	if err := s.store.insertEvent(ctx, event); err != nil {
		return err
	}
	return s.synchronizeRecipients(ctx, trigger.UserID)
}

// joinEvent alerts the contacts anew, unless trigger only duplicates a recent one, as a press on
// both the watch and the phone does.
func (s *Service) joinEvent(ctx context.Context, event Event, trigger Trigger) error {
	if err := s.store.insertTrigger(ctx, event.ID, trigger.ID); err != nil {
		return err
	}
	isDuplicate := trigger.Cause == event.Cause && s.Clock.Since(event.AlertedAt) < repeatInterval
	event.applyTrigger(trigger)
	if !isDuplicate {
		event.restartAlerts(s.Clock.Now())
		if err := s.startMemberAlerts(ctx, event, event.listMemberIDs()); err != nil {
			return err
		}
	}
	return s.saveEvent(ctx, event)
}

func (s *Service) acknowledge(ctx context.Context, event Event, contactID uuid.UUID) error {
	recipient, ok := event.findRecipient(contactID)
	if !ok {
		return ErrNotContact.WithDetail("%s is not a recipient of event %s", contactID, event.ID)
	}
	if !event.IsOpen() || event.IsResponding(recipient) {
		return nil
	}
	now := s.Clock.Now()
	if err := s.store.setAcknowledged(ctx, event.ID, contactID, now); err != nil {
		return err
	}
	if err := s.Notifications.Notify(ctx, buildAcknowledgementPushes(event, recipient)...); err != nil {
		return err
	}
	ack := map[string]any{"sosId": event.ID, "contactId": contactID, "at": now}
	s.Hub.Publish(ctx, realtime.Frame{Type: "sos:ack", Data: ack}, event.ListViewerIDs()...)
	event.State, event.NextRepeatAt = Acknowledged, nil
	return s.saveEvent(ctx, event)
}

func (s *Service) endEvent(ctx context.Context, event Event, finalState State, title string) error {
	if !event.IsOpen() {
		return nil
	}
	if err := s.Sharing.CloseOverride(ctx, event.UserID); err != nil {
		return err
	}
	if err := s.Notifications.Notify(ctx, buildEndPushes(event, title)...); err != nil {
		return err
	}
	event.State, event.NextRepeatAt, event.EndedAt = finalState, nil, new(s.Clock.Now())
	return s.saveEvent(ctx, event)
}

func (s *Service) saveEvent(ctx context.Context, event Event) error {
	s.publishUpdate(ctx, event.ID)
	return s.store.updateEvent(ctx, event)
}

// changeEvent calls change with the current state of triggerID's event, under its sender's lock.
func (s *Service) changeEvent(ctx context.Context, triggerID uuid.UUID, change func(context.Context, Event) error) error {
	senderID, err := s.store.getSenderID(ctx, triggerID)
	if err != nil {
		return err
	}
	return s.runLocked(ctx, senderID, func(ctx context.Context) error {
		event, err := s.store.getEvent(ctx, triggerID)
		if err != nil {
			return err
		}
		return change(ctx, event)
	})
}

func (s *Service) runLocked(ctx context.Context, userID uuid.UUID, operation func(context.Context) error) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.store.lockUser(ctx, userID); err != nil {
			return err
		}
		return operation(ctx)
	})
}

func checkViewer(event Event, viewerID uuid.UUID) error {
	if !slices.Contains(event.ListViewerIDs(), viewerID) {
		return newNotFoundError(event.ID)
	}
	return nil
}

func newNotFoundError(id uuid.UUID) error {
	return ErrEventNotFound.WithDetail("the caller has no event with id %s", id)
}
