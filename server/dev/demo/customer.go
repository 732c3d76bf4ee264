package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"passfold/server/api"
)

// customer is a signed-in user at one business.
type customer struct {
	client
	business   *demoBusiness
	customerID uuid.UUID
}

// signInCustomer names the user and links them to the business. A repeat adds only a token.
func (b *demoBusiness) signInCustomer(login Login) customer {
	user := client{seeder: b.staff.seeder, businessID: b.ID.String()}
	user.bearerToken = post[api.AuthSession](user, "/dev/sign-in", object{"email": login.Email}).Token
	sendJSON[api.User](user, http.MethodPatch, "/account", object{"name": login.Name})
	created := post[api.Customer](b.staff, "/staff/customers", object{"email": login.Email, "name": login.Name})
	return customer{client: user, business: b, customerID: created.CustomerID}
}

// signInMember is signInCustomer with a membership that lasts a year.
func (b *demoBusiness) signInMember(login Login, membershipName string) customer {
	member := b.signInCustomer(login)
	post[api.Customer](b.staff, "/staff/customers", object{"email": login.Email, "name": login.Name, "memberTier": "Member"})
	member.issueEntitlement(object{
		"type": "membership", "name": membershipName, "coversCompanions": true, "validTo": member.getDay(335),
	})
	return member
}

func (c customer) issueEntitlement(body object) {
	c.postAsStaff("/staff/entitlements", body)
}

func (c customer) addCredit(amount int, reason string) {
	c.postAsStaff("/staff/ledger-entries", object{"kind": "credit", "delta": amount, "reason": reason})
}

// createChargeRequest asks for amount in GBP from the customer's credit, and returns the request's id.
func (c customer) createChargeRequest(amount int, reason string) uuid.UUID {
	return c.postAsStaff("/staff/charge-requests", object{
		"amount":    object{"amount": amount, "currency": "GBP"},
		"reason":    reason,
		"method":    "credit",
		"expiresAt": c.clock.Now().AddDate(0, 0, 3),
	})
}

// postAsStaff creates a record for the customer, and returns its id.
func (c customer) postAsStaff(path string, body object) uuid.UUID {
	return post[struct{ ID uuid.UUID }](c.business.staff, path, mergeObjects(body, object{"customerId": c.customerID})).ID
}

func (c customer) signWaiver(answers object) {
	waiver := c.business.waiver
	post[api.WaiverSignature](c.client, "/waivers/"+waiver.ID.String()+"/sign",
		object{"version": waiver.Version, "answers": answers, "signaturePng": c.readDataFile("signature.png")})
}

func (c customer) buyProduct(name string) {
	c.payOrder(post[api.Order](c.client, "/products/"+c.business.productsByName[name].ID.String()+"/orders", nil).ID)
}

// bookSession holds and pays, and returns the booking's id.
func (c customer) bookSession(session api.Session, companions ...api.Companion) uuid.UUID {
	body := object{"sessionId": session.ID, "companions": append([]api.Companion{}, companions...)}
	hold := post[struct{ ID, OrderID uuid.UUID }](c.client, "/bookings", body)
	c.payOrder(hold.OrderID)
	return hold.ID
}

// attendSession moves the clock to book a past session a day ahead, and then to check in to it.
func (c customer) attendSession(session api.Session, companions ...api.Companion) {
	c.clock.SetTime(session.StartsAt.Add(-23 * time.Hour))
	bookingID := c.bookSession(session, companions...)
	c.clock.SetTime(session.StartsAt.Add(-8 * time.Minute))
	post[api.Booking](c.client, "/checkin", object{"bookingId": bookingID})
}

// payOrder uses the wallet first, and then an approving test card, which it saves.
func (c customer) payOrder(orderID uuid.UUID) {
	orderPath := "/orders/" + orderID.String()
	quote := post[api.Quote](c.client, orderPath+"/quote", object{"applyCredit": true})
	card := post[struct{ Token string }](c.client, "/dev/gateway/tokens",
		object{"number": "4242424242424242", "expMonth": 8, "expYear": c.now.Year() + 2, "cvc": "123"})
	post[api.Order](c.client, orderPath+"/pay",
		object{"applyCredit": true, "quoteHash": quote.QuoteHash, "cardToken": card.Token, "saveCard": true})
}
