package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

func guessVoucherCodes(customer *apitest.Customer, guessCount int) {
	for range guessCount {
		addVoucher(customer, "WRONG").RequireStatus(http.StatusUnprocessableEntity)
	}
}

func quoteWithVoucher(customer *apitest.Customer, orderID uuid.UUID, code string) *apitest.Response {
	return customer.Post("/orders/"+orderID.String()+"/quote", JSON{"voucherCode": code})
}

func TestAddedVoucherBelongsToTheUser(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(2000)

	addVoucher(customer, *voucher.Code).RequireStatus(http.StatusOK)

	assert.Equal(t, &customer.User.ID, customer.GetEntitlement(voucher.ID).UserID)
}

func TestVoucherCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(2000, JSON{"code": "SPRING-2027"})

	added := apitest.Decode[api.Entitlement](addVoucher(customer, " spring 20-27 "), http.StatusOK)

	assert.Equal(t, voucher.ID, added.ID)
}

func TestAddingAVoucherAgainChangesNothing(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	code := *studio.IssueVoucher(2000).Code
	expected := apitest.Decode[api.Entitlement](addVoucher(customer, code), http.StatusOK)

	addVoucher(customer, code).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Entitlement{expected}, customer.GetWallet().Entitlements)
}

func TestUnusableVoucherIsRefusedWithItsReason(t *testing.T) {
	cases := map[string]func(studio *apitest.Business) api.Entitlement{
		"unknown": func(studio *apitest.Business) api.Entitlement {
			return studio.Server.CreateBusiness().IssueVoucher(2000)
		},
		"expired": func(studio *apitest.Business) api.Entitlement {
			return studio.IssueVoucher(2000, JSON{"validTo": apitest.StartTime})
		},
		"not_yet_valid": func(studio *apitest.Business) api.Entitlement {
			return studio.IssueVoucher(2000, JSON{"validFrom": apitest.StartTime.Add(time.Second)})
		},
		"spent": func(studio *apitest.Business) api.Entitlement {
			return studio.IssueVoucher(0)
		},
		"owned_by_other_user": func(studio *apitest.Business) api.Entitlement {
			return studio.IssueVoucher(2000, JSON{"customerId": studio.CreateCustomer().CustomerID})
		},
	}
	for expected, issueVoucher := range cases {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			_, studio, customer := startStudio(t)
			code := *issueVoucher(studio).Code

			assert.Equal(t, expected, getVoucherProblem(addVoucher(customer, code)))
			assert.Equal(t, expected, getVoucherProblem(quoteWithVoucher(customer, holdSession(customer), code)))
			assert.Empty(t, customer.GetWallet().Entitlements)
		})
	}
}

func TestBlankVoucherCodeIsUnknown(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	studio.IssuePack(customer, 5)

	assert.Equal(t, "unknown", getVoucherProblem(addVoucher(customer, " - ")))
}

func TestRevokedVoucherCannotPay(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(2000)
	orderID := holdSession(customer)
	body := customer.PreparePayment(orderID, useVoucher(voucher))

	revokeEntitlement(studio, voucher)

	assert.Equal(t, "expired", getVoucherProblem(customer.SendPayment(orderID, body)))
}

func TestVoucherForTreatmentsDoesNotPayForAClass(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(2000, JSON{"categories": []string{"treatment"}})

	assert.Equal(t, "not_applicable", getVoucherProblem(quoteWithVoucher(customer, holdSession(customer), *voucher.Code)))
}

func TestTenWrongCodesBlockEvenARightOne(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	guessVoucherCodes(customer, 10)

	response := addVoucher(customer, *studio.IssueVoucher(2000).Code)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestWrongCodesInCheckoutCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)
	orderID := holdSession(customer)
	guessVoucherCodes(customer, 8)

	quoteWithVoucher(customer, orderID, "WRONG").RequireStatus(http.StatusUnprocessableEntity)
	customer.SendPayment(orderID, JSON{"quoteHash": "", "voucherCode": "WRONG"}).RequireStatus(http.StatusUnprocessableEntity)

	addVoucher(customer, "WRONG").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestWrongCodeLimitEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	guessVoucherCodes(customer, 10)

	server.Clock.Advance(15 * time.Minute)

	addVoucher(customer, *studio.IssueVoucher(2000).Code).RequireStatus(http.StatusOK)
}

func TestWrongCodeLimitDoesNotBlockAVoucherInTheWallet(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(2000, JSON{"customerId": customer.CustomerID})
	guessVoucherCodes(customer, 10)

	quoteWithVoucher(customer, holdSession(customer), *voucher.Code).RequireStatus(http.StatusOK)
}

func TestVoucherCodeIsUniqueWithinABusiness(t *testing.T) {
	t.Parallel()
	_, studio, _ := startStudio(t)
	studio.IssueVoucher(2000, JSON{"code": "SPRING-2027"})

	response := studio.Post("/staff/entitlements",
		JSON{"type": "voucher", "name": "Gift voucher", "valueLeft": apitest.GBP(500), "code": "spring2027"})

	response.RequireInvalidFields("code")
}
