package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestQuoteAppliesMemberRate(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.IssueMembership(customer)

	quote := customer.QuoteOrder(holdSession(customer, JSON{"memberPrice": apitest.GBP(1000)}))

	assert.Equal(t, []api.OrderLine{{
		Label:           "Reformer Pilates",
		ParticipantName: new("Alex Morgan"),
		ListPrice:       apitest.GBP(1500),
		Amount:          apitest.GBP(1000),
		IsMemberRate:    true,
		IsOwnLine:       true,
	}}, quote.Lines)
}

func TestQuoteNeedsNoBody(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	response := customer.Post("/orders/"+holdSession(customer).String()+"/quote", nil)

	assert.Equal(t, apitest.GBP(1500), apitest.Decode[api.Quote](response, http.StatusOK).Total)
}

func TestQuoteTakesNothing(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5)
	studio.AddCredit(customer, 400)
	hold := customer.CreateHold(studio.CreateSession().ID, api.Companion{Name: "Sam Reed"})
	expected := customer.GetWallet()

	customer.QuoteOrder(*hold.OrderID, useVoucher(studio.IssueVoucher(500)), applyCredit)

	assert.Equal(t, expected, customer.GetWallet())
}

func TestQuoteLeavesCreditUnlessChosen(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.AddCredit(customer, 400)

	quote := customer.QuoteOrder(holdSession(customer))

	assert.Equal(t, []api.Payment{{Method: "card", Amount: apitest.GBP(1500)}}, quote.Payments)
}

func TestQuoteUsesTheClassPackAlthoughACourtPackExpiresSooner(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5, JSON{"categories": []string{"court"}, "validTo": apitest.StartTime.Add(day)})
	classPack := studio.IssuePack(customer, 5, JSON{"categories": []string{"class"}, "validTo": apitest.StartTime.Add(30 * day)})

	quote := customer.QuoteOrder(holdSession(customer, JSON{"startsAt": apitest.StartTime.Add(time.Hour)}))

	assert.Equal(t, &classPack.ID, quote.Lines[0].CoveredBy)
}

func TestQuoteExplainsAPackThatExpiresBeforeTheSession(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5, JSON{"validTo": apitest.StartTime.Add(day)})

	quote := customer.QuoteOrder(holdSession(customer))

	assert.Equal(t, []api.SkippedEntitlement{{Entitlement: customer.GetEntitlement(pack.ID), Reason: "expired"}},
		quote.SkippedEntitlements)
}

func TestQuoteOffersThePassWhenAPackAlsoFits(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5)
	studio.IssuePass(customer)

	quote := customer.QuoteOrder(holdSession(customer))

	assert.True(t, quote.HasPassChoice)
	assert.Equal(t, &api.Coverage{Type: "pack", Name: "10-class pack", CreditsLeft: new(4)}, quote.Lines[0].Coverage)
}

func TestQuoteIgnoresTheWalletAtAnotherBusiness(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	club := server.CreateBusiness()
	clubCustomer := club.LinkUser(customer.User)
	club.IssuePack(clubCustomer, 5)
	club.AddCredit(clubCustomer, 400)

	quote := customer.QuoteOrder(holdSession(customer), applyCredit)

	assert.Equal(t, []api.Payment{{Method: "card", Amount: apitest.GBP(1500)}}, quote.Payments)
}

func TestQuoteOfAnExpiredHoldIsRefused(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)

	server.AdvanceClock(10 * time.Minute)

	customer.Post("/orders/"+orderID.String()+"/quote", nil).RequireError(http.StatusConflict, "hold_expired")
}

func TestQuoteOfAPaidOrderIsAnInvalidState(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	orderID := holdSession(customer)

	customer.PayOrder(orderID)

	customer.Post("/orders/"+orderID.String()+"/quote", nil).RequireError(http.StatusConflict, "invalid_state")
}
