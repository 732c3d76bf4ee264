package bookings_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// guestWithoutEmail is a companion whom the booker pays for.
var guestWithoutEmail = api.Companion{Name: "Riley Chen"}

var companionWithoutAccount = api.Companion{Name: "Jo Park", Email: new("jo@example.com"), PaysOwn: true}

func startStudio(t *testing.T) *apitest.Business {
	t.Helper()
	return apitest.NewServer(t).CreateBusiness()
}

func newStartsAtField(leadTime time.Duration) JSON {
	return JSON{"startsAt": apitest.StartTime.Add(leadTime)}
}

// moveSession gives a session a new start, leadTime after apitest.StartTime, and a length of one hour.
func moveSession(studio *apitest.Business, sessionID uuid.UUID, leadTime time.Duration) {
	studio.T.Helper()
	startsAt := apitest.StartTime.Add(leadTime)
	studio.UpdateSession(sessionID, JSON{"startsAt": startsAt, "endsAt": startsAt.Add(time.Hour)})
}

// fullSession is a session whose whole capacity one customer has booked.
type fullSession struct {
	api.Session
	booker    *apitest.Customer
	bookingID uuid.UUID
}

func createFullSession(studio *apitest.Business, capacity int, overrides ...JSON) fullSession {
	studio.T.Helper()
	session := studio.CreateSession(apitest.MergeJSON(JSON{"capacity": capacity}, overrides...))
	booker := studio.CreateCustomer()
	booking := booker.BookSession(session.ID, slices.Repeat([]api.Companion{guestWithoutEmail}, capacity-1)...)
	return fullSession{Session: session, booker: booker, bookingID: booking.ID}
}

func (s fullSession) cancelBooking() {
	s.booker.T.Helper()
	s.booker.CancelBooking(s.bookingID)
}

// party is a confirmed booking whose one companion has been sent a payment link.
type party struct {
	booker, companion *apitest.Customer
	booking           api.Booking
	// invitation is the companion's participant as the booker saw it at confirmation.
	invitation api.Participant
}

func bookParty(studio *apitest.Business, sessionOverrides ...JSON) party {
	studio.T.Helper()
	booker, companion := studio.CreateCustomer(), studio.CreateCustomer()
	booking := booker.BookSession(studio.CreateSession(sessionOverrides...).ID, companion.ToSelfPayingCompanion())
	return party{booker: booker, companion: companion, booking: booking, invitation: booking.Participants[1]}
}

func (p party) payAsCompanion() api.Order {
	p.companion.T.Helper()
	return p.companion.PayOrder(*p.companion.AcceptPaymentLink(p.invitation).OrderID)
}

func (p party) tryAcceptPaymentLink() *apitest.Response {
	p.companion.T.Helper()
	return p.companion.Post(apitest.GetPaymentLinkPath(p.invitation)+"/accept", nil)
}

func getBookingPath(bookingID uuid.UUID) string {
	return "/bookings/" + bookingID.String()
}

func previewCancellation(customer *apitest.Customer, bookingID uuid.UUID) api.CancellationPreview {
	customer.T.Helper()
	return apitest.Get[api.CancellationPreview](customer, getBookingPath(bookingID)+"/cancellation-preview")
}

// listIDs returns the id of each item of the list at path.
func listIDs(client *apitest.Client, path string) []uuid.UUID {
	client.T.Helper()
	var ids []uuid.UUID
	for _, item := range apitest.Get[struct{ Items []struct{ ID uuid.UUID } }](client, path).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

// listNotices returns the customer's notifications of one type, newest first.
func listNotices(customer *apitest.Customer, noticeType api.NotificationType) []api.Notification {
	customer.T.Helper()
	notices := apitest.Get[api.NotificationList](customer, "/notifications").Items
	return slices.DeleteFunc(notices, func(notice api.Notification) bool { return notice.Type != noticeType })
}

// getOnlyNotice requires that the customer has exactly one notification of noticeType.
func getOnlyNotice(customer *apitest.Customer, noticeType api.NotificationType) api.Notification {
	customer.T.Helper()
	notices := listNotices(customer, noticeType)
	require.Len(customer.T, notices, 1)
	return notices[0]
}

func getCreditsLeft(customer *apitest.Customer, pack api.Entitlement) int {
	customer.T.Helper()
	return *customer.GetEntitlement(pack.ID).CreditsLeft
}

// getCardRefund returns the amount that the gateway has refunded for an order that was paid by card.
func getCardRefund(studio *apitest.Business, orderID uuid.UUID) int {
	studio.T.Helper()
	return int(studio.Server.ListIntents(orderID)[0].RefundedAmount)
}

func formatTime(instant time.Time) string {
	return instant.Format(time.RFC3339)
}

func updatePrefs(customer *apitest.Customer, changes JSON) {
	customer.T.Helper()
	prefs := apitest.MergeJSON(apitest.Get[JSON](customer, "/notification-prefs"), changes)
	customer.Put("/notification-prefs", prefs).RequireStatus(http.StatusOK)
}

// createCheckedInBooking books a session that starts in 20 minutes, pays by card and checks in.
func createCheckedInBooking(studio *apitest.Business) (*apitest.Customer, api.Booking) {
	studio.T.Helper()
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession(newStartsAtField(20 * time.Minute)).ID)
	return customer, apitest.Decode[api.Booking](customer.Post("/checkin", JSON{"bookingId": booking.ID}), http.StatusOK)
}
