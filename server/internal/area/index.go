package area

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/tidwall/rtree"

	"porchlight.app/server/internal/geo"
)

var longitudeOffsetsDeg = []float64{0, -360, 360}

// Index finds values by position. The zero value is empty. Once filled, it is safe for
// concurrent searches.
type Index[Value comparable] struct {
	tree rtree.RTreeG[indexEntry[Value]]
}

type indexEntry[Value any] struct {
	polygon *bandedPolygon
	value   Value
}

// Insert adds value with its normalized polygons.
func (i *Index[Value]) Insert(polygons orb.MultiPolygon, value Value) {
	for _, rings := range polygons {
		polygon := newBandedPolygon(rings)
		i.tree.Insert(polygon.bound.Min, polygon.bound.Max, indexEntry[Value]{polygon, value})
	}
}

// FindContaining returns each value that has a polygon around point.
func (i *Index[Value]) FindContaining(point geo.Point) []Value {
	var values []Value
	position := orb.Point{point.Lng, point.Lat}
	i.tree.Search(position, position, func(_, _ [2]float64, entry indexEntry[Value]) bool {
		if entry.polygon.containsPoint(point) && !slices.Contains(values, entry.value) {
			values = append(values, entry.value)
		}
		return true
	})
	return values
}

// FindWithin returns each value that has a polygon around point or within radiusM of it.
func (i *Index[Value]) FindWithin(point geo.Point, radiusM float64) []Value {
	values := i.FindContaining(point)
	radiusDeg, lngScale := radiusM/geo.MetersPerDegree, math.Cos(point.Lat*math.Pi/180)
	for _, offsetDeg := range longitudeOffsetsDeg {
		center := geo.Point{Lat: point.Lat, Lng: point.Lng + offsetDeg}
		southwest := orb.Point{center.Lng - radiusDeg/lngScale, center.Lat - radiusDeg}
		northeast := orb.Point{center.Lng + radiusDeg/lngScale, center.Lat + radiusDeg}
		i.tree.Search(southwest, northeast, func(_, _ [2]float64, entry indexEntry[Value]) bool {
			if !slices.Contains(values, entry.value) && entry.polygon.isBoundaryWithin(center, radiusDeg, lngScale) {
				values = append(values, entry.value)
			}
			return true
		})
	}
	return values
}
