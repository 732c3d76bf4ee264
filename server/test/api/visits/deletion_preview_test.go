package visits_test

import (
	"net/http"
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
	studio, customer := startStudio(t)
	customer.BookSession(studio.CreateSession(apitest.JSON{"startsAt": apitest.StartTime.Add(3 * time.Hour)}).ID)
	customer.BookSession(studio.CreateSession().ID)

	actual := previewDeletion(customer).Businesses[0].Bookings

	require.Len(t, actual, 2)
	assert.False(t, actual[0].Cancellation.IsRefundable)
	assert.True(t, actual[1].Cancellation.IsRefundable)
}

func TestDeletionPreviewIncludesWalletOfRemovedBusiness(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	studio.AddCredit(customer, 2000)
	customer.Delete("/businesses/" + studio.ID.String() + "/link").RequireStatus(http.StatusNoContent)

	assert.Equal(t, apitest.GBP(2000), previewDeletion(customer).Businesses[0].Wallet.CreditBalance)
}

func TestDeletionPreviewCountsSavedCards(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	customer.PayOrder(*customer.CreateHold(studio.CreateSession().ID).OrderID, apitest.JSON{"saveCard": true})

	assert.Equal(t, 1, previewDeletion(customer).SavedCardCount)
}
