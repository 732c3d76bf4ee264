package payments_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/test/apitest"
)

func TestReceiptLineNamesThePack(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5)

	paid := customer.PayOrder(holdSession(customer))

	assert.Equal(t, "Reformer Pilates, covered by 10-class pack", customer.GetOrder(paid.ID).Lines[0].Label)
}

func TestReceiptListsItsPaymentsInOrder(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.AddCredit(customer, 400)

	paid := customer.PayOrder(holdSession(customer), useVoucher(studio.IssueVoucher(500)), applyCredit)

	assert.Equal(t, []api.Payment{
		{Method: "voucher", Amount: apitest.GBP(500), EntitlementName: new("Gift voucher")},
		{Method: "credit", Amount: apitest.GBP(400)},
		{Method: "card", Amount: apitest.GBP(600), Card: &api.CardSummary{Brand: "visa", Last4: "4242"}},
	}, paid.Payments)
}

func TestReceiptNumbersIncreaseWithinEachBusiness(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	clubCustomer := server.CreateBusiness().LinkUser(customer.User)

	first := customer.PayOrder(holdSession(customer))
	firstAtClub := clubCustomer.PayOrder(holdSession(clubCustomer))
	second := customer.PayOrder(holdSession(customer))

	assert.Equal(t, []int64{1, 1, 2}, []int64{*first.ReceiptNo, *firstAtClub.ReceiptNo, *second.ReceiptNo})
}

func TestOrderListOmitsPendingAndFailedOrders(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	holdSession(customer)
	customer.ReleaseHold(customer.CreateHold(studio.CreateSession().ID).ID)

	assert.Empty(t, apitest.Get[api.OrderList](customer, "/orders").Items)
}

func TestOrderListOmitsOtherUsersAndBusinesses(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	for _, other := range []*apitest.Customer{studio.CreateCustomer(), server.CreateBusiness().LinkUser(customer.User)} {
		other.PayOrder(holdSession(other))
	}

	assert.Empty(t, apitest.Get[api.OrderList](customer, "/orders").Items)
}

func TestOrderListPagesNewestFirst(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	older := customer.PayOrder(holdSession(customer))
	newer := customer.PayOrder(holdSession(customer))

	firstPage := apitest.Get[api.OrderList](customer, "/orders?limit=1")
	secondPage := apitest.Get[api.OrderList](customer, "/orders?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, newer.ID, firstPage.Items[0].ID)
	assert.Equal(t, older.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestStaffOrderListFiltersByCustomer(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	other := studio.CreateCustomer()
	customer.PayOrder(holdSession(customer))
	other.PayOrder(holdSession(other))

	orders := apitest.Get[api.OrderList](studio, "/staff/orders?customerId="+customer.CustomerID.String()).Items

	require.Len(t, orders, 1)
	assert.Equal(t, &customer.CustomerID, orders[0].CustomerID)
}

func TestStaffOrderListHidesTheCard(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	customer.CancelBooking(*customer.PayOrder(holdSession(customer)).BookingID)

	receipt := apitest.Get[api.OrderList](studio, "/staff/orders").Items[0]

	assert.Nil(t, receipt.Payments[0].Card)
	assert.Nil(t, receipt.Refunds[0].Card)
}

func TestConfirmationEmailUsesTheCurrencysExponent(t *testing.T) {
	for currency, expected := range map[string]string{"JPY": "¥1,050", "KWD": "KWD\u00a01.050"} {
		t.Run(currency, func(t *testing.T) {
			t.Parallel()
			server, _, _ := startStudio(t)
			customer := server.CreateBusiness(func(settings *business.Business) { settings.Currency = currency }).CreateCustomer()

			customer.PayOrder(holdSession(customer, JSON{"price": api.Money{Amount: 1050, Currency: currency}}))

			assert.Contains(t, server.ListEmails(customer.User.Email)[0].Text, expected)
		})
	}
}
