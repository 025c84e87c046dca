package risk

import (
	"math"
	"sort"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
)

const (
	// Portals round positions to a block, so smaller cells would show the rounding.
	minCellRadiusM = 150
	maxCellRadiusM = 5_000
	// The viewport's longer side in cell radii. It keeps a phone's map to some 300 polygons.
	maxViewportRadiusCount = 40
	maxMapLatDeg           = 85 // Where a Mercator map ends.
)

// The density at which each level starts, as a count within crime.NearbyRadiusM.
var levelDensities = []float64{0, 33, 100, 300, 900}

// HeatCoverage says whether the absence of cells means anything.
type HeatCoverage string

// The values of HeatCoverage.
const (
	HeatCovered HeatCoverage = "covered"
	HeatNoData  HeatCoverage = "no_data"
	HeatTooWide HeatCoverage = "too_wide"
)

// HeatCell is a hexagon with incidents.
type HeatCell struct {
	Outline []geo.Point
	Level   int // 1 to 5.
}

// HeatMap is the incident density in a viewport.
type HeatMap struct {
	Coverage HeatCoverage
	Cells    []HeatCell
}

// BuildHeatMap covers viewport with hexagons. Their grid does not move when the viewport pans, and
// a level means the same density at every zoom and in every region.
func (s *Service) BuildHeatMap(viewport geo.Bounds) HeatMap {
	grid := newHexagonGrid(viewport)
	if grid.radiusM > maxCellRadiusM {
		return HeatMap{Coverage: HeatTooWide}
	}
	heatMap := HeatMap{Coverage: HeatNoData}
	for _, center := range grid.listCenters(viewport) {
		incidentCount := 0
		for _, candidate := range s.regions.ListRegions() {
			if candidate.Crime.IsCovered(center) {
				counts := candidate.Crime.CountByHour(center, grid.radiusM)
				heatMap.Coverage, incidentCount = HeatCovered, max(incidentCount, counts.ComputeTotal())
			}
		}
		if incidentCount > 0 {
			density := float64(incidentCount) * crime.NearbyRadiusM * crime.NearbyRadiusM / (grid.radiusM * grid.radiusM)
			level := sort.SearchFloat64s(levelDensities, density)
			heatMap.Cells = append(heatMap.Cells, HeatCell{Outline: grid.buildOutline(center), Level: level})
		}
	}
	return heatMap
}

// hexagonGrid has a vertex at the top of each cell, and odd rows shifted by half a cell.
type hexagonGrid struct {
	radiusM      float64
	radiusLatDeg float64
	radiusLngDeg float64
}

func newHexagonGrid(viewport geo.Bounds) hexagonGrid {
	// Rounding the latitude and the radius gives neighboring viewports one grid.
	lngScale := math.Cos(min(math.Abs(math.Round(viewport.ComputeCenter().Lat)), maxMapLatDeg) * math.Pi / 180)
	longerSideM := max(viewport.North-viewport.South, (viewport.East-viewport.West)*lngScale) * geo.MetersPerDegree
	radiusM := float64(minCellRadiusM)
	for radiusM*maxViewportRadiusCount < longerSideM {
		radiusM *= math.Sqrt2
	}
	return hexagonGrid{radiusM: radiusM, radiusLatDeg: radiusM / geo.MetersPerDegree, radiusLngDeg: radiusM / geo.MetersPerDegree / lngScale}
}

func (g hexagonGrid) listCenters(viewport geo.Bounds) []geo.Point {
	rowHeightDeg, columnWidthDeg := 1.5*g.radiusLatDeg, math.Sqrt(3)*g.radiusLngDeg
	var centers []geo.Point
	for row := math.Floor(viewport.South / rowHeightDeg); row <= math.Ceil(viewport.North/rowHeightDeg); row++ {
		shift := math.Mod(row, 2) / 2
		for column := math.Round(viewport.West/columnWidthDeg - shift); column <= math.Round(viewport.East/columnWidthDeg-shift); column++ {
			centers = append(centers, geo.Point{Lat: row * rowHeightDeg, Lng: (column + shift) * columnWidthDeg})
		}
	}
	return centers
}

func (g hexagonGrid) buildOutline(center geo.Point) []geo.Point {
	outline := make([]geo.Point, 6)
	for index := range outline {
		sin, cos := math.Sincos(float64(index) * math.Pi / 3)
		outline[index] = geo.Point{Lat: center.Lat + cos*g.radiusLatDeg, Lng: center.Lng + sin*g.radiusLngDeg}
	}
	return outline
}
