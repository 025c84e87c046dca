package sos

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// RemoveMember is a circle.LeaveListener. It takes the lock of every member, because an SOS that
// is raised meanwhile would otherwise refer to a contact link that the departure deletes.
func (s *Service) RemoveMember(ctx context.Context, leavingID uuid.UUID) error {
	memberIDs, err := s.Circles.ListMemberIDs(ctx, leavingID)
	if err != nil {
		return err
	}
	for _, memberID := range lo.Without(memberIDs, leavingID) {
		err := s.changeContacts(ctx, memberID, func(ctx context.Context, current Contacts) error {
			return s.store.replaceMemberContacts(ctx, memberID, lo.Without(current.MemberIDs, leavingID))
		})
		if err != nil {
			return err
		}
	}
	return s.announceDeparture(ctx, leavingID)
}

// Contacts would take an open event that disappears without a push for one that was stopped.
func (s *Service) announceDeparture(ctx context.Context, senderID uuid.UUID) error {
	return s.runLocked(ctx, senderID, func(ctx context.Context) error {
		event, err := s.store.getOpenEvent(ctx, senderID)
		if errors.Is(err, ErrEventNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return s.Notifications.Notify(ctx, buildDeparturePushes(event)...)
	})
}
