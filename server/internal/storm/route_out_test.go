package storm_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

// startCoastalTown imports 2 km by 2 km of roads north and east of tampa, and a zone around tampa.
func startCoastalTown(t *testing.T, zoneRadiusM float64) family {
	f := startFamily(t)
	f.ImportRoadGrid(tampa)
	f.ImportEvacuationZones("county", testserver.NewEvacuationZone("A", tampa, zoneRadiusM))
	return f
}

func (f family) findDestination(origin geo.Point) api.EvacuationResult {
	return testserver.Decode[api.EvacuationResult](f.parent.Get(fmt.Sprintf("/storms/evacuation-destination?lat=%f&lng=%f", origin.Lat, origin.Lng)))
}

func TestRouteOutLeadsToTheNearestRoutableShelterOutsideTheZones(t *testing.T) {
	t.Parallel()
	f := startCoastalTown(t, 500)

	f.feed.PublishShelters(
		fake.Shelter{Name: "In the zone", Point: geo.ComputeDestination(tampa, 0, 200)},
		fake.Shelter{Name: "Without a road", Point: geo.ComputeDestination(tampa, 180, 1200)},
		fake.Shelter{Name: "Farther", Point: geo.ComputeDestination(tampa, 0, 1800)},
		fake.Shelter{Name: "Oak School", Point: geo.ComputeDestination(tampa, 90, 1400)},
	)

	require.Equal(t, "Oak School", *f.findDestination(tampa).ShelterName)
}

func TestRouteOutWithoutAShelterLeadsToTheNearestRoadOutsideTheZones(t *testing.T) {
	t.Parallel()

	result := startCoastalTown(t, 500).findDestination(tampa)

	require.Equal(t, api.EvacuationResultOutcomeRoad, result.Outcome)
	require.InDelta(t, 600, geo.ComputeDistanceM(tampa, geo.Point(*result.Destination)), 5)
}

func TestRouteOutNamesTheReasonForHavingNoDestination(t *testing.T) {
	t.Parallel()
	f := startCoastalTown(t, 5000)
	require.Equal(t, api.EvacuationResult{Outcome: "no_road"}, f.findDestination(tampa))

	f.ImportEvacuationZones("county", testserver.NewEvacuationZone("A", tampa, 100), testserver.NewEvacuationZone("B", geo.ComputeDestination(tampa, 0, 2000), 100))

	require.Equal(t, api.EvacuationResult{Outcome: "outside_zones"}, f.findDestination(geo.ComputeDestination(tampa, 0, 1000)))
	require.Equal(t, api.EvacuationResult{Outcome: "no_zone_data"}, f.findDestination(geo.ComputeDestination(tampa, 90, 1000)))
	require.Equal(t, api.EvacuationResult{Outcome: "no_map_data"}, f.findDestination(washington))
}
