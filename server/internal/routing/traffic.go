package routing

import (
	"time"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/roadgraph"
)

// Typical traffic is an assumption about a commuter city, not a measurement: at an hour of
// intensity i, a road takes 1 + i × peakDelay times its free-flow time.
var (
	peakDelays = [roadgraph.ClassCount]float32{
		roadgraph.Motorway:    maxPeakDelay,
		roadgraph.Trunk:       0.45,
		roadgraph.Primary:     0.4,
		roadgraph.Secondary:   0.35,
		roadgraph.Tertiary:    0.3,
		roadgraph.Residential: 0.2,
		roadgraph.Service:     0.2,
	}
	weekdayIntensities = [crime.HoursPerDay]float32{
		0, 0, 0, 0, 0, 0.1, 0.4, 0.85, 1, 0.65, 0.4, 0.4, 0.45, 0.45, 0.55, 0.75, 0.95, 1, 0.75, 0.45, 0.25, 0.2, 0.1, 0.05,
	}
	weekendIntensities = [crime.HoursPerDay]float32{
		0.1, 0.05, 0, 0, 0, 0, 0.05, 0.1, 0.15, 0.25, 0.35, 0.45, 0.5, 0.5, 0.5, 0.5, 0.45, 0.45, 0.4, 0.3, 0.25, 0.2, 0.2, 0.15,
	}
)

const (
	maxPeakDelay = 0.5
	// A lane closure multiplies the time on its road by this factor and counts as peak congestion.
	laneClosureFactor = 1.5
)

// period is an hour of the week in a region's time zone. Costs are constant within one.
type period struct {
	isWeekend bool
	hour      int
}

func getPeriod(localTime time.Time) period {
	weekday := localTime.Weekday()
	return period{isWeekend: weekday == time.Saturday || weekday == time.Sunday, hour: localTime.Hour()}
}

func (p period) getTrafficIntensity() float32 {
	if p.isWeekend {
		return weekendIntensities[p.hour]
	}
	return weekdayIntensities[p.hour]
}
