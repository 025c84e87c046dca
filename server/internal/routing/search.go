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

// label is a drive from the origin to the end of an edge. It never changes: a cheaper drive to the
// same edge gets there at another time, when a later road of the old drive may be closed.
type label struct {
	edge          roadgraph.EdgeID
	previousIndex int32
	cost          float32
	elapsedS      float32
	risk          float32
}

// The label at this index is the departure, from which all others descend.
const departureIndex = 0

type bestCost struct {
	searchID uint32 // The cost of an earlier search counts as absent, which saves clearing them all.
	cost     float32
}

// workspace is the memory of a search, reused by later searches on the same graph.
type workspace struct {
	searchID  uint32
	bestCosts []bestCost // By EdgeID.
	labels    []label
	queue     priorityQueue[int32] // Indexes into labels.
	bounds    lowerBounds
}

// search is one run of edge-based A*. With the table of its own period the lower bounds are exact,
// so it leaves the cheapest path only to get around a closure.
type search struct {
	*workspace
	graph  *roadgraph.Graph
	drive  *conditions
	ends   *endpoints
	weight float32
	table  *costTable

	originZones      []roadgraph.ZoneID
	destinationZones []roadgraph.ZoneID
	// A zone that holds both endpoints can be entered and left again, which the bounds do not allow
	// for. Such a trip is short enough to search without them.
	hasSharedZone bool
	arrival       label
}

// findPath returns the cheapest path, or nil if there is none.
func (s *search) findPath() path {
	s.searchID++
	s.queue, s.labels, s.arrival = s.queue[:0], append(s.labels[:departureIndex], label{}), label{cost: infiniteCost}
	s.originZones, s.destinationZones = s.listZones(s.ends.origin), s.listZones(s.ends.destination)
	s.hasSharedZone = slices.ContainsFunc(s.originZones, func(zone roadgraph.ZoneID) bool {
		return zone != roadgraph.ThroughZone && slices.Contains(s.destinationZones, zone)
	})
	s.bounds.setDestination(s.table, s.computeApproachCosts())
	s.enqueueDepartures()
	for len(s.queue) > 0 {
		index, lowerBound := s.queue.pop()
		if lowerBound >= s.arrival.cost {
			break
		}
		if current := &s.labels[index]; current.cost == s.bestCosts[current.edge].cost {
			s.expandLabel(index, current.edge)
		}
	}
	if s.arrival.cost == infiniteCost {
		return nil
	}
	return s.tracePath()
}

func (s *search) listEdges(position roadgraph.Position) []roadgraph.EdgeID {
	return slices.Concat(s.graph.ListEdges(position.Link), s.graph.ListEdgeCopies(position.Link))
}

func (s *search) listZones(end endpoint) (zones []roadgraph.ZoneID) {
	for _, position := range end {
		for _, edge := range s.listEdges(position) {
			zones = append(zones, s.graph.Edges[edge].Zone)
		}
	}
	return slices.Compact(zones)
}

// computeApproachCosts runs Dijkstra's algorithm backward from the destination, through its zones,
// and returns the remaining cost at the end of each through edge that it meets. It ignores closures.
func (s *search) computeApproachCosts() map[roadgraph.EdgeID]float32 {
	drive := *s.drive
	drive.closures = nil
	var queue priorityQueue[roadgraph.EdgeID]
	enqueuePredecessors := func(edge roadgraph.EdgeID, fraction, cost float32) {
		for from, turn := range s.graph.ListIncomingTurns(edge) {
			queue.push(from, cost+drive.traverseEdge(&s.graph.Edges[edge], fraction, turn.DurationS, 0).computeCost(s.weight))
		}
	}
	for _, position := range s.ends.destination {
		for _, edge := range s.listEdges(position) {
			enqueuePredecessors(edge, float32(position.GetFraction(s.graph.Edges[edge])), 0)
		}
	}
	costs, isSettled := map[roadgraph.EdgeID]float32{}, map[roadgraph.EdgeID]bool{}
	for len(queue) > 0 {
		edge, cost := queue.pop()
		if isSettled[edge] {
			continue
		}
		isSettled[edge] = true
		if zone := s.graph.Edges[edge].Zone; zone == roadgraph.ThroughZone {
			costs[edge] = cost
		} else if slices.Contains(s.destinationZones, zone) {
			enqueuePredecessors(edge, 1, cost)
		}
	}
	return costs
}

func (s *search) enqueueDepartures() {
	for _, position := range s.ends.origin {
		for _, edgeID := range s.graph.ListEdges(position.Link) {
			departure, edge := roadgraph.Turn{To: edgeID}, s.graph.Edges[edgeID]
			if s.ends.isAgainstHeading(edge) {
				departure.DurationS = turnAroundS
			}
			s.relaxTurn(departureIndex, departure, float32(position.GetFraction(edge)))
		}
	}
}

func (s *search) expandLabel(index int32, edge roadgraph.EdgeID) {
	currentZone := s.graph.Edges[edge].Zone
	for _, turn := range s.graph.ListTurns(edge) {
		if turn.Zone == currentZone || s.canChangeZone(currentZone, turn.Zone) {
			s.relaxTurn(index, turn, 0)
		}
	}
}

func (s *search) canChangeZone(from, to roadgraph.ZoneID) bool {
	if to == roadgraph.ThroughZone {
		return slices.Contains(s.originZones, from)
	}
	return slices.Contains(s.destinationZones, to)
}

// relaxTurn drives the edge after turn from startFraction to its end, and to the destination if
// that lies on the way.
func (s *search) relaxTurn(previousIndex int32, turn roadgraph.Turn, startFraction float32) {
	edge := &s.graph.Edges[turn.To]
	if destination := s.ends.destination.findPosition(edge.Link); destination != nil {
		fraction := float32(destination.GetFraction(*edge)) - startFraction
		if arrival := s.extendLabel(previousIndex, turn, fraction); fraction >= 0 && arrival.cost < s.arrival.cost {
			s.arrival = arrival
		}
	}
	extended, best := s.extendLabel(previousIndex, turn, 1-startFraction), &s.bestCosts[turn.To]
	if extended.cost >= s.arrival.cost || best.searchID == s.searchID && best.cost <= extended.cost {
		return
	}
	*best = bestCost{searchID: s.searchID, cost: extended.cost}
	index := int32(len(s.labels))
	s.labels = append(s.labels, extended)
	switch {
	case edge.Zone != roadgraph.ThroughZone, s.hasSharedZone:
		s.queue.push(index, extended.cost)
	case edge.ThroughTurnCount == 1: // Without a choice of turns, as at a driveway, the queue can be skipped.
		s.expandLabel(index, turn.To)
	default:
		s.queue.push(index, extended.cost+s.bounds.computeBound(turn.To))
	}
}

func (s *search) extendLabel(previousIndex int32, turn roadgraph.Turn, fraction float32) label {
	previous := &s.labels[previousIndex]
	outcome := s.drive.traverseEdge(&s.graph.Edges[turn.To], fraction, turn.DurationS, previous.elapsedS)
	if outcome.isClosed {
		return label{cost: infiniteCost}
	}
	return label{
		edge:          turn.To,
		previousIndex: previousIndex,
		cost:          previous.cost + outcome.computeCost(s.weight),
		elapsedS:      previous.elapsedS + outcome.durationS,
		risk:          outcome.risk,
	}
}

func (s *search) tracePath() path {
	var result path
	for current := s.arrival; ; current = s.labels[current.previousIndex] {
		startS := s.labels[current.previousIndex].elapsedS
		result = append(result, leg{edge: current.edge, startS: startS, endS: current.elapsedS, risk: current.risk})
		if current.previousIndex == departureIndex {
			slices.Reverse(result)
			return result
		}
	}
}
