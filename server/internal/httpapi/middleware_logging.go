package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequest logs the route template, because URLs contain emails and payment link tokens.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	clientCtx := c.Request.Context()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
	}
	if failure := c.Errors.Last(); failure != nil {
		attributes = append(attributes, slog.String("code", string(toAppError(failure.Err).Code)))
		if clientCtx.Err() != nil {
			attributes = append(attributes, slog.Bool("isClientDisconnected", true))
		} else if c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", failure.Err))
		}
	}
	slog.LogAttrs(clientCtx, level, "request", attributes...)
}

func reportPanic(c *gin.Context, recovered any) {
	WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
