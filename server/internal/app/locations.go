package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/sharing"
)

// Under load, the frames of this interval share one authorization query.
const pingFrameInterval = 20 * time.Millisecond

// LocationServices covers pings and their authorization.
type LocationServices struct {
	Sharing   *sharing.Service
	Locations *location.Service
}

func (a *App) wireLocations(context.Context) error {
	a.Sharing = sharing.NewService(a.DB, a.Circles, a.Hub, a.Clock, a.Logger)
	a.Locations = location.NewService(a.DB, a.Sharing, a.Clock, a.Logger)
	a.Notifications.SetLocationAuthorizer(a.Sharing.CanViewLocation)
	a.Hub.SetLocationObserver(a.Sharing.RecordFrame)

	a.handlers.SharingHandler = httpapi.SharingHandler{Sharing: a.Sharing}
	a.handlers.LocationHandler = httpapi.LocationHandler{
		Locations: a.Locations,
		Risk:      a.Risk,
		Geocoding: a.Geocoding,
		Hub:       a.Hub,
		Clock:     a.Clock,
	}

	a.Locations.AddListener("ping-frames", pingFrameInterval, a.handlers.PublishPingUpdates)
	a.workers = append(a.workers, a.Locations.RunListeners, a.Sharing.RunFrameLog)
	a.Jobs.Schedule("expire-pings", time.Hour, a.Locations.DeleteExpiredPings)
	a.Jobs.Schedule("expire-access-log", 24*time.Hour, a.Sharing.DeleteExpiredLogEntries)
	return nil
}
