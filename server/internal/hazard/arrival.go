package hazard

import (
	"math"
	"slices"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
)

// EstimateArrival returns when the storm reaches target, a point inside the hazard. It returns
// nil if the feed gives no motion, or if a warning's storm has already passed.
func (h *Hazard) EstimateArrival(target geo.Point, now time.Time) *time.Time {
	if h.Kind == KindCone {
		return h.estimateCycloneArrival(target, now)
	}
	if !h.IsMoving() {
		return nil
	}
	distanceM := h.Motion.computeDistanceAlongHeadingM(target)
	arrivalTime := h.Motion.computeTimeAfter(distanceM)
	if distanceM < 0 || arrivalTime.Before(now) {
		return nil
	}
	return &arrivalTime
}

// ComputeTrack returns the storm's last observed position followed by its predicted ones. A line
// of storms is represented by its middle.
func (h *Hazard) ComputeTrack() []TrackPoint {
	if h.Motion == nil {
		return nil
	}
	first, last := h.Motion.Positions[0], h.Motion.Positions[len(h.Motion.Positions)-1]
	center := geo.ComputeDestination(first, geo.ComputeBearingDeg(first, last), geo.ComputeDistanceM(first, last)/2)
	track := []TrackPoint{{Point: center, At: h.Motion.ObservedAt}}
	if h.Kind == KindCone {
		return append(track, lo.Filter(h.Forecast, func(point TrackPoint, _ int) bool { return point.At.After(h.Motion.ObservedAt) })...)
	}
	if distanceM := h.Motion.SpeedMps * h.EndsAt.Sub(h.Motion.ObservedAt).Seconds(); distanceM > 0 {
		track = append(track, TrackPoint{Point: geo.ComputeDestination(center, h.Motion.HeadingDeg, distanceM), At: h.EndsAt})
	}
	return track
}

// Cyclones turn, so the estimate ignores the current heading.
func (h *Hazard) estimateCycloneArrival(target geo.Point, now time.Time) *time.Time {
	var estimates []time.Time
	if h.IsMoving() {
		estimates = append(estimates, h.Motion.computeTimeAfter(geo.ComputeDistanceM(h.Motion.Positions[0], target)))
	}
	if len(h.Forecast) > 1 {
		estimates = append(estimates, findClosestApproach(h.Forecast, target))
	}
	if len(estimates) == 0 {
		return nil
	}
	return new(lo.Latest(slices.MinFunc(estimates, time.Time.Compare), now))
}

// IsMoving reports whether the feed gives the storm a forward speed.
func (h *Hazard) IsMoving() bool {
	return h.Motion != nil && h.Motion.SpeedMps > 0
}

func (m *Motion) computeTimeAfter(distanceM float64) time.Time {
	return m.ObservedAt.Add(time.Duration(distanceM/m.SpeedMps) * time.Second)
}

// For a line of storms, the distance starts at the point of the line that is heading for target.
func (m *Motion) computeDistanceAlongHeadingM(target geo.Point) float64 {
	offsets := lo.Map(m.Positions, func(position geo.Point, _ int) offset { return computeOffset(position, m.HeadingDeg, target) })
	for index := range len(offsets) - 1 {
		if start, end := offsets[index], offsets[index+1]; start.acrossM*end.acrossM < 0 {
			return start.alongM + (end.alongM-start.alongM)*start.acrossM/(start.acrossM-end.acrossM)
		}
	}
	return lo.MinBy(offsets, func(first, second offset) bool { return math.Abs(first.acrossM) < math.Abs(second.acrossM) }).alongM
}

// Forecast points are 12 to 24 hours apart, so the time is interpolated between them.
func findClosestApproach(forecast []TrackPoint, target geo.Point) (closestTime time.Time) {
	closestDistanceM := math.Inf(1)
	for index := range len(forecast) - 1 {
		start, end := forecast[index], forecast[index+1]
		bearingDeg, lengthM := geo.ComputeBearingDeg(start.Point, end.Point), max(1, geo.ComputeDistanceM(start.Point, end.Point))
		alongM := lo.Clamp(computeOffset(start.Point, bearingDeg, target).alongM, 0, lengthM)
		if distanceM := geo.ComputeDistanceM(geo.ComputeDestination(start.Point, bearingDeg, alongM), target); distanceM < closestDistanceM {
			closestDistanceM = distanceM
			closestTime = start.At.Add(time.Duration(end.At.Sub(start.At).Seconds()*alongM/lengthM) * time.Second)
		}
	}
	return closestTime
}

// offset is a displacement split into its components along and across a heading.
type offset struct{ alongM, acrossM float64 }

func computeOffset(origin geo.Point, headingDeg float64, target geo.Point) offset {
	distanceM := geo.ComputeDistanceM(origin, target)
	sine, cosine := math.Sincos((geo.ComputeBearingDeg(origin, target) - headingDeg) * math.Pi / 180)
	return offset{alongM: distanceM * cosine, acrossM: distanceM * sine}
}
