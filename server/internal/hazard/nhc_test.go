package hazard_test

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
)

const (
	cycloneRecord = `{"id":"al012026","name":"Arthur","classification":"TS","intensity":"50","latitudeNumeric":25,
		"longitudeNumeric":-70,"movementDir":300,"movementSpeed":10,"lastUpdate":"2026-06-10T15:00:00.000Z"}`
	forecastPlacemark = `<Folder><Placemark><description><![CDATA[<td>Valid at: 8:00 PM HST June 10, 2026 </td>]]></description>
		<Point><coordinates> 181,25,0 </coordinates></Point></Placemark></Folder>`
	conePlacemark = `<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>178,20,0 182,20,0 182,24,0 178,20,0
		</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`
)

func TestCycloneMovesTowardItsDirectionInMilesPerHour(t *testing.T) {
	cyclone := hazard.ConvertCyclone(lo.Must(hazard.ParseCycloneRecord([]byte(cycloneRecord))))

	require.Equal(t, 300.0, cyclone.Motion.HeadingDeg)
	require.InDelta(t, 4.47, cyclone.Motion.SpeedMps, 0.01)
}

func TestCycloneWindIsInKnots(t *testing.T) {
	require.InDelta(t, 25.72, hazard.ConvertCyclone(lo.Must(hazard.ParseCycloneRecord([]byte(cycloneRecord)))).MaxWindMps, 0.01)
}

func TestForecastPointHasAUTCTimeAndAWrappedLongitude(t *testing.T) {
	forecast, err := hazard.ParseForecast(fake.EncodeKMZ(forecastPlacemark))

	require.NoError(t, err)
	require.Equal(t, []hazard.TrackPoint{{Point: geo.Point{Lat: 25, Lng: -179}, At: time.Date(2026, time.June, 11, 6, 0, 0, 0, time.UTC)}}, forecast)
}

func TestUnknownTimeZoneIsNotReadAsUTC(t *testing.T) {
	_, err := hazard.ParseForecast(fake.EncodeKMZ(strings.Replace(forecastPlacemark, "HST", "XYZ", 1)))

	require.ErrorContains(t, err, `unknown time zone "XYZ"`)
}

func TestKMZThatExpandsPastTheLimitIsRefused(t *testing.T) {
	_, err := hazard.ParseCone(fake.EncodeKMZ(conePlacemark + strings.Repeat(" ", 5<<20)))

	require.ErrorContains(t, err, "parse the KML document")
}

func FuzzParseKML(f *testing.F) {
	f.Add(conePlacemark + forecastPlacemark)
	f.Fuzz(func(t *testing.T, placemarks string) {
		cone, _ := hazard.ParseCone(fake.EncodeKMZ(placemarks))
		forecast, _ := hazard.ParseForecast(fake.EncodeKMZ(placemarks))
		_, err := json.Marshal(hazard.Hazard{Area: cone, Forecast: forecast})
		require.NoError(t, err)
	})
}

func FuzzParseCycloneRecord(f *testing.F) {
	f.Add([]byte(cycloneRecord))
	f.Fuzz(func(t *testing.T, encoded []byte) {
		if record, err := hazard.ParseCycloneRecord(encoded); err == nil {
			require.Len(t, hazard.ConvertCyclone(record).ComputeTrack(), 1)
		}
	})
}
