package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/auth"
	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
	"passfold/server/internal/reservation"
)

// LinkBusiness adds a business to the user's list.
func (s *Service) LinkBusiness(ctx context.Context, businessID, userID uuid.UUID) (business.Scope, error) {
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (business.Scope, error) {
		if err := auth.LockUser(tx, userID); err != nil {
			return business.Scope{}, err
		}
		return business.Link(tx, businessID, userID, s.Clock.Now())
	})
}

// UnlinkBusiness removes a business from the user's list, unless they have something upcoming there.
func (s *Service) UnlinkBusiness(ctx context.Context, businessID, userID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := auth.LockUser(tx, userID); err != nil {
			return err
		}
		scope, err := business.LoadScope(tx, businessID, userID)
		if err != nil {
			return err
		}
		if err := reservation.RequireNoneUpcoming(tx, scope, s.Clock.Now()); err != nil {
			return err
		}
		return business.Unlink(tx, businessID, userID)
	})
}

// UpdateNotificationPrefs stores prefs, and applies their lead time to the user's unsent reminders.
func (s *Service) UpdateNotificationPrefs(ctx context.Context, prefs notification.Prefs) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := auth.LockUser(tx, prefs.UserID); err != nil {
			return err
		}
		if err := notification.SavePrefs(tx, prefs); err != nil {
			return err
		}
		return booking.ScheduleUserReminders(tx, prefs.UserID, s.Clock.Now())
	})
}
