// Package realdata locates the real roads, police exports and feed recordings for the tests and
// benchmarks that have the `realdata` build tag.
package realdata

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// ResolvePath joins elements to the directory that DATA_DIRECTORY names.
func ResolvePath(t testing.TB, elements ...string) string {
	t.Helper()
	directory := os.Getenv("DATA_DIRECTORY")
	require.NotEmpty(t, directory, "DATA_DIRECTORY is not set")
	return filepath.Join(append([]string{directory}, elements...)...)
}
