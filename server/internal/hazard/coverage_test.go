package hazard_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/testserver"
)

func TestBorderCitiesAndTerritoriesAreInTheServiceArea(t *testing.T) {
	for name, position := range map[string][2]float64{
		"Bellingham": {48.75, -122.48}, "Detroit": {42.33, -83.05}, "Buffalo": {42.89, -78.88}, "Nantucket": {41.28, -70.1},
		"Key West": {24.56, -81.78}, "Brownsville": {25.9, -97.5}, "Laredo": {27.51, -99.51}, "El Paso": {31.76, -106.49},
		"San Diego": {32.72, -117.16}, "Juneau": {58.3, -134.42}, "Nome": {64.5, -165.41}, "Honolulu": {21.31, -157.86},
		"San Juan": {18.47, -66.11}, "Hagatna": {13.48, 144.75}, "Pago Pago": {-14.28, -170.7},
	} {
		require.True(t, hazard.IsInServiceArea(geo.Point{Lat: position[0], Lng: position[1]}), name)
	}
}

func TestNeighboringCitiesAreOutsideTheServiceArea(t *testing.T) {
	for name, position := range map[string][2]float64{
		"Vancouver": {49.28, -123.12}, "Toronto": {43.65, -79.38}, "Montreal": {45.5, -73.57}, "Monterrey": {25.69, -100.32}, "Nassau": {25.05, -77.35},
	} {
		require.False(t, hazard.IsInServiceArea(geo.Point{Lat: position[0], Lng: position[1]}), name)
	}
}

func TestAlertsAreNotConnectedAbroad(t *testing.T) {
	t.Parallel()
	server, _ := testserver.StartWithHazardFeed(t)

	_, status := server.App.Hazards.FindAlerts(geo.Point{Lat: 47.14, Lng: 9.52}, testserver.StartTime)

	require.Equal(t, feed.NotConnected, status.State)
}
