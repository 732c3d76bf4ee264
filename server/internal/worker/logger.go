package worker

import (
	"fmt"
	"log/slog"
	"os"
)

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{}

func (asynqLogger) Debug(args ...any) { slog.Debug("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Info(args ...any)  { slog.Info("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Warn(args ...any)  { slog.Warn("asynq", "detail", fmt.Sprint(args...)) }
func (asynqLogger) Error(args ...any) { slog.Error("asynq", "detail", fmt.Sprint(args...)) }

func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
