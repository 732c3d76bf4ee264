package bookings_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"passfold/server/test/apitest"
)

func startCountedStudio(t *testing.T) (*apitest.Business, *apitest.StatementCounter) {
	t.Helper()
	counter := new(apitest.StatementCounter)
	return apitest.NewServer(t, counter.Attach).CreateBusiness(), counter
}

func TestScheduleTakesTwoStatementsAfterAuthorization(t *testing.T) {
	t.Parallel()
	studio, counter := startCountedStudio(t)
	customer := studio.CreateCustomer()
	customer.BookSession(studio.CreateSession().ID)
	customer.JoinWaitlist(createFullSession(studio, 1).ID, 1)

	statementCount := counter.CountDuring(func() { customer.Get("/sessions?date=2027-03-03").RequireStatus(http.StatusOK) })

	assert.EqualValues(t, 1+2, statementCount)
}

func TestHoldTakesSixStatementsAfterAuthorization(t *testing.T) {
	t.Parallel()
	studio, counter := startCountedStudio(t)
	session, customer := studio.CreateSession(), studio.CreateCustomer()

	statementCount := counter.CountDuring(func() { customer.CreateHold(session.ID) })

	assert.EqualValues(t, 1+6, statementCount)
}

func TestStatementCountOfListsDoesNotGrowWithTheirRows(t *testing.T) {
	t.Parallel()
	studio, counter := startCountedStudio(t)
	customer := studio.CreateCustomer()
	addRows := func() {
		session := studio.CreateSession(JSON{"waiverIds": []uuid.UUID{studio.CreateWaiver().ID}})
		customer.CancelBooking(customer.BookSession(session.ID).ID)
		customer.BookSession(session.ID, studio.CreateCustomer().ToGuest())
		customer.JoinWaitlist(createFullSession(studio, 1).ID, 1)
	}
	countStatements := func() map[string]int64 {
		countsByPath := map[string]int64{}
		for _, path := range []string{"/bookings", "/bookings?period=past", "/upcoming-bookings", "/waitlist", "/companions"} {
			countsByPath[path] = counter.CountDuring(func() { customer.Get(path).RequireStatus(http.StatusOK) })
		}
		return countsByPath
	}
	addRows()
	expected := countStatements()

	addRows()

	assert.Equal(t, expected, countStatements())
}
