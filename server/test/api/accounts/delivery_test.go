package accounts_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/notification"
	"passfold/server/internal/push"
	"passfold/server/test/apitest"
	"passfold/server/test/fakesmtp"
)

// newCustomerWithDevice starts a server with one customer, who has registered pushToken.
func newCustomerWithDevice(t *testing.T) (server *apitest.Server, customer *apitest.Customer, pushToken string) {
	t.Helper()
	server = apitest.NewServer(t)
	customer = server.CreateBusiness().CreateCustomer()
	return server, customer, customer.RegisterDevice()
}

func TestPushMessageNamesBusinessAndTarget(t *testing.T) {
	t.Parallel()
	server, customer, pushToken := newCustomerWithDevice(t)
	message := changeNotice
	message.BookingID = new(uuid.New())

	sendNotification(customer, message)

	messages := server.ListPushMessages(pushToken)
	require.Len(t, messages, 1)
	assert.Equal(t, map[string]string{
		"id":         getInbox(customer).Items[0].ID.String(),
		"type":       "change",
		"businessId": customer.Business.ID.String(),
		"bookingId":  message.BookingID.String(),
	}, messages[0].Data)
}

func TestEmailKeepsStaffTextAsText(t *testing.T) {
	t.Parallel()
	server, customer, _ := newCustomerWithDevice(t)

	sendNotification(customer, notification.Message{
		Type: notification.TypeChange, Title: "Café\r\nBcc: grace@example.com", Body: "<b>Bring</b> a mat & towel",
	})

	email := server.ListEmails(customer.User.Email)[0]
	assert.Equal(t, "Café Bcc: grace@example.com", email.Subject)
	assert.Contains(t, email.Text, "<b>Bring</b> a mat & towel")
	assert.Contains(t, email.HTML, "&lt;b&gt;Bring&lt;/b&gt; a mat &amp; towel")
}

func TestEachToggleStopsPushAndEmailOfOnlyItsType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	typesByToggle := map[string]notification.Type{
		"confirmations":  "confirmation",
		"reminders":      "reminder",
		"changes":        "change",
		"waitlist":       "waitlist",
		"chargeRequests": "charge_request",
	}

	for toggle, disabledType := range typesByToggle {
		customer := studio.CreateCustomer()
		pushToken := customer.RegisterDevice()
		putPrefs(customer, JSON{toggle: false}).RequireStatus(http.StatusOK)

		for _, messageType := range typesByToggle {
			sendNotification(customer, notification.Message{Type: messageType, Title: string(messageType)})
		}

		assert.Len(t, server.ListEmails(customer.User.Email), 4, toggle)
		assert.Len(t, server.ListPushMessages(pushToken), 4, toggle)
		for _, message := range server.ListPushMessages(pushToken) {
			assert.NotEqual(t, string(disabledType), message.Title)
		}
	}
}

func TestRemovedBusinessSendsNoPushOrEmail(t *testing.T) {
	t.Parallel()
	server, customer, pushToken := newCustomerWithDevice(t)
	unlinkCustomer(customer)

	sendNotification(customer, changeNotice)

	assert.Empty(t, server.ListPushMessages(pushToken))
	assert.Empty(t, server.ListEmails(customer.User.Email))
}

func TestSignOutUnregistersPushToken(t *testing.T) {
	t.Parallel()
	server, customer, pushToken := newCustomerWithDevice(t)
	customer.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	sendNotification(customer, changeNotice)

	assert.Empty(t, server.ListPushMessages(pushToken))
}

func TestQueuedPushIsNotSentToNextUserOfPhone(t *testing.T) {
	t.Parallel()
	server, customer, pushToken := newCustomerWithDevice(t)
	sendNotification(customer, changeNotice)

	server.SignIn("grace@example.com").Post("/devices", JSON{"platform": "ios", "pushToken": pushToken}).
		RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.ListPushMessages(pushToken))
}

func TestEleventhDeviceReplacesOldest(t *testing.T) {
	t.Parallel()
	server, customer, oldestPushToken := newCustomerWithDevice(t)
	for range 10 {
		customer.RegisterDevice()
	}

	sendNotification(customer, changeNotice)

	assert.Len(t, server.ListPushMessages(""), 10)
	assert.Empty(t, server.ListPushMessages(oldestPushToken))
}

func TestRejectedPushTokenIsUnregistered(t *testing.T) {
	t.Parallel()
	server, customer, pushToken := newCustomerWithDevice(t)
	server.Fakes.Push.SetError(push.ErrTokenRejected)
	sendNotification(customer, changeNotice)
	server.RunDueJobs()
	server.Fakes.Push.SetError(nil)

	sendNotification(customer, changeNotice)

	assert.Empty(t, server.ListPushMessages(pushToken))
}

func TestPushIsSentOnceAfterRelayOutage(t *testing.T) {
	t.Parallel()
	server, customer, pushToken := newCustomerWithDevice(t)
	server.Fakes.Push.SetError(errors.New("relay is down"))
	sendNotification(customer, changeNotice)
	server.RunDueJobs()

	server.Fakes.Push.SetError(nil)
	server.AdvanceClock(time.Second)

	assert.Len(t, server.ListPushMessages(pushToken), 1)
}

func TestEmailToRejectedAddressIsNotRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendNotification(server.CreateBusiness().CreateNamedCustomer("Ada", "ada@"+fakesmtp.RejectedDomain), changeNotice)

	server.RunDueJobs()

	var messageCount int64
	require.NoError(t, server.App.DB.WithContext(t.Context()).Table("outbox_messages").Count(&messageCount).Error)
	assert.Zero(t, messageCount)
}
