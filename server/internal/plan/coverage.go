package plan

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// coverage is a circle's plan with the Family plans that its members hold.
type coverage struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	PlanType   CirclePlan
	PlanEndsAt *time.Time
	Members    []member `gorm:"-"`
}

type member struct {
	UserID     uuid.UUID
	FamilyPlan CirclePlan
}

func findHighestPlan(members []member) CirclePlan {
	highest := NoCirclePlan
	for _, current := range members {
		if current.FamilyPlan.includes(highest) {
			highest = current.FamilyPlan
		}
	}
	return highest
}

// lockCoverage returns nil if userID has no circle. It takes the lock of a membership change, which
// must precede any lock on a user.
func (s Store) lockCoverage(ctx context.Context, userID uuid.UUID) (*coverage, error) {
	var circle coverage
	result := s.db.WithContext(ctx).Raw(`
		SELECT id, owner_id, plan_type, plan_ends_at FROM circles
		WHERE id = (SELECT circle_id FROM memberships WHERE user_id = ?) FOR NO KEY UPDATE`,
		userID).Scan(&circle)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	query := "SELECT user_id, family_plan FROM memberships JOIN users ON users.id = user_id WHERE circle_id = ?"
	return &circle, s.db.WithContext(ctx).Raw(query, circle.ID).Scan(&circle.Members).Error
}

func (s Store) assignCirclePlan(ctx context.Context, memberID uuid.UUID, circlePlan CirclePlan) error {
	circle, err := s.lockCoverage(ctx, memberID)
	if err != nil {
		return err
	}
	if circle == nil {
		return ErrNeedsCircle.WithDetail("plan %q needs a circle, and user %s has none", circlePlan, memberID)
	}
	if _, err := s.updateFamilyPlan(ctx, circle.OwnerID, circlePlan); err != nil {
		return err
	}
	return s.refreshCoverage(ctx, memberID)
}

func (s Store) replacePlan(ctx context.Context, userID uuid.UUID, next Plan) error {
	if _, err := s.lockCoverage(ctx, userID); err != nil {
		return err
	}
	if err := s.updateTier(ctx, userID, next.Tier); err != nil {
		return err
	}
	// A change between individual plans must not end the circle's grace period.
	if isChanged, err := s.updateFamilyPlan(ctx, userID, next.CirclePlan); err != nil || !isChanged {
		return err
	}
	return s.refreshCoverage(ctx, userID)
}

func (s Store) updateFamilyPlan(ctx context.Context, userID uuid.UUID, circlePlan CirclePlan) (isChanged bool, err error) {
	result := s.db.WithContext(ctx).Table("users").Where("id = ? AND family_plan <> ?", userID, circlePlan).Update("family_plan", circlePlan)
	return result.RowsAffected > 0, result.Error
}

func (s Store) refreshCoverage(ctx context.Context, memberID uuid.UUID) error {
	circle, err := s.lockCoverage(ctx, memberID)
	if err != nil || circle == nil {
		return err
	}
	return s.applyHighestPlan(ctx, circle)
}

// applyHighestPlan also ends a grace period.
func (s Store) applyHighestPlan(ctx context.Context, circle *coverage) error {
	highest := findHighestPlan(circle.Members)
	hasSharingEnded := highest == NoCirclePlan && circle.PlanType != NoCirclePlan && len(circle.Members) > 1
	return s.db.WithContext(ctx).Exec(`
		WITH updated AS (UPDATE circles SET plan_type = ?, plan_ends_at = NULL WHERE id = ? RETURNING id)
		UPDATE users SET plan_notice = ? WHERE id IN (SELECT user_id FROM memberships JOIN updated ON updated.id = circle_id)`,
		highest, circle.ID, lo.Ternary(hasSharingEnded, sharingEnded, planChanged)).Error
}

func (s Store) updatePlanEnd(ctx context.Context, circleID uuid.UUID, endsAt time.Time) error {
	return s.db.WithContext(ctx).Table("circles").Where("id = ?", circleID).Update("plan_ends_at", endsAt).Error
}
