package routing

import (
	"math"

	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/roadgraph"
)

const (
	maxSnapDistanceM = 1000
	// An address belongs to the street in front of it, even if the alley behind is a little nearer.
	serviceRoadPenaltyM = 25
	// A moving car is more likely on a road that runs its way, even if that is a little farther.
	headingPenaltyM         = 30
	maxHeadingDifferenceDeg = 45
	// A point this near a motorway can be a stopped car. A farther one is a building beside it, which
	// cannot be reached from there.
	motorwayHalfWidthM  = 15
	motorwayPenaltyPerM = 10
	// A place above a tunnel belongs to a road on the surface.
	tunnelPenaltyM = 300
	// A destination avoids a road that closes this soon after the departure.
	destinationClosureHorizonS = 3600
)

// findBestPosition returns the position within radiusM that minimizes its distance plus the penalty
// of one of its edges, and that edge. An infinite penalty rules an edge out.
func findBestPosition(
	graph *roadgraph.Graph, point geo.Point, radiusM float64, computePenaltyM func(roadgraph.Position, *roadgraph.Edge) float64,
) (bestPosition roadgraph.Position, bestEdge *roadgraph.Edge) {
	bestScore := math.Inf(1)
	for position := range graph.FindPositions(point, radiusM) {
		for _, edgeID := range graph.ListEdges(position.Link) {
			edge := &graph.Edges[edgeID]
			if score := position.DistanceM + computePenaltyM(position, edge); score < bestScore {
				bestPosition, bestEdge, bestScore = position, edge, score
			}
		}
		if position.DistanceM >= bestScore {
			break
		}
	}
	return bestPosition, bestEdge
}

// snapEndpoint finds the connected road for point that stays open for openForS after the departure.
func snapEndpoint(graph *roadgraph.Graph, drive *conditions, point geo.Point, headingDeg *float64, openForS float32) (endpoint, bool) {
	position, edge := findBestPosition(graph, point, maxSnapDistanceM, func(position roadgraph.Position, edge *roadgraph.Edge) float64 {
		if !graph.IsConnected(edge.Link) || drive.hasClosure(edge, closure.AllLanes, 0, openForS) {
			return math.Inf(1)
		}
		penaltyM := computeSnapPenaltyM(position, edge, headingDeg, maxHeadingDifferenceDeg)
		if headingDeg == nil {
			penaltyM += computeStoppingPenaltyM(position, graph.Links[edge.Link].Road)
		}
		return penaltyM
	})
	if edge == nil {
		return nil, false
	}
	if headingDeg != nil {
		return endpoint{position}, true // A moving car remains subject to its road's turn restrictions.
	}
	return graph.ListJunctionPositions(position), true
}

func computeSnapPenaltyM(position roadgraph.Position, edge *roadgraph.Edge, bearingDeg *float64, toleranceDeg float64) (penaltyM float64) {
	if edge.Class == roadgraph.Service {
		penaltyM += serviceRoadPenaltyM
	}
	if bearingDeg != nil && !isAligned(position, edge, *bearingDeg, toleranceDeg) {
		penaltyM += headingPenaltyM
	}
	return penaltyM
}

func computeStoppingPenaltyM(position roadgraph.Position, road *roadgraph.Road) (penaltyM float64) {
	if road.IsTunnel {
		penaltyM += tunnelPenaltyM
	}
	if road.Class == roadgraph.Motorway {
		penaltyM += motorwayPenaltyPerM * max(0, position.DistanceM-motorwayHalfWidthM)
	}
	return penaltyM
}

func isAligned(position roadgraph.Position, edge *roadgraph.Edge, bearingDeg, toleranceDeg float64) bool {
	return math.Abs(roadgraph.ComputeAngleDeg(bearingDeg, position.GetBearingDeg(*edge))) <= toleranceDeg
}
