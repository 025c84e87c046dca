package routing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

// newClosure closes Street 5 from x = 7 to 8, which a car from x = 0 reaches after 220 s.
func newClosure(vehicleImpact string, startOffset, endOffset time.Duration) fake.Closure {
	return fake.Closure{
		Description:   "Paving",
		VehicleImpact: vehicleImpact,
		Points:        []geo.Point{getPoint(7, 5), getPoint(8, 5)},
		StartsAt:      testserver.StartTime.Add(startOffset),
		EndsAt:        testserver.StartTime.Add(endOffset),
	}
}

func startWithClosures(t *testing.T, closures ...fake.Closure) (*testserver.Server, *testserver.RoadFeed, *testserver.User) {
	server, feed := testserver.StartWithRoadFeed(t)
	server.ImportRoadGrid(mapOrigin)
	feed.PublishClosures(closures...)
	return server, feed, server.CreateUser("Dana")
}

func TestFullClosureThatStartsBeforeArrivalIsAvoided(t *testing.T) {
	t.Parallel()
	_, _, user := startWithClosures(t, newClosure("all-lanes-closed", 2*time.Minute, time.Hour))

	assert.Equal(t, 2400, planFastest(user, getPoint(0, 5), getPoint(10, 5)).DistanceM)
}

func TestFullClosureThatEndsBeforeArrivalIsNotAvoided(t *testing.T) {
	t.Parallel()
	_, _, user := startWithClosures(t, newClosure("all-lanes-closed", -time.Hour, 2*time.Minute))

	route := planFastest(user, getPoint(0, 5), getPoint(10, 5))

	assert.Equal(t, 2000, route.DistanceM)
	assert.Empty(t, route.Segments[0].Closures)
}

func TestFullClosureLeavesCrossStreetsOpen(t *testing.T) {
	t.Parallel()
	_, _, user := startWithClosures(t, newClosure("all-lanes-closed", 0, time.Hour))

	assert.Equal(t, 400, planFastest(user, getPoint(7, 4), getPoint(7, 6)).DistanceM)
}

func TestLaneClosureSlowsTheRouteAndIsListed(t *testing.T) {
	t.Parallel()
	_, _, user := startWithClosures(t, newClosure("some-lanes-closed", 0, time.Hour))

	route := planFastest(user, getPoint(0, 5), getPoint(10, 5))

	assert.Equal(t, 330, route.EtaS)
	assert.Equal(t, 1, route.LaneClosureCount)
	assert.Equal(t, []string{"Lane closure: Paving"}, route.Segments[0].Closures)
}

func TestDestinationOnAClosedRoadMovesToTheNearestOpenOne(t *testing.T) {
	t.Parallel()
	_, _, user := startWithClosures(t, newClosure("all-lanes-closed", 0, time.Hour))

	assert.Equal(t, 1400, planFastest(user, getPoint(0, 5), getPoint(7.3, 5)).DistanceM)
}

func TestClosureOfTheOnlyRoadHasItsOwnMessage(t *testing.T) {
	t.Parallel()
	server, _, user := startWithClosures(t, newClosure("all-lanes-closed", 0, time.Hour))
	roads := roadtest.NewMap(mapOrigin)
	for x := 6.0; x < 9; x++ {
		roads.AddWay(nil, getPoint(x, 5), getPoint(x+1, 5))
	}
	server.ImportRoads(roads.Network)

	postRoutes(user, getPoint(6, 5), getPoint(9, 5)).RequireError(http.StatusUnprocessableEntity, "roads_closed")
}

func TestFailedFeedKeepsItsClosuresAndReportsTheirAge(t *testing.T) {
	t.Parallel()
	server, feed, user := startWithClosures(t, newClosure("all-lanes-closed", 0, time.Hour))
	feed.SetOffline(true)
	server.AdvanceTime(20 * time.Minute)
	require.Error(t, server.App.Jobs.RunJob(t.Context(), closure.RefreshJob))

	plan := planRoutes(user, getPoint(0, 5), getPoint(10, 5))

	assert.Equal(t, 2400, plan.Routes[0].DistanceM)
	assert.Equal(t, api.FeedStatus{State: "stale", UpdatedAt: &testserver.StartTime}, plan.Sources.Closures)
}
