package main

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road"
)

// getMap returns encoded polylines by kind, for the preview's base map. An imported region has
// only roads.
func (s *devServer) getMap(c echo.Context) error {
	polylinesByKind := map[string][]string{}
	addShapes := func(kind string, shapes ...[]geo.Point) {
		for _, points := range shapes {
			polylinesByKind[kind] = append(polylinesByKind[kind], geo.EncodePolyline(points))
		}
	}
	current := s.demoRegion.Load()
	for _, way := range current.Roads.Ways {
		addShapes(getRoadKind(way), way.Points)
	}
	if isDemoTown(current.Region) {
		addShapes("water", demotown.ListWaterOutlines()...)
		addShapes("park", demotown.ListParkOutlines()...)
	}
	return c.JSON(http.StatusOK, polylinesByKind)
}

func getRoadKind(way road.Way) string {
	switch way.Tags["highway"] {
	case "motorway", "trunk", "primary", "secondary":
		return "majorRoad"
	case "service":
		return "serviceRoad"
	default:
		return "minorRoad"
	}
}
