package crime

import (
	"math"

	"porchlight.app/server/internal/geo"
)

const radiansPerDegree = math.Pi / 180

// circle tests great-circle distance without trigonometry per point. For small angles the
// haversine formula is Δlat² + Δlng² · cos(lat₀) · cos(lat), and the product of cosines is linear
// in Δlat. At a radius of 1 km the error is below a millimeter.
type circle struct {
	center         geo.Point
	radiusSquared  float64 // In degrees of latitude, squared.
	lngWeight      float64 // cos(lat₀) · cos(lat) at the center.
	lngWeightSlope float64 // Its change per degree of latitude.
	minLngWeight   float64
	maxLngWeight   float64
}

func newCircle(center geo.Point, radiusM float64) *circle {
	radiusDeg := radiusM / geo.MetersPerDegree
	sinLat, cosLat := math.Sincos(center.Lat * radiansPerDegree)
	weight, slope := cosLat*cosLat, -cosLat*sinLat*radiansPerDegree
	return &circle{
		center:         center,
		radiusSquared:  radiusDeg * radiusDeg,
		lngWeight:      weight,
		lngWeightSlope: slope,
		minLngWeight:   weight - math.Abs(slope)*radiusDeg,
		maxLngWeight:   weight + math.Abs(slope)*radiusDeg,
	}
}

// countPoint returns 1 inside the circle and 0 outside. It compiles without a branch, which half of
// the points near the edge would mispredict.
func (c *circle) countPoint(point geo.Point) (count int32) {
	latOffset, lngOffset := point.Lat-c.center.Lat, point.Lng-c.center.Lng
	if latOffset*latOffset+lngOffset*lngOffset*(c.lngWeight+c.lngWeightSlope*latOffset) <= c.radiusSquared {
		count = 1
	}
	return count
}

// box is a rectangle in the form that makes the tests against a circle cheap.
type box struct {
	center     geo.Point
	halfHeight float64
	halfWidth  float64
}

func newBox(bounds geo.Bounds) box {
	return box{center: bounds.ComputeCenter(), halfHeight: (bounds.North - bounds.South) / 2, halfWidth: (bounds.East - bounds.West) / 2}
}

// classifyBox errs toward "neither inside nor outside", which is always safe.
func (c *circle) classifyBox(b *box) (isInside, isOutside bool) {
	latOffset, lngOffset := math.Abs(b.center.Lat-c.center.Lat), math.Abs(b.center.Lng-c.center.Lng)
	nearLat, nearLng := max(0, latOffset-b.halfHeight), max(0, lngOffset-b.halfWidth)
	farLat, farLng := latOffset+b.halfHeight, lngOffset+b.halfWidth
	return farLat*farLat+farLng*farLng*c.maxLngWeight <= c.radiusSquared,
		nearLat*nearLat+nearLng*nearLng*c.minLngWeight > c.radiusSquared
}
