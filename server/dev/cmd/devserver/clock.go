package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// offsetClock runs in real time but can jump ahead, so that no e2e test waits for a deadline.
// A jump fires no timer: pollers notice it on their next tick.
type offsetClock struct {
	clockwork.Clock
	offsetNs atomic.Int64
}

func newOffsetClock() *offsetClock {
	return &offsetClock{Clock: clockwork.NewRealClock()}
}

func (c *offsetClock) Advance(duration time.Duration) { c.offsetNs.Add(int64(duration)) }

func (c *offsetClock) Now() time.Time { return c.Clock.Now().Add(time.Duration(c.offsetNs.Load())) }

func (c *offsetClock) Since(start time.Time) time.Duration { return c.Now().Sub(start) }

func (c *offsetClock) Until(end time.Time) time.Duration { return end.Sub(c.Now()) }
