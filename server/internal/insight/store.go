package insight

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

const profileBatchSize = 500

type profile struct {
	UserID    uuid.UUID       `gorm:"primaryKey"`
	TimeZone  string          // Of the minutes in Places.
	Places    []FrequentPlace `gorm:"serializer:json"`
	LearnedAt time.Time
}

func (profile) TableName() string { return "insight_profiles" }

type store struct{ db *database.DB }

func (s store) getProfile(ctx context.Context, userID uuid.UUID) (stored profile, err error) {
	err = s.db.WithContext(ctx).Take(&stored, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return profile{}, ErrDisabled.WithDetail("user %s has not opted in", userID)
	}
	return stored, err
}

func (s store) upsertProfile(ctx context.Context, learned profile) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&learned).Error
}

// updateProfile never inserts, so it cannot undo a concurrent opt-out.
func (s store) updateProfile(ctx context.Context, learned profile) error {
	return s.db.WithContext(ctx).Where("user_id = ?", learned.UserID).Select("time_zone", "places", "learned_at").Updates(&learned).Error
}

func (s store) deleteProfile(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&profile{}, "user_id = ?", userID).Error
}

// forEachProfile calls process for each profile learned by learnedBy. One user's error skips no other.
func (s store) forEachProfile(ctx context.Context, learnedBy time.Time, process func(context.Context, profile) error) error {
	var profiles []profile
	var processErr error
	err := s.db.WithContext(ctx).Where("learned_at <= ?", learnedBy).FindInBatches(&profiles, profileBatchSize, func(*gorm.DB, int) error {
		for _, stored := range profiles {
			if err := process(ctx, stored); err != nil {
				processErr = err
			}
		}
		return nil
	}).Error
	return errors.Join(err, processErr)
}
