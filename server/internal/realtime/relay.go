package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayQueueSize    = 16_384
	maxRelayBatchSize = 256
	gapReportInterval = time.Second
)

type relayMessage struct {
	Deliveries []delivery `json:"deliveries"`
	// FollowsGap is set when the sender lost deliveries before these.
	FollowsGap bool `json:"followsGap"`
}

// relay exchanges deliveries with the other replicas over Redis pub/sub. Each replica publishes
// on its own channel, which lets it skip its own messages without decoding them.
type relay struct {
	redis         *redis.Client
	logger        *slog.Logger
	channelPrefix string
	ownChannel    string
	queue         chan delivery
	hasGap        atomic.Bool
	onDelivery    func(delivery)
	onGap         func()
}

func newRelay(redisClient *redis.Client, logger *slog.Logger, onDelivery func(delivery), onGap func()) *relay {
	// Channels are shared by all logical databases of a Redis server.
	channelPrefix := fmt.Sprintf("realtime:%d:", redisClient.Options().DB)
	return &relay{
		redis:         redisClient,
		logger:        logger,
		channelPrefix: channelPrefix,
		ownChannel:    channelPrefix + uuid.NewString(),
		queue:         make(chan delivery, relayQueueSize),
		onDelivery:    onDelivery,
		onGap:         onGap,
	}
}

func (r *relay) enqueue(item delivery) {
	select {
	case r.queue <- item:
	default:
		r.hasGap.Store(true)
	}
}

func (r *relay) run(ctx context.Context) {
	subscription := r.redis.PSubscribe(ctx)
	// After an error, go-redis repeats the subscription when it has reconnected.
	err := subscription.PSubscribe(ctx, r.channelPrefix+"*")
	var receiver sync.WaitGroup
	receiver.Go(func() { r.receiveMessages(subscription, err != nil) })
	r.publishMessages(ctx)
	subscription.Close()
	receiver.Wait()
}

func (r *relay) publishMessages(ctx context.Context) {
	gapTicker := time.NewTicker(gapReportInterval)
	defer gapTicker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-gapTicker.C:
			if r.hasGap.Load() {
				r.publishBatch(ctx, nil)
			}
		case first := <-r.queue:
			r.publishBatch(ctx, r.fillBatch([]delivery{first}))
		}
	}
}

// flushQueue publishes what run left behind, so that a stopping replica's last frames arrive.
func (r *relay) flushQueue() {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	for hasMore := len(r.queue) > 0 || r.hasGap.Load(); hasMore && ctx.Err() == nil; hasMore = len(r.queue) > 0 {
		r.publishBatch(ctx, r.fillBatch(nil))
	}
}

func (r *relay) fillBatch(deliveries []delivery) []delivery {
	for len(r.queue) > 0 && len(deliveries) < maxRelayBatchSize {
		deliveries = append(deliveries, <-r.queue)
	}
	return deliveries
}

func (r *relay) publishBatch(ctx context.Context, deliveries []delivery) {
	message := relayMessage{Deliveries: deliveries, FollowsGap: r.hasGap.Swap(false)}
	payload, err := json.Marshal(message)
	if err == nil {
		err = r.redis.Publish(ctx, r.ownChannel, payload).Err()
	}
	if err == nil {
		return
	}
	r.hasGap.Store(true)
	if !message.FollowsGap && ctx.Err() == nil {
		r.logger.WarnContext(ctx, "publish frames to other replicas", "error", err)
	}
}

func (r *relay) receiveMessages(subscription *redis.PubSub, followsFailure bool) {
	for event := range subscription.ChannelWithSubscriptions() {
		switch event := event.(type) {
		case *redis.Subscription:
			// Messages were lost between a failure and this confirmation.
			if followsFailure {
				r.onGap()
			}
			followsFailure = true
		case *redis.Message:
			if event.Channel != r.ownChannel {
				r.handleMessage(event.Payload)
			}
		}
	}
}

func (r *relay) handleMessage(payload string) {
	var message relayMessage
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		r.logger.Error("decode frames from another replica", "error", err)
		return
	}
	if message.FollowsGap {
		r.onGap()
	}
	for _, item := range message.Deliveries {
		r.onDelivery(item)
	}
}
