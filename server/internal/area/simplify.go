package area

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
)

const (
	roundingFactor      = 10_000 // Four decimals: 11 m.
	initialToleranceDeg = 0.0002
)

// Simplify returns a copy of polygons with maxPointCount points at most, at the smallest
// tolerance that achieves it. Islands and holes smaller than that tolerance disappear.
func Simplify(polygons orb.MultiPolygon, maxPointCount int) orb.MultiPolygon {
	simplified := polygons.Clone()
	for toleranceDeg := initialToleranceDeg; countPoints(simplified) > maxPointCount; toleranceDeg *= 2 {
		simplified = dropDegenerateRings(simplify.DouglasPeucker(toleranceDeg).MultiPolygon(simplified))
	}
	orb.Round(simplified, roundingFactor)
	return simplified
}

func dropDegenerateRings(polygons orb.MultiPolygon) orb.MultiPolygon {
	isDegenerate := func(ring orb.Ring) bool { return len(ring) < minRingPointCount }
	var remaining orb.MultiPolygon
	for _, polygon := range polygons {
		if !isDegenerate(polygon[0]) {
			remaining = append(remaining, slices.DeleteFunc(polygon, isDegenerate))
		}
	}
	return remaining
}

func countPoints(polygons orb.MultiPolygon) (pointCount int) {
	for _, polygon := range polygons {
		for _, ring := range polygon {
			pointCount += len(ring)
		}
	}
	return pointCount
}
