package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
)

// installLogger returns a JSON logger that also receives the output of net/http and go-redis.
func installLogger(level slog.Level) *slog.Logger {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: level}))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
	return logger
}

type redisLogger struct{ logger *slog.Logger }

// Printf logs at debug level: go-redis reports every failed dial, and its callers log the outage.
func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, "redis client", "detail", fmt.Sprintf(format, arguments...))
}
