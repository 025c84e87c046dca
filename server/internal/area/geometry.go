// Package area reads, simplifies and indexes polygons in WGS 84 degrees.
package area

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
)

const minRingPointCount = 4 // A closed triangle.

// The errors of ParseGeometry and Normalize.
var (
	ErrNoPolygon  = errors.New("the geometry has no polygon")
	ErrNotDegrees = errors.New("the coordinates are not longitude and latitude in degrees")
)

var worldBound = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

// Geometry is a GeoJSON geometry whose coordinates are still encoded.
type Geometry struct {
	Type        string
	Coordinates json.RawMessage
	Geometries  []Geometry
}

// ParseGeometry returns the normalized polygons of a Polygon, MultiPolygon or GeometryCollection.
func ParseGeometry(geometry Geometry) (orb.MultiPolygon, error) {
	polygons, err := collectPolygons(geometry)
	if err != nil {
		return nil, fmt.Errorf("parse the coordinates of a %s: %w", geometry.Type, err)
	}
	return Normalize(polygons)
}

func collectPolygons(geometry Geometry) (polygons orb.MultiPolygon, err error) {
	switch geometry.Type {
	case "Polygon":
		polygons = make(orb.MultiPolygon, 1)
		err = json.Unmarshal(geometry.Coordinates, &polygons[0])
	case "MultiPolygon":
		err = json.Unmarshal(geometry.Coordinates, &polygons)
	case "GeometryCollection":
		for _, member := range geometry.Geometries {
			memberPolygons, err := collectPolygons(member)
			if err != nil {
				return nil, err
			}
			polygons = append(polygons, memberPolygons...)
		}
	}
	return polygons, err
}

// Normalize closes rings, drops degenerate ones and splits polygons at the antimeridian, so that
// every longitude lies in [-180, 180]. Publishers write a crossing as 179 to 181 or 179 to -179.
func Normalize(polygons orb.MultiPolygon) (orb.MultiPolygon, error) {
	var normalized orb.MultiPolygon
	for _, polygon := range polygons {
		if err := checkDegrees(polygon); err != nil {
			return nil, err
		}
		if len(polygon) > 0 && len(polygon[0]) >= minRingPointCount {
			normalized = append(normalized, splitAtAntimeridian(unwrapRings(polygon))...)
		}
	}
	if len(normalized) == 0 {
		return nil, ErrNoPolygon
	}
	return normalized, nil
}

func checkDegrees(polygon orb.Polygon) error {
	for _, ring := range polygon {
		for _, point := range ring {
			if !IsInDegrees(point) {
				return fmt.Errorf("%w: found (%.1f, %.1f)", ErrNotDegrees, point.X(), point.Y())
			}
		}
	}
	return nil
}

// IsInDegrees accepts longitudes that continue past the antimeridian, and rejects NaN.
func IsInDegrees(point orb.Point) bool {
	return math.Abs(point.Lon()) <= 360 && math.Abs(point.Lat()) <= 90
}

// unwrapRings returns closed rings in which no edge spans more than 180 degrees.
func unwrapRings(polygon orb.Polygon) orb.Polygon {
	var unwrapped orb.Polygon
	for _, ring := range polygon.Clone() {
		if len(ring) < minRingPointCount {
			continue
		}
		previousLng := polygon[0][0].Lon()
		for index := range ring {
			ring[index][0] -= 360 * math.Round((ring[index].Lon()-previousLng)/360)
			previousLng = ring[index].Lon()
		}
		if !ring.Closed() {
			ring = append(ring, ring[0])
		}
		unwrapped = append(unwrapped, ring)
	}
	return unwrapped
}

func splitAtAntimeridian(polygon orb.Polygon) orb.MultiPolygon {
	if bound := polygon.Bound(); worldBound.Contains(bound.Min) && worldBound.Contains(bound.Max) {
		return orb.MultiPolygon{polygon}
	}
	var copies orb.MultiPolygon
	for _, offsetDeg := range longitudeOffsetsDeg {
		shifted := polygon.Clone()
		for _, ring := range shifted {
			for index := range ring {
				ring[index][0] += offsetDeg
			}
		}
		copies = append(copies, shifted)
	}
	return clip.MultiPolygon(worldBound, copies)
}
