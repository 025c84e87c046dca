package feed

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/jobs"
)

// SyncInterval bounds how long a replica serves data that another replica has replaced.
const SyncInterval = 2 * time.Second

// Registry keeps this replica's copy of every connected feed up to date.
type Registry struct {
	Client *Client

	store   store
	jobs    *jobs.Runner
	clock   clockwork.Clock
	logger  *slog.Logger
	sources map[string]connectedSource
}

// connectedSource is a Source of any type.
type connectedSource interface {
	Load(ctx context.Context) error
	measureAge() float64
}

// NewRegistry returns a Registry without feeds.
func NewRegistry(db *database.DB, runner *jobs.Runner, client *Client, clock clockwork.Clock, logger *slog.Logger) *Registry {
	return &Registry{
		Client:  client,
		store:   store{db: db},
		jobs:    runner,
		clock:   clock,
		logger:  logger,
		sources: map[string]connectedSource{},
	}
}

// Run loads what other replicas store until ctx is canceled.
func (r *Registry) Run(ctx context.Context) error {
	ticker := r.clock.NewTicker(SyncInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
		}
		if err := r.loadSnapshots(ctx); err != nil && ctx.Err() == nil {
			r.logger.ErrorContext(ctx, "load feed snapshots", "error", err)
		}
	}
}

// MeasureAges returns the seconds since each connected feed's last successful read, or +Inf
// before the first.
func (r *Registry) MeasureAges() map[string]float64 {
	return lo.MapValues(r.sources, func(source connectedSource, _ string) float64 { return source.measureAge() })
}

func (r *Registry) loadSnapshots(ctx context.Context) error {
	var failures []error
	for name, source := range r.sources {
		if err := source.Load(ctx); err != nil {
			failures = append(failures, fmt.Errorf("feed %q: %w", name, err))
		}
	}
	return errors.Join(failures...)
}
