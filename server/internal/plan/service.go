package plan

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/realtime"
)

// The refusals of Service.
var (
	ErrPlanRequired = apperror.New(apperror.Forbidden, "plan_required", "Your plan doesn't include this feature.")
	ErrNeedsCircle  = apperror.New(apperror.Conflict, "circle_required", "Create or join a circle before choosing a Family plan.")
)

// Service reads and changes plans.
type Service struct {
	store Store
	hub   *realtime.Hub
}

// NewService returns a Service.
func NewService(db *database.DB, hub *realtime.Hub) *Service {
	return &Service{store: NewStore(db), hub: hub}
}

// GetEntitlement returns userID's current entitlement.
func (s *Service) GetEntitlement(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	return s.store.GetEntitlement(ctx, userID)
}

// RequireFeature returns ErrPlanRequired unless userID has feature.
func (s *Service) RequireFeature(ctx context.Context, userID uuid.UUID, feature Feature) error {
	entitlement, err := s.GetEntitlement(ctx, userID)
	if err != nil {
		return err
	}
	if !entitlement.HasFeature(feature) {
		return ErrPlanRequired.WithDetail("feature %q is not included in tier %q", feature, entitlement.EffectiveTier())
	}
	return nil
}

// SetTier changes userID's own tier.
func (s *Service) SetTier(ctx context.Context, userID uuid.UUID, tier Tier) error {
	if err := s.store.updateTier(ctx, userID, tier); err != nil {
		return err
	}
	s.hub.PublishResync(ctx, userID)
	return nil
}

// SetCirclePlan changes the plan of userID's circle.
func (s *Service) SetCirclePlan(ctx context.Context, userID uuid.UUID, circlePlan CirclePlan) error {
	memberIDs, err := s.store.updateCirclePlan(ctx, userID, circlePlan)
	if err != nil {
		return err
	}
	s.hub.PublishResync(ctx, memberIDs...)
	return nil
}

// ReplacePlan ends what userID holds, their tier and their own circle's plan, and assigns next.
func (s *Service) ReplacePlan(ctx context.Context, userID uuid.UUID, next Plan) error {
	return s.store.db.RunInTransaction(ctx, func(ctx context.Context) error {
		previousUserIDs, err := s.store.AssignPlan(ctx, userID, freePlan)
		if err != nil {
			return err
		}
		nextUserIDs, err := s.store.AssignPlan(ctx, userID, next)
		s.hub.PublishResync(ctx, lo.Union(previousUserIDs, nextUserIDs)...)
		return err
	})
}
