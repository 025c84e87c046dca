package checkin

import "context"

// MeasureOverdueAges returns the seconds since the oldest deadline that RaiseOverdue has yet to
// process, for each kind that has one.
func (s *Service) MeasureOverdueAges(ctx context.Context) (map[string]float64, error) {
	now := s.clock.Now()
	return s.db.QueryNumbers(ctx, `
		SELECT kind AS key, extract(epoch FROM ?::timestamptz - min(deadline_at)) AS value
		FROM check_ins WHERE state = 'pending' AND deadline_at < ? GROUP BY kind`, now, now)
}
