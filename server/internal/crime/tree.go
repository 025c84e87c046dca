package crime

import (
	"math"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
)

const maxLeafSize = 48

type record struct {
	point     geo.Point
	typeIndex int32
	hour      uint8
}

// tree is a k-d tree whose nodes hold the hourly counts of their records. A query takes a node
// inside the circle as a whole, so its cost grows with the circle's perimeter and not its area.
type tree struct {
	records      []record
	typeIndexes  []int32        // A compact copy of the records' types, for counting whole nodes.
	nodes        []node         // In pre-order.
	hourlyCounts []HourlyCounts // By node index.
}

type node struct {
	box         box
	startIndex  int32 // The node holds records[startIndex:endIndex].
	endIndex    int32
	subtreeSize int32 // The number of nodes, 1 for a leaf.
}

// newTree reorders records and keeps them.
func newTree(records []record) *tree {
	t := &tree{records: records}
	if len(records) > 0 {
		t.addSubtree(0, len(records))
	}
	t.typeIndexes = lo.Map(records, func(item record, _ int) int32 { return item.typeIndex })
	return t
}

func (t *tree) addSubtree(startIndex, endIndex int) {
	records := t.records[startIndex:endIndex]
	bounds := geo.NewBounds()
	var counts HourlyCounts
	for _, record := range records {
		bounds = bounds.Extend(record.point)
		counts[record.hour]++
	}
	nodeIndex := len(t.nodes)
	t.nodes = append(t.nodes, node{box: newBox(bounds), startIndex: int32(startIndex), endIndex: int32(endIndex)})
	t.hourlyCounts = append(t.hourlyCounts, counts)

	if len(records) > maxLeafSize {
		// Portals round positions to a block, so many records can share one and stay in one leaf.
		if lowerCount := partitionAtCenter(records, newBox(bounds)); 0 < lowerCount && lowerCount < len(records) {
			t.addSubtree(startIndex, startIndex+lowerCount)
			t.addSubtree(startIndex+lowerCount, endIndex)
		}
	}
	t.nodes[nodeIndex].subtreeSize = int32(len(t.nodes) - nodeIndex)
}

// partitionAtCenter moves the records in the lower half of the box's longer side to the front.
func partitionAtCenter(records []record, b box) (lowerCount int) {
	isWide := b.halfWidth*math.Cos(b.center.Lat*radiansPerDegree) > b.halfHeight
	for index, record := range records {
		if (isWide && record.point.Lng < b.center.Lng) || (!isWide && record.point.Lat < b.center.Lat) {
			records[index], records[lowerCount] = records[lowerCount], record
			lowerCount++
		}
	}
	return lowerCount
}

// visitNodes reports the largest nodes inside area, and the leaves on its edge.
func (t *tree) visitNodes(area *circle, visit func(nodeIndex int, records []record, isInside bool)) {
	for nodeIndex := 0; nodeIndex < len(t.nodes); {
		current := &t.nodes[nodeIndex]
		isInside, isOutside := area.classifyBox(&current.box)
		if !isInside && !isOutside && current.subtreeSize > 1 {
			nodeIndex++
			continue
		}
		if !isOutside {
			visit(nodeIndex, t.records[current.startIndex:current.endIndex], isInside)
		}
		nodeIndex += int(current.subtreeSize)
	}
}

func (t *tree) countByHour(area *circle) HourlyCounts {
	var counts HourlyCounts
	t.visitNodes(area, func(nodeIndex int, records []record, isInside bool) {
		if isInside {
			counts.addCounts(&t.hourlyCounts[nodeIndex])
			return
		}
		for _, record := range records {
			counts[record.hour] += area.countPoint(record.point)
		}
	})
	return counts
}

func (t *tree) countByType(area *circle, typeCount int) []int32 {
	counts := make([]int32, typeCount)
	t.visitNodes(area, func(nodeIndex int, records []record, isInside bool) {
		if current := &t.nodes[nodeIndex]; isInside {
			for _, typeIndex := range t.typeIndexes[current.startIndex:current.endIndex] {
				counts[typeIndex]++
			}
			return
		}
		for _, record := range records {
			counts[record.typeIndex] += area.countPoint(record.point)
		}
	})
	return counts
}
