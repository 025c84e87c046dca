package location_test

import (
	"fmt"
	"net/url"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

var pgbenchRatePattern = regexp.MustCompile(`tps = ([\d.]+)`)

// measurePgbench returns the rate of transactions with one INSERT and one UPSERT each.
func measurePgbench(b *testing.B, server *testserver.Server, duration time.Duration) (rate float64, isInstalled bool) {
	pgbenchPath, err := exec.LookPath("pgbench")
	if err != nil {
		return 0, false
	}
	schema, err := os.ReadFile("testdata/pgbench_schema.sql")
	require.NoError(b, err)
	require.NoError(b, server.App.DB.WithContext(b.Context()).Exec(string(schema)).Error)

	// libpq takes search_path only as an option.
	databaseURL, err := url.Parse(server.Config.DatabaseURL)
	require.NoError(b, err)
	query := databaseURL.Query()
	searchPath := query.Get("search_path")
	query.Del("search_path")
	databaseURL.RawQuery = query.Encode()

	command := exec.CommandContext(b.Context(), pgbenchPath,
		"--no-vacuum", "--protocol=prepared", "--jobs=4", "--file=testdata/pgbench_transaction.sql",
		fmt.Sprint("--client=", clientCount), fmt.Sprint("--time=", int(duration.Seconds())+1), databaseURL.String())
	command.Env = append(os.Environ(), "PGOPTIONS=-c search_path="+searchPath)
	output, err := command.CombinedOutput()
	require.NoError(b, err, "pgbench output: %s", output)

	match := pgbenchRatePattern.FindSubmatch(output)
	require.NotNil(b, match, "pgbench output: %s", output)
	rate, err = strconv.ParseFloat(string(match[1]), 64)
	require.NoError(b, err)
	return rate, true
}
