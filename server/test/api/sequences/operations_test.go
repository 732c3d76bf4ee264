package sequences_test

import (
	"fmt"
	"slices"

	"passfold/server/test/apitest"
)

// request sends one prepared request. It draws no random value, so it can run on any goroutine.
type request func() *apitest.Response

// preparer returns a request that suits the current state, or nil when there is none.
type preparer func(s *sequence) request

type operation struct {
	name    string
	weight  int
	prepare preparer
}

// Each query has an order that depends only on the seed.
const (
	selectParticipations = `SELECT booking_id AS id, user_id FROM participants JOIN bookings ON bookings.id = booking_id
		WHERE cancellation_reason IS NULL AND `
	holds             = selectParticipations + "party_index = 0 AND status = 'pending_payment' ORDER BY participants.id"
	confirmedBookings = selectParticipations + "party_index = 0 AND status = 'confirmed' ORDER BY participants.id"
	companionBookings = selectParticipations + "party_index > 0 AND status = 'confirmed' ORDER BY participants.id"
	openPaymentLinks  = `SELECT payment_token AS id, user_id FROM participants
		WHERE payment_token IS NOT NULL AND order_id IS NULL AND cancellation_reason IS NULL ORDER BY participants.id`
	pendingOrders  = "SELECT id, user_id FROM orders WHERE status = 'pending' AND charge_request_id IS NULL ORDER BY id"
	openChallenges = `SELECT challenge_url AS id, user_id FROM payment_attempts JOIN orders ON orders.id = order_id
		WHERE payment_attempts.status = 'requires_challenge' ORDER BY payment_attempts.id`
	activeEntries         = "SELECT id, user_id FROM waitlist_entries WHERE status IN ('waiting', 'offered') ORDER BY id"
	offers                = "SELECT id, user_id FROM waitlist_entries WHERE status = 'offered' ORDER BY id"
	pendingChargeRequests = "SELECT id, user_id FROM charge_requests WHERE status = 'pending' ORDER BY id"
	productsForEachUser   = "SELECT products.id, users.id AS user_id FROM products, users ORDER BY products.id, users.id"
)

var operations = []operation{
	{"publish session", 6, (*sequence).prepareSessionCreation},
	{"update session", 3, withSession((*sequence).prepareSessionUpdate)},
	{"cancel session", 1, withSession(func(s *sequence, sessionID string) request {
		return preparePost(s.studio.Client, "/staff/sessions/"+sessionID+"/cancel", nil)
	})},

	{"hold", 14, withSession((*sequence).prepareHold)},
	{"release", 2, postToTarget(holds, "/bookings/%s/release", nil)},
	{"pay", 20, withTarget(pendingOrders, (*sequence).preparePayment)},
	{"answer challenge", 4, withTarget(openChallenges, (*sequence).prepareChallengeAnswer)},
	{"accept payment link", 10, postToTarget(openPaymentLinks, "/payment-links/%s/accept", nil)},
	{"reschedule", 6, withTarget(confirmedBookings, (*sequence).prepareReschedule)},
	{"cancel", 3, postToTarget(confirmedBookings, "/bookings/%s/cancel", JSON{"isRefundExpected": false})},
	{"leave party", 3, postToTarget(companionBookings, "/bookings/%s/leave", nil)},
	{"cancel as staff", 1, withTarget(confirmedBookings, func(s *sequence, booking *target) request {
		return preparePost(s.studio.Client, "/staff/bookings/"+booking.ID+"/cancel", nil)
	})},
	{"check in", 2, withTarget(confirmedBookings, func(_ *sequence, booking *target) request {
		return preparePost(booking.customer.Client, "/checkin", JSON{"bookingId": booking.ID})
	})},

	{"join waitlist", 8, withSession(func(s *sequence, sessionID string) request {
		return preparePost(pick(s, s.customers...).Client, "/waitlist", JSON{"sessionId": sessionID, "partySize": pick(s, 1, 2, 3)})
	})},
	{"claim", 5, postToTarget(offers, "/waitlist/%s/claim", nil)},
	{"leave waitlist", 1, withTarget(activeEntries, func(_ *sequence, entry *target) request {
		return func() *apitest.Response { return entry.customer.Delete("/waitlist/" + entry.ID) }
	})},

	{"order product", 1, postToTarget(productsForEachUser, "/products/%s/orders", nil)},
	{"request charge", 2, (*sequence).prepareChargeRequest},
	{"approve charge", 4, withTarget(pendingChargeRequests, (*sequence).prepareChargeApproval)},
	{"decline charge", 1, postToTarget(pendingChargeRequests, "/charge-requests/%s/decline", nil)},
	{"delete account", 1, (*sequence).prepareAccountDeletion},
}

// weightedOperations has each operation as many times as its weight.
var weightedOperations = func() []operation {
	var weighted []operation
	for _, candidate := range operations {
		weighted = append(weighted, slices.Repeat([]operation{candidate}, candidate.weight)...)
	}
	return weighted
}()

func withSession(prepare func(s *sequence, sessionID string) request) preparer {
	return func(s *sequence) request {
		if sessionID := pick(s, s.listBookableSessionIDs()...); sessionID != "" {
			return prepare(s, sessionID)
		}
		return nil
	}
}

func withTarget(query string, prepare func(s *sequence, chosen *target) request) preparer {
	return func(s *sequence) request {
		if chosen := s.pickTarget(query); chosen != nil {
			return prepare(s, chosen)
		}
		return nil
	}
}

func postToTarget(query, pathFormat string, body any) preparer {
	return withTarget(query, func(_ *sequence, chosen *target) request {
		return preparePost(chosen.customer.Client, fmt.Sprintf(pathFormat, chosen.ID), body)
	})
}

func preparePost(client *apitest.Client, path string, body any) request {
	return func() *apitest.Response { return client.Post(path, body) }
}
