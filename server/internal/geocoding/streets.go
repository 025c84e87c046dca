package geocoding

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road"
)

const (
	// A street has one document per grid cell of about 1 km, so that a search finds its nearest part.
	streetCellSizeDeg = 0.01
	// US cities assign 100 numbers to a block.
	maxHouseNumberDifference = 200
)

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
		// Points between two nodes never compete with an intersection for a label.
		for index := 1; index < len(way.Points); index++ {
			if point := geo.NewBounds(way.Points[index-1], way.Points[index]).ComputeCenter(); claimCell(newStreetCell(name, "", point)) {
				i.addStreet(name, point)
			}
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
	i.addDocument(Result{Kind: KindStreet, Name: AbbreviateStreet(name), Detail: locality, Point: point}, "", locality, name)
}

func (i *Index) addIntersection(name, crossName string, point geo.Point) {
	label, locality := AbbreviateStreet(name)+" and "+AbbreviateStreet(crossName), i.findLocality(point)
	i.addDocument(Result{Kind: KindIntersection, Name: label, Detail: locality, Point: point}, "", locality, name, crossName)
}

// moveToHouseNumber returns street at its address that is closest in number, or unchanged if it has
// none nearby. The part of a street that is nearest to the user can be miles from the house.
func (i *Index) moveToHouseNumber(street Result, houseNumber int) Result {
	moved, minDifference := street, maxHouseNumberDifference
	for _, addressID := range i.addressIDsByStreet[street.Name] {
		address := &i.documents[addressID]
		numberText, _, _ := strings.Cut(address.Name, " ")
		number, err := strconv.Atoi(numberText)
		difference := max(number-houseNumber, houseNumber-number)
		if err == nil && difference < minDifference && geo.ComputeDistanceM(street.Point, address.Point) < duplicateStreetDistanceM {
			minDifference = difference
			moved.Point, moved.Detail = address.Point, strings.Join(lo.Compact([]string{"Near " + address.Name, address.Detail}), " · ")
		}
	}
	return moved
}
