package roadgraph

import (
	"cmp"
	"slices"
)

// Durations at 90 degrees, for traffic that keeps right. They grow with the square of the angle.
const (
	rightTurnS = 4
	leftTurnS  = 8
	uTurnS     = 25
)

// IsUTurn reports whether to drives back along the link of from.
func (g *Graph) IsUTurn(from, to EdgeID) bool {
	return g.Edges[from].Link == g.Edges[to].Link && g.Edges[from].IsReversed != g.Edges[to].IsReversed
}

// addTurns lists each edge's permitted turns. A turn that continues a forbidden sequence without
// completing it leads to a copy of the next edge, so the search itself needs no history.
func (b *builder) addTurns(restrictions *sequenceTrie) {
	// The forbidden sequences that a car on the edge has begun, the longest first.
	matchesByEdge := map[EdgeID][]*sequenceTrie{}
	for edge, match := range restrictions.children {
		matchesByEdge[edge] = []*sequenceTrie{match}
	}
	copiesByMatch := map[*sequenceTrie]EdgeID{}

	b.turnOffsets = append(b.turnOffsets, 0)
	for from := EdgeID(0); int(from) < len(b.Edges); from++ { // Edges grows as copies are added.
		for _, to := range b.outgoingEdges[b.Edges[from].To] {
			matches, isForbidden := advanceMatches(matchesByEdge[from], to)
			if isForbidden || !b.isTurnPossible(from, to) {
				continue
			}
			turn := Turn{To: to, DurationS: b.computeTurnDurationS(from, to)}
			if len(matches) > 0 {
				if _, exists := copiesByMatch[matches[0]]; !exists {
					edgeCopy := b.copyEdge(to)
					copiesByMatch[matches[0]] = edgeCopy
					matchesByEdge[edgeCopy] = append(matches, matchesByEdge[to]...)
				}
				turn.To = copiesByMatch[matches[0]]
			}
			b.turns = append(b.turns, turn)
		}
		b.turnOffsets = append(b.turnOffsets, int32(len(b.turns)))
		b.edgesByEndNode = append(b.edgesByEndNode, from)
	}
	slices.SortFunc(b.edgesByEndNode, func(first, second EdgeID) int { return cmp.Compare(b.Edges[first].To, b.Edges[second].To) })
}

func (b *builder) copyEdge(original EdgeID) EdgeID {
	edge, edgeCopy := b.Edges[original], EdgeID(len(b.Edges))
	b.Edges = append(b.Edges, edge)
	b.edgeCopies[edge.Link] = append(b.edgeCopies[edge.Link], edgeCopy)
	return edgeCopy
}

// A car turns around only at a barrier or a dead end, since the law on U-turns at junctions varies.
// A public road that leads only to driveways is a dead end too.
func (b *builder) isTurnPossible(from, to EdgeID) bool {
	node := b.Edges[from].To
	if !b.IsUTurn(from, to) {
		return !b.isNodeBlocked[node]
	}
	return b.isNodeBlocked[node] || !slices.ContainsFunc(b.outgoingEdges[node], func(exit EdgeID) bool {
		return exit != to && (b.isEdgeAccessOnly(from) || !b.isEdgeAccessOnly(exit))
	})
}

func (b *builder) isEdgeAccessOnly(edge EdgeID) bool {
	return b.isLinkAccessOnly[b.Edges[edge].Link]
}

func (b *builder) computeTurnDurationS(from, to EdgeID) float32 {
	if b.IsUTurn(from, to) {
		return uTurnS
	}
	rightAngles := float32(b.ComputeTurnAngleDeg(from, to) / 90)
	if rightAngles < 0 {
		return leftTurnS * rightAngles * rightAngles
	}
	return rightTurnS * rightAngles * rightAngles
}
