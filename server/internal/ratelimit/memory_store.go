package ratelimit

import (
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
)

// About 25 MB when full.
const maxMemoryCounterCount = 100_000

type window struct {
	attemptCount int
	endsAt       time.Time
}

// memoryStore is the equivalent of consumeScript and refundScript within one replica.
type memoryStore struct {
	clock   clockwork.Clock
	mutex   sync.Mutex
	windows *simplelru.LRU[string, window]
}

func newMemoryStore(clock clockwork.Clock) *memoryStore {
	return &memoryStore{clock: clock, windows: lo.Must(simplelru.NewLRU[string, window](maxMemoryCounterCount, nil))}
}

func (s *memoryStore) consumeAttempt(counters []Counter) (retryDelay time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.clock.Now()
	for _, counter := range counters {
		if current := s.getWindow(counter, now); current.attemptCount >= counter.limit.MaxCount {
			retryDelay = max(retryDelay, current.endsAt.Sub(now))
		}
	}
	if retryDelay == 0 {
		s.addAttempts(counters, 1, now)
	}
	return retryDelay
}

func (s *memoryStore) refundAttempt(counters []Counter) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.addAttempts(counters, -1, s.clock.Now())
}

func (s *memoryStore) addAttempts(counters []Counter, delta int, now time.Time) {
	for _, counter := range counters {
		current := s.getWindow(counter, now)
		if current.attemptCount += delta; current.attemptCount > 0 {
			s.windows.Add(counter.key, current)
		} else {
			s.windows.Remove(counter.key)
		}
	}
}

func (s *memoryStore) getWindow(counter Counter, now time.Time) window {
	if current, isFound := s.windows.Get(counter.key); isFound && now.Before(current.endsAt) {
		return current
	}
	return window{endsAt: now.Add(counter.limit.Window)}
}
