package main

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hike"
)

const (
	demoHikePointCount = 300
	demoHikeSpeedMps   = 1.1
)

type demoHike struct {
	name    string
	ageDays int
	radiusM float64
	climbM  float64
}

// Both precede the family's location history, which would contradict them.
var demoHikes = []demoHike{
	{name: "Cypress Loop", ageDays: 11, radiusM: 420, climbM: 35},
	{name: "Osprey Ridge Trail", ageDays: 25, radiusM: 700, climbM: 80},
}

// Drives need no seed: they are derived from the family's pings.
func newHistoryArea(s *devServer) area {
	return area{seed: s.seedHikesAndInsights}
}

// The other members show the empty list of hikes and the opt-in screen.
func (s *devServer) seedHikesAndInsights(ctx context.Context, family *demofamily.Family) error {
	year, month, day := s.clock.Now().In(family.TimeZone).Date()
	for _, member := range []*demofamily.Member{family.Dana, family.Maya} {
		for _, demo := range demoHikes {
			loop := demo.buildLoop(family.Landmarks[demotown.Trailhead].Point)
			loop.UserID, loop.StartedAt = member.ID, time.Date(year, month, day-demo.ageDays, 9, 20, 0, 0, family.TimeZone)
			if err := s.app.Hikes.SaveHike(ctx, loop); err != nil {
				return err
			}
		}
		if err := s.app.Insights.EnableInsights(ctx, member.ID); err != nil {
			return err
		}
	}
	return nil
}

// buildLoop returns an irregular circuit over one hill that starts and ends at trailhead.
func (d demoHike) buildLoop(trailhead geo.Point) hike.Hike {
	loop := hike.Hike{ID: uuid.New(), Name: d.name, ElevationGainM: &d.climbM}
	center, previous := geo.ComputeDestination(trailhead, 90, d.radiusM), trailhead
	for index := range demoHikePointCount + 1 {
		fraction := float64(index) / demoHikePointCount
		angle := 2 * math.Pi * fraction
		radiusM := d.radiusM * (1 + 0.2*math.Sin(2*angle) + 0.1*math.Sin(5*angle) + 0.03*math.Sin(17*angle))
		point := geo.ComputeDestination(center, 270+360*fraction, radiusM)
		loop.DistanceM += geo.ComputeDistanceM(previous, point)
		loop.DurationS = int(loop.DistanceM / demoHikeSpeedMps)
		altitudeM := 6 + d.climbM*(1-math.Cos(angle))/2
		loop.Points = append(loop.Points, hike.Point{Lat: point.Lat, Lng: point.Lng, AltitudeM: &altitudeM, ElapsedS: loop.DurationS})
		previous = point
	}
	return loop
}
