package routing_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

// newCorridor returns incidentCount incidents at localHour on each block of Street y from x = 2 to 8.
func newCorridor(y float64, incidentCount, localHour int) (incidents []crime.Incident) {
	for x := 2.5; x < 8; x++ {
		incidents = append(incidents, testserver.NewIncidents(getPoint(x, y), incidentCount, localHour)...)
	}
	return incidents
}

func listDistancesM(plan api.RoutePlan) []int {
	return lo.Map(plan.Routes, func(route api.Route, _ int) int { return route.DistanceM })
}

func TestSafestDetoursAroundCrimeAndReportsTheGain(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	server.ImportIncidents(newCoverage(10), newCorridor(4.6, 20, 12))

	routes := planRoutes(user, getPoint(0.5, 5), getPoint(9.5, 5)).Routes

	assert.Equal(t, 3, *routes[0].SafetyScore)
	assert.Equal(t, 10, *routes[2].SafetyScore)
	assert.Equal(t, 100, routes[2].ExposureReductionPercent)
}

func TestSafeDeclinesADetourOfOverOneFifth(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	server.ImportIncidents(newCoverage(10), newCorridor(4.6, 20, 12))

	plan := planRoutes(user, getPoint(0.5, 5), getPoint(9.5, 5))

	assert.Equal(t, []int{1800, 1800, 2200}, listDistancesM(plan))
	assert.Equal(t, new(api.RouteKindFastest), plan.Routes[1].SameAs)
}

func TestSafestDeclinesADetourOfOverOneHalf(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	server.ImportIncidents(newCoverage(10), newCorridor(4, 200, 12), newCorridor(5, 200, 12), newCorridor(6, 200, 12))

	assert.Equal(t, []int{1800, 1800, 1800}, listDistancesM(planRoutes(user, getPoint(0.5, 5), getPoint(9.5, 5))))
}

func TestCrimeWeighsMoreAtItsHour(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	server.ImportIncidents(newCoverage(10), newCorridor(5, 3, 23))

	atNoon := planFastest(user, getPoint(2.5, 5), getPoint(7.5, 5))
	atNight := planFastest(user, getPoint(2.5, 5), getPoint(7.5, 5), testserver.JSON{"departAt": "2026-06-10T23:00:00-04:00"})

	assert.Equal(t, 7, *atNoon.SafetyScore)
	assert.Equal(t, 4, *atNight.SafetyScore)
}

func TestRoutesWithoutCrimeDataHaveNoScore(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	safest := planRoutes(user, getPoint(0, 5), getPoint(10, 5)).Routes[2]

	assert.Nil(t, safest.SafetyScore)
	assert.Equal(t, new(api.RouteKindFastest), safest.SameAs)
}

func TestSafestDoesNotPreferARoadForLackOfData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	roads := roadtest.NewMap(mapOrigin)
	var incidents []crime.Incident
	for x := range 40 {
		roads.AddWay(nil, getPoint(float64(x), 0), getPoint(float64(x+1), 0))
		incidents = append(incidents, testserver.NewIncidents(getPoint(float64(x)+0.5, -1), 5, 12)...)
	}
	roads.AddWay(nil, getPoint(1, 0), getPoint(1, 4), getPoint(12, 4), getPoint(12, 0))
	server.ImportRoads(roads.Network)
	server.ImportIncidents(incidents)

	assert.Equal(t, []int{8000, 8000, 8000}, listDistancesM(planRoutes(server.CreateUser("Dana"), getPoint(0, 0), getPoint(40, 0))))
}

func TestIgnoringCrimeMakesEveryRouteTheFastest(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	server.ImportIncidents(newCoverage(10), newCorridor(4.6, 20, 12))

	plan := planRoutes(user, getPoint(0.5, 5), getPoint(9.5, 5), testserver.JSON{"ignoresCrime": true})

	assert.Equal(t, []int{1800, 1800, 1800}, listDistancesM(plan))
}
