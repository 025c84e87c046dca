package notification

import (
	"context"
	"time"
)

// MeasurePendingAges returns the age in seconds of the oldest pending notification, for each
// priority that has one.
func (s *Service) MeasurePendingAges(ctx context.Context) (map[string]float64, error) {
	return s.dependencies.DB.QueryNumbers(ctx, `
		SELECT priority AS key, extract(epoch FROM ?::timestamptz - min(created_at)) AS value
		FROM notifications WHERE state = 'pending' GROUP BY priority`, s.dependencies.Clock.Now())
}

// CountRecentFailures counts the notifications that failed in the last hour, for each priority that has one.
func (s *Service) CountRecentFailures(ctx context.Context) (map[string]float64, error) {
	now := s.dependencies.Clock.Now()
	// A finished row's next_attempt_at is the time of its outcome. The bound on created_at selects an index.
	return s.dependencies.DB.QueryNumbers(ctx, `
		SELECT priority AS key, count(*) AS value
		FROM notifications WHERE state = 'failed' AND next_attempt_at > ? AND created_at > ?
		GROUP BY priority`, now.Add(-time.Hour), now.Add(-6*time.Hour))
}
