//go:build realdata

package testserver

import (
	"compress/gzip"
	"io"
	"os"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/crimecsv"
	"porchlight.app/server/internal/osmfile"
	"porchlight.app/server/internal/realdata"
)

// ImportRealRoads imports the extract in the data directory called directoryName as Region.
func (s *Server) ImportRealRoads(directoryName string) {
	s.t.Helper()
	extract, err := osmfile.Read(s.t.Context(), realdata.ResolvePath(s.t, directoryName, "roads.osm.pbf"), io.Discard)
	require.NoError(s.t, err)
	s.ImportRoads(extract.Network, extract.Entries...)
}

// ImportRealIncidents imports Washington's police export into Region.
func (s *Server) ImportRealIncidents() {
	s.t.Helper()
	file, err := os.Open(realdata.ResolvePath(s.t, "washington-dc", "crime.csv.gz"))
	require.NoError(s.t, err)
	defer file.Close()
	export, err := crimecsv.Read(lo.Must(gzip.NewReader(file)), crimecsv.Options{TimeZone: Region.TimeZone, Now: StartTime})
	require.NoError(s.t, err)
	s.ImportIncidents(export.Incidents)
}
