package httpapi

import (
	"context"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/internal/chargerequest"
)

func (s *Server) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	scope, now := getScope(ctx), s.Clock.Now()
	records, err := s.Reservations.ListUpcomingBookings(ctx, scope)
	if err != nil {
		return nil, err
	}
	bookings, err := s.toBookings(ctx, scope, records)
	if err != nil {
		return nil, err
	}
	entries, err := s.Reservations.ListWaitlistEntries(ctx, scope)
	if err != nil {
		return nil, err
	}
	chargeRequests, err := chargerequest.ListPending(s.DB.WithContext(ctx), scope, now)
	if err != nil {
		return nil, err
	}
	return api.GetHome200JSONResponse{
		UpcomingBookings: bookings,
		WaitlistEntries:  toWaitlistEntries(entries, scope.Business),
		ChargeRequests:   toChargeRequests(chargeRequests, scope.Business, now),
		UnsignedWaivers:  listUnsignedWaivers(bookings),
	}, nil
}

// listUnsignedWaivers returns, once each, the unsigned waivers that confirmed bookings require.
func listUnsignedWaivers(bookings []api.Booking) []api.WaiverStatus {
	unsigned := []api.WaiverStatus{}
	isListed := map[uuid.UUID]bool{}
	for _, upcoming := range bookings {
		for _, status := range upcoming.Waivers {
			if upcoming.Status == api.BookingStatusConfirmed && !status.IsSigned && !isListed[status.ID] {
				isListed[status.ID] = true
				unsigned = append(unsigned, status)
			}
		}
	}
	return unsigned
}
