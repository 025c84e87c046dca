package sharing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

var (
	grantsTable    = clause.Table{Name: "share_grants"}
	overridesTable = clause.Table{Name: "share_overrides"}
)

// A subject without a circle yields one row, with themselves as the viewer.
const selectAccesses = `
	SELECT subject.id AS subject_id, viewer.id AS viewer_id, subject.paused AS is_paused,
		viewer.tier AS viewer_tier, COALESCE(circles.plan_type, 'none') AS circle_plan,
		share_grants.subject_id IS NOT NULL AS has_grant,
		share_overrides.subject_id IS NOT NULL AS has_override
	FROM users AS subject
	LEFT JOIN memberships AS subject_membership ON subject_membership.user_id = subject.id
	LEFT JOIN circles ON circles.id = subject_membership.circle_id
	LEFT JOIN memberships AS viewer_membership ON viewer_membership.circle_id = circles.id
	JOIN users AS viewer ON viewer.id = COALESCE(viewer_membership.user_id, subject.id)
	LEFT JOIN share_grants ON (share_grants.subject_id, share_grants.viewer_id) = (subject.id, viewer.id)
	LEFT JOIN share_overrides ON (share_overrides.subject_id, share_overrides.viewer_id) = (subject.id, viewer.id)`

type store struct{ db *database.DB }

func (s store) listAccessesToSubjects(ctx context.Context, subjectIDs []uuid.UUID) ([]Access, error) {
	var accesses []Access
	err := s.db.WithContext(ctx).Raw(selectAccesses+`
		WHERE subject.id = ANY(?::uuid[])
		ORDER BY viewer_membership.join_order`,
		database.NewUUIDArray(subjectIDs)).Scan(&accesses).Error
	return accesses, err
}

func (s store) listAccessesOfViewer(ctx context.Context, viewerID uuid.UUID) ([]Access, error) {
	var accesses []Access
	err := s.db.WithContext(ctx).Raw(selectAccesses+`
		WHERE viewer.id = ? AND subject.id = ANY(ARRAY(
			SELECT user_id FROM memberships WHERE circle_id = (SELECT circle_id FROM memberships WHERE user_id = ?)
		) || ?::uuid)
		ORDER BY subject_membership.join_order`,
		viewerID, viewerID, viewerID).Scan(&accesses).Error
	return accesses, err
}

// insertViewers skips users outside subjectID's circle. With the lock, a concurrent departure
// skips the row too, instead of violating its foreign key.
func (s store) insertViewers(ctx context.Context, table clause.Table, subjectID uuid.UUID, viewerIDs []uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO ? (subject_id, viewer_id)
		SELECT subject.user_id, viewer.user_id
		FROM memberships AS subject JOIN memberships AS viewer USING (circle_id)
		WHERE subject.user_id = ? AND viewer.user_id = ANY(?::uuid[])
		FOR KEY SHARE
		ON CONFLICT DO NOTHING`,
		table, subjectID, database.NewUUIDArray(viewerIDs)).Error
}

func (s store) deleteGrant(ctx context.Context, subjectID, viewerID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM share_grants WHERE subject_id = ? AND viewer_id = ?", subjectID, viewerID).Error
}

func (s store) deleteOverrides(ctx context.Context, subjectID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM share_overrides WHERE subject_id = ?", subjectID).Error
}

func (s store) updatePaused(ctx context.Context, userID uuid.UUID, isPaused bool) error {
	return s.db.WithContext(ctx).Table("users").Where("id = ?", userID).Update("paused", isPaused).Error
}

func (s store) getTimeZones(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]string, error) {
	type row struct {
		ID       uuid.UUID
		TimeZone string
	}
	var rows []row
	err := s.db.WithContext(ctx).Raw("SELECT id, time_zone FROM users WHERE id = ANY(?::uuid[])", database.NewUUIDArray(userIDs)).Scan(&rows).Error
	return lo.SliceToMap(rows, func(user row) (uuid.UUID, string) { return user.ID, user.TimeZone }), err
}

// insertLogEntries skips deleted users. The order keeps concurrent inserts from deadlocking.
func (s store) insertLogEntries(ctx context.Context, subjectIDs, viewerIDs []uuid.UUID, dates []string) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO location_accesses (subject_id, viewer_id, date)
		SELECT entry.*
		FROM unnest(?::uuid[], ?::uuid[], ?::text[]::date[]) AS entry (subject_id, viewer_id, date)
		JOIN users AS subject ON subject.id = entry.subject_id
		JOIN users AS viewer ON viewer.id = entry.viewer_id
		WHERE NOT EXISTS (
			SELECT FROM location_accesses AS logged
			WHERE (logged.subject_id, logged.viewer_id, logged.date) = (entry.subject_id, entry.viewer_id, entry.date)
		)
		ORDER BY entry.subject_id, entry.viewer_id
		FOR KEY SHARE OF subject, viewer
		ON CONFLICT DO NOTHING`,
		database.NewUUIDArray(subjectIDs), database.NewUUIDArray(viewerIDs), database.NewArray(dates)).Error
}

func (s store) listLogEntries(ctx context.Context, subjectID uuid.UUID) ([]LogEntry, error) {
	var entries []LogEntry
	err := s.db.WithContext(ctx).Table("location_accesses").
		Select("viewer_id, display_name, date").
		Joins("JOIN users ON users.id = viewer_id").
		Where("subject_id = ?", subjectID).
		Order("date DESC, display_name").
		Find(&entries).Error
	return entries, err
}

func (s store) deleteLogEntriesBefore(ctx context.Context, date time.Time) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM location_accesses WHERE date < ?::date", date).Error
}
