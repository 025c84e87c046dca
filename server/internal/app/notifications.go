package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/notification"
)

// NotificationServices covers the delivery of pushes and alert emails.
type NotificationServices struct {
	Notifications *notification.Service
}

func (a *App) wireNotifications(context.Context) error {
	a.Notifications = notification.NewService(notification.Dependencies{
		DB:         a.DB,
		Hub:        a.Hub,
		Jobs:       a.Jobs,
		PushSender: a.PushSender,
		MailSender: a.MailSender,
		Clock:      a.Clock,
		Logger:     a.Logger,
	})
	a.workers = append(a.workers, a.Notifications.Run)
	a.Jobs.Schedule("notification:delete-expired", time.Hour, a.Notifications.DeleteExpired)
	a.handlers.NotificationHandler = httpapi.NotificationHandler{Notifications: a.Notifications}
	return nil
}
