package app

import "context"

// RegionServices covers imported regions, place search and scores.
type RegionServices struct{}

func (a *App) wireRegions(context.Context) error {
	return nil
}
