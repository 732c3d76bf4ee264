package httpapi

import (
	"context"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/waiver"
)

func (s *Server) GetRoster(
	ctx context.Context, request api.GetRosterRequestObject,
) (api.GetRosterResponseObject, error) {
	session, err := s.getCurrentStaffSession(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	records, err := booking.ListRoster(s.DB.WithContext(ctx), session.ID)
	if err != nil {
		return nil, err
	}
	items, err := s.toStaffBookings(ctx, getStaffBusiness(ctx), records)
	return api.GetRoster200JSONResponse{Items: items}, err
}

func (s *Server) ListStaffBookings(
	ctx context.Context, request api.ListStaffBookingsRequestObject,
) (api.ListStaffBookingsResponseObject, error) {
	filter, err := s.newStaffFilter(ctx, request.Params.CustomerID)
	if err != nil {
		return nil, err
	}
	page, err := booking.ListForStaff(s.DB.WithContext(ctx), filter, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items, err := s.toStaffBookings(ctx, getStaffBusiness(ctx), page.Items)
	return api.ListStaffBookings200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) CancelStaffBooking(
	ctx context.Context, request api.CancelStaffBookingRequestObject,
) (api.CancelStaffBookingResponseObject, error) {
	record, err := s.Cancellations.CancelBookingAsStaff(ctx, getStaffBusiness(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	result, err := s.toStaffBooking(ctx, getStaffBusiness(ctx), record)
	return api.CancelStaffBooking200JSONResponse(result), err
}

// toStaffBookings maps bookings with the booker's customer id and every participant's waiver status.
func (s *Server) toStaffBookings(
	ctx context.Context, owner business.Business, records []*booking.Booking,
) ([]api.Booking, error) {
	db := s.DB.WithContext(ctx)
	waiverStatuses, err := waiver.LoadStatusIndex(db, listWaiverIDs(records), listParticipantUserIDs(records))
	if err != nil {
		return nil, err
	}
	return toStaffItems(db, owner, records, (*booking.Booking).GetBookerID,
		func(record *booking.Booking, customerID *uuid.UUID) api.Booking {
			result := toBookingOfParticipant(record, record.GetBooker(), owner, waiverStatuses)
			result.CustomerID, result.Participants = customerID, toStaffParticipants(record, owner, waiverStatuses)
			return result
		})
}

func (s *Server) toStaffBooking(ctx context.Context, owner business.Business, record *booking.Booking) (api.Booking, error) {
	results, err := s.toStaffBookings(ctx, owner, []*booking.Booking{record})
	if err != nil {
		return api.Booking{}, err
	}
	return results[0], nil
}

func toStaffParticipants(record *booking.Booking, owner business.Business, waiverStatuses waiver.StatusIndex) []api.Participant {
	participants := record.ListParticipants(func(participant *booking.Participant) bool { return !participant.HasLeft() })
	return mapSlice(participants, func(participant *booking.Participant) api.Participant {
		statuses := waiverStatuses.List(fromOptional(participant.UserID), record.Session.WaiverIDs)
		result := toParticipant(record, participant, owner)
		result.Email, result.Waivers = toOptional(participant.Email), new(toWaiverStatuses(statuses, owner))
		return result
	})
}

func listParticipantUserIDs(records []*booking.Booking) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, record := range records {
		for _, participant := range record.Participants {
			if participant.UserID != nil {
				userIDs = append(userIDs, *participant.UserID)
			}
		}
	}
	return userIDs
}
