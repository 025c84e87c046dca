// Package crime counts police incidents around a point, in memory.
package crime

import (
	"time"

	"porchlight.app/server/internal/geo"
)

// HoursPerDay is the length of HourlyCounts.
const HoursPerDay = 24

// Incident is one police case.
type Incident struct {
	geo.Point
	OccurredAt time.Time
	Type       string // As users see it, such as "Robbery".
}

// HourlyCounts holds incident counts by hour of the day in the region's time zone.
type HourlyCounts [HoursPerDay]int32

// ComputeTotal sums the counts.
func (c *HourlyCounts) ComputeTotal() int {
	total := 0
	for _, count := range c {
		total += int(count)
	}
	return total
}

func (c *HourlyCounts) addCounts(other *HourlyCounts) {
	for hour := range c {
		c[hour] += other[hour]
	}
}

// TypeCount is the number of incidents of one type.
type TypeCount struct {
	Type  string
	Count int
}
