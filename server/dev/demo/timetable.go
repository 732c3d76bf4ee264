package demo

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"passfold/server/api"
)

// timetableRow is a session that repeats at Times on Weekdays, or daily when Weekdays is empty.
type timetableRow struct {
	Weekdays       []string
	Times          []string
	Minutes        int
	RequiresWaiver bool `yaml:"requiresWaiver"`
	Session        object
}

func (b *demoBusiness) publishTimetable() {
	for dayOffset := -historyDayCount; dayOffset <= scheduleDayCount; dayOffset++ {
		day := b.getDayStart(dayOffset)
		for _, row := range b.definition.Timetable {
			if len(row.Weekdays) == 0 || slices.Contains(row.Weekdays, day.Format("Mon")) {
				b.publishRow(row, day)
			}
		}
	}
}

func (b *demoBusiness) publishRow(row timetableRow, day time.Time) {
	for _, clockTime := range row.Times {
		startsAt, err := time.ParseInLocation("2006-01-02 15:04", day.Format(time.DateOnly)+" "+clockTime, b.location)
		b.staff.recordError(err)
		b.sessions = append(b.sessions, b.publishSession(row, startsAt))
	}
}

func (b *demoBusiness) publishSession(row timetableRow, startsAt time.Time) api.Session {
	body := mergeObjects(row.Session, object{"startsAt": startsAt, "endsAt": startsAt.Add(time.Duration(row.Minutes) * time.Minute)})
	if row.RequiresWaiver {
		body["waiverIds"] = []uuid.UUID{b.waiver.ID}
	}
	return post[api.Session](b.staff, "/staff/sessions", body)
}

// publishExtraSession adds one session with a title of the timetable, at any time.
func (b *demoBusiness) publishExtraSession(title string, startsAt time.Time) api.Session {
	for _, row := range b.definition.Timetable {
		if row.Session["title"] == title {
			return b.publishSession(row, startsAt)
		}
	}
	b.staff.recordError(fmt.Errorf("the timetable of %s has no title %q", b.Name, title))
	return api.Session{}
}

// findSession returns the first session with title on or after the day at dayOffset from today.
func (b *demoBusiness) findSession(title string, dayOffset int) api.Session {
	for _, session := range b.sessions {
		if session.Title == title && session.StartsAt.After(b.getDayStart(dayOffset)) {
			return session
		}
	}
	b.staff.recordError(fmt.Errorf("%s has no session %q from dayOffset %d", b.Name, title, dayOffset))
	return api.Session{}
}

func (b *demoBusiness) getDayStart(dayOffset int) time.Time {
	year, month, day := b.staff.now.In(b.location).Date()
	return time.Date(year, month, day+dayOffset, 0, 0, 0, 0, b.location)
}
