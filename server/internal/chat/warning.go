package chat

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/location"
)

const (
	minWarningScore = 7
	maxHoldDuration = time.Hour
)

// WarningReason is why a message may reach its recipient at a bad moment.
type WarningReason string

// The reasons.
const (
	ReasonDriving   WarningReason = "driving"
	ReasonHighScore WarningReason = "high_score"
)

// Warning is shown to the sender before sending.
type Warning struct {
	UserID      uuid.UUID
	DisplayName string
	Reason      WarningReason
}

// ListWarnings covers only the recipients whose location senderID may see.
func (s *Service) ListWarnings(ctx context.Context, senderID, threadID uuid.UUID) ([]Warning, error) {
	thread, err := s.store.getThread(ctx, senderID, threadID)
	if err != nil {
		return nil, err
	}
	return s.listWarnings(ctx, thread)
}

// ReleaseHeldMessages delivers each held message whose recipients have parked or whose hour is up.
// A recipient who stops sharing counts as parked, so the delivery time reveals nothing about them.
func (s *Service) ReleaseHeldMessages(ctx context.Context) error {
	messages, err := s.store.listAllHeldMessages(ctx)
	for _, message := range messages {
		err = errors.Join(err, s.releaseIfDue(ctx, message))
	}
	return err
}

func (s *Service) releaseIfDue(ctx context.Context, held Message) error {
	err := s.changeThread(ctx, held.SenderID, held.ThreadID, func(ctx context.Context, thread Thread) error {
		message, err := s.store.getMessage(ctx, held.ID)
		if err != nil || !message.isHeld() {
			return err
		}
		isDriving, err := s.hasDrivingRecipient(ctx, thread)
		if err != nil || (isDriving && s.Clock.Since(message.SentAt) < maxHoldDuration) {
			return err
		}
		return s.deliverMessage(ctx, thread, message)
	})
	if errors.Is(err, ErrThreadNotFound) { // The sender has left the circle.
		return s.store.deleteHeldMessage(ctx, held.ID)
	}
	return err
}

func (s *Service) hasDrivingRecipient(ctx context.Context, thread Thread) (bool, error) {
	warnings, err := s.listWarnings(ctx, thread)
	return slices.ContainsFunc(warnings, func(warning Warning) bool { return warning.Reason == ReasonDriving }), err
}

func (s *Service) listWarnings(ctx context.Context, thread Thread) ([]Warning, error) {
	members, err := s.Locations.ListVisibleMembers(ctx, thread.ViewerID)
	return lo.FilterMap(members, func(member location.Member, _ int) (Warning, bool) {
		reason := s.findWarningReason(member)
		isRecipient := slices.Contains(thread.listRecipientIDs(), member.UserID)
		return Warning{UserID: member.UserID, DisplayName: member.DisplayName, Reason: reason}, isRecipient && reason != ""
	}), err
}

// One fast fix is enough here: the first minute of a drive is no safer for reading than the rest.
func (s *Service) findWarningReason(member location.Member) WarningReason {
	now := s.Clock.Now()
	switch {
	case member.Fix == nil || member.Fix.IsStale(now):
		return ""
	case member.Status == location.StatusDriving || lo.FromPtr(member.Fix.SpeedMps) > location.DrivingSpeedMps:
		return ReasonDriving
	case member.CanViewScore && lo.FromPtr(s.Risk.ComputeScore(member.Fix.Point, now).Score) >= minWarningScore:
		return ReasonHighScore
	}
	return ""
}
