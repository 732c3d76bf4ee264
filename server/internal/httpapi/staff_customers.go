package httpapi

import (
	"context"

	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/business"
)

func (s *Server) ListCustomers(
	ctx context.Context, request api.ListCustomersRequestObject,
) (api.ListCustomersResponseObject, error) {
	owner, params := getStaffBusiness(ctx), request.Params
	page, err := business.ListCustomers(
		s.DB.WithContext(ctx), owner.ID, fromOptional(params.Email), newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListCustomers200JSONResponse{
		Items:      mapSlice(page.Items, func(customer business.Customer) api.Customer { return toCustomer(customer, owner) }),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) CreateCustomer(
	ctx context.Context, request api.CreateCustomerRequestObject,
) (api.CreateCustomerResponseObject, error) {
	owner := getStaffBusiness(ctx)
	input := business.CustomerInput{Email: request.Body.Email, Name: request.Body.Name, MemberTier: request.Body.MemberTier}
	var customer business.Customer
	var isCreated bool
	err := s.DB.Transact(ctx, func(tx *gorm.DB) (err error) {
		customer, isCreated, err = business.UpsertCustomer(tx, owner.ID, input, s.Clock.Now())
		return err
	})
	if err != nil {
		return nil, err
	}
	if isCreated {
		return api.CreateCustomer201JSONResponse(toCustomer(customer, owner)), nil
	}
	return api.CreateCustomer200JSONResponse(toCustomer(customer, owner)), nil
}

func toCustomer(customer business.Customer, owner business.Business) api.Customer {
	return api.Customer{
		CustomerID: customer.ID,
		Email:      toOptional(customer.Email),
		Name:       customer.Name,
		Phone:      toOptional(customer.Phone),
		MemberTier: toOptional(customer.MemberTier),
		LinkedAt:   toOptionalLocalTime(customer.LinkedAt, owner),
		CreatedAt:  owner.ToLocalTime(customer.CreatedAt),
	}
}
