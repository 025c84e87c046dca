package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/doorbell"
	"porchlight.app/server/internal/place"
)

const demoDoorbellCode = "BELL0001"

func newPlacesArea(s *devServer) area {
	return area{
		configure: func(_ *config.Config, dependencies *app.Dependencies) {
			dependencies.DoorbellProvider = &fake.DoorbellProvider{}
		},
		registerRoutes: func(group *echo.Group) { group.POST("/doorbell/ring", s.ringAllDoorbells) },
		seed:           s.seedPlaces,
	}
}

func (s *devServer) ringAllDoorbells(c echo.Context) error {
	ctx := c.Request().Context()
	var deviceIDs []string
	if err := s.app.DB.WithContext(ctx).Table("doorbells").Pluck("device_id", &deviceIDs).Error; err != nil {
		return err
	}
	if len(deviceIDs) == 0 {
		return echo.NewHTTPError(http.StatusConflict, "no doorbell is linked")
	}
	for _, deviceID := range deviceIDs {
		if err := s.ringDoorbell(ctx, deviceID); err != nil {
			return err
		}
	}
	return nil
}

func (s *devServer) ringDoorbell(ctx context.Context, deviceID string) error {
	header, body := fake.SignDoorbellRing(doorbell.RingEvent{ID: uuid.NewString(), DeviceID: deviceID, RangAt: s.clock.Now()})
	return s.app.Doorbells.ReceiveRing(ctx, header, body)
}

func (s *devServer) seedPlaces(ctx context.Context, family *demofamily.Family) error {
	for landmarkID, spot := range map[demotown.LandmarkID]place.Place{
		demotown.School:      {OwnerID: family.Dana.ID, Name: "School", RadiusM: 300, IsShared: true},
		demotown.Office:      {OwnerID: family.Dana.ID, Name: "Work", RadiusM: 150},
		demotown.SoccerField: {OwnerID: family.Maya.ID, Name: "Soccer field", RadiusM: 150, IsShared: true},
		demotown.Grocery:     {OwnerID: family.Sam.ID, Name: "Market", RadiusM: 75, IsShared: true},
	} {
		spot.ID, spot.Point = uuid.New(), family.Landmarks[landmarkID].Point
		if err := s.app.Places.SavePlace(ctx, spot); err != nil {
			return err
		}
	}
	if err := s.app.Doorbells.LinkDoorbell(ctx, family.Dana.ID, demoDoorbellCode); err != nil {
		return err
	}
	return s.ringDoorbell(ctx, demoDoorbellCode)
}
