package calendar

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/leaveby"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
)

const (
	// PromptJob is the name under which SendPrompts is scheduled.
	PromptJob = "calendar:send-prompts"
	// PromptInterval is the most by which a prompt is late.
	PromptInterval = 20 * time.Second

	promptHorizon  = 12 * time.Hour
	promptPageSize = 500
)

// SendPrompts sends each attendee one push per occurrence: at their leave-by time, or without one,
// leaveby.Margin before the start. It stores no estimate, so it follows every edit and movement.
func (s *Service) SendPrompts(ctx context.Context) error {
	for afterID := uuid.Nil; ; {
		now := s.dependencies.Clock.Now()
		events, err := s.store.listEventsStartingBy(ctx, now.Add(promptHorizon), afterID, promptPageSize)
		if err != nil || len(events) == 0 {
			return err
		}
		if err := s.promptAttendees(ctx, events, now); err != nil {
			return err
		}
		afterID = events[len(events)-1].ID
	}
}

func (s *Service) promptAttendees(ctx context.Context, events []*Event, now time.Time) error {
	attendeeIDs := lo.FlatMap(events, func(event *Event, _ int) []uuid.UUID { return event.AttendeeIDs })
	snapshots, err := s.dependencies.Locations.GetSnapshots(ctx, lo.Uniq(attendeeIDs))
	if err != nil {
		return err
	}
	var prompts []notification.Request
	for _, event := range events {
		if err := s.store.advanceNextStart(ctx, event, now); err != nil {
			return err
		}
		occurrence := event.findNextOccurrence(now)
		if occurrence == nil {
			continue
		}
		for _, attendeeID := range event.AttendeeIDs {
			estimate := s.estimateIfNear(ctx, *occurrence, snapshots[attendeeID].State)
			if estimate.IsDue(now) || occurrence.Start.Sub(now) <= leaveby.Margin {
				prompts = append(prompts, buildPrompt(attendeeID, *occurrence, estimate, now))
			}
		}
	}
	return s.dependencies.Notifications.Notify(ctx, prompts...)
}

// estimateIfNear returns the zero Estimate while the prompt cannot be due.
func (s *Service) estimateIfNear(ctx context.Context, occurrence Occurrence, state *location.State) leaveby.Estimate {
	destination := occurrence.Event.getDestination()
	if destination == nil || state == nil || !s.dependencies.LeaveBy.CanBeDue(state.Point, *destination, occurrence.Start) {
		return leaveby.Estimate{}
	}
	return s.dependencies.LeaveBy.ComputeEstimate(ctx, &state.Fix, *destination, occurrence.Start)
}

// The text has durations, which are right in any time zone.
func buildPrompt(attendeeID uuid.UUID, occurrence Occurrence, estimate leaveby.Estimate, now time.Time) notification.Request {
	prompt := notification.Request{
		UserID:           attendeeID,
		Title:            occurrence.Event.Title,
		Body:             fmt.Sprintf("Starts in %s%s.", formatDuration(occurrence.Start.Sub(now)), occurrence.describePlace()),
		Data:             occurrence.buildPushData("event_reminder"),
		DeduplicationKey: fmt.Sprintf("event:%s:%s", occurrence.Event.ID, occurrence.formatTimeAndPlaceKey()),
	}
	if estimate.Status == leaveby.Known {
		prompt.Title = "Time to leave for " + prompt.Title
		prompt.Body += fmt.Sprintf(" The drive takes about %s.", formatDuration(estimate.TravelTime))
		prompt.Data = occurrence.buildPushData("event_leave_by")
	}
	return prompt
}

func formatDuration(duration time.Duration) string {
	minuteCount := max(1, int(duration.Round(time.Minute).Minutes()))
	if minuteCount <= 90 {
		return fmt.Sprintf("%d min", minuteCount)
	}
	return fmt.Sprintf("%d h %d min", minuteCount/60, minuteCount%60)
}
