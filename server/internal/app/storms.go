package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/safetycheck"
	"porchlight.app/server/internal/storm"
)

// StormServices covers what the hazards mean for each user.
type StormServices struct {
	Storms       *storm.Service
	SafetyChecks *safetycheck.Service
}

func (a *App) wireStorms(context.Context) error {
	a.Storms = &storm.Service{
		Hazards:   a.Hazards,
		Shelters:  a.Shelters,
		Zones:     a.EvacuationZones,
		Locations: a.Locations,
		Routes:    a.Routes,
		Clock:     a.Clock,
	}
	a.SafetyChecks = safetycheck.NewService(a.DB, a.Circles, a.Notifications, a.Hub, a.Clock)

	notifier := &storm.Notifier{
		DB:            a.DB,
		Hazards:       a.Hazards,
		Locations:     a.Locations,
		Sharing:       a.Sharing,
		Notifications: a.Notifications,
		Hub:           a.Hub,
		Clock:         a.Clock,
	}
	a.Hazards.AddRefreshListener(notifier.NotifyAllUsers)
	a.Locations.AddListener("storms", time.Second, notifier.NotifyMovedUsers)

	a.handlers.StormHandler = httpapi.StormHandler{Storms: a.Storms}
	a.handlers.SafetyCheckHandler = httpapi.SafetyCheckHandler{SafetyChecks: a.SafetyChecks}
	return nil
}
