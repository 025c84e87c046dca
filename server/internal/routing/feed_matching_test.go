package routing

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/roadgraph"
)

func TestClosureGeometryMatchesTheBlocksThatItCovers(t *testing.T) {
	grid := roadtest.NewGrid(geo.Point{Lat: 47, Lng: 9}, 4)
	graph := roadgraph.Build(grid.Network)
	ends, eastbound := []geo.Point{grid.GetPoint(0, 2.05), grid.GetPoint(3, 2.05)}, new(90.0)
	for name, testCase := range map[string]struct {
		closure  closure.Closure
		expected map[string]int
	}{
		"a line with a direction closes that direction": {
			closure.Closure{Points: ends, IsLine: true, SignedBearingDeg: eastbound},
			map[string]int{"Street 2 east": 3},
		},
		"a line without a direction closes both": {
			closure.Closure{Points: ends, IsLine: true},
			map[string]int{"Street 2 east": 3, "Street 2 west": 3},
		},
		"two ends close the road between them": {
			closure.Closure{Points: ends, SignedBearingDeg: eastbound},
			map[string]int{"Street 2 east": 3},
		},
		"one position closes its block": {
			closure.Closure{Points: []geo.Point{grid.GetPoint(1.5, 2.05)}, SignedBearingDeg: eastbound},
			map[string]int{"Street 2 east": 1, "Street 2 west": 1},
		},
		"a position away from any road closes nothing": {
			closure.Closure{Points: []geo.Point{grid.GetPoint(1.5, 2.5)}},
			map[string]int{},
		},
	} {
		index := matchClosures(graph, &closure.Snapshot{Closures: []closure.Closure{testCase.closure}})

		actual := lo.CountValuesBy(lo.Keys(index.closures), func(key directedLink) string {
			return fmt.Sprint(graph.Links[key.link].Road.Name, lo.Ternary(key.isReversed, " west", " east"))
		})
		assert.Equal(t, testCase.expected, actual, name)
	}
}
