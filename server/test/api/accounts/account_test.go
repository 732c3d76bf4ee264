package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
	"passfold/server/test/apitest"
)

func updateAccount(user *apitest.User, changes JSON) api.User {
	return apitest.Decode[api.User](user.Patch("/account", changes), http.StatusOK)
}

func TestTokenLastsNinetyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(userEmail)

	server.AdvanceClock(90*24*time.Hour - time.Second)
	user.Get("/account").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	user.Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(userEmail)

	instance := server.StartInstance(func(dependencies *app.Dependencies, _ *httpapi.Options) {
		dependencies.TokenSecret = []byte("another secret")
	})

	user.WithInstance(instance).Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesToken(t *testing.T) {
	t.Parallel()
	customer := apitest.NewServer(t).CreateBusiness().CreateCustomer()

	customer.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	customer.Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
	customer.Get("/wallet").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutKeepsUsersOtherTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn(userEmail), server.SignIn(userEmail)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/account").RequireStatus(http.StatusOK)
}

func TestProfileUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)
	updateAccount(user, JSON{"name": "Ada Lovelace"})
	updateAccount(user, JSON{"phone": "+44 (0)20 7946-0000"})

	updateAccount(user, JSON{})

	actual := apitest.Get[api.User](user, "/account")
	assert.Equal(t, "Ada Lovelace", actual.Name)
	assert.Equal(t, new("+44 (0)20 7946-0000"), actual.Phone)
}

func TestProfileUpdateCollapsesWhitespaceInName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	assert.Equal(t, "Zoë O'Neill", updateAccount(user, JSON{"name": "  Zoë \n O'Neill "}).Name)
}

func TestEmptyPhoneRemovesNumber(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)
	updateAccount(user, JSON{"phone": "07700 900123"})

	assert.Nil(t, updateAccount(user, JSON{"phone": ""}).Phone)
}

func TestProfileUpdateRefusesBlankName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	user.Patch("/account", JSON{"name": " \u00a0 "}).RequireInvalidFields("name")
}

func TestProfileUpdateRefusesMalformedPhone(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(userEmail)

	for _, phone := range []string{"call me", "123", "1234567890123456"} {
		user.Patch("/account", JSON{"phone": phone}).RequireInvalidFields("phone")
	}
}

func TestCleanupJobRunTwiceDeletesOnlyExpiredAuthSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn("expired@example.com")
	server.Clock.Advance(90 * 24 * time.Hour)
	user := server.SignIn(userEmail)

	server.RunDueJobs()
	server.RunDueJobs()

	var userIDs []string
	require.NoError(t, server.App.DB.WithContext(t.Context()).Table("auth_sessions").Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []string{user.ID.String()}, userIDs)
}
