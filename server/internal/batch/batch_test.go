package batch_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/batch"
)

func TestEachCallerReceivesItsOwnOutput(t *testing.T) {
	batcher := batch.New(func(_ context.Context, inputs []int) ([]int, error) { return inputs, nil })
	outputs := make([]int, 5)

	var callers sync.WaitGroup
	for index := range outputs {
		callers.Go(func() { outputs[index], _ = batcher.Submit(t.Context(), index+1) })
	}
	callers.Wait()

	require.Equal(t, []int{1, 2, 3, 4, 5}, outputs)
}

func TestCallsQueuedDuringOneBatchShareTheNext(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		batchSizes := make(chan int)
		batcher := batch.New(func(_ context.Context, inputs []int) ([]int, error) {
			batchSizes <- len(inputs)
			return inputs, nil
		})

		for input := range 4 {
			go func() { _, _ = batcher.Submit(t.Context(), input) }()
			synctest.Wait()
		}

		require.Equal(t, []int{1, 3}, []int{<-batchSizes, <-batchSizes})
	})
}

func TestBatchErrorReachesTheCaller(t *testing.T) {
	errStatement := errors.New("statement failed")
	batcher := batch.New(func(context.Context, []int) ([]int, error) { return nil, errStatement })

	_, err := batcher.Submit(t.Context(), 1)

	require.ErrorIs(t, err, errStatement)
}
