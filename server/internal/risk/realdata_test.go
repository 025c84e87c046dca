//go:build realdata

package risk_test

import (
	"fmt"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/realdata"
	"porchlight.app/server/internal/testserver"
)

func TestRealDataScoresEqualBruteForce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportRealIncidents()
	user := server.CreateUser("Dana")
	records := realdata.ReadRecords(t, "washington-dc", "expected-scores.csv")
	require.Len(t, records, 200)

	for _, record := range records {
		lat, lng, localHour, expectedCountAndScore := record[0], record[1], record[2], record[3:]

		actual := testserver.Decode[api.ScoreResult](user.Get(fmt.Sprintf("/score?lat=%s&lng=%s&at=2026-06-10T%02s:30:00-04:00", lat, lng, localHour)))

		require.NotNil(t, actual.Score, "record %v", record)
		assert.Equal(t, expectedCountAndScore, []string{strconv.Itoa(actual.IncidentCount), strconv.Itoa(*actual.Score)}, "record %v", record)
	}
}
