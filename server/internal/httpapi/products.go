package httpapi

import (
	"context"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/product"
	"passfold/server/internal/wallet"
)

func (s *Server) ListProducts(ctx context.Context, _ api.ListProductsRequestObject) (api.ListProductsResponseObject, error) {
	owner := getScope(ctx).Business
	products, err := product.ListOnSale(s.DB.WithContext(ctx), owner.ID)
	return api.ListProducts200JSONResponse{Items: toProducts(products, owner)}, err
}

func (s *Server) CreateProductOrder(
	ctx context.Context, request api.CreateProductOrderRequestObject,
) (api.CreateProductOrderResponseObject, error) {
	scope := getScope(ctx)
	pending, err := s.Checkout.CreateProductOrder(ctx, scope, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CreateProductOrder201JSONResponse(toOrder(pending, nil, scope.Business)), nil
}

func (s *Server) ListStaffProducts(
	ctx context.Context, _ api.ListStaffProductsRequestObject,
) (api.ListStaffProductsResponseObject, error) {
	owner := getStaffBusiness(ctx)
	products, err := product.ListAll(s.DB.WithContext(ctx), owner.ID)
	return api.ListStaffProducts200JSONResponse{Items: toProducts(products, owner)}, err
}

func (s *Server) CreateProduct(
	ctx context.Context, request api.CreateProductRequestObject,
) (api.CreateProductResponseObject, error) {
	owner, body := getStaffBusiness(ctx), request.Body
	terms, err := parseTerms(api.IssueEntitlementRequest{
		Type:             body.Type,
		Name:             body.Name,
		Categories:       body.Categories,
		CoversCompanions: body.CoversCompanions,
		CreditsTotal:     body.CreditsTotal,
		ValueLeft:        body.ValueLeft,
	}, owner)
	if err != nil {
		return nil, err
	}
	price, err := parseMoney("price", body.Price, owner)
	if err != nil {
		return nil, err
	}
	created, err := product.Create(s.DB.WithContext(ctx), owner.ID, product.Details{
		Terms:        terms,
		Description:  fromOptional(body.Description),
		Price:        price,
		ValidityDays: body.ValidityDays,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateProduct201JSONResponse(toProduct(created, owner)), nil
}

func (s *Server) ArchiveProduct(
	ctx context.Context, request api.ArchiveProductRequestObject,
) (api.ArchiveProductResponseObject, error) {
	owner := getStaffBusiness(ctx)
	archived, err := product.Archive(s.DB.WithContext(ctx), owner, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ArchiveProduct200JSONResponse(toProduct(archived, owner)), nil
}

func toProducts(products []product.Product, owner business.Business) []api.Product {
	return mapSlice(products, func(record product.Product) api.Product { return toProduct(record, owner) })
}

func toProduct(record product.Product, owner business.Business) api.Product {
	result := api.Product{
		ID:               record.ID,
		BusinessID:       record.BusinessID,
		Type:             api.EntitlementType(record.Type),
		Name:             record.Name,
		Description:      toOptional(record.Description),
		Price:            toMoney(record.Price, owner),
		ValidityDays:     record.ValidityDays,
		Categories:       toCategories(record.Categories),
		CoversCompanions: record.CoversCompanions,
		IsArchived:       record.IsArchived,
	}
	if record.Type == wallet.TypePack {
		result.CreditsTotal = new(int(record.InitialBalance))
	}
	if record.Type == wallet.TypeVoucher {
		result.ValueLeft = new(toMoney(record.InitialBalance, owner))
	}
	return result
}
