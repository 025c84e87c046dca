package ratelimit_test

import (
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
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

func createLimiter(t *testing.T, server *miniredis.Miniredis) *ratelimit.Limiter {
	client := redis.NewClient(&redis.Options{Addr: server.Addr()})
	t.Cleanup(func() { client.Close() })
	return ratelimit.NewLimiter(client, slog.New(slog.DiscardHandler))
}

func TestLimitSpansReplicas(t *testing.T) {
	server := miniredis.RunT(t)
	require.NoError(t, createLimiter(t, server).CountAttempt(t.Context(), counter))

	require.ErrorIs(t, createLimiter(t, server).CountAttempt(t.Context(), counter), ratelimit.ErrLimitExceeded)
}

func TestRefusalStatesTheRemainingTime(t *testing.T) {
	server := miniredis.RunT(t)
	limiter := createLimiter(t, server)
	require.NoError(t, limiter.CountAttempt(t.Context(), counter))
	server.FastForward(270 * time.Second)

	refusal, _ := errors.AsType[*apperror.Error](limiter.CountAttempt(t.Context(), counter))

	require.Equal(t, "Too many tries. Try again in 11 min.", refusal.Message)
}

func TestCounterResetsAfterItsWindow(t *testing.T) {
	server := miniredis.RunT(t)
	limiter := createLimiter(t, server)
	require.NoError(t, limiter.CountAttempt(t.Context(), counter))

	server.FastForward(15 * time.Minute)

	require.NoError(t, limiter.CountAttempt(t.Context(), counter))
}

func TestRefusedAttemptIncrementsNoCounter(t *testing.T) {
	limiter := createLimiter(t, miniredis.RunT(t))
	otherCounter := singleAttemptLimit.ForSubject("maya@example.com")
	require.NoError(t, limiter.CountAttempt(t.Context(), counter))

	require.Error(t, limiter.CountAttempt(t.Context(), otherCounter, counter))

	require.NoError(t, limiter.CountAttempt(t.Context(), otherCounter))
}

func TestLimitFailuresCountsNeitherSuccessesNorOtherErrors(t *testing.T) {
	limiter := createLimiter(t, miniredis.RunT(t))

	for _, expectedError := range []error{nil, errors.New("database is down"), nil} {
		actualError := limiter.LimitFailures(t.Context(), []ratelimit.Counter{counter}, errMismatch, func() error { return expectedError })

		require.Equal(t, expectedError, actualError)
	}
}

func TestConcurrentFailuresCannotExceedTheLimit(t *testing.T) {
	limiter := createLimiter(t, miniredis.RunT(t))
	var callCount atomic.Int32

	var attempts sync.WaitGroup
	for range 8 {
		attempts.Go(func() {
			_ = limiter.LimitFailures(t.Context(), []ratelimit.Counter{counter}, errMismatch, func() error {
				callCount.Add(1)
				return errMismatch
			})
		})
	}
	attempts.Wait()

	require.EqualValues(t, 1, callCount.Load())
}
