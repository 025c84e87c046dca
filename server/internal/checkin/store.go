package checkin

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) insertIfAbsent(ctx context.Context, checkIn CheckIn) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&checkIn).Error
}

func (s store) lockCheckIn(ctx context.Context, userID, id uuid.UUID) (checkIn CheckIn, err error) {
	err = s.db.WithContext(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&checkIn, "id = ? AND user_id = ?", id, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return CheckIn{}, ErrNotFound.WithDetail("the caller has no check-in with id %s", id)
	}
	return checkIn, err
}

func (s store) updateCheckIn(ctx context.Context, checkIn CheckIn) error {
	return s.db.WithContext(ctx).Where("id = ?", checkIn.ID).Select("state", "deadline_at").Updates(&checkIn).Error
}

func (s store) listPending(ctx context.Context, userID uuid.UUID) (checkIns []CheckIn, err error) {
	err = s.db.WithContext(ctx).Where("state = 'pending' AND user_id = ?", userID).Order("deadline_at").Find(&checkIns).Error
	return checkIns, err
}

func (s store) listOverdue(ctx context.Context, now time.Time) (checkIns []CheckIn, err error) {
	err = s.db.WithContext(ctx).Where("state = 'pending' AND deadline_at <= ?", now).Order("deadline_at").Find(&checkIns).Error
	return checkIns, err
}

func (s store) deleteEndedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&CheckIn{}, "state <> 'pending' AND deadline_at < ?", cutoff).Error
}
