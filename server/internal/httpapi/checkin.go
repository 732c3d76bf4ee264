package httpapi

import (
	"context"

	"passfold/server/api"
)

func (s *Server) CheckIn(ctx context.Context, request api.CheckInRequestObject) (api.CheckInResponseObject, error) {
	scope := getScope(ctx)
	record, err := s.Checkins.CheckInSelf(ctx, scope, request.Body.BookingID)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, scope, record)
	return api.CheckIn200JSONResponse(result), err
}

func (s *Server) CheckInByCode(
	ctx context.Context, request api.CheckInByCodeRequestObject,
) (api.CheckInByCodeResponseObject, error) {
	owner := getStaffBusiness(ctx)
	record, err := s.Checkins.CheckInByCode(ctx, owner, request.Body.Code)
	if err != nil {
		return nil, err
	}
	result, err := s.toStaffBooking(ctx, owner, record)
	return api.CheckInByCode200JSONResponse(result), err
}
