package plannedtrip

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) listTrips(ctx context.Context, userID uuid.UUID) (trips []PlannedTrip, err error) {
	err = s.db.WithContext(ctx).Where("user_id = ?", userID).Order("depart_at, id").Find(&trips).Error
	return trips, err
}

func (s store) countOtherTrips(ctx context.Context, trip PlannedTrip) (tripCount int64, err error) {
	err = s.db.WithContext(ctx).Model(&PlannedTrip{}).Where("user_id = ? AND id <> ?", trip.UserID, trip.ID).Count(&tripCount).Error
	return tripCount, err
}

func (s store) saveTrip(ctx context.Context, trip PlannedTrip) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&trip).Error
}

func (s store) deleteTrip(ctx context.Context, userID, tripID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&PlannedTrip{}, "user_id = ? AND id = ?", userID, tripID).Error
}

func (s store) deleteDepartedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&PlannedTrip{}, "depart_at < ?", cutoff).Error
}
