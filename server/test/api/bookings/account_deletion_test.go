package bookings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestDeletionFreesTheCapacityOfAHold(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	customer.CreateHold(session.ID)

	customer.DeleteAccount()

	assert.Equal(t, 10, studio.GetSession(session.ID).RemainingCapacity)
}

func TestDeletionFreesTwoParticipationsInOneSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	studio.CreateCustomer().BookSession(session.ID, customer.ToGuest())
	customer.BookSession(session.ID)

	customer.DeleteAccount()

	assert.Equal(t, 1, studio.GetSession(session.ID).BookedCount)
}

func TestBookerDoesNotPayForAGuestWhoIsDeletedDuringTheHold(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booker, guest := studio.CreateCustomer(), studio.CreateCustomer()
	hold := booker.CreateHold(studio.CreateSession().ID, guest.ToGuest())

	guest.DeleteAccount()

	assert.Equal(t, apitest.GBP(1500), booker.PayOrder(*hold.OrderID).Total)
}

func TestPaymentLinkOfADeletedCompanionIsCancelled(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.companion.DeleteAccount()

	assert.Equal(t, api.PaymentLinkStatusCancelled, getPaymentLink(party.booker.Client, party.invitation).Status)
}
