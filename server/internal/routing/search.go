package routing

import (
	"slices"

	"porchlight.app/server/internal/roadgraph"
)

const (
	// A moving car needs this long to find a spot to turn around.
	turnAroundS           = 60
	minTurnAroundAngleDeg = 120
)

// endpoint has one position, or at a junction one on each of its links, the nearest first.
type endpoint []roadgraph.Position

func (e endpoint) findPosition(link roadgraph.LinkID) *roadgraph.Position {
	for index := range e {
		if e[index].Link == link {
			return &e[index]
		}
	}
	return nil
}

// endpoints are a request's origin and destination on the graph.
type endpoints struct {
	origin      endpoint
	destination endpoint
	headingDeg  *float64
}

func (e *endpoints) isAgainstHeading(firstEdge roadgraph.Edge) bool {
	return e.headingDeg != nil && !isAligned(*e.origin.findPosition(firstEdge.Link), &firstEdge, *e.headingDeg, minTurnAroundAngleDeg)
}

// leg is an edge of a path. The first and the last are driven only in part.
type leg struct {
	edge         roadgraph.EdgeID
	startS, endS float32
	risk         float32
}

type path []leg

func (p path) getDurationS() float32 {
	return p[len(p)-1].endS
}

// label describes the cheapest known drive to the end of an edge.
type label struct {
	searchID uint32 // A label of an earlier search counts as absent, which saves clearing them all.
	cost     float32
	elapsedS float32
	risk     float32
	previous roadgraph.EdgeID
}

type queuedEdge struct {
	id   roadgraph.EdgeID
	cost float32
}

// workspace is the memory of a search, reused by later searches on the same graph.
type workspace struct {
	searchID uint32
	labels   []label
	queue    priorityQueue[queuedEdge]
}

// search is one run of edge-based A* with landmark bounds (ALT).
type search struct {
	*workspace
	graph     *roadgraph.Graph
	drive     *conditions
	ends      *endpoints
	weight    float32
	landmarks *landmarkTable

	target      potentials
	arrival     label
	arrivalEdge roadgraph.EdgeID
}

// findPath returns the cheapest path, or nil if there is none.
func (s *search) findPath() path {
	s.searchID++
	s.queue = s.queue[:0]
	s.arrival, s.arrivalEdge = label{cost: infiniteCost}, roadgraph.NoEdge

	var targetZones []roadgraph.ZoneID
	var targetNodes []roadgraph.NodeID
	for _, position := range s.ends.destination {
		for _, edge := range slices.Concat(s.graph.ListEdges(position.Link), s.graph.ListEdgeCopies(position.Link)) {
			targetZones = append(targetZones, s.graph.Edges[edge].Zone)
			targetNodes = append(targetNodes, s.graph.ListEntryNodes(edge)...)
		}
	}
	s.target = s.landmarks.mergeTargets(targetNodes)

	for _, position := range s.ends.origin {
		for _, edgeID := range s.graph.ListEdges(position.Link) {
			departure, edge := roadgraph.Turn{To: edgeID}, s.graph.Edges[edgeID]
			if s.ends.isAgainstHeading(edge) {
				departure.DurationS = turnAroundS
			}
			s.relaxTurn(roadgraph.NoEdge, &label{}, departure, float32(position.GetFraction(edge)))
		}
	}
	for len(s.queue) > 0 {
		current, lowerBound := s.queue.pop()
		if lowerBound >= s.arrival.cost {
			break
		}
		currentLabel := &s.labels[current.id]
		if current.cost > currentLabel.cost {
			continue
		}
		currentZone := s.graph.Edges[current.id].Zone
		for _, turn := range s.graph.ListTurns(current.id) {
			if zone := s.graph.Edges[turn.To].Zone; zone == roadgraph.ThroughZone || zone == currentZone || slices.Contains(targetZones, zone) {
				s.relaxTurn(current.id, currentLabel, turn, 0)
			}
		}
	}
	return s.tracePath()
}

// relaxTurn drives the edge after turn from startFraction to its end, and to the destination if
// that lies on the way.
func (s *search) relaxTurn(previous roadgraph.EdgeID, previousLabel *label, turn roadgraph.Turn, startFraction float32) {
	edge := &s.graph.Edges[turn.To]
	if destination := s.ends.destination.findPosition(edge.Link); destination != nil {
		fraction := float32(destination.GetFraction(*edge)) - startFraction
		if arrival := s.extendLabel(previous, previousLabel, turn, fraction); fraction >= 0 && arrival.cost < s.arrival.cost {
			s.arrival, s.arrivalEdge = arrival, turn.To
		}
	}
	extended, known := s.extendLabel(previous, previousLabel, turn, 1-startFraction), &s.labels[turn.To]
	if extended.cost >= s.arrival.cost || known.searchID == s.searchID && known.cost <= extended.cost {
		return
	}
	*known = extended
	lowerBound := extended.cost
	if edge.Zone == roadgraph.ThroughZone {
		lowerBound += s.landmarks.computeLowerBound(edge.To, &s.target)
	}
	s.queue.push(queuedEdge{id: turn.To, cost: extended.cost}, lowerBound)
}

func (s *search) extendLabel(previous roadgraph.EdgeID, previousLabel *label, turn roadgraph.Turn, fraction float32) label {
	outcome := s.drive.traverseEdge(&s.graph.Edges[turn.To], fraction, turn.DurationS, previousLabel.elapsedS)
	if outcome.isClosed {
		return label{cost: infiniteCost}
	}
	return label{
		searchID: s.searchID,
		cost:     previousLabel.cost + outcome.computeCost(s.weight),
		elapsedS: previousLabel.elapsedS + outcome.durationS,
		risk:     outcome.risk,
		previous: previous,
	}
}

func (s *search) tracePath() path {
	var result path
	for edge, current := s.arrivalEdge, s.arrival; edge != roadgraph.NoEdge; {
		var previousLabel label
		if current.previous != roadgraph.NoEdge {
			previousLabel = s.labels[current.previous]
		}
		result = append(result, leg{edge: edge, startS: previousLabel.elapsedS, endS: current.elapsedS, risk: current.risk})
		edge, current = current.previous, previousLabel
	}
	slices.Reverse(result)
	return result
}
