package region

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/road"
)

const (
	rowBatchSize      = 2_000 // One statement takes 65,535 parameters at most.
	incidentBatchSize = 50_000
)

// Store keeps regions in PostgreSQL.
type Store struct{ db *database.DB }

// NewStore returns a Store on db.
func NewStore(db *database.DB) *Store {
	return &Store{db: db}
}

// ReplaceRoads replaces the region's roads and places in one transaction, creating the region if
// it is new.
func (s *Store) ReplaceRoads(ctx context.Context, identity Identity, network road.Network, entries []geocoding.Entry) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		regionID, err := s.beginImport(ctx, identity, "roads_version", "road_ways", "road_nodes", "road_restrictions", "geocoding_entries")
		if err != nil {
			return err
		}
		encoded := encodeNetwork(regionID, network)
		entryRows := lo.Map(entries, func(entry geocoding.Entry, index int) geocodingEntry {
			return geocodingEntry{Key: rowKey{regionID, index}, Entry: entry}
		})
		for _, rows := range []any{encoded.ways, encoded.nodes, encoded.restrictions, entryRows} {
			if err := s.db.WithContext(ctx).CreateInBatches(rows, rowBatchSize).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

// ReplaceIncidents replaces the region's incidents in one transaction, creating the region if it
// is new.
func (s *Store) ReplaceIncidents(ctx context.Context, identity Identity, incidents []crime.Incident) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		regionID, err := s.beginImport(ctx, identity, "crime_version", "incidents")
		if err != nil {
			return err
		}
		for batch := range slices.Chunk(incidents, incidentBatchSize) {
			if err := s.insertIncidents(ctx, regionID, batch); err != nil {
				return err
			}
		}
		return nil
	})
}

// ListNames returns the names of the stored regions, sorted.
func (s *Store) ListNames(ctx context.Context) ([]string, error) {
	rows, err := s.listRegions(ctx)
	return lo.Map(rows, func(row regionRow, _ int) string { return row.Name }), err
}

// DeleteRegion removes the region called name with all its data.
func (s *Store) DeleteRegion(ctx context.Context, name string) error {
	result := s.db.WithContext(ctx).Exec("DELETE FROM regions WHERE name = ?", normalizeName(name))
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("no region has the name %q", name)
	}
	return result.Error
}

// beginImport sets a new version and empties tables. The upsert locks the region's row, so
// concurrent imports of one region run in turn.
func (s *Store) beginImport(ctx context.Context, identity Identity, versionColumn string, tables ...string) (regionID int, err error) {
	err = s.db.WithContext(ctx).Raw(fmt.Sprintf(`
		INSERT INTO regions (name, time_zone, %[1]s) VALUES (?, ?, gen_random_uuid())
		ON CONFLICT (name) DO UPDATE SET time_zone = excluded.time_zone, %[1]s = excluded.%[1]s
		RETURNING id`, versionColumn), identity.Name, identity.TimeZone.String()).Scan(&regionID).Error
	if err != nil {
		return 0, err
	}
	for _, table := range tables {
		if err := s.db.WithContext(ctx).Exec("DELETE FROM "+table+" WHERE region_id = ?", regionID).Error; err != nil {
			return 0, err
		}
	}
	return regionID, nil
}

func (s *Store) insertIncidents(ctx context.Context, regionID int, incidents []crime.Incident) error {
	var times []time.Time
	var types []string
	var lats, lngs []float64
	for _, incident := range incidents {
		times, types = append(times, incident.OccurredAt), append(types, incident.Type)
		lats, lngs = append(lats, incident.Lat), append(lngs, incident.Lng)
	}
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO incidents (region_id, occurred_at, type, lat, lng)
		SELECT ?::integer, * FROM unnest(?::timestamptz[], ?::text[], ?::float8[], ?::float8[])`,
		regionID, database.NewArray(times), database.NewArray(types), database.NewArray(lats), database.NewArray(lngs)).Error
}

// runInSnapshot hides imports that commit during operation, which would otherwise mix two versions.
func (s *Store) runInSnapshot(ctx context.Context, operation func(ctx context.Context) error) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.WithContext(ctx).Exec("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY").Error; err != nil {
			return err
		}
		return operation(ctx)
	})
}

func (s *Store) listRegions(ctx context.Context) (rows []regionRow, err error) {
	err = s.db.WithContext(ctx).Table("regions").Order("name").Find(&rows).Error
	return rows, err
}

func (s *Store) loadRoads(ctx context.Context, regionID int) (*road.Network, []geocoding.Entry, error) {
	var encoded networkRows
	var entryRows []geocodingEntry
	for _, rows := range []any{&encoded.ways, &encoded.nodes, &encoded.restrictions, &entryRows} {
		if err := s.db.WithContext(ctx).Where("region_id = ?", regionID).Order("row_index").Find(rows).Error; err != nil {
			return nil, nil, err
		}
	}
	network, err := decodeNetwork(encoded)
	return network, lo.Map(entryRows, func(row geocodingEntry, _ int) geocoding.Entry { return row.Entry }), err
}

// loadIncidents skips the incidents that are too old to affect crime.Index.
func (s *Store) loadIncidents(ctx context.Context, regionID int) (incidents []crime.Incident, err error) {
	err = s.db.WithContext(ctx).Raw(`
		SELECT occurred_at, type, lat, lng FROM incidents
		WHERE region_id = ?
		AND occurred_at > (SELECT max(occurred_at) FROM incidents WHERE region_id = ?) - make_interval(secs => ?)`,
		regionID, regionID, crime.CoverageWindow.Seconds()).Scan(&incidents).Error
	return incidents, err
}
