package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/evacuation"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/shelter"
)

type stormSimulator struct {
	*devServer
	feed *fake.HazardFeed
}

func newStormsArea(server *devServer) area {
	simulator := stormSimulator{devServer: server, feed: fake.NewHazardFeed(server.clock)}
	return area{
		configure: func(settings *config.Config, _ *app.Dependencies) {
			fake.SetHazardFeedURLs(settings, settings.PublicURL)
		},
		registerRoutes: func(group *echo.Group) {
			group.GET("/hazard-feed/*", echo.WrapHandler(simulator.feed))
			group.POST("/storms/:scenario", simulator.applyScenario)
		},
		seed: simulator.seedEvacuationZones,
	}
}

// applyScenario takes an optional body {lat, lng}, which defaults to the demo family's Home.
func (s stormSimulator) applyScenario(c echo.Context) error {
	landmarks := s.demoRegion.Load().Landmarks
	target := landmarks[demotown.Home].Point
	if err := c.Bind(&target); err != nil {
		return err
	}
	scenario := c.Param("scenario")
	s.feed.SetOffline(scenario == "offline")
	switch scenario {
	case "tornado":
		s.feed.AddAlert(fake.Alert{Center: target})
	case "watch":
		s.feed.AddAlert(fake.Alert{Center: target, Event: "Flood Watch", Severity: "Severe", RadiusM: 30_000, UsesZone: true})
	case "hurricane":
		s.feed.SetHurricane(target)
	case "shelters":
		s.feed.SetShelters(
			fake.Shelter{Name: "High School Gymnasium", Point: landmarks[demotown.School].Point, AllowsPets: true},
			fake.Shelter{Name: "Community Field House", Point: landmarks[demotown.SoccerField].Point},
		)
	case "calm":
		s.feed.Clear()
	case "online":
	case "offline":
		return nil
	default:
		return fmt.Errorf("unknown scenario %q", scenario)
	}
	return s.refreshFeeds(c.Request().Context())
}

// refreshFeeds shows a change at once instead of at the next poll.
func (s stormSimulator) refreshFeeds(ctx context.Context) error {
	for _, name := range []string{hazard.AlertsJob, hazard.ZonesJob, hazard.CyclonesJob, shelter.RefreshJob} {
		if err := s.app.Jobs.RunJob(ctx, name); err != nil {
			return err
		}
	}
	var userIDs []uuid.UUID
	if err := s.app.DB.WithContext(ctx).Table("users").Pluck("id", &userIDs).Error; err != nil {
		return err
	}
	s.app.Hub.PublishChange(ctx, "storms", userIDs...)
	return nil
}

// In an imported region, the seed removes the town's invented zones.
func (s stormSimulator) seedEvacuationZones(ctx context.Context, _ *demofamily.Family) error {
	var zones []evacuation.Zone
	if isDemoTown(s.demoRegion.Load().Region) {
		zones = demotown.ListEvacuationZones()
	}
	if err := evacuation.ReplaceZones(ctx, s.app.DB, demotown.RegionName, zones); err != nil {
		return err
	}
	return s.app.EvacuationZones.LoadZones(ctx)
}
