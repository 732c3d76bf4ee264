package account

import (
	"context"

	"github.com/google/uuid"

	"passfold/server/internal/business"
	"passfold/server/internal/cancellation"
	"passfold/server/internal/payment"
	"passfold/server/internal/wallet"
)

// DeletionPreview is what DeleteAccount would cancel, refund and forfeit.
type DeletionPreview struct {
	Businesses     []BusinessPreview
	SavedCardCount int
}

// BusinessPreview is the part of a DeletionPreview that concerns one business.
type BusinessPreview struct {
	Scope         business.Scope
	Cancellations []cancellation.Preview
	Wallet        wallet.Wallet
}

// PreviewDeletion changes nothing. It includes the businesses that the user has removed from their
// list, because those still hold a wallet.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (DeletionPreview, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	scopes, err := business.ListAllScopes(db, userID)
	if err != nil {
		return DeletionPreview{}, err
	}
	cancellations, err := cancellation.PreviewAllForUser(db, userID, now)
	if err != nil {
		return DeletionPreview{}, err
	}
	walletsByBusinessID, err := wallet.ListByUser(db, userID)
	if err != nil {
		return DeletionPreview{}, err
	}
	savedCards, err := payment.ListSavedCards(db, userID, now)
	if err != nil {
		return DeletionPreview{}, err
	}

	cancellationsByBusinessID := map[uuid.UUID][]cancellation.Preview{}
	for _, item := range cancellations {
		businessID := item.Booking.BusinessID
		cancellationsByBusinessID[businessID] = append(cancellationsByBusinessID[businessID], item)
	}
	preview := DeletionPreview{SavedCardCount: len(savedCards)}
	for _, scope := range scopes {
		preview.Businesses = append(preview.Businesses, BusinessPreview{
			Scope:         scope,
			Cancellations: cancellationsByBusinessID[scope.Business.ID],
			Wallet:        walletsByBusinessID[scope.Business.ID],
		})
	}
	return preview, nil
}
