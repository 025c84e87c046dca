package routing

import (
	"slices"

	"porchlight.app/server/internal/roadgraph"
)

type arc struct {
	higher rank
	cost   float32
}

// costTable holds the arcs of a hierarchy that cheapest paths need. It gives lower bounds for any
// conditions under which no edge is cheaper than under its own.
type costTable struct {
	upward   vertexLists[arc] // From each vertex to higher ones.
	downward vertexLists[arc] // To each vertex from higher ones.
}

// costTables has one table per weight. Without crime coverage only fastestLevel has one.
type costTables [weightLevelCount]*costTable

func buildCostTable(graph *roadgraph.Graph, h *hierarchy, drive *conditions, weight float32) *costTable {
	arcCount := len(h.higherNeighbors.elements)
	upward, downward := newInfiniteCosts(arcCount), newInfiniteCosts(arcCount)
	for from, turn := range graph.ListThroughTurns() {
		cost := drive.traverseEdge(&graph.Edges[turn.To], 1, turn.DurationS, 0).computeCost(weight)
		if tail, head := h.ranks[from], h.ranks[turn.To]; tail < head {
			upward[h.findArc(tail, head)] = cost
		} else if head < tail {
			downward[h.findArc(head, tail)] = cost
		}
	}
	// An arc stands for the cheapest path between its ends that passes only lower vertices.
	for vertex := range rank(len(h.parents)) {
		h.visitTriangles(vertex, func(toLower, toHigher, between int32) {
			relaxCost(&upward[between], downward[toLower]+upward[toHigher])
			relaxCost(&downward[between], downward[toHigher]+upward[toLower])
		})
	}
	// Most arcs are dominated by a cheaper path over higher vertices, so a search can skip them.
	minUpward, minDownward := slices.Clone(upward), slices.Clone(downward)
	for vertex := rank(len(h.parents)) - 1; vertex >= 0; vertex-- {
		h.visitTriangles(vertex, func(toLower, toHigher, between int32) {
			relaxCost(&minUpward[toHigher], minUpward[toLower]+minUpward[between])
			relaxCost(&minUpward[toLower], minUpward[toHigher]+minDownward[between])
			relaxCost(&minDownward[toHigher], minDownward[between]+minDownward[toLower])
			relaxCost(&minDownward[toLower], minUpward[between]+minDownward[toHigher])
		})
	}
	return &costTable{upward: h.selectArcs(upward, minUpward), downward: h.selectArcs(downward, minDownward)}
}

func (h *hierarchy) selectArcs(costs, minCosts []float32) vertexLists[arc] {
	return newVertexLists(len(h.parents), func(arcs []arc, vertex rank) []arc {
		for index := h.higherNeighbors.offsets[vertex]; index < h.higherNeighbors.offsets[vertex+1]; index++ {
			if cost := costs[index]; cost == minCosts[index] && cost < infiniteCost {
				arcs = append(arcs, arc{higher: h.higherNeighbors.elements[index], cost: cost})
			}
		}
		return arcs
	})
}

func newInfiniteCosts(count int) []float32 {
	return slices.Repeat([]float32{infiniteCost}, count)
}

func relaxCost(cost *float32, candidate float32) {
	if candidate < *cost {
		*cost = candidate
	}
}
