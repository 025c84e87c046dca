package batch_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/batch"
)

func newRecordingQueue(handlerError error) (*batch.Queue[int], <-chan []int) {
	batches := make(chan []int, 2)
	return batch.NewQueue(time.Second, slog.New(slog.DiscardHandler), func(_ context.Context, items []int) error {
		batches <- items
		return handlerError
	}), batches
}

func TestQueueCombinesItemsAddedDuringInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue, batches := newRecordingQueue(nil)
		go queue.Run(t.Context())

		for _, item := range []int{1, 2, 3} {
			queue.Add(item)
			synctest.Wait()
		}

		require.Equal(t, [][]int{{1}, {2, 3}}, [][]int{<-batches, <-batches})
	})
}

func TestQueueContinuesAfterHandlerError(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue, batches := newRecordingQueue(errors.New("handler failed"))
		go queue.Run(t.Context())
		queue.Add(1)
		<-batches

		queue.Add(2)

		require.Equal(t, []int{2}, <-batches)
	})
}

func TestQueueHandlesRemainingItemsWhenCanceled(t *testing.T) {
	queue, batches := newRecordingQueue(nil)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	queue.Add(1)

	queue.Run(ctx)

	require.Equal(t, []int{1}, <-batches)
}

func TestQueueDropsItemsBeyondItsLimit(t *testing.T) {
	queue, batches := newRecordingQueue(nil)

	queue.Add(make([]int, 100_001)...)
	queue.Flush(t.Context())

	require.Equal(t, 100_000, len(<-batches))
}
