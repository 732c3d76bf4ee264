// Package account holds the use cases of a user's own account: their business list, their notification
// preferences and deletion.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"passfold/server/internal/auth"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/cancellation"
	"passfold/server/internal/chargerequest"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/order"
	"passfold/server/internal/payment"
	"passfold/server/internal/waiver"
)

// Service runs the account use cases.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
}

// DeleteAccount ends all that the user has open and erases their personal data, in one transaction.
// Orders, participants and ledger entries remain, with no name, email or phone.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		now := s.Clock.Now()
		if err := auth.LockUser(tx, userID); err != nil {
			return err
		}
		if err := closeOpenRecords(tx, userID, now); err != nil {
			return err
		}
		// Erasure comes second, because cancellations write notifications to the user.
		return erasePersonalData(tx, userID, now)
	})
}

func closeOpenRecords(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	if err := cancellation.EndAllForUser(tx, userID, now); err != nil {
		return err
	}
	if err := chargerequest.DeclineAllPending(tx, userID); err != nil {
		return err
	}
	return order.FailAllPending(tx, userID)
}

func erasePersonalData(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	if err := payment.DeleteAllSavedCards(tx, userID, now); err != nil {
		return err
	}
	if err := waiver.EraseUser(tx, userID, now); err != nil {
		return err
	}
	if err := booking.EraseUser(tx, userID); err != nil {
		return err
	}
	if err := notification.EraseUser(tx, userID); err != nil {
		return err
	}
	if err := business.EraseUser(tx, userID); err != nil {
		return err
	}
	return auth.EraseUser(tx, userID, now)
}
