package main

import (
	"github.com/labstack/echo/v4"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/region"
)

const stubRegionName = "stub incidents"

func newRegionsArea(s *devServer) area {
	return area{
		registerRoutes: func(group *echo.Group) { group.PUT("/incidents", s.replaceStubIncidents) },
	}
}

// The incidents form a region of their own, so they count only where the demo region has fewer.
func (s *devServer) replaceStubIncidents(c echo.Context) error {
	var request struct{ Incidents []crime.Incident }
	if err := c.Bind(&request); err != nil {
		return err
	}
	identity := region.Identity{Name: stubRegionName, TimeZone: s.demoRegion.Load().TimeZone}
	if err := s.app.RegionStore.ReplaceIncidents(c.Request().Context(), identity, request.Incidents); err != nil {
		return err
	}
	return s.app.Regions.Refresh(c.Request().Context())
}
