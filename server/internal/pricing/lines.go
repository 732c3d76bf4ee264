package pricing

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"passfold/server/internal/wallet"
)

// Item is one thing to pay for, at its list price. ParticipantID is zero outside bookings.
type Item struct {
	ParticipantID uuid.UUID `json:"participantId,omitzero"`
	Price         int64     `json:"price"`
	MemberPrice   *int64    `json:"memberPrice,omitempty"`
	// IsOwn marks the payer's own item.
	IsOwn bool `json:"isOwn,omitempty"`
	// IsAdvance marks a private hire's share that is refunded when its companion pays.
	IsAdvance bool `json:"isAdvance,omitempty"`
}

// Basket is what one order pays for, with the payer's own item first. Category and StartsAt are
// those of the session. Without a Category, no pack, pass or membership applies.
type Basket struct {
	Items    []Item
	Category string
	StartsAt time.Time
}

// NewSingleItemBasket returns the basket of a purchase that is not a booking.
func NewSingleItemBasket(price int64) Basket {
	return Basket{Items: []Item{{Price: price, IsOwn: true}}}
}

// Line is a priced Item.
type Line struct {
	Item
	// Rate is the list or member price before coverage.
	Rate         int64      `json:"rate"`
	MembershipID *uuid.UUID `json:"membershipId,omitempty"`
	Coverage     *Coverage  `json:"coverage,omitempty"`
	Amount       int64      `json:"amount"`
}

// IsMemberRate reports whether Rate is the member price.
func (l Line) IsMemberRate() bool {
	return l.MembershipID != nil
}

// Coverage is the pack or pass that makes a line cost 0.
type Coverage struct {
	EntitlementID uuid.UUID              `json:"entitlementId"`
	Type          wallet.EntitlementType `json:"type"`
	Name          string                 `json:"name"`
	// CreditsLeft is a pack's balance after this line.
	CreditsLeft int64 `json:"creditsLeft,omitempty"`
}

// PriceLines applies the member rate, packs and passes to each item. It leaves entitlements as they
// are.
func PriceLines(basket Basket, entitlements []wallet.Entitlement, preferPass bool) []Line {
	candidates := listCandidates(basket, entitlements)
	lines := make([]Line, len(basket.Items))
	for index, item := range basket.Items {
		lines[index] = priceLine(item, candidates, preferPass)
	}
	return lines
}

// ListEntitlementIDs returns the memberships, packs and passes that the prices of lines rely on.
func ListEntitlementIDs(lines []Line) []uuid.UUID {
	var entitlementIDs []uuid.UUID
	for _, line := range lines {
		if line.MembershipID != nil {
			entitlementIDs = append(entitlementIDs, *line.MembershipID)
		}
		if line.Coverage != nil {
			entitlementIDs = append(entitlementIDs, line.Coverage.EntitlementID)
		}
	}
	return entitlementIDs
}

// listCandidates copies the entitlements that apply to the basket's session, soonest expiry first.
func listCandidates(basket Basket, entitlements []wallet.Entitlement) []*wallet.Entitlement {
	if basket.Category == "" {
		return nil
	}
	var candidates []*wallet.Entitlement
	for index := range entitlements {
		if entitlements[index].CoversSession(basket.Category, basket.StartsAt) {
			candidates = append(candidates, new(entitlements[index]))
		}
	}
	slices.SortStableFunc(candidates, compareExpiry)
	return candidates
}

// priceLine deducts the credit that it uses from candidates, so that later lines see what is left.
func priceLine(item Item, candidates []*wallet.Entitlement, preferPass bool) Line {
	line := Line{Item: item, Rate: item.Price}
	membership, pack, pass := chooseEntitlements(item, candidates)
	if membership != nil && item.MemberPrice != nil {
		line.Rate, line.MembershipID = *item.MemberPrice, &membership.ID
	}
	if line.Rate == 0 {
		return line
	}

	switch {
	case pass != nil && (pack == nil || preferPass):
		line.Coverage = newCoverage(pass)
	case pack != nil:
		pack.Balance--
		line.Coverage = newCoverage(pack)
	default:
		line.Amount = line.Rate
	}
	return line
}

// chooseEntitlements returns the pack that expires first. Of memberships and passes it returns those
// that expire last, which leaves the most room to reschedule.
func chooseEntitlements(item Item, candidates []*wallet.Entitlement) (membership, pack, pass *wallet.Entitlement) {
	for _, candidate := range candidates {
		if !item.IsOwn && !candidate.CoversCompanions {
			continue
		}
		switch {
		case candidate.Type == wallet.TypeMembership:
			membership = candidate
		case candidate.Type == wallet.TypePass:
			pass = candidate
		case candidate.Type == wallet.TypePack && candidate.Balance > 0 && pack == nil:
			pack = candidate
		}
	}
	return membership, pack, pass
}

func newCoverage(entitlement *wallet.Entitlement) *Coverage {
	return &Coverage{
		EntitlementID: entitlement.ID,
		Type:          entitlement.Type,
		Name:          entitlement.Name,
		CreditsLeft:   entitlement.Balance,
	}
}

func compareExpiry(a, b *wallet.Entitlement) int {
	switch {
	case a.ValidTo == nil && b.ValidTo == nil:
		return 0
	case a.ValidTo == nil:
		return 1
	case b.ValidTo == nil:
		return -1
	default:
		return a.ValidTo.Compare(*b.ValidTo)
	}
}
