package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/money"
	"passfold/server/internal/publicurl"
)

// logoCacheControl can be long, because each upload changes logoUrl.
const logoCacheControl = "public, max-age=604800"

func (s *Server) ListBusinesses(
	ctx context.Context, request api.ListBusinessesRequestObject,
) (api.ListBusinessesResponseObject, error) {
	scopes, err := business.ListLinkedScopes(s.DB.WithContext(ctx), getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	if request.Params.Q != nil {
		return s.searchBusinesses(ctx, *request.Params.Q, scopes)
	}
	upcomingBookings, err := s.listBookingSummaries(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListBusinesses200JSONResponse{Items: mapSlice(scopes, func(scope business.Scope) api.Business {
		item := toLinkedBusiness(ctx, scope)
		item.NextBooking = findFirstBooking(upcomingBookings, scope.Business.ID)
		return item
	})}, nil
}

func findFirstBooking(bookings []api.BookingSummary, businessID uuid.UUID) *api.BookingSummary {
	for _, summary := range bookings {
		if summary.BusinessID == businessID {
			return &summary
		}
	}
	return nil
}

func (s *Server) searchBusinesses(
	ctx context.Context, query string, linkedScopes []business.Scope,
) (api.ListBusinessesResponseObject, error) {
	matches, err := business.Search(s.DB.WithContext(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListBusinesses200JSONResponse{Items: mapSlice(matches, func(match business.Business) api.Business {
		item := toBusiness(ctx, match)
		item.IsLinked = new(slices.ContainsFunc(linkedScopes, func(scope business.Scope) bool {
			return scope.Business.ID == match.ID
		}))
		return item
	})}, nil
}

func (s *Server) LinkBusiness(
	ctx context.Context, request api.LinkBusinessRequestObject,
) (api.LinkBusinessResponseObject, error) {
	scope, err := s.Accounts.LinkBusiness(ctx, request.ID, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.LinkBusiness200JSONResponse(toLinkedBusiness(ctx, scope)), nil
}

func (s *Server) UnlinkBusiness(
	ctx context.Context, request api.UnlinkBusinessRequestObject,
) (api.UnlinkBusinessResponseObject, error) {
	return api.UnlinkBusiness204Response{}, s.Accounts.UnlinkBusiness(ctx, request.ID, getUser(ctx).ID)
}

func (s *Server) GetBusinessLogo(
	ctx context.Context, request api.GetBusinessLogoRequestObject,
) (api.GetBusinessLogoResponseObject, error) {
	logo, err := s.Logos.GetLogo(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBusinessLogo200ImageResponse{
		Body:          bytes.NewReader(logo.Content),
		ContentType:   logo.ContentType,
		ContentLength: int64(len(logo.Content)),
		Headers:       api.GetBusinessLogo200ResponseHeaders{CacheControl: logoCacheControl},
	}, nil
}

func toLinkedBusiness(ctx context.Context, scope business.Scope) api.Business {
	item := toBusiness(ctx, scope.Business)
	item.IsLinked = new(true)
	item.MemberTier = toOptional(scope.MemberTier)
	return item
}

func toBusiness(ctx context.Context, source business.Business) api.Business {
	item := api.Business{
		ID:               source.ID,
		Name:             source.Name,
		Town:             source.Town,
		Address:          source.Address,
		Phone:            source.Phone,
		Timezone:         source.Timezone,
		UtcOffset:        source.ToLocalTime(getRequestTime(ctx)).Format("-07:00"),
		Currency:         source.Currency,
		CurrencyDigits:   money.GetDigits(source.Currency),
		CheckinWindowMin: source.CheckinWindowMin,
		OfferHoldMin:     source.OfferHoldMin,
		PointsPerCheckin: source.PointsPerCheckin,
	}
	if source.LogoID != nil {
		item.LogoURL = new(publicurl.Resolve(ctx, fmt.Sprintf("/businesses/%s/logo?version=%s", source.ID, source.LogoID)))
	}
	return item
}
