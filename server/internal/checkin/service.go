// Package checkin holds deadlines on the server, so that an alert is raised even if the phone that
// started the check-in is destroyed.
package checkin

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/sos"
	"porchlight.app/server/internal/textutil"
)

// The limit is per kind, so that forgotten timers cannot block a crash check-in.
const maxPendingPerKind = 20

// The refusals of Service.
var (
	ErrNotFound   = apperror.New(apperror.NotFound, "check_in_not_found", "That check-in is no longer available.")
	ErrNotPending = apperror.New(apperror.Conflict, "check_in_ended", "That check-in has already ended.")
	ErrTooMany    = apperror.New(apperror.Conflict, "too_many_check_ins", "You have too many check-ins running. End one first.")
)

// State is the stage of a check-in.
type State string

// The states.
const (
	Pending   State = "pending"
	Confirmed State = "confirmed"
	Missed    State = "missed"
)

// CheckIn is a row of check_ins.
type CheckIn struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Kind       sos.Cause
	Note       string
	State      State
	Lat        *float64
	Lng        *float64
	StartedAt  time.Time
	DeadlineAt time.Time
}

// Service creates, extends, confirms and expires check-ins.
type Service struct {
	db     *database.DB
	store  store
	events *sos.Service
	hub    *realtime.Hub
	clock  clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, events *sos.Service, hub *realtime.Hub, clock clockwork.Clock) *Service {
	return &Service{db: db, store: store{db: db}, events: events, hub: hub, clock: clock}
}

// ListPending returns userID's pending check-ins, earliest deadline first.
func (s *Service) ListPending(ctx context.Context, userID uuid.UUID) ([]CheckIn, error) {
	return s.store.listPending(ctx, userID)
}

// CreateCheckIn stores request unless its ID exists, and returns the stored check-in.
func (s *Service) CreateCheckIn(ctx context.Context, request CheckIn) (CheckIn, error) {
	pending, err := s.ListPending(ctx, request.UserID)
	if err != nil {
		return CheckIn{}, err
	}
	otherCount := lo.CountBy(pending, func(other CheckIn) bool { return other.Kind == request.Kind && other.ID != request.ID })
	if otherCount >= maxPendingPerKind {
		return CheckIn{}, ErrTooMany.WithDetail("%d check-ins of kind %q are pending; the maximum is %d", otherCount, request.Kind, maxPendingPerKind)
	}
	request.State, request.Note = Pending, textutil.CollapseSpaces(request.Note)
	if err := s.store.insertIfAbsent(ctx, request); err != nil {
		return CheckIn{}, err
	}
	s.publishChange(ctx, request.UserID)
	stored, err := s.store.lockCheckIn(ctx, request.UserID, request.ID)
	if errors.Is(err, ErrNotFound) {
		return CheckIn{}, sos.ErrIDTaken.WithDetail("id %s belongs to another user", request.ID)
	}
	return stored, err
}

// ExtendCheckIn postpones the deadline to timeout after the start. It never advances it, so
// repeated and reordered requests are harmless.
func (s *Service) ExtendCheckIn(ctx context.Context, userID, id uuid.UUID, timeout time.Duration) (CheckIn, error) {
	return s.changeCheckIn(ctx, userID, id, func(_ context.Context, checkIn *CheckIn) error {
		if checkIn.State != Pending {
			return ErrNotPending.WithDetail("check-in %s has state %q", id, checkIn.State)
		}
		checkIn.DeadlineAt = lo.Latest(checkIn.DeadlineAt, checkIn.StartedAt.Add(timeout))
		return nil
	})
}

// ConfirmCheckIn records that userID is OK, and withdraws the alert if the deadline has passed.
// The phone's own countdown can raise that alert while the check-in is still pending here.
func (s *Service) ConfirmCheckIn(ctx context.Context, userID, id uuid.UUID) (CheckIn, error) {
	return s.changeCheckIn(ctx, userID, id, func(ctx context.Context, checkIn *CheckIn) error {
		checkIn.State = Confirmed
		return s.events.WithdrawTrigger(ctx, userID, id)
	})
}

// RaiseOverdue raises an SOS for each pending check-in whose deadline has passed.
func (s *Service) RaiseOverdue(ctx context.Context) error {
	overdue, err := s.store.listOverdue(ctx, s.clock.Now())
	for _, checkIn := range overdue {
		_, raiseErr := s.changeCheckIn(ctx, checkIn.UserID, checkIn.ID, s.raiseIfOverdue)
		err = errors.Join(err, raiseErr)
	}
	return err
}

// DeleteExpired removes the check-ins that ended more than sos.RetentionPeriod ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteEndedBefore(ctx, s.clock.Now().Add(-sos.RetentionPeriod))
}

func (s *Service) raiseIfOverdue(ctx context.Context, checkIn *CheckIn) error {
	// Another replica, a confirmation or an extension can take the lock first.
	if checkIn.State != Pending || checkIn.DeadlineAt.After(s.clock.Now()) {
		return nil
	}
	checkIn.State = Missed
	trigger := sos.Trigger{
		ID:        checkIn.ID,
		UserID:    checkIn.UserID,
		Cause:     checkIn.Kind,
		Note:      checkIn.Note,
		StartedAt: lo.Ternary(checkIn.Kind == sos.CauseCrash, checkIn.StartedAt, checkIn.DeadlineAt),
		Point:     geo.NewOptionalPoint(checkIn.Lat, checkIn.Lng),
		LocatedAt: checkIn.StartedAt,
	}
	err := s.events.RaiseEvent(ctx, trigger)
	if errors.Is(err, sos.ErrIDTaken) {
		trigger.ID = uuid.New()
		return s.events.RaiseEvent(ctx, trigger)
	}
	return err
}

func (s *Service) changeCheckIn(ctx context.Context, userID, id uuid.UUID, change func(context.Context, *CheckIn) error) (checkIn CheckIn, err error) {
	err = s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if checkIn, err = s.store.lockCheckIn(ctx, userID, id); err != nil {
			return err
		}
		if err := change(ctx, &checkIn); err != nil {
			return err
		}
		s.publishChange(ctx, userID)
		return s.store.updateCheckIn(ctx, checkIn)
	})
	return checkIn, err
}

func (s *Service) publishChange(ctx context.Context, userID uuid.UUID) {
	s.hub.PublishChange(ctx, "checkIns", userID)
}
