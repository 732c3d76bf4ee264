package schedule

import (
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/business"
)

const listedDayCount = 366

// Day is a calendar day in a business's time zone, with the categories of its sessions.
type Day struct {
	Date       time.Time
	Categories []string `gorm:"serializer:json"`
}

// ListDays returns the days of the next year that have a bookable session, soonest first.
func ListDays(db *gorm.DB, owner business.Business, now time.Time) ([]Day, error) {
	var days []Day
	err := db.Raw(`
		SELECT (starts_at AT TIME ZONE ?)::date AS date, json_agg(DISTINCT category) AS categories
		FROM sessions
		WHERE business_id = ? AND status = 'open' AND starts_at > ? AND starts_at < ?
		GROUP BY date
		ORDER BY date`,
		owner.Timezone, owner.ID, now, now.AddDate(0, 0, listedDayCount),
	).Find(&days).Error
	return days, err
}

// FilterByDate limits query to the sessions that start on date's calendar day in owner's time zone.
func FilterByDate(query *gorm.DB, owner business.Business, date time.Time) *gorm.DB {
	nextDate := time.Date(date.Year(), date.Month(), date.Day()+1, 0, 0, 0, 0, time.UTC)
	return query.Where("sessions.starts_at >= ? AND sessions.starts_at < ?",
		GetStartOfDay(owner, date), GetStartOfDay(owner, nextDate))
}

// GetStartOfDay returns the first instant of date's calendar day in owner's time zone.
func GetStartOfDay(owner business.Business, date time.Time) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, owner.GetLocation())
	// Where a clock change skips midnight, time.Date can return 23:00 of the previous day.
	if start.Hour() == 23 {
		return start.Add(time.Hour)
	}
	return start
}
