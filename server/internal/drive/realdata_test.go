//go:build realdata

package drive_test

import (
	"encoding/xml"
	"os"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/location/locationtest"
	"porchlight.app/server/internal/realdata"
	"porchlight.app/server/internal/testserver"
)

type trackPoint struct {
	Lat      float64   `xml:"lat,attr"`
	Lng      float64   `xml:"lon,attr"`
	Time     time.Time `xml:"time"`
	SpeedMps *float64  `xml:"speed"`
}

// replayTrack uploads a recording as yesterday's pings, at the app's shortest interval.
func replayTrack(t *testing.T, fileName string) []api.PastDrive {
	content, err := os.ReadFile(realdata.ResolvePath(t, "tracks", fileName))
	require.NoError(t, err)
	var document struct {
		Points []trackPoint `xml:"trk>trkseg>trkpt"`
	}
	require.NoError(t, xml.Unmarshal(content, &document))
	points := lo.Reject(document.Points, func(point trackPoint, _ int) bool { return point.Time.IsZero() })
	require.NotEmpty(t, points)

	var fixes []location.Fix
	for _, point := range points {
		at := testserver.StartTime.Add(point.Time.Sub(points[0].Time) - day)
		if at.Sub(lo.LastOrEmpty(fixes).At) >= locationtest.DrivingInterval {
			fixes = append(fixes, location.Fix{Point: geo.Point{Lat: point.Lat, Lng: point.Lng}, At: at, AccuracyM: 10, SpeedMps: point.SpeedMps})
		}
	}
	server, driver := startWithDriver(t)
	server.UploadHistory(driver, fixes)
	page := getFirstPage(driver)
	require.Nil(t, page.NextBefore)
	return page.Drives
}

// The expected values are those of the whole recording at its full rate, walking included.
func TestRealDataDrivesHavePlausibleDistanceAndTopSpeed(t *testing.T) {
	for fileName, expected := range map[string]struct{ distanceM, topSpeedMps float64 }{
		"drive-leipzig.gpx": {68_100, 29.7},
		"drive-visnjan.gpx": {2_700, 26},
	} {
		t.Run(fileName, func(t *testing.T) {
			drives := replayTrack(t, fileName)

			distanceM := lo.SumBy(drives, func(drive api.PastDrive) float64 { return drive.DistanceM })
			topSpeedMps := lo.Max(lo.Map(drives, func(drive api.PastDrive, _ int) float64 { return drive.TopSpeedMps }))
			t.Logf("%d drives, %.0f m, top speed %.1f m/s", len(drives), distanceM, topSpeedMps)
			require.InEpsilon(t, expected.distanceM, distanceM, 0.15)
			require.InEpsilon(t, expected.topSpeedMps, topSpeedMps, 0.25)
		})
	}
}

func TestRealDataWalkAndHikeGiveNoDrive(t *testing.T) {
	for _, fileName := range []string{"walk-new-jersey.gpx", "hike-korita-zbevnica.gpx"} {
		t.Run(fileName, func(t *testing.T) { require.Empty(t, replayTrack(t, fileName)) })
	}
}
