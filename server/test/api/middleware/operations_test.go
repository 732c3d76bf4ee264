package middleware_test

import (
	"net/http"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

const (
	userEmail    = "ada@example.com"
	waiverAnswer = "Asthma"
)

// records is one customer with one record of every kind, for the tests that call every operation.
type records struct {
	server   *apitest.Server
	studio   *apitest.Business
	customer *apitest.Customer
	// idsByCollection maps the path segment before a path parameter to the parameter's value.
	idsByCollection map[string]string
	checkinCode     string
	voucherCode     string
}

// operationCall is a valid request for one operation of openapi.yaml, about the customer's records.
type operationCall struct {
	*openapi3.Operation
	method, path string
	body         any
}

func createRecords(t *testing.T) *records {
	t.Helper()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	customer := studio.CreateNamedCustomer("Ada Lovelace", userEmail)

	session := studio.CreateSession()
	hold := customer.CreateHold(session.ID, studio.CreateCustomer().ToSelfPayingCompanion())
	customer.PayOrder(*hold.OrderID, JSON{"saveCard": true})
	booking := customer.GetBooking(hold.ID)
	fullSession := studio.CreateSession(JSON{"capacity": 1, "maxPartySize": 1})
	studio.CreateCustomer().CreateHold(fullSession.ID)
	waiver := studio.CreateWaiver()
	customer.SignWaiver(waiver)
	studio.AddCredit(customer, 5000)

	return &records{
		server: server, studio: studio, customer: customer,
		checkinCode: *booking.CheckinCode,
		voucherCode: *studio.IssueVoucher(1000).Code,
		idsByCollection: map[string]string{
			"bookings":          booking.ID.String(),
			"businesses":        studio.ID.String(),
			"cards":             apitest.Get[api.SavedCardList](customer, "/cards").Items[0].ID.String(),
			"charge-requests":   studio.CreateChargeRequest(customer).ID.String(),
			"entitlements":      studio.IssuePack(customer, 5).ID.String(),
			"orders":            booking.OrderID.String(),
			"pay":               path.Base(*booking.Participants[1].PaymentURL),
			"payment-links":     path.Base(*booking.Participants[1].PaymentURL),
			"products":          studio.CreateProduct().ID.String(),
			"sessions":          session.ID.String(),
			"unbooked-sessions": studio.CreateSession().ID.String(),
			"waitlist":          customer.JoinWaitlist(fullSession.ID, 1).ID.String(),
			"waivers":           waiver.ID.String(),
		},
	}
}

// buildBodies returns a body that passes validation for each operation that takes one.
func (r *records) buildBodies() map[string]any {
	sessionID, customerID := r.idsByCollection["unbooked-sessions"], r.customer.CustomerID
	companions := []JSON{{"name": "Grace", "email": "grace@example.com", "paysOwn": false}}
	tomorrow := r.server.Clock.Now().Add(24 * time.Hour)
	return map[string]any{
		"sendAuthCode":            JSON{"email": userEmail},
		"verifyAuthCode":          JSON{"email": userEmail, "code": "0"},
		"updateAccount":           JSON{"name": "Ada King", "phone": "07700 900123"},
		"updateNotificationPrefs": api.NotificationPrefs{ReminderLeadHours: 2},
		"registerDevice":          JSON{"platform": "ios", "pushToken": "push-token"},
		"createBooking":           JSON{"sessionId": sessionID, "companions": companions},
		"cancelBooking":           JSON{"isRefundExpected": false},
		"leaveBooking":            JSON{"isRefundExpected": false},
		"rescheduleBooking":       JSON{"sessionId": sessionID},
		"quoteOrder":              JSON{"voucherCode": r.voucherCode, "applyCredit": true},
		"payOrder":                JSON{"quoteHash": "hash", "cardToken": "card-token"},
		"joinWaitlist":            JSON{"sessionId": sessionID, "partySize": 1},
		"claimWaitlistOffer":      JSON{"companions": companions},
		"addVoucher":              JSON{"code": r.voucherCode},
		"approveChargeRequest":    JSON{"cardToken": "card-token"},
		"checkIn":                 JSON{"bookingId": r.idsByCollection["bookings"]},
		"updateBusiness":          JSON{"name": "Studio", "timezone": "Europe/London", "offerHoldMin": 15},
		"uploadBusinessLogo":      r.studio.NewPNG(8, 8),
		"createSession":           r.studio.NewSessionBody(JSON{"memberPrice": apitest.GBP(1000)}),
		"updateSession":           r.studio.NewSessionBody(),
		"checkInByCode":           JSON{"code": r.checkinCode},
		"createCustomer":          JSON{"email": "grace@example.com", "name": "Grace", "memberTier": "Gold"},
		"createLedgerEntry":       JSON{"customerId": customerID, "kind": "points", "delta": 5, "reason": "Gift"},
		"createWaiver":            apitest.NewWaiverBody(),
		"reviseWaiver":            apitest.NewWaiverBody(),
		"signWaiver": JSON{
			"version": 1, "answers": JSON{"injuries": waiverAnswer}, "signaturePng": r.studio.NewPNG(8, 8),
		},
		"issueEntitlement": JSON{
			"customerId": customerID, "type": "pack", "name": "Pack", "coversCompanions": false,
			"creditsTotal": 5, "creditsLeft": 5, "categories": []string{"class"}, "validTo": tomorrow,
		},
		"createProduct": JSON{
			"type": "voucher", "name": "Gift", "price": apitest.GBP(2000), "valueLeft": apitest.GBP(2000), "validityDays": 30,
		},
		"createChargeRequest": JSON{
			"customerId": customerID, "amount": apitest.GBP(500), "reason": "Towel", "method": "card", "expiresAt": tomorrow,
		},
	}
}

// listCalls returns a call for each operation whose security schemes include all of schemes.
// It fails for an operation whose body or path parameter is unknown, so that none is missed.
func (r *records) listCalls(t *testing.T, schemes ...string) []operationCall {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	bodies := r.buildBodies()

	var calls []operationCall
	for _, pathTemplate := range spec.Paths.InMatchingOrder() {
		for _, method := range []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
			operation := spec.Paths.Value(pathTemplate).GetOperation(method)
			if operation == nil {
				continue
			}
			call := operationCall{operation, method, r.fillPath(t, pathTemplate), bodies[operation.OperationID]}
			require.Equal(t, call.RequestBody != nil, call.body != nil, "update buildBodies for %s", call.OperationID)
			if call.hasSchemes(schemes...) {
				calls = append(calls, call)
			}
		}
	}
	require.NotEmpty(t, calls)
	return calls
}

func (r *records) fillPath(t *testing.T, pathTemplate string) string {
	t.Helper()
	segments := strings.Split(pathTemplate, "/")
	for index, segment := range segments {
		if strings.HasPrefix(segment, "{") {
			require.Contains(t, r.idsByCollection, segments[index-1], "update createRecords for %s", pathTemplate)
			segments[index] = r.idsByCollection[segments[index-1]]
		}
	}
	return strings.Join(segments, "/")
}

// getOwner returns the client that is allowed to make call.
func (r *records) getOwner(call operationCall) *apitest.Client {
	if call.hasSchemes("staffKey") {
		return r.studio.Client
	}
	return r.customer.Client
}

func (c operationCall) hasSchemes(schemes ...string) bool {
	for _, scheme := range schemes {
		if len(*c.Security) == 0 || (*c.Security)[0][scheme] == nil {
			return false
		}
	}
	return true
}

func (c operationCall) sendAs(client *apitest.Client) *apitest.Response {
	return client.Send(c.method, c.path, c.body)
}
