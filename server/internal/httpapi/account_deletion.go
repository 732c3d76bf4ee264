package httpapi

import (
	"context"

	"passfold/server/api"
	"passfold/server/internal/account"
	"passfold/server/internal/cancellation"
)

func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, getUser(ctx).ID)
}

func (s *Server) PreviewAccountDeletion(
	ctx context.Context, _ api.PreviewAccountDeletionRequestObject,
) (api.PreviewAccountDeletionResponseObject, error) {
	preview, err := s.Accounts.PreviewDeletion(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	businesses := mapSlice(preview.Businesses, func(part account.BusinessPreview) api.BusinessDeletionPreview {
		return toBusinessDeletionPreview(ctx, part)
	})
	return api.PreviewAccountDeletion200JSONResponse{Businesses: businesses, SavedCardCount: preview.SavedCardCount}, nil
}

func toBusinessDeletionPreview(ctx context.Context, preview account.BusinessPreview) api.BusinessDeletionPreview {
	owner := preview.Scope.Business
	return api.BusinessDeletionPreview{
		Business: toBusiness(ctx, owner),
		Wallet:   toWallet(preview.Wallet, owner, getRequestTime(ctx)),
		Bookings: mapSlice(preview.Cancellations, func(item cancellation.Preview) api.BookingDeletionPreview {
			return api.BookingDeletionPreview{
				BookingID:    item.Booking.ID,
				Session:      toSessionSummary(item.Booking.Session, owner),
				Cancellation: toCancellationPreview(ctx, preview.Scope, item),
			}
		}),
	}
}
