// Package roadtest draws small road networks for tests.
package roadtest

import (
	"fmt"
	"maps"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road"
)

// BlockM is the distance between two neighboring points of a Map.
const BlockM = 200

// Tags are OpenStreetMap tags.
type Tags = map[string]string

// Map builds a Network. Ways join where they have a point in common.
type Map struct {
	road.Network
	origin  geo.Point
	nodeIDs map[geo.Point]int64
}

// NewMap returns a Map without roads.
func NewMap(origin geo.Point) *Map {
	return &Map{origin: origin, nodeIDs: map[geo.Point]int64{}}
}

// NewGrid returns two-way residential roads from 0, 0 to blockCount, blockCount. "Street y" runs
// east and "Avenue x" north. A block takes 29 s without traffic.
func NewGrid(origin geo.Point, blockCount int) *Map {
	grid := NewMap(origin)
	for line := range blockCount + 1 {
		var street, avenue []geo.Point
		for offset := range blockCount + 1 {
			street = append(street, grid.GetPoint(float64(offset), float64(line)))
			avenue = append(avenue, grid.GetPoint(float64(line), float64(offset)))
		}
		grid.AddWay(Tags{"name": fmt.Sprint("Street ", line)}, street...)
		grid.AddWay(Tags{"name": fmt.Sprint("Avenue ", line)}, avenue...)
	}
	return grid
}

// GetPoint returns the point x blocks east and y blocks north of the origin.
func (m *Map) GetPoint(x, y float64) geo.Point {
	return geo.Point{Lat: m.origin.Lat + y*BlockM/geo.MetersPerDegree, Lng: geo.ComputeDestination(m.origin, 90, x*BlockM).Lng}
}

// AddWay adds a way, which is a residential road unless tags say otherwise, and returns its ID.
func (m *Map) AddWay(tags Tags, points ...geo.Point) int64 {
	way := road.Way{ID: int64(len(m.Ways) + 1), Points: points, Tags: Tags{"highway": "residential"}}
	maps.Copy(way.Tags, tags)
	for _, point := range points {
		way.NodeIDs = append(way.NodeIDs, m.GetNodeID(point))
	}
	m.Ways = append(m.Ways, way)
	return way.ID
}

// TagNode sets the tags of the node at point.
func (m *Map) TagNode(point geo.Point, tags Tags) {
	m.Nodes = append(m.Nodes, road.Node{ID: m.GetNodeID(point), Tags: tags})
}

// GetNodeID returns the ID of the node at point.
func (m *Map) GetNodeID(point geo.Point) int64 {
	if m.nodeIDs[point] == 0 {
		m.nodeIDs[point] = int64(len(m.nodeIDs) + 1)
	}
	return m.nodeIDs[point]
}
