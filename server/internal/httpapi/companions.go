package httpapi

import (
	"context"
	"strings"

	"passfold/server/api"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
)

func (s *Server) ListRecentCompanions(
	ctx context.Context, _ api.ListRecentCompanionsRequestObject,
) (api.ListRecentCompanionsResponseObject, error) {
	companions, err := booking.ListRecentCompanions(s.DB.WithContext(ctx), getScope(ctx))
	items := mapSlice(companions, func(companion booking.Companion) api.Companion {
		return api.Companion{Name: companion.Name, Email: toOptional(companion.Email), PaysOwn: companion.PaysOwn}
	})
	return api.ListRecentCompanions200JSONResponse{Items: items}, err
}

func (s *Server) GetPaymentLink(
	ctx context.Context, request api.GetPaymentLinkRequestObject,
) (api.GetPaymentLinkResponseObject, error) {
	link, err := s.Reservations.GetPaymentLink(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	result := api.GetPaymentLink200JSONResponse{
		Status:        api.PaymentLinkStatus(link.GetStatus()),
		IsInvitedUser: link.Companion.IsUser(getUser(ctx).ID),
		MaskedEmail:   maskEmail(link.Companion.Email),
		BookerName:    link.Booking.GetBooker().GetDisplayName(),
		Business:      toBusiness(ctx, link.Business),
		Session:       toSessionSummary(link.Booking.Session, link.Business),
		Price:         toMoney(link.GetPrice(), link.Business),
		PaymentDueAt:  toParticipant(link.Booking, link.Companion, link.Business).PaymentDueAt,
	}
	if result.IsInvitedUser {
		result.BookingID = &link.Booking.ID
	}
	return result, nil
}

func (s *Server) AcceptPaymentLink(
	ctx context.Context, request api.AcceptPaymentLinkRequestObject,
) (api.AcceptPaymentLinkResponseObject, error) {
	userID := getUser(ctx).ID
	link, err := s.Reservations.GetPaymentLink(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	record, err := s.Reservations.AcceptPaymentLink(ctx, link, userID)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, business.Scope{Business: link.Business, UserID: userID}, record)
	return api.AcceptPaymentLink200JSONResponse(result), err
}

func fromCompanions(companions *api.Companions) []booking.Companion {
	return mapSlice(fromOptional(companions), func(companion api.Companion) booking.Companion {
		return booking.Companion{Name: companion.Name, Email: fromOptional(companion.Email), PaysOwn: companion.PaysOwn}
	})
}

// maskEmail turns "jo@example.com" into "j•••@example.com". A deleted user's email is "".
func maskEmail(email string) string {
	domainIndex := strings.LastIndex(email, "@")
	if domainIndex < 0 {
		return ""
	}
	return string([]rune(email)[0]) + "•••" + email[domainIndex:]
}
