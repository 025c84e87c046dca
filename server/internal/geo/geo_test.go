package geo_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
)

func TestDistanceFromLondonToNewYork(t *testing.T) {
	london, newYork := geo.Point{Lat: 51.5007, Lng: -0.1246}, geo.Point{Lat: 40.6892, Lng: -74.0445}

	require.InDelta(t, 5_574_850, geo.ComputeDistanceM(london, newYork), 100)
}

func TestBearingDueWestIs270(t *testing.T) {
	require.InDelta(t, 270, geo.ComputeBearingDeg(geo.Point{}, geo.Point{Lng: -1}), 1e-9)
}

func TestDestinationWrapsAtTheAntimeridian(t *testing.T) {
	destination := geo.ComputeDestination(geo.Point{Lng: 179.5}, 90, geo.MetersPerDegree)

	require.InDelta(t, -179.5, destination.Lng, 1e-9)
}
