package bookings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/test/apitest"
)

func TestScheduleListsOneDayByStartTime(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	evening := studio.CreateSession(newStartsAtField(33 * time.Hour))
	morning := studio.CreateSession(newStartsAtField(24 * time.Hour))
	studio.CreateSession(newStartsAtField(48 * time.Hour))

	actual := listIDs(studio.CreateCustomer().Client, "/sessions?date=2027-03-02")

	assert.Equal(t, []uuid.UUID{morning.ID, evening.ID}, actual)
}

func TestScheduleDefaultsToAllOfToday(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	started := studio.CreateSession(newStartsAtField(-2 * time.Hour))
	studio.CreateSession(newStartsAtField(24 * time.Hour))

	assert.Equal(t, []uuid.UUID{started.ID}, listIDs(studio.CreateCustomer().Client, "/sessions"))
}

func TestScheduleDateIsACalendarDayInTheBusinessTimeZone(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness(func(settings *business.Business) { settings.Timezone = "Asia/Tokyo" })
	studio.CreateSession(JSON{"startsAt": time.Date(2027, time.March, 2, 14, 59, 0, 0, time.UTC)})
	atMidnight := studio.CreateSession(JSON{"startsAt": time.Date(2027, time.March, 2, 15, 0, 0, 0, time.UTC)})

	assert.Equal(t, []uuid.UUID{atMidnight.ID}, listIDs(studio.CreateCustomer().Client, "/sessions?date=2027-03-03"))
}

func TestScheduleFiltersByCategory(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	studio.CreateSession()
	court := studio.CreateSession(JSON{"category": "court"})

	actual := listIDs(studio.CreateCustomer().Client, "/sessions?date=2027-03-03&category=court")

	assert.Equal(t, []uuid.UUID{court.ID}, actual)
}

func TestScheduleOmitsCancelledSessions(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	studio.CancelSession(studio.CreateSession().ID)

	assert.Empty(t, listIDs(studio.CreateCustomer().Client, "/sessions?date=2027-03-03"))
}

func TestScheduleOmitsOtherBusinessesSessions(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	studio.Server.CreateBusiness().CreateSession()

	assert.Empty(t, listIDs(studio.CreateCustomer().Client, "/sessions?date=2027-03-03"))
}

func TestScheduleDaysListTheCategoriesOfBookableSessions(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	studio.CreateSession(newStartsAtField(-time.Hour))
	studio.CancelSession(studio.CreateSession(newStartsAtField(24 * time.Hour)).ID)
	studio.CreateSession()
	studio.CreateSession()
	studio.CreateSession(JSON{"category": "court"})

	response := studio.CreateCustomer().Get("/schedule-days")

	assert.JSONEq(t, `{"items": [{"date": "2027-03-03", "categories": ["class", "court"]}]}`, string(response.Body))
}

func TestScheduleDaysAreInTheBusinessTimeZone(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness(func(settings *business.Business) { settings.Timezone = "America/Denver" })
	studio.CreateSession(JSON{"startsAt": time.Date(2027, time.March, 3, 2, 0, 0, 0, time.UTC)})

	response := studio.CreateCustomer().Get("/schedule-days")

	assert.JSONEq(t, `{"items": [{"date": "2027-03-02", "categories": ["class"]}]}`, string(response.Body))
}

func TestScheduleDaysFollowSummerTimeInAZoneThatIsAlsoAnAbbreviation(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness(func(settings *business.Business) { settings.Timezone = "CET" })
	studio.CreateSession(JSON{"startsAt": time.Date(2027, time.July, 1, 22, 30, 0, 0, time.UTC)})

	response := studio.CreateCustomer().Get("/schedule-days")

	assert.JSONEq(t, `{"items": [{"date": "2027-07-02", "categories": ["class"]}]}`, string(response.Body))
}

func TestViewerWithoutEntitlementsSeesTheListPrice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"memberPrice": apitest.GBP(1000)})

	viewer := studio.CreateCustomer().GetSession(session.ID).Viewer

	assert.Equal(t, &api.SessionViewer{Price: apitest.GBP(1500)}, viewer)
}

func TestViewerWithMembershipSeesTheMemberPrice(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, member := studio.CreateSession(JSON{"memberPrice": apitest.GBP(1000)}), studio.CreateCustomer()
	studio.IssueMembership(member)

	assert.Equal(t, &api.SessionViewer{Price: apitest.GBP(1000), IsMemberRate: true}, member.GetSession(session.ID).Viewer)
}

func TestViewerWithPackSeesItsNameAsCoverage(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	studio.IssuePack(customer, 5)

	assert.Equal(t, new("10-class pack"), customer.GetSession(session.ID).Viewer.CoverageName)
}

func TestViewerHasNoCoverageFromAPackThatExpiresBeforeTheStart(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	studio.IssuePack(customer, 5, JSON{"validTo": session.StartsAt})

	assert.Nil(t, customer.GetSession(session.ID).Viewer.CoverageName)
}

func TestViewerSeesTheirHold(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()
	hold := customer.CreateHold(session.ID)

	viewer := customer.GetSession(session.ID).Viewer

	assert.Equal(t, &hold.ID, viewer.BookingID)
	assert.Equal(t, new(api.BookingStatusPendingPayment), viewer.BookingStatus)
}

func TestViewerSeesTheBookingInWhichTheyAreAGuest(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, guest := studio.CreateSession(), studio.CreateCustomer()
	booking := studio.CreateCustomer().BookSession(session.ID, guest.ToGuest())

	assert.Equal(t, &booking.ID, guest.GetSession(session.ID).Viewer.BookingID)
}

func TestViewerIsNotBookedByAPaymentLinkThatTheyHaveNotAccepted(t *testing.T) {
	t.Parallel()
	party := bookParty(startStudio(t))

	assert.Nil(t, party.companion.GetSession(party.booking.SessionID).Viewer.BookingID)
}

func TestViewerSeesTheirWaitlistEntry(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := createFullSession(studio, 1), studio.CreateCustomer()
	entry := customer.JoinWaitlist(session.ID, 1)

	viewer := customer.GetSession(session.ID).Viewer

	assert.Equal(t, &entry.ID, viewer.WaitlistEntryID)
	assert.Equal(t, new(api.WaitlistStatusWaiting), viewer.WaitlistStatus)
}

func TestScheduleTreatsEmptyParametersAsOmitted(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(newStartsAtField(time.Hour))

	assert.Equal(t, []uuid.UUID{session.ID}, listIDs(studio.CreateCustomer().Client, "/sessions?date=&category="))
}
