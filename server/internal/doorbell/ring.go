package doorbell

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/alertsetting"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/ratelimit"
	"porchlight.app/server/internal/sharing"
)

const (
	retentionPeriod  = 30 * 24 * time.Hour
	maxHistoryLength = 50
	maxEventIDLength = 200
	// After this delay the visitor has gone, and current positions say nothing about the ring.
	maxDeliveryDelay = 5 * time.Minute
)

// Bounds the pushes and rows that a stuck button causes.
var ringLimit = ratelimit.Limit{Name: "doorbell-ring", MaxCount: 20, Window: 10 * time.Minute}

// Ring is a stored RingEvent.
type Ring struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	EventID   string
	RangAt    time.Time
	Presences []Presence `gorm:"-"`
}

// ReceiveRing verifies a webhook request, stores its ring once and notifies the owner's circle.
func (s *Service) ReceiveRing(ctx context.Context, header http.Header, body []byte) error {
	event, err := s.verifyRing(header, body)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		doorbell, err := s.store.lockDoorbell(ctx, event.DeviceID)
		// An earlier ring belongs to the device's previous owner. The margin allows for clock skew.
		if err != nil || doorbell == nil || doorbell.LinkedAt.Sub(event.RangAt) > time.Minute {
			return err
		}
		ring := Ring{ID: uuid.New(), OwnerID: doorbell.OwnerID, EventID: event.ID, RangAt: lo.Earliest(event.RangAt, now)}
		isNew, err := s.store.insertRing(ctx, ring)
		if err != nil || !isNew {
			return err
		}
		if err := s.RateLimiter.CountAttempt(ctx, ringLimit.ForSubject(event.DeviceID)); err != nil {
			return err
		}
		return s.announceRing(ctx, *doorbell, ring, now.Sub(ring.RangAt) > maxDeliveryDelay)
	})
}

// ListRings returns the newest rings that viewerID was told of. A presence is known only if
// viewerID was authorized at the ring and still is.
func (s *Service) ListRings(ctx context.Context, viewerID uuid.UUID) ([]Ring, error) {
	accesses, err := s.Sharing.AuthorizeViewer(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	accessesBySubject := lo.KeyBy(accesses, func(access sharing.Access) uuid.UUID { return access.SubjectID })
	rings, err := s.store.listRings(ctx, viewerID, lo.Keys(accessesBySubject))
	return lo.Map(rings, func(ring Ring, _ int) Ring {
		return ring.restrictTo(func(subjectID uuid.UUID) bool {
			access, found := accessesBySubject[subjectID]
			return found && access.CanViewLocation()
		})
	}), err
}

// DeleteExpiredRings removes the rings that are older than retentionPeriod.
func (s *Service) DeleteExpiredRings(ctx context.Context) error {
	return s.store.deleteRingsBefore(ctx, s.Clock.Now().Add(-retentionPeriod))
}

func (s *Service) verifyRing(header http.Header, body []byte) (RingEvent, error) {
	if !s.IsConnected() {
		return RingEvent{}, ErrNotConnected.WithDetail("the server has no DoorbellProvider")
	}
	event, err := s.Provider.VerifyRing(header, body)
	if err != nil {
		return RingEvent{}, ErrUnverifiedRing.WithDetail("DoorbellProvider.VerifyRing rejected the request")
	}
	if event.ID == "" || len(event.ID) > maxEventIDLength || event.RangAt.IsZero() {
		return RingEvent{}, ErrMalformedRing.WithDetail("the event needs a time and an ID of 1 to %d bytes; it has time %s and ID %.60q", maxEventIDLength, event.RangAt, event.ID)
	}
	return event, nil
}

// announceRing stores what each member may know of ring, and pushes it unless it isLate.
func (s *Service) announceRing(ctx context.Context, doorbell Doorbell, ring Ring, isLate bool) error {
	memberIDs, err := s.Circles.ListMemberIDs(ctx, ring.OwnerID)
	if err != nil {
		return err
	}
	if ring.Presences, err = s.listPresences(ctx, ring.OwnerID, memberIDs, isLate); err != nil {
		return err
	}
	viewerIDs, err := s.Sharing.ListViewers(ctx, memberIDs)
	if err != nil {
		return err
	}
	mutes, err := s.Settings.ListMutes(ctx, memberIDs...)
	if err != nil {
		return err
	}

	var requests []notification.Request
	for _, viewerID := range memberIDs {
		restricted := ring.restrictTo(func(subjectID uuid.UUID) bool {
			return subjectID == viewerID || slices.Contains(viewerIDs[subjectID], viewerID)
		})
		if err := s.store.insertPresences(ctx, viewerID, restricted); err != nil {
			return err
		}
		isMuted := slices.Contains(mutes, alertsetting.Mute{UserID: viewerID, Topic: alertsetting.Topic{Kind: alertsetting.DoorbellRing}})
		if !isLate && !isMuted {
			requests = append(requests, buildRequest(viewerID, doorbell, restricted))
		}
	}
	s.Hub.PublishChange(ctx, doorbellResource, memberIDs...)
	return s.Notifications.Notify(ctx, requests...)
}

// Every presence is relative to the owner's Home, so a viewer who may not see the owner gets none.
func (r Ring) restrictTo(canView func(subjectID uuid.UUID) bool) Ring {
	r.Presences = lo.Map(r.Presences, func(presence Presence, _ int) Presence {
		if canView(r.OwnerID) && canView(presence.UserID) {
			return presence
		}
		return Presence{UserID: presence.UserID, Status: Unknown, displayName: presence.displayName}
	})
	return r
}
