// Package locationtest builds location histories for tests.
package locationtest

import (
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

// The app's ping intervals.
const (
	DrivingInterval    = 10 * time.Second
	StationaryInterval = 10 * time.Minute
)

// Track is a history in time order. Each method appends to it and returns the receiver.
type Track struct{ Fixes []location.Fix }

// NewTrack starts with one stationary fix.
func NewTrack(point geo.Point, at time.Time) *Track {
	return new(Track).JumpTo(point, at)
}

// GetLastFix returns where and when the track ends.
func (t *Track) GetLastFix() location.Fix {
	return t.Fixes[len(t.Fixes)-1]
}

// JumpTo adds one stationary fix, with none on the way.
func (t *Track) JumpTo(point geo.Point, at time.Time) *Track {
	return t.appendFix(point, at, 0)
}

// StayUntil adds stationary fixes, the last one at end.
func (t *Track) StayUntil(end time.Time) *Track {
	for last := t.GetLastFix(); last.At.Before(end); last = t.GetLastFix() {
		t.JumpTo(last.Point, lo.Earliest(last.At.Add(StationaryInterval), end))
	}
	return t
}

// StayFor is StayUntil with a relative end.
func (t *Track) StayFor(duration time.Duration) *Track {
	return t.StayUntil(t.GetLastFix().At.Add(duration))
}

// ArriveAt stays until one ping interval before at, and is at point then.
func (t *Track) ArriveAt(point geo.Point, at time.Time) *Track {
	return t.StayUntil(at.Add(-StationaryInterval)).JumpTo(point, at)
}

// MoveNorth adds a fix every DrivingInterval.
func (t *Track) MoveNorth(speedMps float64, duration time.Duration) *Track {
	for range duration / DrivingInterval {
		last := t.GetLastFix()
		t.appendFix(geo.ComputeDestination(last.Point, 0, speedMps*DrivingInterval.Seconds()), last.At.Add(DrivingInterval), speedMps)
	}
	return t
}

func (t *Track) appendFix(point geo.Point, at time.Time, speedMps float64) *Track {
	t.Fixes = append(t.Fixes, location.Fix{Point: point, At: at, AccuracyM: 5, SpeedMps: &speedMps})
	return t
}
