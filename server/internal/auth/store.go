package auth

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/database"
)

type oneTimeCode struct {
	UserID   uuid.UUID
	CodeHash []byte
}

type store struct{ db *database.DB }

func (s store) insertSession(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Create(&session).Error
}

// checkSessionsExist returns one result per element of sessionIDs, in order.
func (s store) checkSessionsExist(ctx context.Context, sessionIDs []uuid.UUID) ([]bool, error) {
	query := s.db.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM sessions WHERE sessions.id = requested.id)
		FROM unnest(?) WITH ORDINALITY AS requested (id, ordinal)
		ORDER BY ordinal`,
		database.NewKeyArray(sessionIDs))
	return database.ScanRows(query, func(exists *bool) []any { return []any{exists} })
}

func (s store) listSessions(ctx context.Context, userID uuid.UUID) ([]Session, error) {
	var sessions []Session
	err := s.db.WithContext(ctx).Order("renewed_at DESC, id").Find(&sessions, "user_id = ?", userID).Error
	return sessions, err
}

func (s store) updateRenewalTime(ctx context.Context, sessionID uuid.UUID, renewedAt time.Time) error {
	return s.db.WithContext(ctx).Model(&Session{}).Where("id = ?", sessionID).Update("renewed_at", renewedAt).Error
}

func (s store) deleteSessions(ctx context.Context, userID uuid.UUID, sessionIDs []uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&Session{}, "user_id = ? AND id IN ?", userID, sessionIDs).Error
}

func (s store) deleteSessionsRenewedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&Session{}, "renewed_at < ?", cutoff).Error
}

// upsertCode stores nothing once the user's row has reached maxCodeRequestCount.
func (s store) upsertCode(ctx context.Context, userID uuid.UUID, codeHash []byte, expiresAt time.Time) (isStored bool, err error) {
	result := s.db.WithContext(ctx).Exec(`
		INSERT INTO one_time_codes AS previous (user_id, code_hash, expires_at) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET
			code_hash = excluded.code_hash,
			expires_at = excluded.expires_at,
			attempt_count = 0,
			request_count = previous.request_count + 1
		WHERE previous.request_count < ?`,
		userID, codeHash, expiresAt, maxCodeRequestCount)
	return result.RowsAffected == 1, result.Error
}

// claimCodeAttempt returns the zero value unless email has an unexpired code with attempts left.
func (s store) claimCodeAttempt(ctx context.Context, email string, now time.Time) (oneTimeCode, error) {
	var code oneTimeCode
	err := s.db.WithContext(ctx).Raw(`
		UPDATE one_time_codes SET attempt_count = attempt_count + 1
		WHERE user_id = (SELECT id FROM users WHERE email = ?) AND expires_at > ? AND attempt_count < ?
		RETURNING user_id, code_hash`,
		email, now, maxCodeAttemptCount).Scan(&code).Error
	return code, err
}

func (s store) refundCodeAttempt(ctx context.Context, code oneTimeCode) error {
	return s.db.WithContext(ctx).Exec(
		"UPDATE one_time_codes SET attempt_count = attempt_count - 1 WHERE user_id = ? AND code_hash = ?", code.UserID, code.CodeHash).Error
}

func (s store) deleteCode(ctx context.Context, code oneTimeCode) error {
	result := s.db.WithContext(ctx).Delete(&oneTimeCode{}, "user_id = ? AND code_hash = ?", code.UserID, code.CodeHash)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrInvalidCode.WithDetail("a concurrent request used or replaced the code")
	}
	return result.Error
}

func (s store) deleteExpiredCodes(ctx context.Context, now time.Time) error {
	return s.db.WithContext(ctx).Delete(&oneTimeCode{}, "expires_at <= ?", now).Error
}

func (s store) listLocationRecipientNames(ctx context.Context, userID uuid.UUID) (names []string, err error) {
	err = s.db.WithContext(ctx).Raw(`
		SELECT display_name AS name FROM users WHERE id IN (
			SELECT viewer_id FROM share_grants WHERE subject_id = @userID
			UNION SELECT contact_id FROM sos_contacts WHERE user_id = @userID
		)
		UNION ALL SELECT name FROM sos_external_contacts WHERE user_id = @userID
		ORDER BY name`,
		sql.Named("userID", userID)).Scan(&names).Error
	return names, err
}
