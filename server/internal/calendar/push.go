package calendar

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/notification"
)

// change is the occurrence that an edit affects first. Either side is nil if it does not exist.
type change struct {
	previous, current *Occurrence
	isSeries          bool
}

// findAffectedOccurrence returns nil for a series that has ended.
func (e *Event) findAffectedOccurrence(now time.Time) *Occurrence {
	if e.RepeatsWeekly {
		return e.findNextOccurrence(now)
	}
	return new(e.computeOccurrence(0))
}

// buildPushes addresses the attendees whose plans the change affects. Other edits cause no push.
func (c change) buildPushes(editorID uuid.UUID, editorName string, now time.Time) (pushes []notification.Request) {
	previousIDs, currentIDs := listUpcomingAttendees(c.previous, now), listUpcomingAttendees(c.current, now)
	for _, attendeeID := range lo.Without(lo.Union(previousIDs, currentIDs), editorID) {
		action, occurrence := "", c.current
		switch {
		case c.current == nil:
			action, occurrence = "canceled", c.previous
		case !c.current.End.After(now):
			action = "moved"
		case !slices.Contains(currentIDs, attendeeID):
			action, occurrence = "removed you from", c.previous
		case !slices.Contains(previousIDs, attendeeID):
			action = "added you to"
		case c.previous.formatTimeAndPlaceKey() != c.current.formatTimeAndPlaceKey():
			action = "moved"
		default:
			continue
		}
		pushes = append(pushes, notification.Request{
			UserID:           attendeeID,
			Title:            fmt.Sprintf("%s %s %s", editorName, action, occurrence.Event.Title),
			Body:             occurrence.describeStart(c.isSeries) + occurrence.describePlace(),
			Data:             occurrence.buildPushData("event_change"),
			MentionedUserIDs: []uuid.UUID{editorID},
		})
	}
	return pushes
}

func listUpcomingAttendees(occurrence *Occurrence, now time.Time) []uuid.UUID {
	if occurrence == nil || !occurrence.End.After(now) {
		return nil
	}
	return occurrence.Event.AttendeeIDs
}

// formatTimeAndPlaceKey changes exactly when an edit affects the leave-by times.
func (o Occurrence) formatTimeAndPlaceKey() string {
	return fmt.Sprintf("%d:%g,%g", o.Start.Unix(), lo.FromPtr(o.Event.Lat), lo.FromPtr(o.Event.Lng))
}

func (o Occurrence) describeStart(isSeries bool) string {
	layout := lo.Ternary(isSeries, "Every Monday", "Mon, Jan 2") + lo.Ternary(o.Event.IsAllDay, "", ", 3:04 PM MST")
	return o.Start.In(o.Event.zone).Format(layout)
}

func (o Occurrence) describePlace() string {
	return lo.Ternary(o.Event.PlaceName == "", "", " at "+o.Event.PlaceName)
}

func (o Occurrence) buildPushData(pushType string) map[string]string {
	return map[string]string{
		"type":    pushType,
		"eventId": o.Event.ID.String(),
		"url":     fmt.Sprintf("porchlight://events/%s/%d", o.Event.ID, o.Index),
	}
}
