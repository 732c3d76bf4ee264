package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"passfold/server/api"
	"passfold/server/internal/apperror"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Options holds what differs between the production and dev entry points.
type Options struct {
	// GetBaseURL returns the base of the absolute URLs that a request's response and emails contain.
	GetBaseURL func(*http.Request) string
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies []string
	// The limits apply to each client address. Zero means no limit.
	RequestsPerMinute       uint64
	SignInRequestsPerMinute uint64
}

// NewRouter returns the handler of every API route.
func (s *Server) NewRouter(options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	limitRate, err := newRateLimitMiddleware(options)
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	engine.Use(logRequest, gin.CustomRecoveryWithWriter(nil, reportPanic), s.setResponseHeaders, limitRate)
	engine.NoRoute(func(c *gin.Context) {
		WriteError(c, apperror.New(apperror.NotFound, "no route matches the request's method and path"))
	})
	engine.GET("/ws", s.openLiveConnection)

	routes := engine.Group("",
		s.newRequestContextMiddleware(operations, options.GetBaseURL),
		s.authorizeRequest,
		validateRequest,
		s.deduplicateRequest,
	)
	handlers := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{detachContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         WriteError,
		ResponseErrorHandlerFunc: WriteError,
	})
	api.RegisterHandlersWithOptions(routes, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return engine, nil
}

// detachContext gives handlers a copy of the pooled *gin.Context as their context.Context, because
// database/sql and net/http can still read a context after the handler has returned.
func detachContext(handle api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return handle(c.Copy(), request)
	}
}
