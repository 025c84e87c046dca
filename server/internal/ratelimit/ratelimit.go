// Package ratelimit counts attempts per fixed window in Redis, so a limit spans all replicas.
// While Redis is unreachable each replica counts in its own memory, so an outage neither locks a
// family out nor allows unlimited guessing.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"porchlight.app/server/internal/apperror"
)

const redisTimeout = time.Second

// ErrLimitExceeded matches every refusal of a Limiter.
var ErrLimitExceeded = apperror.New(apperror.RateLimited, "rate_limited", "Too many tries. Try again later.")

// consumeScript increments every key and returns 0, or increments none and returns the
// milliseconds until the exhausted keys expire. ARGV holds maxCount and windowMs for each key.
var consumeScript = redis.NewScript(`
	local retryDelayMs = 0
	for index, key in ipairs(KEYS) do
		if tonumber(redis.call('GET', key) or 0) >= tonumber(ARGV[2 * index - 1]) then
			retryDelayMs = math.max(retryDelayMs, redis.call('PTTL', key), 1)
		end
	end
	if retryDelayMs > 0 then return retryDelayMs end
	for index, key in ipairs(KEYS) do
		if redis.call('INCR', key) == 1 then redis.call('PEXPIRE', key, ARGV[2 * index]) end
	end
	return 0`)

var refundScript = redis.NewScript(`
	for _, key in ipairs(KEYS) do
		if redis.call('DECR', key) <= 0 then redis.call('DEL', key) end
	end
	return 0`)

// Limit allows each subject MaxCount attempts in the Window that starts with its first attempt.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Counter is a Limit applied to one subject.
type Counter struct {
	limit Limit
	key   string
}

// ForSubject returns the Counter of subject, such as an email or an IP address. Redis receives
// only a hash of subject.
func (l Limit) ForSubject(subject string) Counter {
	return Counter{limit: l, key: fmt.Sprintf("ratelimit:%s:%x", l.Name, sha256.Sum256([]byte(subject)))}
}

// Limiter enforces limits.
type Limiter struct {
	redis    *redis.Client
	fallback *memoryStore
	logger   *slog.Logger
}

// NewLimiter returns a Limiter.
func NewLimiter(redisClient *redis.Client, clock clockwork.Clock, logger *slog.Logger) *Limiter {
	return &Limiter{redis: redisClient, fallback: newMemoryStore(clock), logger: logger}
}

// CountAttempt adds one attempt to every counter, or returns ErrLimitExceeded and adds none.
func (l *Limiter) CountAttempt(ctx context.Context, counters ...Counter) error {
	_, err := l.consumeAttempt(ctx, counters)
	return err
}

// LimitFailures runs operation unless a counter is exhausted, and counts the attempt only if
// operation returns countedError. The attempt is counted first and refunded afterwards, so
// concurrent attempts cannot exceed a limit.
func (l *Limiter) LimitFailures(ctx context.Context, counters []Counter, countedError error, operation func() error) error {
	refundAttempt, err := l.consumeAttempt(ctx, counters)
	if err != nil {
		return err
	}
	err = operation()
	if !errors.Is(err, countedError) {
		refundAttempt()
	}
	return err
}

// refundAttempt addresses the store that counted the attempt.
func (l *Limiter) consumeAttempt(ctx context.Context, counters []Counter) (refundAttempt func(), err error) {
	retryDelayMs, err := l.runScript(ctx, consumeScript, counters)
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit applied per replica", "error", err)
		return func() { l.fallback.refundAttempt(counters) }, buildRefusal(l.fallback.consumeAttempt(counters))
	}
	// A failed refund costs the subject one attempt.
	return func() { _, _ = l.runScript(ctx, refundScript, counters) }, buildRefusal(time.Duration(retryDelayMs) * time.Millisecond)
}

// A client's disconnection does not cancel the script.
func (l *Limiter) runScript(ctx context.Context, script *redis.Script, counters []Counter) (int64, error) {
	var keys []string
	var arguments []any
	for _, counter := range counters {
		keys = append(keys, counter.key)
		arguments = append(arguments, counter.limit.MaxCount, counter.limit.Window.Milliseconds())
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	return script.Run(ctx, l.redis, keys, arguments...).Int64()
}

// buildRefusal returns nil for a retryDelay of 0.
func buildRefusal(retryDelay time.Duration) error {
	if retryDelay == 0 {
		return nil
	}
	refusal := ErrLimitExceeded.WithDetail("the rate limit resets in %.0f s", retryDelay.Seconds())
	if retryDelay <= time.Hour {
		refusal.Message = fmt.Sprintf("Too many tries. Try again in %.0f min.", math.Ceil(retryDelay.Minutes()))
	}
	return refusal
}
