package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/database"
	"passfold/server/internal/wallet"
)

func (s *Server) ListStaffLedgerEntries(
	ctx context.Context, request api.ListStaffLedgerEntriesRequestObject,
) (api.ListStaffLedgerEntriesResponseObject, error) {
	db, owner, params := s.DB.WithContext(ctx), getStaffBusiness(ctx), request.Params
	filter, err := s.newStaffFilter(ctx, params.CustomerID)
	if err != nil {
		return nil, err
	}
	kind := wallet.LedgerKind(fromOptional(params.Kind))
	page, err := wallet.ListLedgerEntries(db, filter, kind, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items, err := toStaffItems(db, owner, page.Items,
		func(entry wallet.LedgerEntry) uuid.UUID { return entry.UserID },
		func(entry wallet.LedgerEntry, customerID *uuid.UUID) api.LedgerEntry {
			item := toLedgerEntry(entry, owner)
			item.CustomerID = customerID
			return item
		})
	return api.ListStaffLedgerEntries200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) CreateLedgerEntry(
	ctx context.Context, request api.CreateLedgerEntryRequestObject,
) (api.CreateLedgerEntryResponseObject, error) {
	body := request.Body
	scope, err := s.loadCustomerScope(ctx, body.CustomerID)
	if err != nil {
		return nil, err
	}
	change := wallet.LedgerChange{Kind: wallet.LedgerKind(body.Kind), Delta: body.Delta, Reason: body.Reason}
	entry, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (wallet.LedgerEntry, error) {
		return wallet.AddStaffLedgerEntry(tx, scope, change, s.Clock.Now())
	})
	if err != nil {
		return nil, err
	}
	result := toLedgerEntry(entry, scope.Business)
	result.CustomerID = &body.CustomerID
	return api.CreateLedgerEntry201JSONResponse(result), nil
}
