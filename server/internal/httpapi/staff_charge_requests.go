package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/chargerequest"
	"passfold/server/internal/database"
	"passfold/server/internal/pricing"
)

func (s *Server) ListStaffChargeRequests(
	ctx context.Context, request api.ListStaffChargeRequestsRequestObject,
) (api.ListStaffChargeRequestsResponseObject, error) {
	params := request.Params
	filter, err := s.newStaffFilter(ctx, params.CustomerID)
	if err != nil {
		return nil, err
	}
	page, err := chargerequest.List(s.DB.WithContext(ctx), filter, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items, err := s.toStaffChargeRequests(ctx, page.Items...)
	return api.ListStaffChargeRequests200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) CreateChargeRequest(
	ctx context.Context, request api.CreateChargeRequestRequestObject,
) (api.CreateChargeRequestResponseObject, error) {
	body, now := request.Body, s.Clock.Now()
	scope, err := s.loadCustomerScope(ctx, body.CustomerID)
	if err != nil {
		return nil, err
	}
	amount, err := parseMoney("amount", body.Amount, scope.Business)
	if err != nil {
		return nil, err
	}
	details := chargerequest.Details{
		Amount:    amount,
		Reason:    body.Reason,
		Method:    pricing.Method(body.Method),
		ExpiresAt: body.ExpiresAt,
	}
	created, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (chargerequest.ChargeRequest, error) {
		return chargerequest.Create(tx, scope, details, now)
	})
	if err != nil {
		return nil, err
	}
	result := toChargeRequest(created, scope.Business, now)
	result.CustomerID = &body.CustomerID
	return api.CreateChargeRequest201JSONResponse(result), nil
}

func (s *Server) ExpireChargeRequest(
	ctx context.Context, request api.ExpireChargeRequestRequestObject,
) (api.ExpireChargeRequestResponseObject, error) {
	expired, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (chargerequest.ChargeRequest, error) {
		return chargerequest.Withdraw(tx, getStaffBusiness(ctx), request.ID, s.Clock.Now())
	})
	if err != nil {
		return nil, err
	}
	items, err := s.toStaffChargeRequests(ctx, expired)
	if err != nil {
		return nil, err
	}
	return api.ExpireChargeRequest200JSONResponse(items[0]), nil
}

func (s *Server) toStaffChargeRequests(ctx context.Context, records ...chargerequest.ChargeRequest) ([]api.ChargeRequest, error) {
	owner, now := getStaffBusiness(ctx), s.Clock.Now()
	return toStaffItems(s.DB.WithContext(ctx), owner, records,
		func(record chargerequest.ChargeRequest) uuid.UUID { return record.UserID },
		func(record chargerequest.ChargeRequest, customerID *uuid.UUID) api.ChargeRequest {
			item := toChargeRequest(record, owner, now)
			item.CustomerID = customerID
			return item
		})
}
