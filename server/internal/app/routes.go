package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/routing"
	"porchlight.app/server/internal/trip"
)

// RouteServices covers routes, trips, closures and cameras.
type RouteServices struct {
	Routes *routing.Service
	Trips  *trip.Service
}

func (a *App) wireRoutes(ctx context.Context) error {
	closures, err := closure.RegisterFeed(ctx, a.Feeds, a.config.ClosuresURL, a.Clock)
	if err != nil {
		return err
	}
	cameras, err := camera.NewService(ctx, a.Feeds, a.config.CamerasURL, a.RateLimiter, a.Logger)
	if err != nil {
		return err
	}
	a.Routes = routing.NewService(a.Regions, routing.Dependencies{
		Closures: closures,
		Cameras:  cameras,
		Hazards:  a.Hazards,
		Weather:  a.WeatherProvider,
		Clock:    a.Clock,
		Logger:   a.Logger,
	})
	a.Trips = trip.NewService(a.DB, a.Routes, a.Hub, a.Clock)
	a.workers = append(a.workers, a.Routes.Run)
	a.Jobs.Schedule(trip.ExpiryJob, time.Hour, a.Trips.ExpireTrips)

	a.handlers.RouteHandler = httpapi.RouteHandler{Routes: a.Routes}
	a.handlers.TripHandler = httpapi.TripHandler{Trips: a.Trips}
	a.handlers.CameraHandler = httpapi.CameraHandler{Cameras: cameras}
	return nil
}
