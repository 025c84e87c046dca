package app

import "context"

// NotificationServices covers the delivery of pushes and alert emails.
type NotificationServices struct{}

func (a *App) wireNotifications(context.Context) error {
	return nil
}
