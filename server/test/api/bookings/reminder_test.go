package bookings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestReminderIsSentTwoHoursBeforeTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	studio.Server.AdvanceClockTo(session.StartsAt.Add(-2 * time.Hour))

	assert.Equal(t, "Wed 3 Mar at 09:00, Studio 2. See you at Northside Studio.", getOnlyNotice(session.booker, "reminder").Body)
}

func TestReminderIsNotSentBeforeTheLeadTime(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	studio.Server.AdvanceClockTo(session.StartsAt.Add(-2*time.Hour - time.Second))

	assert.Empty(t, listNotices(session.booker, "reminder"))
}

func TestReminderUsesALeadTimeSetBeforeBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	updatePrefs(customer, JSON{"reminderLeadHours": 24})
	customer.BookSession(session.ID)

	studio.Server.AdvanceClockTo(session.StartsAt.Add(-24 * time.Hour))

	assert.Len(t, listNotices(customer, "reminder"), 1)
}

func TestReminderUsesALeadTimeSetAfterBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	updatePrefs(session.booker, JSON{"reminderLeadHours": 24})

	studio.Server.AdvanceClockTo(session.StartsAt.Add(-24 * time.Hour))

	assert.Len(t, listNotices(session.booker, "reminder"), 1)
}

func TestReminderIsNotRepeatedAfterTheLeadTimeIsShortened(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	studio.Server.AdvanceClockTo(session.StartsAt.Add(-2 * time.Hour))
	updatePrefs(session.booker, JSON{"reminderLeadHours": 1})

	studio.Server.AdvanceClock(time.Hour)

	assert.Len(t, listNotices(session.booker, "reminder"), 1)
}

func TestReminderIsNotSentForABookingMadeInsideTheLeadTime(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1, newStartsAtField(90*time.Minute))

	studio.Server.AdvanceClock(time.Minute)

	assert.Empty(t, listNotices(session.booker, "reminder"))
}

func TestReminderIsNotSentForACancelledBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	session.cancelBooking()

	studio.Server.AdvanceClockTo(session.StartsAt.Add(-time.Hour))

	assert.Empty(t, listNotices(session.booker, "reminder"))
}

func TestReminderIsNotSentOnceTheSessionHasStarted(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)

	studio.Server.AdvanceClockTo(session.StartsAt)

	assert.Empty(t, listNotices(session.booker, "reminder"))
}

func TestReminderIsSentAgainForANewStartTime(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := createFullSession(studio, 1)
	studio.Server.AdvanceClockTo(session.StartsAt.Add(-2 * time.Hour))
	moveSession(studio, session.ID, 72*time.Hour)

	studio.Server.AdvanceClock(24 * time.Hour)

	assert.Len(t, listNotices(session.booker, "reminder"), 2)
}

func TestReminderOfARescheduledBookingIsSentOnlyForTheNewTime(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	source, target := createFullSession(studio, 1), studio.CreateSession(thursdayStart)
	rescheduleBooking(source.booker, source.bookingID, target.ID)

	studio.Server.AdvanceClockTo(source.StartsAt.Add(-2 * time.Hour))
	studio.Server.AdvanceClockTo(target.StartsAt.Add(-2 * time.Hour))

	assert.Equal(t, "2027-03-04T07:00:00Z", formatTime(getOnlyNotice(source.booker, "reminder").CreatedAt))
}

func TestReminderReachesACompanionWhoHasPaid(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, newStartsAtField(3*time.Hour))
	party.payAsCompanion()

	studio.Server.AdvanceClock(time.Hour)

	assert.Len(t, listNotices(party.companion, "reminder"), 1)
}

func TestReminderSkipsACompanionWhoHasNotPaid(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, newStartsAtField(3*time.Hour))

	studio.Server.AdvanceClock(time.Hour)

	assert.Empty(t, listNotices(party.companion, "reminder"))
}

func TestReminderSkipsACompanionWhoPaysInsideTheLeadTime(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, newStartsAtField(3*time.Hour))
	studio.Server.AdvanceClock(90 * time.Minute)
	party.payAsCompanion()

	studio.Server.AdvanceClock(time.Minute)

	assert.Empty(t, listNotices(party.companion, "reminder"))
}
