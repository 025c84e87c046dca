//go:build system

package systemtest

import (
	"bufio"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// A scrape runs several queries, so polling at pollInterval would be a load of its own.
const scrapeDelay = 250 * time.Millisecond

// readMetric returns the value of series, a name with its labels, or 0 if it is absent.
func (r *replica) readMetric(series string) float64 {
	r.t.Helper()
	time.Sleep(scrapeDelay)
	response, err := http.Get(r.metricsURL)
	require.NoError(r.t, err)
	defer response.Body.Close()
	require.Equal(r.t, http.StatusOK, response.StatusCode)
	for lines := bufio.NewScanner(response.Body); lines.Scan(); {
		if value, isMatch := strings.CutPrefix(lines.Text(), series+" "); isMatch {
			return lo.Must(strconv.ParseFloat(value, 64))
		}
	}
	return 0
}

func (r *replica) waitForSocketCount(expectedCount float64) {
	r.t.Helper()
	waitUntil(r.t, "porchlight_open_sockets has the expected value", func() bool { return r.readMetric("porchlight_open_sockets") == expectedCount })
}

func TestMetricsReportAPostgreSQLOutage(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	replica := cluster.startReplica()
	require.Equal(t, 1.0, replica.readMetric("porchlight_postgresql_up"))

	cluster.postgres.kill()

	require.Equal(t, 0.0, replica.readMetric("porchlight_postgresql_up"))
	require.Equal(t, 1.0, replica.readMetric("porchlight_redis_up"))
}
