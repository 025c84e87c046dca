package routing

import (
	"cmp"
	"math"
	"slices"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/roadgraph"
)

const (
	landmarkCount = 16
	maxPotential  = math.MaxUint16
	infiniteCost  = math.MaxFloat32
)

// potentials holds, for one node, the cost from each landmark and the negated cost to each landmark.
// By the triangle inequality, no path raises a potential by more than its own cost. At 16 bits each,
// a node's potentials fill one cache line.
type potentials [2 * landmarkCount]uint16

// landmarkTable gives lower bounds on the cost between nodes of the through network, for any
// conditions under which no edge is cheaper than under those of the table.
type landmarkTable struct {
	nodes       []potentials
	costPerUnit float32
}

// landmarkTables has one table per weight. Without crime coverage only fastestLevel has one.
type landmarkTables [weightLevelCount]*landmarkTable

// mergeTargets returns the potentials that bound the cost to the cheapest of nodes.
func (t *landmarkTable) mergeTargets(nodes []roadgraph.NodeID) (target potentials) {
	for nodeIndex, node := range nodes {
		for index, potential := range t.nodes[node] {
			if nodeIndex == 0 || potential < target[index] {
				target[index] = potential
			}
		}
	}
	return target
}

func (t *landmarkTable) computeLowerBound(node roadgraph.NodeID, target *potentials) float32 {
	source := &t.nodes[node]
	var difference int32
	for index := range source {
		difference = max(difference, int32(target[index])-int32(source[index]))
	}
	// Rounding the potentials down can add one unit to a difference.
	return float32(difference-1) * t.costPerUnit
}

// selectLandmarks divides the through network into sectors with equal node counts around its
// centroid and returns the outermost node of each.
func selectLandmarks(graph *roadgraph.Graph) []roadgraph.NodeID {
	points := make([]geo.Point, graph.ThroughNodeCount)
	for _, edge := range graph.Edges {
		if linkPoints := graph.Links[edge.Link].Points; edge.Zone == roadgraph.ThroughZone {
			points[edge.From] = lo.Ternary(edge.IsReversed, linkPoints[len(linkPoints)-1], linkPoints[0])
		}
	}
	centroid := geo.Point{
		Lat: lo.MeanBy(points, func(point geo.Point) float64 { return point.Lat }),
		Lng: lo.MeanBy(points, func(point geo.Point) float64 { return point.Lng }),
	}
	type polarNode struct {
		id                    roadgraph.NodeID
		bearingDeg, distanceM float64
	}
	nodes := lo.Map(points, func(point geo.Point, index int) polarNode {
		return polarNode{roadgraph.NodeID(index), geo.ComputeBearingDeg(centroid, point), geo.ComputeDistanceM(centroid, point)}
	})
	slices.SortFunc(nodes, func(first, second polarNode) int { return cmp.Compare(first.bearingDeg, second.bearingDeg) })

	var landmarks []roadgraph.NodeID
	for sector := range slices.Chunk(nodes, len(nodes)/landmarkCount+1) {
		outermost := slices.MaxFunc(sector, func(first, second polarNode) int { return cmp.Compare(first.distanceM, second.distanceM) })
		landmarks = append(landmarks, outermost.id)
	}
	return landmarks
}

// arc is an edge of the through network without its turn costs and restrictions.
type arc struct {
	to   roadgraph.NodeID
	cost float32
}

func buildLandmarkTable(graph *roadgraph.Graph, landmarks []roadgraph.NodeID, drive *conditions, weight float32) *landmarkTable {
	outgoingArcs, incomingArcs := make([][]arc, graph.ThroughNodeCount), make([][]arc, graph.ThroughNodeCount)
	for _, edge := range graph.Edges {
		if edge.Zone == roadgraph.ThroughZone {
			cost := drive.traverseEdge(&edge, 1, 0, 0).computeCost(weight)
			outgoingArcs[edge.From] = append(outgoingArcs[edge.From], arc{to: edge.To, cost: cost})
			incomingArcs[edge.To] = append(incomingArcs[edge.To], arc{to: edge.From, cost: cost})
		}
	}
	costsFrom, costsTo := make([][]float32, len(landmarks)), make([][]float32, len(landmarks))
	maxCost := float32(1)
	for index, landmark := range landmarks {
		costsFrom[index], costsTo[index] = computeCosts(outgoingArcs, landmark), computeCosts(incomingArcs, landmark)
		maxCost = max(maxCost, slices.Max(costsFrom[index]), slices.Max(costsTo[index]))
	}

	table := &landmarkTable{nodes: make([]potentials, graph.ThroughNodeCount), costPerUnit: maxCost / (maxPotential - 1)}
	for node := range table.nodes {
		for index := range landmarks {
			table.nodes[node][2*index] = uint16(costsFrom[index][node] / table.costPerUnit)
			table.nodes[node][2*index+1] = maxPotential - uint16(costsTo[index][node]/table.costPerUnit)
		}
	}
	return table
}

// computeCosts runs Dijkstra's algorithm. Nodes on another island all get 0, which bounds nothing.
func computeCosts(arcsByNode [][]arc, source roadgraph.NodeID) []float32 {
	costs := slices.Repeat([]float32{infiniteCost}, len(arcsByNode))
	costs[source] = 0
	var queue priorityQueue[roadgraph.NodeID]
	for queue.push(source, 0); len(queue) > 0; {
		node, cost := queue.pop()
		if cost > costs[node] {
			continue
		}
		for _, next := range arcsByNode[node] {
			if nextCost := cost + next.cost; nextCost < costs[next.to] {
				costs[next.to] = nextCost
				queue.push(next.to, nextCost)
			}
		}
	}
	return lo.ReplaceAll(costs, infiniteCost, 0)
}
