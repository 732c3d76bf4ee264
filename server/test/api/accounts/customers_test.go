package accounts_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// addCustomer adds a customer named "A. Lovelace" as staff.
func addCustomer(studio *apitest.Business, email string) api.Customer {
	response := studio.Post("/staff/customers", JSON{"email": email, "name": "A. Lovelace"})
	return apitest.Decode[api.Customer](response, http.StatusCreated)
}

func listCustomers(studio *apitest.Business) []api.Customer {
	return apitest.Get[api.CustomerList](studio, "/staff/customers").Items
}

func signInWithProfile(server *apitest.Server) *apitest.User {
	user := server.SignIn(userEmail)
	updateAccount(user, JSON{"name": "Ada King", "phone": "07700 900123"})
	return user
}

func TestCustomerAddedBeforeFirstSignInFindsBusinessInList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	addCustomer(server.CreateBusiness(), " Ada@Example.com ")

	assert.Equal(t, []string{"Northside Studio"}, listBusinessNames(server.SignIn(userEmail), "/businesses"))
}

func TestCreditIssuedBeforeFirstSignInIsInWallet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()

	studio.AddCredit(&apitest.Customer{CustomerID: addCustomer(studio, userEmail).CustomerID}, 500)

	assert.Equal(t, apitest.GBP(500), server.SignIn(userEmail).WithBusiness(studio).GetWallet().CreditBalance)
}

func TestAddingExistingCustomerUpdatesThatCustomer(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	existing := addCustomer(studio, userEmail)

	response := studio.Post("/staff/customers", JSON{"email": userEmail, "name": "Ada", "memberTier": "Gold"})

	actual := apitest.Decode[api.Customer](response, http.StatusOK)
	assert.Equal(t, existing.CustomerID, actual.CustomerID)
	assert.Equal(t, new("Gold"), actual.MemberTier)
}

func TestStaffSeeOnlyEnteredNameBeforeUserLinks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signInWithProfile(server)

	actual := addCustomer(server.CreateBusiness(), userEmail)

	assert.Equal(t, "A. Lovelace", actual.Name)
	assert.Nil(t, actual.Phone)
}

func TestStaffSeeProfileAfterUserLinks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	addCustomer(studio, userEmail)

	signInWithProfile(server).Post(formatLinkPath(studio.ID), nil).RequireStatus(http.StatusOK)

	actual := listCustomers(studio)[0]
	assert.Equal(t, "Ada King", actual.Name)
	assert.Equal(t, new("07700 900123"), actual.Phone)
}

func TestStaffSeeProfileAfterUserBooks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	addCustomer(studio, userEmail)
	customer := &apitest.Customer{Client: signInWithProfile(server).WithBusiness(studio), Business: studio}

	bookSessionStartingIn(customer, 48*time.Hour)

	assert.Equal(t, "Ada King", listCustomers(studio)[0].Name)
}

func TestStaffCannotRestoreBusinessThatUserRemoved(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	unlinkCustomer(customer)

	studio.Post("/staff/customers", JSON{"email": customer.User.Email, "name": "Ada"}).RequireStatus(http.StatusOK)

	assert.Empty(t, listBusinessNames(customer.User, "/businesses"))
}

func TestCustomerListFiltersByEmailIgnoringCase(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	expected := addCustomer(studio, userEmail)
	addCustomer(studio, "grace@example.com")

	actual := apitest.Get[api.CustomerList](studio, "/staff/customers?email=ADA@example.com")

	assert.Equal(t, []api.Customer{expected}, actual.Items)
}

func TestPagesListRowsWithEqualTimesOnceNewestFirst(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	var customers []api.Customer
	for index := range 4 {
		customers = append(customers, addCustomer(studio, fmt.Sprintf("user%d@example.com", index)))
	}

	firstPage := apitest.Get[api.CustomerList](studio, "/staff/customers?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apitest.Get[api.CustomerList](studio, "/staff/customers?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Customer{customers[3], customers[2]}, firstPage.Items)
	assert.Equal(t, api.CustomerList{Items: []api.Customer{customers[1], customers[0]}}, lastPage)
}
