package apitest

import (
	"net/http"
	"path"

	"github.com/google/uuid"

	"passfold/server/api"
)

// TryCreateHold is CreateHold for a request that the server may refuse.
func (c *Customer) TryCreateHold(sessionID uuid.UUID, companions ...api.Companion) *Response {
	c.T.Helper()
	body := api.CreateBookingRequest{SessionID: sessionID}
	if len(companions) > 0 {
		body.Companions = &companions
	}
	return c.Post("/bookings", body)
}

// CreateHold returns a new booking with status pending_payment.
func (c *Customer) CreateHold(sessionID uuid.UUID, companions ...api.Companion) api.Booking {
	c.T.Helper()
	return Decode[api.Booking](c.TryCreateHold(sessionID, companions...), http.StatusCreated)
}

// BookSession creates a hold, pays it as PayOrder does, and returns the confirmed booking.
func (c *Customer) BookSession(sessionID uuid.UUID, companions ...api.Companion) api.Booking {
	c.T.Helper()
	hold := c.CreateHold(sessionID, companions...)
	c.PayOrder(*hold.OrderID)
	return c.GetBooking(hold.ID)
}

// ReleaseHold ends a hold.
func (c *Customer) ReleaseHold(bookingID uuid.UUID) api.Booking {
	c.T.Helper()
	return Decode[api.Booking](c.Post("/bookings/"+bookingID.String()+"/release", nil), http.StatusOK)
}

// GetBooking returns a booking as the customer sees it.
func (c *Customer) GetBooking(bookingID uuid.UUID) api.Booking {
	c.T.Helper()
	return Get[api.Booking](c, "/bookings/"+bookingID.String())
}

// TryCancelBooking is CancelBooking for a request that the server may refuse.
func (c *Customer) TryCancelBooking(bookingID uuid.UUID, isRefundExpected bool) *Response {
	c.T.Helper()
	return c.Post("/bookings/"+bookingID.String()+"/cancel", JSON{"isRefundExpected": isRefundExpected})
}

// CancelBooking cancels the customer's booking on either side of the cutoff.
func (c *Customer) CancelBooking(bookingID uuid.UUID) api.Booking {
	c.T.Helper()
	return Decode[api.Booking](c.TryCancelBooking(bookingID, false), http.StatusOK)
}

// LeaveBooking takes the customer out of another user's party.
func (c *Customer) LeaveBooking(bookingID uuid.UUID) api.Booking {
	c.T.Helper()
	return Decode[api.Booking](c.Post("/bookings/"+bookingID.String()+"/leave", nil), http.StatusOK)
}

// ToGuest returns the customer as a companion named "Sam Reed" whom the booker pays for.
func (c *Customer) ToGuest() api.Companion {
	return api.Companion{Name: "Sam Reed", Email: &c.User.Email}
}

// ToSelfPayingCompanion returns the customer as a companion named "Jo Park" who gets a payment link.
func (c *Customer) ToSelfPayingCompanion() api.Companion {
	return api.Companion{Name: "Jo Park", Email: &c.User.Email, PaysOwn: true}
}

// GetPaymentLinkPath returns the API path of an awaiting companion's payment link.
func GetPaymentLinkPath(companion api.Participant) string {
	return "/payment-links/" + path.Base(*companion.PaymentURL)
}

// AcceptPaymentLink accepts a companion's link, and returns the booking with the caller's order.
func (c *Client) AcceptPaymentLink(companion api.Participant) api.Booking {
	c.T.Helper()
	return Decode[api.Booking](c.Post(GetPaymentLinkPath(companion)+"/accept", nil), http.StatusOK)
}

// TryJoinWaitlist is JoinWaitlist for a request that the server may refuse.
func (c *Customer) TryJoinWaitlist(sessionID uuid.UUID, partySize int) *Response {
	c.T.Helper()
	return c.Post("/waitlist", JSON{"sessionId": sessionID, "partySize": partySize})
}

// JoinWaitlist returns a new entry with status waiting.
func (c *Customer) JoinWaitlist(sessionID uuid.UUID, partySize int) api.WaitlistEntry {
	c.T.Helper()
	return Decode[api.WaitlistEntry](c.TryJoinWaitlist(sessionID, partySize), http.StatusCreated)
}

// GetWaitlistEntry returns one of the customer's entries.
func (c *Customer) GetWaitlistEntry(entryID uuid.UUID) api.WaitlistEntry {
	c.T.Helper()
	return Get[api.WaitlistEntry](c, "/waitlist/"+entryID.String())
}
