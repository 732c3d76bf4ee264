package payments_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func TestNewWalletIsEmpty(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	assert.Equal(t, api.Wallet{Entitlements: []api.Entitlement{}, CreditBalance: apitest.GBP(0)}, customer.GetWallet())
}

func TestWalletShowsOnlyTheActiveBusiness(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5)
	studio.AddCredit(customer, 400)

	clubWallet := server.CreateBusiness().LinkUser(customer.User).GetWallet()

	assert.Equal(t, api.Wallet{Entitlements: []api.Entitlement{}, CreditBalance: apitest.GBP(0)}, clubWallet)
}

func TestWalletKeepsEntitlementsOfEveryStatus(t *testing.T) {
	cases := map[api.EntitlementStatus]JSON{
		"active":        {},
		"used_up":       {"creditsLeft": 0},
		"expired":       {"validTo": apitest.StartTime.Add(-day)},
		"not_yet_valid": {"validFrom": apitest.StartTime.Add(day)},
	}
	for expected, fields := range cases {
		t.Run(string(expected), func(t *testing.T) {
			t.Parallel()
			_, studio, customer := startStudio(t)

			pack := studio.IssuePack(customer, 5, fields)

			assert.Equal(t, expected, customer.GetEntitlement(pack.ID).Status)
		})
	}
}

func TestPackIssuedBeforeFirstSignInIsInTheWallet(t *testing.T) {
	t.Parallel()
	server, studio, _ := startStudio(t)
	response := studio.Post("/staff/customers", JSON{"email": "new@example.com", "name": "Noor Aziz"})
	added := &apitest.Customer{CustomerID: apitest.Decode[api.Customer](response, http.StatusCreated).CustomerID}
	pack := studio.IssuePack(added, 5)

	newcomer := server.SignIn("new@example.com").WithBusiness(studio)

	assert.Equal(t, 5, *newcomer.GetEntitlement(pack.ID).CreditsLeft)
}

func TestRevokedPackStaysVisibleAndCoversNothing(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5)

	revokeEntitlement(studio, pack)

	assert.Equal(t, api.EntitlementStatusRevoked, customer.GetEntitlement(pack.ID).Status)
	assert.Equal(t, apitest.GBP(1500), customer.QuoteOrder(holdSession(customer)).Total)
}

func TestIssuingAnEntitlementSendsAWalletEvent(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	connection := customer.OpenLiveConnection()

	studio.IssuePack(customer, 5)

	assert.Equal(t, &studio.ID, connection.WaitForEvent("wallet").BusinessID)
}

func TestUsagesListTheVisitsThatUsedAndReturnedACredit(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5)
	paid := customer.PayOrder(holdSession(customer))
	customer.CancelBooking(*paid.BookingID)

	usages := apitest.Get[api.EntitlementUsageList](customer, "/wallet/entitlements/"+pack.ID.String()+"/usages").Items

	require.Len(t, usages, 2)
	assert.Equal(t, []api.EntitlementUsage{
		{ID: usages[0].ID, Delta: 1, BalanceAfter: 5, Reason: "Reformer Pilates refund", OrderID: paid.ID, At: apitest.StartTime},
		{ID: usages[1].ID, Delta: -1, BalanceAfter: 4, Reason: "Reformer Pilates", OrderID: paid.ID, At: apitest.StartTime},
	}, usages)
}

func TestUsagesOfAnotherUsersPackAreForbidden(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(studio.CreateCustomer(), 5)

	customer.Get("/wallet/entitlements/"+pack.ID.String()+"/usages").RequireError(http.StatusForbidden, "forbidden")
}

func TestStaffEntitlementListNamesEachOwner(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	pack := studio.IssuePack(customer, 5)
	unownedVoucher := studio.IssueVoucher(2000)

	entitlements := apitest.Get[api.EntitlementList](studio, "/staff/entitlements").Items

	assert.Equal(t, []api.Entitlement{unownedVoucher, pack}, entitlements)
	assert.Equal(t, &customer.CustomerID, pack.CustomerID)
}

func TestInvalidEntitlementNamesItsField(t *testing.T) {
	pack := JSON{"type": "pack", "creditsTotal": 10, "coversCompanions": false}
	voucher := JSON{"type": "voucher", "valueLeft": apitest.GBP(2000)}
	cases := map[string]struct {
		valid, changes JSON
		expectedField  string
	}{
		"pack without a customer":       {pack, JSON{"customerId": nil}, "customerId"},
		"pack without credits":          {pack, JSON{"creditsTotal": nil}, "creditsTotal"},
		"pack without coversCompanions": {pack, JSON{"coversCompanions": nil}, "coversCompanions"},
		"more credits left than total":  {pack, JSON{"creditsLeft": 11}, "creditsLeft"},
		"pack with a code":              {pack, JSON{"code": "PACK-10"}, "code"},
		"pass with credits":             {pack, JSON{"type": "pass"}, "creditsTotal"},
		"empty validity":                {pack, JSON{"validFrom": apitest.StartTime, "validTo": apitest.StartTime}, "validTo"},
		"voucher without a value":       {voucher, JSON{"valueLeft": nil}, "valueLeft"},
		"negative value":                {voucher, JSON{"valueLeft": apitest.GBP(-1)}, "valueLeft.amount"},
		"overflowing value":             {voucher, JSON{"valueLeft": apitest.GBP(1 << 62)}, "valueLeft.amount"},
		"wrong currency":                {voucher, JSON{"valueLeft": api.Money{Amount: 2000, Currency: "EUR"}}, "valueLeft.currency"},
		"code of hyphens":               {voucher, JSON{"code": "------"}, "code"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, studio, customer := startStudio(t)
			body := apitest.MergeJSON(JSON{"name": "Offer", "customerId": customer.CustomerID}, testCase.valid, testCase.changes)
			maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })

			studio.Post("/staff/entitlements", body).RequireInvalidFields(testCase.expectedField)
		})
	}
}
