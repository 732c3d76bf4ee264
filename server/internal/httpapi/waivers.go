package httpapi

import (
	"context"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/internal/waiver"
)

func (s *Server) ListWaivers(ctx context.Context, _ api.ListWaiversRequestObject) (api.ListWaiversResponseObject, error) {
	db, scope := s.DB.WithContext(ctx), getScope(ctx)
	waivers, err := waiver.List(db, scope.Business.ID)
	if err != nil {
		return nil, err
	}
	waiverIDs := mapSlice(waivers, func(source waiver.Waiver) uuid.UUID { return source.ID })
	statuses, err := waiver.LoadStatusIndex(db, waiverIDs, []uuid.UUID{scope.UserID})
	if err != nil {
		return nil, err
	}
	return api.ListWaivers200JSONResponse{Items: mapSlice(waivers, func(source waiver.Waiver) api.Waiver {
		item, status := toWaiver(source), statuses.Get(scope.UserID, source.ID)
		item.SignedVersion = toOptional(status.SignedVersion)
		item.SignedAt = toOptionalLocalTime(status.SignedAt, scope.Business)
		return item
	})}, nil
}

func (s *Server) SignWaiver(ctx context.Context, request api.SignWaiverRequestObject) (api.SignWaiverResponseObject, error) {
	scope := getScope(ctx)
	signed, err := s.Waivers.Sign(ctx, scope, waiver.Submission{
		WaiverID:  request.ID,
		Version:   request.Body.Version,
		Answers:   waiver.Answers(request.Body.Answers),
		Base64PNG: request.Body.SignaturePng,
	})
	if err != nil {
		return nil, err
	}
	return api.SignWaiver201JSONResponse(toWaiverSignature(signed, scope.Business)), nil
}

func (s *Server) GetWaiverSignature(
	ctx context.Context, request api.GetWaiverSignatureRequestObject,
) (api.GetWaiverSignatureResponseObject, error) {
	scope := getScope(ctx)
	signed, err := s.Waivers.GetLatestSignature(ctx, scope, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetWaiverSignature200JSONResponse(toWaiverSignature(signed, scope.Business)), nil
}
