package roadgraph

import "slices"

// A smaller group of edges is a mapping error or was cut off by the extract's border. A larger one
// is an island with roads of its own.
const minComponentEdgeCount = 1000

// findComponents labels the strongly connected components of the edges that isIncluded accepts,
// with Tarjan's algorithm. Labels start at 1 and index sizes; an excluded edge has the label 0.
func (g *Graph) findComponents(isIncluded func(EdgeID) bool) (labels []int32, sizes []int) {
	labels, sizes = make([]int32, len(g.Edges)), []int{0}
	lowLinks := make([]int32, len(g.Edges)) // 0 until visited.
	var stack []EdgeID
	var visitEdge func(edge EdgeID)
	visitEdge = func(edge EdgeID) {
		stack = append(stack, edge)
		depth := int32(len(stack))
		lowLinks[edge] = depth
		for _, turn := range g.ListTurns(edge) {
			if !isIncluded(turn.To) {
				continue
			}
			if lowLinks[turn.To] == 0 {
				visitEdge(turn.To)
			}
			if labels[turn.To] == 0 {
				lowLinks[edge] = min(lowLinks[edge], lowLinks[turn.To])
			}
		}
		if lowLinks[edge] == depth {
			members := stack[depth-1:]
			for _, member := range members {
				labels[member] = int32(len(sizes))
			}
			stack, sizes = stack[:depth-1], append(sizes, len(members))
		}
	}
	for edge := range EdgeID(len(g.Edges)) {
		if lowLinks[edge] == 0 && isIncluded(edge) {
			visitEdge(edge)
		}
	}
	return labels, sizes
}

// findThroughEdges sets each link's Component and marks, within each component, the largest set of
// public edges that all reach each other.
func (b *builder) findThroughEdges() []bool {
	components, componentSizes := b.findComponents(func(EdgeID) bool { return true })
	publicGroups, publicGroupSizes := b.findComponents(func(edge EdgeID) bool { return !b.isEdgeAccessOnly(edge) })
	minSize := min(minComponentEdgeCount, slices.Max(componentSizes))

	largestGroups := make([]int32, len(componentSizes))
	for edge, component := range components {
		if componentSizes[component] < minSize {
			continue
		}
		b.Links[b.Edges[edge].Link].Component = component
		if group := publicGroups[edge]; publicGroupSizes[group] > publicGroupSizes[largestGroups[component]] {
			largestGroups[component] = group
		}
	}
	isThrough := make([]bool, len(b.Edges))
	for edge, group := range publicGroups {
		isThrough[edge] = group != 0 && group == largestGroups[components[edge]]
	}
	return isThrough
}

// assignZones groups the edges outside the through network. Two consecutive edges share a zone
// unless the first can turn onto the through network and the second can be entered from it, so every
// connected edge reaches that network, and is reached from it, within its own zone.
func (b *builder) assignZones(isThrough []bool) {
	isEntry := make([]bool, len(b.Edges))
	b.visitTurns(func(from, to EdgeID) {
		if isThrough[to] {
			b.Edges[from].ThroughTurnCount++
		}
		isEntry[to] = isEntry[to] || isThrough[from]
	})
	groups := newDisjointSets(len(b.Edges))
	b.visitTurns(func(from, to EdgeID) {
		if !isThrough[from] && !isThrough[to] && (b.Edges[from].ThroughTurnCount == 0 || !isEntry[to]) {
			groups.mergeSets(from, to)
		}
	})

	lastZone := ThroughZone
	for edge := range EdgeID(len(b.Edges)) {
		if isThrough[edge] {
			continue
		}
		root := &b.Edges[groups.findRoot(edge)]
		if root.Zone == ThroughZone {
			lastZone++
			root.Zone = lastZone
		}
		b.Edges[edge].Zone = root.Zone
	}
	for index, turn := range b.turns {
		b.turns[index].Zone = b.Edges[turn.To].Zone
	}
}

func (g *Graph) visitTurns(visit func(from, to EdgeID)) {
	for from := range EdgeID(len(g.Edges)) {
		for _, turn := range g.ListTurns(from) {
			visit(from, turn.To)
		}
	}
}

// disjointSets is a union-find structure that stores each edge's parent.
type disjointSets []EdgeID

func newDisjointSets(size int) disjointSets {
	parents := make(disjointSets, size)
	for index := range parents {
		parents[index] = EdgeID(index)
	}
	return parents
}

func (s disjointSets) findRoot(edge EdgeID) EdgeID {
	for s[edge] != edge {
		s[edge] = s[s[edge]]
		edge = s[edge]
	}
	return edge
}

func (s disjointSets) mergeSets(first, second EdgeID) {
	s[s.findRoot(first)] = s.findRoot(second)
}
