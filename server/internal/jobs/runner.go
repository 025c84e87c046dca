// Package jobs runs background work on asynq.
//
// Redis may be flushed at any time, so a task is only a prompt to look at PostgreSQL, which holds
// the obligation and its attempt count. Tasks are therefore never retried by asynq.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/metrics"
)

// Queue names a pool of workers.
type Queue string

// Each queue has its own workers, so that stalled ordinary tasks cannot delay an SOS.
const (
	SOSQueue       Queue = "sos"
	DefaultQueue   Queue = "default"
	scheduledQueue Queue = "scheduled"
)

const (
	workersPerQueue = 32
	// With asynq's default of 1 s, an idle worker starts a task up to 1.5 s late.
	taskCheckInterval = 50 * time.Millisecond
	taskTimeout       = 10 * time.Minute
	shutdownTimeout   = 5 * time.Second
)

// Runner executes tasks and scheduled jobs. Register both before calling Run.
type Runner struct {
	db        *database.DB
	redis     *redis.Client
	client    *asynq.Client
	handlers  *asynq.ServeMux
	schedules map[string]*schedule
	metrics   *metrics.Registry
	clock     clockwork.Clock
	logger    *slog.Logger
}

// NewRunner returns a Runner.
func NewRunner(db *database.DB, redisClient *redis.Client, registry *metrics.Registry, clock clockwork.Clock, logger *slog.Logger) *Runner {
	return &Runner{
		db:        db,
		redis:     redisClient,
		client:    asynq.NewClientFromRedisClient(redisClient),
		handlers:  asynq.NewServeMux(),
		schedules: map[string]*schedule{},
		metrics:   registry,
		clock:     clock,
		logger:    logger,
	}
}

// Handle registers the handler of taskType. Its error is logged.
func (r *Runner) Handle(taskType string, handler func(ctx context.Context, payload []byte) error) {
	r.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		r.recordRun(ctx, taskType, handler(ctx, task.Payload()))
		return nil
	})
}

// Enqueue adds a task, which any replica may execute.
func (r *Runner) Enqueue(ctx context.Context, queue Queue, taskType string, payload []byte) error {
	task := asynq.NewTask(taskType, payload, asynq.Queue(string(queue)), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := r.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue task of type %q: %w", taskType, err)
	}
	return nil
}

// Run executes tasks and scheduled jobs until ctx is canceled.
func (r *Runner) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, queue := range []Queue{SOSQueue, DefaultQueue, scheduledQueue} {
		group.Go(func() error { return r.runWorkers(ctx, queue) })
	}
	r.runScheduler(ctx)
	return group.Wait()
}

// runWorkers stops taking tasks first, then cancels the running ones and waits for them. With ctx
// as its BaseContext, asynq would discard the tasks that it takes while it stops ("Retry
// exhausted") and would not wait for their handlers.
func (r *Runner) runWorkers(ctx context.Context, queue Queue) error {
	tasksContext, cancelTasks := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelTasks()
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Queues:            map[string]int{string(queue): 1},
		Concurrency:       workersPerQueue,
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{r.logger.With("queue", queue)},
		LogLevel:          asynq.WarnLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(_ context.Context, task *asynq.Task) error {
		taskContext, cancel := context.WithTimeout(tasksContext, taskTimeout)
		defer cancel()
		return r.handlers.ProcessTask(taskContext, task)
	}))
	if err != nil {
		return fmt.Errorf("start workers of queue %q: %w", queue, err)
	}
	<-ctx.Done()
	server.Stop()
	cancelTasks()
	server.Shutdown()
	return nil
}

func (r *Runner) recordRun(ctx context.Context, name string, err error) {
	r.metrics.CountJobRun(name, err)
	if err != nil {
		r.logFailure(ctx, name, err)
	}
}

func (r *Runner) logFailure(ctx context.Context, name string, err error) {
	if ctx.Err() != context.Canceled {
		r.logger.ErrorContext(ctx, "job failed", "name", name, "error", err)
	}
}
