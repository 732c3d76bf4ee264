package middleware_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/test/apitest"
)

var (
	customerCollections = []string{"bookings", "charge-requests", "entitlements", "orders", "waitlist"}
	businessCollections = []string{"products", "sessions", "unbooked-sessions", "waivers"}
)

// requireIsolation makes every call as outsider. A call that names one of protectedIDs must be
// forbidden, and the response to any other call must contain none of them.
func requireIsolation(t *testing.T, calls []operationCall, outsider *apitest.Client, protectedIDs []string) {
	t.Helper()
	containsProtectedID := func(text string) bool {
		return slices.ContainsFunc(protectedIDs, func(id string) bool { return strings.Contains(text, id) })
	}
	for _, call := range calls {
		response := call.sendAs(outsider)

		if containsProtectedID(fmt.Sprint(call.path, call.body)) {
			assert.Equal(t, http.StatusForbidden, response.Status, "%s returned %s", call.OperationID, response.Body)
		} else {
			assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusInternalServerError}, response.Status, call.OperationID)
			assert.False(t, containsProtectedID(string(response.Body)), "%s returned %s", call.OperationID, response.Body)
		}
	}
}

// listIDs returns the ids of the customer and of their records in collections.
func (r *records) listIDs(collections ...[]string) []string {
	ids := []string{r.customer.User.ID.String(), r.customer.CustomerID.String()}
	for _, collection := range slices.Concat(collections...) {
		ids = append(ids, r.idsByCollection[collection])
	}
	return ids
}

// excludeRevokingCalls removes the calls after which the caller's token or link no longer works.
func excludeRevokingCalls(calls []operationCall) []operationCall {
	return slices.DeleteFunc(calls, func(call operationCall) bool {
		return slices.Contains([]string{"signOut", "deleteAccount", "unlinkBusiness"}, call.OperationID)
	})
}

func TestOnlyPublicOperationsAcceptRequestWithoutCredentials(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)

	var actual []string
	for _, call := range fixture.listCalls(t) {
		response := call.sendAs(fixture.server.Anonymous.WithBusiness(fixture.studio))
		if response.Status != http.StatusUnauthorized || !strings.Contains(string(response.Body), "unauthenticated") {
			actual = append(actual, call.OperationID)
		}
	}

	assert.ElementsMatch(t, []string{
		"getLiveness", "getReadiness", "sendAuthCode", "verifyAuthCode",
		"getBusinessLogo", "getPaymentLinkPage", "openLiveConnection",
	}, actual)
}

func TestStaffOperationsRefuseUserToken(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)

	for _, call := range fixture.listCalls(t, "staffKey") {
		call.sendAs(fixture.customer.Client).RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestUserOperationsRefuseStaffKey(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)

	for _, call := range fixture.listCalls(t, "userToken") {
		call.sendAs(fixture.studio.WithBusiness(fixture.studio)).RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestBusinessOperationsRefuseUnlinkedUser(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)
	unlinkedUser := fixture.server.SignIn("unlinked@example.com").WithBusiness(fixture.studio)

	for _, call := range fixture.listCalls(t, "businessId") {
		call.sendAs(unlinkedUser).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestUserCannotReachAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)
	calls := excludeRevokingCalls(fixture.listCalls(t, "userToken"))

	requireIsolation(t, calls, fixture.studio.CreateCustomer().Client, fixture.listIDs(customerCollections, []string{"cards"}))
}

func TestUserCannotReachRecordsThroughAnotherBusiness(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)
	sameUser := fixture.server.CreateBusiness().LinkUser(fixture.customer.User)
	calls := fixture.listCalls(t, "businessId")

	requireIsolation(t, calls, sameUser.Client, fixture.listIDs(customerCollections, businessCollections))
}

func TestStaffCannotReachAnotherBusinessesRecords(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)
	spa := fixture.server.CreateBusiness()

	requireIsolation(t, fixture.listCalls(t, "staffKey"), spa.Client, fixture.listIDs(customerCollections, businessCollections))
}

func TestStaffCannotFilterByAnotherBusinessesCustomer(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)
	spa := fixture.server.CreateBusiness()

	for _, call := range fixture.listCalls(t, "staffKey") {
		if call.Parameters.GetByInAndName("query", "customerId") != nil {
			spa.Get(call.path+"?customerId="+fixture.customer.CustomerID.String()).RequireError(http.StatusForbidden, "forbidden")
		}
	}
}
