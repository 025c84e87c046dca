package main

import (
	"context"

	"github.com/labstack/echo/v4"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
)

// area is what one group of features adds to the dev server. Each field is optional.
type area struct {
	// configure sets fake providers, and feed URLs under settings.PublicURL + "/dev".
	configure func(settings *config.Config, dependencies *app.Dependencies)
	// registerRoutes adds stub feeds and simulator endpoints under /dev.
	registerRoutes func(group *echo.Group)
	// seed adds demo data once per family, after its location history. A restart does not repeat it.
	seed func(ctx context.Context, family *demofamily.Family) error
}

// Each constructor is in area_<name>.go. Seeds run in this order.
func (s *devServer) createAreas() []area {
	return []area{
		newAccountsArea(s),
		newLocationArea(s),
		newRegionsArea(s),
		newSOSArea(s),
		newStormsArea(s),
		newRoutingArea(s),
		newPlacesArea(s),
		newChatArea(s),
		newCalendarArea(s),
		newFlightsArea(s),
		newCarArea(s),
		newPlannedTripsArea(s),
		newHistoryArea(s),
	}
}
