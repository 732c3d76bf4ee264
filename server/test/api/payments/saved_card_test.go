package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

// payAndSaveCard returns the saved card, and advances the clock so that the next use is later.
func payAndSaveCard(customer *apitest.Customer, number string, cardOverrides ...JSON) api.SavedCard {
	customer.PayOrder(holdSession(customer), customer.NewCard(number, cardOverrides...), saveCard)
	customer.Business.Server.Clock.Advance(time.Second)
	return listCards(customer)[0]
}

var expiresThisMonth = JSON{"expMonth": 3, "expYear": 2027}

func TestSavedCardIsListedWithoutItsToken(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	card := payAndSaveCard(customer, fakegateway.ApprovedVisa)

	assert.Equal(t, []JSON{{
		"id": card.ID.String(), "userId": customer.User.ID.String(),
		"brand": "visa", "last4": "4242", "expMonth": 12.0, "expYear": 2030.0, "isExpired": false,
	}}, apitest.Get[struct{ Items []JSON }](customer, "/cards").Items)
}

func TestSavedCardPaysAtAnotherBusiness(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	card := payAndSaveCard(customer, fakegateway.ApprovedMastercard)
	clubCustomer := server.CreateBusiness().LinkUser(customer.User)

	paid := clubCustomer.PayOrder(holdSession(clubCustomer), JSON{"savedCardId": card.ID})

	assert.Equal(t, &api.CardSummary{Brand: "mastercard", Last4: "4444"}, paid.Payments[0].Card)
}

func TestCardIsNotSavedUnlessAsked(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	customer.PayOrder(holdSession(customer))

	assert.Empty(t, listCards(customer))
}

func TestDeclinedCardIsNotSaved(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	customer.TryPayOrder(holdSession(customer), customer.NewCard(fakegateway.DeclinedCard), saveCard).
		RequireStatus(http.StatusPaymentRequired)

	assert.Empty(t, listCards(customer))
}

func TestCardIsSavedWhenTheWorkerSettlesItsChallenge(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	customer.AnswerChallenge(startChallenge(customer, holdSession(customer), saveCard), "approve")

	server.RunDueJobs()

	assert.Len(t, listCards(customer), 1)
}

func TestSavingACardAgainKeepsOneWithTheNewExpiry(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	expected := payAndSaveCard(customer, fakegateway.ApprovedVisa)
	expected.ExpYear = 2033

	payAndSaveCard(customer, fakegateway.ApprovedVisa, JSON{"expYear": 2033})
	server.RunDueJobs()

	assert.Equal(t, []api.SavedCard{expected}, listCards(customer))
	assert.Equal(t, 1, server.Fakes.Gateway.CountReusableCards())
}

func TestMostRecentlyUsedCardIsListedFirst(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	visa := payAndSaveCard(customer, fakegateway.ApprovedVisa)
	payAndSaveCard(customer, fakegateway.ApprovedMastercard)

	customer.PayOrder(holdSession(customer), JSON{"savedCardId": visa.ID})

	assert.Equal(t, "4242", listCards(customer)[0].Last4)
}

func TestExpiredCardIsListedLast(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	payAndSaveCard(customer, fakegateway.ApprovedVisa)
	payAndSaveCard(customer, fakegateway.ApprovedMastercard, expiresThisMonth)

	server.Clock.Advance(31 * day)

	lastCard := listCards(customer)[1]
	assert.Equal(t, "4444", lastCard.Last4)
	assert.True(t, lastCard.IsExpired)
}

func TestExpiredCardIsDeclined(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	card := payAndSaveCard(customer, fakegateway.ApprovedVisa, expiresThisMonth)
	server.Clock.Advance(31 * day)

	response := customer.TryPayOrder(holdSession(customer), JSON{"savedCardId": card.ID})

	assert.Equal(t, "card has expired", response.RequireError(http.StatusPaymentRequired, "card_declined")["reason"])
}

func TestPayWithAnotherUsersCardIsForbidden(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	card := payAndSaveCard(studio.CreateCustomer(), fakegateway.ApprovedVisa)

	customer.TryPayOrder(holdSession(customer), JSON{"savedCardId": card.ID}).RequireError(http.StatusForbidden, "forbidden")
}

func TestDeletedCardIsAlsoDeletedAtTheGateway(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	card := payAndSaveCard(customer, fakegateway.ApprovedVisa)

	customer.Delete("/cards/" + card.ID.String()).RequireStatus(http.StatusNoContent)
	server.RunDueJobs()

	assert.Empty(t, listCards(customer))
	assert.Zero(t, server.Fakes.Gateway.CountReusableCards())
}

func TestDeletingAnotherUsersCardIsForbidden(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	card := payAndSaveCard(studio.CreateCustomer(), fakegateway.ApprovedVisa)

	customer.Delete("/cards/"+card.ID.String()).RequireError(http.StatusForbidden, "forbidden")
}
