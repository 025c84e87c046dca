// Package road describes a region's drivable roads as the importer stores them. The routing
// package interprets the tags, so a change to its rules needs no new import.
package road

import "porchlight.app/server/internal/geo"

// Way is an OpenStreetMap way. NodeIDs and Points have the same length. A way whose nodes are
// partly missing from the extract is stored as several pieces with one ID.
type Way struct {
	ID      int64
	NodeIDs []int64
	Points  []geo.Point
	Tags    map[string]string
}

// Node is a node of a Way whose tags affect driving, such as a barrier or a traffic signal.
type Node struct {
	ID   int64
	Tags map[string]string
}

// Restriction is a turn restriction relation. It has either ViaNodeID or ViaWayIDs.
type Restriction struct {
	FromWayID int64
	ViaNodeID int64
	ViaWayIDs []int64
	ToWayID   int64
	Tags      map[string]string
}

// Network is everything that routing needs from a region.
type Network struct {
	Ways         []Way
	Nodes        []Node
	Restrictions []Restriction
}
