package httpapi

import (
	"context"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/waitlist"
)

func (s *Server) ListWaitlistEntries(
	ctx context.Context, _ api.ListWaitlistEntriesRequestObject,
) (api.ListWaitlistEntriesResponseObject, error) {
	scope := getScope(ctx)
	entries, err := s.Reservations.ListWaitlistEntries(ctx, scope)
	return api.ListWaitlistEntries200JSONResponse{Items: toWaitlistEntries(entries, scope.Business)}, err
}

func (s *Server) JoinWaitlist(
	ctx context.Context, request api.JoinWaitlistRequestObject,
) (api.JoinWaitlistResponseObject, error) {
	scope := getScope(ctx)
	entry, err := s.Reservations.JoinWaitlist(ctx, scope, request.Body.SessionID, request.Body.PartySize)
	if err != nil {
		return nil, err
	}
	return api.JoinWaitlist201JSONResponse(toWaitlistEntry(entry, scope.Business)), nil
}

func (s *Server) GetWaitlistEntry(
	ctx context.Context, request api.GetWaitlistEntryRequestObject,
) (api.GetWaitlistEntryResponseObject, error) {
	scope := getScope(ctx)
	entry, err := s.Reservations.GetWaitlistEntry(ctx, scope, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetWaitlistEntry200JSONResponse(toWaitlistEntry(entry, scope.Business)), nil
}

func (s *Server) LeaveWaitlist(
	ctx context.Context, request api.LeaveWaitlistRequestObject,
) (api.LeaveWaitlistResponseObject, error) {
	return api.LeaveWaitlist204Response{}, s.Reservations.LeaveWaitlist(ctx, getScope(ctx), request.ID)
}

func (s *Server) ClaimWaitlistOffer(
	ctx context.Context, request api.ClaimWaitlistOfferRequestObject,
) (api.ClaimWaitlistOfferResponseObject, error) {
	companions := fromCompanions(fromOptional(request.Body).Companions)
	hold, err := s.Reservations.ClaimOffer(ctx, getScope(ctx), request.ID, companions)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, getScope(ctx), hold)
	return api.ClaimWaitlistOffer201JSONResponse(result), err
}

func toWaitlistEntry(entry *waitlist.Entry, owner business.Business) api.WaitlistEntry {
	return api.WaitlistEntry{
		ID:             entry.ID,
		SessionID:      entry.SessionID,
		Session:        toSessionSummary(entry.Session, owner),
		UserID:         entry.UserID,
		PartySize:      entry.PartySize,
		Position:       entry.Position,
		Status:         api.WaitlistStatus(entry.Status),
		OfferedAt:      toOptionalLocalTime(entry.OfferedAt, owner),
		OfferExpiresAt: toOptionalLocalTime(entry.OfferExpiresAt, owner),
		BookingID:      entry.BookingID,
	}
}

func toWaitlistEntries(entries []*waitlist.Entry, owner business.Business) []api.WaitlistEntry {
	return mapSlice(entries, func(entry *waitlist.Entry) api.WaitlistEntry { return toWaitlistEntry(entry, owner) })
}
