package payments_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
	"passfold/server/internal/payment"
	"passfold/server/test/apitest"
)

func TestRefundReturnsEachPartToItsSource(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5)
	voucher := studio.IssueVoucher(500, JSON{"customerId": customer.CustomerID})
	studio.AddCredit(customer, 400)
	expected := customer.GetWallet()
	hold := customer.CreateHold(studio.CreateSession().ID, api.Companion{Name: "Sam Reed"})
	customer.PayOrder(*hold.OrderID, useVoucher(voucher), applyCredit)

	customer.CancelBooking(hold.ID)

	assert.Equal(t, expected, customer.GetWallet())
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 600, RefundedAmount: 600}}, server.ListIntents(*hold.OrderID))
}

func TestReceiptListsItsRefunds(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5)
	hold := customer.CreateHold(studio.CreateSession().ID, api.Companion{Name: "Sam Reed"})
	customer.PayOrder(*hold.OrderID)

	customer.CancelBooking(hold.ID)

	receipt := customer.GetOrder(*hold.OrderID)
	assert.Equal(t, api.OrderStatusRefunded, receipt.Status)
	assert.Equal(t, []api.Refund{
		{Method: "pack", CreditCount: new(1), EntitlementName: new("10-class pack"), At: &apitest.StartTime},
		{Method: "card", Amount: new(apitest.GBP(1500)), Card: &api.CardSummary{Brand: "visa", Last4: "4242"}, At: &apitest.StartTime},
	}, receipt.Refunds)
}

func TestCardRefundIsRetriedUntilTheGatewayRecovers(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	paid := customer.PayOrder(holdSession(customer))
	server.Fakes.Gateway.SetUnavailable(true)
	customer.CancelBooking(*paid.BookingID)
	require.Zero(t, server.ListIntents(paid.ID)[0].RefundedAmount)

	server.Fakes.Gateway.SetUnavailable(false)
	server.AdvanceClock(time.Minute)

	assert.EqualValues(t, 1500, server.ListIntents(paid.ID)[0].RefundedAmount)
}

// unansweringGateway makes every refund and then loses the response.
type unansweringGateway struct{ payment.Gateway }

func (g unansweringGateway) Refund(ctx context.Context, refundID uuid.UUID, params payment.RefundParams) error {
	return errors.Join(g.Gateway.Refund(ctx, refundID, params), context.DeadlineExceeded)
}

func TestPartialRefundThatIsRetriedReturnsTheMoneyOnce(t *testing.T) {
	t.Parallel()
	server, studio, booker := startStudio(t, func(dependencies *app.Dependencies, _ *httpapi.Options) {
		dependencies.PaymentGateway = unansweringGateway{dependencies.PaymentGateway}
	})
	guest := studio.CreateCustomer()
	paid := booker.PayOrder(*booker.CreateHold(studio.CreateSession().ID, guest.ToGuest()).OrderID)
	guest.LeaveBooking(*paid.BookingID)

	server.RunDueJobs()
	server.AdvanceClock(time.Minute)

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 3000, RefundedAmount: 1500}}, server.ListIntents(paid.ID))
}

func TestBusinessCancellationLeavesARestoredPackValidForFourteenDays(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5, JSON{"validTo": apitest.StartTime.Add(3 * day)})
	paid := customer.PayOrder(holdSession(customer))

	studio.CancelSession(getOrderBooking(customer, paid.ID).SessionID)

	assert.Equal(t, 14*day, customer.GetEntitlement(pack.ID).ValidTo.Sub(apitest.StartTime))
}

func TestBusinessCancellationDoesNotShortenAPack(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5, JSON{"validTo": apitest.StartTime.Add(30 * day)})
	paid := customer.PayOrder(holdSession(customer))

	studio.CancelSession(getOrderBooking(customer, paid.ID).SessionID)

	assert.Equal(t, 30*day, customer.GetEntitlement(pack.ID).ValidTo.Sub(apitest.StartTime))
}

func TestUserCancellationDoesNotExtendAnUnexpiredVoucher(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(1500, JSON{"validTo": apitest.StartTime.Add(time.Hour)})
	paid := customer.PayOrder(holdSession(customer), useVoucher(voucher))

	customer.CancelBooking(*paid.BookingID)

	assert.Equal(t, time.Hour, customer.GetEntitlement(voucher.ID).ValidTo.Sub(apitest.StartTime))
}

func TestUserCancellationLeavesAnExpiredVoucherValidForFourteenDays(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(1500, JSON{"validTo": apitest.StartTime.Add(time.Hour)})
	paid := customer.PayOrder(holdSession(customer), useVoucher(voucher))
	server.AdvanceClock(time.Hour)

	customer.CancelBooking(*paid.BookingID)

	assert.Equal(t, 14*day, server.Clock.Until(*customer.GetEntitlement(voucher.ID).ValidTo))
}
