package location

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/batch"
)

// Update is one user's part of a committed batch of pings. Its State is never nil.
type Update struct {
	Snapshot
	Previous *State // Nil before the user's first fix.
	// Fixes are the stored fixes in time order. They may repeat earlier ones, or be a backlog that
	// is older than Previous.
	Fixes []Fix
}

// HasNewerFix reports whether the update replaced the latest fix, which may still be stale.
func (u Update) HasNewerFix() bool {
	return u.Previous == nil || u.State.At.After(u.Previous.At)
}

// Listener receives the updates that this replica committed, in order. A user may occur repeatedly.
// Delivery is at most once: an error is logged, and a killed replica loses what it had queued.
type Listener func(ctx context.Context, updates []Update) error

// AddListener must be called before RunListeners. The listener runs off the request path, one call
// at a time and minInterval apart, so it uses one connection and its batches grow with the load.
func (s *Service) AddListener(name string, minInterval time.Duration, listener Listener) {
	s.listeners = append(s.listeners, batch.NewQueue(minInterval, s.logger.With("listener", name), listener))
}

// RunListeners delivers updates until ctx is canceled, and then those still queued.
func (s *Service) RunListeners(ctx context.Context) error {
	var workers sync.WaitGroup
	for _, queue := range s.listeners {
		workers.Go(func() { queue.Run(ctx) })
	}
	workers.Wait()
	return nil
}

// FlushListeners returns once every listener has processed the updates committed so far.
func (s *Service) FlushListeners(ctx context.Context) {
	for _, queue := range s.listeners {
		queue.Flush(ctx)
	}
}

func (s *Service) notifyListeners(updates []Update) {
	for _, queue := range s.listeners {
		queue.Add(updates...)
	}
}

// ListAudiences authorizes the newest fix of each user in updates, and groups the viewers, that
// user included, by what they may see.
func (s *Service) ListAudiences(ctx context.Context, updates []Update) (map[Member][]uuid.UUID, error) {
	snapshots := map[uuid.UUID]Snapshot{}
	for _, update := range updates {
		if update.HasNewerFix() {
			snapshots[update.UserID] = update.Snapshot
		}
	}
	accesses, err := s.sharing.ListAccesses(ctx, lo.Keys(snapshots))
	if err != nil {
		return nil, err
	}
	audiences, now := map[Member][]uuid.UUID{}, s.clock.Now()
	for _, access := range accesses {
		if access.CanViewLocation() {
			member := snapshots[access.SubjectID].restrictTo(access, now)
			audiences[member] = append(audiences[member], access.ViewerID)
		}
	}
	return audiences, nil
}
