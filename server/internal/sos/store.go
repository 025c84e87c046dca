package sos

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight.app/server/internal/database"
)

const (
	triggerCondition         = "id = (SELECT event_id FROM sos_triggers WHERE sos_triggers.id = ?)"
	overdueDeliveryCondition = "delivery = 'pending' AND delivery_deadline_at <= ?"
)

type liveLink struct {
	EventID   uuid.UUID
	ContactID uuid.UUID
}

type store struct{ db *database.DB }

func (s store) lockUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.LockUserScope(ctx, "sos", userID)
}

func (s store) getSenderID(ctx context.Context, triggerID uuid.UUID) (uuid.UUID, error) {
	var event Event
	err := s.db.WithContext(ctx).Select("user_id").Take(&event, triggerCondition, triggerID).Error
	return event.UserID, replaceNotFound(err, newNotFoundError(triggerID))
}

func (s store) getEvent(ctx context.Context, triggerID uuid.UUID) (Event, error) {
	event, err := s.loadEvent(ctx, triggerCondition, triggerID)
	return event, replaceNotFound(err, newNotFoundError(triggerID))
}

func (s store) getOpenEvent(ctx context.Context, userID uuid.UUID) (Event, error) {
	event, err := s.loadEvent(ctx, "user_id = ? AND ended_at IS NULL", userID)
	return event, replaceNotFound(err, ErrEventNotFound)
}

func (s store) loadEvent(ctx context.Context, condition string, id uuid.UUID) (Event, error) {
	var event Event
	if err := s.db.WithContext(ctx).Take(&event, condition, id).Error; err != nil {
		return Event{}, err
	}
	err := s.db.WithContext(ctx).Table("users").Select("display_name, phone, avatar_id, time_zone").
		Take(&event.Sender, "id = ?", event.UserID).Error
	if err != nil {
		return Event{}, err
	}
	err = s.db.WithContext(ctx).Raw(`
		SELECT contact_id, coalesce(users.display_name, external.name) AS name, users.avatar_id, channel, delivery, acknowledged_at
		FROM sos_recipients AS recipient
		LEFT JOIN users ON users.id = member_id
		LEFT JOIN sos_external_contacts AS external ON (external.user_id, external.id) = (recipient.user_id, external_contact_id)
		WHERE event_id = ?
		ORDER BY member_id IS NULL, 2, 1`, event.ID).Scan(&event.Recipients).Error
	return event, err
}

func (s store) listOpenEventIDs(ctx context.Context, viewerID uuid.UUID) (eventIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Model(&Event{}).
		Where("ended_at IS NULL AND user_id IN (SELECT user_id FROM sos_contacts WHERE contact_id = ? UNION SELECT ?::uuid)", viewerID, viewerID).
		Order("alerted_at DESC").Pluck("id", &eventIDs).Error
	return eventIDs, err
}

func (s store) listEventIDsDueForRepeat(ctx context.Context, now time.Time) (eventIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Model(&Event{}).Where("next_repeat_at <= ?", now).Pluck("id", &eventIDs).Error
	return eventIDs, err
}

func (s store) insertEvent(ctx context.Context, event Event) error {
	if err := s.db.WithContext(ctx).Create(&event).Error; err != nil {
		return err
	}
	return s.insertTrigger(ctx, event.ID, event.ID)
}

func (s store) updateEvent(ctx context.Context, event Event) error {
	return s.db.WithContext(ctx).Where("id = ?", event.ID).Select("*").Updates(&event).Error
}

func (s store) deleteEndedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&Event{}, "ended_at < ?", cutoff).Error
}

func (s store) insertTrigger(ctx context.Context, eventID, triggerID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("INSERT INTO sos_triggers (id, event_id) VALUES (?, ?)", triggerID, eventID).Error
}

func (s store) withdrawTrigger(ctx context.Context, eventID, triggerID uuid.UUID) (remainingCount int64, err error) {
	if err := s.db.WithContext(ctx).Exec("UPDATE sos_triggers SET is_withdrawn = true WHERE id = ?", triggerID).Error; err != nil {
		return 0, err
	}
	err = s.db.WithContext(ctx).Table("sos_triggers").Where("event_id = ? AND NOT is_withdrawn", eventID).Count(&remainingCount).Error
	return remainingCount, err
}

// A client chooses an external contact's ID, so it can equal a member's. That must not fail an SOS.
func (s store) upsertMemberRecipients(ctx context.Context, event Event, memberIDs []uuid.UUID, deadline time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO sos_recipients (event_id, user_id, channel, delivery, delivery_deadline_at, member_id)
		SELECT ?, ?, 'push', 'pending', ?, unnest(?::uuid[])
		ON CONFLICT (event_id, contact_id) DO UPDATE SET delivery = 'pending', delivery_deadline_at = excluded.delivery_deadline_at`,
		event.ID, event.UserID, deadline, database.NewArray(memberIDs)).Error
}

func (s store) insertExternalRecipient(ctx context.Context, event Event, recipient Recipient, tokenHash []byte, deadline time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO sos_recipients (event_id, user_id, channel, delivery, delivery_deadline_at, external_contact_id, token_hash)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		event.ID, event.UserID, recipient.Channel, recipient.Delivery, deadline, recipient.ContactID, tokenHash).Error
}

// setDeliverySent returns the event's sender if it changed the recipient, and otherwise no one.
func (s store) setDeliverySent(ctx context.Context, eventID, contactID uuid.UUID) (senderIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Raw(`
		UPDATE sos_recipients SET delivery = 'sent' WHERE event_id = ? AND contact_id = ? AND delivery <> 'sent'
		RETURNING user_id`, eventID, contactID).Scan(&senderIDs).Error
	return senderIDs, err
}

func (s store) listEventIDsWithOverdueDeliveries(ctx context.Context, now time.Time) (eventIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Table("sos_recipients").Where(overdueDeliveryCondition, now).Distinct().Pluck("event_id", &eventIDs).Error
	return eventIDs, err
}

func (s store) expireDeliveries(ctx context.Context, eventID uuid.UUID, now time.Time) error {
	return s.db.WithContext(ctx).Table("sos_recipients").
		Where("event_id = ?", eventID).Where(overdueDeliveryCondition, now).Update("delivery", DeliveryUnreached).Error
}

func (s store) setAcknowledged(ctx context.Context, eventID, contactID uuid.UUID, at time.Time) error {
	return s.db.WithContext(ctx).Table("sos_recipients").Where("event_id = ? AND contact_id = ?", eventID, contactID).
		Updates(map[string]any{"acknowledged_at": at, "delivery": DeliverySent}).Error
}

func (s store) getLiveLink(ctx context.Context, tokenHash []byte) (liveLink, error) {
	var link liveLink
	err := s.db.WithContext(ctx).Table("sos_recipients").Take(&link, "token_hash = ?", tokenHash).Error
	return link, replaceNotFound(err, ErrEventNotFound)
}

func replaceNotFound(err, refusal error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return refusal
	}
	return err
}
