// Package batch combines concurrent calls into one, so that many requests share a statement.
package batch

import (
	"context"
	"sync"
	"time"
)

const (
	maxBatchSize   = 512
	executeTimeout = 10 * time.Second
)

// Batcher runs one batch at a time. A batch is whatever queued during the previous one: there is
// no timer and no cache, so a lone call does not wait and every result is computed after its call.
type Batcher[Input, Output any] struct {
	execute func(ctx context.Context, inputs []Input) ([]Output, error)

	mutex     sync.Mutex
	pending   []*call[Input, Output]
	isRunning bool
}

type call[Input, Output any] struct {
	input  Input
	output Output
	err    error
	done   chan struct{}
}

// New returns a Batcher. execute returns one output per input, in order. Its error fails every
// call of the batch, so inputs must be validated beforehand.
func New[Input, Output any](execute func(ctx context.Context, inputs []Input) ([]Output, error)) *Batcher[Input, Output] {
	return &Batcher[Input, Output]{execute: execute}
}

// Submit waits for the output of input. The batch runs outside any transaction in ctx.
func (b *Batcher[Input, Output]) Submit(ctx context.Context, input Input) (Output, error) {
	current := &call[Input, Output]{input: input, done: make(chan struct{})}
	b.mutex.Lock()
	b.pending = append(b.pending, current)
	if !b.isRunning {
		b.isRunning = true
		go b.drainQueue()
	}
	b.mutex.Unlock()

	select {
	case <-current.done:
		return current.output, current.err
	case <-ctx.Done():
		var zero Output
		return zero, ctx.Err()
	}
}

func (b *Batcher[Input, Output]) drainQueue() {
	for calls := b.takeBatch(); len(calls) > 0; calls = b.takeBatch() {
		b.executeBatch(calls)
	}
}

func (b *Batcher[Input, Output]) takeBatch() []*call[Input, Output] {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	size := min(len(b.pending), maxBatchSize)
	calls := b.pending[:size]
	b.pending = b.pending[size:]
	b.isRunning = size > 0
	return calls
}

func (b *Batcher[Input, Output]) executeBatch(calls []*call[Input, Output]) {
	// One caller's cancellation must not fail the others.
	ctx, cancel := context.WithTimeout(context.Background(), executeTimeout)
	defer cancel()

	inputs := make([]Input, len(calls))
	for index, current := range calls {
		inputs[index] = current.input
	}
	outputs, err := b.execute(ctx, inputs)
	for index, current := range calls {
		if current.err = err; err == nil {
			current.output = outputs[index]
		}
		close(current.done)
	}
}
