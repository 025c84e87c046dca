package plan

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/notification"
)

// GraceJob is the name under which EndGracePeriods is scheduled.
const GraceJob = "plan:end-grace-periods"

// gracePeriod is how long a circle keeps the Family plan of a member who left. The texts say "a week".
const gracePeriod = 7 * 24 * time.Hour

// ApplyMemberPlan is a circle.JoinListener: the Family plan that userID holds covers their new circle.
func (s *Service) ApplyMemberPlan(ctx context.Context, userID uuid.UUID) error {
	return s.applyHighestPlanIf(ctx, userID, func(circle *coverage) bool {
		highest := findHighestPlan(circle.Members)
		return highest.includes(circle.PlanType) && (highest != circle.PlanType || circle.PlanEndsAt != nil)
	})
}

// StartGracePeriod is a circle.LeaveListener. It warns a circle whose plan leaves with leavingID.
func (s *Service) StartGracePeriod(ctx context.Context, leavingID uuid.UUID) error {
	circle, err := s.store.lockCoverage(ctx, leavingID)
	if err != nil {
		return err
	}
	remaining := lo.Reject(circle.Members, func(current member, _ int) bool { return current.UserID == leavingID })
	remainingPlan := findHighestPlan(remaining)
	if remainingPlan == findHighestPlan(circle.Members) {
		return nil
	}
	if circle.PlanEndsAt == nil {
		if err := s.store.updatePlanEnd(ctx, circle.ID, s.clock.Now().Add(gracePeriod)); err != nil {
			return err
		}
	}
	body := "The person it belongs to has left your circle. Without a new plan, " +
		lo.Ternary(remainingPlan == NoCirclePlan, "location sharing stops.", "the Plus features stop.")
	return s.notifications.Notify(ctx, lo.Map(remaining, func(current member, _ int) notification.Request {
		return buildPush(current.UserID, "plan_ending", "Your Family plan ends within a week", body)
	})...)
}

// EndGracePeriods leaves each circle whose grace period is over with what its members hold.
func (s *Service) EndGracePeriods(ctx context.Context) error {
	now := s.clock.Now()
	ownerIDs, err := s.store.listOwnersOfEndedPlans(ctx, now)
	if err != nil {
		return err
	}
	hasEnded := func(circle *coverage) bool { return circle.PlanEndsAt != nil && !circle.PlanEndsAt.After(now) }
	for _, ownerID := range ownerIDs {
		if err := s.applyHighestPlanIf(ctx, ownerID, hasEnded); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) applyHighestPlanIf(ctx context.Context, memberID uuid.UUID, isDue func(*coverage) bool) error {
	return s.runAndSendNotices(ctx, func(ctx context.Context) error {
		circle, err := s.store.lockCoverage(ctx, memberID)
		if err != nil || circle == nil || !isDue(circle) {
			return err
		}
		return s.store.applyHighestPlan(ctx, circle)
	})
}
