package pricing

import (
	"slices"
	"time"

	"passfold/server/internal/wallet"
)

// SkipReason says why a pack or pass does not cover a line.
type SkipReason string

// Validity is judged at the session's start.
const (
	SkipWrongCategory SkipReason = "wrong_category"
	SkipNotYetValid   SkipReason = "not_yet_valid"
	SkipExpired       SkipReason = "expired"
	SkipHolderOnly    SkipReason = "holder_only"
	SkipUsedUp        SkipReason = "used_up"
)

// An entitlement that expired this long before the session needs no explanation.
const maxExplainedExpiryAge = 90 * 24 * time.Hour

// SkippedEntitlement is a pack or pass that the user might have expected to apply.
type SkippedEntitlement struct {
	Entitlement wallet.Entitlement
	Reason      SkipReason
}

// listSkipped explains the first line that costs money. Repeated purchases of one pack share an entry.
func listSkipped(basket Basket, entitlements []wallet.Entitlement, lines []Line) []SkippedEntitlement {
	chargedIndex := slices.IndexFunc(lines, func(line Line) bool { return line.Amount > 0 })
	if chargedIndex < 0 || basket.Category == "" {
		return nil
	}
	var skipped []SkippedEntitlement
	for _, entitlement := range entitlements {
		if !needsExplanation(entitlement, basket) {
			continue
		}
		reason := findSkipReason(entitlement, basket, lines[chargedIndex])
		isRepeat := slices.ContainsFunc(skipped, func(other SkippedEntitlement) bool {
			return other.Entitlement.Name == entitlement.Name && other.Reason == reason
		})
		if !isRepeat {
			skipped = append(skipped, SkippedEntitlement{Entitlement: entitlement, Reason: reason})
		}
	}
	return skipped
}

func needsExplanation(entitlement wallet.Entitlement, basket Basket) bool {
	if entitlement.Type != wallet.TypePack && entitlement.Type != wallet.TypePass {
		return false
	}
	if entitlement.IsRevoked || entitlement.IsExpiredAt(basket.StartsAt.Add(-maxExplainedExpiryAge)) {
		return false
	}
	return entitlement.CoversCategory(basket.Category) || entitlement.GetStatusAt(basket.StartsAt) == wallet.StatusActive
}

func findSkipReason(entitlement wallet.Entitlement, basket Basket, line Line) SkipReason {
	switch {
	case !entitlement.CoversCategory(basket.Category):
		return SkipWrongCategory
	case basket.StartsAt.Before(entitlement.ValidFrom):
		return SkipNotYetValid
	case entitlement.IsExpiredAt(basket.StartsAt):
		return SkipExpired
	case !line.IsOwn && !entitlement.CoversCompanions:
		return SkipHolderOnly
	default:
		return SkipUsedUp
	}
}
