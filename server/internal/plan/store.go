package plan

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
)

// Store changes plans without notifying phones, for commands that have no connection to Redis.
type Store struct{ db *database.DB }

// NewStore returns a Store.
func NewStore(db *database.DB) Store { return Store{db: db} }

// AssignPlan sets the plan of userID's circle for a Family plan, and userID's own tier otherwise.
// Free also ends the Family plan of a circle that userID owns. It returns the affected users.
func (s Store) AssignPlan(ctx context.Context, userID uuid.UUID, assigned Plan) ([]uuid.UUID, error) {
	if assigned.IsFamily() {
		return s.updateCirclePlan(ctx, userID, assigned.CirclePlan)
	}
	if err := s.updateTier(ctx, userID, assigned.Tier); err != nil || assigned.Tier != Free {
		return []uuid.UUID{userID}, err
	}
	memberIDs, err := s.clearOwnedCirclePlan(ctx, userID)
	return lo.Uniq(append(memberIDs, userID)), err
}

// GetEntitlement returns userID's current entitlement.
func (s Store) GetEntitlement(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	entitlement := Entitlement{Tier: Free, CirclePlan: NoCirclePlan}
	err := s.db.WithContext(ctx).Table("users").
		Select("users.tier, COALESCE(circles.plan_type, ?) AS circle_plan", NoCirclePlan).
		Joins("LEFT JOIN memberships ON memberships.user_id = users.id").
		Joins("LEFT JOIN circles ON circles.id = memberships.circle_id").
		Where("users.id = ?", userID).
		Find(&entitlement).Error
	return entitlement, err
}

func (s Store) updateTier(ctx context.Context, userID uuid.UUID, tier Tier) error {
	return s.db.WithContext(ctx).Table("users").Where("id = ?", userID).Update("tier", tier).Error
}

// updateCirclePlan returns the members of the updated circle.
func (s Store) updateCirclePlan(ctx context.Context, userID uuid.UUID, circlePlan CirclePlan) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		WITH updated AS (
			UPDATE circles SET plan_type = ?
			WHERE id = (SELECT circle_id FROM memberships WHERE user_id = ?)
			RETURNING id
		)
		SELECT user_id FROM memberships JOIN updated ON updated.id = circle_id`,
		circlePlan, userID).Scan(&memberIDs).Error
	if err == nil && len(memberIDs) == 0 {
		return nil, ErrNeedsCircle.WithDetail("plan %q needs a circle, and user %s has none", circlePlan, userID)
	}
	return memberIDs, err
}

// clearOwnedCirclePlan returns the members of the updated circle, or none if ownerID owns none.
func (s Store) clearOwnedCirclePlan(ctx context.Context, ownerID uuid.UUID) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		WITH updated AS (UPDATE circles SET plan_type = ? WHERE owner_id = ? RETURNING id)
		SELECT user_id FROM memberships JOIN updated ON updated.id = circle_id`,
		NoCirclePlan, ownerID).Scan(&memberIDs).Error
	return memberIDs, err
}
