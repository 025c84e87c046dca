package calendar

import (
	"iter"
	"slices"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/leaveby"
)

const (
	week = 7 * day
	// A series without an end date runs for 20 years. The contract's OccurrenceIndex has this limit.
	maxOccurrenceCount = 1040
)

// Occurrence is one week of a series, or the only instance of any other Event.
type Occurrence struct {
	Event   *Event
	Index   int // Weeks since the first occurrence.
	Start   time.Time
	End     time.Time
	LeaveBy leaveby.Estimate // The viewer's own. Zero if it does not apply.
}

// OccurrenceKey identifies an Occurrence.
type OccurrenceKey struct {
	EventID uuid.UUID
	Index   int
}

// ComputeDates returns the first and the last date in the event's zone, as midnight UTC.
func (o Occurrence) ComputeDates() (startDate, endDate time.Time) {
	return o.Event.toDate(o.Start), o.Event.toDate(o.End.Add(-time.Nanosecond))
}

// computeOccurrence keeps the start's time of day, and the duration or the number of whole days.
func (e *Event) computeOccurrence(index int) Occurrence {
	occurrence := Occurrence{Event: e, Index: index, Start: e.StartAt, End: e.EndAt}
	offset := time.Duration(index) * week
	switch {
	case index == 0: // Its time of day may be ambiguous, on the night that clocks go back.
	case e.IsAllDay:
		occurrence.Start = e.resolveWallTime(e.toDate(e.StartAt).Add(offset))
		occurrence.End = e.resolveWallTime(e.toDate(e.EndAt).Add(offset))
	default:
		occurrence.Start = e.resolveWallTime(e.toWallTime(e.StartAt).Add(offset))
		occurrence.End = occurrence.Start.Add(e.EndAt.Sub(e.StartAt))
	}
	return occurrence
}

// countOccurrences includes the deleted ones.
func (e *Event) countOccurrences() int {
	switch {
	case !e.RepeatsWeekly:
		return 1
	case e.RepeatsUntil == nil:
		return maxOccurrenceCount
	default:
		return min(int(e.RepeatsUntil.Sub(e.toDate(e.StartAt))/week)+1, maxOccurrenceCount)
	}
}

func (e *Event) hasOccurrence(index int) bool {
	return index < e.countOccurrences() && !slices.Contains(e.DeletedIndexes, index)
}

// iterateOccurrences yields the occurrences that end after from, in order.
func (e *Event) iterateOccurrences(from time.Time) iter.Seq[Occurrence] {
	return func(yield func(Occurrence) bool) {
		for index, count := max(0, int(from.Sub(e.EndAt)/week)), e.countOccurrences(); index < count; index++ {
			occurrence := e.computeOccurrence(index)
			if e.hasOccurrence(index) && occurrence.End.After(from) && !yield(occurrence) {
				return
			}
		}
	}
}

// findNextOccurrence returns the first occurrence that starts after instant, or nil.
func (e *Event) findNextOccurrence(instant time.Time) *Occurrence {
	for occurrence := range e.iterateOccurrences(instant) {
		if occurrence.Start.After(instant) {
			return &occurrence
		}
	}
	return nil
}

// expandEvents returns the occurrences that overlap the range, by start.
func expandEvents(events []*Event, from, to time.Time) (occurrences []Occurrence) {
	for _, event := range events {
		for occurrence := range event.iterateOccurrences(from) {
			if !occurrence.Start.Before(to) {
				break
			}
			occurrences = append(occurrences, occurrence)
		}
	}
	slices.SortStableFunc(occurrences, func(a, b Occurrence) int { return a.Start.Compare(b.Start) })
	return occurrences
}
