package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

func TestSkipReasons(t *testing.T) {
	cases := map[pricing.SkipReason]wallet.Entitlement{
		pricing.SkipWrongCategory: newPack(5, withCategory("court")),
		pricing.SkipNotYetValid:   newPass(withValidFrom(day)),
		pricing.SkipExpired:       newPack(5, withValidTo(-day)),
		pricing.SkipUsedUp:        newPack(1, coverCompanions),
		pricing.SkipHolderOnly:    newPass(),
	}
	for expected, entitlement := range cases {
		t.Run(string(expected), func(t *testing.T) {
			skipped := priceWith(newBasket(1), entitlement).Skipped

			require.Len(t, skipped, 1)
			assert.Equal(t, expected, skipped[0].Reason)
		})
	}
}

func TestEntitlementsThatNeedNoExplanation(t *testing.T) {
	cases := map[string]wallet.Entitlement{
		"revoked pack":                      newPack(5, markRevoked),
		"pack that expired last year":       newPack(5, withValidTo(-365*day)),
		"used-up pack for another category": newPack(0, withCategory("court")),
		"membership for another category":   newMembership(withCategory("court")),
	}
	for name, entitlement := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, priceWith(newBasket(0), entitlement).Skipped)
		})
	}
}

func TestNothingIsSkippedWhenEveryLineIsCovered(t *testing.T) {
	assert.Empty(t, priceWith(newBasket(0), newPass(), newPack(0)).Skipped)
}

func TestUsedUpPacksOfOneNameAreExplainedOnce(t *testing.T) {
	assert.Len(t, priceWith(newBasket(0), newPack(0), newPack(0)).Skipped, 1)
}
