//go:build realdata

package evacuation_test

import (
	"bytes"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/evacuation"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/realdata"
	"porchlight.app/server/internal/testserver"
)

func TestRealDataZoneFilesPutTheirBeachesInTheFirstZone(t *testing.T) {
	server := testserver.Start(t)
	rockawayBeach, centralPark := geo.Point{Lat: 40.5860, Lng: -73.8160}, geo.Point{Lat: 40.7750, Lng: -73.9690}
	for _, source := range []struct {
		fileName, zoneProperty, expectedZone string
		expectedCount                        int
		beach                                geo.Point
	}{
		{"florida-flagler-2019.geojson", "EVAC_ZONE", "A", 6, flaglerBeach},
		{"florida-volusia-2019.geojson", "EvacZone", "A", 10, daytonaBeach},
		{"new-york-city.geojson", "zone", "1", 6, rockawayBeach},
	} {
		content := lo.Must(os.ReadFile(realdata.ResolvePath(t, "evacuation-zones", source.fileName)))
		file, err := evacuation.ParseZoneFile(bytes.NewReader(content), source.zoneProperty)
		require.NoError(t, err, source.fileName)

		server.ImportEvacuationZones(source.fileName, file.Zones...)

		require.Len(t, file.Zones, source.expectedCount, source.fileName)
		require.Equal(t, source.expectedZone, server.App.EvacuationZones.FindZone(source.beach), source.fileName)
		require.Empty(t, server.App.EvacuationZones.FindZone(centralPark), source.fileName)
	}
}
