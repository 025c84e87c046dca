package routing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

func TestPlanHasFastestSafeAndSafestInThatOrder(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	routes := planRoutes(user, getPoint(0, 5), getPoint(10, 5)).Routes

	assert.Equal(t, []api.RouteKind{"fastest", "safe", "safest"}, lo.Map(routes, func(route api.Route, _ int) api.RouteKind { return route.Kind }))
}

func TestEndpointsSnapToTheNearestPointOfARoad(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	route := planFastest(user, getPoint(0.5, -0.2), getPoint(1.75, 0.1))

	assert.Equal(t, 250, route.DistanceM)
	assert.Equal(t, string(polyline.EncodeCoords([][]float64{{38.9, -77.02884}, {38.9, -77.02769}, {38.9, -77.02596}})), route.Polyline)
}

func TestRouteWithinOneBlockIsDirect(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	assert.Equal(t, 100, planFastest(user, getPoint(1.75, 0), getPoint(1.25, 0)).DistanceM)
}

func TestMovingCarIsToldToTurnAround(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	route := planFastest(user, getPoint(5.2, 5), getPoint(2, 5), testserver.JSON{"heading": 90})

	assert.Equal(t, "When it's safe, turn around and head west on Street 5", route.Steps[0].Instruction)
}

func TestMovingCarKeepsItsDirectionWhenThatIsAlmostAsQuick(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	route := planFastest(user, getPoint(5.5, 5), getPoint(5.2, 8), testserver.JSON{"heading": 90})

	assert.Equal(t, "Head east on Street 5", route.Steps[0].Instruction)
}

func TestEtaFollowsTypicalTrafficInTheRegionsTimeZone(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	for departAt, expectedEtaS := range map[string]int{
		"2026-06-11T03:00:00-04:00": 288, // Thursday night.
		"2026-06-11T12:00:00Z":      346, // Thursday, 08:00.
		"2026-06-13T12:00:00Z":      297, // Saturday, 08:00.
	} {
		assert.Equal(t, expectedEtaS, planFastest(user, getPoint(0, 5), getPoint(10, 5), testserver.JSON{"departAt": departAt}).EtaS, departAt)
	}
}

func TestEndpointOverOneKilometerFromARoadHasNoMapData(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	postRoutes(user, getPoint(5, 5), getPoint(5, -4.9)).RequireSuccess()
	refusal := postRoutes(user, getPoint(5, 5), getPoint(5, -5.1)).RequireError(http.StatusUnprocessableEntity, "no_map_data")

	assert.Equal(t, "No map data here", refusal.Message)
	assert.Equal(t, new("destLat"), refusal.Field)
}

func TestRegionWithoutDrivableRoadsHasNoMapData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"access": "no"}, getPoint(0, 0), getPoint(1, 0))
	server.ImportRoads(roads.Network)

	postRoutes(server.CreateUser("Dana"), getPoint(0, 0), getPoint(1, 0)).RequireError(http.StatusUnprocessableEntity, "no_map_data")
}

func TestSameStartAndEndIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	postRoutes(user, getPoint(5.5, 5), getPoint(5.5, 5)).RequireError(http.StatusUnprocessableEntity, "same_start_and_end")
}

func TestIslandRoutesWithinItselfButNotToTheMainland(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	roads := roadtest.NewGrid(mapOrigin, 17)
	for _, way := range roadtest.NewGrid(getPoint(0, 30), 16).Ways {
		roads.AddWay(way.Tags, way.Points...)
	}
	server.ImportRoads(roads.Network)
	user := server.CreateUser("Dana")

	assert.Equal(t, 800, planFastest(user, getPoint(0, 30.5), getPoint(0, 34.5)).DistanceM)
	postRoutes(user, getPoint(0, 0), getPoint(0, 34.5)).RequireError(http.StatusUnprocessableEntity, "no_road_connection")
}

func TestEstimateTravelTimeIsFastestsEta(t *testing.T) {
	t.Parallel()
	server, _ := startWithGrid(t)

	actual, err := server.App.Routes.EstimateTravelTime(t.Context(), getPoint(0, 5), getPoint(10, 5), testserver.StartTime)

	require.NoError(t, err)
	assert.Equal(t, 314*time.Second, actual)
}

func TestEstimateTravelTimeIsZeroAtTheDestination(t *testing.T) {
	t.Parallel()
	server, _ := startWithGrid(t)

	actual, err := server.App.Routes.EstimateTravelTime(t.Context(), getPoint(3, 5), getPoint(3, 5), testserver.StartTime)

	require.NoError(t, err)
	assert.Zero(t, actual)
}

func TestFindNearestRoadSkipsRejectedPoints(t *testing.T) {
	t.Parallel()
	server, _ := startWithGrid(t)

	actual, isFound := server.App.Routes.FindNearestRoad(getPoint(5, 1), func(point geo.Point) bool { return point.Lat > getPoint(0, 6.5).Lat })

	require.True(t, isFound)
	assert.Less(t, geo.ComputeDistanceM(getPoint(5, 7), actual), 1.0)
}
