package payment_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/payment"
)

var exampleID = uuid.MustParse("01890a5d-ac96-774b-bcce-b302099a8057")

func startGateway(t *testing.T, handler http.HandlerFunc) payment.Gateway {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return payment.NewHTTPGateway(server.URL+"/v1/", "secret-key")
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

func TestCreateIntentSendsTheDocumentedRequest(t *testing.T) {
	var route, authorization string
	var body []byte
	gateway := startGateway(t, func(_ http.ResponseWriter, r *http.Request) {
		route, authorization = r.Method+" "+r.URL.Path, r.Header.Get("Authorization")
		body, _ = io.ReadAll(r.Body)
	})

	err := gateway.CreateIntent(t.Context(), exampleID,
		payment.IntentParams{BusinessID: exampleID, OrderID: exampleID, Amount: 1500, Currency: "GBP"})

	require.NoError(t, err)
	assert.Equal(t, "PUT /v1/intents/01890a5d-ac96-774b-bcce-b302099a8057", route)
	assert.Equal(t, "Bearer secret-key", authorization)
	assert.JSONEq(t, `{
		"businessId": "01890a5d-ac96-774b-bcce-b302099a8057", "orderId": "01890a5d-ac96-774b-bcce-b302099a8057",
		"amount": 1500, "currency": "GBP"
	}`, string(body))
}

func TestConfirmReadsTheDocumentedDecline(t *testing.T) {
	gateway := startGateway(t, respondWith(http.StatusOK,
		`{"status": "declined", "declineReason": "insufficient funds", "card": {"brand": "visa", "last4": "9995"}}`))

	intent, err := gateway.Confirm(t.Context(), exampleID, "tok_1")

	require.NoError(t, err)
	assert.Equal(t, payment.Intent{
		Status:        payment.IntentDeclined,
		DeclineReason: "insufficient funds",
		Card:          &payment.CardSummary{Brand: "visa", Last4: "9995"},
	}, intent)
}

func TestGetIntentReportsAMissingIntent(t *testing.T) {
	gateway := startGateway(t, respondWith(http.StatusNotFound, `{"code": "intent_not_found"}`))

	_, err := gateway.GetIntent(t.Context(), exampleID)

	assert.ErrorIs(t, err, payment.ErrIntentNotFound)
}

func TestGetIntentDoesNotTakeAProxyErrorPageForAMissingIntent(t *testing.T) {
	gateway := startGateway(t, respondWith(http.StatusNotFound, "<h1>Not Found</h1>"))

	_, err := gateway.GetIntent(t.Context(), exampleID)

	require.ErrorContains(t, err, "status 404")
	assert.NotErrorIs(t, err, payment.ErrIntentNotFound)
}

func TestRedirectedRefundIsNotASuccess(t *testing.T) {
	gateway := startGateway(t, func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path != "/sign-in" {
			http.Redirect(w, r, "/sign-in", http.StatusFound)
		}
	})

	err := gateway.Refund(t.Context(), exampleID, payment.RefundParams{IntentID: exampleID, Amount: 1500})

	assert.ErrorContains(t, err, "status 302")
}

func TestTimeoutErrorDoesNotContainTheCardToken(t *testing.T) {
	gateway := startGateway(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	err := gateway.DeleteCard(ctx, "card_secret")

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), "card_secret")
}
