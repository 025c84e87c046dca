package circle

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/textutil"
)

// The refusals of Service.
var (
	ErrNoCircle          = apperror.New(apperror.NotFound, "no_circle", "Create or join a circle first.")
	ErrAlreadyInCircle   = apperror.New(apperror.Conflict, "already_in_circle", "Leave your current circle first.")
	ErrUnknownInviteCode = apperror.New(apperror.NotFound, "unknown_invite_code", "No circle has that invite code.").WithField("inviteCode")
	ErrCircleFull        = apperror.New(apperror.Conflict, "circle_full", "Circle is full").WithField("inviteCode")
	ErrNotOwner          = apperror.New(apperror.Forbidden, "not_circle_owner", "Only the circle's owner can do that.")
	ErrNotMember         = apperror.New(apperror.NotFound, "not_circle_member", "That person isn't in your circle.")
)

// Service creates circles and changes their membership.
type Service struct {
	db    *database.DB
	store store
	hub   *realtime.Hub
	clock clockwork.Clock

	joinListeners  []JoinListener
	leaveListeners []LeaveListener
}

// JoinListener runs in the transaction that adds userID to a circle.
type JoinListener func(ctx context.Context, userID uuid.UUID) error

// LeaveListener runs in the transaction that removes userID from a circle, before the removal.
type LeaveListener func(ctx context.Context, userID uuid.UUID) error

// NewService returns a Service.
func NewService(db *database.DB, hub *realtime.Hub, clock clockwork.Clock) *Service {
	return &Service{db: db, store: store{db: db}, hub: hub, clock: clock}
}

// AddJoinListener must be called before the first request.
func (s *Service) AddJoinListener(listener JoinListener) {
	s.joinListeners = append(s.joinListeners, listener)
}

// AddLeaveListener must be called before the first request.
func (s *Service) AddLeaveListener(listener LeaveListener) {
	s.leaveListeners = append(s.leaveListeners, listener)
}

// RunWithLockedCircle runs operation in a transaction that excludes changes to the membership of
// userID's circle, and other such transactions.
func (s *Service) RunWithLockedCircle(ctx context.Context, userID uuid.UUID, operation func(context.Context, Circle) error) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		circle, err := s.store.lockCircleOfUser(ctx, userID)
		if err != nil {
			return err
		}
		return operation(ctx, circle)
	})
}

// GetCircle returns userID's circle or ErrNoCircle.
func (s *Service) GetCircle(ctx context.Context, userID uuid.UUID) (Circle, error) {
	return s.store.getCircleOfUser(ctx, userID)
}

// ListMemberIDs returns the members of userID's circle, or userID alone without a circle.
func (s *Service) ListMemberIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	circle, err := s.GetCircle(ctx, userID)
	if errors.Is(err, ErrNoCircle) {
		return []uuid.UUID{userID}, nil
	}
	return circle.MemberIDs(), err
}

// PublishResync makes the phones of userID and of their circle refetch what they show.
func (s *Service) PublishResync(ctx context.Context, userID uuid.UUID) error {
	memberIDs, err := s.ListMemberIDs(ctx, userID)
	if err != nil {
		return err
	}
	s.hub.PublishResync(ctx, memberIDs...)
	return nil
}

// PublishChange makes the phones of userID and of their circle refetch resource.
func (s *Service) PublishChange(ctx context.Context, resource string, userID uuid.UUID) error {
	memberIDs, err := s.ListMemberIDs(ctx, userID)
	if err != nil {
		return err
	}
	s.hub.PublishChange(ctx, resource, memberIDs...)
	return nil
}

// CreateCircle creates a circle with ownerID as its only member.
func (s *Service) CreateCircle(ctx context.Context, ownerID uuid.UUID, name string) (Circle, error) {
	inviteCode, err := s.generateUnusedInviteCode(ctx)
	if err != nil {
		return Circle{}, err
	}
	circle := Circle{
		ID:         uuid.New(),
		Name:       textutil.CollapseSpaces(name),
		OwnerID:    ownerID,
		PlanType:   plan.NoCirclePlan,
		InviteCode: inviteCode,
	}
	err = s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.store.insertCircle(ctx, circle); err != nil {
			return err
		}
		return s.addMember(ctx, circle.ID, ownerID)
	})
	if err != nil {
		return Circle{}, err
	}
	return s.GetCircle(ctx, ownerID)
}

// JoinCircle adds userID to the circle that has inviteCode. Joining it again changes nothing.
func (s *Service) JoinCircle(ctx context.Context, userID uuid.UUID, inviteCode string) (Circle, error) {
	err := s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		circle, err := s.store.lockCircleByInviteCode(ctx, normalizeInviteCode(inviteCode))
		if err != nil || circle.HasMember(userID) {
			return err
		}
		if len(circle.Members) >= MaxMembers {
			return ErrCircleFull.WithDetail("the circle has %d members; maxMembers is %d", len(circle.Members), MaxMembers)
		}
		return s.addMember(ctx, circle.ID, userID)
	})
	if err != nil {
		return Circle{}, err
	}
	return s.GetCircle(ctx, userID)
}

// RenameCircle renames the circle that ownerID owns.
func (s *Service) RenameCircle(ctx context.Context, ownerID uuid.UUID, name string) (Circle, error) {
	return s.updateOwnedCircle(ctx, ownerID, func(circle *Circle) { circle.Name = textutil.CollapseSpaces(name) })
}

// ReplaceInviteCode invalidates the invite code of the circle that ownerID owns.
func (s *Service) ReplaceInviteCode(ctx context.Context, ownerID uuid.UUID) (Circle, error) {
	inviteCode, err := s.generateUnusedInviteCode(ctx)
	if err != nil {
		return Circle{}, err
	}
	return s.updateOwnedCircle(ctx, ownerID, func(circle *Circle) { circle.InviteCode = inviteCode })
}

// RemoveMember ends memberID's membership. Anyone may remove themselves; only the owner may
// remove another member, which also replaces the invite code that the member knows.
func (s *Service) RemoveMember(ctx context.Context, callerID, memberID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		circle, err := s.store.lockCircleOfUser(ctx, callerID)
		if err != nil {
			return err
		}
		if !circle.HasMember(memberID) {
			return ErrNotMember.WithDetail("userId %s is not in the caller's circle", memberID)
		}
		if memberID != callerID {
			if callerID != circle.OwnerID {
				return ErrNotOwner.WithDetail("removing userId %s requires the owner role", memberID)
			}
			if circle.InviteCode, err = s.generateUnusedInviteCode(ctx); err != nil {
				return err
			}
		}
		return s.deleteMember(ctx, circle, memberID)
	})
}

func (s *Service) updateOwnedCircle(ctx context.Context, ownerID uuid.UUID, update func(*Circle)) (circle Circle, err error) {
	err = s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if circle, err = s.store.lockCircleOfUser(ctx, ownerID); err != nil {
			return err
		}
		if ownerID != circle.OwnerID {
			return ErrNotOwner.WithDetail("changing circle %s requires the owner role", circle.ID)
		}
		update(&circle)
		s.hub.PublishResync(ctx, circle.MemberIDs()...)
		return s.store.updateCircle(ctx, circle)
	})
	return circle, err
}

func (s *Service) addMember(ctx context.Context, circleID, userID uuid.UUID) error {
	if err := s.store.insertMembership(ctx, membership{UserID: userID, CircleID: circleID, JoinedAt: s.clock.Now()}); err != nil {
		return err
	}
	for _, listener := range s.joinListeners {
		if err := listener(ctx, userID); err != nil {
			return err
		}
	}
	return s.PublishResync(ctx, userID)
}

func (s *Service) deleteMember(ctx context.Context, circle Circle, memberID uuid.UUID) error {
	for _, listener := range s.leaveListeners {
		if err := listener(ctx, memberID); err != nil {
			return err
		}
	}
	s.hub.PublishResync(ctx, circle.MemberIDs()...)
	remainingIDs := lo.Without(circle.MemberIDs(), memberID)
	if len(remainingIDs) == 0 {
		return s.store.deleteCircle(ctx, circle.ID)
	}
	if circle.OwnerID == memberID {
		circle.OwnerID = remainingIDs[0]
	}
	if err := s.store.updateCircle(ctx, circle); err != nil {
		return err
	}
	return s.store.deleteMembership(ctx, memberID)
}
