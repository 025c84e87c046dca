package place

import (
	"context"

	"github.com/google/uuid"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) listVisiblePlaces(ctx context.Context, viewerID uuid.UUID, memberIDs []uuid.UUID) ([]Place, error) {
	var places []Place
	err := s.db.WithContext(ctx).Raw(`
		SELECT places.*, circle_id
		FROM places LEFT JOIN memberships ON user_id = owner_id AND is_shared
		WHERE owner_id IN ? AND (is_shared OR owner_id = ?)
		ORDER BY lower(name), id`,
		memberIDs, viewerID).Scan(&places).Error
	return places, err
}

func (s store) countOtherPlaces(ctx context.Context, place Place) (count int64, err error) {
	err = s.db.WithContext(ctx).Table("places").Where("owner_id = ? AND id <> ?", place.OwnerID, place.ID).Count(&count).Error
	return count, err
}

func (s store) upsertPlace(ctx context.Context, place Place) error {
	result := s.db.WithContext(ctx).Exec(`
		INSERT INTO places (id, owner_id, is_shared, name, lat, lng, radius_m) VALUES (?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (id) DO UPDATE
		SET (is_shared, name, lat, lng, radius_m) = (excluded.is_shared, excluded.name, excluded.lat, excluded.lng, excluded.radius_m)
		WHERE places.owner_id = excluded.owner_id`,
		place.ID, place.OwnerID, place.IsShared, place.Name, place.Lat, place.Lng, place.RadiusM)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrNotOwner.WithDetail("place %s has another owner", place.ID)
	}
	return result.Error
}

func (s store) deletePlace(ctx context.Context, ownerID, placeID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM places WHERE id = ? AND owner_id = ?", placeID, ownerID).Error
}

func (s store) unsharePlaces(ctx context.Context, ownerID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("UPDATE places SET is_shared = false WHERE owner_id = ?", ownerID).Error
}
