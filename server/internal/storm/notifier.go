package storm

import (
	"context"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/sharing"
)

const (
	resourceName         = "storms"
	batchSize            = 5000
	concurrentBatchCount = 3
)

// Notifier sends each user one push per hazard that covers them, their Home or a member whom
// they may see.
type Notifier struct {
	DB            *database.DB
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
	subjects, err := n.findSubjectsWithUnnotifiedMembers(ctx, matches.subjects)
	if err != nil {
		return err
	}
	viewerIDsBySubject := map[uuid.UUID][]uuid.UUID{}
	for subjectIDs := range slices.Chunk(listUserIDs(subjects), batchSize) {
		batch, err := n.Sharing.ListViewers(ctx, subjectIDs)
		if err != nil {
			return err
		}
		maps.Copy(viewerIDsBySubject, batch)
	}
	return n.sendPushes(ctx, listViewerExposures(subjects, viewerIDsBySubject))
}

// Authorization is the costliest step. It is needless for a circle that has been notified in
// full, which is the usual case because families live together.
func (n *Notifier) findSubjectsWithUnnotifiedMembers(ctx context.Context, subjects []subject) ([]subject, error) {
	if len(subjects) == 0 {
		return nil, nil
	}
	memberIDsBySubject, err := listCircleMemberIDs(ctx, n.DB, listUserIDs(subjects))
	return lo.Filter(subjects, func(covered subject, _ int) bool {
		for _, memberID := range memberIDsBySubject[covered.userID] {
			for _, covering := range covered.hazards {
				if !n.isNotified(exposureKey{userID: memberID, hazardID: covering.ID}) {
					return true
				}
			}
		}
		return false
	}), err
}

func (n *Notifier) isNotified(key exposureKey) bool {
	_, ok := n.notifiedKeys.Load(key)
	return ok
}

// Each batch commits separately, so delivery starts before the last one is stored.
func (n *Notifier) sendPushes(ctx context.Context, exposures []*exposure) error {
	exposures = slices.DeleteFunc(exposures, func(item *exposure) bool { return n.isNotified(item.exposureKey) })
	slices.SortStableFunc(exposures, func(first, second *exposure) int { return hazard.CompareUrgency(first.hazard, second.hazard) })
	var group errgroup.Group
	group.SetLimit(concurrentBatchCount)
	for batch := range slices.Chunk(exposures, batchSize) {
		group.Go(func() error { return n.sendBatch(ctx, batch) })
	}
	return group.Wait()
}

func (n *Notifier) sendBatch(ctx context.Context, batch []*exposure) error {
	requests := lo.Map(batch, func(item *exposure, _ int) notification.Request { return item.buildPush() })
	if err := n.Notifications.Notify(ctx, requests...); err != nil {
		return err
	}
	for _, item := range batch {
		n.notifiedKeys.Store(item.exposureKey, nil)
	}
	n.Hub.PublishChange(ctx, resourceName, lo.Uniq(lo.Map(batch, func(item *exposure, _ int) uuid.UUID { return item.userID }))...)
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
