package calendar

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

type eventAttendee struct{ EventID, UserID uuid.UUID }

func (s store) queryEventsVisibleTo(ctx context.Context, viewerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Where("circle_id = (SELECT circle_id FROM memberships WHERE user_id = ?)", viewerID)
}

// findEvent returns nil unless viewerID's circle has the event.
func (s store) findEvent(ctx context.Context, viewerID, eventID uuid.UUID) (*Event, error) {
	events, err := loadEvents(s.queryEventsVisibleTo(ctx, viewerID).Where("id = ?", eventID))
	return lo.FirstOrEmpty(events), err
}

func (s store) listEventsInRange(ctx context.Context, viewerID uuid.UUID, from, to time.Time) ([]*Event, error) {
	return loadEvents(s.queryEventsVisibleTo(ctx, viewerID).Where("last_end_at > ? AND start_at < ?", from, to).Order("title, id"))
}

func (s store) listEventsStartingBy(ctx context.Context, cutoff time.Time, afterID uuid.UUID, limit int) ([]*Event, error) {
	return loadEvents(s.db.WithContext(ctx).Where("next_start_at <= ? AND id > ?", cutoff, afterID).Order("id").Limit(limit))
}

func loadEvents(query *gorm.DB) ([]*Event, error) {
	var events []*Event
	err := query.Select(`events.*, (
		SELECT jsonb_agg(user_id ORDER BY join_order) FROM event_attendees JOIN memberships USING (user_id)
		WHERE event_id = events.id) AS attendee_ids`).Find(&events).Error
	if err != nil {
		return nil, err
	}
	for _, event := range events {
		if err := event.loadZone(); err != nil {
			return nil, err
		}
	}
	return events, nil
}

func (s store) countEvents(ctx context.Context, circleID uuid.UUID) (eventCount, seriesCount int, err error) {
	err = s.db.WithContext(ctx).Raw("SELECT count(*), count(*) FILTER (WHERE repeats_weekly) FROM events WHERE circle_id = ?", circleID).
		Row().Scan(&eventCount, &seriesCount)
	return eventCount, seriesCount, err
}

// saveEvent needs a transaction.
func (s store) saveEvent(ctx context.Context, event *Event, now time.Time) error {
	event.LastEndAt, event.NextStartAt = event.computeOccurrence(event.countOccurrences()-1).End, computeNextStart(event, now)
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("events.circle_id = excluded.circle_id")}},
	}).Create(event)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return ErrEventNotFound.WithDetail("id %s is not an event of the caller's circle", event.ID)
	}
	if err := s.db.WithContext(ctx).Delete(&eventAttendee{}, "event_id = ?", event.ID).Error; err != nil {
		return err
	}
	return s.db.WithContext(ctx).Create(lo.Map(event.AttendeeIDs, func(userID uuid.UUID, _ int) eventAttendee {
		return eventAttendee{EventID: event.ID, UserID: userID}
	})).Error
}

// advanceNextStart moves a NextStartAt that has passed. The condition preserves a concurrent edit.
func (s store) advanceNextStart(ctx context.Context, event *Event, now time.Time) error {
	if event.NextStartAt.After(now) {
		return nil
	}
	return s.db.WithContext(ctx).Model(&Event{}).Where("id = ? AND next_start_at = ?", event.ID, event.NextStartAt).
		Update("next_start_at", computeNextStart(event, now)).Error
}

// computeNextStart returns nil if no prompt remains to be sent.
func computeNextStart(event *Event, now time.Time) *time.Time {
	if next := event.findNextOccurrence(now); next != nil && !event.IsAllDay {
		return &next.Start
	}
	return nil
}

func (s store) deleteEvent(ctx context.Context, eventID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&Event{}, "id = ?", eventID).Error
}

func (s store) deleteEventsAttendedOnlyBy(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		DELETE FROM events
		WHERE id IN (SELECT event_id FROM event_attendees WHERE user_id = ?)
			AND NOT EXISTS (SELECT FROM event_attendees WHERE event_id = events.id AND user_id <> ?)`, userID, userID).Error
}

func (s store) deleteEndedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&Event{}, "last_end_at < ?", cutoff).Error
}
