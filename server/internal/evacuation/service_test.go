package evacuation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/evacuation"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

var (
	daytonaBeach = geo.Point{Lat: 29.2283, Lng: -81.0120}
	flaglerBeach = geo.Point{Lat: 29.4750, Lng: -81.1280}
)

func TestCumulativeZonesYieldTheFirstToEvacuate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.ImportEvacuationZones("county",
		testserver.NewEvacuationZone("C", daytonaBeach, 3000), testserver.NewEvacuationZone("A", daytonaBeach, 1000),
		testserver.NewEvacuationZone("10", flaglerBeach, 3000), testserver.NewEvacuationZone("2", flaglerBeach, 1000))

	require.Equal(t, "A", server.App.EvacuationZones.FindZone(daytonaBeach))
	require.Equal(t, "2", server.App.EvacuationZones.FindZone(flaglerBeach))
}

func TestImportReplacesOnlyItsOwnSource(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportEvacuationZones("volusia", testserver.NewEvacuationZone("A", daytonaBeach, 1000))
	server.ImportEvacuationZones("flagler", testserver.NewEvacuationZone("A", flaglerBeach, 1000))

	server.ImportEvacuationZones("Volusia", testserver.NewEvacuationZone("B", daytonaBeach, 1000))

	require.Equal(t, "B", server.App.EvacuationZones.FindZone(daytonaBeach))
	require.Equal(t, "A", server.App.EvacuationZones.FindZone(flaglerBeach))
}

func TestRunningServerLoadsAnImport(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NoError(t, evacuation.ReplaceZones(t.Context(), server.App.DB, "county", []evacuation.Zone{testserver.NewEvacuationZone("A", daytonaBeach, 1000)}))

	testserver.WaitUntil(t, func() bool {
		server.AdvanceTime(15 * time.Second)
		return server.App.EvacuationZones.FindZone(daytonaBeach) == "A"
	})
}
