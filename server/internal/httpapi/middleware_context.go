package httpapi

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"passfold/server/api"
	"passfold/server/internal/publicurl"
)

const (
	requestTimeout   = 30 * time.Second
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"
)

type (
	operationKey   struct{}
	requestTimeKey struct{}
)

// operationsByRoute is keyed by method and Gin path, as in "GET /bookings/:id".
type operationsByRoute map[string]*openapi3.Operation

var loadOperations = sync.OnceValues(func() (operationsByRoute, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationsByRoute{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[method+" "+toGinPath.Replace(path)] = operation
		}
	}
	return operations, nil
})

// newRequestContextMiddleware gives the request's context its timeout, base URL, time and OpenAPI operation.
func (s *Server) newRequestContextMiddleware(
	operations operationsByRoute, getBaseURL func(*http.Request) string,
) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		ctx = publicurl.WithBase(ctx, getBaseURL(c.Request))
		ctx = context.WithValue(ctx, requestTimeKey{}, s.Clock.Now())
		ctx = context.WithValue(ctx, operationKey{}, operations[c.Request.Method+" "+c.FullPath()])
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func getOperation(ctx context.Context) *openapi3.Operation {
	return ctx.Value(operationKey{}).(*openapi3.Operation)
}

func getRequestTime(ctx context.Context) time.Time {
	return ctx.Value(requestTimeKey{}).(time.Time)
}

func (s *Server) setResponseHeaders(c *gin.Context) {
	c.Header("X-Server-Time", s.Clock.Now().UTC().Format(serverTimeLayout))
	c.Header("X-Content-Type-Options", "nosniff")
	// Without this, the phone's HTTP cache keeps responses, waiver answers included, after sign-out.
	c.Header("Cache-Control", "no-store")
}
