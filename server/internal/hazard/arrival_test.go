package hazard

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
)

// createPoint returns a position near the equator, where both axes have the same scale.
func createPoint(eastKm, northKm float64) geo.Point {
	return geo.Point{Lat: northKm * 1000 / geo.MetersPerDegree, Lng: eastKm * 1000 / geo.MetersPerDegree}
}

func createEastboundStorm(kind Kind, speedMps float64, positions ...geo.Point) *Hazard {
	return &Hazard{Kind: kind, Motion: &Motion{Positions: positions, HeadingDeg: 90, SpeedMps: speedMps, ObservedAt: noon}}
}

func requireArrivalAfter(t *testing.T, expected time.Duration, actual *time.Time) {
	t.Helper()
	require.NotNil(t, actual)
	require.WithinDuration(t, noon.Add(expected), *actual, 2*time.Second)
}

func TestWarningArrivalUsesTheDistanceAlongItsMotion(t *testing.T) {
	warning := createEastboundStorm(KindWarning, 10, createPoint(0, 0))

	requireArrivalAfter(t, 10*time.Minute, warning.EstimateArrival(createPoint(6, 8), noon))
}

func TestWarningArrivalIsAbsentOnceTheStormHasPassed(t *testing.T) {
	warning := createEastboundStorm(KindWarning, 10, createPoint(0, 0))

	require.Nil(t, warning.EstimateArrival(createPoint(6, 0), noon.Add(11*time.Minute)))
	require.Nil(t, warning.EstimateArrival(createPoint(-1, 0), noon))
}

func TestStationaryWarningHasNoArrival(t *testing.T) {
	require.Nil(t, createEastboundStorm(KindWarning, 0, createPoint(0, 0)).EstimateArrival(createPoint(6, 0), noon))
}

func TestLineOfStormsArrivesWithThePartThatFacesTheTarget(t *testing.T) {
	line := createEastboundStorm(KindWarning, 10, createPoint(20, 20), createPoint(0, -20))

	requireArrivalAfter(t, 10*time.Minute, line.EstimateArrival(createPoint(16, 0), noon))
}

func TestCycloneArrivalIsTheEarlierOfSpeedAndForecast(t *testing.T) {
	// The forecast turns north, away from the current heading, and passes the target after 18 hours.
	forecast := []TrackPoint{{createPoint(0, 0), noon}, {createPoint(0, 240), noon.Add(12 * time.Hour)}, {createPoint(0, 480), noon.Add(24 * time.Hour)}}
	for speedMps, expected := range map[float64]time.Duration{10: 10 * time.Hour, 2: 18 * time.Hour, 0: 18 * time.Hour} {
		cyclone := createEastboundStorm(KindCone, speedMps, createPoint(0, 0))
		cyclone.Forecast = forecast

		requireArrivalAfter(t, expected, cyclone.EstimateArrival(createPoint(0, 360), noon))
	}
}

func TestOverdueCycloneArrivesNow(t *testing.T) {
	cyclone := createEastboundStorm(KindCone, 10, createPoint(0, 0))

	requireArrivalAfter(t, 2*time.Hour, cyclone.EstimateArrival(createPoint(36, 0), noon.Add(2*time.Hour)))
}

func TestWarningTrackEndsWhereTheStormIsAtExpiry(t *testing.T) {
	warning := createEastboundStorm(KindWarning, 10, createPoint(0, 0))
	warning.EndsAt = noon.Add(30 * time.Minute)

	require.Less(t, geo.ComputeDistanceM(createPoint(18, 0), warning.ComputeTrack()[1].Point), 1.0)
}
