package middleware_test

import (
	"log"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/test/apitest"
	"passfold/server/test/fakesmtp"
)

// captureLogs returns all that run logs at any level. The logger is global, so its callers are not parallel.
func captureLogs(t *testing.T, run func()) string {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	log.SetOutput(logFile)
	defer log.SetOutput(os.Stderr)
	previousLevel := slog.SetLogLoggerLevel(slog.LevelDebug)
	defer slog.SetLogLoggerLevel(previousLevel)

	run()

	logs, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	return string(logs)
}

func TestLogsHoldNoCredentialsOrPersonalData(t *testing.T) {
	var fixture *records
	var signInCode string

	logs := captureLogs(t, func() {
		fixture = createRecords(t)
		signInCode = fixture.server.RequestSignInCode(userEmail)
		fixture.server.TryVerifySignInCode(userEmail, signInCode).RequireStatus(http.StatusOK)
		fixture.studio.Get("/staff/customers?email=" + userEmail)
		fixture.studio.CreateChargeRequest(fixture.studio.CreateNamedCustomer("Ada", "ada@"+fakesmtp.RejectedDomain))
		for _, call := range excludeRevokingCalls(fixture.listCalls(t)) {
			call.sendAs(fixture.getOwner(call))
		}
		fixture.server.RunDueJobs()
	})

	require.Contains(t, logs, "route=/waivers/:id/sign status=201")
	assert.NotRegexp(t, `\b`+signInCode+`\b`, logs)
	for _, secret := range []string{
		"@", "Lovelace", "passfold_staff_", "push-token", "card-token", waiverAnswer,
		fixture.customer.User.Token, fixture.checkinCode, fixture.voucherCode, fixture.idsByCollection["pay"],
	} {
		assert.NotContains(t, logs, secret)
	}
}

func TestFailedQueryIsLoggedWithoutParameters(t *testing.T) {
	db := apitest.NewServer(t).App.DB.WithContext(t.Context())
	const failingQuery = "SELECT missing_column FROM users WHERE email = ?"

	logs := captureLogs(t, func() {
		require.Error(t, db.Exec(failingQuery, userEmail).Error)
		require.Error(t, db.Raw(failingQuery, userEmail).Scan(new(string)).Error)
	})

	assert.Contains(t, logs, "missing_column")
	assert.NotContains(t, logs, userEmail)
}
