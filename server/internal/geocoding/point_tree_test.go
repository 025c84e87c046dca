package geocoding

import (
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
)

func TestFindNearestEqualsBruteForce(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for _, origin := range []geo.Point{{Lat: 38.9, Lng: -77}, {Lat: 0, Lng: 32}, {Lat: -54.8, Lng: -68.3}, {Lat: 69.6, Lng: 18.9}} {
		createPoint := func(radiusM float64) geo.Point {
			return geo.ComputeDestination(origin, random.Float64()*360, random.Float64()*radiusM)
		}
		points := lo.Times(1_000, func(int) namedPoint { return namedPoint{Point: createPoint(2_000)} })
		tree := newPointTree(points)

		for range 200 {
			query := createPoint(4_000)
			expectedDistanceM := lo.Min(lo.Map(points, func(point namedPoint, _ int) float64 { return geo.ComputeDistanceM(query, point.Point) }))

			actual, _ := tree.findNearest(query, 3_000)

			require.InDelta(t, expectedDistanceM, actual.distanceM, 1)
		}
	}
}
