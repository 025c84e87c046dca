// Package insight learns a consenting user's frequent places and arrival times from their own
// pings. Its results go to that user alone.
package insight

import (
	"time"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	// A large building with its parking lot; also Home's default radius.
	stayRadiusM     = 150
	minStayDuration = 10 * time.Minute
	// Indoors a position can drift out of the radius and back.
	maxExcursionDuration = 3 * time.Minute
	// In a longer gap the user could have left and returned.
	maxGapDuration = time.Hour
	// Thinning bounds the work per fix, and keeps the dense pings of a drive from moving a center.
	minFixInterval = 30 * time.Second
)

// stay is a period that a user spent within stayRadiusM of one point.
type stay struct {
	center    geo.Point
	startedAt time.Time
	endedAt   time.Time
	// False if the pings resumed here after a gap: startedAt is then no arrival time.
	isArrivalObserved bool
}

// detectStays takes fixes in time order and returns stays in time order.
func detectStays(fixes []location.Fix) []stay {
	fixes = thinFixes(fixes)
	var stays []stay
	for first := 0; first < len(fixes); first++ {
		center, last := extendStay(fixes, first)
		if fixes[last].At.Sub(fixes[first].At) < minStayDuration {
			continue
		}
		stays = append(stays, stay{
			center:            center,
			startedAt:         fixes[first].At,
			endedAt:           fixes[last].At,
			isArrivalObserved: first > 0 && !fixes[first-1].IsStale(fixes[first].At),
		})
		first = last
	}
	return stays
}

func thinFixes(fixes []location.Fix) (thinned []location.Fix) {
	for _, fix := range fixes {
		if fix.AccuracyM <= stayRadiusM && (len(thinned) == 0 || fix.At.Sub(thinned[len(thinned)-1].At) >= minFixInterval) {
			thinned = append(thinned, fix)
		}
	}
	return thinned
}

// extendStay returns the centroid and the last index of the run of nearby fixes that starts at
// first. One outlier never ends the run, since an excursion is measured between fixes outside it.
func extendStay(fixes []location.Fix, first int) (center geo.Point, last int) {
	center, last = fixes[first].Point, first
	fixCount := 1
	for index := first + 1; index < len(fixes) && fixes[index].At.Sub(fixes[last].At) <= maxGapDuration; index++ {
		if geo.ComputeDistanceM(center, fixes[index].Point) <= stayRadiusM {
			fixCount++
			center, last = updateCentroid(center, fixes[index].Point, fixCount), index
		} else if fixes[index].At.Sub(fixes[last+1].At) > maxExcursionDuration {
			break
		}
	}
	return center, last
}

// pointCount includes added. Averaging degrees instead would fail at the antimeridian.
func updateCentroid(centroid, added geo.Point, pointCount int) geo.Point {
	shiftM := geo.ComputeDistanceM(centroid, added) / float64(pointCount)
	return geo.ComputeDestination(centroid, geo.ComputeBearingDeg(centroid, added), shiftM)
}
