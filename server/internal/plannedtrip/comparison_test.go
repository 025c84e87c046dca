package plannedtrip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

var grid = roadtest.NewGrid(geo.Point{Lat: 38.9, Lng: -77.03}, 10)

func postComparison(user *testserver.User, departAt string) testserver.Response {
	request := testserver.NewRouteRequest(grid.GetPoint(0, 5), grid.GetPoint(10, 5))
	request["departAt"] = departAt
	return user.Post("/routes/departures", request)
}

func compareDepartures(server *testserver.Server, departAt string) []api.DepartureOption {
	server.ImportRoads(grid.Network)
	return testserver.Decode[api.DepartureComparison](postComparison(createPlusUser(server, "Dana"), departAt)).Departures
}

func listUTCTimes(departures []api.DepartureOption) []string {
	return lo.Map(departures, func(option api.DepartureOption, _ int) string { return option.DepartAt.Format("15:04") })
}

func TestComparisonCoversTwoHoursEitherSide(t *testing.T) {
	t.Parallel()

	departures := compareDepartures(testserver.Start(t), "2026-06-10T21:15:00Z")

	assert.Equal(t, []string{"19:15", "20:15", "21:15", "22:15", "23:15"}, listUTCTimes(departures))
}

func TestComparisonReplacesPastTimesWithLaterOnes(t *testing.T) {
	t.Parallel()

	departures := compareDepartures(testserver.Start(t), "2026-06-10T17:30:00Z")

	assert.Equal(t, []string{"16:30", "17:30", "18:30", "19:30", "20:30"}, listUTCTimes(departures))
}

func TestRushHourDepartureTakesLonger(t *testing.T) {
	t.Parallel()

	departures := compareDepartures(testserver.Start(t), "2026-06-10T19:00:00-04:00")

	etasS := lo.Map(departures, func(option api.DepartureOption, _ int) int { return option.Routes[0].EtaS })
	assert.Equal(t, []int{346, 331, 314, 302, 299}, etasS)
}

func TestDepartureAtTheHourOfCrimeIsLessSafe(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(lo.Times(11, func(columnIndex int) []crime.Incident {
		return testserver.NewIncidents(grid.GetPoint(float64(columnIndex), 5), 3, 23)
	})...)

	departures := compareDepartures(server, "2026-06-10T21:00:00-04:00")

	assert.Less(t, *departures[4].Routes[0].SafetyScore, *departures[0].Routes[0].SafetyScore)
}

func TestBlockedDepartureHasNoRoutesAndKeepsTheOthers(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithRoadFeed(t)
	feed.PublishClosures(lo.Times(11, func(rowIndex int) fake.Closure {
		return fake.Closure{
			VehicleImpact: "all-lanes-closed",
			Points:        []geo.Point{grid.GetPoint(4, float64(rowIndex)), grid.GetPoint(5, float64(rowIndex))},
			StartsAt:      testserver.StartTime,
			EndsAt:        testserver.StartTime.Add(30 * time.Minute),
		}
	})...)

	departures := compareDepartures(server, "2026-06-10T16:00:00Z")

	assert.Equal(t, []int{0, 3, 3, 3, 3}, lo.Map(departures, func(option api.DepartureOption, _ int) int { return len(option.Routes) }))
}

func TestComparisonWithoutRoadsIsRefused(t *testing.T) {
	t.Parallel()
	user := createPlusUser(testserver.Start(t), "Dana")

	postComparison(user, "2026-06-10T21:00:00Z").RequireError(http.StatusUnprocessableEntity, "no_map_data")
}
