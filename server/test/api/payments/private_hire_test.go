package payments_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

// hireCourt books a court at 30.01 for the booker and a self-paying companion. It returns the booker's
// paid order and the companion's pending one.
func hireCourt(booker, companion *apitest.Customer, fields ...JSON) (bookerOrder api.Order, companionOrderID uuid.UUID) {
	court := booker.Business.CreateSession(JSON{
		"category": "court", "title": "Padel", "pricingUnit": "booking", "capacity": 4, "price": apitest.GBP(3001),
	})
	hold := booker.CreateHold(court.ID, companion.ToSelfPayingCompanion())
	bookerOrder = booker.PayOrder(*hold.OrderID, fields...)
	return bookerOrder, *companion.AcceptPaymentLink(booker.GetBooking(hold.ID).Participants[1]).OrderID
}

func TestBookerGetsTheAdvanceBackWhenTheCompanionPays(t *testing.T) {
	t.Parallel()
	server, studio, booker := startStudio(t)
	companion := studio.CreateCustomer()
	bookerOrder, companionOrderID := hireCourt(booker, companion)

	companion.PayOrder(companionOrderID)

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 3001, RefundedAmount: 1500}}, server.ListIntents(bookerOrder.ID))
	assert.Equal(t, api.OrderStatusPaid, booker.GetOrder(bookerOrder.ID).Status)
}

func TestBookerIsNotifiedOfTheReturnedAdvance(t *testing.T) {
	t.Parallel()
	_, studio, booker := startStudio(t)
	studio.AddCredit(booker, 2001)
	companion := studio.CreateCustomer()
	_, companionOrderID := hireCourt(booker, companion, applyCredit)

	companion.PayOrder(companionOrderID)

	notices := findNotifications(booker, "Jo Park paid their share")
	require.Len(t, notices, 1)
	assert.Contains(t, notices[0].Body, "£10.00 to your card ending 4242 and £5.00 to your account credit")
}

func TestAdvanceIsKeptWhenTheCompanionsCardIsDeclined(t *testing.T) {
	t.Parallel()
	_, studio, booker := startStudio(t)
	companion := studio.CreateCustomer()
	bookerOrder, companionOrderID := hireCourt(booker, companion)

	companion.TryPayOrder(companionOrderID, companion.NewCard(fakegateway.DeclinedCard)).RequireStatus(http.StatusPaymentRequired)

	assert.Empty(t, booker.GetOrder(bookerOrder.ID).Refunds)
}

func TestCancellationAfterTheAdvanceRefundsOnlyTheRemainder(t *testing.T) {
	t.Parallel()
	_, studio, booker := startStudio(t)
	studio.AddCredit(booker, 5000)
	companion := studio.CreateCustomer()
	bookerOrder, companionOrderID := hireCourt(booker, companion, applyCredit)
	companion.PayOrder(companionOrderID)

	booker.CancelBooking(*bookerOrder.BookingID)

	assert.Equal(t, apitest.GBP(5000), booker.GetWallet().CreditBalance)
}
