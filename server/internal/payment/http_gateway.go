package payment

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	// requestTimeout lets CreateIntent and Confirm both finish within the app's 15 s timeout.
	requestTimeout     = 6 * time.Second
	maxIdleConnections = 64
	maxResponseBytes   = 64 << 10
)

// HTTPGateway is the Gateway that speaks the protocol in docs/payment-gateway.md.
type HTTPGateway struct {
	baseURL string
	apiKey  string
	client  *http.Client
}

// NewHTTPGateway returns a client for the gateway at baseURL.
func NewHTTPGateway(baseURL, apiKey string) *HTTPGateway {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return &HTTPGateway{
		baseURL: strings.TrimSuffix(baseURL, "/"),
		apiKey:  apiKey,
		client:  &http.Client{Transport: transport, Timeout: requestTimeout, CheckRedirect: refuseRedirect},
	}
}

// refuseRedirect keeps the 200 of some other page, such as a proxy's sign-in, from passing for a refund.
func refuseRedirect(*http.Request, []*http.Request) error {
	return http.ErrUseLastResponse
}

// Tokens travel in the body, because URLs appear in errors and logs.
type cardTokenBody struct {
	CardToken string `json:"cardToken"`
}

// CreateIntent implements Gateway.
func (g *HTTPGateway) CreateIntent(ctx context.Context, intentID uuid.UUID, params IntentParams) error {
	return g.sendRequest(ctx, http.MethodPut, "/intents/"+intentID.String(), params, nil)
}

// Confirm implements Gateway.
func (g *HTTPGateway) Confirm(ctx context.Context, intentID uuid.UUID, cardToken string) (Intent, error) {
	var intent Intent
	path := "/intents/" + intentID.String() + "/confirm"
	err := g.sendRequest(ctx, http.MethodPost, path, cardTokenBody{cardToken}, &intent)
	return intent, err
}

// GetIntent implements Gateway.
func (g *HTTPGateway) GetIntent(ctx context.Context, intentID uuid.UUID) (Intent, error) {
	var intent Intent
	err := g.sendRequest(ctx, http.MethodGet, "/intents/"+intentID.String(), nil, &intent)
	return intent, err
}

// SaveCard implements Gateway.
func (g *HTTPGateway) SaveCard(ctx context.Context, intentID uuid.UUID) (ReusableCard, error) {
	var card ReusableCard
	err := g.sendRequest(ctx, http.MethodPost, "/intents/"+intentID.String()+"/save-card", nil, &card)
	return card, err
}

// DeleteCard implements Gateway.
func (g *HTTPGateway) DeleteCard(ctx context.Context, cardToken string) error {
	return g.sendRequest(ctx, http.MethodPost, "/cards/delete", cardTokenBody{cardToken}, nil)
}

// Refund implements Gateway.
func (g *HTTPGateway) Refund(ctx context.Context, refundID uuid.UUID, params RefundParams) error {
	return g.sendRequest(ctx, http.MethodPut, "/refunds/"+refundID.String(), params, nil)
}

// sendRequest encodes body and decodes the response into result. Either may be nil.
func (g *HTTPGateway) sendRequest(ctx context.Context, method, path string, body, result any) error {
	var requestBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&requestBody).Encode(body); err != nil {
			return fmt.Errorf("encode gateway request %s %s: %w", method, path, err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, g.baseURL+path, &requestBody)
	if err != nil {
		return fmt.Errorf("build gateway request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+g.apiKey)
	request.Header.Set("Content-Type", "application/json")

	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("send gateway request: %w", err)
	}
	defer response.Body.Close()
	if err := decodeResponse(response, result); err != nil {
		return fmt.Errorf("gateway response to %s %s: %w", method, path, err)
	}
	return nil
}

func decodeResponse(response *http.Response, result any) error {
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		// A bare 404 can come from a proxy, so it does not prove that no money was taken.
		var failure struct{ Code string }
		if json.Unmarshal(body, &failure) == nil && failure.Code == "intent_not_found" {
			return ErrIntentNotFound
		}
		return fmt.Errorf("status %d", response.StatusCode)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(body, result)
}
