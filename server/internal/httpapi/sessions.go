package httpapi

import (
	"context"
	"time"

	"passfold/server/api"
	"passfold/server/internal/schedule"
)

func (s *Server) ListSessions(
	ctx context.Context, request api.ListSessionsRequestObject,
) (api.ListSessionsResponseObject, error) {
	scope := getScope(ctx)
	category := string(fromOptional(request.Params.Category))
	listings, err := s.Reservations.ListSessions(ctx, scope, fromOptionalDate(request.Params.Date), category)
	if err != nil {
		return nil, err
	}
	return api.ListSessions200JSONResponse{Items: toViewedSessions(listings, scope.Business)}, nil
}

func (s *Server) GetSession(
	ctx context.Context, request api.GetSessionRequestObject,
) (api.GetSessionResponseObject, error) {
	scope := getScope(ctx)
	listing, err := s.Reservations.GetSession(ctx, scope, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSession200JSONResponse(toViewedSession(listing, scope.Business)), nil
}

func (s *Server) ListScheduleDays(
	ctx context.Context, _ api.ListScheduleDaysRequestObject,
) (api.ListScheduleDaysResponseObject, error) {
	days, err := schedule.ListDays(s.DB.WithContext(ctx), getScope(ctx).Business, s.Clock.Now())
	return api.ListScheduleDays200JSONResponse{Items: mapSlice(days, toScheduleDay)}, err
}

func fromOptionalDate(date *api.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
