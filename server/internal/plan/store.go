package plan

import (
	"context"

	"github.com/google/uuid"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) getEntitlement(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	entitlement := Entitlement{Tier: Free, CirclePlan: NoCirclePlan}
	err := s.db.WithContext(ctx).Table("users").
		Select("users.tier, COALESCE(circles.plan_type, ?) AS circle_plan", NoCirclePlan).
		Joins("LEFT JOIN memberships ON memberships.user_id = users.id").
		Joins("LEFT JOIN circles ON circles.id = memberships.circle_id").
		Where("users.id = ?", userID).
		Find(&entitlement).Error
	return entitlement, err
}

func (s store) updateTier(ctx context.Context, userID uuid.UUID, tier Tier) error {
	return s.db.WithContext(ctx).Table("users").Where("id = ?", userID).Update("tier", tier).Error
}

// updateCirclePlan returns the members of the updated circle, or none if userID has no circle.
func (s store) updateCirclePlan(ctx context.Context, userID uuid.UUID, circlePlan CirclePlan) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		WITH updated AS (
			UPDATE circles SET plan_type = ?
			WHERE id = (SELECT circle_id FROM memberships WHERE user_id = ?)
			RETURNING id
		)
		SELECT user_id FROM memberships JOIN updated ON updated.id = circle_id`,
		circlePlan, userID).Scan(&memberIDs).Error
	return memberIDs, err
}
