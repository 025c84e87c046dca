package app

import (
	"context"

	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/risk"
)

// RegionServices covers imported regions, place search and scores.
type RegionServices struct {
	RegionStore *region.Store
	Regions     *region.Registry
	Geocoding   *geocoding.Service
	Risk        *risk.Service
}

func (a *App) wireRegions(ctx context.Context) error {
	a.RegionStore = region.NewStore(a.DB)
	a.Regions = region.NewRegistry(a.RegionStore, a.Clock, a.Logger)
	a.Geocoding = geocoding.NewService(a.Regions.ListPlaceIndexes)
	a.Risk = risk.NewService(a.Regions, a.Hazards)

	a.handlers.GeocodingHandler = httpapi.GeocodingHandler{Geocoding: a.Geocoding}
	a.handlers.ScoreHandler = httpapi.ScoreHandler{Risk: a.Risk, Geocoding: a.Geocoding, Clock: a.Clock}
	a.handlers.ThreatReportHandler = httpapi.ThreatReportHandler{Scores: &a.handlers.ScoreHandler}
	a.workers = append(a.workers, a.Regions.Run)
	return a.Regions.Refresh(ctx)
}
