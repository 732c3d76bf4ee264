package middleware_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
	"passfold/server/test/apitest"
)

func TestInvalidRequestNamesEachField(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()

	response := customer.Post("/bookings", JSON{
		"sessionId":  "not-a-uuid",
		"companions": []JSON{{"name": strings.Repeat("a", 121)}},
		"partySize":  2,
	})

	response.RequireInvalidFields("sessionId", "companions.0.name", "companions.0.paysOwn", "partySize")
}

func TestInvalidRequestDoesNotQuoteValue(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	response := user.Patch("/account", JSON{"name": strings.Repeat("private ", 20)})

	response.RequireInvalidFields("name")
	assert.NotContains(t, string(response.Body), "private")
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()

	for path, expectedField := range map[string]string{
		"/notifications?limit=101":       "limit",
		"/notifications?limit=many":      "limit",
		"/notifications?limit=1&limit=2": "limit",
		"/notifications?cursor=invalid":  "cursor",
		"/sessions?date=2027-02-30":      "date",
		"/sessions?category=unknown":     "category",
		"/sessions/not-a-uuid":           "id",
		"/businesses?q=a%00":             "q",
		"/businesses?q=%FF":              "q",
		"/payment-links/a%00":            "token",
	} {
		customer.Get(path).RequireInvalidFields(expectedField)
	}
}

func TestTextWithNullCharacterIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	user.Patch("/account", JSON{"name": "Ada\x00"}).RequireInvalidFields("name")
}

func TestBodyOverLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.TryRequestSignInCode(strings.Repeat("a", 64<<10)).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).Anonymous.Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestResponseCarriesServerTime(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Anonymous.Get("/healthz")

	assert.Equal(t, "2027-03-01T09:00:00.000Z", response.Header.Get("X-Server-Time"))
}

func TestReadinessFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, server.App.DB.Close())

	server.Anonymous.Get("/readyz").RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestUnexpectedErrorIsNotRevealed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(userEmail)
	require.NoError(t, server.App.DB.Close())

	response := user.Get("/account")

	assert.JSONEq(t, `{"code": "internal_error", "message": "the server failed to handle the request"}`, string(response.Body))
}

// newRateLimitedServer allows each address one sign-in request and two other requests per minute.
func newRateLimitedServer(t *testing.T, trustedProxies ...string) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(_ *app.Dependencies, options *httpapi.Options) {
		options.SignInRequestsPerMinute, options.RequestsPerMinute, options.TrustedProxies = 1, 2, trustedProxies
	})
}

// listStatusesFrom sends one request for each X-Forwarded-For address.
func listStatusesFrom(server *apitest.Server, forwardedAddresses ...string) []int {
	user := server.SignIn(userEmail)
	var statuses []int
	for _, address := range forwardedAddresses {
		statuses = append(statuses, user.WithHeader("X-Forwarded-For", address).Get("/account").Status)
	}
	return statuses
}

func TestRateLimitIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := newRateLimitedServer(t)

	assert.Equal(t, []int{200, 200, 429}, listStatusesFrom(server, "192.0.2.1", "192.0.2.2", "192.0.2.3"))
}

func TestRateLimitCountsEachClientBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := newRateLimitedServer(t, "127.0.0.1")

	actual := listStatusesFrom(server, "192.0.2.1", "192.0.2.1", "192.0.2.1", "192.0.2.2")

	assert.Equal(t, []int{200, 200, 429, 200}, actual)
}

func TestRateLimitCountsIPv6NetworkAsOneClient(t *testing.T) {
	t.Parallel()
	server := newRateLimitedServer(t, "127.0.0.1")

	assert.Equal(t, []int{200, 200, 429}, listStatusesFrom(server, "2001:db8::1", "2001:db8::2", "2001:db8::3"))
}

func TestSignInRateLimitSpansEmails(t *testing.T) {
	t.Parallel()
	server := newRateLimitedServer(t)
	server.RequestSignInCode(userEmail)

	server.TryRequestSignInCode("grace@example.com").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestHealthChecksAreNotRateLimited(t *testing.T) {
	t.Parallel()
	server := newRateLimitedServer(t)

	for range 3 {
		server.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)
	}
}
