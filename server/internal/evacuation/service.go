// Package evacuation imports hurricane evacuation zones and finds the zone of a position.
package evacuation

import (
	"context"
	"log/slog"
	"slices"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"porchlight.app/server/internal/area"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geo"
)

const reloadInterval = 15 * time.Second

// Service answers from memory, without I/O.
type Service struct {
	db     *database.DB
	clock  clockwork.Clock
	logger *slog.Logger

	loadMutex sync.Mutex
	current   atomic.Pointer[zoneIndex]
}

type zoneIndex struct {
	version      int64
	names        area.Index[string]
	sourceBounds []orb.Bound
}

// NewService loads the imported zones.
func NewService(ctx context.Context, db *database.DB, clock clockwork.Clock, logger *slog.Logger) (*Service, error) {
	service := &Service{db: db, clock: clock, logger: logger}
	service.current.Store(&zoneIndex{})
	return service, service.LoadZones(ctx)
}

// FindZone returns the name of the zone around point, or "". Where zones are cumulative, with C
// containing A and B, it returns the one that is evacuated first.
func (s *Service) FindZone(point geo.Point) string {
	names := s.current.Load().names.FindContaining(point)
	if len(names) == 0 {
		return ""
	}
	return slices.MinFunc(names, compareZoneNames)
}

// IsCovered reports whether point lies within the extent of an imported source. Elsewhere, an
// empty result of FindZone means "unknown".
func (s *Service) IsCovered(point geo.Point) bool {
	return slices.ContainsFunc(s.current.Load().sourceBounds, func(bound orb.Bound) bool {
		return bound.Contains(orb.Point{point.Lng, point.Lat})
	})
}

// Run loads later imports until ctx is canceled.
func (s *Service) Run(ctx context.Context) error {
	ticker := s.clock.NewTicker(reloadInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
		}
		if err := s.LoadZones(ctx); err != nil && ctx.Err() == nil {
			s.logger.ErrorContext(ctx, "load evacuation zones", "error", err)
		}
	}
}

// LoadZones rebuilds the index if an import has finished since the last call.
func (s *Service) LoadZones(ctx context.Context) error {
	s.loadMutex.Lock()
	defer s.loadMutex.Unlock()
	version, err := getVersion(ctx, s.db)
	if err != nil || version == s.current.Load().version {
		return err
	}
	rows, err := listZoneRows(ctx, s.db)
	if err != nil {
		return err
	}
	index := &zoneIndex{version: version}
	for _, sourceRows := range lo.GroupBy(rows, func(row zoneRow) string { return row.Source }) {
		bound := sourceRows[0].Polygons.Bound()
		for _, row := range sourceRows {
			index.names.Insert(row.Polygons, row.Name)
			bound = bound.Union(row.Polygons.Bound())
		}
		index.sourceBounds = append(index.sourceBounds, bound)
	}
	s.current.Store(index)
	return nil
}

func compareZoneNames(first, second string) int {
	firstNumber, firstErr := strconv.Atoi(first)
	secondNumber, secondErr := strconv.Atoi(second)
	if firstErr == nil && secondErr == nil {
		return firstNumber - secondNumber
	}
	return strings.Compare(first, second)
}
