package app

import "context"

// SOSServices covers SOS events and check-ins.
type SOSServices struct{}

func (a *App) wireSOS(context.Context) error {
	return nil
}
