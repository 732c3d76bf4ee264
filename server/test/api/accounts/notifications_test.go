package accounts_test

import (
	"context"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/notification"
	"passfold/server/test/apitest"
)

var changeNotice = notification.Message{Type: notification.TypeChange, Title: "Pilates has moved", Body: "It is in Studio 2."}

// sendNotification sends message from the customer's business to the customer.
func sendNotification(customer *apitest.Customer, message notification.Message) {
	server := customer.Business.Server
	message.UserID, message.BusinessID = customer.User.ID, customer.Business.ID
	require.NoError(customer.T, server.App.DB.Transact(context.Background(), func(tx *gorm.DB) error {
		return notification.Send(tx, message, server.Clock.Now())
	}))
}

func getInbox(customer *apitest.Customer) api.NotificationList {
	return apitest.Get[api.NotificationList](customer, "/notifications")
}

func putPrefs(customer *apitest.Customer, overrides JSON) *apitest.Response {
	prefs := apitest.Get[JSON](customer, "/notification-prefs")
	maps.Copy(prefs, overrides)
	return customer.Put("/notification-prefs", prefs)
}

func TestPrefsDefaultToAllOnWithTwoHoursLeadTime(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	expected := api.NotificationPrefs{
		Confirmations: true, Reminders: true, Changes: true, Waitlist: true, ChargeRequests: true, ReminderLeadHours: 2,
	}
	assert.Equal(t, expected, apitest.Get[api.NotificationPrefs](user, "/notification-prefs"))
}

func TestPrefsUpdateReplacesStoredPrefs(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	putPrefs(customer, JSON{"reminderLeadHours": 1}).RequireStatus(http.StatusOK)
	expected := api.NotificationPrefs{Waitlist: true, ReminderLeadHours: 48}

	customer.Put("/notification-prefs", expected).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Get[api.NotificationPrefs](customer, "/notification-prefs"))
}

func TestPrefsRefuseLeadTimeOutOfRange(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()

	for _, leadHours := range []float64{0, 49, 1.5} {
		putPrefs(customer, JSON{"reminderLeadHours": leadHours}).RequireInvalidFields("reminderLeadHours")
	}
}

func TestInboxListsNotificationsOfAllBusinessesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studioCustomer := server.CreateBusiness().CreateCustomer()
	spaCustomer := server.CreateBusiness().LinkUser(studioCustomer.User)

	sendNotification(studioCustomer, changeNotice)
	sendNotification(spaCustomer, changeNotice)

	items := getInbox(studioCustomer).Items
	require.Len(t, items, 2)
	assert.Equal(t,
		[]uuid.UUID{spaCustomer.Business.ID, studioCustomer.Business.ID},
		[]uuid.UUID{items[0].BusinessID, items[1].BusinessID})
}

func TestInboxKeepsNotificationOfDisabledType(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	putPrefs(customer, JSON{"changes": false}).RequireStatus(http.StatusOK)

	sendNotification(customer, changeNotice)

	assert.Len(t, getInbox(customer).Items, 1)
}

func TestMarkingInboxReadAffectsOnlyCaller(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	reader, otherCustomer := studio.CreateCustomer(), studio.CreateCustomer()
	sendNotification(reader, changeNotice)
	sendNotification(otherCustomer, changeNotice)

	reader.Post("/notifications/read", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, getInbox(reader).HasUnread)
	assert.True(t, getInbox(otherCustomer).HasUnread)
}

func TestInboxHidesRemovedBusiness(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	sendNotification(customer, changeNotice)

	unlinkCustomer(customer)

	assert.Equal(t, api.NotificationList{Items: []api.Notification{}}, getInbox(customer))
}
