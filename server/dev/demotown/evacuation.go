package demotown

import (
	"github.com/paulmach/orb"

	"porchlight.app/server/internal/evacuation"
)

const (
	zoneDepthM  = 1300
	zoneExtentM = 6000
)

// ListEvacuationZones returns three cumulative zones that follow the coast.
func ListEvacuationZones() (zones []evacuation.Zone) {
	for index, name := range []string{"A", "B", "C"} {
		outline := []offset{{-zoneExtentM, zoneExtentM}, {-zoneExtentM, -zoneExtentM}}
		for y := -float64(zoneExtentM); y <= zoneExtentM; y += outlineStepM {
			outline = append(outline, offset{computeCoastX(y) + float64(index+1)*zoneDepthM, y})
		}
		var ring orb.Ring
		for _, point := range toPoints(append(outline, outline[0])) {
			ring = append(ring, orb.Point{point.Lng, point.Lat})
		}
		zones = append(zones, evacuation.Zone{Name: name, Polygons: orb.MultiPolygon{{ring}}})
	}
	return zones
}
