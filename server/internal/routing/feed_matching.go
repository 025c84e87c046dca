package routing

import (
	"math"
	"slices"

	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/roadgraph"
)

const (
	// Agencies draw on their own maps, which differ from OpenStreetMap by up to this distance.
	closureRadiusM        = 30
	closureSampleSpacingM = 25
	closureToleranceDeg   = 30
	// A road that is signed eastbound can run in any direction but west.
	signedToleranceDeg = 90

	cameraRadiusM = 60
)

type directedLink struct {
	link       roadgraph.LinkID
	isReversed bool
}

// closureIndex locates a feed's closures on a graph.
type closureIndex struct {
	isLinkAffected []bool // Spares the search a map look-up on nearly every edge.
	closures       map[directedLink][]*closure.Closure
}

func (i *closureIndex) listClosures(edge *roadgraph.Edge) []*closure.Closure {
	return i.closures[directedLink{edge.Link, edge.IsReversed}]
}

func (i *closureIndex) addClosure(key directedLink, item *closure.Closure) {
	if !slices.Contains(i.closures[key], item) {
		i.closures[key] = append(i.closures[key], item)
		i.isLinkAffected[key.link] = true
	}
}

func matchClosures(graph *roadgraph.Graph, snapshot *closure.Snapshot) *closureIndex {
	index := &closureIndex{isLinkAffected: make([]bool, len(graph.Links)), closures: map[directedLink][]*closure.Closure{}}
	for itemIndex := range snapshot.Closures {
		item := &snapshot.Closures[itemIndex]
		isSpot := !slices.ContainsFunc(item.Points, func(point geo.Point) bool { return point != item.Points[0] })
		var edges []*roadgraph.Edge
		switch {
		case isSpot:
			edges = matchSpot(graph, item.Points[0], item.SignedBearingDeg)
		case item.IsLine:
			edges = matchLine(graph, item.Points, func(*roadgraph.Road) bool { return true })
		default:
			edges = matchEnds(graph, item.Points)
		}
		for _, edge := range edges {
			index.addClosure(directedLink{edge.Link, edge.IsReversed}, item)
			if isSpot || item.SignedBearingDeg == nil {
				index.addClosure(directedLink{edge.Link, !edge.IsReversed}, item)
			}
		}
	}
	return index
}

// matchSpot returns the nearest edge, if any. The bearing tells the sides of a divided road apart.
func matchSpot(graph *roadgraph.Graph, point geo.Point, bearingDeg *float64) []*roadgraph.Edge {
	_, edge := findBestPosition(graph, point, closureRadiusM, func(position roadgraph.Position, edge *roadgraph.Edge) float64 {
		return computeSnapPenaltyM(position, edge, bearingDeg, signedToleranceDeg)
	})
	if edge == nil {
		return nil
	}
	return []*roadgraph.Edge{edge}
}

// matchLine returns the edges that run along points, which leaves cross streets open.
func matchLine(graph *roadgraph.Graph, points []geo.Point, isCandidate func(*roadgraph.Road) bool) (edges []*roadgraph.Edge) {
	for _, sample := range roadgraph.SampleLine(points, closureSampleSpacingM) {
		_, edge := findBestPosition(graph, sample.Point, closureRadiusM, func(position roadgraph.Position, edge *roadgraph.Edge) float64 {
			if isCandidate(graph.Links[edge.Link].Road) && isAligned(position, edge, sample.BearingDeg, closureToleranceDeg) {
				return computeSnapPenaltyM(position, edge, nil, 0)
			}
			return math.Inf(1)
		})
		if edge != nil {
			edges = append(edges, edge)
		}
	}
	return edges
}

// matchEnds handles a closure that gives only its ends. The straight line between them can leave
// a curved road, so it matches only the road of the first end.
func matchEnds(graph *roadgraph.Graph, points []geo.Point) []*roadgraph.Edge {
	first, last := points[0], points[len(points)-1]
	bearingDeg := geo.ComputeBearingDeg(first, last)
	// The ends are often junctions. A point just inside the closure identifies its road.
	insetM := min(closureSampleSpacingM, geo.ComputeDistanceM(first, last)) / 2
	edges := slices.Concat(
		matchSpot(graph, geo.ComputeDestination(first, bearingDeg, insetM), &bearingDeg),
		matchSpot(graph, geo.ComputeDestination(last, bearingDeg, -insetM), &bearingDeg),
	)
	if len(edges) == 0 {
		return nil
	}
	roadName := graph.Links[edges[0].Link].Road.Name
	return append(edges, matchLine(graph, points, func(road *roadgraph.Road) bool { return road.Name == roadName })...)
}

// cameraIndex lists the cameras that can see each link.
type cameraIndex map[roadgraph.LinkID][]camera.Summary

func matchCameras(graph *roadgraph.Graph, snapshot *camera.Snapshot) cameraIndex {
	index := cameraIndex{}
	for _, item := range snapshot.Cameras {
		for position := range graph.FindPositions(item.Point, cameraRadiusM) {
			index[position.Link] = append(index[position.Link], item.Summarize())
		}
	}
	return index
}
