//go:build realdata

package closure_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/realdata"
)

func TestRealDataFeedsYieldTheirFullClosures(t *testing.T) {
	for fileName, expectedCount := range map[string]int{
		"arizona-2026-11-05.geojson.gz": 133,
		"kentucky-2026-10-24.geojson":   0,
		"maryland-2026-10-24.geojson":   1,
		"minnesota-2026-10-24.geojson":  1,
	} {
		var body io.Reader = bytes.NewReader(lo.Must(os.ReadFile(realdata.ResolvePath(t, "wzdx", fileName))))
		if strings.HasSuffix(fileName, ".gz") {
			body = lo.Must(gzip.NewReader(body))
		}

		closures, err := closure.ParseFeed(body, time.Time{})

		require.NoError(t, err, fileName)
		assert.Equal(t, expectedCount, lo.CountBy(closures, func(item closure.Closure) bool { return item.Impact == closure.AllLanes }), fileName)
	}
}
