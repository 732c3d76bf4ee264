package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/internal/pricing"
)

func TestTotalIsPaidByVoucherThenCreditThenCard(t *testing.T) {
	voucher := newVoucher(500)

	quote := pricing.PriceBasket(newBasket(0), pricing.Funds{Voucher: voucher, Credit: 400})

	assert.Equal(t, []pricing.Payment{
		{Method: pricing.MethodVoucher, Amount: 500, EntitlementID: voucher.ID, EntitlementName: "voucher"},
		{Method: pricing.MethodCredit, Amount: 400},
		{Method: pricing.MethodCard, Amount: 600},
	}, quote.Payments)
}

func TestCreditAboveTheTotalPaysOnlyTheTotal(t *testing.T) {
	quote := pricing.PriceBasket(newBasket(0), pricing.Funds{Credit: 9000})

	assert.Equal(t, []pricing.Payment{{Method: pricing.MethodCredit, Amount: 1500}}, quote.Payments)
}

func TestHashChangesWithTheCoveringEntitlement(t *testing.T) {
	assert.NotEqual(t, priceWith(newBasket(0), newPass()).ComputeHash(), priceWith(newBasket(0), newPack(5)).ComputeHash())
}

func TestHashChangesWithThePartsOfAnEqualTotal(t *testing.T) {
	before := pricing.PriceBasket(newBasket(0), pricing.Funds{Credit: 400})
	after := pricing.PriceBasket(newBasket(0), pricing.Funds{Credit: 300})

	assert.NotEqual(t, before.ComputeHash(), after.ComputeHash())
}

func TestHashIgnoresTheCreditsLeftInAPack(t *testing.T) {
	pack := newPack(5)
	before := priceWith(newBasket(0), pack)

	pack.Balance = 4

	assert.Equal(t, before.ComputeHash(), priceWith(newBasket(0), pack).ComputeHash())
}
