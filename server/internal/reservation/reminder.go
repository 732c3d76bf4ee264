package reservation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/booking"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/notification"
)

// SendDueReminders sends each booking reminder that is due, once.
func SendDueReminders(ctx context.Context, db *database.DB, now time.Time) error {
	reminders, err := booking.ListDueReminders(db.WithContext(ctx), now)
	if err != nil {
		return err
	}
	var errs []error
	for _, reminder := range reminders {
		errs = append(errs, db.Transact(ctx, func(tx *gorm.DB) error { return sendReminder(tx, reminder, now) }))
	}
	return errors.Join(errs...)
}

func sendReminder(tx *gorm.DB, reminder booking.Reminder, now time.Time) error {
	record, err := booking.GetByParticipantID(tx, reminder.ParticipantID)
	if err != nil {
		return err
	}
	recipient := record.FindReminderRecipient(reminder, now)
	isClosedHere, err := booking.CloseReminder(tx, reminder, recipient != nil)
	if err != nil || !isClosedHere || recipient == nil {
		return err
	}
	owner, err := business.Get(tx, record.BusinessID)
	if err != nil {
		return err
	}
	notice := booking.Notice{
		Type:  notification.TypeReminder,
		Title: "Coming up: " + record.Session.Title,
		Body:  fmt.Sprintf("%s, %s. See you at %s.", owner.FormatTime(record.StartsAt), record.Session.ResourceName, owner.Name),
	}
	return notification.Send(tx, notice.ToMessage(record, *recipient.UserID), now)
}
