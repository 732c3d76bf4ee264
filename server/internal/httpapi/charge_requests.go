package httpapi

import (
	"context"
	"time"

	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/chargerequest"
	"passfold/server/internal/checkout"
	"passfold/server/internal/database"
	"passfold/server/internal/publicurl"
)

func (s *Server) ListChargeRequests(
	ctx context.Context, request api.ListChargeRequestsRequestObject,
) (api.ListChargeRequestsResponseObject, error) {
	scope, params := getScope(ctx), request.Params
	page, err := chargerequest.List(s.DB.WithContext(ctx), scope.ToFilter(), newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := toChargeRequests(page.Items, scope.Business, s.Clock.Now())
	return api.ListChargeRequests200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) GetChargeRequest(
	ctx context.Context, request api.GetChargeRequestRequestObject,
) (api.GetChargeRequestResponseObject, error) {
	state, err := s.Checkout.GetChargeRequest(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetChargeRequest200JSONResponse(s.toChargeRequestDetail(ctx, state)), nil
}

func (s *Server) ApproveChargeRequest(
	ctx context.Context, request api.ApproveChargeRequestRequestObject,
) (api.ApproveChargeRequestResponseObject, error) {
	body := fromOptional(request.Body)
	card := newCardChoice(body.SavedCardID, body.CardToken, body.SaveCard)
	state, err := s.Checkout.ApproveChargeRequest(ctx, getScope(ctx), request.ID, card)
	if err != nil {
		return nil, err
	}
	return api.ApproveChargeRequest200JSONResponse(s.toChargeRequestDetail(ctx, state)), nil
}

func (s *Server) DeclineChargeRequest(
	ctx context.Context, request api.DeclineChargeRequestRequestObject,
) (api.DeclineChargeRequestResponseObject, error) {
	scope, now := getScope(ctx), s.Clock.Now()
	declined, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (chargerequest.ChargeRequest, error) {
		return chargerequest.Decline(tx, scope, request.ID, now)
	})
	if err != nil {
		return nil, err
	}
	return api.DeclineChargeRequest200JSONResponse(toChargeRequest(declined, scope.Business, now)), nil
}

func (s *Server) toChargeRequestDetail(ctx context.Context, state checkout.ChargeRequestState) api.ChargeRequest {
	detail := toChargeRequest(state.Request, getScope(ctx).Business, s.Clock.Now())
	detail.ChallengeURL = toOptional(publicurl.Resolve(ctx, state.ChallengeURL))
	return detail
}

func toChargeRequests(records []chargerequest.ChargeRequest, owner business.Business, now time.Time) []api.ChargeRequest {
	return mapSlice(records, func(record chargerequest.ChargeRequest) api.ChargeRequest {
		return toChargeRequest(record, owner, now)
	})
}

func toChargeRequest(record chargerequest.ChargeRequest, owner business.Business, now time.Time) api.ChargeRequest {
	return api.ChargeRequest{
		ID:         record.ID,
		BusinessID: record.BusinessID,
		UserID:     record.UserID,
		Amount:     toMoney(record.Amount, owner),
		Reason:     record.Reason,
		Method:     api.ChargeMethod(record.Method),
		Status:     api.ChargeRequestStatus(record.GetStatusAt(now)),
		OrderID:    record.OrderID,
		ExpiresAt:  owner.ToLocalTime(record.ExpiresAt),
		CreatedAt:  owner.ToLocalTime(record.CreatedAt),
	}
}
