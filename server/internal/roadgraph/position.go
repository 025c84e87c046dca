package roadgraph

import (
	"iter"
	"math"
	"slices"

	"porchlight.app/server/internal/geo"
)

const junctionRadiusM = 3

// Position is the point of a link that is nearest to a queried point.
type Position struct {
	Link      LinkID
	Point     geo.Point
	DistanceM float64 // From the queried point.

	segmentIndex int     // Point lies between the link's points at this index and the next.
	fraction     float64 // Of the link's length, from its first point.
	bearingDeg   float64 // In the order of the link's points.
}

// GetFraction returns the share of edge that lies before the position.
func (p Position) GetFraction(edge Edge) float64 {
	if edge.IsReversed {
		return 1 - p.fraction
	}
	return p.fraction
}

// GetBearingDeg returns the direction of travel on edge at the position, in [0, 360).
func (p Position) GetBearingDeg(edge Edge) float64 {
	if edge.IsReversed {
		return math.Mod(p.bearingDeg+180, 360)
	}
	return p.bearingDeg
}

func (g *Graph) indexLinks() {
	for linkID, link := range g.Links {
		lower, upper := [2]float64{180, 90}, [2]float64{-180, -90}
		for _, point := range link.Points {
			lower = [2]float64{min(lower[0], point.Lng), min(lower[1], point.Lat)}
			upper = [2]float64{max(upper[0], point.Lng), max(upper[1], point.Lat)}
		}
		g.linkIndex.Insert(lower, upper, LinkID(linkID))
	}
}

// FindPositions yields one position on each link within radiusM of point, nearest first.
func (g *Graph) FindPositions(point geo.Point, radiusM float64) iter.Seq[Position] {
	localPlane := newPlane(point)
	computeSquaredDistance := func(lower, upper [2]float64, link LinkID, isLink bool) float64 {
		eastM, northM := localPlane.projectPoint(geo.Point{
			Lng: min(max(point.Lng, lower[0]), upper[0]),
			Lat: min(max(point.Lat, lower[1]), upper[1]),
		})
		squaredDistance := eastM*eastM + northM*northM
		if isLink && squaredDistance <= radiusM*radiusM {
			_, _, squaredDistance = findNearestSegment(localPlane, g.Links[link].Points)
		}
		return squaredDistance
	}
	return func(yield func(Position) bool) {
		g.linkIndex.Nearby(computeSquaredDistance, func(_, _ [2]float64, link LinkID, squaredDistance float64) bool {
			return squaredDistance <= radiusM*radiusM && yield(g.projectOntoLink(localPlane, link))
		})
	}
}

// ListJunctionPositions returns a position on every link of the junction that position lies in, or
// position alone if it lies between junctions.
func (g *Graph) ListJunctionPositions(position Position) []Position {
	positions := []Position{position}
	for _, junction := range g.Links[position.Link].getEndPoints() {
		if geo.ComputeDistanceM(position.Point, junction) > junctionRadiusM {
			continue
		}
		for other := range g.FindPositions(junction, junctionRadiusM) {
			if other.Link != position.Link && slices.Contains(g.Links[other.Link].getEndPoints(), junction) {
				positions = append(positions, other)
			}
		}
		break
	}
	return positions
}

func (l *Link) getEndPoints() []geo.Point {
	return []geo.Point{l.Points[0], l.Points[len(l.Points)-1]}
}

func (g *Graph) projectOntoLink(localPlane plane, linkID LinkID) Position {
	link := &g.Links[linkID]
	segmentIndex, segmentFraction, squaredDistance := findNearestSegment(localPlane, link.Points)
	segmentStart, segmentEnd := link.Points[segmentIndex], link.Points[segmentIndex+1]
	position := Position{
		Link:         linkID,
		Point:        interpolatePoint(segmentStart, segmentEnd, segmentFraction),
		DistanceM:    math.Sqrt(squaredDistance),
		segmentIndex: segmentIndex,
		bearingDeg:   geo.ComputeBearingDeg(segmentStart, segmentEnd),
	}
	offsetM := geo.ComputeDistanceM(segmentStart, position.Point)
	for index := range segmentIndex {
		offsetM += geo.ComputeDistanceM(link.Points[index], link.Points[index+1])
	}
	if link.LengthM > 0 {
		position.fraction = min(1, offsetM/link.LengthM)
	}
	return position
}

// findNearestSegment locates the point of a line that is nearest to the plane's origin.
func findNearestSegment(localPlane plane, points []geo.Point) (segmentIndex int, segmentFraction, squaredDistance float64) {
	squaredDistance = math.Inf(1)
	startX, startY := localPlane.projectPoint(points[0])
	for index, point := range points[1:] {
		endX, endY := localPlane.projectPoint(point)
		deltaX, deltaY := endX-startX, endY-startY
		fraction := 0.0
		if squaredLength := deltaX*deltaX + deltaY*deltaY; squaredLength > 0 {
			fraction = min(max(-(startX*deltaX+startY*deltaY)/squaredLength, 0), 1)
		}
		x, y := startX+fraction*deltaX, startY+fraction*deltaY
		if candidate := x*x + y*y; candidate < squaredDistance {
			segmentIndex, segmentFraction, squaredDistance = index, fraction, candidate
		}
		startX, startY = endX, endY
	}
	return segmentIndex, segmentFraction, squaredDistance
}

// Sample is a point on a line with the line's direction there.
type Sample struct {
	Point      geo.Point
	BearingDeg float64
}

// SampleLine divides a line into equal parts of at most maxSpacingM and returns their midpoints.
func SampleLine(points []geo.Point, maxSpacingM float64) []Sample {
	offsetsM := make([]float64, len(points))
	for index := 1; index < len(points); index++ {
		offsetsM[index] = offsetsM[index-1] + geo.ComputeDistanceM(points[index-1], points[index])
	}
	lengthM := offsetsM[len(points)-1]
	if lengthM == 0 {
		return []Sample{{Point: points[0]}}
	}
	samples := make([]Sample, int(math.Ceil(lengthM/maxSpacingM)))
	end := 1
	for index := range samples {
		offsetM := lengthM * (float64(index) + 0.5) / float64(len(samples))
		for offsetsM[end] < offsetM {
			end++
		}
		fraction := (offsetM - offsetsM[end-1]) / (offsetsM[end] - offsetsM[end-1])
		samples[index] = Sample{
			Point:      interpolatePoint(points[end-1], points[end], fraction),
			BearingDeg: geo.ComputeBearingDeg(points[end-1], points[end]),
		}
	}
	return samples
}
