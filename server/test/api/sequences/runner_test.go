package sequences_test

import (
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"passfold/server/test/apitest"
)

type JSON = apitest.JSON

const customerCount = 6

// sequence is one business with few customers and small sessions, so that operations collide.
type sequence struct {
	t             *testing.T
	random        *rand.Rand
	db            *gorm.DB
	studio        *apitest.Business
	customers     []*apitest.Customer
	successCounts map[string]int
}

// target is a record to operate on, with the customer whom it belongs to.
type target struct {
	ID       string
	customer *apitest.Customer
}

func newSequence(t *testing.T, seed uint64) *sequence {
	server := apitest.NewServer(t)
	s := &sequence{
		t:             t,
		random:        rand.New(rand.NewPCG(seed, 0)),
		db:            server.App.DB.WithContext(t.Context()),
		studio:        server.CreateBusiness(),
		successCounts: map[string]int{},
	}
	for range customerCount {
		s.customers = append(s.customers, s.createCustomer())
	}
	s.studio.CreateProduct(JSON{"creditsTotal": 2, "price": apitest.GBP(2500)})
	return s
}

func (s *sequence) createCustomer() *apitest.Customer {
	customer := s.studio.CreateCustomer()
	validTo := s.studio.Server.Clock.Now().Add(72 * time.Hour)
	s.studio.AddCredit(customer, 2000)
	s.studio.IssuePack(customer, 2, JSON{"creditsTotal": 2, "coversCompanions": pick(s, true, false), "validTo": validTo})
	s.studio.IssueVoucher(2500, JSON{"customerId": customer.CustomerID})
	if pick(s, true, false) {
		s.studio.IssueMembership(customer)
	}
	return customer
}

// runBatch prepares batchSize random operations from the same state, and sends them at once.
func (s *sequence) runBatch(batchSize int) {
	s.advanceClock()
	var names []string
	var requests []request
	for len(requests) < batchSize {
		chosen := pick(s, weightedOperations...)
		if prepared := chosen.prepare(s); prepared != nil {
			names, requests = append(names, chosen.name), append(requests, prepared)
		}
	}
	responses := apitest.SendConcurrently(batchSize, func(index int) *apitest.Response { return requests[index]() })
	for index, response := range responses {
		s.t.Logf("%s: %d", names[index], response.Status)
		require.Less(s.t, response.Status, http.StatusInternalServerError, "%s returned %s", names[index], response.Body)
		if response.Status < http.StatusMultipleChoices {
			s.successCounts[names[index]]++
		}
	}
}

// advanceClock sometimes lets time pass, with the worker running or stopped.
func (s *sequence) advanceClock() {
	if s.random.IntN(12) > 0 {
		return
	}
	duration, isWorkerRunning := pick(s, time.Minute, 6*time.Minute, 16*time.Minute, 5*time.Hour), pick(s, true, false)
	s.t.Logf("advance the clock by %s, isWorkerRunning %t", duration, isWorkerRunning)
	s.studio.Server.Clock.Advance(duration)
	if isWorkerRunning {
		s.studio.Server.RunDueJobs()
	}
}

// requireMostOperationsSucceeded fails a sequence that proved little, because the server refused it.
func (s *sequence) requireMostOperationsSucceeded() {
	s.t.Logf("success counts: %v", s.successCounts)
	require.Greater(s.t, len(s.successCounts), len(operations)*2/3, "succeeded: %v", slices.Sorted(maps.Keys(s.successCounts)))
}

// pickTarget returns a random row of query, which selects id and user_id. The result is nil when no
// row belongs to a current customer.
func (s *sequence) pickTarget(query string) *target {
	var rows []struct {
		ID     string
		UserID uuid.UUID
	}
	require.NoError(s.t, s.db.Raw(query).Find(&rows).Error)
	var targets []*target
	for _, row := range rows {
		for _, customer := range s.customers {
			if customer.User.ID == row.UserID {
				targets = append(targets, &target{ID: row.ID, customer: customer})
			}
		}
	}
	return pick(s, targets...)
}

func (s *sequence) listBookableSessionIDs() []string {
	var sessionIDs []string
	query := s.db.Table("sessions").Where("status = 'open' AND starts_at > ?", s.studio.Server.Clock.Now()).Order("id")
	require.NoError(s.t, query.Pluck("id", &sessionIDs).Error)
	return sessionIDs
}

// pick returns a random one of values, or the zero value when there are none.
func pick[T any](s *sequence, values ...T) T {
	var value T
	if len(values) > 0 {
		value = values[s.random.IntN(len(values))]
	}
	return value
}
