package platform_test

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
		verifyCode(server, userEmail, wrongCode).RequireError(http.StatusUnauthorized, "invalid_auth_code")
	}
}

func TestFifthFailureLocksOutEvenTheRightCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server, userEmail)
	failVerification(server, 5)

	response := verifyCode(server, userEmail, code)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestLockoutRefusesNewCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 5)

	server.AdvanceClock(15*time.Minute - time.Second)

	postCodeRequest(server, userEmail).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLockoutEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 5)

	server.AdvanceClock(15 * time.Minute)

	verifyCode(server, userEmail, requestCode(server, userEmail)).RequireStatus(http.StatusOK)
}

func TestSuccessOnFifthAttemptResetsFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 4)
	verifyCode(server, userEmail, requestCode(server, userEmail)).RequireStatus(http.StatusOK)
	server.AdvanceClock(30 * time.Second)

	failVerification(server, 4)

	verifyCode(server, userEmail, requestCode(server, userEmail)).RequireStatus(http.StatusOK)
}

func TestNewCodeKeepsFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failVerification(server, 4)
	code := requestCode(server, userEmail)

	failVerification(server, 1)

	verifyCode(server, userEmail, code).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestCode(server, userEmail)

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response { return verifyCode(server, userEmail, wrongCode) })

	assert.Equal(t, map[int]int{401: 5, 429: 15}, apitest.CountStatuses(responses))
}

func TestSecondCodeWithinThirtySecondsIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestCode(server, userEmail)
	server.AdvanceClock(29 * time.Second)

	response := postCodeRequest(server, userEmail)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestConcurrentResendsSendOneMoreEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestCode(server, userEmail)
	server.AdvanceClock(30 * time.Second)

	apitest.SendConcurrently(20, func(int) *apitest.Response { return postCodeRequest(server, userEmail) })

	assert.Len(t, server.ListEmails(userEmail), 2)
}

func TestEleventhCodeWaitsUntilFirstIsOneHourOld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		requestCode(server, userEmail)
		server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, "3000", postCodeRequest(server, userEmail).Header.Get("Retry-After"))
	server.AdvanceClock(50 * time.Minute)
	postCodeRequest(server, userEmail).RequireStatus(http.StatusNoContent)
}
