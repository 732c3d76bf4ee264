package reservation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/availability"
	"passfold/server/internal/business"
	"passfold/server/internal/pricing"
	"passfold/server/internal/schedule"
	"passfold/server/internal/wallet"
)

// PricedListing is a session as it applies to one user.
type PricedListing struct {
	availability.Listing
	// OwnLine is what the session costs the user without companions.
	OwnLine pricing.Line
}

// ListSessions returns one day's open sessions by start time. A nil date is today, and an empty
// category matches all.
func (s *Service) ListSessions(
	ctx context.Context, scope business.Scope, date *time.Time, category string,
) ([]PricedListing, error) {
	now := s.Clock.Now()
	if date == nil {
		date = new(scope.Business.ToLocalTime(now))
	}
	return s.listSessions(ctx, scope, now, func(query *gorm.DB) *gorm.DB {
		if category != "" {
			query = query.Where("sessions.category = ?", category)
		}
		return schedule.FilterByDate(query, scope.Business, *date)
	})
}

// GetSession returns a session of any status.
func (s *Service) GetSession(ctx context.Context, scope business.Scope, sessionID uuid.UUID) (PricedListing, error) {
	listing, err := availability.GetCurrent(ctx, s.DB, s.Clock.Now(), func(db *gorm.DB) (availability.Listing, error) {
		return availability.GetListing(db, scope, sessionID)
	})
	if err != nil {
		return PricedListing{}, err
	}
	entitlements, err := wallet.ListEntitlements(s.DB.WithContext(ctx), scope)
	return priceListing(listing, entitlements), err
}

func (s *Service) listSessions(
	ctx context.Context, scope business.Scope, now time.Time, filter func(query *gorm.DB) *gorm.DB,
) ([]PricedListing, error) {
	listings, err := availability.ListCurrent(ctx, s.DB, now, func(db *gorm.DB) ([]availability.Listing, error) {
		return availability.FindListings(filter(db), scope)
	})
	if err != nil {
		return nil, err
	}
	entitlements, err := wallet.ListEntitlements(s.DB.WithContext(ctx), scope)
	if err != nil {
		return nil, err
	}
	pricedListings := make([]PricedListing, len(listings))
	for index, listing := range listings {
		pricedListings[index] = priceListing(listing, entitlements)
	}
	return pricedListings, nil
}

func priceListing(listing availability.Listing, entitlements []wallet.Entitlement) PricedListing {
	basket := pricing.Basket{
		Items:    []pricing.Item{{Price: listing.Price, MemberPrice: listing.MemberPrice, IsOwn: true}},
		Category: listing.Category,
		StartsAt: listing.StartsAt,
	}
	return PricedListing{Listing: listing, OwnLine: pricing.PriceLines(basket, entitlements, false)[0]}
}
