package hazard

import (
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"porchlight.app/server/internal/area"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
)

const (
	// A thunderstorm covers about this distance in an hour.
	nearbyAlertRadiusM = 50_000
	// A cone bounds only the center's track; tropical-storm winds commonly reach this far from it.
	nearbyCycloneRadiusM = 300_000
)

// Snapshot is an immutable view of the feeds.
type Snapshot struct {
	AlertStatus   feed.Status
	CycloneStatus feed.Status

	alerts   *hazardIndex
	zones    *zoneIndex
	cyclones *hazardIndex
}

// NearbyHazard is a hazard with a simplified area for drawing.
type NearbyHazard struct {
	*Hazard
	Outline orb.MultiPolygon // For an alert without a polygon, only the zones that are nearby.
}

// FindCovering returns the alerts and cones around point that have not ended by now, most urgent
// first. It includes alerts whose onset is still ahead.
func (s Snapshot) FindCovering(point geo.Point, now time.Time) []*Hazard {
	hazards := append(s.findAlertMessages(point), s.cyclones.areas.FindContaining(point)...)
	return sortDistinctHazards(slices.DeleteFunc(hazards, func(hazard *Hazard) bool { return !hazard.EndsAt.After(now) }))
}

// ListActiveIDs returns the IDs of the hazards that have not ended by now.
func (s Snapshot) ListActiveIDs(now time.Time) []string {
	return lo.FilterMap(slices.Concat(s.alerts.hazards, s.cyclones.hazards), func(hazard *Hazard, _ int) (string, bool) {
		return hazard.ID, hazard.EndsAt.After(now)
	})
}

// FindNearby returns the hazards near any of points that have not ended by now, most urgent first.
func (s Snapshot) FindNearby(points []geo.Point, now time.Time) []NearbyHazard {
	var hazards []*Hazard
	outlinesByID := map[string][]*orb.MultiPolygon{}
	addHazard := func(hazard *Hazard, outline *orb.MultiPolygon) {
		if hazard.EndsAt.After(now) && !slices.Contains(outlinesByID[hazard.ID], outline) {
			hazards = append(hazards, hazard)
			outlinesByID[hazard.ID] = append(outlinesByID[hazard.ID], outline)
		}
	}
	for _, point := range points {
		s.visitNearbyAlerts(point, addHazard)
		s.visitNearbyCyclones(point, addHazard)
	}
	return lo.Map(sortDistinctHazards(hazards), func(hazard *Hazard, _ int) NearbyHazard {
		polygons := slices.Concat(lo.FromSlicePtr(outlinesByID[hazard.ID])...)
		return NearbyHazard{Hazard: hazard, Outline: area.Simplify(polygons, maxOutlinePointCount)}
	})
}

func (s Snapshot) findAlertMessages(point geo.Point) []*Hazard {
	hazards := s.alerts.areas.FindContaining(point)
	for _, link := range s.zones.areas.FindContaining(point) {
		hazards = append(hazards, s.alerts.hazardsByZoneLink[link]...)
	}
	return hazards
}

func (s Snapshot) visitNearbyAlerts(point geo.Point, visit func(*Hazard, *orb.MultiPolygon)) {
	for _, alert := range s.alerts.areas.FindWithin(point, nearbyAlertRadiusM) {
		visit(alert, s.alerts.outlines[alert])
	}
	containingLinks := s.zones.areas.FindContaining(point)
	for _, link := range s.zones.areas.FindWithin(point, nearbyAlertRadiusM) {
		for _, alert := range s.alerts.hazardsByZoneLink[link] {
			// Most zone alerts are marine advisories, which would be near every coastal home daily.
			if alert.IsSevere() || slices.Contains(containingLinks, link) {
				visit(alert, s.zones.outlines[link])
			}
		}
	}
}

func (s Snapshot) visitNearbyCyclones(point geo.Point, visit func(*Hazard, *orb.MultiPolygon)) {
	nearbyCones := s.cyclones.areas.FindWithin(point, nearbyCycloneRadiusM)
	for _, cyclone := range s.cyclones.hazards {
		if slices.Contains(nearbyCones, cyclone) || geo.ComputeDistanceM(point, cyclone.Motion.Positions[0]) <= nearbyCycloneRadiusM {
			visit(cyclone, s.cyclones.outlines[cyclone])
		}
	}
}

func sortDistinctHazards(hazards []*Hazard) []*Hazard {
	slices.SortFunc(hazards, CompareUrgency)
	return lo.UniqBy(hazards, func(hazard *Hazard) string { return hazard.ID })
}
