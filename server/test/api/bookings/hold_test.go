package bookings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

func TestHoldLastsTenMinutes(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	hold := studio.CreateCustomer().CreateHold(studio.CreateSession().ID)

	assert.Equal(t, api.BookingStatusPendingPayment, hold.Status)
	assert.Equal(t, "2027-03-01T09:10:00Z", formatTime(*hold.HoldExpiresAt))
}

func TestHoldReducesRemainingCapacityAndNotBookedCount(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	hold := studio.CreateCustomer().CreateHold(studio.CreateSession().ID, guestWithoutEmail)

	session := studio.GetSession(hold.SessionID)
	assert.Equal(t, 8, session.RemainingCapacity)
	assert.Equal(t, 0, session.BookedCount)
}

func TestHoldHasNoCheckinCode(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	assert.Nil(t, studio.CreateCustomer().CreateHold(studio.CreateSession().ID).CheckinCode)
}

func TestHoldIsRefusedWhenThePartyExceedsRemainingCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"capacity": 2})
	studio.CreateCustomer().CreateHold(session.ID)

	response := studio.CreateCustomer().TryCreateHold(session.ID, guestWithoutEmail)

	assert.Equal(t, JSON{"remainingCapacity": 1.0}, response.RequireError(http.StatusConflict, "session_full"))
}

func TestBookingClosesAtTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	studio.Server.AdvanceClockTo(session.StartsAt)

	studio.CreateCustomer().TryCreateHold(session.ID).RequireError(http.StatusConflict, "session_closed")
}

func TestHoldIsRefusedForACancelledSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CancelSession(studio.CreateSession().ID)

	studio.CreateCustomer().TryCreateHold(session.ID).RequireError(http.StatusConflict, "session_closed")
}

func TestRepeatedHoldNamesTheFirstAlthoughItFilledTheSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(JSON{"capacity": 1}), studio.CreateCustomer()
	hold := customer.CreateHold(session.ID)

	details := customer.TryCreateHold(session.ID).RequireError(http.StatusConflict, "already_booked")

	assert.Equal(t, JSON{"bookingId": hold.ID.String()}, details)
}

func TestCancelledBookingDoesNotCountAsAlreadyBooked(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	customer.CancelBooking(customer.BookSession(session.ID).ID)

	customer.TryCreateHold(session.ID).RequireStatus(http.StatusCreated)
}

func TestHoldStaysPendingUntilItsDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	studio.Server.AdvanceClock(10*time.Minute - time.Second)

	assert.Equal(t, api.BookingStatusPendingPayment, customer.GetBooking(hold.ID).Status)
}

func TestHoldIsCancelledAtItsDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	studio.Server.Clock.Advance(10 * time.Minute)

	expired := customer.GetBooking(hold.ID)
	assert.Equal(t, api.BookingStatusCancelled, expired.Status)
	assert.Equal(t, new(api.CancellationReasonHoldExpired), expired.CancellationReason)
}

func TestExpiryJobFailsTheOrderOfAnExpiredHold(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	studio.Server.AdvanceClock(10 * time.Minute)

	assert.Equal(t, api.OrderStatusFailed, customer.GetOrder(*hold.OrderID).Status)
}

func TestLaterHoldExpiresAtItsOwnDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession()
	studio.CreateCustomer().CreateHold(session.ID)
	studio.Server.AdvanceClock(4 * time.Minute)
	studio.CreateCustomer().CreateHold(session.ID)
	studio.Server.AdvanceClock(6 * time.Minute)
	require.Equal(t, 9, studio.GetSession(session.ID).RemainingCapacity)

	studio.Server.AdvanceClock(4 * time.Minute)

	assert.Equal(t, 10, studio.GetSession(session.ID).RemainingCapacity)
}

func TestScheduleIgnoresAnExpiredHoldWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	studio.CreateCustomer().CreateHold(studio.CreateSession(JSON{"capacity": 1}).ID)

	studio.Server.Clock.Advance(10 * time.Minute)

	sessions := apitest.Get[api.SessionList](studio.CreateCustomer(), "/sessions?date=2027-03-03").Items
	assert.Equal(t, 1, sessions[0].RemainingCapacity)
}

func TestExpiredHoldFreesItsCapacityWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"capacity": 1})
	studio.CreateCustomer().CreateHold(session.ID)

	studio.Server.Clock.Advance(10 * time.Minute)

	studio.CreateCustomer().TryCreateHold(session.ID).RequireStatus(http.StatusCreated)
}

func TestOwnExpiredHoldDoesNotCountAsAlreadyBookedWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	customer.CreateHold(session.ID)

	studio.Server.Clock.Advance(10 * time.Minute)

	customer.TryCreateHold(session.ID).RequireStatus(http.StatusCreated)
}

func TestReleaseFreesTheCapacity(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	hold := customer.CreateHold(session.ID, guestWithoutEmail)

	released := customer.ReleaseHold(hold.ID)

	assert.Equal(t, new(api.CancellationReasonHoldReleased), released.CancellationReason)
	assert.Equal(t, 10, studio.GetSession(session.ID).RemainingCapacity)
}

func TestReleaseFailsTheOrder(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	customer.ReleaseHold(hold.ID)

	assert.Equal(t, api.OrderStatusFailed, customer.GetOrder(*hold.OrderID).Status)
}

func TestReleaseDoesNothingToAConfirmedBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)

	assert.Equal(t, booking, customer.ReleaseHold(booking.ID))
}

func TestReleaseDoesNothingWhileAPaymentIsProcessing(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)
	customer.TryPayOrder(*hold.OrderID, customer.NewCard(fakegateway.TimeoutCard)).RequireStatus(http.StatusOK)

	assert.Equal(t, api.BookingStatusPendingPayment, customer.ReleaseHold(hold.ID).Status)
}

func TestHoldIsPricedFromTheCurrentSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	customer := studio.CreateCustomer()
	hold := customer.CreateHold(studio.CreateSession().ID)

	studio.UpdateSession(hold.SessionID, JSON{"price": apitest.GBP(1800)})

	assert.Equal(t, apitest.GBP(1800), customer.QuoteOrder(*hold.OrderID).Total)
}
