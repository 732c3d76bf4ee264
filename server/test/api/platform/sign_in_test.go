package platform_test

import (
	"net/http"
	"regexp"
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

// requestCode returns the code in the email that the request caused.
func requestCode(server *apitest.Server, email string) string {
	postCodeRequest(server, email).RequireStatus(http.StatusNoContent)
	return regexp.MustCompile(`\d{6}`).FindString(server.Fakes.SMTP.ListEmails("")[0].Subject)
}

func postCodeRequest(server *apitest.Server, email string) *apitest.Response {
	return server.Anonymous.Post("/auth/code", apitest.JSON{"email": email})
}

func verifyCode(server *apitest.Server, email, code string) *apitest.Response {
	return server.Anonymous.Post("/auth/verify", apitest.JSON{"email": email, "code": code})
}

func TestEmailedCodeSignsInNewUserWithNoNameOrBusiness(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server, userEmail)

	session := apitest.Decode[api.AuthSession](verifyCode(server, userEmail, code), http.StatusOK)

	assert.Equal(t, userEmail, session.User.Email)
	assert.Empty(t, session.User.Name)
	assert.Empty(t, apitest.Get[api.BusinessList](server.Anonymous.WithBearerToken(session.Token), "/businesses").Items)
}

func TestSignInEmailHasCodeInTextAndHTMLParts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := requestCode(server, userEmail)

	email := server.ListEmails(userEmail)[0]
	assert.Len(t, code, 6)
	assert.Contains(t, email.Text, code)
	assert.Contains(t, email.HTML, code)
}

func TestSignInIgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(userEmail)
	code := requestCode(server, " Ada@Example.com")

	session := apitest.Decode[api.AuthSession](verifyCode(server, "ADA@example.COM ", code), http.StatusOK)

	assert.Equal(t, user.ID, session.User.ID)
}

func TestSignInIgnoresSpacesInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server, userEmail)

	verifyCode(server, userEmail, code[:3]+" "+code[3:]).RequireStatus(http.StatusOK)
}

func TestCodeIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := requestCode(server, userEmail)

	var storedHash string
	require.NoError(t, server.App.DB.WithContext(t.Context()).Raw("SELECT code_hash FROM auth_codes").Scan(&storedHash).Error)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(storedHash), []byte(code)))
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server, userEmail)

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return verifyCode(server, userEmail, code) })

	assert.Equal(t, map[int]int{200: 1, 401: 3}, apitest.CountStatuses(responses))
}

func TestCodeWorksUntilTenMinutesHavePassed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server, userEmail)

	server.AdvanceClock(10*time.Minute - time.Second)

	verifyCode(server, userEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server, userEmail)

	server.AdvanceClock(10 * time.Minute)

	verifyCode(server, userEmail, code).RequireError(http.StatusUnauthorized, "invalid_auth_code")
}

func TestNewCodeReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousCode := requestCode(server, userEmail)
	server.AdvanceClock(30 * time.Second)

	newCode := requestCode(server, userEmail)

	verifyCode(server, userEmail, previousCode).RequireError(http.StatusUnauthorized, "invalid_auth_code")
	verifyCode(server, userEmail, newCode).RequireStatus(http.StatusOK)
}

func TestCodeDoesNotWorkForAnotherEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server, userEmail)

	verifyCode(server, "grace@example.com", code).RequireError(http.StatusUnauthorized, "invalid_auth_code")
}

func TestSignInResponsesDoNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(userEmail)

	assert.Equal(t, postCodeRequest(server, userEmail).Status, postCodeRequest(server, "unknown@example.com").Status)
	assert.Equal(t, verifyCode(server, userEmail, "0").Body, verifyCode(server, "unknown@example.com", "0").Body)
}

func TestCodeRequestRefusesMalformedEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{
		"", "ada", "ada@example", "ada@@example.com", "ada lovelace@example.com", "Ada <ada@example.com>",
		"ada@example.com, grace@example.com", "ada@example.com\r\nBcc: grace@example.com", "ada@example..com",
	} {
		postCodeRequest(server, email).RequireInvalidFields("email")
	}
}

func TestCodeRequestReportsUndeliverableEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postCodeRequest(server, "ada@"+fakesmtp.RejectedDomain).RequireInvalidFields("email")
}

func TestCodeRequestCanBeRepeatedAtOnceAfterSMTPOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Fakes.SMTP.SetUnavailable(true)
	postCodeRequest(server, userEmail).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	server.Fakes.SMTP.SetUnavailable(false)

	postCodeRequest(server, userEmail).RequireStatus(http.StatusNoContent)
}
