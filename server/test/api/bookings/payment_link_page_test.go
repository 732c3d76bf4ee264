package bookings_test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func getPaymentLinkPage(studio *apitest.Business, invitation api.Participant) string {
	studio.T.Helper()
	response := studio.Server.Anonymous.Get(*invitation.PaymentURL)
	response.RequireStatus(http.StatusOK)
	return string(response.Body)
}

func TestPaymentLinkPageShowsTheSessionPriceAndDeadline(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	page := getPaymentLinkPage(studio, bookParty(studio).invitation)

	for _, expected := range []string{"Reformer Pilates", "Wed 3 Mar at 09:00", "£15.00", "Tue 2 Mar at 09:00"} {
		assert.Contains(t, page, expected)
	}
}

func TestPaymentLinkPageOpensTheApp(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	invitation := bookParty(studio).invitation

	page := getPaymentLinkPage(studio, invitation)

	assert.Contains(t, page, `href="passfold://pay/`+path.Base(*invitation.PaymentURL)+`">Open in Passfold`)
}

func TestPaymentLinkPageShowsNoEmailOrCheckinCode(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	page := getPaymentLinkPage(studio, party.invitation)

	for _, privateValue := range []string{party.booker.User.Email, party.companion.User.Email, *party.booking.CheckinCode} {
		assert.NotContains(t, page, privateValue)
	}
}

func TestPaymentLinkPageEscapesTheSessionTitle(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	page := getPaymentLinkPage(studio, bookParty(studio, JSON{"title": "<b>Legs</b> & core"}).invitation)

	assert.Contains(t, page, "&lt;b&gt;Legs&lt;/b&gt; &amp; core")
}

func TestPaymentLinkPageSaysThatTheCompanionHasPaid(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	party.payAsCompanion()

	assert.Contains(t, getPaymentLinkPage(studio, party.invitation), "<h1>Your place is paid for</h1>")
}

func TestPaymentLinkPageSaysThatTheLinkHasExpiredWhileTheWorkerIsStopped(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	studio.Server.Clock.Advance(24 * time.Hour)

	assert.Contains(t, getPaymentLinkPage(studio, party.invitation), "<h1>This link has run out</h1>")
}

func TestPaymentLinkPageSaysThatTheBookingIsCancelled(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	party := bookParty(studio)

	party.booker.CancelBooking(party.booking.ID)

	assert.Contains(t, getPaymentLinkPage(studio, party.invitation), "<h1>This booking was cancelled</h1>")
}

func TestPaymentLinkPageExplainsAnUnknownToken(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Anonymous.Get("/pay/UNKNOWN")

	response.RequireStatus(http.StatusNotFound)
	assert.Contains(t, string(response.Body), "<h1>We can’t find this link</h1>")
}
