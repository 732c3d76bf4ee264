package bookings_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func getPaymentLink(client *apitest.Client, invitation api.Participant) api.PaymentLink {
	client.T.Helper()
	return apitest.Get[api.PaymentLink](client, apitest.GetPaymentLinkPath(invitation))
}

func TestSelfPayingCompanionCountsAsBookedOnceTheBookerHasPaid(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	party := bookParty(studio)

	assert.Equal(t, 2, studio.GetSession(party.booking.SessionID).BookedCount)
}

func TestPaymentLinkIsNotSentBeforeTheBookerHasPaid(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	companion := studio.CreateCustomer()

	hold := studio.CreateCustomer().CreateHold(studio.CreateSession().ID, companion.ToSelfPayingCompanion())

	assert.Nil(t, hold.Participants[1].PaymentURL)
	assert.Empty(t, studio.Server.ListEmails(companion.User.Email))
}

func TestPaymentLinkIsEmailedOnce(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	party := bookParty(studio)

	emails := studio.Server.ListEmails(party.companion.User.Email)
	require.Len(t, emails, 1)
	assert.Equal(t, "Alex Morgan saved you a place", emails[0].Subject)
	assert.Contains(t, emails[0].Text, *party.invitation.PaymentURL)
}

func TestPaymentLinkIsEmailedWhateverThePreferences(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	companion := studio.CreateCustomer()
	updatePrefs(companion, JSON{"confirmations": false})

	studio.CreateCustomer().BookSession(studio.CreateSession().ID, companion.ToSelfPayingCompanion())

	assert.Len(t, studio.Server.ListEmails(companion.User.Email), 1)
}

func TestPaymentLinkDescribesTheInvitationToAnotherUser(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	link := getPaymentLink(studio.Server.SignIn("other@example.com").Client, party.invitation)

	assert.Equal(t, api.PaymentLink{
		Status:       "awaiting",
		MaskedEmail:  "c•••@example.com",
		BookerName:   "Alex Morgan",
		Business:     apitest.Get[api.Business](studio, "/staff/business"),
		Session:      party.booking.Session,
		Price:        apitest.GBP(1500),
		PaymentDueAt: party.invitation.PaymentDueAt,
	}, link)
}

func TestPaymentLinkNamesTheBookingToTheInvitedUser(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	link := getPaymentLink(party.companion.Client, party.invitation)

	assert.True(t, link.IsInvitedUser)
	assert.Equal(t, &party.booking.ID, link.BookingID)
}

func TestUnknownPaymentLinkIsNotFound(t *testing.T) {
	t.Parallel()
	customer := startStudio(t).CreateCustomer()

	customer.Post("/payment-links/UNKNOWN/accept", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestOnlyTheInvitedEmailCanAcceptAPaymentLink(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	response := party.booker.Post(apitest.GetPaymentLinkPath(party.invitation)+"/accept", nil)

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestAcceptingAPaymentLinkLinksTheUserToTheBusiness(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booking := studio.CreateCustomer().BookSession(studio.CreateSession().ID, companionWithoutAccount)
	newcomer := studio.Server.SignIn(*companionWithoutAccount.Email)

	newcomer.AcceptPaymentLink(booking.Participants[1])

	assert.Equal(t, []uuid.UUID{studio.ID}, listIDs(newcomer.Client, "/businesses"))
}

func TestAcceptingAPaymentLinkAgainReturnsTheSameOrder(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))
	accepted := party.companion.AcceptPaymentLink(party.invitation)

	assert.Equal(t, *accepted.OrderID, *party.companion.AcceptPaymentLink(party.invitation).OrderID)
}

func TestAcceptingAUsedPaymentLinkReturnsThePaidOrder(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))
	paidOrder := party.payAsCompanion()

	assert.Equal(t, &paidOrder.ID, party.companion.AcceptPaymentLink(party.invitation).OrderID)
}

func TestCompanionOrderIsPricedWithTheirOwnEntitlements(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio, JSON{"memberPrice": apitest.GBP(1000)})
	studio.IssueMembership(party.companion)

	assert.Equal(t, apitest.GBP(1000), party.payAsCompanion().Total)
}

func TestCompanionPaysThePriceAtWhichTheBookingWasConfirmed(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	studio.UpdateSession(party.booking.SessionID, JSON{"price": apitest.GBP(2500)})

	assert.Equal(t, apitest.GBP(1500), party.payAsCompanion().Total)
}

func TestBookerSeesThatACompanionHasPaid(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.payAsCompanion()

	companion := party.booker.GetBooking(party.booking.ID).Participants[1]
	assert.Equal(t, api.ParticipantPaymentStatusPaid, companion.PaymentStatus)
	assert.Nil(t, companion.PaymentURL)
}

func TestBookerIsNotifiedThatACompanionHasPaid(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.payAsCompanion()

	assert.Equal(t, "Jo Park has paid", listNotices(party.booker, "confirmation")[0].Title)
}

func TestAcceptedPaymentLinkCountsAsAlreadyBooked(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))
	party.companion.AcceptPaymentLink(party.invitation)

	details := party.companion.TryCreateHold(party.booking.SessionID).RequireError(http.StatusConflict, "already_booked")

	assert.Equal(t, JSON{"bookingId": party.booking.ID.String()}, details)
}

func TestUserWithTheirOwnBookingCannotAcceptAPaymentLink(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))
	party.companion.BookSession(party.booking.SessionID)

	party.tryAcceptPaymentLink().RequireError(http.StatusConflict, "already_booked")
}

func TestAcceptingAPaymentLinkEndsTheUsersWaitlistEntry(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t), JSON{"capacity": 2})
	entry := party.companion.JoinWaitlist(party.booking.SessionID, 1)

	party.companion.AcceptPaymentLink(party.invitation)

	assert.Equal(t, api.WaitlistStatusLeft, party.companion.GetWaitlistEntry(entry.ID).Status)
}

func TestPaymentLinkOfACancelledBookingCannotBeAccepted(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.booker.CancelBooking(party.booking.ID)

	party.tryAcceptPaymentLink().RequireError(http.StatusConflict, "booking_cancelled")
}
