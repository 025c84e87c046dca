package region

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/timezone"
)

// This leaves most of a minute after an import for loading it.
const refreshInterval = 10 * time.Second

// Registry holds the regions that this replica has loaded.
type Registry struct {
	store   *Store
	clock   clockwork.Clock
	logger  *slog.Logger
	regions atomic.Pointer[[]*Region]

	refreshMutex sync.Mutex // Also guards listeners.
	listeners    []func([]*Region)
}

// NewRegistry returns a Registry that is empty until Refresh.
func NewRegistry(store *Store, clock clockwork.Clock, logger *slog.Logger) *Registry {
	registry := &Registry{store: store, clock: clock, logger: logger}
	registry.regions.Store(&[]*Region{})
	return registry
}

// ListRegions returns the loaded regions by name. The caller must not modify them.
func (r *Registry) ListRegions() []*Region {
	return *r.regions.Load()
}

// ListPlaceIndexes returns the place index of each region that has roads.
func (r *Registry) ListPlaceIndexes() []*geocoding.Index {
	return lo.FilterMap(r.ListRegions(), func(region *Region, _ int) (*geocoding.Index, bool) {
		return region.Places, region.Places != nil
	})
}

// AddListener calls listener with all regions now and after each change, never concurrently.
func (r *Registry) AddListener(listener func(regions []*Region)) {
	r.refreshMutex.Lock()
	defer r.refreshMutex.Unlock()
	r.listeners = append(r.listeners, listener)
	listener(r.ListRegions())
}

// Run refreshes periodically until ctx is canceled. After a failure the loaded regions stay in use.
func (r *Registry) Run(ctx context.Context) error {
	ticker := r.clock.NewTicker(refreshInterval)
	defer ticker.Stop()
	for {
		if err := r.Refresh(ctx); err != nil && ctx.Err() == nil {
			r.logger.Error("refresh regions", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
		}
	}
}

// Refresh loads whatever was imported since the last call and swaps it in.
func (r *Registry) Refresh(ctx context.Context) error {
	r.refreshMutex.Lock()
	defer r.refreshMutex.Unlock()
	var regions []*Region
	err := r.store.runInSnapshot(ctx, func(ctx context.Context) error {
		rows, err := r.store.listRegions(ctx)
		if err != nil {
			return err
		}
		for _, row := range rows {
			region, err := r.loadRegion(ctx, row)
			if err != nil {
				return fmt.Errorf("load region %q: %w", row.Name, err)
			}
			regions = append(regions, region)
		}
		return nil
	})
	if err != nil || slices.Equal(regions, r.ListRegions()) {
		return err
	}
	r.regions.Store(&regions)
	for _, listener := range r.listeners {
		listener(regions)
	}
	r.logger.Info("loaded regions", "names", lo.Map(regions, func(region *Region, _ int) string { return region.Name }))
	return nil
}

func (r *Registry) loadRegion(ctx context.Context, row regionRow) (*Region, error) {
	previous := lo.FindOrElse(r.ListRegions(), &Region{}, func(region *Region) bool { return region.source.ID == row.ID })
	if previous.source == row {
		return previous, nil
	}
	timeZone, err := timezone.Load(row.TimeZone)
	if err != nil {
		return nil, err
	}
	region := *previous
	region.source, region.Identity = row, Identity{Name: row.Name, TimeZone: timeZone}

	if row.RoadsVersion != previous.source.RoadsVersion {
		network, entries, err := r.store.loadRoads(ctx, row.ID)
		if err != nil {
			return nil, err
		}
		region.Roads, region.Places = network, geocoding.NewIndex(network.Ways, entries)
	}
	if row.CrimeVersion != previous.source.CrimeVersion || row.TimeZone != previous.source.TimeZone {
		incidents, err := r.store.loadIncidents(ctx, row.ID)
		if err != nil {
			return nil, err
		}
		region.Crime = crime.NewIndex(incidents, timeZone)
	}
	region.Bounds = computeBounds(&region)
	return &region, nil
}

func computeBounds(region *Region) geo.Bounds {
	if region.Roads == nil {
		return region.Crime.Bounds
	}
	bounds := geo.NewBounds()
	for _, way := range region.Roads.Ways {
		bounds = bounds.Extend(way.Points...)
	}
	return bounds
}
