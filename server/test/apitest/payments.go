package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/fakegateway"
)

// Intent is the fake gateway's record of one card charge.
type Intent struct {
	Status         string
	Amount         int64
	RefundedAmount int64
}

// NewCard exchanges a card number for a token, and returns it as the cardToken field of a request.
// The card expires in December 2030 unless overrides say otherwise.
func (c *Client) NewCard(number string, overrides ...JSON) JSON {
	c.T.Helper()
	card := MergeJSON(JSON{"number": number, "expMonth": 12, "expYear": 2030, "cvc": "123"}, overrides...)
	return JSON{"cardToken": Decode[JSON](c.Post(fakegateway.TokenPath, card), http.StatusOK)["token"]}
}

// QuoteOrder prices the order. It ignores the fields that only a pay request has.
func (c *Client) QuoteOrder(orderID uuid.UUID, fields ...JSON) api.Quote {
	c.T.Helper()
	options := MergeJSON(JSON{}, fields...)
	for _, cardField := range []string{"cardToken", "savedCardId", "saveCard"} {
		delete(options, cardField)
	}
	return Decode[api.Quote](c.Post("/orders/"+orderID.String()+"/quote", options), http.StatusOK)
}

// PreparePayment quotes the order, and returns fields with the quote's hash as a pay request's body.
func (c *Client) PreparePayment(orderID uuid.UUID, fields ...JSON) JSON {
	c.T.Helper()
	return MergeJSON(JSON{"quoteHash": c.QuoteOrder(orderID, fields...).QuoteHash}, fields...)
}

// SendPayment sends a pay request with exactly the given body.
func (c *Client) SendPayment(orderID uuid.UUID, body JSON) *Response {
	c.T.Helper()
	return c.Post("/orders/"+orderID.String()+"/pay", body)
}

// TryPayOrder quotes the order and sends a pay request with the given fields.
func (c *Client) TryPayOrder(orderID uuid.UUID, fields ...JSON) *Response {
	c.T.Helper()
	return c.SendPayment(orderID, c.PreparePayment(orderID, fields...))
}

// PayOrder is TryPayOrder for a payment that must succeed. It uses an approved Visa card unless
// fields name another.
func (c *Client) PayOrder(orderID uuid.UUID, fields ...JSON) api.Order {
	c.T.Helper()
	body := MergeJSON(JSON{}, fields...)
	if body["cardToken"] == nil && body["savedCardId"] == nil {
		body = MergeJSON(body, c.NewCard(fakegateway.ApprovedVisa))
	}
	paid := Decode[api.Order](c.TryPayOrder(orderID, body), http.StatusOK)
	require.Equal(c.T, api.OrderStatusPaid, paid.Status)
	return paid
}

// GetOrder returns the order, which also reconciles it with the gateway.
func (c *Client) GetOrder(orderID uuid.UUID) api.Order {
	c.T.Helper()
	return Get[api.Order](c, "/orders/"+orderID.String())
}

// AnswerChallenge submits the bank's 3-D Secure page with the result "approve" or "fail".
func (c *Client) AnswerChallenge(challengeURL, result string) {
	c.T.Helper()
	c.WithHeader("Content-Type", "application/x-www-form-urlencoded").
		Post(challengeURL, []byte("result="+result)).RequireStatus(http.StatusOK)
}

// ListIntents runs the due jobs, and returns the order's charges at the gateway, newest first.
func (s *Server) ListIntents(orderID uuid.UUID) []Intent {
	s.t.Helper()
	s.RunDueJobs()
	return Get[struct{ Items []Intent }](s.Anonymous, fakegateway.BasePath+"/intents?orderId="+orderID.String()).Items
}
