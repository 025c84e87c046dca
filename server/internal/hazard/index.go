package hazard

import (
	"maps"
	"slices"

	"github.com/paulmach/orb"

	"porchlight.app/server/internal/area"
)

// maxOutlinePointCount keeps the drawn form of one hazard near 7 KB of JSON.
const maxOutlinePointCount = 350

// hazardIndex holds the alerts or the cyclones.
type hazardIndex struct {
	hazards           []*Hazard
	areas             area.Index[*Hazard]
	outlines          map[*Hazard]*orb.MultiPolygon
	zoneLinks         []string // Those of the most urgent hazards first.
	hazardsByZoneLink map[string][]*Hazard
}

func buildHazardIndex(hazards []*Hazard) *hazardIndex {
	index := &hazardIndex{hazards: hazards, outlines: map[*Hazard]*orb.MultiPolygon{}, hazardsByZoneLink: map[string][]*Hazard{}}
	for _, hazard := range hazards {
		index.areas.Insert(hazard.Area, hazard)
		index.outlines[hazard] = new(area.Simplify(hazard.Area, maxOutlinePointCount))
		for _, link := range hazard.ZoneLinks {
			if index.hazardsByZoneLink[link] == nil {
				index.zoneLinks = append(index.zoneLinks, link)
			}
			index.hazardsByZoneLink[link] = append(index.hazardsByZoneLink[link], hazard)
		}
	}
	return index
}

// zoneIndex holds the zones of the alerts that have no polygon, by link.
type zoneIndex struct {
	polygons zoneAreas
	areas    area.Index[string]
	outlines map[string]*orb.MultiPolygon
}

func buildZoneIndex(polygons zoneAreas) *zoneIndex {
	index := &zoneIndex{polygons: polygons, outlines: map[string]*orb.MultiPolygon{}}
	for _, link := range slices.Sorted(maps.Keys(polygons)) {
		index.areas.Insert(polygons[link], link)
		index.outlines[link] = new(area.Simplify(polygons[link], maxOutlinePointCount))
	}
	return index
}
