package worker_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/worker"
)

func TestRunOnceContinuesAfterFailedJob(t *testing.T) {
	hasSecondJobRun := false

	err := worker.New([]worker.Job{
		{Name: "first", Run: func(context.Context) error { return errors.New("database is down") }},
		{Name: "second", Run: func(context.Context) error { hasSecondJobRun = true; return nil }},
	}).RunOnce(t.Context())

	require.EqualError(t, err, "job first: database is down")
	assert.True(t, hasSecondJobRun)
}

func TestBlockedJobIsNotStartedAgainAndDoesNotDelayOthers(t *testing.T) {
	redisClient := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	var blockedRunCount, otherRunCount atomic.Int32

	require.NoError(t, worker.New([]worker.Job{
		{Name: "blocked", Run: func(context.Context) error {
			blockedRunCount.Add(1)
			<-ctx.Done()
			return nil
		}},
		{Name: "other", Run: func(context.Context) error {
			if otherRunCount.Add(1) == 4 {
				assert.EqualValues(t, 1, blockedRunCount.Load())
				stop()
			}
			return nil
		}},
	}).Run(ctx, redisClient))

	assert.GreaterOrEqual(t, otherRunCount.Load(), int32(4))
}
