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

	"porchlight.app/server/internal/database"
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
	clock     clockwork.Clock
	logger    *slog.Logger
}

// NewRunner returns a Runner.
func NewRunner(db *database.DB, redisClient *redis.Client, clock clockwork.Clock, logger *slog.Logger) *Runner {
	return &Runner{
		db:        db,
		redis:     redisClient,
		client:    asynq.NewClientFromRedisClient(redisClient),
		handlers:  asynq.NewServeMux(),
		schedules: map[string]*schedule{},
		clock:     clock,
		logger:    logger,
	}
}

// Handle registers the handler of taskType. Its error is logged.
func (r *Runner) Handle(taskType string, handler func(ctx context.Context, payload []byte) error) {
	r.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		if err := handler(ctx, task.Payload()); err != nil {
			r.logFailure(ctx, taskType, err)
		}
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
	for _, queue := range []Queue{SOSQueue, DefaultQueue, scheduledQueue} {
		server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
			Queues:            map[string]int{string(queue): 1},
			Concurrency:       workersPerQueue,
			TaskCheckInterval: taskCheckInterval,
			ShutdownTimeout:   shutdownTimeout,
			BaseContext:       func() context.Context { return ctx },
			Logger:            asynqLogger{r.logger},
			LogLevel:          asynq.WarnLevel,
		})
		if err := server.Start(r.handlers); err != nil {
			return fmt.Errorf("start workers of queue %q: %w", queue, err)
		}
		defer server.Shutdown()
	}
	r.runScheduler(ctx)
	return nil
}

func (r *Runner) logFailure(ctx context.Context, name string, err error) {
	if ctx.Err() != context.Canceled {
		r.logger.ErrorContext(ctx, "job failed", "name", name, "error", err)
	}
}
