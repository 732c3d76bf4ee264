package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"passfold/server/api"
)

// NewSessionBody returns a request for a class at 15.00 GBP with a capacity of 10, parties of up to 4 and
// a cutoff of 24 hours, after applying overrides. It starts in 48 hours and lasts one hour.
func (b *Business) NewSessionBody(overrides ...JSON) JSON {
	body := MergeJSON(JSON{
		"category":          "class",
		"title":             "Reformer Pilates",
		"resourceName":      "Studio 2",
		"startsAt":          b.Server.Clock.Now().Add(48 * time.Hour),
		"capacity":          10,
		"price":             GBP(1500),
		"maxPartySize":      4,
		"cancelCutoffHours": 24,
	}, overrides...)
	if startsAt, ok := body["startsAt"].(time.Time); ok && body["endsAt"] == nil {
		body["endsAt"] = startsAt.Add(time.Hour)
	}
	return body
}

// CreateSession publishes the session of NewSessionBody.
func (b *Business) CreateSession(overrides ...JSON) api.Session {
	b.T.Helper()
	return Decode[api.Session](b.Post("/staff/sessions", b.NewSessionBody(overrides...)), http.StatusCreated)
}

// CreateSessionWithWaiver publishes a new waiver and a session that requires it.
func (b *Business) CreateSessionWithWaiver() (api.Session, api.Waiver) {
	b.T.Helper()
	waiver := b.CreateWaiver()
	return b.CreateSession(JSON{"waiverIds": []uuid.UUID{waiver.ID}}), waiver
}

// GetSession returns a session as staff see it.
func (b *Business) GetSession(sessionID uuid.UUID) api.Session {
	b.T.Helper()
	return Get[api.Session](b, "/staff/sessions/"+sessionID.String())
}

// UpdateSession changes the given fields of a session.
func (b *Business) UpdateSession(sessionID uuid.UUID, changes JSON) api.Session {
	b.T.Helper()
	return Decode[api.Session](b.Patch("/staff/sessions/"+sessionID.String(), changes), http.StatusOK)
}

// CancelSession cancels a session and all its bookings.
func (b *Business) CancelSession(sessionID uuid.UUID) api.Session {
	b.T.Helper()
	return Decode[api.Session](b.Post("/staff/sessions/"+sessionID.String()+"/cancel", nil), http.StatusOK)
}

// GetSession returns a session as the customer sees it.
func (c *Customer) GetSession(sessionID uuid.UUID) api.Session {
	c.T.Helper()
	return Get[api.Session](c, "/sessions/"+sessionID.String())
}
