package main

import (
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/labstack/echo/v4"

	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/routing"
)

type roadSimulator struct {
	*devServer
	feed *fake.RoadFeed

	mutex      sync.Mutex
	closedRoad []geo.Point
}

func newRoutingArea(server *devServer) area {
	simulator := &roadSimulator{devServer: server, feed: fake.NewRoadFeed(server.clock)}
	return area{
		configure: func(settings *config.Config, dependencies *app.Dependencies) {
			fake.SetRoadFeedURLs(settings, settings.PublicURL)
			dependencies.WeatherProvider = fake.WeatherProvider{}
		},
		registerRoutes: func(group *echo.Group) {
			group.GET("/road-feed/*", simulator.serveFeed)
			group.POST("/roads/:scenario", simulator.applyScenario)
		},
	}
}

// serveFeed puts cameras and road work on the ways from Home, in whichever region is current.
func (s *roadSimulator) serveFeed(c echo.Context) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	landmarks := s.demoRegion.Load().Landmarks
	var cameras []fake.Camera
	var closures []fake.Closure
	for _, id := range []demotown.LandmarkID{demotown.School, demotown.Airport, demotown.SoccerField} {
		// After a week no closure is in force, so closures do not move themselves.
		request := routing.Request{Origin: landmarks[demotown.Home].Point, Destination: landmarks[id].Point, DepartAt: s.getDayStart().AddDate(0, 0, 7)}
		plan, err := s.app.Routes.PlanRoutes(c.Request().Context(), request)
		if err != nil {
			return err
		}
		for _, route := range []routing.Route{plan.Routes[0], plan.Routes[2]} {
			for _, point := range []geo.Point{route.Points[len(route.Points)/6], route.Points[2*len(route.Points)/3]} {
				cameras = append(cameras, fake.Camera{Name: s.app.Geocoding.ReverseGeocode(point), Point: point})
			}
		}
		points := plan.Routes[0].Points
		closures = append(closures, s.createClosure("Paving, expect delays", "some-lanes-closed", points[len(points)/3:][:2]))
	}
	if s.closedRoad != nil {
		closures = append(closures, s.createClosure("Water main repair", "all-lanes-closed", s.closedRoad))
	}
	s.feed.SetCameras(cameras...)
	s.feed.SetClosures(closures...)
	return echo.WrapHandler(s.feed)(c)
}

func (s *roadSimulator) getDayStart() time.Time {
	return s.clock.Now().Truncate(24 * time.Hour)
}

func (s *roadSimulator) createClosure(description, vehicleImpact string, points []geo.Point) fake.Closure {
	startsAt := s.getDayStart()
	return fake.Closure{Description: description, VehicleImpact: vehicleImpact, Points: points, StartsAt: startsAt, EndsAt: startsAt.AddDate(0, 0, 3)}
}

// The scenario "close" takes the body {points: [{lat, lng}]}.
func (s *roadSimulator) applyScenario(c echo.Context) error {
	var request struct{ Points []geo.Point }
	if err := c.Bind(&request); err != nil {
		return err
	}
	scenario := c.Param("scenario")
	if !slices.Contains([]string{"close", "reopen", "offline"}, scenario) {
		return fmt.Errorf("unknown scenario %q", scenario)
	}
	if s.feed.SetOffline(scenario == "offline"); scenario == "offline" {
		return nil
	}
	s.mutex.Lock()
	s.closedRoad = request.Points
	s.mutex.Unlock()
	ctx := c.Request().Context()
	return errors.Join(s.app.Jobs.RunJob(ctx, closure.RefreshJob), s.app.Jobs.RunJob(ctx, camera.RefreshJob))
}
