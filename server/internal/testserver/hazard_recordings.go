//go:build realdata

package testserver

import (
	"log/slog"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/realdata"
)

// StartAtRecordingTime is StartWithHazardFeed with the clock set to recordedAt, in RFC 3339.
func StartAtRecordingTime(t testing.TB, recordedAt string) (*Server, *HazardFeed) {
	t.Helper()
	startTime, err := time.Parse(time.RFC3339, recordedAt)
	require.NoError(t, err)
	return StartWithHazardFeed(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Clock.(*clockwork.FakeClock).Advance(startTime.Sub(StartTime))
		dependencies.Logger = slog.New(slog.DiscardHandler) // Most linked zones are not recorded.
	})
}

// OverrideWithRecording answers the paths that start with pathPrefix with a file of DATA_DIRECTORY.
func (f *HazardFeed) OverrideWithRecording(pathPrefix string, pathElements ...string) {
	body, err := os.ReadFile(realdata.ResolvePath(f.server.t, pathElements...))
	require.NoError(f.server.t, err)
	f.OverrideBody(pathPrefix, body)
}

// PublishRecordedAlerts serves nws/fileName and the recorded zones.
func (f *HazardFeed) PublishRecordedAlerts(fileName string) {
	directory := realdata.ResolvePath(f.server.t, "nws")
	f.OverrideWithRecording(fake.AlertsPath, "nws", fileName)
	f.OverrideHandler("/zones/forecast/", func(writer http.ResponseWriter, request *http.Request) {
		http.ServeFile(writer, request, filepath.Join(directory, "zone-forecast-"+path.Base(request.URL.Path)+".geojson"))
	})
	f.server.RunJob(hazard.AlertsJob)
	f.server.RunJob(hazard.ZonesJob)
}

// PublishRecordedCyclones serves nhc/directoryName/fileName and the KMZ files beside it.
func (f *HazardFeed) PublishRecordedCyclones(directoryName, fileName string) {
	directory := realdata.ResolvePath(f.server.t, "nhc", directoryName)
	f.OverrideWithRecording(fake.CyclonesPath, "nhc", directoryName, fileName)
	f.OverrideHandler("/storm_graphics/", func(writer http.ResponseWriter, request *http.Request) {
		http.ServeFile(writer, request, filepath.Join(directory, path.Base(request.URL.Path)))
	})
	f.server.RunJob(hazard.CyclonesJob)
}
