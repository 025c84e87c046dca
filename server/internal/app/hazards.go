package app

import (
	"context"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/shelter"
)

// HazardServices covers the storm and shelter feeds.
type HazardServices struct {
	Feeds    *feed.Registry
	Hazards  *hazard.Service
	Shelters *shelter.Service
}

func (a *App) wireHazards(ctx context.Context) (err error) {
	a.Feeds = feed.NewRegistry(a.DB, a.Jobs, feed.NewClient(a.config.PublicURL), a.Clock, a.Logger)
	a.workers = append(a.workers, a.Feeds.Run)
	if a.Hazards, err = hazard.NewService(ctx, a.Feeds, a.Jobs, a.config.StormAlertsURL, a.config.StormCyclonesURL); err != nil {
		return err
	}
	a.Shelters, err = shelter.NewService(ctx, a.Feeds, a.config.SheltersURL)
	return err
}
