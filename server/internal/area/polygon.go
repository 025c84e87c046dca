package area

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"porchlight.app/server/internal/geo"
)

// bandedPolygon groups a polygon's edges into horizontal bands, so that ray casting visits the
// edges near one latitude instead of all of them.
type bandedPolygon struct {
	rings orb.Polygon
	bound orb.Bound
	bands [][]*[2]orb.Point
}

func newBandedPolygon(rings orb.Polygon) *bandedPolygon {
	bandCount := 1 + int(math.Sqrt(float64(countPoints(orb.MultiPolygon{rings}))))
	polygon := &bandedPolygon{rings: rings, bound: rings.Bound(), bands: make([][]*[2]orb.Point, bandCount)}
	for _, ring := range rings {
		for index := range len(ring) - 1 {
			edge := (*[2]orb.Point)(ring[index:])
			startBand, endBand := polygon.findBand(edge[0].Lat()), polygon.findBand(edge[1].Lat())
			for band := min(startBand, endBand); band <= max(startBand, endBand); band++ {
				polygon.bands[band] = append(polygon.bands[band], edge)
			}
		}
	}
	return polygon
}

func (p *bandedPolygon) findBand(lat float64) int {
	fraction := (lat - p.bound.Bottom()) / (p.bound.Top() - p.bound.Bottom())
	return max(0, min(int(fraction*float64(len(p.bands))), len(p.bands)-1))
}

// The even-odd rule needs neither a winding order nor a valid topology.
func (p *bandedPolygon) containsPoint(point geo.Point) bool {
	isInside := false
	for _, edge := range p.bands[p.findBand(point.Lat)] {
		start, end := edge[0], edge[1]
		if (start.Lat() > point.Lat) == (end.Lat() > point.Lat) {
			continue
		}
		crossingLng := start.Lon() + (point.Lat-start.Lat())/(end.Lat()-start.Lat())*(end.Lon()-start.Lon())
		if point.Lng < crossingLng {
			isInside = !isInside
		}
	}
	return isInside
}

// isBoundaryWithin measures on a plane that is true to scale at point.
func (p *bandedPolygon) isBoundaryWithin(point geo.Point, radiusDeg, lngScale float64) bool {
	project := func(vertex orb.Point) orb.Point {
		return orb.Point{(vertex.Lon() - point.Lng) * lngScale, vertex.Lat() - point.Lat}
	}
	for _, ring := range p.rings {
		for index := range len(ring) - 1 {
			if planar.DistanceFromSegmentSquared(project(ring[index]), project(ring[index+1]), orb.Point{}) <= radiusDeg*radiusDeg {
				return true
			}
		}
	}
	return false
}
