// Package alertsetting stores which everyday alerts each user has switched off. SOS and storm
// alerts have no switch.
package alertsetting

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/place"
	"porchlight.app/server/internal/realtime"
)

const settingsResource = "alertSettings"

// ErrInvalidTopic means that a Topic's TargetID does not fit its Kind.
var ErrInvalidTopic = apperror.New(apperror.Invalid, "invalid_alert_topic", "That alert doesn't exist.")

// Kind is a class of alerts.
type Kind string

// The kinds.
const (
	Arrival      Kind = "arrival"
	Departure    Kind = "departure"
	LowBattery   Kind = "low_battery"
	Member       Kind = "member" // All three of the above, for one member.
	DoorbellRing Kind = "doorbell_ring"
)

// Topic is what one switch controls.
type Topic struct {
	Kind Kind
	// TargetID is a user for Member, and a place for Arrival and Departure, where uuid.Nil is Home.
	TargetID uuid.UUID
}

// Mute is a Topic that UserID has switched off.
type Mute struct {
	Topic
	UserID uuid.UUID
}

// Service reads and changes the switches.
type Service struct {
	store   store
	circles *circle.Service
	places  *place.Service
	hub     *realtime.Hub
}

// NewService returns a Service.
func NewService(db *database.DB, circles *circle.Service, places *place.Service, hub *realtime.Hub) *Service {
	return &Service{store: store{db: db}, circles: circles, places: places, hub: hub}
}

// ListMutes returns the mutes of userIDs.
func (s *Service) ListMutes(ctx context.Context, userIDs ...uuid.UUID) ([]Mute, error) {
	return s.store.listMutes(ctx, userIDs)
}

// SetEnabled switches topic on or off for userID.
func (s *Service) SetEnabled(ctx context.Context, userID uuid.UUID, topic Topic, isEnabled bool) error {
	change := s.addMute
	if isEnabled {
		change = s.store.deleteMute
	}
	if err := change(ctx, Mute{Topic: topic, UserID: userID}); err != nil {
		return err
	}
	s.hub.PublishChange(ctx, settingsResource, userID)
	return nil
}

func (s *Service) addMute(ctx context.Context, mute Mute) error {
	row := muteRow{UserID: mute.UserID, Kind: mute.Kind}
	switch {
	case mute.Kind == Member:
		memberIDs, err := s.circles.ListMemberIDs(ctx, mute.UserID)
		if err != nil {
			return err
		}
		if mute.TargetID == mute.UserID || !slices.Contains(memberIDs, mute.TargetID) {
			return circle.ErrNotMember.WithDetail("targetId %s is not another member of the caller's circle", mute.TargetID)
		}
		row.MemberID = &mute.TargetID
	case mute.TargetID == uuid.Nil:
	case mute.Kind == Arrival || mute.Kind == Departure:
		if _, err := s.places.GetPlace(ctx, mute.UserID, mute.TargetID); err != nil {
			return err
		}
		row.PlaceID = &mute.TargetID
	default:
		return ErrInvalidTopic.WithDetail("kind %q takes no targetId, but it is %s", mute.Kind, mute.TargetID)
	}
	return s.store.insertMute(ctx, row)
}
