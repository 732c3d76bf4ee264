package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/database"
	"passfold/server/internal/waiver"
)

func (s *Server) ListStaffWaivers(
	ctx context.Context, _ api.ListStaffWaiversRequestObject,
) (api.ListStaffWaiversResponseObject, error) {
	waivers, err := waiver.List(s.DB.WithContext(ctx), getStaffBusiness(ctx).ID)
	return api.ListStaffWaivers200JSONResponse{Items: mapSlice(waivers, toWaiver)}, err
}

func (s *Server) CreateWaiver(
	ctx context.Context, request api.CreateWaiverRequestObject,
) (api.CreateWaiverResponseObject, error) {
	created, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (waiver.Waiver, error) {
		return waiver.Create(tx, getStaffBusiness(ctx), fromWaiverContent(*request.Body))
	})
	return api.CreateWaiver201JSONResponse(toWaiver(created)), err
}

func (s *Server) ReviseWaiver(
	ctx context.Context, request api.ReviseWaiverRequestObject,
) (api.ReviseWaiverResponseObject, error) {
	revised, err := database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (waiver.Waiver, error) {
		return waiver.Revise(tx, getStaffBusiness(ctx), request.ID, fromWaiverContent(*request.Body))
	})
	return api.ReviseWaiver200JSONResponse(toWaiver(revised)), err
}

func (s *Server) ListWaiverSignatures(
	ctx context.Context, request api.ListWaiverSignaturesRequestObject,
) (api.ListWaiverSignaturesResponseObject, error) {
	owner, params := getStaffBusiness(ctx), request.Params
	customerFilter, err := s.newStaffFilter(ctx, params.CustomerID)
	if err != nil {
		return nil, err
	}
	filter := waiver.SignatureFilter{WaiverID: request.ID, UserID: customerFilter.UserID}
	page, err := s.Waivers.ListSignatures(ctx, owner, filter, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items, err := toStaffItems(s.DB.WithContext(ctx), owner, page.Items,
		func(signed waiver.SignedWaiver) uuid.UUID { return signed.UserID },
		func(signed waiver.SignedWaiver, customerID *uuid.UUID) api.WaiverSignature {
			item := toWaiverSignature(signed, owner)
			item.CustomerID = customerID
			return item
		})
	return api.ListWaiverSignatures200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}
