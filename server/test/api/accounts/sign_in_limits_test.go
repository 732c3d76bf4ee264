package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/test/apitest"
)

const wrongCode = "0"

func failVerification(server *apitest.Server, failureCount int) {
	for range failureCount {
		server.TryVerifySignInCode(userEmail, wrongCode).RequireError(http.StatusUnauthorized, "invalid_auth_code")
	}
}

func TestFifthFailureLocksOutEvenTheRightCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(userEmail)
	failVerification(server, 5)

	response := server.TryVerifySignInCode(userEmail, code)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestLockoutRefusesNewCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 5)

	server.AdvanceClock(15*time.Minute - time.Second)

	server.TryRequestSignInCode(userEmail).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLockoutEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 5)

	server.AdvanceClock(15 * time.Minute)

	server.TryVerifySignInCode(userEmail, server.RequestSignInCode(userEmail)).RequireStatus(http.StatusOK)
}

func TestSuccessOnFifthAttemptResetsFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 4)
	server.TryVerifySignInCode(userEmail, server.RequestSignInCode(userEmail)).RequireStatus(http.StatusOK)
	server.AdvanceClock(30 * time.Second)

	failVerification(server, 4)

	server.TryVerifySignInCode(userEmail, server.RequestSignInCode(userEmail)).RequireStatus(http.StatusOK)
}

func TestNewCodeKeepsFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 4)
	code := server.RequestSignInCode(userEmail)

	failVerification(server, 1)

	server.TryVerifySignInCode(userEmail, code).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestSignInCode(userEmail)

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response {
		return server.TryVerifySignInCode(userEmail, wrongCode)
	})

	assert.Equal(t, map[int]int{401: 5, 429: 15}, apitest.CountStatuses(responses))
}

func TestSecondCodeWithinThirtySecondsIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestSignInCode(userEmail)
	server.AdvanceClock(29 * time.Second)

	response := server.TryRequestSignInCode(userEmail)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestConcurrentResendsSendOneMoreEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestSignInCode(userEmail)
	server.AdvanceClock(30 * time.Second)

	apitest.SendConcurrently(20, func(int) *apitest.Response { return server.TryRequestSignInCode(userEmail) })

	assert.Len(t, server.ListEmails(userEmail), 2)
}

func TestEleventhCodeWaitsUntilFirstIsOneHourOld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		server.RequestSignInCode(userEmail)
		server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, "3000", server.TryRequestSignInCode(userEmail).Header.Get("Retry-After"))
	server.AdvanceClock(50 * time.Minute)
	server.TryRequestSignInCode(userEmail).RequireStatus(http.StatusNoContent)
}
