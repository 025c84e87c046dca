package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/oapi-codegen/runtime/types"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/geo"
)

// Each flight operates daily. Today's arrives timeToArrival after its first lookup, so that the
// demo has an upcoming pickup at any hour.
var demoFlightsByNumber = map[string]struct {
	origin                  flight.Airport
	duration, timeToArrival time.Duration
}{
	"UA123": {flight.Airport{Code: "ORD", Name: "Chicago O'Hare", Point: geo.Point{Lat: 41.98, Lng: -87.9}}, 165 * time.Minute, 95 * time.Minute},
	"B612":  {flight.Airport{Code: "BOS", Name: "Boston Logan", Point: geo.Point{Lat: 42.37, Lng: -71.02}}, 190 * time.Minute, 5 * time.Hour},
	"9W7":   {flight.Airport{Code: "ATL", Name: "Atlanta", Point: geo.Point{Lat: 33.64, Lng: -84.44}}, 80 * time.Minute, 15 * time.Minute},
}

type flightSimulator struct {
	*devServer
	provider fake.FlightProvider
}

func newFlightsArea(server *devServer) area {
	simulator := &flightSimulator{devServer: server}
	simulator.provider.CreateReport = simulator.createReport
	return area{
		configure: func(_ *config.Config, dependencies *app.Dependencies) {
			dependencies.FlightProvider = &simulator.provider
		},
		registerRoutes: func(group *echo.Group) { group.POST("/flights/:scenario", simulator.applyScenario) },
		seed: func(ctx context.Context, family *demofamily.Family) error {
			today := simulator.getLocalDate()
			return errors.Join(
				server.app.Flights.AddFlight(ctx, family.Dana.ID, "UA123", today),
				server.app.Flights.AddFlight(ctx, family.Dana.ID, "B612", today.AddDate(0, 0, 3)),
			)
		},
	}
}

func (s *flightSimulator) getLocalDate() time.Time {
	year, month, day := s.clock.Now().In(s.demoRegion.Load().TimeZone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func (s *flightSimulator) createReport(key flight.Key) (flight.Report, error) {
	entry, ok := demoFlightsByNumber[key.Number]
	if !ok {
		return flight.Report{}, flight.ErrUnknownFlight
	}
	now, region := s.clock.Now(), s.demoRegion.Load()
	airport := region.Landmarks[demotown.Airport]
	arrivalAt := now.Add(key.Date.Sub(s.getLocalDate()) + entry.timeToArrival).Truncate(time.Minute)
	report := flight.Report{
		Status:             flight.Scheduled,
		Origin:             entry.origin,
		Destination:        flight.Airport{Code: "HBY", Name: airport.Name, TimeZone: region.TimeZone.String(), Point: airport.Point},
		DepartureAt:        arrivalAt.Add(-entry.duration),
		ScheduledArrivalAt: arrivalAt,
		ArrivalAt:          arrivalAt,
		Terminal:           "B",
		BaggageClaim:       "4",
	}
	if now.After(report.ArrivalAt) {
		report.Status = flight.Landed
	} else if now.After(report.DepartureAt) {
		report.Status = flight.Departed
	}
	return report, nil
}

// The scenarios "delay", "land" and "cancel" take the body {number, date}.
func (s *flightSimulator) applyScenario(c echo.Context) error {
	scenario := c.Param("scenario")
	if s.provider.IsOffline.Store(scenario == "offline"); scenario == "offline" || scenario == "online" {
		return nil
	}
	var request struct {
		Number string
		Date   types.Date
	}
	if err := c.Bind(&request); err != nil {
		return err
	}
	ctx, key := c.Request().Context(), flight.Key{Number: request.Number, Date: request.Date.Time}
	report, err := s.provider.GetReport(ctx, key)
	if err != nil {
		return err
	}
	switch scenario {
	case "delay":
		report.ArrivalAt = report.ArrivalAt.Add(45 * time.Minute)
	case "land":
		report.Status, report.ArrivalAt = flight.Landed, s.clock.Now()
	case "cancel":
		report.Status = flight.Canceled
	default:
		return fmt.Errorf("unknown scenario %q", scenario)
	}
	s.provider.SetReport(key, report)
	return s.app.Flights.RefreshFlight(ctx, key)
}
