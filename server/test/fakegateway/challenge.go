package fakegateway

import (
	_ "embed"
	"html/template"
	"net/http"

	"passfold/server/internal/money"
	"passfold/server/internal/payment"
)

//go:embed challenge.html
var challengeHTML string

var challengeTemplate = template.Must(
	template.New("challenge").Funcs(template.FuncMap{"formatMoney": money.Format}).Parse(challengeHTML),
)

func showChallenge(w http.ResponseWriter, r *http.Request, charge *intent) {
	if charge.chargedCard.Number != ChallengeCard {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	_ = challengeTemplate.Execute(w, charge)
}

func answerChallenge(w http.ResponseWriter, r *http.Request, charge *intent) {
	if charge.Status == payment.IntentRequiresChallenge {
		switch r.PostFormValue("result") {
		case "approve":
			charge.approve()
		case "fail":
			charge.decline("card verification failed")
		default:
			http.Error(w, "result must be approve or fail", http.StatusBadRequest)
			return
		}
	}
	showChallenge(w, r, charge)
}
