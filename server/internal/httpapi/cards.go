package httpapi

import (
	"context"

	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/payment"
	"passfold/server/internal/publicurl"
)

func (s *Server) GetPaymentConfig(
	ctx context.Context, _ api.GetPaymentConfigRequestObject,
) (api.GetPaymentConfigResponseObject, error) {
	return api.GetPaymentConfig200JSONResponse{CardTokenURL: toOptional(publicurl.Resolve(ctx, s.CardTokenURL))}, nil
}

func (s *Server) ListSavedCards(
	ctx context.Context, _ api.ListSavedCardsRequestObject,
) (api.ListSavedCardsResponseObject, error) {
	now := s.Clock.Now()
	cards, err := payment.ListSavedCards(s.DB.WithContext(ctx), getUser(ctx).ID, now)
	if err != nil {
		return nil, err
	}
	return api.ListSavedCards200JSONResponse{Items: mapSlice(cards, func(card payment.SavedCard) api.SavedCard {
		return api.SavedCard{
			ID:        card.ID,
			UserID:    card.UserID,
			Brand:     card.Brand,
			Last4:     card.Last4,
			ExpMonth:  card.ExpMonth,
			ExpYear:   card.ExpYear,
			IsExpired: card.IsExpiredAt(now),
		}
	})}, nil
}

func (s *Server) DeleteSavedCard(
	ctx context.Context, request api.DeleteSavedCardRequestObject,
) (api.DeleteSavedCardResponseObject, error) {
	return api.DeleteSavedCard204Response{}, s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return payment.DeleteSavedCard(tx, getUser(ctx).ID, request.ID, s.Clock.Now())
	})
}
