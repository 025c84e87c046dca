package roadgraph

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road"
)

const sortingZoom = 19 // Tiles of about 60 m.

// builder holds the look-up tables that only the construction of a Graph needs.
type builder struct {
	*Graph
	nodeRules        map[int64]nodeRule
	nodeIDs          map[int64]NodeID
	isNodeBlocked    []bool
	outgoingEdges    [][]EdgeID // By NodeID, without edge copies.
	isLinkAccessOnly []bool
}

// Build returns the graph of network. The graph shares the ways' Points and keeps nothing else.
func Build(network road.Network) *Graph {
	b := &builder{
		Graph:     &Graph{edgeCopies: map[LinkID][]EdgeID{}},
		nodeRules: make(map[int64]nodeRule, len(network.Nodes)),
		nodeIDs:   make(map[int64]NodeID, 2*len(network.Ways)),
	}
	for _, node := range network.Nodes {
		b.nodeRules[node.ID] = parseNodeRule(node.Tags)
	}
	b.addWays(sortByLocation(network.Ways))
	b.addTurns(b.indexRestrictions(network.Restrictions))
	b.assignZones(b.findThroughEdges())
	b.indexLinks()
	return b.Graph
}

// sortByLocation orders ways along a Z-order curve. Neighboring roads then have neighboring IDs,
// which keeps a search within fewer cache lines.
func sortByLocation(ways []road.Way) []road.Way {
	quadkeys := lo.Map(ways, func(way road.Way, _ int) uint64 {
		return maptile.At(orb.Point{way.Points[0].Lng, way.Points[0].Lat}, sortingZoom).Quadkey()
	})
	indexes := lo.Range(len(ways))
	slices.SortFunc(indexes, func(first, second int) int { return cmp.Compare(quadkeys[first], quadkeys[second]) })
	return lo.Map(indexes, func(index, _ int) road.Way { return ways[index] })
}

func (b *builder) addWays(ways []road.Way) {
	roads := make([]*Road, len(ways))
	useCounts := make(map[int64]int32, 8*len(ways))
	for index, way := range ways {
		if roads[index] = parseRoad(way.ID, way.Tags); roads[index] != nil {
			for _, nodeID := range way.NodeIDs {
				useCounts[nodeID]++
			}
		}
	}
	for index, way := range ways {
		if roads[index] == nil {
			continue
		}
		for start, end := 0, 1; end < len(way.NodeIDs); end++ {
			nodeID := way.NodeIDs[end]
			if end == len(way.NodeIDs)-1 || useCounts[nodeID] > 1 || b.nodeRules[nodeID].access != accessPublic {
				b.addLink(roads[index], way.NodeIDs[start:end+1], way.Points[start:end+1])
				start = end
			}
		}
	}
}

func (b *builder) addLink(linkRoad *Road, osmNodeIDs []int64, points []geo.Point) {
	firstNodeID, lastNodeID := osmNodeIDs[0], osmNodeIDs[len(osmNodeIDs)-1]
	if len(osmNodeIDs) == 2 && firstNodeID == lastNodeID {
		return // The way repeats a node.
	}
	link := Link{Road: linkRoad, Points: points, edges: [2]EdgeID{noEdge, noEdge}}
	link.inwardBearingsDeg = [2]float32{computeInwardBearingDeg(points, false), computeInwardBearingDeg(points, true)}
	var delayS float64 // A node's delay is split between the road before it and the road after it.
	for index := 1; index < len(points); index++ {
		link.LengthM += geo.ComputeDistanceM(points[index-1], points[index])
		delayS += (b.nodeRules[osmNodeIDs[index-1]].delayS + b.nodeRules[osmNodeIDs[index]].delayS) / 2
	}
	ends := [2]NodeID{b.addNode(firstNodeID), b.addNode(lastNodeID)}
	for direction, speedMps := range linkRoad.speedsMps {
		if speedMps == 0 {
			continue
		}
		edge := Edge{
			Link:       LinkID(len(b.Links)),
			From:       ends[direction],
			To:         ends[1-direction],
			FreeFlowS:  float32(link.LengthM/speedMps + delayS),
			Class:      linkRoad.Class,
			IsReversed: direction == 1,
		}
		link.edges[direction] = EdgeID(len(b.Edges))
		b.outgoingEdges[edge.From] = append(b.outgoingEdges[edge.From], link.edges[direction])
		b.Edges = append(b.Edges, edge)
	}
	isGated := b.nodeRules[firstNodeID].access == accessLimited || b.nodeRules[lastNodeID].access == accessLimited
	b.isLinkAccessOnly = append(b.isLinkAccessOnly, linkRoad.isAccessOnly || isGated)
	b.Links = append(b.Links, link)
}

func (b *builder) addNode(osmNodeID int64) NodeID {
	nodeID, exists := b.nodeIDs[osmNodeID]
	if !exists {
		nodeID = NodeID(len(b.nodeIDs))
		b.nodeIDs[osmNodeID] = nodeID
		b.outgoingEdges = append(b.outgoingEdges, nil)
		b.isNodeBlocked = append(b.isNodeBlocked, b.nodeRules[osmNodeID].access == accessDenied)
	}
	return nodeID
}
