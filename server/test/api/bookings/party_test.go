package bookings_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestInvalidPartyNamesItsReasonAndCompanion(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		companions []api.Companion
		expected   JSON
	}{
		"more than maxPartySize": {
			slices.Repeat([]api.Companion{guestWithoutEmail}, 4),
			JSON{"reason": "party_too_large"},
		},
		"blank name": {
			[]api.Companion{guestWithoutEmail, {Name: "  "}},
			JSON{"reason": "name_required", "companionIndex": 1.0},
		},
		"paysOwn without an email": {
			[]api.Companion{{Name: "Jo", Email: new(" "), PaysOwn: true}},
			JSON{"reason": "email_required", "companionIndex": 0.0},
		},
		"malformed email": {
			[]api.Companion{{Name: "Jo", Email: new("jo@example")}},
			JSON{"reason": "email_invalid", "companionIndex": 0.0},
		},
		"email repeated in another letter case": {
			[]api.Companion{{Name: "Jo", Email: new("jo@example.com")}, {Name: "Joanna", Email: new(" JO@Example.com ")}},
			JSON{"reason": "email_repeated", "companionIndex": 1.0},
		},
		"email of the booker": {
			[]api.Companion{{Name: "Alex", Email: new("Alex@example.com")}},
			JSON{"reason": "email_is_booker", "companionIndex": 0.0},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			studio := startStudio(t)
			booker := studio.CreateNamedCustomer("Alex Morgan", "alex@example.com")

			response := booker.TryCreateHold(studio.CreateSession().ID, testCase.companions...)

			assert.Equal(t, testCase.expected, response.RequireError(http.StatusUnprocessableEntity, "invalid_party"))
		})
	}
}

func TestPaysOwnIsAllowedEightyMinutesBeforeTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(newStartsAtField(80 * time.Minute))

	response := studio.CreateCustomer().TryCreateHold(session.ID, studio.CreateCustomer().ToSelfPayingCompanion())

	response.RequireStatus(http.StatusCreated)
}

func TestPaysOwnIsRefusedLessThanEightyMinutesBeforeTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(newStartsAtField(80*time.Minute - time.Second))

	response := studio.CreateCustomer().TryCreateHold(session.ID, studio.CreateCustomer().ToSelfPayingCompanion())

	assert.Equal(t, "pays_own_too_late", response.RequireError(http.StatusUnprocessableEntity, "invalid_party")["reason"])
}

func TestBookerPaysForGuestsAndNotForSelfPayingCompanions(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booker := studio.CreateCustomer()

	hold := booker.CreateHold(studio.CreateSession().ID, guestWithoutEmail, studio.CreateCustomer().ToSelfPayingCompanion())

	assert.Equal(t, apitest.GBP(3000), booker.QuoteOrder(*hold.OrderID).Total)
}

func TestBookerCannotTellThatACompanionHasAnAccount(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	guest := studio.CreateNamedCustomer("Samantha Reed-Jones", "sam@example.com")

	actual := studio.CreateCustomer().BookSession(studio.CreateSession().ID, guest.ToGuest()).Participants[1]

	expected := api.Participant{ID: actual.ID, Name: "Sam Reed", Email: new("sam@example.com"), PaymentStatus: "paid"}
	assert.Equal(t, expected, actual)
}

func TestCompanionWhoSignsUpLaterSeesTheBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	companion := api.Companion{Name: "Sam", Email: new("Sam@Example.com")}
	booking := studio.CreateCustomer().BookSession(studio.CreateSession().ID, companion)

	guest := studio.CreateNamedCustomer("Sam Reed", "sam@example.com")

	assert.Equal(t, []uuid.UUID{booking.ID}, listIDs(guest.Client, "/bookings"))
}

func TestGuestIsNotifiedOfTheBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	guest := studio.CreateCustomer()

	studio.CreateCustomer().BookSession(studio.CreateSession().ID, guest.ToGuest())

	assert.Equal(t, "Alex Morgan booked you in", getOnlyNotice(guest, "confirmation").Title)
}

func TestCompanionCannotSeeAHold(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	guest := studio.CreateCustomer()

	hold := studio.CreateCustomer().CreateHold(studio.CreateSession().ID, guest.ToGuest())

	guest.Get(getBookingPath(hold.ID)).RequireError(http.StatusForbidden, "forbidden")
}

func TestCompanionSeesNoOtherParticipantsEmailUserIDOrderOrLink(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booker, guest, invited := studio.CreateCustomer(), studio.CreateCustomer(), studio.CreateCustomer()
	booking := booker.BookSession(studio.CreateSession().ID, guest.ToGuest(), invited.ToSelfPayingCompanion())

	response := guest.Get(getBookingPath(booking.ID))

	response.RequireStatus(http.StatusOK)
	for _, privateValue := range []string{
		booker.User.Email, booker.User.ID.String(), booking.OrderID.String(),
		invited.User.Email, invited.User.ID.String(), *booking.Participants[2].PaymentURL,
	} {
		assert.NotContains(t, string(response.Body), privateValue)
	}
}

func TestUnpaidCompanionSeesNoCheckinCode(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	assert.Nil(t, party.companion.GetBooking(party.booking.ID).CheckinCode)
}

func TestPaidCompanionSeesTheCheckinCode(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	party.payAsCompanion()

	assert.Equal(t, party.booking.CheckinCode, party.companion.GetBooking(party.booking.ID).CheckinCode)
}

func TestGuestOfAnotherPartyCanStillBookTheSession(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, guest := studio.CreateSession(), studio.CreateCustomer()
	studio.CreateCustomer().BookSession(session.ID, guest.ToGuest())

	guest.TryCreateHold(session.ID).RequireStatus(http.StatusCreated)
}

func TestRecentCompanionsAreDistinctAndMostRecentFirst(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	booker, friend := studio.CreateCustomer(), studio.CreateCustomer()
	booker.BookSession(studio.CreateSession().ID, guestWithoutEmail, friend.ToGuest())
	studio.Server.AdvanceClock(time.Minute)
	booker.BookSession(studio.CreateSession().ID, friend.ToSelfPayingCompanion())

	actual := apitest.Get[api.CompanionList](booker, "/companions").Items

	assert.Equal(t, []api.Companion{friend.ToSelfPayingCompanion(), guestWithoutEmail}, actual)
}

func TestRecentCompanionsOmitThePartiesOfOtherBookers(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	guest := studio.CreateCustomer()
	studio.CreateCustomer().BookSession(studio.CreateSession().ID, guest.ToGuest(), guestWithoutEmail)

	assert.Empty(t, apitest.Get[api.CompanionList](guest, "/companions").Items)
}
