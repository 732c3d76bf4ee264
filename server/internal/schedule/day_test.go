package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/internal/business"
	"passfold/server/internal/schedule"
)

func TestGetStartOfDayIsLocalMidnight(t *testing.T) {
	owner := business.Business{Timezone: "Asia/Kolkata"}

	start := schedule.GetStartOfDay(owner, time.Date(2027, time.April, 1, 0, 0, 0, 0, time.UTC))

	assert.Equal(t, "2027-04-01T00:00:00+05:30", start.Format(time.RFC3339))
}

func TestGetStartOfDayStaysInTheDayWhenAClockChangeSkipsMidnight(t *testing.T) {
	owner := business.Business{Timezone: "America/Santiago"}

	start := schedule.GetStartOfDay(owner, time.Date(2024, time.September, 8, 0, 0, 0, 0, time.UTC))

	assert.Equal(t, "2024-09-08T01:00:00-03:00", start.Format(time.RFC3339))
}
