package evacuation_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/evacuation"
)

const (
	triangle          = `{"type":"Polygon","coordinates":[[[-81,29],[-80,29],[-80,30],[-81,29]]]}`
	projectedTriangle = `{"type":"Polygon","coordinates":[[[620000,1760000],[630000,1760000],[630000,1770000],[620000,1760000]]]}`
)

func formatFeature(zone, geometry string) string {
	return fmt.Sprintf(`{"type":"Feature","properties":{"EZone":%s,"County":"Bay"},"geometry":%s}`, zone, geometry)
}

func formatCollection(features ...string) string {
	return `{"type":"FeatureCollection","features":[` + strings.Join(features, ",") + `]}`
}

func parseText(text string) (evacuation.ZoneFile, error) {
	return evacuation.ParseZoneFile(strings.NewReader(text), "ezone")
}

func TestZoneNamesAreNormalized(t *testing.T) {
	for value, expected := range map[string]string{`"A"`: "A", `" BC "`: "BC", `"ZONE A"`: "A", `"Evacuation Zone: 2"`: "2", `3`: "3", `3.0`: "3"} {
		file, err := parseText(formatCollection(formatFeature(value, triangle)))

		require.NoError(t, err, value)
		require.Equal(t, expected, file.Zones[0].Name)
	}
}

func TestFeaturesWithoutAZoneOrAPolygonAreCounted(t *testing.T) {
	file, err := parseText(formatCollection(formatFeature(`1`, triangle), formatFeature(`0`, triangle), formatFeature(`null`, triangle), formatFeature(`2`, `null`)))

	require.NoError(t, err)
	require.Equal(t, []int{1, 2, 1}, []int{len(file.Zones), file.UnzonedCount, file.NoPolygonCount})
}

func TestByteOrderMarkIsIgnored(t *testing.T) {
	file, err := parseText("\ufeff" + formatCollection(formatFeature(`"A"`, triangle)))

	require.NoError(t, err)
	require.Len(t, file.Zones, 1)
}

func TestUnusableFileIsRefusedWithItsCause(t *testing.T) {
	for expectedMessage, text := range map[string]string{
		"projected coordinates":                 formatCollection(formatFeature(`"A"`, projectedTriangle)),
		`--zone-property to one of ["County" "`: strings.ReplaceAll(formatCollection(formatFeature(`"A"`, triangle)), "EZone", "Level"),
		"1 have no polygon":                     formatCollection(formatFeature(`"A"`, `{"type":"Point","coordinates":[-81,29]}`)),
		"neither text nor a number":             formatCollection(formatFeature(`true`, triangle)),
		"has no features":                       formatCollection(),
		"not a GeoJSON FeatureCollection":       "PK\x03\x04",
		`its type is "Polygon"`:                 triangle,
	} {
		_, err := parseText(text)

		require.ErrorContains(t, err, expectedMessage)
	}
}

func TestFirstPageOfAnArcGISLayerIsRefused(t *testing.T) {
	for _, marker := range []string{`"exceededTransferLimit":true`, `"properties":{"exceededTransferLimit":true}`} {
		_, err := parseText(strings.Replace(formatCollection(formatFeature(`"A"`, triangle)), "{", "{"+marker+",", 1))

		require.ErrorContains(t, err, "holds only 1 of the layer's features")
	}
}

func FuzzParseZoneFile(f *testing.F) {
	f.Add(formatCollection(formatFeature(`"ZONE A"`, triangle)))
	f.Fuzz(func(t *testing.T, text string) {
		file, _ := parseText(text)
		for _, zone := range file.Zones {
			require.NotEmpty(t, zone.Name)
			require.NotEmpty(t, zone.Polygons)
		}
	})
}
