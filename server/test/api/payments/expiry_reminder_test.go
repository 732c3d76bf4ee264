package payments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/test/apitest"
)

var expiresInTenDays = JSON{"validTo": apitest.StartTime.Add(10 * day)}

func TestReminderIsSentAWeekBeforeUnusedCreditsExpire(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 2, expiresInTenDays)

	server.AdvanceClock(3 * day)

	reminders := findNotifications(customer, "10-class pack expires soon")
	require.Len(t, reminders, 1)
	assert.Equal(t, "You have 2 credits left to use before Thu 11 Mar at 09:00.", reminders[0].Body)
	assert.Equal(t, &pack.ID, reminders[0].EntitlementID)
}

func TestExpiryReminderIsNotSentEarly(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssuePack(customer, 2, expiresInTenDays)

	server.AdvanceClock(3*day - time.Second)

	assert.Empty(t, findNotifications(customer, "10-class pack expires soon"))
}

func TestExpiryReminderIsSentOnce(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssuePack(customer, 2, expiresInTenDays)

	server.AdvanceClock(3 * day)
	server.AdvanceClock(day)

	assert.Len(t, findNotifications(customer, "10-class pack expires soon"), 1)
}

func TestUsedUpPackGetsNoExpiryReminder(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssuePack(customer, 0, expiresInTenDays)

	server.AdvanceClock(3 * day)

	assert.Empty(t, findNotifications(customer, "10-class pack expires soon"))
}

func TestExpiryReminderForAVoucherGivesItsValue(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssueVoucher(1250, JSON{"customerId": customer.CustomerID}, expiresInTenDays)

	server.AdvanceClock(3 * day)

	reminders := findNotifications(customer, "Gift voucher expires soon")
	require.Len(t, reminders, 1)
	assert.Contains(t, reminders[0].Body, "You have £12.50 left")
}
