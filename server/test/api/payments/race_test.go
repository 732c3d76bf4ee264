package payments_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

const concurrentRequestCount = 12

// raceOnTwoInstances sends one request for each client at once, alternating between two API instances.
func raceOnTwoInstances(
	server *apitest.Server, customers []*apitest.Customer, send func(client *apitest.Client, index int) *apitest.Response,
) map[int]int {
	instances := []*apitest.Instance{server.Instance, server.StartInstance()}
	return apitest.CountStatuses(apitest.SendConcurrently(len(customers), func(index int) *apitest.Response {
		return send(customers[index].WithInstance(instances[index%2]), index)
	}))
}

// racePayments gives each customer an order of its own, quotes them all, and then pays them at once.
func racePayments(server *apitest.Server, customers []*apitest.Customer, fields ...JSON) map[int]int {
	orderIDs := make([]uuid.UUID, len(customers))
	bodies := make([]JSON, len(customers))
	for index, customer := range customers {
		orderIDs[index] = holdSession(customer)
		bodies[index] = customer.PreparePayment(orderIDs[index], fields...)
	}
	return raceOnTwoInstances(server, customers, func(client *apitest.Client, index int) *apitest.Response {
		return client.SendPayment(orderIDs[index], bodies[index])
	})
}

func repeatCustomer(customer *apitest.Customer) []*apitest.Customer {
	return slices.Repeat([]*apitest.Customer{customer}, concurrentRequestCount)
}

func createCustomers(studio *apitest.Business) []*apitest.Customer {
	customers := make([]*apitest.Customer, concurrentRequestCount)
	for index := range customers {
		customers[index] = studio.CreateCustomer()
	}
	return customers
}

func TestLastPackCreditPaysOneOfManyConcurrentOrders(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.IssuePack(customer, 1)

	statusCounts := racePayments(server, repeatCustomer(customer))

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 11}, statusCounts)
}

func TestAccountCreditPaysOneOfManyConcurrentOrders(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.AddCredit(customer, 1500)

	statusCounts := racePayments(server, repeatCustomer(customer), applyCredit)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 11}, statusCounts)
}

func TestVoucherPaysForOneOfManyConcurrentUsers(t *testing.T) {
	t.Parallel()
	server, studio, _ := startStudio(t)
	voucher := studio.IssueVoucher(9000)

	statusCounts := racePayments(server, createCustomers(studio), useVoucher(voucher))

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 11}, statusCounts)
}

func TestConcurrentPaymentsGetConsecutiveReceiptNumbers(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)

	racePayments(server, createCustomers(studio), customer.NewCard(fakegateway.ApprovedVisa))

	var receiptNumbers []int64
	for _, receipt := range apitest.Get[api.OrderList](studio, "/staff/orders").Items {
		receiptNumbers = append(receiptNumbers, *receipt.ReceiptNo)
	}
	assert.ElementsMatch(t, []int64{1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12}, receiptNumbers)
}

func TestPaySentManyTimesAtOnceChargesOnce(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.AddCredit(customer, 400)
	orderID := holdSession(customer)
	body := customer.PreparePayment(orderID, applyCredit, customer.NewCard(fakegateway.ApprovedVisa))

	statusCounts := raceOnTwoInstances(server, repeatCustomer(customer), func(client *apitest.Client, _ int) *apitest.Response {
		return client.SendPayment(orderID, body)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 12}, statusCounts)
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1100}}, server.ListIntents(orderID))
	assert.Len(t, listLedgerEntries(customer), 2, "the top-up and one debit")
}

func TestApproveSentManyTimesAtOnceTakesCreditOnce(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	studio.AddCredit(customer, 4400)
	request := studio.CreateChargeRequest(customer)

	statusCounts := raceOnTwoInstances(server, repeatCustomer(customer), func(client *apitest.Client, _ int) *apitest.Response {
		return client.Post(getChargeRequestPath(request)+"/approve", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 12}, statusCounts)
	assert.Equal(t, apitest.GBP(2400), customer.GetWallet().CreditBalance)
}

func TestConcurrentTopUpsAreAllCounted(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	apitest.SendConcurrently(concurrentRequestCount, func(int) *apitest.Response { return sendLedgerEntry(customer, "credit", 100) })

	assert.Equal(t, apitest.GBP(1200), customer.GetWallet().CreditBalance)
}

func TestConcurrentVoucherGuessesCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	customers := slices.Repeat([]*apitest.Customer{customer}, 40)

	statusCounts := raceOnTwoInstances(server, customers, func(client *apitest.Client, _ int) *apitest.Response {
		return client.Post("/wallet/vouchers", JSON{"code": "WRONG"})
	})

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 10, http.StatusTooManyRequests: 30}, statusCounts)
}
