// Package calendar stores a circle's events, expands weekly series and prompts attendees to leave.
package calendar

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/textutil"
	"porchlight.app/server/internal/timezone"
)

const (
	day = 24 * time.Hour

	minYear, maxYear = 2000, 2100
)

// The refusals of an invalid Event.
var (
	ErrBlankTitle       = apperror.New(apperror.Invalid, "blank_title", "Enter a title.").WithField("title")
	ErrEndNotAfterStart = apperror.New(apperror.Invalid, "end_not_after_start", "The end must be after the start.").WithField("end")
	ErrYearOutOfRange   = apperror.New(apperror.Invalid, "year_out_of_range", "Choose dates between 2000 and 2100.")
	ErrOverlappingWeeks = apperror.New(apperror.Invalid, "overlapping_weeks", "A weekly event can last a week at most.").WithField("end")
	ErrEmptySeries      = apperror.New(apperror.Invalid, "empty_series", "The repeat can't end before the first event.").WithField("repeatsUntil")
	ErrIncompletePlace  = apperror.New(apperror.Invalid, "incomplete_place", "That location isn't on the map.")
)

// Event is a row of events with its attendees. StartAt and EndAt are those of its first occurrence.
type Event struct {
	ID             uuid.UUID
	CircleID       uuid.UUID
	Title          string
	Notes          string
	StartAt        time.Time
	EndAt          time.Time // Exclusive.
	TimeZone       string
	IsAllDay       bool
	Lat            *float64
	Lng            *float64
	PlaceName      string
	PlaceAddress   string
	RepeatsWeekly  bool
	RepeatsUntil   *time.Time  // A date, as midnight UTC.
	DeletedIndexes []int       `gorm:"serializer:json"`
	AttendeeIDs    []uuid.UUID `gorm:"column:attendee_ids;->;serializer:json"`

	// The store derives these two.
	LastEndAt   time.Time
	NextStartAt *time.Time

	zone *time.Location // TimeZone, loaded.
}

func (e *Event) getDestination() *geo.Point {
	return geo.NewOptionalPoint(e.Lat, e.Lng)
}

func (e *Event) loadZone() (err error) {
	e.zone, err = timezone.Load(e.TimeZone)
	return err
}

// normalize validates an event from a client, whose times are those of occurrenceIndex.
func (e *Event) normalize(occurrenceIndex int) error {
	if err := e.loadZone(); err != nil {
		return err
	}
	e.Title, e.Notes, e.AttendeeIDs = textutil.CollapseSpaces(e.Title), strings.TrimSpace(e.Notes), lo.Uniq(e.AttendeeIDs)
	e.StartAt, e.EndAt = e.StartAt.Truncate(time.Second), e.EndAt.Truncate(time.Second)
	if e.IsAllDay {
		startDate, endDate := e.computeOccurrence(0).ComputeDates()
		e.StartAt, e.EndAt = e.resolveWallTime(startDate), e.resolveWallTime(endDate.Add(day))
	}
	if e.RepeatsWeekly {
		first := e.computeOccurrence(-occurrenceIndex)
		e.StartAt, e.EndAt = first.Start, first.End
	} else {
		e.RepeatsUntil = nil
	}
	return e.validate()
}

func (e *Event) validate() error {
	switch {
	case e.Title == "":
		return ErrBlankTitle.WithDetail("title has only white space")
	case !e.EndAt.After(e.StartAt):
		return ErrEndNotAfterStart.WithDetail("end %s is not after start %s", e.EndAt.Format(time.RFC3339), e.StartAt.Format(time.RFC3339))
	case e.StartAt.Year() < minYear || e.EndAt.Year() > maxYear:
		return ErrYearOutOfRange.WithDetail("start is in %d and end in %d; the range is %d to %d", e.StartAt.Year(), e.EndAt.Year(), minYear, maxYear)
	case e.RepeatsWeekly && e.EndAt.After(e.computeOccurrence(1).Start):
		return ErrOverlappingWeeks.WithDetail("end is %s after start", e.EndAt.Sub(e.StartAt))
	case e.RepeatsUntil != nil && e.RepeatsUntil.Before(e.toDate(e.StartAt)):
		return ErrEmptySeries.WithDetail("repeatsUntil %s is before the first occurrence", e.RepeatsUntil.Format(time.DateOnly))
	case (e.Lat == nil) != (e.Lng == nil):
		return ErrIncompletePlace.WithDetail("lat and lng must be sent together")
	}
	return nil
}

// toDate returns the date of instant in the event's zone, as midnight UTC.
func (e *Event) toDate(instant time.Time) time.Time {
	return e.toWallTime(instant).Truncate(day)
}

// resolveWallTime returns the instant at which the zone's clocks show the fields of wallTime, a UTC
// value. A time that a daylight-saving change skips moves forward, which time.Date does not ensure.
func (e *Event) resolveWallTime(wallTime time.Time) time.Time {
	year, month, dayOfMonth := wallTime.Date()
	hour, minute, second := wallTime.Clock()
	instant := time.Date(year, month, dayOfMonth, hour, minute, second, 0, e.zone)
	return instant.Add(max(0, wallTime.Sub(e.toWallTime(instant))))
}

func (e *Event) toWallTime(instant time.Time) time.Time {
	_, offsetS := instant.In(e.zone).Zone()
	return instant.UTC().Add(time.Duration(offsetS) * time.Second)
}
