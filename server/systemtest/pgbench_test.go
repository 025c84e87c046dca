//go:build system

package systemtest

import (
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"runtime"
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

var pgbenchRatePattern = regexp.MustCompile(`tps = ([\d.]+)`)

func isPgbenchInstalled() bool {
	_, err := exec.LookPath("pgbench")
	return err == nil
}

// measurePgbench returns the transactions per second of the script at scriptPath, which reads
// rowCount as :row_count.
func (c *cluster) measurePgbench(scriptPath string, clientCount, rowCount int) float64 {
	output, err := exec.CommandContext(c.t.Context(), "pgbench",
		"--no-vacuum",
		"--protocol=prepared",
		"--file="+scriptPath,
		fmt.Sprint("--define=row_count=", rowCount),
		fmt.Sprint("--jobs=", runtime.NumCPU()),
		fmt.Sprint("--client=", clientCount),
		fmt.Sprint("--time=", loadDuration.Seconds()),
		c.postgres.url,
	).CombinedOutput()
	require.NoError(c.t, err, "pgbench: %s", output)
	match := pgbenchRatePattern.FindSubmatch(output)
	require.NotNil(c.t, match, "pgbench: %s", output)
	return lo.Must(strconv.ParseFloat(string(match[1]), 64))
}

func readTextFile(t testing.TB, path string) string {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}
