package jobs

import (
	"context"
	"time"

	"porchlight.app/server/internal/database"
)

// claimDueJobs starts a new period for each due job, or for every job if claimAll is set, and
// returns their names.
func (r *Runner) claimDueJobs(ctx context.Context, claimAll bool) ([]string, error) {
	now := r.clock.Now()
	var names []string
	var nextRunTimes []time.Time
	for name, entry := range r.schedules {
		names = append(names, name)
		// Without the margin, timer jitter would often postpone a job by a whole tick.
		nextRunTimes = append(nextRunTimes, now.Add(entry.interval-schedulerTickInterval/2))
	}
	// ORDER BY makes replicas lock the rows in the same order.
	query := r.db.WithContext(ctx).Raw(`
		INSERT INTO job_schedules (name, next_run_at)
		SELECT * FROM unnest(?::text[], ?::timestamptz[]) ORDER BY 1
		ON CONFLICT (name) DO UPDATE SET next_run_at = excluded.next_run_at
		WHERE ? OR job_schedules.next_run_at <= ?
		RETURNING name`,
		database.NewArray(names), database.NewArray(nextRunTimes), claimAll, now)
	// If ctx is canceled between two rows, GORM's Scan appends an empty name.
	return database.ScanRows(query, func(name *string) []any { return []any{name} })
}
