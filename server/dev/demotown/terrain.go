package demotown

import (
	"math"
	"slices"

	"porchlight.app/server/internal/geo"
)

const (
	riverHalfWidthM = 55
	shoreMarginM    = 45
	terrainExtentM  = 40_000
	outlineStepM    = 80
)

// offset is a position in meters east and north of a region's center.
type offset struct{ x, y float64 }

func (o offset) toPoint(center geo.Point) geo.Point {
	return geo.ComputeDestination(geo.ComputeDestination(center, 0, o.y), 90, o.x)
}

func (o offset) computeMidpoint(other offset) offset {
	return offset{(o.x + other.x) / 2, (o.y + other.y) / 2}
}

// disc is a circle with an irregular edge.
type disc struct {
	center  offset
	radiusM float64
}

type park struct {
	name string
	disc
}

var parks = []park{
	{"Cypress Preserve", disc{offset{2750, 150}, 520}},
	{"Lighthouse Park", disc{offset{-2050, -650}, 260}},
	{"Founders Green", disc{offset{550, -1050}, 190}},
	{"Egret Fields", disc{offset{-1450, 2250}, 300}},
	{"Mangrove Park", disc{offset{-750, -1850}, 170}},
	{"Veterans Park", disc{offset{650, 2350}, 210}},
	{"Pinewood State Forest", disc{offset{1300, 5500}, 1300}},
	{"Sawgrass Wetlands", disc{offset{-500, -5300}, 1200}},
	{"Heron Bay Golf Course", disc{offset{1300, -3300}, 420}},
	{"Riverside Park", disc{offset{-650, 350}, 200}},
}

func (d disc) computeRadiusM(angle float64) float64 {
	return d.radiusM * (1 + 0.18*math.Sin(2*angle+d.center.x) + 0.08*math.Sin(5*angle+d.center.y))
}

func (d disc) contains(position offset) bool {
	east, north := position.x-d.center.x, position.y-d.center.y
	return math.Hypot(east, north) < d.computeRadiusM(math.Atan2(north, east))
}

func computeCoastX(y float64) float64 {
	return -2500 + 320*math.Sin(y/1100+0.6) + 110*math.Sin(y/370)
}

func computeRiverY(x float64) float64 {
	return 900 + 0.12*x + 260*math.Sin(x/720) + 70*math.Sin(x/260)
}

func isInSea(position offset) bool {
	return position.x < computeCoastX(position.y)+shoreMarginM
}

func isInPark(position offset) bool {
	return slices.ContainsFunc(parks, func(candidate park) bool { return candidate.contains(position) })
}

func touchesRiver(from, to offset) bool {
	const clearanceM = riverHalfWidthM + shoreMarginM
	fromDistanceM, toDistanceM := from.y-computeRiverY(from.x), to.y-computeRiverY(to.x)
	return min(fromDistanceM, toDistanceM) < clearanceM && max(fromDistanceM, toDistanceM) > -clearanceM
}

// ListWaterOutlines returns the sea and the river.
func ListWaterOutlines() [][]geo.Point {
	sea := []offset{{-terrainExtentM, terrainExtentM}, {-terrainExtentM, -terrainExtentM}}
	var northBank, southBank []offset
	for distanceM := -float64(terrainExtentM); distanceM <= terrainExtentM; distanceM += outlineStepM {
		sea = append(sea, offset{computeCoastX(distanceM), distanceM})
		northBank = append(northBank, offset{distanceM, computeRiverY(distanceM) + riverHalfWidthM})
		southBank = append(southBank, offset{-distanceM, computeRiverY(-distanceM) - riverHalfWidthM})
	}
	return [][]geo.Point{toPoints(sea), toPoints(slices.Concat(northBank, southBank))}
}

// ListParkOutlines returns one outline per park.
func ListParkOutlines() (outlines [][]geo.Point) {
	for _, park := range parks {
		var outline []offset
		for angle := 0.0; angle < 2*math.Pi; angle += math.Pi / 24 {
			radiusM := park.computeRadiusM(angle)
			outline = append(outline, offset{park.center.x + radiusM*math.Cos(angle), park.center.y + radiusM*math.Sin(angle)})
		}
		outlines = append(outlines, toPoints(outline))
	}
	return outlines
}

func toPoints(positions []offset) (points []geo.Point) {
	for _, position := range positions {
		points = append(points, position.toPoint(townCenter))
	}
	return points
}
