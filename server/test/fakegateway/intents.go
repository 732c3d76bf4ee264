package fakegateway

import (
	"net/http"
	"slices"
	"time"

	"passfold/server/internal/payment"
)

const (
	confirmTimeout   = 30 * time.Second
	challengeTimeout = 30 * time.Minute
)

type intent struct {
	payment.Intent
	payment.IntentParams
	ID             string `json:"id"`
	RefundedAmount int64  `json:"refundedAmount"`

	chargedCard card
	createdAt   time.Time
}

func (i *intent) approve() {
	i.Status, i.ChallengeURL = payment.IntentSucceeded, ""
}

func (i *intent) decline(reason string) {
	i.Status, i.ChallengeURL, i.DeclineReason = payment.IntentDeclined, "", reason
}

// withIntent passes the intent named in the path to next, after applying the challenge timeout.
func (g *Gateway) withIntent(next func(http.ResponseWriter, *http.Request, *intent)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		charge, exists := g.intentsByID[r.PathValue("id")]
		if !exists {
			writeError(w, http.StatusNotFound, "intent_not_found")
			return
		}
		if charge.Status == payment.IntentRequiresChallenge && g.clock.Since(charge.createdAt) >= challengeTimeout {
			charge.decline("card verification timed out")
		}
		next(w, r, charge)
	}
}

func (g *Gateway) createIntent(w http.ResponseWriter, r *http.Request) {
	charge := &intent{ID: r.PathValue("id"), createdAt: g.clock.Now()}
	charge.Status = payment.IntentCreated
	if !decodeBody(w, r, &charge.IntentParams) {
		return
	}
	if charge.Amount <= 0 {
		writeError(w, http.StatusBadRequest, "invalid_amount")
		return
	}
	if _, exists := g.intentsByID[charge.ID]; !exists {
		g.intentsByID[charge.ID] = charge
		g.intents = append(g.intents, charge)
	}
	w.WriteHeader(http.StatusNoContent)
}

func getIntent(w http.ResponseWriter, _ *http.Request, charge *intent) {
	writeJSON(w, http.StatusOK, charge)
}

func (g *Gateway) confirmIntent(w http.ResponseWriter, r *http.Request, charge *intent) {
	var body struct{ CardToken string }
	if !decodeBody(w, r, &body) {
		return
	}
	if charge.Status == payment.IntentCreated {
		g.chargeCard(charge, body.CardToken)
	}
	if charge.chargedCard.Number == TimeoutCard {
		writeError(w, http.StatusGatewayTimeout, "timeout")
		return
	}
	writeJSON(w, http.StatusOK, charge)
}

func (g *Gateway) chargeCard(charge *intent, cardToken string) {
	chargedCard, exists := g.cardsByToken[cardToken]
	if !exists {
		charge.decline("card details are no longer valid")
		return
	}
	charge.chargedCard, charge.Card = chargedCard, chargedCard.summarize()
	switch {
	case g.clock.Since(charge.createdAt) >= confirmTimeout:
		charge.decline("payment timed out")
	case chargedCard.Number == DeclinedCard:
		charge.decline("insufficient funds")
	case chargedCard.Number == ChallengeCard:
		// A relative URL resolves to whichever host the phone reached the API on.
		charge.Status, charge.ChallengeURL = payment.IntentRequiresChallenge, challengePath+charge.ID
	default:
		charge.approve()
	}
}

func (g *Gateway) createRefund(w http.ResponseWriter, r *http.Request) {
	var refund payment.RefundParams
	if !decodeBody(w, r, &refund) {
		return
	}
	refundID := r.PathValue("id")
	charge, exists := g.intentsByID[refund.IntentID.String()]
	switch {
	case g.refundIDs[refundID]:
		w.WriteHeader(http.StatusNoContent)
	case !exists:
		writeError(w, http.StatusNotFound, "intent_not_found")
	case charge.Status != payment.IntentSucceeded:
		writeError(w, http.StatusConflict, "intent_not_succeeded")
	case refund.Amount <= 0 || charge.RefundedAmount+refund.Amount > charge.Amount:
		writeError(w, http.StatusBadRequest, "invalid_amount")
	default:
		g.refundIDs[refundID] = true
		charge.RefundedAmount += refund.Amount
		w.WriteHeader(http.StatusNoContent)
	}
}

func (g *Gateway) listIntents(w http.ResponseWriter, r *http.Request) {
	orderID := r.URL.Query().Get("orderId")
	items := []*intent{}
	for _, charge := range slices.Backward(g.intents) {
		if orderID == "" || charge.OrderID.String() == orderID {
			items = append(items, charge)
		}
	}
	writeJSON(w, http.StatusOK, map[string]any{"items": items})
}
