package app

import "context"

// PlaceServices covers Spots and the alerts about arrivals, departures and batteries.
type PlaceServices struct{}

func (a *App) wirePlaces(context.Context) error {
	return nil
}
