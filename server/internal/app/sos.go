package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/checkin"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/sos"
)

// SOSServices covers SOS events and check-ins.
type SOSServices struct {
	SOS      *sos.Service
	CheckIns *checkin.Service
}

func (a *App) wireSOS(context.Context) error {
	a.SOS = sos.NewService(sos.Dependencies{
		DB:            a.DB,
		Hub:           a.Hub,
		Circles:       a.Circles,
		Sharing:       a.Sharing,
		Locations:     a.Locations,
		Geocoding:     a.Geocoding,
		Notifications: a.Notifications,
		Clock:         a.Clock,
		Logger:        a.Logger,
		PublicURL:     a.config.PublicURL,
		EncodeEvent:   func(event sos.Event) any { return httpapi.ToSosEvent(event) },
	})
	a.CheckIns = checkin.NewService(a.DB, a.SOS, a.Hub, a.Clock)

	a.Circles.AddLeaveListener(a.SOS.RemoveMember)
	a.Jobs.Schedule("checkin:raise-overdue", time.Second, a.CheckIns.RaiseOverdue)
	a.Jobs.Schedule("checkin:delete-expired", time.Hour, a.CheckIns.DeleteExpired)
	a.Jobs.Schedule("sos:repeat-alerts", time.Second, a.SOS.RepeatAlerts)
	a.Jobs.Schedule("sos:expire-deliveries", time.Second, a.SOS.ExpireDeliveries)
	a.Jobs.Schedule("sos:delete-expired", time.Hour, a.SOS.DeleteExpired)

	a.handlers.SOSHandler = httpapi.SOSHandler{SOS: a.SOS, Clock: a.Clock}
	a.handlers.CheckInHandler = httpapi.CheckInHandler{CheckIns: a.CheckIns, Clock: a.Clock}
	a.handlers.FrameHandlers["sos:ack"] = a.handlers.HandleAckFrame
	return nil
}
