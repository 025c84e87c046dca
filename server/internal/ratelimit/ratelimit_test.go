package ratelimit_test

import (
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/ratelimit"
)

var (
	singleAttemptLimit = ratelimit.Limit{Name: "test", MaxCount: 1, Window: 15 * time.Minute}
	counter            = singleAttemptLimit.ForSubject("dana@example.com")
	errMismatch        = errors.New("mismatch")
)

type testLimiter struct {
	*ratelimit.Limiter
	server *miniredis.Miniredis
	clock  *clockwork.FakeClock
}

func createLimiter(t *testing.T, server *miniredis.Miniredis) testLimiter {
	client, clock := redis.NewClient(&redis.Options{Addr: server.Addr()}), clockwork.NewFakeClock()
	t.Cleanup(func() { client.Close() })
	return testLimiter{Limiter: ratelimit.NewLimiter(client, clock, slog.New(slog.DiscardHandler)), server: server, clock: clock}
}

func (l testLimiter) advanceTime(duration time.Duration) {
	l.server.FastForward(duration)
	l.clock.Advance(duration)
}

func runWithAndWithoutRedis(t *testing.T, test func(t *testing.T, limiter testLimiter)) {
	for name, redisError := range map[string]string{"with Redis": "", "without Redis": "ERR unavailable"} {
		t.Run(name, func(t *testing.T) {
			server := miniredis.RunT(t)
			server.SetError(redisError)
			test(t, createLimiter(t, server))
		})
	}
}

func TestLimitSpansReplicas(t *testing.T) {
	server := miniredis.RunT(t)
	require.NoError(t, createLimiter(t, server).CountAttempt(t.Context(), counter))

	require.ErrorIs(t, createLimiter(t, server).CountAttempt(t.Context(), counter), ratelimit.ErrLimitExceeded)
}

func TestRefusalStatesTheRemainingTime(t *testing.T) {
	runWithAndWithoutRedis(t, func(t *testing.T, limiter testLimiter) {
		require.NoError(t, limiter.CountAttempt(t.Context(), counter))
		limiter.advanceTime(270 * time.Second)

		refusal, _ := errors.AsType[*apperror.Error](limiter.CountAttempt(t.Context(), counter))

		require.Equal(t, "Too many tries. Try again in 11 min.", refusal.Message)
	})
}

func TestCounterResetsAfterItsWindow(t *testing.T) {
	runWithAndWithoutRedis(t, func(t *testing.T, limiter testLimiter) {
		require.NoError(t, limiter.CountAttempt(t.Context(), counter))

		limiter.advanceTime(15 * time.Minute)

		require.NoError(t, limiter.CountAttempt(t.Context(), counter))
	})
}

func TestRefusedAttemptIncrementsNoCounter(t *testing.T) {
	runWithAndWithoutRedis(t, func(t *testing.T, limiter testLimiter) {
		otherCounter := singleAttemptLimit.ForSubject("maya@example.com")
		require.NoError(t, limiter.CountAttempt(t.Context(), counter))

		require.Error(t, limiter.CountAttempt(t.Context(), otherCounter, counter))

		require.NoError(t, limiter.CountAttempt(t.Context(), otherCounter))
	})
}

func TestLimitFailuresCountsNeitherSuccessesNorOtherErrors(t *testing.T) {
	runWithAndWithoutRedis(t, func(t *testing.T, limiter testLimiter) {
		for _, expectedError := range []error{nil, errors.New("database is down"), nil} {
			actualError := limiter.LimitFailures(t.Context(), []ratelimit.Counter{counter}, errMismatch, func() error { return expectedError })

			require.Equal(t, expectedError, actualError)
		}
	})
}

func TestConcurrentFailuresCannotExceedTheLimit(t *testing.T) {
	runWithAndWithoutRedis(t, func(t *testing.T, limiter testLimiter) {
		var concurrentError error

		_ = limiter.LimitFailures(t.Context(), []ratelimit.Counter{counter}, errMismatch, func() error {
			concurrentError = limiter.LimitFailures(t.Context(), []ratelimit.Counter{counter}, errMismatch, func() error { return errMismatch })
			return errMismatch
		})

		require.ErrorIs(t, concurrentError, ratelimit.ErrLimitExceeded)
	})
}
