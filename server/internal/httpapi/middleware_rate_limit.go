package httpapi

import (
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter/memorystore"

	"passfold/server/internal/apperror"
)

// ipv6ClientPrefixBits is the size of the network that one IPv6 client controls.
const ipv6ClientPrefixBits = 64

// newRateLimitMiddleware counts in this process's memory, so that it works while Redis is down.
func newRateLimitMiddleware(options Options) (gin.HandlerFunc, error) {
	limitSignIn, err := newClientLimiter(options.SignInRequestsPerMinute)
	if err != nil {
		return nil, err
	}
	limitOtherRoutes, err := newClientLimiter(options.RequestsPerMinute)
	if err != nil {
		return nil, err
	}
	return func(c *gin.Context) {
		switch c.FullPath() {
		case "/healthz", "/readyz":
		case "/auth/code", "/auth/verify":
			limitSignIn(c)
		default:
			limitOtherRoutes(c)
		}
	}, nil
}

func newClientLimiter(requestsPerMinute uint64) (gin.HandlerFunc, error) {
	if requestsPerMinute == 0 {
		return func(*gin.Context) {}, nil
	}
	store, err := memorystore.New(&memorystore.Config{
		Tokens:        requestsPerMinute,
		Interval:      time.Minute,
		SweepInterval: time.Minute,
		SweepMinTTL:   2 * time.Minute,
	})
	if err != nil {
		return nil, err
	}
	return func(c *gin.Context) {
		_, _, resetUnixNano, isAllowed, err := store.Take(c.Request.Context(), getClientKey(c))
		if err == nil && !isAllowed {
			err = apperror.NewRateLimited(time.Until(time.Unix(0, int64(resetUnixNano))),
				"at most %d requests per minute are accepted from one address", requestsPerMinute)
		}
		if err != nil {
			WriteError(c, err)
		}
	}, nil
}

func getClientKey(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return clientIP
}
