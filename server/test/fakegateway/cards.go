package fakegateway

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"passfold/server/internal/payment"
)

// The test cards. Any other valid number is approved.
const (
	ApprovedVisa       = "4242424242424242"
	ApprovedMastercard = "5555555555554444"
	DeclinedCard       = "4000000000009995"
	ChallengeCard      = "4000000000003220"
	// TimeoutCard is charged, but its confirm request answers 504.
	TimeoutCard = "4000000000000119"
)

const reusableTokenPrefix = "card_"

var (
	numberPattern    = regexp.MustCompile(`^\d{12,19}$`)
	cvcPattern       = regexp.MustCompile(`^\d{3,4}$`)
	numberSeparators = strings.NewReplacer(" ", "", "-", "")
)

type card struct {
	Number   string `json:"number"`
	ExpMonth int    `json:"expMonth"`
	ExpYear  int    `json:"expYear"`
	CVC      string `json:"cvc"`
}

// CountReusableCards returns the number of saved cards that have not been deleted.
func (g *Gateway) CountReusableCards() int {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	cardCount := 0
	for token := range g.cardsByToken {
		if strings.HasPrefix(token, reusableTokenPrefix) {
			cardCount++
		}
	}
	return cardCount
}

func (g *Gateway) createToken(w http.ResponseWriter, r *http.Request) {
	var newCard card
	if !decodeBody(w, r, &newCard) {
		return
	}
	newCard.Number = numberSeparators.Replace(newCard.Number)
	if problems := newCard.findProblems(g.clock.Now()); len(problems) > 0 {
		writeJSON(w, http.StatusBadRequest, map[string]any{"code": "invalid_request", "details": problems})
		return
	}
	token := "tok_" + rand.Text()
	g.cardsByToken[token] = newCard
	writeJSON(w, http.StatusOK, map[string]string{"token": token})
}

func (g *Gateway) saveCard(w http.ResponseWriter, _ *http.Request, charge *intent) {
	if charge.Status != payment.IntentSucceeded {
		writeError(w, http.StatusConflict, "intent_not_succeeded")
		return
	}
	token := reusableTokenPrefix + charge.ID
	g.cardsByToken[token] = charge.chargedCard
	writeJSON(w, http.StatusOK, payment.ReusableCard{
		CardSummary: *charge.Card,
		Token:       token,
		Fingerprint: fmt.Sprintf("%x", sha256.Sum256([]byte(charge.chargedCard.Number))),
		ExpMonth:    charge.chargedCard.ExpMonth,
		ExpYear:     charge.chargedCard.ExpYear,
	})
}

func (g *Gateway) deleteCard(w http.ResponseWriter, r *http.Request) {
	var body struct{ CardToken string }
	if !decodeBody(w, r, &body) {
		return
	}
	delete(g.cardsByToken, body.CardToken)
	w.WriteHeader(http.StatusNoContent)
}

func (c card) findProblems(now time.Time) map[string]string {
	problems := map[string]string{}
	if !numberPattern.MatchString(c.Number) || !hasLuhnChecksum(c.Number) {
		problems["number"] = "is not a valid card number"
	}
	expiresAt := time.Date(c.ExpYear, time.Month(c.ExpMonth+1), 1, 0, 0, 0, 0, time.UTC)
	if c.ExpMonth < 1 || c.ExpMonth > 12 {
		problems["expMonth"] = "must be between 1 and 12"
	} else if !now.Before(expiresAt) {
		problems["expYear"] = "is in the past"
	}
	if !cvcPattern.MatchString(c.CVC) {
		problems["cvc"] = "must be 3 or 4 digits"
	}
	return problems
}

func (c card) summarize() *payment.CardSummary {
	summary := payment.CardSummary{Brand: "unknown", Last4: c.Number[len(c.Number)-4:]}
	switch c.Number[0] {
	case '2', '5':
		summary.Brand = "mastercard"
	case '3':
		summary.Brand = "amex"
	case '4':
		summary.Brand = "visa"
	}
	return &summary
}

func hasLuhnChecksum(number string) bool {
	sum := 0
	for index := range len(number) {
		digit := int(number[len(number)-1-index] - '0')
		if index%2 == 1 {
			digit *= 2
		}
		sum += digit/10 + digit%10
	}
	return sum%10 == 0
}
