package apitest

import (
	"context"
	"fmt"
	"net/http"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/auth"
	"passfold/server/internal/business"
)

var customerSequence atomic.Int64

// Business is a business and a client with its staff key.
type Business struct {
	*Client
	ID     uuid.UUID
	Server *Server
}

// User is a signed-in user and a client with their token.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
	Token string
}

// Customer is a user who is linked to a business, and a client with their token and X-Business-Id.
type Customer struct {
	*Client
	User       *User
	Business   *Business
	CustomerID uuid.UUID
}

// CreateBusiness creates "Northside Studio" in London with GBP, a check-in window of 30 minutes,
// offers that last 15 minutes and 10 points per check-in, after applying overrides.
func (s *Server) CreateBusiness(overrides ...func(*business.Business)) *Business {
	s.t.Helper()
	settings := business.Business{
		Name:             "Northside Studio",
		Town:             "London",
		Address:          "12 Canal Street",
		Timezone:         "Europe/London",
		Currency:         "GBP",
		CheckinWindowMin: 30,
		OfferHoldMin:     15,
		PointsPerCheckin: 10,
	}
	for _, override := range overrides {
		override(&settings)
	}
	credentials, err := business.Create(s.App.DB.WithContext(context.Background()), settings)
	require.NoError(s.t, err)
	return &Business{Client: s.Anonymous.WithBearerToken(credentials.APIKey), ID: credentials.BusinessID, Server: s}
}

// SignIn starts an auth session for email without sending a code. A new user has no name or links.
func (s *Server) SignIn(email string) *User {
	s.t.Helper()
	credentials, err := s.App.API.Auth.SignIn(context.Background(), email)
	require.NoError(s.t, err)
	return &User{
		Client: s.Anonymous.WithBearerToken(credentials.Token),
		ID:     credentials.User.ID,
		Email:  email,
		Token:  credentials.Token,
	}
}

// CreateCustomer signs in and links a new user named "Alex Morgan" with a unique email.
func (b *Business) CreateCustomer() *Customer {
	b.T.Helper()
	return b.CreateNamedCustomer("Alex Morgan", fmt.Sprintf("customer%d@example.com", customerSequence.Add(1)))
}

// CreateNamedCustomer signs in and links the user with the given email, and sets their name.
func (b *Business) CreateNamedCustomer(name, email string) *Customer {
	b.T.Helper()
	user := b.Server.SignIn(email)
	_, err := b.Server.App.API.Auth.UpdateProfile(context.Background(), user.ID, auth.ProfileChanges{Name: &name})
	require.NoError(b.T, err)
	return b.LinkUser(user)
}

// LinkUser makes a signed-in user a customer of the business.
func (b *Business) LinkUser(user *User) *Customer {
	b.T.Helper()
	application := b.Server.App
	scope, err := business.Link(application.DB.WithContext(context.Background()), b.ID, user.ID, application.Clock.Now())
	require.NoError(b.T, err)
	return &Customer{Client: user.WithBusiness(b), User: user, Business: b, CustomerID: scope.CustomerID}
}

// WithBusiness returns a copy of the client that sends the business's id as X-Business-Id.
func (c *Client) WithBusiness(active *Business) *Client {
	return c.WithHeader("X-Business-Id", active.ID.String())
}

// RegisterDevice registers a new iOS push token for the client's user, and returns it.
func (c *Client) RegisterDevice() string {
	c.T.Helper()
	pushToken := uuid.NewString()
	c.Post("/devices", JSON{"platform": "ios", "pushToken": pushToken}).RequireStatus(http.StatusNoContent)
	return pushToken
}

// DeleteAccount deletes the account of the client's user.
func (c *Client) DeleteAccount() {
	c.T.Helper()
	c.Delete("/account").RequireStatus(http.StatusNoContent)
}

// UploadLogo sends content as the business's logo.
func (b *Business) UploadLogo(content []byte) *Response {
	b.T.Helper()
	return b.WithHeader("Content-Type", "image/png").Put("/staff/business/logo", content)
}
