package httpapi

import (
	"context"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/internal/cancellation"
)

func (s *Server) PreviewCancellation(
	ctx context.Context, request api.PreviewCancellationRequestObject,
) (api.PreviewCancellationResponseObject, error) {
	preview, err := s.Cancellations.PreviewCancellation(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.PreviewCancellation200JSONResponse(toCancellationPreview(ctx, getScope(ctx), preview)), nil
}

func (s *Server) CancelBooking(
	ctx context.Context, request api.CancelBookingRequestObject,
) (api.CancelBookingResponseObject, error) {
	record, err := s.Cancellations.CancelBooking(ctx, getScope(ctx), request.ID, request.Body.IsRefundExpected)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, getScope(ctx), record)
	return api.CancelBooking200JSONResponse(result), err
}

func (s *Server) LeaveBooking(
	ctx context.Context, request api.LeaveBookingRequestObject,
) (api.LeaveBookingResponseObject, error) {
	isRefundExpected := fromOptional(fromOptional(request.Body).IsRefundExpected)
	record, err := s.Cancellations.LeaveBooking(ctx, getScope(ctx), request.ID, isRefundExpected)
	if err != nil {
		return nil, err
	}
	result, err := s.toBooking(ctx, getScope(ctx), record)
	return api.LeaveBooking200JSONResponse(result), err
}

func toCancellationPreview(ctx context.Context, scope business.Scope, preview cancellation.Preview) api.CancellationPreview {
	return api.CancellationPreview{
		IsRefundable:   preview.IsRefundable,
		CancelCutoffAt: scope.Business.ToLocalTime(preview.Booking.GetCancelCutoff()),
		Items:          toRefunds(preview.Items, scope.Business),
		Companions:     toParticipants(ctx, scope, preview.Booking, preview.Companions),
	}
}
