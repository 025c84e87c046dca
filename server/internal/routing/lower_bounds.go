package routing

import (
	"slices"

	"porchlight.app/server/internal/roadgraph"
)

type vertexState uint8

const (
	unvisited vertexState = iota
	tentative             // The cost is that of the cheapest path that only descends.
	final
)

// lowerBounds computes the cost under a costTable from the end of any through edge to one
// destination. It visits only the ancestors of the edges that it is asked about (CH-Potentials).
type lowerBounds struct {
	*hierarchy
	table   *costTable
	costs   []float32     // By rank.
	states  []vertexState // By rank.
	visited []rank
}

func newLowerBounds(h *hierarchy) lowerBounds {
	return lowerBounds{hierarchy: h, costs: newInfiniteCosts(len(h.parents)), states: make([]vertexState, len(h.parents))}
}

// setDestination takes the remaining cost from each edge that can be a path's last whole through edge.
func (b *lowerBounds) setDestination(table *costTable, approachCosts map[roadgraph.EdgeID]float32) {
	for _, vertex := range b.visited {
		b.costs[vertex], b.states[vertex] = infiniteCost, unvisited
	}
	b.table, b.visited = table, b.visited[:0]
	for edge, cost := range approachCosts {
		b.costs[b.ranks[edge]] = cost
		for vertex := b.ranks[edge]; vertex != noRank && b.states[vertex] == unvisited; vertex = b.parents[vertex] {
			b.states[vertex], b.visited = tentative, append(b.visited, vertex)
		}
	}
	slices.Sort(b.visited)
	for _, vertex := range b.visited {
		for _, incoming := range table.downward.getList(vertex) {
			relaxCost(&b.costs[incoming.higher], incoming.cost+b.costs[vertex])
		}
	}
}

func (b *lowerBounds) computeBound(edge roadgraph.EdgeID) float32 {
	b.finalizeVertex(b.ranks[edge])
	return b.costs[b.ranks[edge]]
}

func (b *lowerBounds) finalizeVertex(vertex rank) {
	if vertex == noRank || b.states[vertex] == final {
		return
	}
	b.finalizeVertex(b.parents[vertex])
	cost := b.costs[vertex]
	for _, outgoing := range b.table.upward.getList(vertex) {
		relaxCost(&cost, outgoing.cost+b.costs[outgoing.higher])
	}
	b.costs[vertex], b.states[vertex], b.visited = cost, final, append(b.visited, vertex)
}
