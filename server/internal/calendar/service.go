package calendar

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/leaveby"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/realtime"
)

const (
	// ExpiryJob is the name under which DeleteExpired is scheduled.
	ExpiryJob = "calendar:delete-expired"

	retentionPeriod  = 2 * 365 * day
	maxRangeDuration = 100 * day
	nextEventHorizon = 7 * day
	// Each estimate costs two route searches.
	maxEstimatesPerList = 25

	resourceName = "events"
)

// The refusals of a read.
var (
	ErrEventNotFound = apperror.New(apperror.NotFound, "event_not_found", "That event is no longer on the calendar.")
	ErrInvalidRange  = apperror.New(apperror.Invalid, "invalid_range", "Choose a range of up to 100 days.").WithField("to")
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB            *database.DB
	Hub           *realtime.Hub
	Circles       *circle.Service
	Locations     *location.Service
	Notifications *notification.Service
	LeaveBy       leaveby.Estimator
	Clock         clockwork.Clock
}

// Service reads and changes events. Every member of a circle may change all of its events.
type Service struct {
	dependencies Dependencies
	store        store
}

// NextEvent is the next occurrence that a member attends.
type NextEvent struct {
	UserID     uuid.UUID
	Occurrence Occurrence
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies: dependencies, store: store{db: dependencies.DB}}
}

// ListOccurrences returns the occurrences of viewerID's circle that overlap the range, by start.
func (s *Service) ListOccurrences(ctx context.Context, viewerID uuid.UUID, from, to time.Time) ([]Occurrence, error) {
	if duration := to.Sub(from); duration <= 0 || duration > maxRangeDuration {
		return nil, ErrInvalidRange.WithDetail("to is %s after from; the maximum is %s", duration, maxRangeDuration)
	}
	events, err := s.store.listEventsInRange(ctx, viewerID, from, to)
	if err != nil {
		return nil, err
	}
	occurrences := expandEvents(events, from, to)
	return occurrences, s.addLeaveBy(ctx, viewerID, occurrences)
}

// GetOccurrence returns an occurrence of viewerID's circle or ErrEventNotFound.
func (s *Service) GetOccurrence(ctx context.Context, viewerID uuid.UUID, key OccurrenceKey) (Occurrence, error) {
	event, err := s.store.findEvent(ctx, viewerID, key.EventID)
	if err != nil {
		return Occurrence{}, err
	}
	// A link to a week of a series stays valid after the repeat is turned off.
	if event != nil && !event.RepeatsWeekly {
		key.Index = 0
	}
	if event == nil || !event.hasOccurrence(key.Index) {
		return Occurrence{}, ErrEventNotFound.WithDetail("the circle has no event %s with occurrenceIndex %d", key.EventID, key.Index)
	}
	occurrences := []Occurrence{event.computeOccurrence(key.Index)}
	err = s.addLeaveBy(ctx, viewerID, occurrences)
	return occurrences[0], err
}

// ListNextEvents omits the members of viewerID's circle who have none within nextEventHorizon.
func (s *Service) ListNextEvents(ctx context.Context, viewerID uuid.UUID) ([]NextEvent, error) {
	now := s.dependencies.Clock.Now()
	events, err := s.store.listEventsInRange(ctx, viewerID, now, now.Add(nextEventHorizon))
	if err != nil {
		return nil, err
	}
	var candidates []NextEvent
	for _, occurrence := range expandEvents(events, now, now.Add(nextEventHorizon)) {
		for _, attendeeID := range occurrence.Event.AttendeeIDs {
			if occurrence.Start.After(now) {
				candidates = append(candidates, NextEvent{UserID: attendeeID, Occurrence: occurrence})
			}
		}
	}
	return lo.UniqBy(candidates, func(candidate NextEvent) uuid.UUID { return candidate.UserID }), nil
}

// DeleteExpired removes the events that ended more than retentionPeriod ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteEndedBefore(ctx, s.dependencies.Clock.Now().Add(-retentionPeriod))
}

func (s *Service) addLeaveBy(ctx context.Context, viewerID uuid.UUID, occurrences []Occurrence) error {
	fix, err := s.dependencies.Locations.GetLatestFix(ctx, viewerID)
	if err != nil {
		return err
	}
	now, estimateCount := s.dependencies.Clock.Now(), 0
	for index, occurrence := range occurrences {
		event, destination := occurrence.Event, occurrence.Event.getDestination()
		isApplicable := destination != nil && !event.IsAllDay && occurrence.Start.After(now) && slices.Contains(event.AttendeeIDs, viewerID)
		if isApplicable && estimateCount < maxEstimatesPerList {
			occurrences[index].LeaveBy = s.dependencies.LeaveBy.ComputeEstimate(ctx, fix, *destination, occurrence.Start)
			estimateCount++
		}
	}
	return nil
}
