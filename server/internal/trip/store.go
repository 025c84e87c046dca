package trip

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) lockTrips(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "trips:"+userID.String()).Error
}

// findTrip returns nil if no trip meets condition.
func (s store) findTrip(ctx context.Context, condition string, arguments ...any) (*Trip, error) {
	var trip Trip
	result := s.db.WithContext(ctx).Where(condition, arguments...).Limit(1).Find(&trip)
	if result.RowsAffected == 0 || result.Error != nil {
		return nil, result.Error
	}
	// Alphabetical order is also the order Fastest, Safe, Safest.
	return &trip, s.db.WithContext(ctx).Where("trip_id = ?", trip.ID).Order("kind").Find(&trip.Routes).Error
}

func (s store) getTrip(ctx context.Context, userID, tripID uuid.UUID) (Trip, error) {
	trip, err := s.findTrip(ctx, "user_id = ? AND id = ?", userID, tripID)
	if err != nil {
		return Trip{}, err
	}
	if trip == nil {
		return Trip{}, ErrNotFound.WithDetail("the caller has no trip with id %s", tripID)
	}
	return *trip, nil
}

func (s store) insertTrip(ctx context.Context, trip Trip) error {
	err := s.db.WithContext(ctx).Create(&trip).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrNotFound.WithDetail("id %s is not available to the caller", trip.ID)
	}
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Create(&trip.Routes).Error
}

func (s store) replaceRoutes(ctx context.Context, trip Trip) error {
	update := s.db.WithContext(ctx).Where("state = ?", Active).Select("active_route_id", "sources", "planned_at").Updates(&trip)
	if update.Error != nil {
		return update.Error
	}
	if update.RowsAffected == 0 {
		return ErrEnded.WithDetail("trip %s is not active", trip.ID)
	}
	if err := s.db.WithContext(ctx).Delete(&Route{}, "trip_id = ?", trip.ID).Error; err != nil {
		return err
	}
	return s.db.WithContext(ctx).Create(&trip.Routes).Error
}

// endTrips ends the active trips that meet condition.
func (s store) endTrips(ctx context.Context, condition string, arguments ...any) error {
	return s.db.WithContext(ctx).Model(&Trip{}).Where("state = ?", Active).Where(condition, arguments...).Update("state", Ended).Error
}

func (s store) deleteOldestEndedTrips(ctx context.Context, userID uuid.UUID, keptCount int) error {
	oldestIDs := s.db.WithContext(ctx).Model(&Trip{}).Select("id").
		Where("user_id = ? AND state = ?", userID, Ended).Order("started_at DESC").Offset(keptCount)
	return s.db.WithContext(ctx).Delete(&Trip{}, "id IN (?)", oldestIDs).Error
}

func (s store) deleteTripsStartedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&Trip{}, "started_at < ?", cutoff).Error
}
