package feed

import (
	"context"
	"time"

	"porchlight.app/server/internal/database"
)

type snapshot struct {
	Name         string
	Payload      []byte
	Checksum     string
	IsIncomplete bool
	FetchedAt    time.Time
}

type store struct{ db *database.DB }

// findSnapshot returns nil if there is none, and omits a Payload that has loadedChecksum.
func (s store) findSnapshot(ctx context.Context, name, loadedChecksum string) (*snapshot, error) {
	var row *snapshot
	err := s.db.WithContext(ctx).Raw(`
		SELECT name, checksum, is_incomplete, fetched_at, CASE WHEN checksum <> ? THEN payload END AS payload
		FROM feed_snapshots WHERE name = ?`, loadedChecksum, name).Scan(&row).Error
	return row, err
}

// saveSnapshot ignores a slow read that started before the stored one.
func (s store) saveSnapshot(ctx context.Context, row snapshot) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO feed_snapshots (name, payload, checksum, is_incomplete, fetched_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (name) DO UPDATE SET payload = excluded.payload, checksum = excluded.checksum,
			is_incomplete = excluded.is_incomplete, fetched_at = excluded.fetched_at
		WHERE feed_snapshots.fetched_at <= excluded.fetched_at`,
		row.Name, row.Payload, row.Checksum, row.IsIncomplete, row.FetchedAt).Error
}
