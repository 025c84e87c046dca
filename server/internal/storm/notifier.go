package storm

import (
	"context"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/sharing"
)

const (
	resourceName = "storms"
	batchSize    = 5000
)

// Notifier sends each user one push per hazard that covers them, their Home or a member whom
// they may see.
type Notifier struct {
	Hazards       *hazard.Service
	Locations     *location.Service
	Sharing       *sharing.Service
	Notifications *notification.Service
	Hub           *realtime.Hub
	Clock         clockwork.Clock

	// notifiedKeys holds the exposureKey of each push that this replica has stored. It only saves
	// repeated inserts: the deduplication key in PostgreSQL is what limits a user to one push.
	notifiedKeys sync.Map
}

// NotifyAllUsers matches every user against the current hazards.
func (n *Notifier) NotifyAllUsers(ctx context.Context) error {
	matches := newMatcher(n.Hazards.GetSnapshot(), n.Clock.Now())
	activeIDs := matches.hazards.ListActiveIDs(matches.now)
	n.evictEndedHazards(ctx, activeIDs)
	if len(activeIDs) == 0 {
		return nil
	}
	for afterUserID := uuid.Nil; ; {
		users, err := n.Locations.ListSnapshots(ctx, afterUserID, batchSize)
		if err != nil {
			return err
		}
		for _, user := range users {
			matches.addUser(user)
			afterUserID = user.UserID
		}
		if len(users) < batchSize {
			return n.notifyMatches(ctx, matches)
		}
	}
}

// NotifyMovedUsers is a location.Listener that warns those who enter a hazard between refreshes.
func (n *Notifier) NotifyMovedUsers(ctx context.Context, updates []location.Update) error {
	matches := newMatcher(n.Hazards.GetSnapshot(), n.Clock.Now())
	for _, update := range lo.KeyBy(updates, func(update location.Update) uuid.UUID { return update.UserID }) {
		matches.addUser(update.Snapshot)
	}
	return n.notifyMatches(ctx, matches)
}

// Those who are in a hazard themselves are notified first, and their viewers afterwards.
func (n *Notifier) notifyMatches(ctx context.Context, matches *matcher) error {
	if err := n.sendPushes(ctx, matches.ownExposures); err != nil {
		return err
	}
	viewerIDsBySubject := map[uuid.UUID][]uuid.UUID{}
	for subjectIDs := range slices.Chunk(matches.listSubjectIDs(), batchSize) {
		batch, err := n.Sharing.ListViewers(ctx, subjectIDs)
		if err != nil {
			return err
		}
		maps.Copy(viewerIDsBySubject, batch)
	}
	return n.sendPushes(ctx, matches.listViewerExposures(viewerIDsBySubject))
}

func (n *Notifier) sendPushes(ctx context.Context, exposures []*exposure) error {
	exposures = slices.DeleteFunc(exposures, func(item *exposure) bool {
		_, isNotified := n.notifiedKeys.Load(item.exposureKey)
		return isNotified
	})
	slices.SortFunc(exposures, func(first, second *exposure) int { return hazard.CompareUrgency(first.hazard, second.hazard) })
	// Each batch commits separately, so delivery starts before the last one is stored.
	for batch := range slices.Chunk(exposures, batchSize) {
		requests := lo.Map(batch, func(item *exposure, _ int) notification.Request { return item.buildPush() })
		if err := n.Notifications.Notify(ctx, requests...); err != nil {
			return err
		}
		for _, item := range batch {
			n.notifiedKeys.Store(item.exposureKey, nil)
		}
		n.Hub.PublishChange(ctx, resourceName, lo.UniqMap(batch, func(item *exposure, _ int) uuid.UUID { return item.userID })...)
	}
	return nil
}

// evictEndedHazards also makes the phones that were warned drop a canceled hazard at once.
func (n *Notifier) evictEndedHazards(ctx context.Context, activeIDs []string) {
	activeIDSet := lo.Keyify(activeIDs)
	var userIDs []uuid.UUID
	for storedKey := range n.notifiedKeys.Range {
		if key := storedKey.(exposureKey); !lo.HasKey(activeIDSet, key.hazardID) {
			n.notifiedKeys.Delete(key)
			userIDs = append(userIDs, key.userID)
		}
	}
	for batch := range slices.Chunk(lo.Uniq(userIDs), batchSize) {
		n.Hub.PublishChange(ctx, resourceName, batch...)
	}
}
