package alertsetting

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type muteRow struct {
	UserID   uuid.UUID
	Kind     Kind
	PlaceID  *uuid.UUID
	MemberID *uuid.UUID
}

type store struct{ db *database.DB }

func (s store) listMutes(ctx context.Context, userIDs []uuid.UUID) ([]Mute, error) {
	var mutes []Mute
	err := s.db.WithContext(ctx).Raw(
		"SELECT user_id, kind, target_id FROM alert_mutes WHERE user_id = ANY(?::uuid[]) ORDER BY kind, target_id",
		database.NewUUIDArray(userIDs)).Scan(&mutes).Error
	return mutes, err
}

func (s store) insertMute(ctx context.Context, row muteRow) error {
	return s.db.WithContext(ctx).Table("alert_mutes").Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
}

func (s store) deleteMute(ctx context.Context, mute Mute) error {
	return s.db.WithContext(ctx).Exec(
		"DELETE FROM alert_mutes WHERE user_id = ? AND kind = ? AND target_id = ?",
		mute.UserID, mute.Kind, mute.TargetID).Error
}
