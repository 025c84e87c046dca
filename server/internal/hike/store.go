package hike

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) listSummaries(ctx context.Context, userID uuid.UUID) (hikes []Hike, err error) {
	err = s.db.WithContext(ctx).Omit("points").Where("user_id = ?", userID).Order("started_at DESC").Find(&hikes).Error
	return hikes, err
}

func (s store) getHike(ctx context.Context, userID, id uuid.UUID) (hike Hike, err error) {
	err = s.db.WithContext(ctx).Take(&hike, "user_id = ? AND id = ?", userID, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Hike{}, ErrNotFound.WithDetail("the caller has no hike with id %s", id)
	}
	return hike, err
}

func (s store) countOtherHikes(ctx context.Context, userID, id uuid.UUID) (hikeCount int64, err error) {
	err = s.db.WithContext(ctx).Model(&Hike{}).Where("user_id = ? AND id <> ?", userID, id).Count(&hikeCount).Error
	return hikeCount, err
}

func (s store) insertIfAbsent(ctx context.Context, hike Hike) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&hike).Error
}

func (s store) deleteHike(ctx context.Context, userID, id uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&Hike{}, "user_id = ? AND id = ?", userID, id).Error
}
