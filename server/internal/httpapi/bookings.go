package httpapi

import (
	"context"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

func (s *Server) CreateBooking(
	ctx context.Context, request api.CreateBookingRequestObject,
) (api.CreateBookingResponseObject, error) {
	hold, err := s.Reservations.CreateHold(ctx, getScope(ctx), request.Body.SessionID, fromCompanions(request.Body.Companions))
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, getScope(ctx), hold)
	return api.CreateBooking201JSONResponse(result), err
}

func (s *Server) GetBooking(
	ctx context.Context, request api.GetBookingRequestObject,
) (api.GetBookingResponseObject, error) {
	record, err := s.Reservations.GetBooking(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, getScope(ctx), record)
	return api.GetBooking200JSONResponse(result), err
}

func (s *Server) ListBookings(
	ctx context.Context, request api.ListBookingsRequestObject,
) (api.ListBookingsResponseObject, error) {
	scope, params := getScope(ctx), request.Params
	var page database.Page[*booking.Booking]
	var err error
	if fromOptional(params.Period) == api.ListBookingsParamsPeriodPast {
		page, err = booking.ListPast(s.DB.WithContext(ctx), scope, newPageRequest(params.Cursor, params.Limit), s.Clock.Now())
	} else {
		page.Items, err = s.Reservations.ListUpcomingBookings(ctx, scope)
	}
	if err != nil {
		return nil, err
	}
	items, err := s.toBookings(ctx, scope, page.Items)
	return api.ListBookings200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) ListUpcomingBookings(
	ctx context.Context, _ api.ListUpcomingBookingsRequestObject,
) (api.ListUpcomingBookingsResponseObject, error) {
	items, err := s.listBookingSummaries(ctx, getUser(ctx).ID)
	return api.ListUpcomingBookings200JSONResponse{Items: items}, err
}

func (s *Server) ReleaseHold(
	ctx context.Context, request api.ReleaseHoldRequestObject,
) (api.ReleaseHoldResponseObject, error) {
	record, err := s.Reservations.ReleaseHold(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, getScope(ctx), record)
	return api.ReleaseHold200JSONResponse(result), err
}

func (s *Server) ListRescheduleOptions(
	ctx context.Context, request api.ListRescheduleOptionsRequestObject,
) (api.ListRescheduleOptionsResponseObject, error) {
	scope := getScope(ctx)
	listings, err := s.Reservations.ListRescheduleOptions(ctx, scope, request.ID, fromOptionalDate(request.Params.Date))
	return api.ListRescheduleOptions200JSONResponse{Items: toViewedSessions(listings, scope.Business)}, err
}

func (s *Server) RescheduleBooking(
	ctx context.Context, request api.RescheduleBookingRequestObject,
) (api.RescheduleBookingResponseObject, error) {
	record, err := s.Reservations.Reschedule(ctx, getScope(ctx), request.ID, request.Body.SessionID)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, getScope(ctx), record)
	return api.RescheduleBooking200JSONResponse(result), err
}

// listBookingSummaries returns the user's upcoming bookings at all linked businesses, soonest first.
func (s *Server) listBookingSummaries(ctx context.Context, userID uuid.UUID) ([]api.BookingSummary, error) {
	db := s.DB.WithContext(ctx)
	records, err := booking.ListUpcomingAtLinkedBusinesses(db, userID, s.Clock.Now())
	if err != nil {
		return nil, err
	}
	businessIDs := mapSlice(records, func(record *booking.Booking) uuid.UUID { return record.BusinessID })
	businessesByID, err := business.FindByIDs(db, businessIDs)
	if err != nil {
		return nil, err
	}
	return mapSlice(records, func(record *booking.Booking) api.BookingSummary {
		return toBookingSummary(record, businessesByID[record.BusinessID])
	}), nil
}
