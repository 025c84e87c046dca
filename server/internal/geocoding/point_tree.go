package geocoding

import (
	"cmp"
	"math"
	"slices"

	"porchlight.app/server/internal/geo"
)

type namedPoint struct {
	geo.Point
	name string
}

// pointTree is a k-d tree in a slice. The middle element splits the others by latitude, the middle
// of each half splits that half by longitude, and so on.
type pointTree []namedPoint

type neighbor struct {
	name      string
	distanceM float64
}

func newPointTree(points []namedPoint) pointTree {
	tree := slices.Clone(points)
	arrangeSubtree(tree, true)
	return tree
}

func arrangeSubtree(points []namedPoint, splitsByLat bool) {
	if len(points) <= 1 {
		return
	}
	slices.SortFunc(points, func(a, b namedPoint) int {
		if splitsByLat {
			return cmp.Compare(a.Lat, b.Lat)
		}
		return cmp.Compare(a.Lng, b.Lng)
	})
	arrangeSubtree(points[:len(points)/2], !splitsByLat)
	arrangeSubtree(points[len(points)/2+1:], !splitsByLat)
}

func (t pointTree) findNearest(point geo.Point, maxDistanceM float64) (nearest neighbor, isFound bool) {
	search := nearestSearch{
		origin:             point,
		metersPerLngDegree: geo.MetersPerDegree * math.Cos(point.Lat*math.Pi/180),
		minSquaredDistance: maxDistanceM * maxDistanceM,
	}
	search.visitSubtree(t, true)
	if search.nearest == nil {
		return neighbor{}, false
	}
	return neighbor{name: search.nearest.name, distanceM: math.Sqrt(search.minSquaredDistance)}, true
}

// nearestSearch measures on a plane around origin, which errs by less than a meter within 3 km.
type nearestSearch struct {
	origin             geo.Point
	metersPerLngDegree float64
	minSquaredDistance float64
	nearest            *namedPoint
}

func (s *nearestSearch) visitSubtree(points []namedPoint, splitsByLat bool) {
	if len(points) == 0 {
		return
	}
	middleIndex := len(points) / 2
	middle := &points[middleIndex]
	northM, eastM := (middle.Lat-s.origin.Lat)*geo.MetersPerDegree, (middle.Lng-s.origin.Lng)*s.metersPerLngDegree
	if squaredDistance := northM*northM + eastM*eastM; squaredDistance < s.minSquaredDistance {
		s.nearest, s.minSquaredDistance = middle, squaredDistance
	}

	splitOffsetM := eastM
	if splitsByLat {
		splitOffsetM = northM
	}
	nearHalf, farHalf := points[:middleIndex], points[middleIndex+1:]
	if splitOffsetM < 0 {
		nearHalf, farHalf = farHalf, nearHalf
	}
	s.visitSubtree(nearHalf, !splitsByLat)
	if splitOffsetM*splitOffsetM < s.minSquaredDistance {
		s.visitSubtree(farHalf, !splitsByLat)
	}
}
