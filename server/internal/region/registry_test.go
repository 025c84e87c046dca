package region_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/road"
	"porchlight.app/server/internal/testserver"
)

var (
	corner  = geo.Point{Lat: 38.9170001, Lng: -77.0319999}
	network = road.Network{
		Ways: []road.Way{
			{ID: 20, NodeIDs: []int64{1, 2}, Points: []geo.Point{{Lat: 38.91, Lng: -77.032}, corner}, Tags: map[string]string{"name": "14th Street"}},
			{ID: 10, NodeIDs: []int64{2, 12_000_000_003}, Points: []geo.Point{corner, {Lat: 38.917, Lng: -77.02}}, Tags: map[string]string{"name": "Städtle"}},
		},
		Nodes: []road.Node{{ID: 2, Tags: map[string]string{"highway": "traffic_signals"}}},
		Restrictions: []road.Restriction{
			{FromWayID: 20, ViaNodeID: 2, ToWayID: 10, Tags: map[string]string{"restriction": "no_right_turn"}},
			{FromWayID: 20, ViaWayIDs: []int64{30, 40}, ToWayID: 10, Tags: map[string]string{"restriction": "no_u_turn"}},
		},
	}
)

func countIncidents(server *testserver.Server) int {
	return server.App.Risk.ComputeScore(corner, testserver.StartTime).IncidentCount
}

func TestLoadedNetworkEqualsImportedNetwork(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.ImportRoads(network)

	actual := server.App.Regions.ListRegions()[0]
	assert.Equal(t, &network, actual.Roads)
	assert.Equal(t, geo.Bounds{South: 38.91, West: -77.032, North: 38.9170001, East: -77.02}, actual.Bounds)
}

func TestRegionWithRoadsAloneHasNoScores(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.ImportRoads(network)

	assert.Nil(t, server.App.Risk.ComputeScore(corner, testserver.StartTime).Score)
}

func TestImportReplacesIncidents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(corner, 10, 23))

	server.ImportIncidents(testserver.NewIncidents(corner, 4, 23))

	assert.Equal(t, 4, countIncidents(server))
}

func TestImportReplacesPlaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportRoads(network, geocoding.Entry{Name: "Old Bakery", Point: corner})

	server.ImportRoads(network, geocoding.Entry{Name: "New Bakery", Point: corner})

	expected := []geocoding.Result{{Kind: geocoding.KindPlace, Name: "New Bakery", Point: corner}}
	assert.Equal(t, expected, server.App.Geocoding.SearchPlaces("bakery", nil))
}

func TestCrimeImportKeepsLoadedRoads(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportRoads(network)
	expected := server.App.Regions.ListRegions()[0].Roads

	server.ImportIncidents(testserver.NewIncidents(corner, 10, 23))

	assert.Same(t, expected, server.App.Regions.ListRegions()[0].Roads)
}

func TestFailedImportChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.App.RegionStore.ReplaceIncidents(t.Context(), testserver.Region, testserver.NewIncidents(corner, 10, 23)))
	unstorable := testserver.NewIncidents(corner, 4, 23)
	unstorable[3].Type = "NUL \x00"

	require.Error(t, server.App.RegionStore.ReplaceIncidents(t.Context(), testserver.Region, unstorable))

	require.NoError(t, server.App.Regions.Refresh(t.Context()))
	assert.Equal(t, 10, countIncidents(server))
}

func TestReplicaLoadsImportWithinOneMinute(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.App.RegionStore.ReplaceIncidents(t.Context(), testserver.Region, testserver.NewIncidents(corner, 10, 23)))

	server.AdvanceTime(time.Minute)

	testserver.WaitUntil(t, func() bool { return countIncidents(server) == 10 })
}

func TestNewTimeZoneShiftsLoadedHours(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(corner, 10, 23))
	identity, err := region.ParseIdentity(" TestVille ", "America/Chicago")
	require.NoError(t, err)

	require.NoError(t, server.App.RegionStore.ReplaceRoads(t.Context(), identity, network, nil))

	require.NoError(t, server.App.Regions.Refresh(t.Context()))
	assert.EqualValues(t, 10, server.App.Risk.ComputeScore(corner, testserver.StartTime).HourlyCounts[22])
}

func TestListenerReceivesEachChangeOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var regionCounts []int
	server.App.Regions.AddListener(func(regions []*region.Region) { regionCounts = append(regionCounts, len(regions)) })

	server.ImportRoads(network)
	require.NoError(t, server.App.Regions.Refresh(t.Context()))
	require.NoError(t, server.App.RegionStore.DeleteRegion(t.Context(), "testville"))
	require.NoError(t, server.App.Regions.Refresh(t.Context()))

	assert.Equal(t, []int{0, 1, 0}, regionCounts)
}

func TestParseIdentityRefusesBlankName(t *testing.T) {
	_, err := region.ParseIdentity(" ", "America/Chicago")

	assert.EqualError(t, err, `region name " " must have 1 to 80 characters`)
}
