package routing_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

func TestRouteThatStartsAbroadReportsAlertsAsNotConnected(t *testing.T) {
	t.Parallel()
	server, _ := testserver.StartWithHazardFeed(t)
	// The alert feed's coverage ends at latitude 49.
	destination := geo.Point{Lat: 48.987, Lng: -110}
	origin := geo.ComputeDestination(destination, 0, 2000)
	server.ImportRoadGrid(destination)

	plan := testserver.Decode[api.RoutePlan](server.CreateUser("Dana").Post("/routes", testserver.JSON{
		"originLat": origin.Lat, "originLng": origin.Lng, "destLat": destination.Lat, "destLng": destination.Lng,
	}))

	require.Equal(t, api.FeedStateNotConnected, plan.Sources.Alerts.State)
}
