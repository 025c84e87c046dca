//go:build realdata

package crimecsv_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/crimecsv"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/realdata"
)

func readExportText(t *testing.T, name string) string {
	content, err := os.ReadFile(realdata.ResolvePath(t, "crime-exports", name+".csv"))
	require.NoError(t, err)
	return string(content)
}

func TestRealDataPortalExportsAreRead(t *testing.T) {
	for name, expected := range map[string]struct {
		incidentCount int
		firstHour     int
		cityCenter    geo.Point
	}{
		"boston":             {639, 0, geo.Point{Lat: 42.36, Lng: -71.06}},
		"chicago":            {1_476, 23, geo.Point{Lat: 41.88, Lng: -87.63}},
		"denver":             {1_485, 16, geo.Point{Lat: 39.74, Lng: -104.99}},
		"los-angeles":        {1_024, 21, geo.Point{Lat: 34.05, Lng: -118.24}},
		"new-york":           {1_430, 23, geo.Point{Lat: 40.71, Lng: -74.01}},
		"philadelphia":       {1_471, 10, geo.Point{Lat: 39.95, Lng: -75.17}},
		"san-francisco":      {908, 0, geo.Point{Lat: 37.77, Lng: -122.42}},
		"seattle":            {1_427, 20, geo.Point{Lat: 47.61, Lng: -122.33}},
		"washington-dc-2021": {1_497, 16, geo.Point{Lat: 38.9, Lng: -77.04}},
	} {
		t.Run(name, func(t *testing.T) {
			// With one zone for the source and the region, each hour stays as the file wrote it.
			incidents := requireExport(t, readExportText(t, name), crimecsv.Options{SourceTimeZone: chicagoZone}).Incidents

			assert.Equal(t, expected.incidentCount, len(incidents))
			assert.Equal(t, expected.firstHour, incidents[0].OccurredAt.Hour())
			assert.Less(t, geo.ComputeDistanceM(expected.cityCenter, incidents[0].Point), 25_000.0)
		})
	}
}

func TestRealDataUnusableExportsAreRefused(t *testing.T) {
	for name, expected := range map[string]string{"st-louis": "coordinates not in degrees", "police-uk-city-of-london": "no time of day"} {
		_, err := readText(readExportText(t, name), crimecsv.Options{})

		assert.ErrorContains(t, err, expected)
	}
}
