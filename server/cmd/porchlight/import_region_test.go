package main

import (
	"compress/gzip"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

const crimeExport = `CCN,START_DATE,OFFENSE,LATITUDE,LONGITUDE
1,2025/07/02 03:00:00+00,ROBBERY,38.9,-77.03
1,2025/07/02 03:00:00+00,ARSON,38.9,-77.03
2,2025/07/03 16:30:00+00,ROBBERY,38.9,-77.03
3,2025/07/04 16:30:00+00,ROBBERY,38.9,-77.03
4,2025/07/04 16:30:00+00,ROBBERY,,
`

func runImport(t testing.TB, server *testserver.Server, kind, source string) (string, error) {
	return runCommand(t, server, "import", kind, "--region", "Heron", "--time-zone", "America/New_York", source)
}

func importCrimeText(t *testing.T, server *testserver.Server, text string) (string, error) {
	path := filepath.Join(t.TempDir(), "crime.csv")
	require.NoError(t, os.WriteFile(path, []byte(text), 0o600))
	return runImport(t, server, "crime", path)
}

func countLoadedIncidents(t *testing.T, server *testserver.Server) int {
	require.NoError(t, server.App.Regions.Refresh(t.Context()))
	return server.App.Risk.ComputeScore(geo.Point{Lat: 38.9, Lng: -77.03}, testserver.StartTime).IncidentCount
}

func TestImportCrimePrintsSummary(t *testing.T) {
	actual, err := importCrimeText(t, testserver.Start(t), crimeExport)

	require.NoError(t, err)
	assert.Equal(t, `Imported 3 incidents from 5 rows into heron.
Format: Washington, DC (CCN, START_DATE, OFFENSE, LATITUDE, LONGITUDE)
Dates: 2025-07-01 23:00 EDT to 2025-07-04 12:30 EDT
Skipped 1: repeated case ID (first at line 3, CCN "1")
Skipped 1: blank coordinates (first at line 6)
Running servers use the new data within a minute.
`, actual)
}

func TestRefusedCrimeFileKeepsPreviousIncidents(t *testing.T) {
	server := testserver.Start(t)
	_, err := importCrimeText(t, server, crimeExport)
	require.NoError(t, err)

	_, err = importCrimeText(t, server, "date,lat,lng\n2025-07,38.9,-77.03\n")

	assert.ErrorContains(t, err, "nothing was imported: no time of day")
	assert.Equal(t, 3, countLoadedIncidents(t, server))
}

func TestImportCrimeDownloadsCompressedExport(t *testing.T) {
	server := testserver.Start(t)
	portal := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		compressor := gzip.NewWriter(writer)
		defer compressor.Close()
		_, _ = compressor.Write([]byte(crimeExport))
	}))
	defer portal.Close()

	_, err := runImport(t, server, "crime", portal.URL+"/crime.csv.gz?year=2025")

	require.NoError(t, err)
	assert.Equal(t, 3, countLoadedIncidents(t, server))
}

func TestImportCrimeRefusesFailedDownload(t *testing.T) {
	server := testserver.Start(t)
	for expected, handler := range map[string]http.HandlerFunc{
		"HTTP status 404": http.NotFound,
		"unexpected EOF": func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Content-Length", "100000")
			_, _ = writer.Write([]byte(crimeExport))
		},
	} {
		portal := httptest.NewServer(handler)
		t.Cleanup(portal.Close)

		_, err := runImport(t, server, "crime", portal.URL)

		assert.ErrorContains(t, err, expected)
	}
}

func TestImportOSMPrintsSummary(t *testing.T) {
	actual, err := runImport(t, testserver.Start(t), "osm", "../../internal/osmfile/testdata/town.osm")

	require.NoError(t, err)
	assert.Equal(t, `Imported into heron:
        3 roads
        2 turn restrictions
        1 addresses
        2 named places
Roads cut at nodes that the file lacks: 1
Running servers use the new data within a minute.
`, actual)
}

func TestRegionListPrintsNames(t *testing.T) {
	server := testserver.Start(t)
	server.ImportIncidents()

	actual, err := runCommand(t, server, "region", "list")

	require.NoError(t, err)
	assert.Equal(t, "testville\n", actual)
}

func TestRegionDeleteRemovesIncidents(t *testing.T) {
	server := testserver.Start(t)
	_, err := importCrimeText(t, server, crimeExport)
	require.NoError(t, err)

	_, err = runCommand(t, server, "region", "delete", "Heron")

	require.NoError(t, err)
	assert.Zero(t, countLoadedIncidents(t, server))
}
