package bookings_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// requestHoldsConcurrently has customerCount new customers book at once, through two API instances.
func requestHoldsConcurrently(studio *apitest.Business, sessionID uuid.UUID, customerCount int) []*apitest.Response {
	studio.T.Helper()
	instances := []*apitest.Instance{studio.Server.Instance, studio.Server.StartInstance()}
	customers := make([]*apitest.Customer, customerCount)
	for index := range customers {
		customers[index] = studio.CreateCustomer()
		customers[index].Client = customers[index].WithInstance(instances[index%len(instances)])
	}
	return apitest.SendConcurrently(customerCount, func(index int) *apitest.Response {
		return customers[index].TryCreateHold(sessionID)
	})
}

func TestExactly10Of200ConcurrentUsersGetACapacityOf10(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session := studio.CreateSession(JSON{"capacity": 10})

	responses := requestHoldsConcurrently(studio, session.ID, 200)

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 190}, apitest.CountStatuses(responses))
}

func TestExactlyOneOfConcurrentUsersGetsAPrivateHire(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	responses := requestHoldsConcurrently(studio, studio.CreateSession(privateCourt).ID, 8)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, apitest.CountStatuses(responses))
}

func TestUserWhoLosesTheRaceForTheLastCapacityGetsSessionFull(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)

	responses := requestHoldsConcurrently(studio, studio.CreateSession(JSON{"capacity": 1}).ID, 2)

	slices.SortFunc(responses, func(a, b *apitest.Response) int { return a.Status - b.Status })
	responses[0].RequireStatus(http.StatusCreated)
	responses[1].RequireError(http.StatusConflict, "session_full")
}

func TestConcurrentDuplicateHoldsCreateOneBooking(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return customer.TryCreateHold(session.ID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestConcurrentDuplicateClaimsReturnOneHold(t *testing.T) {
	t.Parallel()
	offered := createOffer(startStudio(t), 1)

	responses := apitest.SendConcurrently(2, func(int) *apitest.Response { return offered.tryClaimOffer(nil) })

	expected := apitest.Decode[api.Booking](responses[0], http.StatusCreated)
	assert.Equal(t, expected, apitest.Decode[api.Booking](responses[1], http.StatusCreated))
}

func TestRepeatedCancellationTakesEffectOnce(t *testing.T) {
	t.Parallel()
	studio := startStudio(t)
	session, customer := studio.CreateSession(JSON{"capacity": 2}), studio.CreateCustomer()
	pack := studio.IssuePack(customer, 5)
	booking := customer.BookSession(session.ID)
	studio.CreateCustomer().BookSession(session.ID)
	first, second := enqueueCustomer(studio, session.ID, 1), enqueueCustomer(studio, session.ID, 1)

	responses := apitest.SendConcurrently(2, func(int) *apitest.Response { return customer.TryCancelBooking(booking.ID, true) })
	responses = append(responses, customer.TryCancelBooking(booking.ID, true))

	assert.Equal(t, map[int]int{http.StatusOK: 3}, apitest.CountStatuses(responses))
	assert.Equal(t, 5, getCreditsLeft(customer, pack))
	assert.Equal(t, 1, studio.GetSession(session.ID).BookedCount)
	assert.Equal(t, []api.WaitlistStatus{"offered", "waiting"}, listEntryStatuses(first, second))
}

func TestConcurrentReschedulesInOppositeDirectionsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	const customerCount = 10
	studio := startStudio(t)
	sessionIDs := []uuid.UUID{studio.CreateSession().ID, studio.CreateSession().ID}
	customers, bookingIDs := make([]*apitest.Customer, customerCount), make([]uuid.UUID, customerCount)
	for index := range customerCount {
		customers[index] = studio.CreateCustomer()
		bookingIDs[index] = customers[index].BookSession(sessionIDs[index%2]).ID
	}

	responses := apitest.SendConcurrently(customerCount, func(index int) *apitest.Response {
		return tryRescheduleBooking(customers[index], bookingIDs[index], sessionIDs[(index+1)%2])
	})

	assert.Equal(t, map[int]int{http.StatusOK: customerCount}, apitest.CountStatuses(responses))
}

func TestUsersWhoAddEachOtherAsCompanionsAtOnceDoNotDeadlock(t *testing.T) {
	t.Parallel()
	const requestCount = 10
	studio := startStudio(t)
	friends, sessionIDs := []*apitest.Customer{studio.CreateCustomer(), studio.CreateCustomer()}, []uuid.UUID{}
	for range requestCount {
		sessionIDs = append(sessionIDs, studio.CreateSession().ID)
	}

	responses := apitest.SendConcurrently(requestCount, func(index int) *apitest.Response {
		return friends[index%2].TryCreateHold(sessionIDs[index], friends[(index+1)%2].ToGuest())
	})

	assert.Equal(t, map[int]int{http.StatusCreated: requestCount}, apitest.CountStatuses(responses))
}
