package risk

import (
	"time"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/region"
)

// Result is the Worry Score of a point at a time.
type Result struct {
	Score          *int // 1 to 10, or nil where no crime data covers the point.
	CrimeComponent float64
	HourComponent  float64
	AlertComponent float64
	IncidentCount  int
	HourlyCounts   crime.HourlyCounts
	Region         *region.Region // The source of the counts; nil when Score is.
}

// Service scores points from the loaded regions and the live alerts, without I/O.
type Service struct {
	listRegions func() []*region.Region
}

// NewService calls listRegions for each query, so it follows imports.
func NewService(listRegions func() []*region.Region) *Service {
	return &Service{listRegions: listRegions}
}

// ComputeScore scores point at the time at.
func (s *Service) ComputeScore(point geo.Point, at time.Time) Result {
	var result Result
	// Overlapping regions can hold the same cases, so the counts come from one region alone.
	for _, candidate := range s.listRegions() {
		counts, isCovered := candidate.Crime.CountNearby(point)
		if incidentCount := counts.ComputeTotal(); isCovered && (result.Region == nil || incidentCount > result.IncidentCount) {
			result.Region, result.HourlyCounts, result.IncidentCount = candidate, counts, incidentCount
		}
	}
	if result.Region != nil {
		result.CrimeComponent = computeCrimeComponent(float64(result.IncidentCount))
		result.HourComponent = computeHourComponents(result.HourlyCounts)[at.In(result.Region.TimeZone).Hour()]
		result.Score = new(combineComponents(result.CrimeComponent, result.HourComponent, result.AlertComponent))
	}
	return result
}
