package plannedtrip

import (
	"context"
	"errors"
	"time"

	"porchlight.app/server/internal/routing"
)

const (
	// Typical traffic and crime risk are constant within an hour.
	departureInterval = time.Hour
	departureCount    = 5
)

// Departure is one time to leave. It has no Routes if closures block all of them.
type Departure struct {
	DepartAt time.Time
	Routes   []routing.Route
}

// CompareDepartures plans request at departureCount times centered on its DepartAt. Later times
// replace those that have passed.
func (s *Service) CompareDepartures(ctx context.Context, request routing.Request) ([]Departure, error) {
	if err := s.checkDeparture(request.DepartAt); err != nil {
		return nil, err
	}
	earlierCount := min(departureCount/2, s.clock.Until(request.DepartAt)/departureInterval)
	request.DepartAt = request.DepartAt.Add(-earlierCount * departureInterval)

	departures := make([]Departure, departureCount)
	for index := range departures {
		plan, err := s.routes.PlanRoutes(ctx, request)
		if err != nil && !errors.Is(err, routing.ErrRoadsClosed) {
			return nil, err
		}
		departures[index] = Departure{DepartAt: request.DepartAt, Routes: plan.Routes}
		request.DepartAt = request.DepartAt.Add(departureInterval)
	}
	return departures, nil
}
