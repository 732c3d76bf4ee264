package schedule

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/business"
)

const listedDayCount = 366

// Day is a calendar day in a business's time zone, with the categories of its sessions.
type Day struct {
	Date       time.Time
	Categories []string
}

// ListDays returns the days of the next year that have a bookable session, soonest first.
func ListDays(db *gorm.DB, owner business.Business, now time.Time) ([]Day, error) {
	// PostgreSQL gets the days' boundaries and not the zone's name, because its zones differ from Go's:
	// it reads "CET" as a fixed offset, and may lack an alias such as "Asia/Calcutta".
	year, month, today := owner.ToLocalTime(now).Date()
	dayStarts := make([]time.Time, listedDayCount+1)
	for offset := range dayStarts {
		dayStarts[offset] = GetStartOfDay(owner, time.Date(year, month, today+offset, 0, 0, 0, 0, time.UTC))
	}
	boundaries := clause.Expr{SQL: "ARRAY[?]::timestamptz[]", Vars: []any{dayStarts}, WithoutParentheses: true}

	var rows []struct {
		DayOffset  int
		Categories []string `gorm:"serializer:json"`
	}
	err := db.Raw(`
		SELECT width_bucket(starts_at, ?) - 1 AS day_offset, json_agg(DISTINCT category) AS categories
		FROM sessions
		WHERE business_id = ? AND status = 'open' AND starts_at > ? AND starts_at < ?
		GROUP BY day_offset
		ORDER BY day_offset`,
		boundaries, owner.ID, now, dayStarts[listedDayCount],
	).Find(&rows).Error

	days := make([]Day, len(rows))
	for index, row := range rows {
		days[index] = Day{Date: dayStarts[row.DayOffset], Categories: row.Categories}
	}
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
