package sharing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

var (
	grantsTable    = clause.Table{Name: "share_grants"}
	overridesTable = clause.Table{Name: "share_overrides"}
)

// selectAccesses takes an array of subject IDs. A subject without a circle yields one row, with
// themselves as the viewer. MATERIALIZED reads a subject's grants once instead of once per viewer.
const selectAccesses = `
	WITH subject AS MATERIALIZED (
		SELECT users.id, paused, circle_id, join_order, COALESCE(plan_type, 'none') AS circle_plan,
			ARRAY(SELECT viewer_id FROM share_grants WHERE subject_id = users.id) AS granted_ids,
			ARRAY(SELECT viewer_id FROM share_overrides WHERE subject_id = users.id) AS override_ids
		FROM users
		LEFT JOIN memberships ON memberships.user_id = users.id
		LEFT JOIN circles ON circles.id = circle_id
		WHERE users.id = ANY(?)
	)
	SELECT subject.id, viewer.id, subject.paused, (SELECT tier FROM users WHERE id = viewer.id), circle_plan,
		viewer.id = ANY(granted_ids), viewer.id = ANY(override_ids)
	FROM subject
	LEFT JOIN memberships AS viewer_membership USING (circle_id)
	CROSS JOIN LATERAL (SELECT COALESCE(viewer_membership.user_id, subject.id) AS id) AS viewer`

type store struct{ db *database.DB }

func (s store) listAccessesToSubjects(ctx context.Context, subjectIDs []uuid.UUID) ([]Access, error) {
	return s.listAccesses(ctx, "ORDER BY viewer_membership.join_order", database.NewKeyArray(subjectIDs))
}

func (s store) listAccessesOfViewer(ctx context.Context, viewerID uuid.UUID) ([]Access, error) {
	subjectIDs := gorm.Expr(`ARRAY(
		SELECT user_id FROM memberships WHERE circle_id = (SELECT circle_id FROM memberships WHERE user_id = ?)
	) || ?::uuid`, viewerID, viewerID)
	return s.listAccesses(ctx, "WHERE viewer.id = ? ORDER BY subject.join_order", subjectIDs, viewerID)
}

func (s store) listAccesses(ctx context.Context, clauses string, arguments ...any) ([]Access, error) {
	return database.ScanRows(s.db.WithContext(ctx).Raw(selectAccesses+" "+clauses, arguments...), func(row *Access) []any {
		return []any{&row.SubjectID, &row.ViewerID, &row.IsPaused, &row.ViewerTier, &row.CirclePlan, &row.HasGrant, &row.HasOverride}
	})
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
	err := s.db.WithContext(ctx).Raw("SELECT id, time_zone FROM users WHERE id = ANY(?)", database.NewKeyArray(userIDs)).Scan(&rows).Error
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
