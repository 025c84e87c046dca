package evacuation

import (
	"context"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
)

const (
	tableName       = "evacuation_zones"
	insertBatchSize = 100
)

// Zone is a static boundary. It is not an evacuation order.
type Zone struct {
	Name     string
	Polygons orb.MultiPolygon `gorm:"serializer:json"`
}

type zoneRow struct {
	Source string
	Zone
}

// ReplaceZones replaces the zones of source in one transaction.
func ReplaceZones(ctx context.Context, db *database.DB, source string, zones []Zone) error {
	rows := lo.Map(zones, func(zone Zone, _ int) zoneRow { return zoneRow{Source: source, Zone: zone} })
	return db.RunInTransaction(ctx, func(ctx context.Context) error {
		// Without the lock, two imports of one source would both keep their rows. Reads continue.
		if err := db.WithContext(ctx).Exec("LOCK evacuation_zones IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		if err := db.WithContext(ctx).Exec("DELETE FROM evacuation_zones WHERE lower(source) = lower(?)", source).Error; err != nil {
			return err
		}
		return db.WithContext(ctx).Table(tableName).CreateInBatches(rows, insertBatchSize).Error
	})
}

func listZoneRows(ctx context.Context, db *database.DB) (rows []zoneRow, err error) {
	err = db.WithContext(ctx).Table(tableName).Find(&rows).Error
	return rows, err
}

// getVersion changes with every import, since each one gives its source new IDs.
func getVersion(ctx context.Context, db *database.DB) (version int64, err error) {
	err = db.WithContext(ctx).Raw(`
		SELECT coalesce(sum(max_id), 0)::bigint FROM (SELECT max(id) AS max_id FROM evacuation_zones GROUP BY source) AS sources`).
		Scan(&version).Error
	return version, err
}
