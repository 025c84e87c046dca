//go:build realdata

package camera_test

import (
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/realdata"
)

func TestRealDataFeedsYieldTheirCameras(t *testing.T) {
	for fileName, expectedCount := range map[string]int{
		"511-v2-georgia-documentation.json": 2,
		"511-v2-ontario-2026-09-19.json":    3,
		"virginia-vdot.geojson":             2,
	} {
		cameras, err := camera.ParseFeed(lo.Must(os.ReadFile(realdata.ResolvePath(t, "cameras", fileName))), feedURL)

		require.NoError(t, err, fileName)
		assert.Len(t, cameras, expectedCount, fileName)
	}
}
