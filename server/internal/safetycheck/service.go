// Package safetycheck implements "Ask who's safe". It neither needs nor reveals a location.
package safetycheck

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/realtime"
)

const (
	// Lifetime is how long a check and an answer are shown.
	Lifetime = 12 * time.Hour
	// MinRequestInterval makes a double tap, or two parents who ask at once, one check.
	MinRequestInterval = 5 * time.Minute

	resourceName = "safetyCheck"
)

// ErrNoCheck is the refusal of an answer while the circle has no check.
var ErrNoCheck = apperror.New(apperror.NotFound, "no_safety_check", "Your circle is no longer waiting for an answer.")

// Status is a member's answer.
type Status string

// The statuses.
const (
	Safe      Status = "safe"
	NeedsHelp Status = "needs_help"
)

// Check is a circle's latest request.
type Check struct {
	ID          uuid.UUID
	CircleID    uuid.UUID
	RequesterID uuid.UUID
	RequestedAt time.Time
	// Answers has each member's latest one. It may belong to an earlier check, so that a new
	// request neither erases "needs help" nor loses an answer that was queued offline.
	Answers []Answer `gorm:"-"`
}

// Answer is a row of safety_check_answers.
type Answer struct {
	UserID     uuid.UUID
	CheckID    uuid.UUID
	Status     Status
	AnsweredAt time.Time
}

// Service stores checks and answers and tells the circle of them.
type Service struct {
	db            *database.DB
	store         store
	circles       *circle.Service
	notifications *notification.Service
	hub           *realtime.Hub
	clock         clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, circles *circle.Service, notifications *notification.Service, hub *realtime.Hub, clock clockwork.Clock) *Service {
	return &Service{db: db, store: store{db: db}, circles: circles, notifications: notifications, hub: hub, clock: clock}
}

// FindCheck returns the check of userID's circle, or nil if there is none within Lifetime.
func (s *Service) FindCheck(ctx context.Context, userID uuid.UUID) (*Check, error) {
	return s.store.findCheck(ctx, userID, s.clock.Now().Add(-Lifetime))
}

// RequestCheck asks the other members. Within MinRequestInterval it returns the existing check.
func (s *Service) RequestCheck(ctx context.Context, requesterID uuid.UUID) (*Check, error) {
	err := s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		family, err := s.circles.GetCircle(ctx, requesterID)
		if err != nil {
			return err
		}
		check := Check{ID: uuid.New(), CircleID: family.ID, RequesterID: requesterID, RequestedAt: s.clock.Now()}
		if isNew, err := s.store.replaceCheck(ctx, check, check.RequestedAt.Add(-MinRequestInterval)); err != nil || !isNew {
			return err
		}
		push := notification.Request{
			Title:            "Are you safe?",
			Body:             family.GetDisplayName(requesterID) + " is checking on everyone. Tap to answer.",
			Priority:         notification.PriorityHigh,
			MentionedUserIDs: []uuid.UUID{requesterID},
		}
		return s.notifyMembers(ctx, family, check.ID, push, lo.Without(family.MemberIDs(), requesterID))
	})
	if err != nil {
		return nil, err
	}
	return s.FindCheck(ctx, requesterID)
}

// SaveAnswer stores answer unless its user has given a later one. A zero AnsweredAt means now.
func (s *Service) SaveAnswer(ctx context.Context, answer Answer) error {
	if now := s.clock.Now(); answer.AnsweredAt.IsZero() || answer.AnsweredAt.After(now) {
		answer.AnsweredAt = now
	}
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		family, err := s.circles.GetCircle(ctx, answer.UserID)
		if err != nil {
			return err
		}
		check, err := s.FindCheck(ctx, answer.UserID)
		if err != nil {
			return err
		}
		if check == nil || s.clock.Since(answer.AnsweredAt) >= Lifetime {
			return ErrNoCheck.WithDetail("checkId %s is unknown or older than %s", answer.CheckID, Lifetime)
		}
		if isChanged, err := s.store.saveAnswer(ctx, answer); err != nil || !isChanged {
			return err
		}
		return s.notifyOfAnswer(ctx, family, *check, answer)
	})
}

// "Safe" goes to the requester. A call for help, and its withdrawal, go to the whole circle.
func (s *Service) notifyOfAnswer(ctx context.Context, family circle.Circle, check Check, answer Answer) error {
	previous, _ := lo.Find(check.Answers, func(other Answer) bool { return other.UserID == answer.UserID })
	name := family.GetDisplayName(answer.UserID)
	push := notification.Request{
		Title:            name + " is safe",
		Body:             "Tap to see everyone's answers.",
		Data:             map[string]string{"memberId": answer.UserID.String(), "status": string(answer.Status)},
		MentionedUserIDs: []uuid.UUID{answer.UserID},
	}
	recipientIDs := []uuid.UUID{check.RequesterID}
	if answer.Status == NeedsHelp || previous.Status == NeedsHelp {
		recipientIDs = family.MemberIDs()
	}
	if answer.Status == NeedsHelp {
		push.Title, push.Body, push.Priority = name+" needs help", "Call them now.", notification.PriorityHigh
	} else if answer.CheckID != check.ID {
		push.Title = name + " was safe earlier"
	}
	return s.notifyMembers(ctx, family, check.ID, push, lo.Without(recipientIDs, answer.UserID))
}

func (s *Service) notifyMembers(ctx context.Context, family circle.Circle, checkID uuid.UUID, push notification.Request, recipientIDs []uuid.UUID) error {
	s.hub.PublishChange(ctx, resourceName, family.MemberIDs()...)
	push.Data = lo.Assign(push.Data, map[string]string{"type": "safety_check", "checkId": checkID.String(), "url": "porchlight://safety-check"})
	return s.notifications.Notify(ctx, lo.Map(recipientIDs, func(recipientID uuid.UUID, _ int) notification.Request {
		push.UserID = recipientID
		return push
	})...)
}
