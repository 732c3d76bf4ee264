package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/database"
	"passfold/server/internal/wallet"
)

func (s *Server) ListStaffEntitlements(
	ctx context.Context, request api.ListStaffEntitlementsRequestObject,
) (api.ListStaffEntitlementsResponseObject, error) {
	params := request.Params
	filter, err := s.newStaffFilter(ctx, params.CustomerID)
	if err != nil {
		return nil, err
	}
	page, err := wallet.ListIssuedEntitlements(s.DB.WithContext(ctx), filter, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items, err := s.toStaffEntitlements(ctx, page.Items...)
	return api.ListStaffEntitlements200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) IssueEntitlement(
	ctx context.Context, request api.IssueEntitlementRequestObject,
) (api.IssueEntitlementResponseObject, error) {
	owner, body, now := getStaffBusiness(ctx), *request.Body, s.Clock.Now()
	terms, err := parseTerms(body, owner)
	if err != nil {
		return nil, err
	}
	params := wallet.IssueParams{
		Terms:       terms,
		CreditsLeft: body.CreditsLeft,
		Code:        body.Code,
		ValidFrom:   body.ValidFrom,
		ValidTo:     body.ValidTo,
	}
	if body.CustomerID != nil {
		scope, err := s.loadCustomerScope(ctx, *body.CustomerID)
		if err != nil {
			return nil, err
		}
		params.UserID = &scope.UserID
	}
	entitlement, err := wallet.Issue(s.DB.WithContext(ctx), owner.ID, params, now)
	if err != nil {
		return nil, err
	}
	result := toEntitlement(entitlement, owner, now)
	result.CustomerID = body.CustomerID
	return api.IssueEntitlement201JSONResponse(result), nil
}

func (s *Server) RevokeEntitlement(
	ctx context.Context, request api.RevokeEntitlementRequestObject,
) (api.RevokeEntitlementResponseObject, error) {
	entitlement, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (wallet.Entitlement, error) {
		return wallet.Revoke(tx, getStaffBusiness(ctx), request.ID)
	})
	if err != nil {
		return nil, err
	}
	items, err := s.toStaffEntitlements(ctx, entitlement)
	if err != nil {
		return nil, err
	}
	return api.RevokeEntitlement200JSONResponse(items[0]), nil
}

func (s *Server) toStaffEntitlements(ctx context.Context, entitlements ...wallet.Entitlement) ([]api.Entitlement, error) {
	owner, now := getStaffBusiness(ctx), s.Clock.Now()
	return toStaffItems(s.DB.WithContext(ctx), owner, entitlements,
		func(entitlement wallet.Entitlement) uuid.UUID { return fromOptional(entitlement.UserID) },
		func(entitlement wallet.Entitlement, customerID *uuid.UUID) api.Entitlement {
			item := toEntitlement(entitlement, owner, now)
			item.CustomerID = customerID
			return item
		})
}
