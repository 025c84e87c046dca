package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/car"
	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/plannedtrip"
)

// TravelServices covers flights, cars and planned trips.
type TravelServices struct {
	Flights      *flight.Service
	Cars         *car.Service
	PlannedTrips *plannedtrip.Service
}

func (a *App) wireTravel(context.Context) error {
	a.Flights = flight.NewService(flight.Dependencies{
		Provider:      a.FlightProvider,
		DB:            a.DB,
		Plans:         a.Plans,
		Locations:     a.Locations,
		LeaveBy:       a.LeaveBy,
		Notifications: a.Notifications,
		RateLimiter:   a.RateLimiter,
		Hub:           a.Hub,
		Clock:         a.Clock,
		Logger:        a.Logger,
	})
	a.Cars = car.NewService(car.Dependencies{
		Provider:    a.CarProvider,
		DB:          a.DB,
		RateLimiter: a.RateLimiter,
		Hub:         a.Hub,
		Clock:       a.Clock,
		Logger:      a.Logger,
	})
	a.PlannedTrips = plannedtrip.NewService(a.DB, a.Routes, a.Hub, a.Clock)

	a.Accounts.AddDeletionListener(a.Cars.UnlinkCar)
	a.Jobs.Schedule(flight.RefreshJob, flight.JobInterval, a.Flights.RefreshDueFlights)
	a.Jobs.Schedule(flight.PromptJob, flight.JobInterval, a.Flights.SendPrompts)
	a.Jobs.Schedule(flight.ExpiryJob, time.Hour, a.Flights.DeleteExpired)
	a.Jobs.Schedule(plannedtrip.ExpiryJob, time.Hour, a.PlannedTrips.DeleteExpired)

	a.handlers.FlightHandler = httpapi.FlightHandler{Flights: a.Flights}
	a.handlers.CarHandler = httpapi.CarHandler{Cars: a.Cars}
	a.handlers.PlannedTripHandler = httpapi.PlannedTripHandler{PlannedTrips: a.PlannedTrips}
	return nil
}
