package accounts_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/test/apitest"
)

func createNamedBusiness(server *apitest.Server, name, town string) *apitest.Business {
	return server.CreateBusiness(func(settings *business.Business) { settings.Name, settings.Town = name, town })
}

func formatLinkPath(businessID uuid.UUID) string {
	return "/businesses/" + businessID.String() + "/link"
}

func unlinkCustomer(customer *apitest.Customer) {
	customer.Delete(formatLinkPath(customer.Business.ID)).RequireStatus(http.StatusNoContent)
}

func bookSessionStartingIn(customer *apitest.Customer, delay time.Duration) api.Booking {
	return customer.BookSession(customer.Business.CreateSession(JSON{"startsAt": apitest.StartTime.Add(delay)}).ID)
}

func listBusinessNames(user *apitest.User, path string) []string {
	var names []string
	for _, item := range apitest.Get[api.BusinessList](user, path).Items {
		names = append(names, item.Name)
	}
	return names
}

func TestSearchMatchesNameOrTownIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createNamedBusiness(server, "Zoë’s Café & Spa", "Łódź")
	createNamedBusiness(server, "Padel Club", "Gießen")
	createNamedBusiness(server, "渋谷ヨガ", "Tokyo")
	user := server.SignIn(userEmail)

	for query, expected := range map[string][]string{
		"zoes cafe":     {"Zoë’s Café & Spa"},
		"  ZOE'S ":      {"Zoë’s Café & Spa"},
		"lodz":          {"Zoë’s Café & Spa"},
		"pádel":         {"Padel Club"},
		"giessen padel": {"Padel Club"},
		"ヨガ":            {"渋谷ヨガ"},
		"padel tokyo":   nil,
		"%":             nil,
	} {
		assert.Equal(t, expected, listBusinessNames(user, "/businesses?q="+url.QueryEscape(query)), "q=%s", query)
	}
}

func TestEmptySearchListsAllBusinessesAndMarksLinkedOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	customer := createNamedBusiness(server, "Spa", "Bath").CreateCustomer()
	createNamedBusiness(server, "Gym", "Bath")

	items := apitest.Get[api.BusinessList](customer, "/businesses?q=").Items

	require.Len(t, items, 2)
	assert.Equal(t, []*bool{new(false), new(true)}, []*bool{items[0].IsLinked, items[1].IsLinked})
}

func TestLinkingTwiceListsBusinessOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	spa := createNamedBusiness(server, "Spa", "Bath")
	createNamedBusiness(server, "Gym", "Bath")
	user := server.SignIn(userEmail)

	user.Post(formatLinkPath(spa.ID), nil).RequireStatus(http.StatusOK)
	user.Post(formatLinkPath(spa.ID), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Spa"}, listBusinessNames(user, "/businesses"))
}

func TestLinkingUnknownBusinessIsNotFound(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	user.Post(formatLinkPath(uuid.New()), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestUnlinkHidesBusiness(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()

	unlinkCustomer(customer)

	assert.Empty(t, listBusinessNames(customer.User, "/businesses"))
	customer.Get("/wallet").RequireError(http.StatusForbidden, "forbidden")
}

func TestBusinessRouteWithoutBusinessIDNamesHeader(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	user.Get("/wallet").RequireInvalidFields("X-Business-Id")
}

func TestRelinkingRestoresWallet(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	studio.AddCredit(customer, 500)
	unlinkCustomer(customer)

	customer.Post(formatLinkPath(studio.ID), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, apitest.GBP(500), customer.GetWallet().CreditBalance)
}

func TestUnlinkWithUpcomingBookingIsRefused(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	customer := studio.CreateCustomer()
	bookSessionStartingIn(customer, 48*time.Hour)

	customer.Delete(formatLinkPath(studio.ID)).RequireError(http.StatusConflict, "invalid_state")
}

func TestBusinessListShowsSoonestBookingOfEachBusiness(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	customer := createNamedBusiness(server, "Gym", "Bath").CreateCustomer()
	createNamedBusiness(server, "Spa", "Bath").LinkUser(customer.User)
	bookSessionStartingIn(customer, 72*time.Hour)
	soonest := bookSessionStartingIn(customer, 48*time.Hour)

	items := apitest.Get[api.BusinessList](customer, "/businesses").Items

	require.NotNil(t, items[0].NextBooking)
	assert.Equal(t, soonest.ID, items[0].NextBooking.ID)
	assert.Nil(t, items[1].NextBooking)
}
