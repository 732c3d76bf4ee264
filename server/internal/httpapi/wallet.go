package httpapi

import (
	"context"

	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/database"
	"passfold/server/internal/wallet"
)

func (s *Server) GetWallet(ctx context.Context, _ api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	scope := getScope(ctx)
	held, err := wallet.Get(s.DB.WithContext(ctx), scope)
	if err != nil {
		return nil, err
	}
	return api.GetWallet200JSONResponse(toWallet(held, scope.Business, s.Clock.Now())), nil
}

func (s *Server) ListLedgerEntries(
	ctx context.Context, request api.ListLedgerEntriesRequestObject,
) (api.ListLedgerEntriesResponseObject, error) {
	scope, params := getScope(ctx), request.Params
	kind := wallet.LedgerKind(fromOptional(params.Kind))
	page, err := wallet.ListLedgerEntries(s.DB.WithContext(ctx), scope.ToFilter(), kind, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(entry wallet.LedgerEntry) api.LedgerEntry { return toLedgerEntry(entry, scope.Business) })
	return api.ListLedgerEntries200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) ListEntitlementUsages(
	ctx context.Context, request api.ListEntitlementUsagesRequestObject,
) (api.ListEntitlementUsagesResponseObject, error) {
	scope, params := getScope(ctx), request.Params
	page, err := wallet.ListUsages(s.DB.WithContext(ctx), scope, request.ID, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(usage wallet.EntitlementUsage) api.EntitlementUsage {
		return api.EntitlementUsage{
			ID:           usage.ID,
			Delta:        usage.Delta,
			BalanceAfter: usage.BalanceAfter,
			Reason:       usage.Reason,
			OrderID:      usage.OrderID,
			At:           scope.Business.ToLocalTime(usage.CreatedAt),
		}
	})
	return api.ListEntitlementUsages200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) AddVoucher(ctx context.Context, request api.AddVoucherRequestObject) (api.AddVoucherResponseObject, error) {
	scope, now := getScope(ctx), s.Clock.Now()
	voucher, err := wallet.LookUpVoucher(ctx, s.DB, scope, request.Body.Code, now)
	if err != nil {
		return nil, err
	}
	claimed, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (wallet.Entitlement, error) {
		return wallet.ClaimVoucher(tx, voucher.ID, scope.UserID, now)
	})
	if err != nil {
		return nil, err
	}
	return api.AddVoucher200JSONResponse(toEntitlement(claimed, scope.Business, now)), nil
}
