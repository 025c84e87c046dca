// Package leaveby computes when a user must leave in order to arrive on time. An Estimate reveals
// the user's distance from the destination, so only that user may receive it.
package leaveby

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	// Margin is the time between the planned arrival and the deadline.
	Margin = 10 * time.Minute

	arrivalRadiusM = 150

	// No drive is assumed to take longer than maxDetourDuration plus the straight line at minAverageSpeedMps.
	maxDetourDuration  = 45 * time.Minute
	minAverageSpeedMps = 4
)

// Status is Known, or the reason why an Estimate has no time.
type Status string

// The statuses.
const (
	Known      Status = "known"
	Arrived    Status = "arrived"
	NoLocation Status = "no_location"
	NoRoute    Status = "no_route"
)

// Estimate has a LeaveAt and a TravelTime only if its Status is Known.
type Estimate struct {
	Status     Status
	LeaveAt    time.Time
	TravelTime time.Duration
}

// IsDue reports whether the time to leave has come.
func (e Estimate) IsDue(now time.Time) bool {
	return e.Status == Known && !now.Before(e.LeaveAt)
}

// Router estimates a drive. An error means that there is no route.
type Router interface {
	EstimateTravelTime(ctx context.Context, from, to geo.Point, departAt time.Time) (time.Duration, error)
}

// Estimator applies the rule: leave by deadline − travel time − Margin.
type Estimator struct {
	Router Router
	Clock  clockwork.Clock
}

// CanBeDue is false while no drive needs to start yet, which saves a job its route searches.
func (e Estimator) CanBeDue(origin, destination geo.Point, deadline time.Time) bool {
	maxTravelTime := maxDetourDuration + time.Duration(geo.ComputeDistanceM(origin, destination)/minAverageSpeedMps)*time.Second
	return e.Clock.Until(deadline) <= maxTravelTime+Margin
}

// ComputeEstimate starts from fix, the user's latest, which may be nil or stale.
func (e Estimator) ComputeEstimate(ctx context.Context, fix *location.Fix, destination geo.Point, deadline time.Time) Estimate {
	now := e.Clock.Now()
	if fix == nil || fix.IsStale(now) {
		return Estimate{Status: NoLocation}
	}
	if geo.ComputeDistanceM(fix.Point, destination) <= arrivalRadiusM {
		return Estimate{Status: Arrived}
	}

	// Traffic depends on the departure time, so the second pass departs at the first one's result.
	estimate := Estimate{Status: Known, LeaveAt: deadline.Add(-Margin)}
	for range 2 {
		travelTime, err := e.Router.EstimateTravelTime(ctx, fix.Point, destination, lo.Latest(estimate.LeaveAt, now))
		if err != nil {
			return Estimate{Status: NoRoute}
		}
		estimate.TravelTime, estimate.LeaveAt = travelTime, deadline.Add(-travelTime-Margin)
	}
	return estimate
}
