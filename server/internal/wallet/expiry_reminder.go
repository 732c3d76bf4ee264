package wallet

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
)

const expiryReminderLeadTime = 7 * 24 * time.Hour

// SendExpiryReminders tells each owner, once, that a pack or voucher with a balance expires within
// a week.
func SendExpiryReminders(ctx context.Context, db *database.DB, now time.Time) error {
	var dueIDs []uuid.UUID
	if err := selectDueForReminder(db.WithContext(ctx), now).Pluck("id", &dueIDs).Error; err != nil {
		return err
	}
	var errs []error
	for _, entitlementID := range dueIDs {
		errs = append(errs, db.Transact(ctx, func(tx *gorm.DB) error { return sendExpiryReminder(tx, entitlementID, now) }))
	}
	return errors.Join(errs...)
}

// FormatCredits returns a number of pack credits as users read it.
func FormatCredits(creditCount int64) string {
	if creditCount == 1 {
		return "1 credit"
	}
	return fmt.Sprintf("%d credits", creditCount)
}

func selectDueForReminder(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&Entitlement{}).
		Where("balance > 0 AND NOT is_expiry_notified AND NOT is_revoked AND user_id IS NOT NULL").
		Where("valid_to > ? AND valid_to <= ?", now, now.Add(expiryReminderLeadTime))
}

func sendExpiryReminder(tx *gorm.DB, entitlementID uuid.UUID, now time.Time) error {
	var entitlement Entitlement
	result := selectDueForReminder(tx, now).Clauses(database.RowLock).Where("id = ?", entitlementID).Find(&entitlement)
	if result.RowsAffected == 0 {
		return result.Error
	}
	issuer, err := business.Get(tx, entitlement.BusinessID)
	if err != nil {
		return err
	}
	if err := tx.Model(&entitlement).Update("is_expiry_notified", true).Error; err != nil {
		return err
	}

	remainder := FormatCredits(entitlement.Balance)
	if entitlement.Type == TypeVoucher {
		remainder = issuer.FormatMoney(entitlement.Balance)
	}
	return notification.Send(tx, notification.Message{
		UserID:        *entitlement.UserID,
		BusinessID:    issuer.ID,
		Type:          notification.TypeReminder,
		Title:         entitlement.Name + " expires soon",
		Body:          fmt.Sprintf("You have %s left to use before %s.", remainder, issuer.FormatTime(*entitlement.ValidTo)),
		EntitlementID: &entitlement.ID,
	}, now)
}
