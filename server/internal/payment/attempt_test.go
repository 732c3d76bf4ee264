package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/internal/payment"
)

func TestApplyIntent(t *testing.T) {
	cases := map[string]struct {
		attempt  payment.AttemptStatus
		intent   payment.IntentStatus
		age      time.Duration
		expected payment.AttemptStatus
	}{
		"unconfirmed for under a minute stays open": {"processing", "created", 59 * time.Second, "processing"},
		"unconfirmed for a minute has failed":       {"processing", "created", time.Minute, "failed"},
		"an open challenge outlasts that minute":    {"requires_challenge", "requires_challenge", time.Hour, "requires_challenge"},
		"a failed challenge is a decline":           {"requires_challenge", "declined", 0, "declined"},
		"money taken after a failure is recorded":   {"failed", "succeeded", time.Hour, "succeeded"},
		"a stale challenge does not reopen":         {"succeeded", "requires_challenge", 0, "succeeded"},
		"a refund is final":                         {"refunded", "succeeded", 0, "refunded"},
		"an unknown status changes nothing":         {"processing", "under_review", time.Hour, "processing"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			attempt := payment.Attempt{Status: testCase.attempt}

			actual := attempt.ApplyIntent(payment.Intent{Status: testCase.intent}, attempt.CreatedAt.Add(testCase.age))

			assert.Equal(t, testCase.expected, actual.Status)
		})
	}
}
