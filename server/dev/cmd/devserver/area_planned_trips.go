package main

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plannedtrip"
)

func newPlannedTripsArea(server *devServer) area {
	return area{seed: server.seedPlannedTrips}
}

func (s *devServer) seedPlannedTrips(ctx context.Context, family *demofamily.Family) error {
	year, month, today := s.clock.Now().In(family.TimeZone).Date()
	saveTrip := func(destinationID demotown.LandmarkID, dayOffset, hour int) error {
		return s.app.PlannedTrips.SaveTrip(ctx, plannedtrip.PlannedTrip{
			UserID:      family.Dana.ID,
			ID:          uuid.New(),
			Origin:      new(geo.Waypoint(family.Landmarks[demotown.Home])),
			Destination: geo.Waypoint(family.Landmarks[destinationID]),
			DepartAt:    time.Date(year, month, today+dayOffset, hour, 0, 0, 0, family.TimeZone),
		})
	}
	return errors.Join(saveTrip(demotown.Downtown, 1, 20), saveTrip(demotown.School, 4, 8))
}
