// Package geo measures positions on a spherical Earth.
package geo

import "math"

const (
	// EarthRadiusM is the mean radius. orb/geo uses the equatorial one, which is 0.11% longer.
	EarthRadiusM = 6_371_008.8
	// MetersPerDegree is the length of one degree of latitude.
	MetersPerDegree  = EarthRadiusM * radiansPerDegree
	radiansPerDegree = math.Pi / 180
)

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// NewOptionalPoint returns nil unless both coordinates are present.
func NewOptionalPoint(lat, lng *float64) *Point {
	if lat == nil || lng == nil {
		return nil
	}
	return &Point{Lat: *lat, Lng: *lng}
}

// SplitOptionalPoint is the inverse of NewOptionalPoint.
func SplitOptionalPoint(point *Point) (lat, lng *float64) {
	if point == nil {
		return nil, nil
	}
	return &point.Lat, &point.Lng
}

// ComputeDistanceM returns the great-circle distance.
func ComputeDistanceM(from, to Point) float64 {
	sinHalfLat := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	sinHalfLng := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*sinHalfLng*sinHalfLng
	return 2 * EarthRadiusM * math.Asin(math.Sqrt(min(1, haversine)))
}

// ComputeBearingDeg returns the initial bearing, clockwise from north, in [0, 360).
func ComputeBearingDeg(from, to Point) float64 {
	sinFrom, cosFrom := math.Sincos(from.Lat * radiansPerDegree)
	sinTo, cosTo := math.Sincos(to.Lat * radiansPerDegree)
	sinLng, cosLng := math.Sincos((to.Lng - from.Lng) * radiansPerDegree)
	bearingDeg := math.Atan2(sinLng*cosTo, cosFrom*sinTo-sinFrom*cosTo*cosLng) / radiansPerDegree
	return math.Mod(bearingDeg+360, 360)
}

// ComputeDestination returns the point distanceM from origin along bearingDeg.
func ComputeDestination(origin Point, bearingDeg, distanceM float64) Point {
	sinLat, cosLat := math.Sincos(origin.Lat * radiansPerDegree)
	sinArc, cosArc := math.Sincos(distanceM / EarthRadiusM)
	sinBearing, cosBearing := math.Sincos(bearingDeg * radiansPerDegree)
	sinDestinationLat := sinLat*cosArc + cosLat*sinArc*cosBearing
	lngOffset := math.Atan2(sinBearing*sinArc*cosLat, cosArc-sinLat*sinDestinationLat)
	return Point{
		Lat: math.Asin(sinDestinationLat) / radiansPerDegree,
		Lng: math.Remainder(origin.Lng+lngOffset/radiansPerDegree, 360),
	}
}
