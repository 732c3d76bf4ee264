package order_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/internal/order"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// newPaidOrder has one line covered by a pack and two lines of 15.00, paid from three sources.
func newPaidOrder() order.Order {
	newLine := func(amount int64, coverage *pricing.Coverage) pricing.Line {
		return pricing.Line{Item: pricing.Item{ParticipantID: uuid.New()}, Amount: amount, Coverage: coverage}
	}
	pack := &pricing.Coverage{EntitlementID: uuid.New(), Type: wallet.TypePack, Name: "10-class pack"}
	return order.Order{
		Status: order.StatusPaid,
		Card:   &payment.CardSummary{Brand: "visa", Last4: "4242"},
		Breakdown: pricing.Breakdown{
			Lines: []pricing.Line{newLine(0, pack), newLine(1500, nil), newLine(1500, nil)},
			Total: 3000,
			Payments: []pricing.Payment{
				{Method: pricing.MethodVoucher, Amount: 1000, EntitlementID: uuid.New(), EntitlementName: "Gift voucher"},
				{Method: pricing.MethodCredit, Amount: 1400},
				{Method: pricing.MethodCard, Amount: 600},
			},
		},
	}
}

func TestEverySourceOfAPaidOrderIsRefundable(t *testing.T) {
	assert.Equal(t,
		"1 credit to 10-class pack, £10.00 to Gift voucher, £14.00 to your account credit and £6.00 to your card ending 4242",
		newPaidOrder().ListRefundable().Describe("GBP"))
}

func TestNothingIsRefundableBeforePayment(t *testing.T) {
	pending := newPaidOrder()
	pending.Status = order.StatusPending

	assert.Empty(t, pending.ListRefundable())
}

func TestCoveredLineReturnsOneCredit(t *testing.T) {
	paid := newPaidOrder()

	refunds := paid.ListRefundableForLine(paid.Lines[0].ParticipantID)

	assert.Equal(t, "1 credit to 10-class pack", refunds.Describe("GBP"))
}

func TestLineReturnsMoneyToTheCardFirst(t *testing.T) {
	paid := newPaidOrder()

	refunds := paid.ListRefundableForLine(paid.Lines[1].ParticipantID)

	assert.Equal(t, "£6.00 to your card ending 4242 and £9.00 to your account credit", refunds.Describe("GBP"))
}

func TestRefundedLineIsNotRefundableAgain(t *testing.T) {
	paid := newPaidOrder()
	paid.RefundedParticipantIDs = []uuid.UUID{paid.Lines[1].ParticipantID}

	assert.Empty(t, paid.ListRefundableForLine(paid.Lines[1].ParticipantID))
}

func TestOnlyTheRemainderIsRefundableAfterALineRefund(t *testing.T) {
	paid := newPaidOrder()
	paid.Refunds = paid.ListRefundableForLine(paid.Lines[1].ParticipantID)

	assert.Equal(t, "1 credit to 10-class pack, £10.00 to Gift voucher and £5.00 to your account credit",
		paid.ListRefundable().Describe("GBP"))
}

func TestDescribePaymentNamesEverySource(t *testing.T) {
	assert.Equal(t,
		"Paid with 1 credit from 10-class pack, £10.00 from Gift voucher, £14.00 from your account credit "+
			"and £6.00 from your card ending 4242.",
		newPaidOrder().DescribePayment("GBP"))
}
