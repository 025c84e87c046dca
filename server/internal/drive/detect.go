// Package drive derives a user's drive history from their pings. Nothing is stored, so a late
// upload needs no correction and the ping path does no extra work.
package drive

import (
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	maxAccuracyM = 100
	// Above walking pace, so that a parking lot or a traffic jam is part of the drive.
	movingSpeedMps = 3
	// Faster pings come from an aircraft.
	maxRoadSpeedMps = 90
	// No turn makes the path through a fix this much faster than the path that bypasses it.
	maxDetourSpeedMps = 15
	// A parked phone pings rarely, so the first moving ping can be some blocks from the start.
	maxEndpointDistanceM = 1_000
)

// Drive is one journey between two stops.
type Drive struct {
	StartedAt   time.Time
	EndedAt     time.Time
	Path        []geo.Point
	DistanceM   float64
	TopSpeedMps float64
}

// sample is a trusted fix with its reported or derived speed.
type sample struct {
	location.Fix
	estimatedSpeedMps float64
}

// detectDrives takes fixes in time order and returns drives in time order.
func detectDrives(fixes []location.Fix) []Drive {
	samples := toSamples(removeOutliers(fixes))
	var drives []Drive
	for first := 0; first < len(samples); first++ {
		if !samples[first].isMoving() {
			continue
		}
		last := findLastMovingIndex(samples, first)
		if meetsDrivingRule(samples[first : last+1]) {
			drives = append(drives, buildDrive(samples, first, last))
		}
		first = last
	}
	return drives
}

func (s sample) isMoving() bool {
	return s.estimatedSpeedMps > movingSpeedMps && s.estimatedSpeedMps <= maxRoadSpeedMps
}

func removeOutliers(fixes []location.Fix) []location.Fix {
	fixes = lo.Filter(fixes, func(fix location.Fix, _ int) bool { return fix.AccuracyM <= maxAccuracyM })
	return lo.Filter(fixes, func(fix location.Fix, index int) bool {
		if index == 0 || index == len(fixes)-1 {
			return true
		}
		previous, next := fixes[index-1], fixes[index+1]
		throughSpeedMps := min(computeSpeedMps(previous, fix), computeSpeedMps(fix, next))
		return throughSpeedMps <= computeSpeedMps(previous, next)+maxDetourSpeedMps
	})
}

func toSamples(fixes []location.Fix) []sample {
	return lo.Map(fixes, func(fix location.Fix, index int) sample {
		if fix.SpeedMps != nil || index == 0 || index == len(fixes)-1 {
			return sample{Fix: fix, estimatedSpeedMps: lo.FromPtr(fix.SpeedMps)}
		}
		// One wrong position affects two of these three speeds at most.
		previous, next := fixes[index-1], fixes[index+1]
		speedMps := min(computeSpeedMps(previous, fix), computeSpeedMps(fix, next), computeSpeedMps(previous, next))
		return sample{Fix: fix, estimatedSpeedMps: speedMps}
	})
}

// The movement continues through a short stop, and through a longer loss of signal if the distance
// covered meanwhile shows that the car kept going.
func findLastMovingIndex(samples []sample, first int) int {
	last := first
	for index := first + 1; index < len(samples) && !samples[last].IsStale(samples[index].At); index++ {
		if !samples[index].isMoving() {
			continue
		}
		isLongInterval := samples[index].At.Sub(samples[last].At) > location.DrivingEndDelay
		if isLongInterval && computeSpeedMps(samples[last].Fix, samples[index].Fix) <= movingSpeedMps {
			break
		}
		last = index
	}
	return last
}

func meetsDrivingRule(samples []sample) bool {
	runStart := 0
	for index, current := range samples {
		if current.estimatedSpeedMps <= location.DrivingSpeedMps {
			runStart = index + 1
		} else if current.At.Sub(samples[runStart].At) >= location.DrivingStartDelay {
			return true
		}
	}
	return false
}

func buildDrive(samples []sample, first, last int) Drive {
	drive := Drive{StartedAt: samples[first].At, EndedAt: samples[last].At, TopSpeedMps: computeTopSpeedMps(samples[first : last+1])}
	if first > 0 && areAdjacent(samples[first-1], samples[first]) {
		first--
	}
	if last+1 < len(samples) && areAdjacent(samples[last], samples[last+1]) {
		last++
	}
	drive.Path = lo.Map(samples[first:last+1], func(current sample, _ int) geo.Point { return current.Point })
	for index := 1; index < len(drive.Path); index++ {
		drive.DistanceM += geo.ComputeDistanceM(drive.Path[index-1], drive.Path[index])
	}
	return drive
}

// A reported speed counts only as far as the next sample confirms it. A derived one already rests
// on three fixes.
func computeTopSpeedMps(samples []sample) (topSpeedMps float64) {
	for index, current := range samples[:len(samples)-1] {
		speedMps := current.estimatedSpeedMps
		if current.SpeedMps != nil {
			speedMps = min(speedMps, samples[index+1].estimatedSpeedMps)
		}
		topSpeedMps = max(topSpeedMps, speedMps)
	}
	return topSpeedMps
}

func areAdjacent(earlier, later sample) bool {
	return !earlier.IsStale(later.At) && geo.ComputeDistanceM(earlier.Point, later.Point) <= maxEndpointDistanceM
}

// A user's pings have distinct times, so the interval is positive.
func computeSpeedMps(from, to location.Fix) float64 {
	return geo.ComputeDistanceM(from.Point, to.Point) / to.At.Sub(from.At).Seconds()
}
