// Package fakegateway serves the protocol in docs/payment-gateway.md from memory, together with a
// bank's 3-D Secure page, so that development and tests run the production gateway client.
package fakegateway

import (
	"encoding/json"
	"net/http"
	"sync"

	"github.com/jonboulle/clockwork"
)

const (
	// BasePath is the prefix of every path that the gateway serves.
	BasePath = "/dev/gateway"
	// TokenPath exchanges a card number for a token.
	TokenPath = BasePath + "/tokens"
	// APIKey is the only key that the gateway accepts.
	APIKey = "fake-gateway-key"

	challengePath = BasePath + "/challenges/"
)

// Gateway is an http.Handler. It serves one request at a time.
type Gateway struct {
	clock  clockwork.Clock
	router *http.ServeMux

	mutex         sync.Mutex
	isUnavailable bool
	cardsByToken  map[string]card
	intentsByID   map[string]*intent
	intents       []*intent
	refundIDs     map[string]bool
}

// New returns an empty gateway whose deadlines follow clock.
func New(clock clockwork.Clock) *Gateway {
	g := &Gateway{
		clock:        clock,
		router:       http.NewServeMux(),
		cardsByToken: map[string]card{},
		intentsByID:  map[string]*intent{},
		refundIDs:    map[string]bool{},
	}
	g.router.HandleFunc("POST "+TokenPath, g.createToken)
	g.router.HandleFunc("GET "+BasePath+"/intents", g.listIntents)
	g.router.HandleFunc("GET "+challengePath+"{id}", g.withIntent(showChallenge))
	g.router.HandleFunc("POST "+challengePath+"{id}", g.withIntent(answerChallenge))

	g.router.HandleFunc("PUT "+BasePath+"/intents/{id}", g.withAPIKey(g.createIntent))
	g.router.HandleFunc("GET "+BasePath+"/intents/{id}", g.withAPIKey(g.withIntent(getIntent)))
	g.router.HandleFunc("POST "+BasePath+"/intents/{id}/confirm", g.withAPIKey(g.withIntent(g.confirmIntent)))
	g.router.HandleFunc("POST "+BasePath+"/intents/{id}/save-card", g.withAPIKey(g.withIntent(g.saveCard)))
	g.router.HandleFunc("POST "+BasePath+"/cards/delete", g.withAPIKey(g.deleteCard))
	g.router.HandleFunc("PUT "+BasePath+"/refunds/{id}", g.withAPIKey(g.createRefund))
	return g
}

func (g *Gateway) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.router.ServeHTTP(w, r)
}

// SetUnavailable starts or ends an outage of the routes that the server calls.
func (g *Gateway) SetUnavailable(isUnavailable bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.isUnavailable = isUnavailable
}

func (g *Gateway) withAPIKey(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		switch {
		case g.isUnavailable:
			writeError(w, http.StatusServiceUnavailable, "unavailable")
		case r.Header.Get("Authorization") != "Bearer "+APIKey:
			writeError(w, http.StatusUnauthorized, "unauthenticated")
		default:
			next(w, r)
		}
	}
}

// decodeBody answers 400 and returns false when the body is not valid JSON.
func decodeBody(w http.ResponseWriter, r *http.Request, body any) bool {
	if err := json.NewDecoder(r.Body).Decode(body); err != nil {
		writeError(w, http.StatusBadRequest, "invalid_request")
		return false
	}
	return true
}

func writeError(w http.ResponseWriter, status int, code string) {
	writeJSON(w, status, map[string]string{"code": code})
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
