package app

import "context"

// StormServices covers what the hazards mean for each user.
type StormServices struct{}

func (a *App) wireStorms(context.Context) error {
	return nil
}
