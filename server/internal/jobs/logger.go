package jobs

import (
	"context"
	"fmt"
	"log/slog"
)

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.writeRecord(slog.LevelDebug, arguments) }
func (l asynqLogger) Info(arguments ...any)  { l.writeRecord(slog.LevelInfo, arguments) }
func (l asynqLogger) Warn(arguments ...any)  { l.writeRecord(slog.LevelWarn, arguments) }
func (l asynqLogger) Error(arguments ...any) { l.writeRecord(slog.LevelError, arguments) }
func (l asynqLogger) Fatal(arguments ...any) { l.writeRecord(slog.LevelError, arguments) }

func (l asynqLogger) writeRecord(level slog.Level, arguments []any) {
	l.logger.Log(context.Background(), level, "job queue", "detail", fmt.Sprint(arguments...))
}
