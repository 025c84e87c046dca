package routing_test

import (
	"testing"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

var (
	mapOrigin = geo.Point{Lat: 38.9, Lng: -77.03}
	getPoint  = roadtest.NewMap(mapOrigin).GetPoint
)

func startWithGrid(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.User) {
	server := testserver.Start(t, options...)
	server.ImportRoadGrid(mapOrigin)
	return server, server.CreateUser("Dana")
}

func postRoutes(user *testserver.User, origin, destination geo.Point, optionalFields ...testserver.JSON) testserver.Response {
	return user.Post("/routes", lo.Assign(append(optionalFields, testserver.NewRouteRequest(origin, destination))...))
}

func planRoutes(user *testserver.User, origin, destination geo.Point, optionalFields ...testserver.JSON) api.RoutePlan {
	return testserver.Decode[api.RoutePlan](postRoutes(user, origin, destination, optionalFields...))
}

func planFastest(user *testserver.User, origin, destination geo.Point, optionalFields ...testserver.JSON) api.Route {
	return planRoutes(user, origin, destination, optionalFields...).Routes[0]
}

// newCoverage returns incidents that cover the grid up to maxY but are too old to add risk.
func newCoverage(maxY float64) (incidents []crime.Incident) {
	for x := 0.0; x <= 10; x++ {
		for y := 0.0; y <= maxY; y++ {
			incidents = append(incidents, crime.Incident{Point: getPoint(x, y), OccurredAt: testserver.StartTime.AddDate(0, -6, 0), Type: "Theft"})
		}
	}
	return incidents
}
