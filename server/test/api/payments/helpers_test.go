package payments_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

const day = 24 * time.Hour

var (
	applyCredit = JSON{"applyCredit": true}
	saveCard    = JSON{"saveCard": true}
)

// startStudio starts a server with one business and one customer.
func startStudio(t *testing.T, options ...apitest.InstanceOption) (*apitest.Server, *apitest.Business, *apitest.Customer) {
	t.Helper()
	server := apitest.NewServer(t, options...)
	studio := server.CreateBusiness()
	return server, studio, studio.CreateCustomer()
}

// holdSession returns the pending order for a new session, by default a class at 15.00 in 48 hours.
func holdSession(customer *apitest.Customer, sessionOverrides ...JSON) uuid.UUID {
	return *customer.CreateHold(customer.Business.CreateSession(sessionOverrides...).ID).OrderID
}

func getOrderBooking(customer *apitest.Customer, orderID uuid.UUID) api.Booking {
	return customer.GetBooking(*customer.GetOrder(orderID).BookingID)
}

// startChallenge pays with the 3-D Secure card, and returns the URL of the bank's page.
func startChallenge(customer *apitest.Customer, orderID uuid.UUID, fields ...JSON) string {
	response := customer.TryPayOrder(orderID, append(fields, customer.NewCard(fakegateway.ChallengeCard))...)
	return *apitest.Decode[api.Order](response, http.StatusOK).ChallengeURL
}

func useVoucher(voucher api.Entitlement) JSON {
	return JSON{"voucherCode": voucher.Code}
}

func addVoucher(customer *apitest.Customer, code string) *apitest.Response {
	return customer.Post("/wallet/vouchers", JSON{"code": code})
}

func getVoucherProblem(response *apitest.Response) any {
	return response.RequireError(http.StatusUnprocessableEntity, "invalid_voucher")["reason"]
}

func revokeEntitlement(studio *apitest.Business, entitlement api.Entitlement) {
	studio.Post("/staff/entitlements/"+entitlement.ID.String()+"/revoke", nil).RequireStatus(http.StatusOK)
}

func listLedgerEntries(customer *apitest.Customer) []api.LedgerEntry {
	return apitest.Get[api.LedgerEntryList](customer, "/wallet/ledger-entries").Items
}

func listCards(customer *apitest.Customer) []api.SavedCard {
	return apitest.Get[api.SavedCardList](customer, "/cards").Items
}

// findNotifications returns the customer's notifications with the given title, newest first.
func findNotifications(customer *apitest.Customer, title string) []api.Notification {
	inbox := apitest.Get[api.NotificationList](customer, "/notifications").Items
	return slices.DeleteFunc(inbox, func(notification api.Notification) bool { return notification.Title != title })
}
