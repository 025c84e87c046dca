package storm

import (
	"context"

	"porchlight.app/server/internal/geo"
)

// Outcome says what an evacuation leads to, or why it leads nowhere.
type Outcome string

// The outcomes. The last four mean that no open shelter qualifies.
const (
	OutcomeNoMapData    Outcome = "no_map_data"
	OutcomeShelter      Outcome = "shelter"
	OutcomeRoad         Outcome = "road"
	OutcomeNoRoad       Outcome = "no_road"
	OutcomeOutsideZones Outcome = "outside_zones"
	OutcomeNoZoneData   Outcome = "no_zone_data"
)

// Evacuation is the result of "Route out".
type Evacuation struct {
	Outcome     Outcome
	Destination *geo.Point // Set for OutcomeShelter and OutcomeRoad.
	ShelterName string
}

// FindEvacuationDestination returns the nearest open shelter outside the evacuation zones that a
// route from origin reaches, or else the nearest road outside them.
func (s *Service) FindEvacuationDestination(ctx context.Context, origin geo.Point) Evacuation {
	if !s.Routes.IsRoutable(origin) {
		return Evacuation{Outcome: OutcomeNoMapData}
	}
	for _, candidate := range s.Shelters.FindNearby(origin) {
		if s.isOutsideZones(candidate.Point) && s.hasRoute(ctx, origin, candidate.Point) {
			return Evacuation{Outcome: OutcomeShelter, Destination: &candidate.Point, ShelterName: candidate.Name}
		}
	}
	if !s.Zones.IsCovered(origin) {
		return Evacuation{Outcome: OutcomeNoZoneData}
	}
	if s.isOutsideZones(origin) {
		return Evacuation{Outcome: OutcomeOutsideZones}
	}
	if road, isFound := s.Routes.FindNearestRoad(origin, s.isOutsideZones); isFound {
		return Evacuation{Outcome: OutcomeRoad, Destination: &road}
	}
	return Evacuation{Outcome: OutcomeNoRoad}
}

func (s *Service) isOutsideZones(point geo.Point) bool {
	return s.Zones.FindZone(point) == ""
}

// Routing does no I/O, so each of its errors means "no route": no road there, or a closure.
func (s *Service) hasRoute(ctx context.Context, origin, destination geo.Point) bool {
	_, err := s.Routes.EstimateTravelTime(ctx, origin, destination, s.Clock.Now())
	return err == nil
}
