// Package memberalert tells a user's viewers of arrivals, departures and a low battery.
package memberalert

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/alertsetting"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/sharing"
)

// Notifier turns location updates into pushes.
type Notifier struct {
	DB            *database.DB
	Sharing       *sharing.Service
	Settings      *alertsetting.Service
	Notifications *notification.Service
	Clock         clockwork.Clock
}

// NotifyViewers is a location.Listener. Any number of updates takes two statements, a third if a
// state changes, and three more if there are events.
func (n *Notifier) NotifyViewers(ctx context.Context, updates []location.Update) error {
	updates = lo.Filter(updates, func(update location.Update, _ int) bool { return needsEvaluation(update) })
	if len(updates) == 0 {
		return nil
	}
	changedStates, events, err := n.evaluateUpdates(ctx, updates)
	if err != nil || len(changedStates) == 0 {
		return err
	}
	return n.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// Of two replicas that read the same state, only one saves it and sends its events.
		savedUserIDs, err := store{db: n.DB}.saveStates(ctx, changedStates)
		if err != nil {
			return err
		}
		saved := lo.Keyify(savedUserIDs)
		return n.sendEvents(ctx, lo.Filter(events, func(item event, _ int) bool { return lo.HasKey(saved, item.update.UserID) }))
	})
}

func (n *Notifier) evaluateUpdates(ctx context.Context, updates []location.Update) (changedStates []state, events []event, err error) {
	updatesByUser := lo.GroupBy(updates, func(update location.Update) uuid.UUID { return update.UserID })
	states, err := store{db: n.DB}.listStates(ctx, lo.Keys(updatesByUser))
	if err != nil || len(states) == 0 {
		return nil, nil, err
	}
	geofencesByCircle, err := store{db: n.DB}.listGeofences(ctx, lo.Uniq(lo.Map(states, func(item state, _ int) uuid.UUID { return item.CircleID })))
	if err != nil {
		return nil, nil, err
	}

	now := n.Clock.Now()
	for _, stored := range states {
		current := stored
		for _, update := range updatesByUser[stored.UserID] {
			var newEvents []event
			current, newEvents = current.applyUpdate(update, selectGeofences(geofencesByCircle[stored.CircleID], update.Snapshot), now)
			events = append(events, newEvents...)
		}
		if current.ChangedAt.After(stored.ChangedAt) {
			changedStates = append(changedStates, current)
		}
	}
	return changedStates, events, nil
}

func (n *Notifier) sendEvents(ctx context.Context, events []event) error {
	if len(events) == 0 {
		return nil
	}
	viewerIDs, err := n.Sharing.ListViewers(ctx, lo.Uniq(lo.Map(events, func(item event, _ int) uuid.UUID { return item.update.UserID })))
	if err != nil {
		return err
	}
	mutes, err := n.Settings.ListMutes(ctx, lo.Union(lo.Values(viewerIDs)...)...)
	if err != nil {
		return err
	}
	muted := lo.Keyify(mutes)

	var requests []notification.Request
	for _, item := range events {
		for _, viewerID := range viewerIDs[item.update.UserID] {
			if item.isAddressedTo(viewerID, muted) {
				requests = append(requests, item.buildRequest(viewerID))
			}
		}
	}
	// Of the geofences that one fix enters or leaves, each viewer hears of the first only.
	return n.Notifications.Notify(ctx, lo.UniqBy(requests, func(request notification.Request) lo.Tuple2[uuid.UUID, string] {
		return lo.T2(request.UserID, request.DeduplicationKey)
	})...)
}
