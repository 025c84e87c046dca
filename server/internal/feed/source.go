package feed

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"sync"
	"sync/atomic"
	"time"
)

// ErrIncomplete is wrapped in the error of a Definition.Read whose data is usable although some
// records are missing from it.
var ErrIncomplete = errors.New("some records were left out")

// Definition describes a feed. Data is stored as JSON; Index is its form in memory.
type Definition[Data, Index any] struct {
	Name     string // Also the name of the scheduled job.
	URL      string // Empty if the feed is not connected.
	Interval time.Duration
	// Read downloads and parses the feed within half of Interval. On an error the previous data
	// stays in place. It must not modify previous.
	Read func(ctx context.Context, previous Index) (Data, error)
	// BuildIndex also receives the zero Data, for the time before the first read.
	BuildIndex func(Data) Index
}

// Source serves one feed's last good data.
type Source[Data, Index any] struct {
	definition       Definition[Data, Index]
	registry         *Registry
	refreshListeners []func(ctx context.Context) error

	loadMutex sync.Mutex
	current   atomic.Pointer[loadedSnapshot[Index]]
}

type loadedSnapshot[Index any] struct {
	index        Index
	checksum     string
	fetchedAt    time.Time
	isIncomplete bool
}

// Register loads the feed's stored data and schedules its refresh.
func Register[Data, Index any](ctx context.Context, registry *Registry, definition Definition[Data, Index]) (*Source[Data, Index], error) {
	source := &Source[Data, Index]{definition: definition, registry: registry}
	var noData Data
	source.current.Store(&loadedSnapshot[Index]{index: definition.BuildIndex(noData)})
	if definition.URL == "" {
		return source, nil
	}
	registry.sources[definition.Name] = source
	registry.jobs.Schedule(definition.Name, definition.Interval, source.refresh)
	return source, source.Load(ctx)
}

// Get returns the last good data, which callers must not modify. It does no I/O.
func (s *Source[Data, Index]) Get() (Index, Status) {
	current := s.current.Load()
	if s.definition.URL == "" {
		return current.index, Status{State: NotConnected}
	}
	if current.fetchedAt.IsZero() {
		return current.index, Status{State: Unavailable}
	}
	status := Status{State: Current, UpdatedAt: &current.fetchedAt, IsIncomplete: current.isIncomplete}
	if s.registry.clock.Since(current.fetchedAt) > staleIntervalCount*s.definition.Interval {
		status.State = Stale
	}
	return current.index, status
}

func (s *Source[Data, Index]) measureAge() float64 {
	fetchedAt := s.current.Load().fetchedAt
	if fetchedAt.IsZero() {
		return math.Inf(1)
	}
	return s.registry.clock.Since(fetchedAt).Seconds()
}

// AddRefreshListener makes the replica that has read the feed call listener after each
// successful read. Call it during wiring only.
func (s *Source[Data, Index]) AddRefreshListener(listener func(ctx context.Context) error) {
	s.refreshListeners = append(s.refreshListeners, listener)
}

// Load brings this replica up to date with PostgreSQL without waiting for SyncInterval.
func (s *Source[Data, Index]) Load(ctx context.Context) error {
	s.loadMutex.Lock()
	defer s.loadMutex.Unlock()
	current := s.current.Load()
	stored, err := s.registry.store.findSnapshot(ctx, s.definition.Name, current.checksum)
	if stored == nil || err != nil {
		return err
	}
	index := current.index
	if stored.Checksum != current.checksum {
		var data Data
		if err := json.Unmarshal(stored.Payload, &data); err != nil {
			// Another release wrote the payload. Failing would prevent the refresh that replaces it.
			s.registry.logger.WarnContext(ctx, "ignore feed snapshot", "name", stored.Name, "error", err)
			return nil
		}
		index = s.definition.BuildIndex(data)
	}
	s.current.Store(&loadedSnapshot[Index]{index, stored.Checksum, stored.FetchedAt.UTC(), stored.IsIncomplete})
	return nil
}

func (s *Source[Data, Index]) refresh(ctx context.Context) error {
	if err := s.Load(ctx); err != nil {
		return err
	}
	row, err := s.readSnapshot(ctx)
	if err != nil {
		return err
	}
	if err := s.registry.store.saveSnapshot(ctx, row); err != nil {
		return err
	}
	if err := s.Load(ctx); err != nil {
		return err
	}
	var failures []error
	for _, listener := range s.refreshListeners {
		failures = append(failures, listener(ctx))
	}
	return errors.Join(failures...)
}

func (s *Source[Data, Index]) readSnapshot(ctx context.Context) (snapshot, error) {
	ctx, cancel := context.WithTimeout(ctx, s.definition.Interval/2)
	defer cancel()
	row := snapshot{Name: s.definition.Name, FetchedAt: s.registry.clock.Now()}
	data, err := s.definition.Read(ctx, s.current.Load().index)
	if row.IsIncomplete = errors.Is(err, ErrIncomplete); row.IsIncomplete {
		s.registry.logger.WarnContext(ctx, "feed is incomplete", "name", row.Name, "error", err)
	} else if err != nil {
		return snapshot{}, err
	}
	row.Payload, err = json.Marshal(data)
	row.Checksum = fmt.Sprintf("%x", sha256.Sum256(row.Payload))
	return row, err
}
