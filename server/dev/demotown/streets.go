package demotown

import (
	"math"
	"math/rand/v2"
	"strconv"
	"strings"

	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/road"
)

const (
	gridSize          = 81 // Intersections per side.
	coreSize          = 41 // Those in the middle of the grid, whose streets have addresses.
	blockLengthM      = 160
	arterialSpacing   = 5 // In blocks.
	missingBlockShare = 0.13
	addressSetbackM   = 14
)

// Each list has coreSize names.
var (
	avenueNames = strings.Fields(`Dune Surf Shell Coral Marina Gulf Anchor Beacon Compass Schooner Harbor Tarpon Marlin Snook
		Bonita Pelican Osprey Ibis Plover Tern Central Magnolia Laurel Myrtle Jasmine Palmetto Cedar Juniper Willow Sycamore
		Citrus Mango Guava Lemon Papaya Ridge Quarry Meadow Orchard Prairie County_Line`)
	streetNames = strings.Fields(`Southgate Whitaker Alvarez Bishop Calloway Seminole Dawson Ellery Fairbanks Garrison Sunset
		Hartley Irving Jennings Keller Market Linden Monroe Navarro Oakley Main Union Depot Cannery Ferry Bridge Mill Prescott
		Quincy Ramsey College Sheridan Thayer Upton Vickers Lakeview Winslow Yardley Ashby Benton Northgate`)
)

// intersection is a node of the grid from which the streets are cut.
type intersection struct{ column, row int }

// The sine terms vary the block lengths and bend the streets.
func (i intersection) toOffset() offset {
	x := float64(i.column-gridSize/2)*blockLengthM + 28*math.Sin(float64(i.column)*2.1)
	y := float64(i.row-gridSize/2)*blockLengthM + 28*math.Sin(float64(i.row)*1.7)
	return offset{x + 170*math.Sin(y/950) + 50*math.Sin((x+y)/520), y + 140*math.Sin(x/1150) + 45*math.Sin((x-y)/610)}
}

func (i intersection) isInCore() bool {
	const margin = (gridSize - coreSize) / 2
	return min(i.column, i.row) >= margin && max(i.column, i.row) < margin+coreSize
}

// The boulevard runs through downtown. Its low speed limit keeps a safer detour within reach.
var roadClasses = map[string]struct {
	extentM  float64 // From the center.
	maxSpeed string
}{
	"residential": {4300, "20 mph"},
	"tertiary":    {5200, "35 mph"},
	"secondary":   {6000, "40 mph"},
	"primary":     {12_000, "30 mph"},
}

type street struct {
	name            string
	highwayClass    string // An OpenStreetMap value.
	getIntersection func(index int) intersection
}

func listStreets() []street {
	streets := []street{
		{"Heron Boulevard", "primary", func(index int) intersection { return intersection{index, index} }},
		{"Old Post Road", "tertiary", func(index int) intersection { return intersection{index, gridSize - 1 - index} }},
	}
	for line := range gridSize {
		highwayClass := "residential"
		switch {
		case line%(2*arterialSpacing) == 0:
			highwayClass = "secondary"
		case line%arterialSpacing == 0:
			highwayClass = "tertiary"
		}
		// The outskirts reuse the names of the core with other suffixes.
		nameIndex, avenueSuffix, streetSuffix := line-(gridSize-coreSize)/2, " Avenue", " Street"
		if nameIndex < 0 || nameIndex >= coreSize {
			nameIndex, avenueSuffix, streetSuffix = (nameIndex+coreSize)%coreSize, " Lane", " Road"
		}
		streets = append(streets,
			street{avenueNames[nameIndex] + avenueSuffix, highwayClass, func(index int) intersection { return intersection{line, index} }},
			street{streetNames[nameIndex] + streetSuffix, highwayClass, func(index int) intersection { return intersection{index, line} }},
		)
	}
	return streets
}

// Only arterial roads cross the river and the parks, and only they have no gaps.
func (s street) hasBlock(index int, random *rand.Rand) bool {
	from, to := s.getIntersection(index).toOffset(), s.getIntersection(index+1).toOffset()
	if isInSea(from) || isInSea(to) || !(disc{radiusM: roadClasses[s.highwayClass].extentM}).contains(from) {
		return false
	}
	if touchesRiver(from, to) {
		isEastWest := s.getIntersection(index).row == s.getIntersection(index+1).row
		return s.highwayClass != "residential" && !isEastWest
	}
	return s.highwayClass != "residential" || !isInPark(from) && !isInPark(to) && random.Float64() >= missingBlockShare
}

func (s street) createWay(id int64, firstIndex, lastIndex int) road.Way {
	way := road.Way{ID: id, Tags: map[string]string{"highway": s.highwayClass, "name": s.name, "maxspeed": roadClasses[s.highwayClass].maxSpeed}}
	for index := firstIndex; index <= lastIndex; index++ {
		node := s.getIntersection(index)
		way.NodeIDs = append(way.NodeIDs, int64(1+node.row*gridSize+node.column))
		way.Points = append(way.Points, node.toOffset().toPoint(townCenter))
	}
	return way
}

func (s street) createAddress(blockIndex int, random *rand.Rand) geocoding.Entry {
	midpoint := s.getIntersection(blockIndex).toOffset().computeMidpoint(s.getIntersection(blockIndex + 1).toOffset())
	return geocoding.Entry{
		HouseNumber: strconv.Itoa(100*(blockIndex+1) + random.IntN(60)),
		Street:      s.name,
		Locality:    townName,
		Point:       offset{midpoint.x + addressSetbackM, midpoint.y - addressSetbackM}.toPoint(townCenter),
	}
}

// generateStreets returns one way per unbroken run of blocks and one address per block.
func generateStreets(random *rand.Rand) (network road.Network, addresses []geocoding.Entry) {
	for _, street := range listStreets() {
		runStart := 0
		for index := range gridSize {
			if index < gridSize-1 && street.hasBlock(index, random) {
				if street.getIntersection(index).isInCore() {
					addresses = append(addresses, street.createAddress(index, random))
				}
				continue
			}
			if index > runStart {
				network.Ways = append(network.Ways, street.createWay(int64(len(network.Ways)+1), runStart, index))
			}
			runStart = index + 1
		}
	}
	return network, addresses
}
