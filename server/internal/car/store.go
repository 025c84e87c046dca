package car

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

// findCar returns nil if userID has no car.
func (s store) findCar(ctx context.Context, userID uuid.UUID) (*Car, error) {
	var car Car
	if result := s.db.WithContext(ctx).Find(&car, "user_id = ?", userID); result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &car, nil
}

func (s store) insertCar(ctx context.Context, car *Car) error {
	err := s.db.WithContext(ctx).Create(car).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrAlreadyLinked.WithDetail("a concurrent request has linked a car")
	}
	return err
}

func (s store) updateState(ctx context.Context, car *Car) error {
	return s.selectLink(ctx, car).Select("state", "refreshed_at").Updates(car).Error
}

func (s store) deleteCar(ctx context.Context, car *Car) error {
	return s.selectLink(ctx, car).Delete(&Car{}).Error
}

// selectLink matches nothing if the user has linked another car during a provider call.
func (s store) selectLink(ctx context.Context, car *Car) *gorm.DB {
	return s.db.WithContext(ctx).Where("user_id = ? AND link_id = ?", car.UserID, car.LinkID)
}
