package app

import "context"

// LocationServices covers pings and their authorization.
type LocationServices struct{}

func (a *App) wireLocations(context.Context) error {
	return nil
}
