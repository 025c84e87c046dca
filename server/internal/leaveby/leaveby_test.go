package leaveby_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/leaveby"
	"porchlight.app/server/internal/location"
)

var (
	home   = geo.Point{Lat: 38.9, Lng: -77.03}
	field  = geo.Point{Lat: 39, Lng: -77.03}
	island = geo.Point{Lat: 32.3, Lng: -64.8}
)

// rushHourRouter takes 40 minutes for a departure from 16:00 to 17:00, and 20 otherwise.
type rushHourRouter struct{}

func (rushHourRouter) EstimateTravelTime(_ context.Context, _, to geo.Point, departAt time.Time) (time.Duration, error) {
	switch {
	case to == island:
		return 0, errors.New("no route")
	case departAt.Hour() == 16:
		return 40 * time.Minute, nil
	default:
		return 20 * time.Minute, nil
	}
}

func newTime(hour, minute int) time.Time {
	return time.Date(2026, time.June, 10, hour, minute, 0, 0, time.UTC)
}

func TestComputeEstimate(t *testing.T) {
	t.Parallel()
	estimator := leaveby.Estimator{Router: rushHourRouter{}, Clock: clockwork.NewFakeClockAt(newTime(12, 0))}
	freshFix := &location.Fix{Point: home, At: newTime(11, 45)}
	for name, testCase := range map[string]struct {
		fix         *location.Fix
		destination geo.Point
		deadline    time.Time
		expected    leaveby.Estimate
	}{
		"subtracts the travel time and 10 minutes": {
			freshFix, field, newTime(15, 0),
			leaveby.Estimate{Status: leaveby.Known, LeaveAt: newTime(14, 30), TravelTime: 20 * time.Minute},
		},
		"uses the traffic at the departure time": {
			freshFix, field, newTime(17, 15),
			leaveby.Estimate{Status: leaveby.Known, LeaveAt: newTime(16, 25), TravelTime: 40 * time.Minute},
		},
		"returns a past time for a late user": {
			freshFix, field, newTime(12, 15),
			leaveby.Estimate{Status: leaveby.Known, LeaveAt: newTime(11, 45), TravelTime: 20 * time.Minute},
		},
		"has no time with a fix older than 15 minutes": {
			&location.Fix{Point: home, At: newTime(11, 44)}, field, newTime(15, 0),
			leaveby.Estimate{Status: leaveby.NoLocation},
		},
		"has no time without a fix":      {nil, field, newTime(15, 0), leaveby.Estimate{Status: leaveby.NoLocation}},
		"has no time without a route":    {freshFix, island, newTime(15, 0), leaveby.Estimate{Status: leaveby.NoRoute}},
		"has no time at the destination": {freshFix, home, newTime(15, 0), leaveby.Estimate{Status: leaveby.Arrived}},
	} {
		t.Run(name, func(t *testing.T) {
			actual := estimator.ComputeEstimate(t.Context(), testCase.fix, testCase.destination, testCase.deadline)

			require.Equal(t, testCase.expected, actual)
		})
	}
}

func TestEstimateIsDueFromLeaveAt(t *testing.T) {
	t.Parallel()
	estimate := leaveby.Estimate{Status: leaveby.Known, LeaveAt: newTime(14, 30)}

	require.False(t, estimate.IsDue(newTime(14, 29)))
	require.True(t, estimate.IsDue(newTime(14, 30)))
}

func TestEstimateWithoutTimeIsNeverDue(t *testing.T) {
	t.Parallel()
	require.False(t, leaveby.Estimate{Status: leaveby.NoLocation}.IsDue(newTime(14, 30)))
}
