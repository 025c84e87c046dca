package plan

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/realtime"
)

// NoticeJob is the name under which SendNotices is scheduled.
const NoticeJob = "plan:send-notices"

// The refusals of Service.
var (
	ErrPlanRequired = apperror.New(apperror.Forbidden, "plan_required", "Your plan doesn't include this feature.")
	ErrNeedsCircle  = apperror.New(apperror.Conflict, "circle_required", "Create or join a circle before choosing a Family plan.")
)

// Service reads and changes plans.
type Service struct {
	store         Store
	hub           *realtime.Hub
	notifications *notification.Service
	clock         clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, hub *realtime.Hub, notifications *notification.Service, clock clockwork.Clock) *Service {
	return &Service{store: NewStore(db), hub: hub, notifications: notifications, clock: clock}
}

// GetEntitlement returns userID's current entitlement.
func (s *Service) GetEntitlement(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	return s.store.GetEntitlement(ctx, userID)
}

// GetEntitlements returns the current entitlements of userIDs, by user.
func (s *Service) GetEntitlements(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]Entitlement, error) {
	return s.store.queryEntitlements(ctx, "users.id = ANY(?)", database.NewKeyArray(userIDs))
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
	return s.runAndSendNotices(ctx, func(ctx context.Context) error { return s.store.updateTier(ctx, userID, tier) })
}

// SetCirclePlan changes the Family plan that the owner of userID's circle holds.
func (s *Service) SetCirclePlan(ctx context.Context, userID uuid.UUID, circlePlan CirclePlan) error {
	return s.runAndSendNotices(ctx, func(ctx context.Context) error { return s.store.assignCirclePlan(ctx, userID, circlePlan) })
}

// ReplacePlan ends what userID holds, their tier and their Family plan, and assigns next.
func (s *Service) ReplacePlan(ctx context.Context, userID uuid.UUID, next Plan) error {
	return s.runAndSendNotices(ctx, func(ctx context.Context) error { return s.store.replacePlan(ctx, userID, next) })
}

// SendNotices makes the phones of each user whose plan changed refetch, and pushes the end of sharing.
func (s *Service) SendNotices(ctx context.Context) error {
	return s.store.db.RunInTransaction(ctx, func(ctx context.Context) error {
		notices, err := s.store.claimNotices(ctx)
		if err != nil {
			return err
		}
		var pushes []notification.Request
		for _, current := range notices {
			s.hub.PublishResync(ctx, current.UserID)
			if current.Kind == sharingEnded {
				body := "Your circle's Family plan has ended. SOS and crash check-in still work."
				pushes = append(pushes, buildPush(current.UserID, "plan_ended", "Location sharing has stopped", body))
			}
		}
		return s.notifications.Notify(ctx, pushes...)
	})
}

func (s *Service) runAndSendNotices(ctx context.Context, change func(context.Context) error) error {
	return s.store.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := change(ctx); err != nil {
			return err
		}
		return s.SendNotices(ctx)
	})
}

func buildPush(userID uuid.UUID, pushType, title, body string) notification.Request {
	return notification.Request{UserID: userID, Title: title, Body: body, Data: map[string]string{"type": pushType, "url": "porchlight://plan"}}
}
