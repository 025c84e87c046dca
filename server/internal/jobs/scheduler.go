package jobs

import (
	"context"
	"fmt"
	"sync"
	"time"
)

const schedulerTickInterval = time.Second

type schedule struct {
	name     string
	interval time.Duration
	job      func(ctx context.Context) error
	running  sync.Mutex
}

// Schedule runs job when a replica starts and then every interval, on one replica per period.
// Runs on two replicas can overlap, so job must be idempotent.
func (r *Runner) Schedule(name string, interval time.Duration, job func(ctx context.Context) error) {
	entry := &schedule{name: name, interval: interval, job: job}
	r.schedules[name] = entry
	r.Handle(name, func(ctx context.Context, _ []byte) error { return entry.runUnlessRunning(ctx) })
}

// RunJob runs the scheduled job called name on this replica and waits for it.
func (r *Runner) RunJob(ctx context.Context, name string) error {
	entry, ok := r.schedules[name]
	if !ok {
		return fmt.Errorf("no scheduled job has the name %q", name)
	}
	entry.running.Lock()
	defer entry.running.Unlock()
	return entry.job(ctx)
}

func (s *schedule) runUnlessRunning(ctx context.Context) error {
	if !s.running.TryLock() {
		return nil
	}
	defer s.running.Unlock()
	return s.job(ctx)
}

// asynq's own Scheduler would enqueue one copy per replica, so periods are claimed in PostgreSQL.
func (r *Runner) runScheduler(ctx context.Context) {
	ticker := r.clock.NewTicker(schedulerTickInterval)
	defer ticker.Stop()
	var dispatches sync.WaitGroup
	defer dispatches.Wait()

	for isStartup := true; ; isStartup = false {
		names, err := r.claimDueJobs(ctx, isStartup)
		if err != nil {
			r.logFailure(ctx, "scheduler", err)
		}
		for _, name := range names {
			dispatches.Go(func() { r.dispatchJob(ctx, r.schedules[name]) })
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
		}
	}
}

// While Redis is down, the replica that claimed the period runs the job itself.
func (r *Runner) dispatchJob(ctx context.Context, entry *schedule) {
	enqueueContext, cancel := context.WithTimeout(ctx, schedulerTickInterval)
	defer cancel()
	if r.Enqueue(enqueueContext, scheduledQueue, entry.name, nil) != nil {
		r.recordRun(ctx, entry.name, entry.runUnlessRunning(ctx))
	}
}
