package bookings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
)

func TestPaymentTurnsHeldCapacityIntoBookedCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	booking := studio.CreateCustomer().BookSession(studio.CreateSession().ID, guestWithoutEmail)

	session := studio.GetSession(booking.SessionID)
	assert.Equal(t, 2, session.BookedCount)
	assert.Equal(t, 8, session.RemainingCapacity)
}

func TestConfirmedBookingOutlivesItsHoldDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)

	studio.Server.AdvanceClock(10 * time.Minute)

	assert.Equal(t, api.BookingStatusConfirmed, customer.GetBooking(booking.ID).Status)
}

func TestConfirmedBookingHasAnEightCharacterCheckinCode(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	booking := studio.CreateCustomer().BookSession(studio.CreateSession().ID)

	assert.Regexp(t, `^[A-Z2-9]{8}$`, *booking.CheckinCode)
}

func TestConfirmationNamesTheSessionAndThePayment(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()

	booking := customer.BookSession(studio.CreateSession().ID)

	notice := getOnlyNotice(customer, "confirmation")
	assert.Equal(t, "You’re booked for Reformer Pilates", notice.Title)
	assert.Equal(t, "Wed 3 Mar at 09:00, Studio 2. Paid with £15.00 from your card ending 4242.", notice.Body)
	assert.Equal(t, &booking.ID, notice.BookingID)
}

func TestBookingTimesUseTheOffsetAfterAClockChange(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	studio.Server.AdvanceClockTo(time.Date(2027, time.March, 20, 12, 0, 0, 0, time.UTC))
	session := studio.CreateSession(JSON{"startsAt": time.Date(2027, time.April, 1, 17, 0, 0, 0, time.UTC)})

	booking := studio.CreateCustomer().BookSession(session.ID)

	assert.Equal(t, "2027-04-01T18:00:00+01:00", formatTime(booking.Session.StartsAt))
	assert.Equal(t, "2027-03-31T17:00:00Z", formatTime(booking.CancelCutoffAt.UTC()))
}

func TestCutoffCountsElapsedHoursAcrossAClockChange(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"startsAt": "2027-03-28T10:00:00+01:00", "endsAt": "2027-03-28T11:00:00+01:00"})

	booking := studio.CreateCustomer().BookSession(session.ID)

	assert.Equal(t, "2027-03-27T09:00:00Z", formatTime(booking.CancelCutoffAt))
}
