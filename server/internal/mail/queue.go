package mail

import (
	"context"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	queueCapacity      = 1024
	maxConcurrentSends = 8
	sendTimeout        = 30 * time.Second
)

// Queue sends email off the request path, once and from memory. It suits a message that holds a
// secret, which must not be stored, and that the user can request again.
type Queue struct {
	sender   Sender
	logger   *slog.Logger
	messages chan Message
}

// NewQueue returns a Queue, which sends while Run is active.
func NewQueue(sender Sender, logger *slog.Logger) *Queue {
	return &Queue{sender: sender, logger: logger, messages: make(chan Message, queueCapacity)}
}

// Enqueue never blocks. A failure to queue or send message is logged.
func (q *Queue) Enqueue(message Message) {
	select {
	case q.messages <- message:
	default:
		q.logger.Error("email dropped: the queue is full", "capacity", queueCapacity)
	}
}

// Run sends queued messages until ctx is canceled, then waits for the sends in progress.
func (q *Queue) Run(ctx context.Context) error {
	var sends errgroup.Group
	sends.SetLimit(maxConcurrentSends)
	for {
		select {
		case <-ctx.Done():
			return sends.Wait()
		case message := <-q.messages:
			sends.Go(func() error {
				q.sendMessage(ctx, message)
				return nil
			})
		}
	}
}

func (q *Queue) sendMessage(ctx context.Context, message Message) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), sendTimeout)
	defer cancel()
	if err := q.sender.Send(ctx, message); err != nil {
		q.logger.ErrorContext(ctx, "send email", "error", err)
	}
}
