package pricing_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

const seedCount = 2000

type scenario struct {
	basket pricing.Basket
	funds  pricing.Funds
}

var amounts = rapid.Int64Range(0, 100_000_000_000)

var items = rapid.Custom(func(t *rapid.T) pricing.Item {
	return pricing.Item{Price: amounts.Draw(t, "price"), MemberPrice: rapid.Ptr(amounts, true).Draw(t, "memberPrice")}
})

var entitlements = rapid.Custom(func(t *rapid.T) wallet.Entitlement {
	options := rapid.SliceOfN(rapid.SampledFrom([]entitlementOption{
		coverCompanions, markRevoked, withCategory("class"), withCategory("court"),
		withValidFrom(time.Hour), withValidTo(-time.Hour), withValidTo(day),
	}), 0, 3).Draw(t, "options")
	creditsLeft := rapid.Int64Range(0, 3).Draw(t, "creditsLeft")
	choices := []wallet.Entitlement{newPack(creditsLeft, options...), newPass(options...), newMembership(options...)}
	return rapid.SampledFrom(choices).Draw(t, "entitlement")
})

var scenarios = rapid.Custom(func(t *rapid.T) scenario {
	basket := pricing.Basket{Items: rapid.SliceOfN(items, 1, 8).Draw(t, "items"), Category: "class", StartsAt: sessionStart}
	basket.Items[0].IsOwn = true
	funds := pricing.Funds{
		Entitlements: rapid.SliceOfN(entitlements, 0, 5).Draw(t, "entitlements"),
		PreferPass:   rapid.Bool().Draw(t, "preferPass"),
		Credit:       amounts.Draw(t, "credit"),
	}
	if rapid.Bool().Draw(t, "hasVoucher") {
		funds.Voucher = newVoucher(amounts.Draw(t, "valueLeft"))
	}
	return scenario{basket, funds}
})

func TestNoAmountIsNegativeAndNoPaymentIsZero(t *testing.T) {
	for seed := range seedCount {
		input := scenarios.Example(seed)

		quote := pricing.PriceBasket(input.basket, input.funds)

		require.GreaterOrEqual(t, slices.Min(listAmounts(quote)), int64(0), "seed %d", seed)
		for _, part := range quote.Payments {
			require.Positive(t, part.Amount, "seed %d", seed)
		}
	}
}

func TestLinesAndPaymentsBothAddUpToTheTotal(t *testing.T) {
	for seed := range seedCount {
		input := scenarios.Example(seed)

		quote := pricing.PriceBasket(input.basket, input.funds)

		var lineSum, paymentSum int64
		for _, line := range quote.Lines {
			lineSum += line.Amount
		}
		for _, part := range quote.Payments {
			paymentSum += part.Amount
		}
		require.Equal(t, quote.Total, lineSum, "seed %d", seed)
		require.Equal(t, quote.Total, paymentSum, "seed %d", seed)
	}
}

func TestNoDebitExceedsItsBalance(t *testing.T) {
	for seed := range seedCount {
		input := scenarios.Example(seed)

		for _, debit := range pricing.PriceBasket(input.basket, input.funds).ListDebits() {
			if debit.Method != pricing.MethodCard {
				require.LessOrEqual(t, debit.Amount, getBalance(input.funds, debit), "seed %d", seed)
			}
		}
	}
}

func TestPricingLeavesEntitlementsUnchanged(t *testing.T) {
	for seed := range seedCount {
		input := scenarios.Example(seed)
		expected := slices.Clone(input.funds.Entitlements)

		pricing.PriceBasket(input.basket, input.funds)

		require.Equal(t, expected, input.funds.Entitlements, "seed %d", seed)
	}
}

func getBalance(funds pricing.Funds, debit pricing.Payment) int64 {
	switch debit.Method {
	case pricing.MethodCredit:
		return funds.Credit
	case pricing.MethodVoucher:
		return funds.Voucher.Balance
	default:
		index := slices.IndexFunc(funds.Entitlements, func(pack wallet.Entitlement) bool { return pack.ID == debit.EntitlementID })
		return funds.Entitlements[index].Balance
	}
}
