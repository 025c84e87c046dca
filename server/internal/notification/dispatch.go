package notification

import (
	"context"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"porchlight.app/server/internal/jobs"
)

const (
	deliveryTaskType = "notification:deliver"
	// Polling finds retries, expired leases and tasks that Redis lost.
	pollInterval = time.Second
	// An unreachable Redis delays a notification by this much at most.
	enqueueTimeout = 250 * time.Millisecond
	maxLocalTasks  = 16
)

var queueByPriority = map[Priority]jobs.Queue{
	PriorityNormal: jobs.DefaultQueue,
	PriorityHigh:   jobs.DefaultQueue,
	PrioritySOS:    jobs.SOSQueue,
}

// Run starts delivery tasks until ctx is canceled.
func (s *Service) Run(ctx context.Context) error {
	var dispatchers sync.WaitGroup
	for priority := range queueByPriority {
		dispatchers.Go(func() { s.runDispatcher(ctx, priority) })
	}
	dispatchers.Wait()
	return nil
}

// signalDispatcher never blocks: one waiting signal covers every row committed before it is read.
func (s *Service) signalDispatcher(priority Priority) {
	select {
	case s.dispatchSignals[priority] <- struct{}{}:
	default:
	}
}

func (s *Service) runDispatcher(ctx context.Context, priority Priority) {
	ticker := s.dependencies.Clock.NewTicker(pollInterval)
	defer ticker.Stop()
	var localTasks errgroup.Group
	localTasks.SetLimit(maxLocalTasks)

	for {
		select {
		case <-ctx.Done():
			_ = localTasks.Wait() // Each task logs its own error.
			return
		case <-ticker.Chan():
			isDue, err := s.store.hasDueRecords(ctx, priority, s.dependencies.Clock.Now())
			s.logError(ctx, "poll notifications", err)
			if isDue {
				s.signalDispatcher(priority)
			}
		case <-s.dispatchSignals[priority]:
			// While Redis is down, this replica runs the task itself.
			if s.enqueueTask(ctx, priority) != nil {
				localTasks.Go(func() error {
					s.logError(ctx, "deliver notifications", s.deliverBatches(ctx, priority))
					return nil
				})
			}
		}
	}
}

func (s *Service) enqueueTask(ctx context.Context, priority Priority) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	return s.dependencies.Jobs.Enqueue(ctx, queueByPriority[priority], deliveryTaskType, []byte(priority))
}

func (s *Service) logError(ctx context.Context, operation string, err error) {
	if err != nil && ctx.Err() == nil {
		s.dependencies.Logger.ErrorContext(ctx, operation, "error", err)
	}
}
