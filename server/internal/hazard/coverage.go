package hazard

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"porchlight.app/server/internal/geo"
)

// A coarse outline, which can be tens of kilometers off along the land borders.
var contiguousStates = orb.Ring{
	{-126, 48.5},
	{-123.2, 48.3},
	{-123.2, 49},
	{-95, 49},
	{-88.4, 48.3},
	{-84.1, 46.5},
	{-82.2, 45},
	{-82.5, 42.3},
	{-79, 42.8},
	{-79.2, 43.5},
	{-76.8, 43.7},
	{-76.3, 44.3},
	{-75, 45.05},
	{-71.5, 45.1},
	{-69.3, 47.5},
	{-67.8, 47.3},
	{-66.5, 44.3},
	{-69, 40.5},
	{-74.5, 35},
	{-79.5, 31},
	{-79.5, 25},
	{-82, 24},
	{-97.5, 25.8},
	{-99.2, 26.4},
	{-101.3, 29.4},
	{-103.3, 28.9},
	{-106.5, 31.6},
	{-108.3, 31.3},
	{-111.1, 31.3},
	{-114.8, 32.45},
	{-119, 32.4},
	{-126, 40},
	{-126, 48.5},
}

var serviceArea = orb.MultiPolygon{
	{contiguousStates},
	{{{-180, 50}, {-169, 72}, {-141, 72}, {-141, 60.4}, {-135, 60}, {-129.9, 56}, {-130.6, 54.6}, {-180, 50}}}, // Alaska.
	orb.Bound{Min: orb.Point{-161, 18}, Max: orb.Point{-154, 23}}.ToPolygon(),                                  // Hawaii.
	orb.Bound{Min: orb.Point{-68, 17.5}, Max: orb.Point{-64.5, 18.7}}.ToPolygon(),                              // Puerto Rico and the Virgin Islands.
	orb.Bound{Min: orb.Point{144, 13}, Max: orb.Point{146.5, 21}}.ToPolygon(),                                  // Guam and the Northern Marianas.
	orb.Bound{Min: orb.Point{-171.2, -15}, Max: orb.Point{-168, -11}}.ToPolygon(),                              // American Samoa.
}

// IsInServiceArea reports whether the National Weather Service issues alerts for point. It never
// hides an alert: it only keeps their absence abroad from being shown as calm weather.
func IsInServiceArea(point geo.Point) bool {
	return planar.MultiPolygonContains(serviceArea, orb.Point{point.Lng, point.Lat})
}
