package main

import (
	"context"
	"fmt"
	"sync/atomic"

	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/car"
	"porchlight.app/server/internal/config"
)

type carSimulator struct {
	*devServer
	provider             fake.CarProvider
	isUnlocked, isMoving atomic.Bool
}

func newCarArea(server *devServer) area {
	simulator := &carSimulator{devServer: server}
	simulator.provider.ReadState = simulator.readState
	return area{
		configure:      func(_ *config.Config, dependencies *app.Dependencies) { dependencies.CarProvider = &simulator.provider },
		registerRoutes: func(group *echo.Group) { group.POST("/car/:scenario", simulator.applyScenario) },
		seed: func(ctx context.Context, family *demofamily.Family) error {
			return server.app.Cars.LinkCar(ctx, family.Dana.ID, "CAR1234")
		},
	}
}

// The car is parked at the last destination that it received, and at first at Dana's work.
func (s *carSimulator) readState() car.State {
	position := s.demoRegion.Load().Landmarks[demotown.Office].Point
	if destination := s.provider.LastDestination.Load(); destination != nil {
		position = destination.Point
	}
	return car.State{
		IsMoving:       s.isMoving.Load(),
		ParkedPosition: lo.Ternary(s.isMoving.Load(), nil, &position),
		RangeM:         new(341_000),
		IsLocked:       new(!s.isUnlocked.Load()),
		ReportedAt:     s.clock.Now(),
	}
}

func (s *carSimulator) applyScenario(c echo.Context) error {
	switch scenario := c.Param("scenario"); scenario {
	case "park", "unlock", "drive", "offline":
		s.isUnlocked.Store(scenario == "unlock")
		s.isMoving.Store(scenario == "drive")
		s.provider.IsOffline.Store(scenario == "offline")
		return nil
	default:
		return fmt.Errorf("unknown scenario %q", scenario)
	}
}
