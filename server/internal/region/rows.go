package region

import (
	"encoding/json"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/twpayne/go-polyline"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/road"
)

// OpenStreetMap has seven decimal places.
var polylineCodec = polyline.Codec{Dim: 2, Scale: 1e7}

type regionRow struct {
	ID           int
	Name         string
	TimeZone     string
	RoadsVersion uuid.NullUUID
	CrimeVersion uuid.NullUUID
}

// rowKey preserves the order of the import, so that every replica builds the same indexes.
type rowKey struct {
	RegionID int
	RowIndex int
}

type roadWay struct {
	Key      rowKey `gorm:"embedded"`
	WayID    int64
	NodeIDs  []int64 `gorm:"column:node_ids;serializer:json"`
	Polyline string
	Tags     string
}

type roadNode struct {
	Key    rowKey `gorm:"embedded"`
	NodeID int64
	Tags   string
}

type roadRestriction struct {
	Key       rowKey `gorm:"embedded"`
	FromWayID int64
	ViaNodeID int64
	ViaWayIDs []int64 `gorm:"column:via_way_ids;serializer:json"`
	ToWayID   int64
	Tags      string
}

type geocodingEntry struct {
	Key rowKey `gorm:"embedded"`
	geocoding.Entry
}

type networkRows struct {
	ways         []roadWay
	nodes        []roadNode
	restrictions []roadRestriction
}

func encodeNetwork(regionID int, network road.Network) networkRows {
	return networkRows{
		ways: lo.Map(network.Ways, func(way road.Way, index int) roadWay {
			coordinates := lo.Map(way.Points, func(point geo.Point, _ int) []float64 { return []float64{point.Lat, point.Lng} })
			return roadWay{
				Key:      rowKey{regionID, index},
				WayID:    way.ID,
				NodeIDs:  way.NodeIDs,
				Polyline: string(polylineCodec.EncodeCoords(nil, coordinates)),
				Tags:     encodeTags(way.Tags),
			}
		}),
		nodes: lo.Map(network.Nodes, func(node road.Node, index int) roadNode {
			return roadNode{Key: rowKey{regionID, index}, NodeID: node.ID, Tags: encodeTags(node.Tags)}
		}),
		restrictions: lo.Map(network.Restrictions, func(restriction road.Restriction, index int) roadRestriction {
			return roadRestriction{
				Key:       rowKey{regionID, index},
				FromWayID: restriction.FromWayID,
				ViaNodeID: restriction.ViaNodeID,
				ViaWayIDs: restriction.ViaWayIDs,
				ToWayID:   restriction.ToWayID,
				Tags:      encodeTags(restriction.Tags),
			}
		}),
	}
}

func encodeTags(tags map[string]string) string {
	return string(lo.Must(json.Marshal(tags))) // A map of strings always encodes.
}

func decodeNetwork(rows networkRows) (*road.Network, error) {
	decoder := &columnDecoder{tagsByJSON: map[string]map[string]string{}}
	network := &road.Network{
		Ways: lo.Map(rows.ways, func(row roadWay, _ int) road.Way {
			return road.Way{ID: row.WayID, NodeIDs: row.NodeIDs, Points: decoder.decodePoints(row.Polyline), Tags: decoder.decodeTags(row.Tags)}
		}),
		Nodes: lo.Map(rows.nodes, func(row roadNode, _ int) road.Node {
			return road.Node{ID: row.NodeID, Tags: decoder.decodeTags(row.Tags)}
		}),
		Restrictions: lo.Map(rows.restrictions, func(row roadRestriction, _ int) road.Restriction {
			return road.Restriction{
				FromWayID: row.FromWayID,
				ViaNodeID: row.ViaNodeID,
				ViaWayIDs: row.ViaWayIDs,
				ToWayID:   row.ToWayID,
				Tags:      decoder.decodeTags(row.Tags),
			}
		}),
	}
	return network, decoder.err
}

// columnDecoder keeps its last error in err.
type columnDecoder struct {
	tagsByJSON map[string]map[string]string
	err        error
}

// Most ways repeat the tags of another, so sharing the maps saves most of their memory.
func (d *columnDecoder) decodeTags(encoded string) map[string]string {
	tags, isDecoded := d.tagsByJSON[encoded]
	if !isDecoded {
		if err := json.Unmarshal([]byte(encoded), &tags); err != nil {
			d.err = err
		}
		d.tagsByJSON[encoded] = tags
	}
	return tags
}

func (d *columnDecoder) decodePoints(encoded string) []geo.Point {
	coordinates, _, err := polylineCodec.DecodeCoords([]byte(encoded))
	if err != nil {
		d.err = err
	}
	// The codec sums floating-point deltas, which would give a shared node two positions.
	roundDegrees := func(degrees float64) float64 { return math.Round(degrees*polylineCodec.Scale) / polylineCodec.Scale }
	return lo.Map(coordinates, func(pair []float64, _ int) geo.Point {
		return geo.Point{Lat: roundDegrees(pair[0]), Lng: roundDegrees(pair[1])}
	})
}
