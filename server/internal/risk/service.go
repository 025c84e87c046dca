package risk

import (
	"time"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/region"
)

// RegionSource is satisfied by region.Registry.
type RegionSource interface {
	ListRegions() []*region.Region
}

// AlertSource is satisfied by hazard.Service.
type AlertSource interface {
	FindAlerts(point geo.Point, at time.Time) ([]*hazard.Hazard, feed.Status)
}

// Result is the Worry Score of a point at a time.
type Result struct {
	Point          geo.Point
	At             time.Time
	Score          *int // 1 to 10, or nil where no crime data covers Point.
	CrimeComponent float64
	HourComponent  float64
	AlertComponent float64
	IncidentCount  int
	HourlyCounts   crime.HourlyCounts
	Region         *region.Region   // The source of the counts; nil when Score is.
	Alerts         []*hazard.Hazard // Most urgent first.
	AlertStatus    feed.Status
}

// Service scores points from the loaded regions and the live alerts, without I/O.
type Service struct {
	regions RegionSource
	alerts  AlertSource
}

// NewService reads its sources for each query, so it follows imports and feed refreshes.
func NewService(regions RegionSource, alerts AlertSource) *Service {
	return &Service{regions: regions, alerts: alerts}
}

// ComputeScore scores point at the time at.
func (s *Service) ComputeScore(point geo.Point, at time.Time) Result {
	result := Result{Point: point}
	// Overlapping regions can hold the same cases, so the counts come from one region alone.
	for _, candidate := range s.regions.ListRegions() {
		counts, isCovered := candidate.Crime.CountNearby(point)
		if incidentCount := counts.ComputeTotal(); isCovered && (result.Region == nil || incidentCount > result.IncidentCount) {
			result.Region, result.HourlyCounts, result.IncidentCount = candidate, counts, incidentCount
		}
	}
	return s.recomputeAt(result, at)
}

// recomputeAt reuses the incident counts of result, which do not depend on the time.
func (s *Service) recomputeAt(result Result, at time.Time) Result {
	result.At = at
	result.Alerts, result.AlertStatus = s.alerts.FindAlerts(result.Point, at)
	result.AlertComponent = computeAlertComponent(result.Alerts)
	if result.Region != nil {
		result.CrimeComponent = computeCrimeComponent(float64(result.IncidentCount))
		result.HourComponent = computeHourComponents(result.HourlyCounts)[at.In(result.Region.TimeZone).Hour()]
		result.Score = new(combineComponents(result.CrimeComponent, result.HourComponent, result.AlertComponent))
	}
	return result
}

// FindSevereWarning returns the alert that takes over the headline, or nil. The formula alone gives
// a tornado warning on a quiet street 2 of 10.
func (r *Result) FindSevereWarning() *hazard.Hazard {
	for _, alert := range r.Alerts {
		if alert.IsSevereWarning() {
			return alert
		}
	}
	return nil
}
