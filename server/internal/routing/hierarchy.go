package routing

import (
	"slices"

	"porchlight.app/server/internal/roadgraph"
)

// rank identifies a vertex of a hierarchy.
type rank int32

const noRank rank = -1

// vertexLists stores one list per vertex in a single slice.
type vertexLists[T any] struct {
	elements []T
	offsets  []int32 // The list of vertex v is elements[offsets[v]:offsets[v+1]].
}

func newVertexLists[T any](vertexCount int, appendList func(elements []T, vertex rank) []T) vertexLists[T] {
	var elements []T
	offsets := make([]int32, vertexCount+1)
	for vertex := range rank(vertexCount) {
		elements = appendList(elements, vertex)
		offsets[vertex+1] = int32(len(elements))
	}
	return vertexLists[T]{elements: slices.Clone(elements), offsets: offsets} // The clone has no spare capacity.
}

func (l *vertexLists[T]) getList(vertex rank) []T {
	return l.elements[l.offsets[vertex]:l.offsets[vertex+1]]
}

// hierarchy is a customizable contraction hierarchy (CCH) of the through network. Its vertices are
// that network's edges, so it includes turn costs and restrictions. Its arcs are turns and shortcuts,
// such that some cheapest path between any two vertices first ascends in rank and then descends.
// It holds no costs; a costTable adds them.
type hierarchy struct {
	ranks           []rank            // By EdgeID; noRank outside the through network.
	higherNeighbors vertexLists[rank] // Ascending.
	parents         []rank            // Each vertex's lowest higher neighbor. The others are its further ancestors.
}

func buildHierarchy(graph *roadgraph.Graph) *hierarchy {
	order, neighbors := contractEdges(graph)
	order = sortDepthFirst(order, neighbors)

	h := &hierarchy{ranks: slices.Repeat([]rank{noRank}, len(graph.Edges)), parents: slices.Repeat([]rank{noRank}, len(order))}
	for index, edge := range order {
		h.ranks[edge] = rank(index)
	}
	h.higherNeighbors = newVertexLists(len(order), func(elements []rank, vertex rank) []rank {
		for _, neighbor := range neighbors[order[vertex]] {
			elements = append(elements, h.ranks[neighbor])
		}
		return elements
	})
	for vertex := range rank(len(order)) {
		if higher := h.higherNeighbors.getList(vertex); len(higher) > 0 {
			slices.Sort(higher)
			h.parents[vertex] = higher[0]
		}
	}
	return h
}

// contractEdges repeatedly removes the through edge with the fewest neighbors and joins those by
// shortcuts. It returns the order of removal and, by EdgeID, the neighbors at the time of removal.
func contractEdges(graph *roadgraph.Graph) (order []roadgraph.EdgeID, neighbors [][]roadgraph.EdgeID) {
	neighbors = make([][]roadgraph.EdgeID, len(graph.Edges))
	for from, turn := range graph.ListThroughTurns() {
		if from != turn.To && !slices.Contains(neighbors[from], turn.To) {
			neighbors[from], neighbors[turn.To] = append(neighbors[from], turn.To), append(neighbors[turn.To], from)
		}
	}
	var queue priorityQueue[roadgraph.EdgeID]
	for edge := range roadgraph.EdgeID(len(graph.Edges)) {
		if graph.Edges[edge].Zone == roadgraph.ThroughZone {
			queue.push(edge, float32(len(neighbors[edge])))
		}
	}
	isRemoved := make([]bool, len(graph.Edges))
	cliqueIDs := make([]int, len(graph.Edges)) // len(order) for the neighbors of the current edge.
	for len(queue) > 0 {
		edge, neighborCount := queue.pop()
		clique := neighbors[edge]
		if isRemoved[edge] || int(neighborCount) != len(clique) {
			continue
		}
		order, isRemoved[edge] = append(order, edge), true
		for _, member := range clique {
			cliqueIDs[member] = len(order)
		}
		for index, member := range clique {
			others := slices.DeleteFunc(neighbors[member], func(other roadgraph.EdgeID) bool {
				return other == edge || cliqueIDs[other] == len(order)
			})
			neighbors[member] = append(append(others, clique[:index]...), clique[index+1:]...)
			queue.push(member, float32(len(neighbors[member])))
		}
	}
	return order, neighbors
}

// sortDepthFirst returns the postorder of the elimination tree. It yields the same shortcuts as
// order, and keeps nearby roads close together in memory.
func sortDepthFirst(order []roadgraph.EdgeID, neighbors [][]roadgraph.EdgeID) (sorted []roadgraph.EdgeID) {
	indexes := make([]int, len(neighbors))
	for index, edge := range order {
		indexes[edge] = index
	}
	rootIndex := len(order)
	childIndexes := make([][]int, rootIndex+1)
	for index, edge := range order {
		parentIndex := rootIndex
		for _, neighbor := range neighbors[edge] {
			parentIndex = min(parentIndex, indexes[neighbor])
		}
		childIndexes[parentIndex] = append(childIndexes[parentIndex], index)
	}
	var appendDescendants func(parentIndex int)
	appendDescendants = func(parentIndex int) {
		for _, index := range childIndexes[parentIndex] {
			appendDescendants(index)
			sorted = append(sorted, order[index])
		}
	}
	appendDescendants(rootIndex)
	return sorted
}

// findArc returns the index of an arc in higherNeighbors.elements.
func (h *hierarchy) findArc(lower, higher rank) int32 {
	return h.higherNeighbors.offsets[lower] + int32(slices.Index(h.higherNeighbors.getList(lower), higher))
}

// visitTriangles passes, for each two higher neighbors of vertex, the indexes of its arc to the
// lower one, of its arc to the higher one, and of the arc between the two.
func (h *hierarchy) visitTriangles(vertex rank, visit func(toLower, toHigher, between int32)) {
	heads, offsets := h.higherNeighbors.elements, h.higherNeighbors.offsets
	for toLower, end := offsets[vertex], offsets[vertex+1]; toLower < end; toLower++ {
		between := offsets[heads[toLower]]
		for toHigher := toLower + 1; toHigher < end; toHigher++ {
			for heads[between] != heads[toHigher] {
				between++
			}
			visit(toLower, toHigher, between)
		}
	}
}
