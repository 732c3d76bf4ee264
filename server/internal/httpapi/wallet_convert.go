package httpapi

import (
	"time"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/wallet"
)

func toWallet(held wallet.Wallet, owner business.Business, now time.Time) api.Wallet {
	return api.Wallet{
		Entitlements: mapSlice(held.Entitlements, func(entitlement wallet.Entitlement) api.Entitlement {
			return toEntitlement(entitlement, owner, now)
		}),
		CreditBalance: toMoney(held.CreditBalance, owner),
		PointsBalance: held.PointsBalance,
	}
}

func toEntitlement(entitlement wallet.Entitlement, owner business.Business, now time.Time) api.Entitlement {
	result := api.Entitlement{
		ID:               entitlement.ID,
		BusinessID:       entitlement.BusinessID,
		UserID:           entitlement.UserID,
		Type:             api.EntitlementType(entitlement.Type),
		Name:             entitlement.Name,
		Status:           api.EntitlementStatus(entitlement.GetStatusAt(now)),
		Code:             entitlement.Code,
		ValidFrom:        owner.ToLocalTime(entitlement.ValidFrom),
		ValidTo:          toOptionalLocalTime(entitlement.ValidTo, owner),
		Categories:       toCategories(entitlement.Categories),
		CoversCompanions: entitlement.CoversCompanions,
	}
	if entitlement.Type == wallet.TypePack {
		result.CreditsTotal = new(int(entitlement.InitialBalance))
		result.CreditsLeft = new(int(entitlement.Balance))
	}
	if entitlement.Type == wallet.TypeVoucher {
		result.ValueLeft = new(toMoney(entitlement.Balance, owner))
	}
	return result
}

func toCategories(categories []string) api.Categories {
	return mapSlice(categories, func(category string) api.Category { return api.Category(category) })
}

func toLedgerEntry(entry wallet.LedgerEntry, owner business.Business) api.LedgerEntry {
	return api.LedgerEntry{
		ID:           entry.ID,
		BusinessID:   entry.BusinessID,
		UserID:       entry.UserID,
		Kind:         api.LedgerKind(entry.Kind),
		Delta:        entry.Delta,
		BalanceAfter: entry.BalanceAfter,
		Reason:       entry.Reason,
		OrderID:      entry.OrderID,
		At:           owner.ToLocalTime(entry.CreatedAt),
	}
}

// parseTerms reads the fields that an entitlement and a product have in common.
func parseTerms(body api.IssueEntitlementRequest, owner business.Business) (wallet.Terms, error) {
	input := wallet.TermsInput{
		Type:             wallet.EntitlementType(body.Type),
		Name:             body.Name,
		Categories:       mapSlice(fromOptional(body.Categories), func(category api.Category) string { return string(category) }),
		CoversCompanions: body.CoversCompanions,
		CreditsTotal:     body.CreditsTotal,
	}
	if body.ValueLeft != nil {
		valueLeft, err := parseMoney("valueLeft", *body.ValueLeft, owner)
		if err != nil {
			return wallet.Terms{}, err
		}
		input.ValueLeft = &valueLeft
	}
	return wallet.ParseTerms(input)
}
