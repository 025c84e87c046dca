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

// CountRecentFailures counts the failed notifications of the last hour, for each priority that has one.
func (s *Service) CountRecentFailures(ctx context.Context) (map[string]float64, error) {
	return s.dependencies.DB.QueryNumbers(ctx, `
		SELECT priority AS key, count(*) AS value
		FROM notifications WHERE state = 'failed' AND created_at > ? GROUP BY priority`, s.dependencies.Clock.Now().Add(-time.Hour))
}
