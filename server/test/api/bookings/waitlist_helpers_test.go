package bookings_test

import (
	"net/http"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// queuedCustomer is a customer with the waitlist entry that joining returned.
type queuedCustomer struct {
	*apitest.Customer
	entry api.WaitlistEntry
}

func enqueueCustomer(studio *apitest.Business, sessionID uuid.UUID, partySize int) queuedCustomer {
	studio.T.Helper()
	customer := studio.CreateCustomer()
	return queuedCustomer{Customer: customer, entry: customer.JoinWaitlist(sessionID, partySize)}
}

// createOffer returns a customer to whom a session's whole capacity of partySize has just been offered.
func createOffer(studio *apitest.Business, partySize int, sessionOverrides ...JSON) queuedCustomer {
	studio.T.Helper()
	session := createFullSession(studio, partySize, sessionOverrides...)
	queued := enqueueCustomer(studio, session.ID, partySize)
	session.cancelBooking()
	return queued
}

func (c queuedCustomer) getEntry() api.WaitlistEntry {
	c.T.Helper()
	return c.GetWaitlistEntry(c.entry.ID)
}

func (c queuedCustomer) leaveWaitlist() {
	c.T.Helper()
	c.Delete("/waitlist/" + c.entry.ID.String()).RequireStatus(http.StatusNoContent)
}

func (c queuedCustomer) tryClaimOffer(body any) *apitest.Response {
	c.T.Helper()
	return c.Post("/waitlist/"+c.entry.ID.String()+"/claim", body)
}

func (c queuedCustomer) claimOffer() api.Booking {
	c.T.Helper()
	return apitest.Decode[api.Booking](c.tryClaimOffer(nil), http.StatusCreated)
}

func listEntryStatuses(customers ...queuedCustomer) []api.WaitlistStatus {
	statuses := make([]api.WaitlistStatus, len(customers))
	for index, customer := range customers {
		statuses[index] = customer.getEntry().Status
	}
	return statuses
}
