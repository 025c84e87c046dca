// Package roadgraph turns a region's OpenStreetMap roads into an immutable graph of the movements
// that a car may legally make.
package roadgraph

import (
	"cmp"
	"iter"
	"slices"

	"github.com/tidwall/rtree"

	"porchlight.app/server/internal/geo"
)

type (
	// NodeID identifies a junction, a barrier or a dead end.
	NodeID int32
	// LinkID is an index into Graph.Links.
	LinkID int32
	// EdgeID is an index into Graph.Edges.
	EdgeID int32
	// ZoneID identifies a connected group of edges outside the through network, such as a parking
	// lot or a gated community. A route uses a zone only to leave its origin or reach its destination.
	ZoneID int32
)

const (
	// noEdge marks an absent EdgeID.
	noEdge EdgeID = -1
	// ThroughZone holds the edges that any route may use.
	ThroughZone ZoneID = 0
)

// Link is the part of a road between two consecutive nodes.
type Link struct {
	Road    *Road
	Points  []geo.Point
	LengthM float64
	// Component is equal for links that can reach each other, and 0 for a disconnected fragment.
	Component int32

	edges             [2]EdgeID  // Along and against the order of Points; noEdge where driving is forbidden.
	inwardBearingsDeg [2]float32 // Into the link from its first and from its last point.
}

// Edge is a link in one direction. An edge inside a turn restriction with a via way has a copy for
// the cars that entered from the restricted road; the copy lacks the forbidden turn.
type Edge struct {
	Link             LinkID
	From, To         NodeID
	Zone             ZoneID
	FreeFlowS        float32
	Class            Class
	IsReversed       bool
	ThroughTurnCount uint8 // Turns at its end that lead onto the through network.
}

// Turn is a permitted movement onto the edge To.
type Turn struct {
	To        EdgeID
	Zone      ZoneID // Of To, so that a search can skip that edge without loading it.
	DurationS float32
}

// Graph is safe for concurrent use.
type Graph struct {
	Links []Link
	Edges []Edge

	turns          []Turn
	turnOffsets    []int32 // The turns of edge e are turns[turnOffsets[e]:turnOffsets[e+1]].
	edgeCopies     map[LinkID][]EdgeID
	edgesByEndNode []EdgeID // All edges, sorted by To.
	linkIndex      rtree.RTreeG[LinkID]
}

// ListTurns returns the permitted movements at the end of edge.
func (g *Graph) ListTurns(edge EdgeID) []Turn {
	return g.turns[g.turnOffsets[edge]:g.turnOffsets[edge+1]]
}

// ListThroughTurns yields each movement within the through network, with the edge that it leaves.
func (g *Graph) ListThroughTurns() iter.Seq2[EdgeID, Turn] {
	return func(yield func(EdgeID, Turn) bool) {
		for from := range EdgeID(len(g.Edges)) {
			for _, turn := range g.ListTurns(from) {
				if g.Edges[from].Zone == ThroughZone && turn.Zone == ThroughZone && !yield(from, turn) {
					return
				}
			}
		}
	}
}

// ListIncomingTurns yields each permitted movement onto edge, with the edge that it leaves.
func (g *Graph) ListIncomingTurns(edge EdgeID) iter.Seq2[EdgeID, Turn] {
	return func(yield func(EdgeID, Turn) bool) {
		node := g.Edges[edge].From
		index, _ := slices.BinarySearchFunc(g.edgesByEndNode, node, func(from EdgeID, node NodeID) int { return cmp.Compare(g.Edges[from].To, node) })
		for _, from := range g.edgesByEndNode[index:] {
			if g.Edges[from].To != node {
				return
			}
			for _, turn := range g.ListTurns(from) {
				if turn.To == edge && !yield(from, turn) {
					return
				}
			}
		}
	}
}

// ListEdges returns one edge for each direction in which link may be driven.
func (g *Graph) ListEdges(link LinkID) []EdgeID {
	edges := g.Links[link].edges[:]
	switch noEdge {
	case edges[0]:
		return edges[1:]
	case edges[1]:
		return edges[:1]
	}
	return edges
}

// ListEdgeCopies returns the copies that turn restrictions made of link's edges.
func (g *Graph) ListEdgeCopies(link LinkID) []EdgeID {
	return g.edgeCopies[link]
}

// IsConnected reports whether a car can both reach and leave link.
func (g *Graph) IsConnected(link LinkID) bool {
	return g.Links[link].Component != 0
}

// GetRoad returns the road that edge belongs to.
func (g *Graph) GetRoad(edge EdgeID) *Road {
	return g.Links[g.Edges[edge].Link].Road
}
