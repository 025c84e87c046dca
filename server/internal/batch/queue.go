package batch

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

const maxQueueLength = 100_000

// Queue hands items to a handler in the background, in order and one batch at a time. Unlike
// Batcher it never makes the producer wait: a handler that falls too far behind loses new items.
type Queue[Item any] struct {
	minInterval time.Duration
	logger      *slog.Logger
	handle      func(ctx context.Context, items []Item) error
	hasItems    chan struct{}
	handling    sync.Mutex // Held while a batch is taken and handled.

	mutex        sync.Mutex
	items        []Item
	droppedCount int
}

// NewQueue returns a Queue that waits minInterval after each batch and logs the errors of handle.
func NewQueue[Item any](minInterval time.Duration, logger *slog.Logger, handle func(ctx context.Context, items []Item) error) *Queue[Item] {
	return &Queue[Item]{minInterval: minInterval, logger: logger, handle: handle, hasItems: make(chan struct{}, 1)}
}

// Add queues items without blocking.
func (q *Queue[Item]) Add(items ...Item) {
	q.mutex.Lock()
	keptCount := min(len(items), maxQueueLength-len(q.items))
	q.items = append(q.items, items[:keptCount]...)
	q.droppedCount += len(items) - keptCount
	q.mutex.Unlock()
	select {
	case q.hasItems <- struct{}{}:
	default:
	}
}

// Run handles batches until ctx is canceled, and then the items still queued.
func (q *Queue[Item]) Run(ctx context.Context) {
	handlerContext := context.WithoutCancel(ctx)
	defer q.Flush(handlerContext)
	for {
		select {
		case <-ctx.Done():
			return
		case <-q.hasItems:
			q.Flush(handlerContext)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(q.minInterval):
		}
	}
}

// Flush returns once every item added before the call has been handled.
func (q *Queue[Item]) Flush(ctx context.Context) {
	q.handling.Lock()
	defer q.handling.Unlock()

	q.mutex.Lock()
	items, droppedCount := q.items, q.droppedCount
	q.items, q.droppedCount = nil, 0
	q.mutex.Unlock()
	if droppedCount > 0 {
		q.logger.ErrorContext(ctx, "queue overflowed", "droppedCount", droppedCount)
	}
	if len(items) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, executeTimeout)
	defer cancel()
	if err := q.handle(ctx, items); err != nil {
		q.logger.ErrorContext(ctx, "handle queued items", "itemCount", len(items), "error", err)
	}
}
