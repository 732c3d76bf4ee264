package pricing_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

func TestLineAmountsForPayerAndOneCompanion(t *testing.T) {
	cases := map[string]struct {
		entitlement wallet.Entitlement
		expected    []int64
	}{
		"membership prices the holder's line":     {newMembership(), []int64{1000, 1500}},
		"membership that covers companions":       {newMembership(coverCompanions), []int64{1000, 1000}},
		"membership for another category":         {newMembership(withCategory("court")), []int64{1500, 1500}},
		"pack covers the holder's line":           {newPack(5), []int64{0, 1500}},
		"pack that covers companions":             {newPack(5, coverCompanions), []int64{0, 0}},
		"last credit goes to the payer's line":    {newPack(1, coverCompanions), []int64{0, 1500}},
		"used-up pack":                            {newPack(0), []int64{1500, 1500}},
		"revoked pack":                            {newPack(5, markRevoked), []int64{1500, 1500}},
		"pack that expires at the start":          {newPack(5, withValidTo(0)), []int64{1500, 1500}},
		"pack that expires just after the start":  {newPack(5, withValidTo(time.Second)), []int64{0, 1500}},
		"pass covers the holder's line":           {newPass(), []int64{0, 1500}},
		"pass that covers companions":             {newPass(coverCompanions), []int64{0, 0}},
		"pass that becomes valid at the start":    {newPass(withValidFrom(0)), []int64{0, 1500}},
		"pass that becomes valid after the start": {newPass(withValidFrom(time.Second)), []int64{1500, 1500}},
		"voucher in the wallet covers no line":    {*newVoucher(5000), []int64{1500, 1500}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listAmounts(priceWith(newBasket(1), testCase.entitlement)))
		})
	}
}

func TestMemberPaysListPriceWhenThereIsNoMemberPrice(t *testing.T) {
	basket := newBasket(0)
	basket.Items[0].MemberPrice = nil

	line := priceWith(basket, newMembership()).Lines[0]

	assert.EqualValues(t, 1500, line.Amount)
	assert.False(t, line.IsMemberRate())
}

func TestLineThatIsFreeForMembersTakesNoCredit(t *testing.T) {
	basket := newBasket(0)
	basket.Items[0].MemberPrice = new(int64(0))

	assert.Empty(t, priceWith(basket, newMembership(), newPack(5)).ListDebits())
}

func TestPacksAreUsedBySoonestExpiryAndWithoutExpiryLast(t *testing.T) {
	unlimited := newPack(1, coverCompanions)
	later := newPack(1, coverCompanions, withValidTo(30*day))
	sooner := newPack(1, coverCompanions, withValidTo(day))

	lines := priceWith(newBasket(2), unlimited, later, sooner).Lines

	assert.Equal(t, sooner.ID, lines[0].Coverage.EntitlementID)
	assert.Equal(t, later.ID, lines[1].Coverage.EntitlementID)
	assert.Equal(t, unlimited.ID, lines[2].Coverage.EntitlementID)
}

func TestCoverageCountsDownAcrossLines(t *testing.T) {
	lines := priceWith(newBasket(1), newPack(5, coverCompanions)).Lines

	assert.EqualValues(t, 4, lines[0].Coverage.CreditsLeft)
	assert.EqualValues(t, 3, lines[1].Coverage.CreditsLeft)
}

func TestPackIsUsedBeforePassAndTheChoiceIsOffered(t *testing.T) {
	quote := priceWith(newBasket(0), newPass(), newPack(5))

	assert.Equal(t, wallet.TypePack, quote.Lines[0].Coverage.Type)
	assert.True(t, quote.HasPassChoice)
}

func TestPreferPassUsesThePassAndKeepsTheChoice(t *testing.T) {
	funds := pricing.Funds{Entitlements: []wallet.Entitlement{newPass(), newPack(5)}, PreferPass: true}

	quote := pricing.PriceBasket(newBasket(0), funds)

	assert.Equal(t, wallet.TypePass, quote.Lines[0].Coverage.Type)
	assert.True(t, quote.HasPassChoice)
}

func TestPreferPassWithoutAPassUsesThePack(t *testing.T) {
	quote := pricing.PriceBasket(newBasket(0), pricing.Funds{Entitlements: []wallet.Entitlement{newPack(5)}, PreferPass: true})

	assert.Equal(t, wallet.TypePack, quote.Lines[0].Coverage.Type)
	assert.False(t, quote.HasPassChoice)
}

func TestPacksAndPassesDoNotCoverAProduct(t *testing.T) {
	quote := priceWith(pricing.NewSingleItemBasket(9000), newPack(5), newPass())

	assert.EqualValues(t, 9000, quote.Total)
	assert.Empty(t, quote.Skipped)
}
