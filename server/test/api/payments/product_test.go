package payments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

func requestProductOrder(customer *apitest.Customer, product api.Product) *apitest.Response {
	return customer.Post("/products/"+product.ID.String()+"/orders", nil)
}

func orderProduct(customer *apitest.Customer, product api.Product) uuid.UUID {
	return apitest.Decode[api.Order](requestProductOrder(customer, product), http.StatusCreated).ID
}

func archiveProduct(studio *apitest.Business, product api.Product) api.Product {
	return apitest.Decode[api.Product](studio.Post("/staff/products/"+product.ID.String()+"/archive", nil), http.StatusOK)
}

// createVoucherProduct sells a voucher worth 50.00 for 45.00.
func createVoucherProduct(studio *apitest.Business) api.Product {
	body := JSON{"type": "voucher", "name": "£50 gift voucher", "valueLeft": apitest.GBP(5000), "price": apitest.GBP(4500)}
	return apitest.Decode[api.Product](studio.Post("/staff/products", body), http.StatusCreated)
}

func TestProductListHasOnlyWhatTheBusinessHasOnSale(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	expected := studio.CreateProduct()
	archiveProduct(studio, studio.CreateProduct())
	server.CreateBusiness().CreateProduct()

	assert.Equal(t, []api.Product{expected}, apitest.Get[api.ProductList](customer, "/products").Items)
}

func TestStaffProductListIncludesArchivedProducts(t *testing.T) {
	t.Parallel()
	_, studio, _ := startStudio(t)

	archived := archiveProduct(studio, studio.CreateProduct())

	assert.True(t, archived.IsArchived)
	assert.Equal(t, []api.Product{archived}, apitest.Get[api.ProductList](studio, "/staff/products").Items)
}

func TestProductInAnotherCurrencyIsRefused(t *testing.T) {
	t.Parallel()
	_, studio, _ := startStudio(t)
	price := api.Money{Amount: 9000, Currency: "EUR"}
	body := JSON{"type": "pass", "name": "Monthly pass", "coversCompanions": false, "price": price}

	studio.Post("/staff/products", body).RequireInvalidFields("price.currency")
}

func TestVoucherProductWithoutValueIsRefused(t *testing.T) {
	t.Parallel()
	_, studio, _ := startStudio(t)
	body := JSON{"type": "voucher", "name": "Gift voucher", "valueLeft": apitest.GBP(0), "price": apitest.GBP(4500)}

	studio.Post("/staff/products", body).RequireInvalidFields("valueLeft")
}

func TestBoughtPackIsInTheWalletAndOnItsOrder(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)

	paid := customer.PayOrder(orderProduct(customer, studio.CreateProduct()))

	assert.Equal(t, 5, *paid.Entitlement.CreditsLeft)
	assert.Equal(t, []api.Entitlement{*paid.Entitlement}, customer.GetWallet().Entitlements)
}

func TestProductValidityCountsCalendarDaysFromThePayment(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	orderID := orderProduct(customer, studio.CreateProduct(JSON{"validityDays": 30}))
	server.Clock.Advance(day)

	paid := customer.PayOrder(orderID)

	assert.Equal(t, "2027-04-01T09:00:00+01:00", paid.Entitlement.ValidTo.Format(time.RFC3339))
}

func TestPurchaseSendsAConfirmation(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)

	customer.PayOrder(orderProduct(customer, studio.CreateProduct()))

	confirmations := findNotifications(customer, "Purchase confirmed")
	require.Len(t, confirmations, 1)
	assert.Equal(t, "5-class pack is in your wallet. Paid with £60.00 from your card ending 4242.", confirmations[0].Body)
}

func TestDeclinedPurchaseIssuesNothing(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)

	customer.TryPayOrder(orderProduct(customer, studio.CreateProduct()), customer.NewCard(fakegateway.DeclinedCard)).
		RequireStatus(http.StatusPaymentRequired)

	assert.Empty(t, customer.GetWallet().Entitlements)
}

func TestPurchasePaidByTwoCardsIssuesOnePack(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	orderID := orderProduct(customer, studio.CreateProduct())
	challengeURL := startChallenge(customer, orderID)
	customer.PayOrder(orderID)

	customer.AnswerChallenge(challengeURL, "approve")
	server.RunDueJobs()

	assert.Len(t, customer.GetWallet().Entitlements, 1)
}

func TestArchivedProductCannotBeOrdered(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	archived := archiveProduct(studio, studio.CreateProduct())

	requestProductOrder(customer, archived).RequireError(http.StatusConflict, "invalid_state")
}

func TestProductArchivedDuringCheckoutCannotBePaid(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	product := studio.CreateProduct()
	orderID := orderProduct(customer, product)
	body := customer.PreparePayment(orderID, customer.NewCard(fakegateway.ApprovedVisa))

	archiveProduct(studio, product)

	customer.SendPayment(orderID, body).RequireError(http.StatusConflict, "invalid_state")
}

func TestOrderingAProductOfAnotherBusinessIsForbidden(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)

	requestProductOrder(customer, server.CreateBusiness().CreateProduct()).RequireError(http.StatusForbidden, "forbidden")
}

func TestBoughtVoucherIsUnownedInTheBuyersWallet(t *testing.T) {
	t.Parallel()
	_, studio, buyer := startStudio(t)

	paid := buyer.PayOrder(orderProduct(buyer, createVoucherProduct(studio)))

	voucher := buyer.GetEntitlement(paid.Entitlement.ID)
	assert.Nil(t, voucher.UserID)
	assert.Regexp(t, `^\w{4}-\w{4}-\w{4}$`, *voucher.Code)
}

func TestGiftedVoucherMovesFromTheBuyerToTheRecipient(t *testing.T) {
	t.Parallel()
	_, studio, buyer := startStudio(t)
	recipient := studio.CreateCustomer()
	paid := buyer.PayOrder(orderProduct(buyer, createVoucherProduct(studio)))

	addVoucher(recipient, *paid.Entitlement.Code).RequireStatus(http.StatusOK)

	assert.Equal(t, apitest.GBP(5000), *recipient.GetEntitlement(paid.Entitlement.ID).ValueLeft)
	assert.Empty(t, buyer.GetWallet().Entitlements)
	assert.Nil(t, buyer.GetOrder(paid.ID).Entitlement)
}

func TestVoucherPaysForAPack(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	voucher := studio.IssueVoucher(7000)

	customer.PayOrder(orderProduct(customer, studio.CreateProduct()), useVoucher(voucher))

	assert.Equal(t, apitest.GBP(1000), *customer.GetEntitlement(voucher.ID).ValueLeft)
}

func TestVoucherDoesNotPayForAnotherVoucher(t *testing.T) {
	t.Parallel()
	_, studio, customer := startStudio(t)
	orderID := orderProduct(customer, createVoucherProduct(studio))

	assert.Equal(t, "not_applicable", getVoucherProblem(quoteWithVoucher(customer, orderID, *studio.IssueVoucher(5000).Code)))
}
