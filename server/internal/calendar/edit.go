package calendar

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
)

const (
	maxEventsPerCircle = 5000
	maxSeriesPerCircle = 200
)

// The refusals of a change.
var (
	ErrTooManyEvents = apperror.New(apperror.Conflict, "too_many_events", "Your calendar is full. Delete some old events first.")
	ErrTooManySeries = apperror.New(apperror.Conflict, "too_many_series", "Your circle has 200 weekly events. Delete one first.")
)

// Draft is an Event as a member submits it.
type Draft struct {
	Event
	// OccurrenceIndex is the week of a series that StartAt and EndAt describe.
	OccurrenceIndex int
	// Replaces is the week of another series that saving this event deletes.
	Replaces *OccurrenceKey
}

// SaveEvent creates or replaces an event of editorID's circle. Repeating it changes nothing.
func (s *Service) SaveEvent(ctx context.Context, editorID uuid.UUID, draft Draft) error {
	event := &draft.Event
	if err := event.normalize(draft.OccurrenceIndex); err != nil {
		return err
	}
	return s.applyChange(ctx, editorID, func(ctx context.Context, family circle.Circle, now time.Time) (change, error) {
		if outsiderIDs := lo.Without(event.AttendeeIDs, family.MemberIDs()...); len(outsiderIDs) > 0 {
			return change{}, circle.ErrNotMember.WithField("attendeeIds").WithDetail("attendeeIds %s are not in the caller's circle", outsiderIDs)
		}
		event.CircleID = family.ID
		stored, err := s.store.findEvent(ctx, editorID, event.ID)
		if err != nil {
			return change{}, err
		}
		var previous *Occurrence
		if stored != nil {
			previous = stored.findAffectedOccurrence(now)
			event.DeletedIndexes = lo.Ternary(event.RepeatsWeekly, stored.DeletedIndexes, nil)
		} else if draft.Replaces != nil {
			if previous, err = s.deleteOccurrence(ctx, editorID, *draft.Replaces, now); err != nil {
				return change{}, err
			}
		}
		if err := s.store.saveEvent(ctx, event, now); err != nil {
			return change{}, err
		}
		return change{previous: previous, current: event.findAffectedOccurrence(now), isSeries: event.RepeatsWeekly}, s.checkLimits(ctx, family.ID)
	})
}

// DeleteEvent deletes every occurrence of an event, if editorID's circle has it.
func (s *Service) DeleteEvent(ctx context.Context, editorID, eventID uuid.UUID) error {
	return s.applyChange(ctx, editorID, func(ctx context.Context, _ circle.Circle, now time.Time) (change, error) {
		event, err := s.store.findEvent(ctx, editorID, eventID)
		if event == nil || err != nil {
			return change{}, err
		}
		return change{previous: event.findAffectedOccurrence(now), isSeries: event.RepeatsWeekly}, s.store.deleteEvent(ctx, eventID)
	})
}

// DeleteOccurrence deletes one occurrence, if editorID's circle has it.
func (s *Service) DeleteOccurrence(ctx context.Context, editorID uuid.UUID, key OccurrenceKey) error {
	return s.applyChange(ctx, editorID, func(ctx context.Context, _ circle.Circle, now time.Time) (change, error) {
		deleted, err := s.deleteOccurrence(ctx, editorID, key, now)
		return change{previous: deleted}, err
	})
}

// DeletePersonalEvents deletes the events that userID alone attends, so that a circle which they
// leave keeps no record of where they will be.
func (s *Service) DeletePersonalEvents(ctx context.Context, userID uuid.UUID) error {
	return s.store.deleteEventsAttendedOnlyBy(ctx, userID)
}

// applyChange runs edit under the circle's lock and tells the members of its result.
func (s *Service) applyChange(ctx context.Context, editorID uuid.UUID, edit func(context.Context, circle.Circle, time.Time) (change, error)) error {
	return s.dependencies.Circles.RunWithLockedCircle(ctx, editorID, func(ctx context.Context, family circle.Circle) error {
		now := s.dependencies.Clock.Now()
		result, err := edit(ctx, family, now)
		if err != nil {
			return err
		}
		s.dependencies.Hub.PublishChange(ctx, resourceName, family.MemberIDs()...)
		return s.dependencies.Notifications.Notify(ctx, result.buildPushes(editorID, family.GetDisplayName(editorID), now)...)
	})
}

// deleteOccurrence returns nil if the occurrence does not exist. Deleting the last one deletes the event.
func (s *Service) deleteOccurrence(ctx context.Context, editorID uuid.UUID, key OccurrenceKey, now time.Time) (*Occurrence, error) {
	event, err := s.store.findEvent(ctx, editorID, key.EventID)
	if event == nil || err != nil || !event.hasOccurrence(key.Index) {
		return nil, err
	}
	deleted := event.computeOccurrence(key.Index)
	event.DeletedIndexes = append(event.DeletedIndexes, key.Index)
	if event.findNextOccurrence(time.Time{}) == nil {
		return &deleted, s.store.deleteEvent(ctx, event.ID)
	}
	return &deleted, s.store.saveEvent(ctx, event, now)
}

// checkLimits runs after the write, which its refusal rolls back.
func (s *Service) checkLimits(ctx context.Context, circleID uuid.UUID) error {
	eventCount, seriesCount, err := s.store.countEvents(ctx, circleID)
	switch {
	case eventCount > maxEventsPerCircle:
		return ErrTooManyEvents.WithDetail("a circle has %d events at most", maxEventsPerCircle)
	case seriesCount > maxSeriesPerCircle:
		return ErrTooManySeries.WithDetail("a circle has %d events with repeatsWeekly at most", maxSeriesPerCircle)
	}
	return err
}
