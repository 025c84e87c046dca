package main

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/plan"
)

// dev/simulator/devApi.ts declares the types of these responses.
func (s *devServer) registerRoutes(group *echo.Group) {
	group.GET("/demo", s.getDemo)
	group.GET("/demo/control", s.controlMember)
	group.GET("/map", s.getMap)
	group.GET("/pushes", s.listPushes)
	group.GET("/mail", s.listMail)
	group.PUT("/plan", s.setPlan)
	group.POST("/jobs/run", s.runJob)
	group.POST("/clock/advance", s.advanceClock)
}

func (s *devServer) listPushes(c echo.Context) error {
	return c.JSON(http.StatusOK, lo.CoalesceSliceOrEmpty(s.pushes.Messages()))
}

func (s *devServer) listMail(c echo.Context) error {
	return c.JSON(http.StatusOK, lo.Map(s.mail.Messages(), func(message mail.Message, _ int) echo.Map {
		return echo.Map{"to": message.To, "subject": message.Subject, "body": message.Body}
	}))
}

func (s *devServer) setPlan(c echo.Context) error {
	var request struct {
		UserID uuid.UUID
		Plan   string
	}
	if err := c.Bind(&request); err != nil {
		return err
	}
	selected, err := plan.FindPlan(request.Plan)
	if err != nil {
		return err
	}
	return s.app.Plans.ReplacePlan(c.Request().Context(), request.UserID, selected)
}

func (s *devServer) runJob(c echo.Context) error {
	var request struct{ Name string }
	if err := c.Bind(&request); err != nil {
		return err
	}
	return s.app.Jobs.RunJob(c.Request().Context(), request.Name)
}

func (s *devServer) advanceClock(c echo.Context) error {
	var request struct{ DurationMs uint32 }
	if err := c.Bind(&request); err != nil {
		return err
	}
	duration := time.Duration(request.DurationMs) * time.Millisecond
	s.clock.Advance(duration)
	s.redis.FastForward(duration)
	return nil
}
