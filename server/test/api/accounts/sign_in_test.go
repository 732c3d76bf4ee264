package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakesmtp"
)

const userEmail = "ada@example.com"

func TestEmailedCodeSignsInNewUserWithNoNameOrBusiness(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(userEmail)

	session := apitest.Decode[api.AuthSession](server.TryVerifySignInCode(userEmail, code), http.StatusOK)

	assert.Equal(t, userEmail, session.User.Email)
	assert.Empty(t, session.User.Name)
	assert.Empty(t, apitest.Get[api.BusinessList](server.Anonymous.WithBearerToken(session.Token), "/businesses").Items)
}

func TestSignInEmailHasCodeInTextAndHTMLParts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := server.RequestSignInCode(userEmail)

	email := server.ListEmails(userEmail)[0]
	assert.Len(t, code, 6)
	assert.Contains(t, email.Text, code)
	assert.Contains(t, email.HTML, code)
}

func TestSignInIgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(userEmail)
	code := server.RequestSignInCode(" Ada@Example.com")

	session := apitest.Decode[api.AuthSession](server.TryVerifySignInCode("ADA@example.COM ", code), http.StatusOK)

	assert.Equal(t, user.ID, session.User.ID)
}

func TestSignInIgnoresSpacesInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(userEmail)

	server.TryVerifySignInCode(userEmail, code[:3]+" "+code[3:]).RequireStatus(http.StatusOK)
}

func TestCodeIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := server.RequestSignInCode(userEmail)

	var storedHash string
	require.NoError(t, server.App.DB.WithContext(t.Context()).Raw("SELECT code_hash FROM auth_codes").Scan(&storedHash).Error)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(storedHash), []byte(code)))
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(userEmail)

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return server.TryVerifySignInCode(userEmail, code) })

	assert.Equal(t, map[int]int{200: 1, 401: 3}, apitest.CountStatuses(responses))
}

func TestCodeWorksUntilTenMinutesHavePassed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(userEmail)

	server.AdvanceClock(10*time.Minute - time.Second)

	server.TryVerifySignInCode(userEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(userEmail)

	server.AdvanceClock(10 * time.Minute)

	server.TryVerifySignInCode(userEmail, code).RequireError(http.StatusUnauthorized, "invalid_auth_code")
}

func TestNewCodeReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousCode := server.RequestSignInCode(userEmail)
	server.AdvanceClock(30 * time.Second)

	newCode := server.RequestSignInCode(userEmail)

	server.TryVerifySignInCode(userEmail, previousCode).RequireError(http.StatusUnauthorized, "invalid_auth_code")
	server.TryVerifySignInCode(userEmail, newCode).RequireStatus(http.StatusOK)
}

func TestCodeDoesNotWorkForAnotherEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(userEmail)

	server.TryVerifySignInCode("grace@example.com", code).RequireError(http.StatusUnauthorized, "invalid_auth_code")
}

func TestSignInResponsesDoNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(userEmail)

	assert.Equal(t, server.TryRequestSignInCode(userEmail).Status, server.TryRequestSignInCode("unknown@example.com").Status)
	assert.Equal(t, server.TryVerifySignInCode(userEmail, "0").Body, server.TryVerifySignInCode("unknown@example.com", "0").Body)
}

func TestCodeRequestRefusesMalformedEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{
		"", "ada", "ada@example", "ada@@example.com", "ada lovelace@example.com", "Ada <ada@example.com>",
		"ada@example.com, grace@example.com", "ada@example.com\r\nBcc: grace@example.com", "ada@example..com",
	} {
		server.TryRequestSignInCode(email).RequireInvalidFields("email")
	}
}

func TestCodeRequestReportsUndeliverableEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.TryRequestSignInCode("ada@" + fakesmtp.RejectedDomain).RequireInvalidFields("email")
}

func TestCodeRequestCanBeRepeatedAtOnceAfterSMTPOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Fakes.SMTP.SetUnavailable(true)
	server.TryRequestSignInCode(userEmail).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	server.Fakes.SMTP.SetUnavailable(false)

	server.TryRequestSignInCode(userEmail).RequireStatus(http.StatusNoContent)
}
