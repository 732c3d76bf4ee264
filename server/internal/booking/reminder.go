package booking

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/notification"
)

// Reminder is the one reminder of one participant for one start time.
type Reminder struct {
	ParticipantID uuid.UUID
	StartsAt      time.Time
	DueAt         time.Time
}

// ScheduleReminders schedules each participant's reminder for the booking's current start time.
func ScheduleReminders(tx *gorm.DB, bookingID uuid.UUID, now time.Time) error {
	return upsertReminders(tx, gorm.Expr("bookings.id = ?", bookingID), now)
}

// ScheduleUserReminders applies the user's current lead time to the reminders that are still unsent.
func ScheduleUserReminders(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	return upsertReminders(tx, gorm.Expr("participants.user_id = ?", userID), now)
}

func upsertReminders(tx *gorm.DB, condition clause.Expr, now time.Time) error {
	return tx.Exec(`
		INSERT INTO reminders (participant_id, starts_at, due_at, is_sent)
		SELECT participants.id, bookings.starts_at,
			bookings.starts_at - make_interval(hours => COALESCE(notification_prefs.reminder_lead_hours, ?)), false
		FROM participants
		JOIN bookings ON bookings.id = participants.booking_id
		LEFT JOIN notification_prefs ON notification_prefs.user_id = participants.user_id
		WHERE ? AND participants.user_id IS NOT NULL AND participants.cancellation_reason IS NULL
			AND bookings.confirmed_at IS NOT NULL AND bookings.starts_at > ?
		ON CONFLICT (participant_id, starts_at) DO UPDATE SET due_at = excluded.due_at WHERE NOT reminders.is_sent`,
		notification.DefaultReminderLeadHours, condition, now,
	).Error
}

// ListDueReminders returns the reminders that are due and neither sent nor skipped.
func ListDueReminders(db *gorm.DB, now time.Time) ([]Reminder, error) {
	var reminders []Reminder
	err := db.Where("due_at <= ?", now).Order("due_at").Find(&reminders).Error
	return reminders, err
}

// GetByParticipantID returns the booking of a participant.
func GetByParticipantID(db *gorm.DB, participantID uuid.UUID) (*Booking, error) {
	query := selectBookings(db).Where("bookings.id = (SELECT booking_id FROM participants WHERE id = ?)", participantID)
	return takeBooking(query, "participant "+participantID.String()+" does not exist")
}

// FindReminderRecipient returns the participant to remind, or nil when the reminder is obsolete or
// the booking was made inside the lead time.
func (b *Booking) FindReminderRecipient(reminder Reminder, now time.Time) *Participant {
	bookedAt := cmp.Or(b.RescheduledAt, b.ConfirmedAt)
	isObsolete := b.Status != StatusConfirmed || !b.StartsAt.Equal(reminder.StartsAt) || b.Session.HasStarted(now)
	if isObsolete || !bookedAt.Before(reminder.DueAt) {
		return nil
	}
	return b.FindParticipant(func(participant Participant) bool {
		return participant.ID == reminder.ParticipantID && participant.IsActive() && !participant.IsAwaitingPayment()
	})
}

// CloseReminder marks a reminder as sent or skipped. It reports false when another transaction has
// closed or rescheduled the reminder since it was listed.
func CloseReminder(tx *gorm.DB, reminder Reminder, isSent bool) (bool, error) {
	result := tx.Model(&Reminder{}).
		Where("participant_id = ? AND starts_at = ? AND due_at = ?", reminder.ParticipantID, reminder.StartsAt, reminder.DueAt).
		Updates(map[string]any{"due_at": nil, "is_sent": isSent})
	return result.RowsAffected == 1, result.Error
}
