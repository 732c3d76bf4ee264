package accounts_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"passfold/server/api"
	"passfold/server/internal/realtime"
	"passfold/server/test/apitest"
)

func publishBusinessEvent(studio *apitest.Business, eventType realtime.EventType) {
	db := studio.Server.App.DB.WithContext(context.Background())
	realtime.PublishAfterCommit(db, realtime.Event{Type: eventType, BusinessID: studio.ID})
}

// requireNoEarlierEvent publishes an event to studio, and requires it to be the connection's next one.
func requireNoEarlierEvent(t *testing.T, connection *apitest.LiveConnection, studio *apitest.Business) {
	t.Helper()
	publishBusinessEvent(studio, realtime.TypeWaiver)
	require.Equal(t, api.LiveEvent{Type: "waiver", BusinessID: &studio.ID}, connection.ReadEvent())
}

func TestNotificationEventReachesUserOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	customer := server.CreateBusiness().CreateCustomer()
	connection := customer.User.WithInstance(server.StartInstance()).OpenLiveConnection()

	sendNotification(customer, changeNotice)

	expected := api.LiveEvent{
		Type: "notification", BusinessID: &customer.Business.ID, NotificationID: &getInbox(customer).Items[0].ID,
	}
	assert.Equal(t, expected, connection.ReadEvent())
}

func TestUserEventDoesNotReachOtherUsers(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	connection := studio.CreateCustomer().OpenLiveConnection()

	sendNotification(studio.CreateCustomer(), changeNotice)

	requireNoEarlierEvent(t, connection, studio)
}

func TestBusinessEventDoesNotReachOtherBusinesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	connection := studio.CreateCustomer().OpenLiveConnection()

	publishBusinessEvent(server.CreateBusiness(), realtime.TypeSchedule)

	requireNoEarlierEvent(t, connection, studio)
}

func TestRolledBackTransactionPublishesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	connection := studio.CreateCustomer().OpenLiveConnection()

	require.Error(t, server.App.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		realtime.PublishAfterCommit(tx, realtime.Event{Type: realtime.TypeSchedule, BusinessID: studio.ID})
		return errors.New("roll back")
	}))

	requireNoEarlierEvent(t, connection, studio)
}

func TestLiveConnectionWithInvalidTokenClosesWith4401(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, 4401, server.Anonymous.WithBearerToken("invalid").DialLiveConnection().WaitForClose())
}

func TestLiveConnectionToUnlinkedBusinessClosesWith4403(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	connection := server.SignIn(userEmail).WithBusiness(server.CreateBusiness()).DialLiveConnection()

	assert.Equal(t, 4403, connection.WaitForClose())
}

func TestSignOutClosesOnlyThatTokensLiveConnection(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	phone, tablet := studio.CreateNamedCustomer("Ada", userEmail), studio.CreateNamedCustomer("Ada", userEmail)
	phoneConnection, tabletConnection := phone.OpenLiveConnection(), tablet.OpenLiveConnection()

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 4401, phoneConnection.WaitForClose())
	requireNoEarlierEvent(t, tabletConnection, studio)
}

func TestUnlinkClosesLiveConnection(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()
	connection := customer.OpenLiveConnection()

	unlinkCustomer(customer)

	assert.Equal(t, 4403, connection.WaitForClose())
}

func TestLostRedisSubscriptionTellsClientToReconnect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	connection := server.SignIn(userEmail).OpenLiveConnection()

	server.Fakes.Redis.Close()

	assert.Equal(t, websocket.CloseTryAgainLater, connection.WaitForClose())
}

func TestPlainRequestToWebSocketRouteIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).Anonymous.Get("/ws").RequireInvalidFields("Upgrade")
}
