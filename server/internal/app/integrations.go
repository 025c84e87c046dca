package app

import "context"

// IntegrationServices covers flights, doorbells and cars.
type IntegrationServices struct{}

func (a *App) wireIntegrations(context.Context) error {
	return nil
}
