package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/config"
)

func newEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://database.example/passfold",
		"REDIS_URL=redis://redis.example",
		"PUBLIC_URL=https://api.example",
		"TOKEN_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_HOST=smtp.example",
		"MAIL_FROM=no-reply@example.com",
		"S3_BUCKET=passfold",
		"S3_ACCESS_KEY_ID=key",
		"S3_SECRET_ACCESS_KEY=secret",
	}, overrides...)
}

func TestDefaultsAreSafe(t *testing.T) {
	actual, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "starttls", actual.Mail.TLSMode)
	assert.Empty(t, actual.TrustedProxies)
	assert.EqualValues(t, 1200, actual.RequestsPerMinute)
}

func TestErrorNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Load(newEnvironment("DATABASE_URL=", "SMTP_HOST="))

	require.ErrorContains(t, err, "DATABASE_URL")
	require.ErrorContains(t, err, "SMTP_HOST")
}

func TestErrorNamesUnsafeSetting(t *testing.T) {
	for override, expected := range map[string]string{
		"TOKEN_SECRET=short":                          "the length of TOKEN_SECRET is 5 and must be at least 32",
		"PUBLIC_URL=http://api.example":               "PUBLIC_URL must use https",
		"PUBLIC_URL=api.example":                      "PUBLIC_URL must be an http or https URL",
		"DATABASE_MAX_CONNECTIONS=0":                  "DATABASE_MAX_CONNECTIONS is 0",
		"OUTBOX_CONCURRENCY=0":                        "OUTBOX_CONCURRENCY is 0",
		"PAYMENT_GATEWAY_URL=https://gateway.example": "PAYMENT_CARD_TOKEN_URL must be set together",
		"PUSH_GATEWAY_URL=https://push.example":       "PUSH_IOS_TOPIC must be set together",
	} {
		_, err := config.Load(newEnvironment(override))

		assert.ErrorContains(t, err, expected)
	}
}

func TestPublicURLMayUseHTTPOnLoopback(t *testing.T) {
	_, err := config.Load(newEnvironment("PUBLIC_URL=http://127.0.0.1:8080"))

	assert.NoError(t, err)
}
