package geocoding

import (
	"cmp"
	"math"
	"slices"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road"
)

// A street has one document per grid cell of about 1 km, so that a search finds its nearest part.
const streetCellSizeDeg = 0.01

type streetCell struct {
	name, crossName string
	row, column     int
}

func newStreetCell(name, crossName string, point geo.Point) streetCell {
	return streetCell{name, crossName, int(math.Floor(point.Lat / streetCellSizeDeg)), int(math.Floor(point.Lng / streetCellSizeDeg))}
}

func (i *Index) addStreets(ways []road.Way) {
	indexedCells := map[streetCell]bool{}
	claimCell := func(cell streetCell) bool {
		isNew := !indexedCells[cell]
		indexedCells[cell] = true
		return isNew
	}
	namesByNodeID := map[int64][]string{}
	for _, way := range ways {
		name := cmp.Or(way.Tags["name"], way.Tags["ref"])
		if name == "" {
			continue
		}
		if midpoint := way.Points[len(way.Points)/2]; claimCell(newStreetCell(name, "", midpoint)) {
			i.addStreet(name, midpoint)
		}
		for nodeIndex, nodeID := range way.NodeIDs {
			if slices.Contains(namesByNodeID[nodeID], name) {
				continue
			}
			for _, crossName := range namesByNodeID[nodeID] {
				first, second, point := min(name, crossName), max(name, crossName), way.Points[nodeIndex]
				if claimCell(newStreetCell(first, second, point)) {
					i.addIntersection(first, second, point)
				}
			}
			namesByNodeID[nodeID] = append(namesByNodeID[nodeID], name)
		}
	}
}

func (i *Index) addStreet(name string, point geo.Point) {
	locality := i.findLocality(point)
	i.addDocument(Result{Kind: KindStreet, Name: AbbreviateStreet(name), Detail: locality, Point: point}, locality, name)
}

func (i *Index) addIntersection(name, crossName string, point geo.Point) {
	label, locality := AbbreviateStreet(name)+" and "+AbbreviateStreet(crossName), i.findLocality(point)
	i.addDocument(Result{Kind: KindIntersection, Name: label, Detail: locality, Point: point}, locality, name, crossName)
}
