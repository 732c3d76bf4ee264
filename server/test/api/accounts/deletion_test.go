package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// listTablesContaining searches every column of every table for text.
func listTablesContaining(t *testing.T, server *apitest.Server, text string) []string {
	t.Helper()
	db := server.App.DB.WithContext(t.Context())
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	var matchingTableNames []string
	for _, tableName := range tableNames {
		var rowCount int64
		require.NoError(t, db.Table(tableName+" AS candidate").Where("strpos(candidate::text, ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTableNames = append(matchingTableNames, tableName)
		}
	}
	return matchingTableNames
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	friend := studio.CreateCustomer()
	customer := studio.CreateNamedCustomer("Zadie Quill", "zadie@example.com")
	customer.Patch("/account", JSON{"phone": "07700 900123"}).RequireStatus(http.StatusOK)
	pushToken := customer.RegisterDevice()
	customer.BookSession(studio.CreateSession().ID, friend.ToGuest())
	customer.BookSession(studio.CreateSession().ID, friend.ToSelfPayingCompanion())
	friend.BookSession(studio.CreateSession().ID, customer.ToSelfPayingCompanion())
	customer.SignWaiver(studio.CreateWaiver(), JSON{"answers": JSON{"injuries": "Left knee"}})
	require.NotEmpty(t, listTablesContaining(t, studio.Server, "Left knee"))

	customer.DeleteAccount()
	studio.Server.RunDueJobs()

	for _, personalText := range []string{"Zadie Quill", "zadie@example.com", "07700 900123", "Left knee", pushToken} {
		assert.Empty(t, listTablesContaining(t, studio.Server, personalText), personalText)
	}
}

func TestDeletionAnonymizesNotificationsOfOtherUsers(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	guest := studio.CreateCustomer()
	booker := studio.CreateNamedCustomer("Zoë Quill", "zoe@example.com")
	booker.BookSession(studio.CreateSession().ID, guest.ToGuest())

	booker.DeleteAccount()

	inbox := apitest.Get[api.NotificationList](guest, "/notifications").Items
	require.Len(t, inbox, 2)
	assert.Contains(t, inbox[0].Body, "A friend cancelled your booking for ")
	assert.Equal(t, "A friend booked you in", inbox[1].Title)
}

func TestDeletionRemovesSignatureImages(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	customer.SignWaiver(studio.CreateWaiver())
	require.Len(t, studio.Server.ListFileKeys(), 1)

	customer.DeleteAccount()

	assert.Empty(t, studio.Server.ListFileKeys())
}

func TestDeletionRemovesSavedCards(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	customer.PayOrder(*customer.CreateHold(studio.CreateSession().ID).OrderID, JSON{"saveCard": true})
	require.Contains(t, listTablesContaining(t, studio.Server, customer.User.ID.String()), "saved_cards")

	customer.DeleteAccount()

	assert.NotContains(t, listTablesContaining(t, studio.Server, customer.User.ID.String()), "saved_cards")
}

func TestDeletionRevokesTokensOfOtherPhones(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	otherPhone := studio.Server.SignIn(customer.User.Email)

	customer.DeleteAccount()

	otherPhone.Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestDeletedEmailSignsInToEmptyAccount(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	customer.DeleteAccount()

	user := studio.Server.SignIn(customer.User.Email)

	assert.NotEqual(t, customer.User.ID, user.ID)
	assert.Empty(t, apitest.Get[api.BusinessList](user, "/businesses").Items)
}

func TestDeletionRefundsBookingBeforeCutoff(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)

	customer.DeleteAccount()

	assert.EqualValues(t, 1500, studio.Server.ListIntents(*booking.OrderID)[0].RefundedAmount)
}

func TestDeletionRefundsNothingAfterCutoff(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	booking := customer.BookSession(studio.CreateSession().ID)
	studio.Server.AdvanceClockTo(booking.CancelCutoffAt)

	customer.DeleteAccount()

	assert.Zero(t, studio.Server.ListIntents(*booking.OrderID)[0].RefundedAmount)
}

func TestDeletionFreesCapacityAtEveryBusiness(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	club := studio.Server.CreateBusiness()
	booking := customer.BookSession(studio.CreateSession().ID)
	hold := club.LinkUser(customer.User).CreateHold(club.CreateSession().ID)

	customer.DeleteAccount()

	assert.Equal(t, 10, studio.GetSession(booking.SessionID).RemainingCapacity)
	assert.Equal(t, 10, club.GetSession(hold.SessionID).RemainingCapacity)
}

func TestDeletionLeavesOtherUsersParty(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	booking := studio.CreateCustomer().BookSession(studio.CreateSession().ID, customer.ToGuest())

	customer.DeleteAccount()

	assert.Equal(t, 1, studio.GetSession(booking.SessionID).BookedCount)
}

func TestDeletionLeavesWaitlist(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	session, nextCustomer := studio.CreateSession(JSON{"capacity": 1}), studio.CreateCustomer()
	studio.CreateCustomer().BookSession(session.ID)
	customer.JoinWaitlist(session.ID, 1)
	nextEntry := nextCustomer.JoinWaitlist(session.ID, 1)

	customer.DeleteAccount()

	assert.Equal(t, 1, nextCustomer.GetWaitlistEntry(nextEntry.ID).Position)
}

func TestDeletionDeclinesPendingChargeRequest(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	studio.CreateChargeRequest(customer)

	customer.DeleteAccount()

	actual := apitest.Get[api.ChargeRequestList](studio, "/staff/charge-requests").Items[0]
	assert.Equal(t, api.ChargeRequestStatusDeclined, actual.Status)
}

func TestDeletionKeepsLedgerEntriesWithoutCustomer(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	studio.AddCredit(customer, 2000)

	customer.DeleteAccount()

	actual := apitest.Get[api.LedgerEntryList](studio, "/staff/ledger-entries").Items
	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].CustomerID)
}
