package geocoding

import (
	"github.com/samber/lo"
	"github.com/tidwall/rtree"

	"porchlight.app/server/internal/geo"
)

// pointTree finds the nearest of a set of named points.
type pointTree struct{ tree rtree.RTreeG[string] }

type neighbor struct {
	name      string
	distanceM float64
}

func (t *pointTree) addPoint(point geo.Point, name string) {
	corner := [2]float64{point.Lat, point.Lng}
	t.tree.Insert(corner, corner, name)
}

func (t *pointTree) findNearest(point geo.Point, maxDistanceM float64) (nearest neighbor, isFound bool) {
	t.tree.Nearby(
		func(lower, upper [2]float64, _ string, _ bool) float64 {
			closest := geo.Point{Lat: lo.Clamp(point.Lat, lower[0], upper[0]), Lng: lo.Clamp(point.Lng, lower[1], upper[1])}
			return geo.ComputeDistanceM(point, closest)
		},
		func(_, _ [2]float64, name string, distanceM float64) bool {
			if distanceM <= maxDistanceM {
				nearest, isFound = neighbor{name: name, distanceM: distanceM}, true
			}
			return false
		},
	)
	return nearest, isFound
}
