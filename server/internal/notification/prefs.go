package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// DefaultReminderLeadHours applies to a user who has stored no Prefs.
const DefaultReminderLeadHours = 2

// Prefs decides which types reach the user by push and email.
type Prefs struct {
	UserID            uuid.UUID `gorm:"primaryKey"`
	Confirmations     bool
	Reminders         bool
	Changes           bool
	Waitlist          bool
	ChargeRequests    bool
	ReminderLeadHours int
}

// TableName implements schema.Tabler.
func (Prefs) TableName() string {
	return "notification_prefs"
}

var prefColumnsByType = map[Type]string{
	TypeConfirmation:  "confirmations",
	TypeReminder:      "reminders",
	TypeChange:        "changes",
	TypeWaitlist:      "waitlist",
	TypeChargeRequest: "charge_requests",
}

// GetPrefs returns the user's stored preferences, or the defaults.
func GetPrefs(db *gorm.DB, userID uuid.UUID) (Prefs, error) {
	prefs := Prefs{
		UserID:            userID,
		Confirmations:     true,
		Reminders:         true,
		Changes:           true,
		Waitlist:          true,
		ChargeRequests:    true,
		ReminderLeadHours: DefaultReminderLeadHours,
	}
	err := db.Where("user_id = ?", userID).Find(&prefs).Error
	return prefs, err
}

// SavePrefs replaces the preferences of prefs.UserID.
func SavePrefs(db *gorm.DB, prefs Prefs) error {
	return db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&prefs).Error
}
