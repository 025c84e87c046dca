package demofamily

import (
	"math"
	"time"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	accuracyM      = 8
	unknownHeading = -1
	// The speed oscillates by this fraction, over about 1.5 km.
	speedVariation        = 0.2
	speedRadiansPerDegree = 450
)

// track builds a member's pings in time order. position and time are where it currently ends.
type track struct {
	profile  profile
	position geo.Point
	time     time.Time
	pings    []location.Ping
}

func (t *track) appendPing(speedMps, headingDeg float64) {
	t.pings = append(t.pings, location.Ping{
		Point: t.position, At: t.time, AccuracyM: accuracyM,
		SpeedMps: speedMps, HeadingDeg: headingDeg, Battery: t.profile.batteryPercent,
	})
}

// appendStay adds a stationary ping every interval, and one at end.
func (t *track) appendStay(end time.Time, interval time.Duration) {
	for t.time.Before(end) {
		t.time = t.time.Add(min(interval, end.Sub(t.time)))
		t.appendPing(0, unknownHeading)
	}
}

// appendTrip adds a ping every interval along path, the last one at its end.
func (t *track) appendTrip(path []geo.Point, interval time.Duration) {
	for len(path) > 0 {
		t.time = t.time.Add(interval)
		speedMps := t.profile.speedMps * (1 + speedVariation*math.Sin((t.position.Lat+t.position.Lng)*speedRadiansPerDegree))
		previous, remainingM := t.position, speedMps*interval.Seconds()
		for len(path) > 0 && geo.ComputeDistanceM(t.position, path[0]) <= remainingM {
			remainingM -= geo.ComputeDistanceM(t.position, path[0])
			t.position, path = path[0], path[1:]
		}
		if len(path) > 0 {
			t.position = geo.ComputeDestination(t.position, geo.ComputeBearingDeg(t.position, path[0]), remainingM)
		}
		t.appendPing(speedMps, geo.ComputeBearingDeg(previous, t.position))
	}
}
