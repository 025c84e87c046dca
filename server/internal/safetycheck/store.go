package safetycheck

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

// findCheck ignores a check or an answer from cutoff or before.
func (s store) findCheck(ctx context.Context, userID uuid.UUID, cutoff time.Time) (*Check, error) {
	var check *Check
	err := s.db.WithContext(ctx).Raw(`
		SELECT safety_checks.* FROM safety_checks JOIN memberships USING (circle_id)
		WHERE user_id = ? AND requested_at > ?`, userID, cutoff).Scan(&check).Error
	if check == nil || err != nil {
		return nil, err
	}
	return check, s.db.WithContext(ctx).Raw(`
		SELECT safety_check_answers.* FROM safety_check_answers JOIN memberships USING (user_id)
		WHERE circle_id = ? AND answered_at > ? ORDER BY join_order`, check.CircleID, cutoff).Scan(&check.Answers).Error
}

// replaceCheck reports false if the circle's check was requested after cutoff.
func (s store) replaceCheck(ctx context.Context, check Check, cutoff time.Time) (bool, error) {
	result := s.db.WithContext(ctx).Exec(`
		INSERT INTO safety_checks (circle_id, id, requester_id, requested_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (circle_id) DO UPDATE
		SET id = excluded.id, requester_id = excluded.requester_id, requested_at = excluded.requested_at
		WHERE safety_checks.requested_at <= ?`, check.CircleID, check.ID, check.RequesterID, check.RequestedAt, cutoff)
	return result.RowsAffected > 0, result.Error
}

// saveAnswer reports false for a repeated answer and for one that is older than the stored one.
func (s store) saveAnswer(ctx context.Context, answer Answer) (bool, error) {
	result := s.db.WithContext(ctx).Exec(`
		INSERT INTO safety_check_answers AS stored (user_id, check_id, status, answered_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE
		SET check_id = excluded.check_id, status = excluded.status, answered_at = excluded.answered_at
		WHERE stored.answered_at <= excluded.answered_at AND (stored.check_id, stored.status) <> (excluded.check_id, excluded.status)`,
		answer.UserID, answer.CheckID, answer.Status, answer.AnsweredAt)
	return result.RowsAffected > 0, result.Error
}
