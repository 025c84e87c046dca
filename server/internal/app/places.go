package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/alertsetting"
	"porchlight.app/server/internal/doorbell"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/memberalert"
	"porchlight.app/server/internal/place"
)

// PlaceServices covers Spots, doorbells and the alerts about arrivals, departures and batteries.
type PlaceServices struct {
	Places        *place.Service
	AlertSettings *alertsetting.Service
	MemberAlerts  *memberalert.Notifier
	Doorbells     *doorbell.Service
}

func (a *App) wirePlaces(context.Context) error {
	a.Places = place.NewService(a.DB, a.Circles)
	a.AlertSettings = alertsetting.NewService(a.DB, a.Circles, a.Places, a.Hub)
	a.MemberAlerts = &memberalert.Notifier{
		DB:            a.DB,
		Sharing:       a.Sharing,
		Settings:      a.AlertSettings,
		Notifications: a.Notifications,
		Clock:         a.Clock,
	}
	a.Doorbells = doorbell.NewService(doorbell.Dependencies{
		Provider:      a.DoorbellProvider,
		DB:            a.DB,
		Circles:       a.Circles,
		Locations:     a.Locations,
		Sharing:       a.Sharing,
		Routes:        a.Routes,
		Settings:      a.AlertSettings,
		Notifications: a.Notifications,
		RateLimiter:   a.RateLimiter,
		Hub:           a.Hub,
		Clock:         a.Clock,
		Logger:        a.Logger,
	})

	a.Accounts.AddDeletionListener(a.Doorbells.UnlinkDoorbell)
	a.Circles.AddLeaveListener(a.Places.UnsharePlaces)
	a.Locations.AddListener("member-alerts", time.Second, a.MemberAlerts.NotifyViewers)
	a.Jobs.Schedule("expire-doorbell-rings", time.Hour, a.Doorbells.DeleteExpiredRings)

	a.handlers.PlaceHandler = httpapi.PlaceHandler{Places: a.Places, Geocoding: a.Geocoding}
	a.handlers.AlertSettingHandler = httpapi.AlertSettingHandler{AlertSettings: a.AlertSettings}
	a.handlers.DoorbellHandler = httpapi.DoorbellHandler{Doorbells: a.Doorbells}
	return nil
}
