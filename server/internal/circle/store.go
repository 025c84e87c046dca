package circle

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type membership struct {
	UserID   uuid.UUID
	CircleID uuid.UUID
	JoinedAt time.Time
}

type store struct{ db *database.DB }

// The lock on a circle's row serializes changes to its membership. NO KEY UPDATE still admits
// inserts that reference the circle.
var membershipLock = clause.Locking{Strength: "NO KEY UPDATE"}

func (s store) getCircleOfUser(ctx context.Context, userID uuid.UUID, clauses ...clause.Expression) (Circle, error) {
	query := s.db.WithContext(ctx).Clauses(clauses...).Where("id = (SELECT circle_id FROM memberships WHERE user_id = ?)", userID)
	circle, err := s.loadCircle(ctx, query)
	// The membership can end while the query waits for the lock.
	if errors.Is(err, gorm.ErrRecordNotFound) || (err == nil && !circle.HasMember(userID)) {
		return Circle{}, ErrNoCircle.WithDetail("user %s has no circle", userID)
	}
	return circle, err
}

func (s store) lockCircleOfUser(ctx context.Context, userID uuid.UUID) (Circle, error) {
	return s.getCircleOfUser(ctx, userID, membershipLock)
}

func (s store) lockCircleByInviteCode(ctx context.Context, inviteCode string) (Circle, error) {
	circle, err := s.loadCircle(ctx, s.db.WithContext(ctx).Clauses(membershipLock).Where("invite_code = ?", inviteCode))
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Circle{}, ErrUnknownInviteCode.WithDetail("no circle has inviteCode %q", inviteCode)
	}
	return circle, err
}

func (s store) loadCircle(ctx context.Context, query *gorm.DB) (Circle, error) {
	var circle Circle
	if err := query.Take(&circle).Error; err != nil {
		return Circle{}, err
	}
	err := s.db.WithContext(ctx).Table("memberships").
		Select("user_id, display_name, phone, avatar_id, joined_at").
		Joins("JOIN users ON users.id = memberships.user_id").
		Where("circle_id = ?", circle.ID).
		Order("join_order").
		Find(&circle.Members).Error
	return circle, err
}

func (s store) isInviteCodeUsed(ctx context.Context, inviteCode string) (bool, error) {
	var circleCount int64
	err := s.db.WithContext(ctx).Model(&Circle{}).Where("invite_code = ?", inviteCode).Count(&circleCount).Error
	return circleCount > 0, err
}

func (s store) insertCircle(ctx context.Context, circle Circle) error {
	return s.db.WithContext(ctx).Create(&circle).Error
}

func (s store) updateCircle(ctx context.Context, circle Circle) error {
	return s.db.WithContext(ctx).Select("name", "owner_id", "invite_code").Updates(&circle).Error
}

func (s store) deleteCircle(ctx context.Context, circleID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&Circle{}, "id = ?", circleID).Error
}

func (s store) insertMembership(ctx context.Context, row membership) error {
	err := s.db.WithContext(ctx).Create(&row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrAlreadyInCircle.WithDetail("user %s already has a circle", row.UserID)
	}
	return err
}

func (s store) deleteMembership(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&membership{}, "user_id = ?", userID).Error
}
