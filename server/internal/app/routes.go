package app

import "context"

// RouteServices covers routes, trips, closures and cameras.
type RouteServices struct{}

func (a *App) wireRoutes(context.Context) error {
	return nil
}
