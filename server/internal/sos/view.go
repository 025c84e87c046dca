package sos

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/realtime"
)

// GetEvent returns triggerID's event as viewerID may see it.
func (s *Service) GetEvent(ctx context.Context, viewerID, triggerID uuid.UUID) (Event, error) {
	event, err := s.getLocatedEvent(ctx, triggerID)
	if err != nil {
		return Event{}, err
	}
	if err := checkViewer(event, viewerID); err != nil {
		return Event{}, err
	}
	s.recordFetch(ctx, event, viewerID)
	return s.authorizeLocation(ctx, event, viewerID)
}

// ListOpenEvents returns the open events that viewerID sent or receives, newest first.
func (s *Service) ListOpenEvents(ctx context.Context, viewerID uuid.UUID) ([]Event, error) {
	eventIDs, err := s.store.listOpenEventIDs(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	var events []Event
	for _, eventID := range eventIDs {
		event, err := s.GetEvent(ctx, viewerID, eventID)
		if errors.Is(err, ErrEventNotFound) {
			continue // The contact link ended after the first query.
		}
		if err != nil {
			return nil, err
		}
		events = append(events, event)
	}
	return events, nil
}

// publishUpdate sends the committed state of eventID to each of its viewers.
func (s *Service) publishUpdate(ctx context.Context, eventID uuid.UUID) {
	database.RunAfterCommit(ctx, func(ctx context.Context) {
		if err := s.sendUpdateFrames(ctx, eventID); err != nil {
			s.Logger.ErrorContext(ctx, "publish sos:update", "eventId", eventID, "error", err)
		}
	})
}

func (s *Service) sendUpdateFrames(ctx context.Context, eventID uuid.UUID) error {
	event, err := s.getLocatedEvent(ctx, eventID)
	if err != nil {
		return err
	}
	for _, viewerID := range event.ListViewerIDs() {
		authorized, err := s.authorizeLocation(ctx, event, viewerID)
		if err != nil {
			return err
		}
		s.Hub.Publish(ctx, realtime.Frame{Type: "sos:update", Data: s.EncodeEvent(authorized)}, viewerID)
	}
	return nil
}

func (s *Service) authorizeLocation(ctx context.Context, event Event, viewerID uuid.UUID) (Event, error) {
	if viewerID == event.UserID {
		return event, nil
	}
	if event.Position == nil {
		return event.removeLocation(), nil
	}
	isAllowed, err := s.Sharing.CanViewLocation(ctx, viewerID, event.UserID)
	if !isAllowed {
		event = event.removeLocation()
	}
	return event, err
}

func (s *Service) getLocatedEvent(ctx context.Context, triggerID uuid.UUID) (Event, error) {
	event, err := s.store.getEvent(ctx, triggerID)
	if err == nil && event.IsOpen() {
		event.Position, err = s.findPosition(ctx, event)
	}
	return event, err
}

// findPosition returns the newer of the sender's latest fix and the event's own position.
func (s *Service) findPosition(ctx context.Context, event Event) (*Position, error) {
	fix, err := s.Locations.GetLatestFix(ctx, event.UserID)
	if err != nil {
		return nil, err
	}
	var position Position
	switch origin := geo.NewOptionalPoint(event.Lat, event.Lng); {
	case origin != nil && (fix == nil || fix.At.Before(event.LocatedAt)):
		position = Position{Point: *origin, At: event.LocatedAt}
	case fix != nil:
		position = Position{Point: fix.Point, At: fix.At, AccuracyM: &fix.AccuracyM, Battery: fix.Battery}
	default:
		return nil, nil
	}
	position.Address = s.Geocoding.ReverseGeocode(position.Point)
	return &position, nil
}
