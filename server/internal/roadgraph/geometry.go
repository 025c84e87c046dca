package roadgraph

import (
	"math"
	"slices"

	"porchlight.app/server/internal/geo"
)

// A bearing at a junction is measured over this length, since the last meters often curve.
const bearingBaselineM = 12

// plane maps positions near origin to meters east and north of it.
type plane struct {
	origin             geo.Point
	metersPerLngDegree float64
}

func newPlane(origin geo.Point) plane {
	return plane{origin: origin, metersPerLngDegree: geo.MetersPerDegree * math.Cos(origin.Lat*math.Pi/180)}
}

func (p plane) projectPoint(point geo.Point) (eastM, northM float64) {
	return (point.Lng - p.origin.Lng) * p.metersPerLngDegree, (point.Lat - p.origin.Lat) * geo.MetersPerDegree
}

func interpolatePoint(from, to geo.Point, fraction float64) geo.Point {
	return geo.Point{Lat: from.Lat + (to.Lat-from.Lat)*fraction, Lng: from.Lng + (to.Lng-from.Lng)*fraction}
}

// ComputeAngleDeg returns the rotation from one bearing to another, in [-180, 180]; right is positive.
func ComputeAngleDeg(fromBearingDeg, toBearingDeg float64) float64 {
	differenceDeg := toBearingDeg - fromBearingDeg
	return differenceDeg - 360*math.Round(differenceDeg/360)
}

// ComputeTurnAngleDeg returns the rotation between the end of from and the start of to.
func (g *Graph) ComputeTurnAngleDeg(from, to EdgeID) float64 {
	arriving, leaving := g.Edges[from], g.Edges[to]
	return ComputeAngleDeg(
		g.Links[arriving.Link].getInwardBearingDeg(!arriving.IsReversed)+180,
		g.Links[leaving.Link].getInwardBearingDeg(leaving.IsReversed),
	)
}

func (l *Link) getInwardBearingDeg(isFromLastPoint bool) float64 {
	if isFromLastPoint {
		return float64(l.inwardBearingsDeg[1])
	}
	return float64(l.inwardBearingsDeg[0])
}

func computeInwardBearingDeg(points []geo.Point, isFromLastPoint bool) float32 {
	index, step := 0, 1
	if isFromLastPoint {
		index, step = len(points)-1, -1
	}
	localPlane := newPlane(points[index])
	var eastM, northM float64
	for index += step; index >= 0 && index < len(points) && math.Hypot(eastM, northM) < bearingBaselineM; index += step {
		eastM, northM = localPlane.projectPoint(points[index])
	}
	return float32(math.Atan2(eastM, northM) * 180 / math.Pi)
}

// AppendPoints appends the geometry of edge after start, up to and including end. A nil position
// stands for the edge's own start or end.
func (g *Graph) AppendPoints(points []geo.Point, edge EdgeID, start, end *Position) []geo.Point {
	linkPoints, isReversed := g.Links[g.Edges[edge].Link].Points, g.Edges[edge].IsReversed
	lower, upper, endPoint := start, end, linkPoints[len(linkPoints)-1]
	if isReversed {
		lower, upper, endPoint = end, start, linkPoints[0]
	}
	firstIndex, lastIndex := 1, len(linkPoints)-2
	if lower != nil {
		firstIndex = lower.segmentIndex + 1
	}
	if upper != nil {
		lastIndex = upper.segmentIndex
	}
	if end != nil {
		endPoint = end.Point
	}
	previousLength := len(points)
	points = append(points, linkPoints[firstIndex:max(firstIndex, lastIndex+1)]...)
	if isReversed {
		slices.Reverse(points[previousLength:])
	}
	return append(points, endPoint)
}
