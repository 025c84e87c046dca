package app

import (
	"context"

	"porchlight.app/server/internal/evacuation"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/shelter"
)

// HazardServices covers the storm and shelter feeds and the evacuation zones.
type HazardServices struct {
	Feeds           *feed.Registry
	Hazards         *hazard.Service
	Shelters        *shelter.Service
	EvacuationZones *evacuation.Service
}

func (a *App) wireHazards(ctx context.Context) (err error) {
	a.Feeds = feed.NewRegistry(a.DB, a.Jobs, feed.NewClient(a.config.PublicURL), a.Clock, a.Logger)
	if a.Hazards, err = hazard.NewService(ctx, a.Feeds, a.Jobs, a.config.StormAlertsURL, a.config.StormCyclonesURL); err != nil {
		return err
	}
	if a.Shelters, err = shelter.NewService(ctx, a.Feeds, a.config.SheltersURL); err != nil {
		return err
	}
	if a.EvacuationZones, err = evacuation.NewService(ctx, a.DB, a.Clock, a.Logger); err != nil {
		return err
	}
	a.workers = append(a.workers, a.Feeds.Run, a.EvacuationZones.Run)
	return nil
}
