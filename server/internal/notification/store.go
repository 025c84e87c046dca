package notification

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
)

type state string

const (
	statePending   state = "pending"
	stateDelivered state = "delivered"
	stateDropped   state = "dropped"
	stateFailed    state = "failed"
)

// record and outcome reach PostgreSQL as one JSON parameter, so their JSON names are column names.
type record struct {
	ID                 uuid.UUID         `json:"id"`
	UserID             uuid.UUID         `json:"user_id"`
	EmailAddress       *string           `json:"email_address,omitempty"`
	Title              string            `json:"title"`
	Body               string            `json:"body"`
	Data               map[string]string `json:"data,omitempty"                 gorm:"serializer:json"`
	LocationSubjectIDs []uuid.UUID       `json:"location_subject_ids,omitempty" gorm:"serializer:json"`
	MentionedUserIDs   []uuid.UUID       `json:"mentioned_user_ids,omitempty"   gorm:"serializer:json"`
	DeduplicationKey   *string           `json:"deduplication_key,omitempty"`
	Priority           Priority          `json:"priority"`
	AttemptCount       int               `json:"-"`
}

type outcome struct {
	ID            uuid.UUID `json:"id"`
	AttemptCount  int       `json:"attempt_count"`
	State         state     `json:"state"`
	NextAttemptAt time.Time `json:"next_attempt_at"`
}

type store struct{ db *database.DB }

func (s store) insertRecords(ctx context.Context, records []record, now time.Time) error {
	if len(records) == 0 {
		return nil
	}
	encoded, err := json.Marshal(records)
	if err != nil {
		return err
	}
	// A deleted recipient does not fail the others. ORDER BY makes concurrent transactions wait
	// for each other's deduplication keys in the same order.
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO notifications (id, user_id, email_address, title, body, data, location_subject_ids,
			mentioned_user_ids, deduplication_key, priority, state, attempt_count, next_attempt_at, created_at)
		SELECT id, user_id, email_address, title, body, data, location_subject_ids,
			mentioned_user_ids, encode(sha256(convert_to(deduplication_key, 'UTF8')), 'base64'), priority, 'pending', 0, ?, ?
		FROM json_populate_recordset(NULL::notifications, ?::json)
		WHERE user_id IN (SELECT id FROM users)
		ORDER BY user_id, deduplication_key, id
		ON CONFLICT (user_id, deduplication_key) DO NOTHING`, now, now, string(encoded)).Error
}

func (s store) hasDueRecords(ctx context.Context, priority Priority, now time.Time) (isDue bool, err error) {
	err = s.db.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM notifications WHERE state = 'pending' AND priority = ? AND next_attempt_at <= ?)`,
		priority, now).Scan(&isDue).Error
	return isDue, err
}

func (s store) leaseDueRecords(ctx context.Context, priority Priority, now, leaseEnd time.Time) (records []record, err error) {
	err = s.db.WithContext(ctx).Raw(`
		UPDATE notifications SET attempt_count = attempt_count + 1, next_attempt_at = ?
		WHERE id = ANY (ARRAY(
			SELECT id FROM notifications
			WHERE state = 'pending' AND priority = ? AND next_attempt_at <= ?
			ORDER BY next_attempt_at LIMIT ? FOR UPDATE SKIP LOCKED))
		RETURNING *`, leaseEnd, priority, now, batchSize).Scan(&records).Error
	return records, err
}

// saveOutcomes erases the content of finished notifications, which can hold a location or a live
// link. It skips a row that was leased again in the meantime.
func (s store) saveOutcomes(ctx context.Context, outcomes []outcome) error {
	encoded, err := json.Marshal(outcomes)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Exec(`
		UPDATE notifications SET state = outcome.state, next_attempt_at = outcome.next_attempt_at,
			title = CASE outcome.state WHEN 'pending' THEN title ELSE '' END,
			body = CASE outcome.state WHEN 'pending' THEN body ELSE '' END,
			data = CASE outcome.state WHEN 'pending' THEN data END,
			location_subject_ids = CASE outcome.state WHEN 'pending' THEN location_subject_ids END,
			mentioned_user_ids = CASE outcome.state WHEN 'pending' THEN mentioned_user_ids END
		FROM json_to_recordset(?::json) AS outcome (id uuid, attempt_count integer, state text, next_attempt_at timestamptz)
		WHERE notifications.id = outcome.id AND notifications.attempt_count = outcome.attempt_count`, string(encoded)).Error
}

func (s store) deletePendingMentions(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		DELETE FROM notifications
		WHERE state = 'pending' AND to_jsonb(?::uuid) <@ ANY (ARRAY[location_subject_ids, mentioned_user_ids])`, userID).Error
}

// listEmailSenderIDs returns one element per email.
func (s store) listEmailSenderIDs(ctx context.Context, address string, since time.Time) (senderIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Table("notifications").
		Where("email_address = ? AND created_at > ?", address, since).Pluck("user_id", &senderIDs).Error
	return senderIDs, err
}

func (s store) deleteCreatedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM notifications WHERE created_at < ?", cutoff).Error
}

func (s store) listDevices(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]Device, error) {
	type userDevice struct {
		UserID uuid.UUID
		Device
	}
	var rows []userDevice
	err := s.db.WithContext(ctx).Raw(`
		SELECT sessions.user_id, push_devices.platform, push_devices.token
		FROM push_devices JOIN sessions ON sessions.id = session_id
		WHERE sessions.user_id = ANY (?::uuid[])`, database.NewArray(userIDs)).Scan(&rows).Error
	return lo.GroupByMap(rows, func(row userDevice) (uuid.UUID, Device) { return row.UserID, row.Device }), err
}

func (s store) replaceDevice(ctx context.Context, sessionID uuid.UUID, device Device) error {
	return s.db.WithContext(ctx).Exec(`
		WITH replaced AS (DELETE FROM push_devices WHERE session_id = ? AND token <> ?)
		INSERT INTO push_devices (session_id, token, platform) VALUES (?, ?, ?)
		ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform`,
		sessionID, device.Token, sessionID, device.Token, device.Platform).Error
}
