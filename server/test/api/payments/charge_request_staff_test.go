package payments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestInvalidChargeRequestNamesItsField(t *testing.T) {
	cases := map[string]struct {
		changes       JSON
		expectedField string
	}{
		"zero amount":        {JSON{"amount": apitest.GBP(0)}, "amount"},
		"negative amount":    {JSON{"amount": apitest.GBP(-2000)}, "amount.amount"},
		"overflowing amount": {JSON{"amount": apitest.GBP(1 << 62)}, "amount.amount"},
		"wrong currency":     {JSON{"amount": api.Money{Amount: 2000, Currency: "EUR"}}, "amount.currency"},
		"blank reason":       {JSON{"reason": "  "}, "reason"},
		"deadline passed":    {JSON{"expiresAt": apitest.StartTime}, "expiresAt"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, studio, customer := startStudio(t)

			studio.TryCreateChargeRequest(customer, testCase.changes).RequireInvalidFields(testCase.expectedField)
		})
	}
}

func TestWithdrawnRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)

	withdrawn := decodeChargeRequest(withdrawCharge(studio, requestCredit(customer)))

	approveCharge(customer, withdrawn).RequireError(http.StatusConflict, "charge_request_expired")
}

func TestApprovedRequestCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	approved := decodeChargeRequest(approveCharge(customer, requestCredit(customer)))

	withdrawCharge(studio, approved).RequireError(http.StatusConflict, "invalid_state")
}

func TestStaffListOnlyTheirOwnChargeRequests(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	expected := studio.CreateChargeRequest(customer)
	club := server.CreateBusiness()
	club.CreateChargeRequest(club.LinkUser(customer.User))

	assert.Equal(t, []api.ChargeRequest{expected}, apitest.Get[api.ChargeRequestList](studio, "/staff/charge-requests").Items)
}
