package sequences_test

import (
	"net/http"
	"time"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

const maxBookableSessionCount = 4

func (s *sequence) pickTimes() JSON {
	startsAt := s.studio.Server.Clock.Now().Add(pick(s, 25*time.Minute, 4*time.Hour, 30*time.Hour, 50*time.Hour, 80*time.Hour))
	return JSON{"startsAt": startsAt, "endsAt": startsAt.Add(time.Hour)}
}

func (s *sequence) pickCard(customer *apitest.Customer) JSON {
	return customer.NewCard(pick(s,
		fakegateway.ApprovedVisa, fakegateway.ApprovedVisa, fakegateway.ApprovedVisa,
		fakegateway.DeclinedCard, fakegateway.ChallengeCard, fakegateway.TimeoutCard,
	))
}

func (s *sequence) prepareSessionCreation() request {
	if len(s.listBookableSessionIDs()) >= maxBookableSessionCount {
		return nil
	}
	return preparePost(s.studio.Client, "/staff/sessions", s.studio.NewSessionBody(s.pickTimes(), JSON{
		"capacity":    pick(s, 3, 4),
		"memberPrice": apitest.GBP(1000),
		"pricingUnit": pick(s, "participant", "participant", "booking"),
	}))
}

func (s *sequence) prepareSessionUpdate(sessionID string) request {
	changes := pick(s,
		s.pickTimes(),
		JSON{"capacity": pick(s, 2, 5)},
		JSON{"price": apitest.GBP(pick[int64](s, 0, 2000))},
		JSON{"pricingUnit": pick(s, "participant", "booking")},
	)
	return func() *apitest.Response { return s.studio.Patch("/staff/sessions/"+sessionID, changes) }
}

func (s *sequence) prepareHold(sessionID string) request {
	partyIndexes := s.random.Perm(customerCount)[:pick(s, 1, 2, 3)]
	companions := []api.Companion{}
	for _, index := range partyIndexes[1:] {
		companions = append(companions, pick(s, s.customers[index].ToGuest(), s.customers[index].ToSelfPayingCompanion()))
	}
	return preparePost(s.customers[partyIndexes[0]].Client, "/bookings", JSON{"sessionId": sessionID, "companions": companions})
}

func (s *sequence) prepareReschedule(booking *target) request {
	return withSession(func(_ *sequence, sessionID string) request {
		return preparePost(booking.customer.Client, "/bookings/"+booking.ID+"/reschedule", JSON{"sessionId": sessionID})
	})(s)
}

// preparePayment also pays an order whose quote is refused, which the server must refuse too.
func (s *sequence) preparePayment(order *target) request {
	customer, options := order.customer, JSON{"applyCredit": pick(s, true, false, false)}
	if held := pick(s, customer.GetWallet().Entitlements...); held.Code != nil && held.Status == api.EntitlementStatusActive {
		options["voucherCode"] = *held.Code
	}
	quoteHash := "refused"
	if response := customer.Post("/orders/"+order.ID+"/quote", options); response.Status == http.StatusOK {
		quoteHash = apitest.Decode[api.Quote](response, http.StatusOK).QuoteHash
	}
	body := apitest.MergeJSON(options, s.pickCard(customer), JSON{"quoteHash": quoteHash, "saveCard": pick(s, true, false)})
	return preparePost(customer.Client, "/orders/"+order.ID+"/pay", body)
}

func (s *sequence) prepareChallengeAnswer(challenge *target) request {
	browser := s.studio.Server.Anonymous.WithHeader("Content-Type", "application/x-www-form-urlencoded")
	return preparePost(browser, challenge.ID, []byte(pick(s, "result=approve", "result=fail")))
}

func (s *sequence) prepareChargeRequest() request {
	customer, fields := pick(s, s.customers...), JSON{"amount": apitest.GBP(700), "method": pick(s, "card", "credit")}
	return func() *apitest.Response { return s.studio.TryCreateChargeRequest(customer, fields) }
}

func (s *sequence) prepareChargeApproval(charge *target) request {
	return preparePost(charge.customer.Client, "/charge-requests/"+charge.ID+"/approve", s.pickCard(charge.customer))
}

// prepareAccountDeletion replaces the deleted customer with a new one.
func (s *sequence) prepareAccountDeletion() request {
	index := s.random.IntN(customerCount)
	deleted := s.customers[index]
	s.customers[index] = s.createCustomer()
	return func() *apitest.Response { return deleted.Delete("/account") }
}
