package httpapi

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/waiver"
)

// toBookings maps bookings as the scope's user, a participant of each, may see them.
func (s *Server) toBookings(ctx context.Context, scope business.Scope, records []*booking.Booking) ([]api.Booking, error) {
	db := s.DB.WithContext(ctx)
	views := make([]*booking.Booking, len(records))
	for index, record := range records {
		view, err := booking.LoadView(db, scope.Business, record, record.FindUser(scope.UserID))
		if err != nil {
			return nil, err
		}
		views[index] = view
	}
	waiverStatuses, err := waiver.LoadStatusIndex(db, listWaiverIDs(views), []uuid.UUID{scope.UserID})
	if err != nil {
		return nil, err
	}
	return mapSlice(views, func(record *booking.Booking) api.Booking {
		caller := record.FindUser(scope.UserID)
		result := toBookingOfParticipant(record, caller, scope.Business, waiverStatuses)
		result.IsBooker = caller.IsBooker()
		result.Participants = toParticipants(ctx, scope, record, record.ListParticipants(
			func(participant *booking.Participant) bool { return participant == caller || !participant.HasLeft() },
		))
		return result
	}), nil
}

func (s *Server) toBooking(ctx context.Context, scope business.Scope, record *booking.Booking) (api.Booking, error) {
	results, err := s.toBookings(ctx, scope, []*booking.Booking{record})
	if err != nil {
		return api.Booking{}, err
	}
	return results[0], nil
}

// toBookingOfParticipant maps a booking with subject's status, order, code and waivers. It leaves
// IsBooker and Participants, which depend on who is calling, unset.
func toBookingOfParticipant(
	record *booking.Booking, subject *booking.Participant, owner business.Business, waiverStatuses waiver.StatusIndex,
) api.Booking {
	checkinOpensAt, checkinClosesAt := record.GetCheckinWindow(owner)
	result := api.Booking{
		ID:                 record.ID,
		BusinessID:         record.BusinessID,
		SessionID:          record.SessionID,
		Session:            toSessionSummary(record.Session, owner),
		Status:             api.BookingStatus(record.Status),
		CancellationReason: (*api.CancellationReason)(subject.CancellationReason),
		Waivers:            toWaiverStatuses(waiverStatuses.List(*subject.UserID, record.Session.WaiverIDs), owner),
		OrderID:            subject.OrderID,
		CancelCutoffAt:     owner.ToLocalTime(record.GetCancelCutoff()),
		CheckinOpensAt:     owner.ToLocalTime(checkinOpensAt),
		CheckinClosesAt:    owner.ToLocalTime(checkinClosesAt),
		CheckedInAt:        toOptionalLocalTime(record.CheckedInAt, owner),
		CreatedAt:          owner.ToLocalTime(record.CreatedAt),
	}
	if subject.IsBooker() {
		result.UserID = subject.UserID
	}
	switch {
	case !subject.IsActive():
		result.Status = api.BookingStatusCancelled
	case record.IsHold():
		result.HoldExpiresAt = toOptionalLocalTime(record.PaymentDueAt, owner)
	case !subject.IsAwaitingPayment():
		result.CheckinCode = record.CheckinCode
	}
	return result
}

// toParticipants maps some of a booking's participants as the scope's user may see them.
func toParticipants(
	ctx context.Context, scope business.Scope, record *booking.Booking, participants []*booking.Participant,
) []api.Participant {
	isBooker := record.GetBookerID() == scope.UserID
	return mapSlice(participants, func(participant *booking.Participant) api.Participant {
		result := toParticipant(record, participant, scope.Business)
		if participant.IsUser(scope.UserID) {
			result.IsCaller, result.UserID = true, participant.UserID
		}
		if isBooker || result.IsCaller {
			result.Email = toOptional(participant.Email)
			if participant.HasOpenPaymentLink() {
				result.PaymentURL = new(participant.GetPaymentURL(ctx))
			}
		}
		return result
	})
}

// toParticipant maps the fields that the whole party and staff may see.
func toParticipant(record *booking.Booking, participant *booking.Participant, owner business.Business) api.Participant {
	result := api.Participant{
		ID:            participant.ID,
		Name:          participant.Name,
		PaysOwn:       participant.PaysOwn,
		PaymentStatus: api.ParticipantPaymentStatus(participant.PaymentStatus),
	}
	if participant.HasOpenPaymentLink() {
		result.PaymentDueAt = toOptionalLocalTime(record.PaymentDueAt, owner)
	}
	return result
}

func toBookingSummary(record *booking.Booking, owner business.Business) api.BookingSummary {
	return api.BookingSummary{
		ID:           record.ID,
		BusinessID:   owner.ID,
		BusinessName: owner.Name,
		SessionID:    record.SessionID,
		Session:      toSessionSummary(record.Session, owner),
		Status:       api.BookingStatus(record.Status),
	}
}

func listWaiverIDs(records []*booking.Booking) []uuid.UUID {
	var waiverIDs []uuid.UUID
	for _, record := range records {
		for _, waiverID := range record.Session.WaiverIDs {
			if !slices.Contains(waiverIDs, waiverID) {
				waiverIDs = append(waiverIDs, waiverID)
			}
		}
	}
	return waiverIDs
}
