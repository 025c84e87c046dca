package realdata

import (
	"encoding/csv"
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
)

// ReadRecords returns the rows after the header of a CSV file in the data directory.
func ReadRecords(t testing.TB, elements ...string) [][]string {
	t.Helper()
	file, err := os.Open(ResolvePath(t, elements...))
	require.NoError(t, err)
	defer file.Close()
	records, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)
	return records[1:]
}

// ParsePoint converts two fields of a record.
func ParsePoint(t testing.TB, latText, lngText string) geo.Point {
	t.Helper()
	lat, err := strconv.ParseFloat(latText, 64)
	require.NoError(t, err)
	lng, err := strconv.ParseFloat(lngText, 64)
	require.NoError(t, err)
	return geo.Point{Lat: lat, Lng: lng}
}
