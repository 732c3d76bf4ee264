package httpapi

import (
	"context"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/checkout"
	"passfold/server/internal/database"
	"passfold/server/internal/order"
	"passfold/server/internal/publicurl"
	"passfold/server/internal/wallet"
)

func (s *Server) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	state, err := s.Checkout.GetOrder(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	result, err := s.toOrderDetail(ctx, state)
	return api.GetOrder200JSONResponse(result), err
}

func (s *Server) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	scope, params := getScope(ctx), request.Params
	page, names, err := s.listReceipts(ctx, scope.ToFilter(), newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(receipt order.Order) api.Order { return toOrder(receipt, names, scope.Business) })
	return api.ListOrders200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) ListStaffOrders(
	ctx context.Context, request api.ListStaffOrdersRequestObject,
) (api.ListStaffOrdersResponseObject, error) {
	owner, params := getStaffBusiness(ctx), request.Params
	filter, err := s.newStaffFilter(ctx, params.CustomerID)
	if err != nil {
		return nil, err
	}
	page, names, err := s.listReceipts(ctx, filter, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items, err := toStaffItems(s.DB.WithContext(ctx), owner, page.Items,
		func(receipt order.Order) uuid.UUID { return receipt.UserID },
		func(receipt order.Order, customerID *uuid.UUID) api.Order {
			item := toOrder(receipt.WithoutCard(), names, owner)
			item.CustomerID = customerID
			return item
		})
	return api.ListStaffOrders200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) listReceipts(
	ctx context.Context, filter business.Filter, pageRequest database.PageRequest,
) (database.Page[order.Order], participantNames, error) {
	db := s.DB.WithContext(ctx)
	page, err := order.ListReceipts(db, filter, pageRequest)
	if err != nil {
		return page, nil, err
	}
	names, err := findParticipantNames(db, page.Items...)
	return page, names, err
}

// toOrderDetail adds what lists omit: the last payment attempt and the entitlement that was bought.
func (s *Server) toOrderDetail(ctx context.Context, state checkout.OrderState) (api.Order, error) {
	db, scope := s.DB.WithContext(ctx), getScope(ctx)
	names, err := findParticipantNames(db, state.Order)
	if err != nil {
		return api.Order{}, err
	}
	detail := toOrder(state.Order, names, scope.Business)
	detail.ChallengeURL = toOptional(publicurl.Resolve(ctx, state.GetChallengeURL()))
	if len(state.Attempts) > 0 {
		lastAttempt := state.Attempts[0]
		detail.LastPaymentAttempt = &api.PaymentAttempt{
			Status:        api.PaymentAttemptStatus(lastAttempt.Status),
			DeclineReason: toOptional(lastAttempt.DeclineReason),
		}
	}
	if state.Order.EntitlementID == nil {
		return detail, nil
	}
	// A voucher that was given away would reveal its new owner and what they have spent.
	entitlement, err := wallet.GetEntitlement(db, *state.Order.EntitlementID)
	if entitlement.IsHeldBy(scope.UserID) {
		detail.Entitlement = new(toEntitlement(entitlement, scope.Business, s.Clock.Now()))
	}
	return detail, err
}
