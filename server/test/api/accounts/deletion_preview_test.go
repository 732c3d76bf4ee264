package accounts_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func previewDeletion(customer *apitest.Customer) api.AccountDeletionPreview {
	return apitest.Get[api.AccountDeletionPreview](customer, "/account/deletion-preview")
}

func TestDeletionPreviewSaysWhichBookingsAreRefunded(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	customer.BookSession(studio.CreateSession(JSON{"startsAt": apitest.StartTime.Add(3 * time.Hour)}).ID)
	customer.BookSession(studio.CreateSession().ID)

	actual := previewDeletion(customer).Businesses[0].Bookings

	require.Len(t, actual, 2)
	assert.False(t, actual[0].Cancellation.IsRefundable)
	assert.True(t, actual[1].Cancellation.IsRefundable)
}

func TestDeletionPreviewIncludesWalletOfRemovedBusiness(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	studio.AddCredit(customer, 2000)
	unlinkCustomer(customer)

	assert.Equal(t, apitest.GBP(2000), previewDeletion(customer).Businesses[0].Wallet.CreditBalance)
}

func TestDeletionPreviewCountsSavedCards(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	customer.PayOrder(*customer.CreateHold(studio.CreateSession().ID).OrderID, JSON{"saveCard": true})

	assert.Equal(t, 1, previewDeletion(customer).SavedCardCount)
}
