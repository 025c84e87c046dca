package billing

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/plan"
)

// ErrNotConnected means that the server has no Provider.
var ErrNotConnected = apperror.New(apperror.Conflict, "billing_not_connected", "Plans can't be bought in the app yet. Ask whoever runs your Porchlight service to change yours.")

// Service sells plans.
type Service struct {
	provider Provider
	plans    *plan.Service
	circles  *circle.Service
}

// NewService returns a Service. provider may be nil.
func NewService(provider Provider, plans *plan.Service, circles *circle.Service) *Service {
	return &Service{provider: provider, plans: plans, circles: circles}
}

// IsConnected reports whether the server has a Provider.
func (s *Service) IsConnected() bool {
	return s.provider != nil
}

// ListMonthlyPrices returns display text by plan ID, or nothing without a Provider.
func (s *Service) ListMonthlyPrices(ctx context.Context, userID uuid.UUID) (map[string]string, error) {
	if !s.IsConnected() {
		return nil, nil
	}
	return s.provider.ListMonthlyPrices(ctx, userID)
}

// PurchasePlan replaces userID's plan once the Provider has accepted the change.
func (s *Service) PurchasePlan(ctx context.Context, userID uuid.UUID, planID string) error {
	if !s.IsConnected() {
		return ErrNotConnected.WithDetail("the server has no BillingProvider; use `porchlight plan set`")
	}
	purchased, err := plan.FindPlan(planID)
	if err != nil {
		return err
	}
	if purchased.IsFamily() {
		if err := s.requireCircleOwner(ctx, userID); err != nil {
			return err
		}
	}
	if err := s.provider.SetSubscription(ctx, userID, purchased.ID); err != nil {
		return err
	}
	// The user has been charged, so a disconnection must not cancel the change.
	return s.plans.ReplacePlan(context.WithoutCancel(ctx), userID, purchased)
}

// CancelSubscription stops the charges to userID, whose account is being deleted.
func (s *Service) CancelSubscription(ctx context.Context, userID uuid.UUID) error {
	if !s.IsConnected() {
		return nil
	}
	return s.provider.SetSubscription(ctx, userID, string(plan.Free))
}

func (s *Service) requireCircleOwner(ctx context.Context, userID uuid.UUID) error {
	found, err := s.circles.GetCircle(ctx, userID)
	if errors.Is(err, circle.ErrNoCircle) {
		return plan.ErrNeedsCircle.WithDetail("user %s has no circle", userID)
	}
	if err == nil && found.OwnerID != userID {
		return circle.ErrNotOwner.WithDetail("buying a Family plan requires the owner role")
	}
	return err
}
