package payments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

func getChargeRequestPath(request api.ChargeRequest) string {
	return "/charge-requests/" + request.ID.String()
}

func getChargeRequest(customer *apitest.Customer, request api.ChargeRequest) api.ChargeRequest {
	return apitest.Get[api.ChargeRequest](customer, getChargeRequestPath(request))
}

func approveCharge(customer *apitest.Customer, request api.ChargeRequest, fields ...JSON) *apitest.Response {
	return customer.Post(getChargeRequestPath(request)+"/approve", apitest.MergeJSON(JSON{}, fields...))
}

func declineCharge(customer *apitest.Customer, request api.ChargeRequest) *apitest.Response {
	return customer.Post(getChargeRequestPath(request)+"/decline", nil)
}

func withdrawCharge(studio *apitest.Business, request api.ChargeRequest) *apitest.Response {
	return studio.Post("/staff"+getChargeRequestPath(request)+"/expire", nil)
}

func decodeChargeRequest(response *apitest.Response) api.ChargeRequest {
	return apitest.Decode[api.ChargeRequest](response, http.StatusOK)
}

// requestCredit gives the customer 44.00 of credit and asks for 20.00 of it.
func requestCredit(customer *apitest.Customer) api.ChargeRequest {
	customer.Business.AddCredit(customer, 4400)
	return customer.Business.CreateChargeRequest(customer)
}

func TestChargeRequestTakesNothingBeforeApproval(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)

	requestCredit(customer)
	server.RunDueJobs()

	assert.Equal(t, apitest.GBP(4400), customer.GetWallet().CreditBalance)
}

func TestChargeRequestNotifiesTheUser(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)

	request := studio.CreateChargeRequest(customer)

	notices := findNotifications(customer, "Northside Studio asks to charge £20.00")
	require.Len(t, notices, 1)
	assert.Equal(t, &request.ID, notices[0].ChargeRequestID)
}

func TestChargeRequestSendsALiveEvent(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	connection := customer.OpenLiveConnection()

	studio.CreateChargeRequest(customer)

	assert.Equal(t, &studio.ID, connection.WaitForEvent("charge_request").BusinessID)
}

func TestApprovedCreditChargeWritesALedgerEntry(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	approved := decodeChargeRequest(approveCharge(customer, requestCredit(customer)))

	entry := listLedgerEntries(customer)[0]
	assert.Equal(t, api.ChargeRequestStatusApproved, approved.Status)
	assert.Equal(t, "Grip socks and towel", entry.Reason)
	assert.EqualValues(t, -2000, entry.Delta)
	assert.EqualValues(t, 2400, entry.BalanceAfter)
}

func TestApprovalCreatesAPaidOrderWithAReceipt(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	approved := decodeChargeRequest(approveCharge(customer, requestCredit(customer)))

	receipt := customer.GetOrder(*approved.OrderID)
	assert.EqualValues(t, 1, *receipt.ReceiptNo)
	assert.Equal(t, []api.Payment{{Method: "credit", Amount: apitest.GBP(2000)}}, receipt.Payments)
}

func TestRepeatedApprovalChangesNothing(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	expected := decodeChargeRequest(approveCharge(customer, requestCredit(customer)))

	actual := decodeChargeRequest(approveCharge(customer, expected))

	assert.Equal(t, expected, actual)
	assert.Equal(t, apitest.GBP(2400), customer.GetWallet().CreditBalance)
}

func TestInsufficientCreditLeavesTheRequestPendingAlthoughACardIsSaved(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	payAndSaveCard(customer, fakegateway.ApprovedVisa)
	studio.AddCredit(customer, 1999)
	request := studio.CreateChargeRequest(customer)

	approveCharge(customer, request).RequireError(http.StatusUnprocessableEntity, "insufficient_credit")

	assert.Equal(t, api.ChargeRequestStatusPending, getChargeRequest(customer, request).Status)
	assert.Equal(t, apitest.GBP(1999), customer.GetWallet().CreditBalance)
}

func TestDeclinedRequestWritesNoLedgerEntry(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	declined := decodeChargeRequest(declineCharge(customer, requestCredit(customer)))

	assert.Equal(t, api.ChargeRequestStatusDeclined, declined.Status)
	assert.Len(t, listLedgerEntries(customer), 1, "only the top-up")
}

func TestRepeatedDeclineChangesNothing(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	expected := decodeChargeRequest(declineCharge(customer, requestCredit(customer)))

	assert.Equal(t, expected, decodeChargeRequest(declineCharge(customer, expected)))
}

func TestDeclinedRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	declined := decodeChargeRequest(declineCharge(customer, requestCredit(customer)))

	approveCharge(customer, declined).RequireError(http.StatusConflict, "invalid_state")
}

func TestApprovedRequestCannotBeDeclined(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	approved := decodeChargeRequest(approveCharge(customer, requestCredit(customer)))

	declineCharge(customer, approved).RequireError(http.StatusConflict, "invalid_state")
}

func TestRequestExpiresAtItsDeadlineWithTheWorkerStopped(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	request := requestCredit(customer)

	server.Clock.Advance(day)

	assert.Equal(t, api.ChargeRequestStatusExpired, getChargeRequest(customer, request).Status)
	approveCharge(customer, request).RequireError(http.StatusConflict, "charge_request_expired")
}

func TestExpiryJobRunTwiceExpiresOnlyPendingRequests(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	approveCharge(customer, requestCredit(customer)).RequireStatus(http.StatusOK)
	studio.CreateChargeRequest(customer)

	server.AdvanceClock(day)
	server.RunDueJobs()

	requests := apitest.Get[api.ChargeRequestList](customer, "/charge-requests").Items
	require.Len(t, requests, 2)
	assert.Equal(t, api.ChargeRequestStatusExpired, requests[0].Status)
	assert.Equal(t, api.ChargeRequestStatusApproved, requests[1].Status)
}

func TestApprovingAnotherUsersRequestIsForbidden(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)

	approveCharge(customer, requestCredit(studio.CreateCustomer())).RequireError(http.StatusForbidden, "forbidden")
}
