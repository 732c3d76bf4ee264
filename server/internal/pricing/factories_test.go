package pricing_test

import (
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

const day = 24 * time.Hour

var sessionStart = time.Date(2027, time.March, 1, 18, 0, 0, 0, time.UTC)

type entitlementOption func(*wallet.Entitlement)

// newBasket returns a class at 15.00, or 10.00 for members, for the payer and their companions.
func newBasket(companionCount int) pricing.Basket {
	basket := pricing.Basket{Category: "class", StartsAt: sessionStart}
	for index := range companionCount + 1 {
		basket.Items = append(basket.Items, pricing.Item{Price: 1500, MemberPrice: new(int64(1000)), IsOwn: index == 0})
	}
	return basket
}

func newEntitlement(entitlementType wallet.EntitlementType, balance int64, options []entitlementOption) wallet.Entitlement {
	entitlement := wallet.Entitlement{
		ID:      uuid.New(),
		Terms:   wallet.Terms{Type: entitlementType, Name: string(entitlementType)},
		Balance: balance,
	}
	for _, option := range options {
		option(&entitlement)
	}
	return entitlement
}

func newPack(creditsLeft int64, options ...entitlementOption) wallet.Entitlement {
	return newEntitlement(wallet.TypePack, creditsLeft, options)
}

func newPass(options ...entitlementOption) wallet.Entitlement {
	return newEntitlement(wallet.TypePass, 0, options)
}

func newMembership(options ...entitlementOption) wallet.Entitlement {
	return newEntitlement(wallet.TypeMembership, 0, options)
}

func newVoucher(valueLeft int64) *wallet.Entitlement {
	return new(newEntitlement(wallet.TypeVoucher, valueLeft, nil))
}

func withCategory(category string) entitlementOption {
	return func(entitlement *wallet.Entitlement) { entitlement.Categories = []string{category} }
}

// withValidTo and withValidFrom take an offset from the session's start.
func withValidTo(offset time.Duration) entitlementOption {
	return func(entitlement *wallet.Entitlement) { entitlement.ValidTo = new(sessionStart.Add(offset)) }
}

func withValidFrom(offset time.Duration) entitlementOption {
	return func(entitlement *wallet.Entitlement) { entitlement.ValidFrom = sessionStart.Add(offset) }
}

func coverCompanions(entitlement *wallet.Entitlement) {
	entitlement.CoversCompanions = true
}

func markRevoked(entitlement *wallet.Entitlement) {
	entitlement.IsRevoked = true
}

func priceWith(basket pricing.Basket, entitlements ...wallet.Entitlement) pricing.Quote {
	return pricing.PriceBasket(basket, pricing.Funds{Entitlements: entitlements})
}

func listAmounts(quote pricing.Quote) []int64 {
	var amounts []int64
	for _, line := range quote.Lines {
		amounts = append(amounts, line.Amount)
	}
	return amounts
}
