package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

func init() {
	// Scan logs through a recorder, which ignores ParameterizedQueries.
	logger.RecorderParamsFilter = func(_ context.Context, sql string, _ ...any) (string, []any) {
		return sql, nil
	}
}

// newQueryLogger logs slow and failed statements without their parameters, which hold personal data.
func newQueryLogger() logger.Interface {
	return logger.New(slogWriter{}, logger.Config{
		LogLevel:                  logger.Warn,
		SlowThreshold:             slowQueryThreshold,
		IgnoreRecordNotFoundError: true,
		ParameterizedQueries:      true,
	})
}

// slogWriter replaces logger.NewSlogLogger, which renders every statement even when it logs nothing.
type slogWriter struct{}

func (slogWriter) Printf(format string, args ...any) {
	for _, arg := range args {
		// A query that ends because its client has disconnected is not a fault.
		if err, ok := arg.(error); ok && errors.Is(err, context.Canceled) {
			return
		}
	}
	slog.Warn("slow or failed query", "detail", fmt.Sprintf(format, args...))
}
