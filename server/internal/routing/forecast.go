package routing

import (
	"context"
	"time"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/weather"
)

// A driver who missed a turn needs the new route more than its weather.
const weatherTimeout = 1500 * time.Millisecond

// addForecasts sets each segment's Forecast with one call to the provider. A failure leaves them nil.
func (s *Service) addForecasts(ctx context.Context, routes []Route, departAt time.Time) feed.Status {
	if s.dependencies.Weather == nil {
		return feed.Status{State: feed.NotConnected}
	}
	var segments []*Segment
	var queries []weather.Query
	for _, route := range routes {
		if route.SameAs != "" {
			continue // It shares the segments of the identical route.
		}
		for index, segment := range route.Segments {
			segments = append(segments, &route.Segments[index])
			queries = append(queries, weather.Query{Point: segment.Point, At: departAt.Add(time.Duration(segment.StartS) * time.Second)})
		}
	}

	ctx, cancel := context.WithTimeout(ctx, weatherTimeout)
	defer cancel()
	forecasts, err := s.dependencies.Weather.GetForecasts(ctx, queries)
	if err != nil || len(forecasts) != len(queries) {
		s.dependencies.Logger.WarnContext(ctx, "get forecasts", "queryCount", len(queries), "forecastCount", len(forecasts), "error", err)
		return feed.Status{State: feed.Unavailable}
	}
	for index, segment := range segments {
		segment.Forecast = &forecasts[index]
	}
	return feed.Status{State: feed.Current, UpdatedAt: new(s.dependencies.Clock.Now())}
}
