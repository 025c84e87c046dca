package app

import "context"

// HazardServices covers the storm and shelter feeds.
type HazardServices struct{}

func (a *App) wireHazards(context.Context) error {
	return nil
}
