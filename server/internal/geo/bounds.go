package geo

import "math"

// Bounds is a rectangle in degrees that does not cross the antimeridian.
type Bounds struct {
	South, West, North, East float64
}

// NewBounds returns the smallest Bounds around points. Without points it contains nothing.
func NewBounds(points ...Point) Bounds {
	return Bounds{South: math.Inf(1), West: math.Inf(1), North: math.Inf(-1), East: math.Inf(-1)}.Extend(points...)
}

// Extend returns the smallest Bounds around b and points.
func (b Bounds) Extend(points ...Point) Bounds {
	for _, point := range points {
		b.South, b.North = min(b.South, point.Lat), max(b.North, point.Lat)
		b.West, b.East = min(b.West, point.Lng), max(b.East, point.Lng)
	}
	return b
}

// Contains reports whether point is inside b or on its edge.
func (b Bounds) Contains(point Point) bool {
	return b.South <= point.Lat && point.Lat <= b.North && b.West <= point.Lng && point.Lng <= b.East
}

// ComputeCenter returns the midpoint of b.
func (b Bounds) ComputeCenter() Point {
	return Point{Lat: (b.South + b.North) / 2, Lng: (b.West + b.East) / 2}
}
