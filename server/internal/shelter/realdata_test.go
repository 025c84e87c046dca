//go:build realdata

package shelter

import (
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/realdata"
)

func TestRealDataShelterResponsesAreReadCompletely(t *testing.T) {
	for fileName, expectedCount := range map[string]int{
		"fema-open-shelters-empty.geojson":          0,
		"fema-open-shelters-2025-09.geojson":        4,
		"fema-open-shelters-ian-2022-09-29.geojson": 239,
	} {
		body := lo.Must(os.ReadFile(realdata.ResolvePath(t, "shelters", fileName)))

		shelterIDs, err := readPages(t, map[string]string{"0": string(body)})

		require.NoError(t, err, fileName)
		require.Len(t, shelterIDs, expectedCount, fileName)
	}
}
