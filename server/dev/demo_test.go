package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/dev/demo"
	"passfold/server/dev/devclock"
	"passfold/server/internal/app"
	"passfold/server/test/fakes"
	"passfold/server/test/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

func startDevServer(t *testing.T) *devServer {
	t.Helper()
	db, clock := testdb.AcquireSchema(t).Open(t), devclock.New()
	services, err := fakes.Start(clock)
	require.NoError(t, err)
	t.Cleanup(services.Close)
	application, err := app.New(services.NewDependencies(db, "http://localhost"))
	require.NoError(t, err)
	t.Cleanup(application.Close)
	return &devServer{app: application, fakes: services, clock: clock}
}

// The scenarios book daily sessions, and the first Saturday event that is at least two days ahead.
func TestDemoDataSeedsAtTheExtremesOfTheWeekAndTheDay(t *testing.T) {
	for name, startTime := range map[string]time.Time{
		"end of Thursday, before a clock change": time.Date(2027, time.March, 25, 23, 59, 0, 0, time.UTC),
		"start of Friday, after a clock change":  time.Date(2027, time.November, 5, 0, 0, 0, 0, time.UTC),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startDevServer(t)
			server.clock.SetTime(startTime)
			mux, err := server.newMux()
			require.NoError(t, err)

			_, err = demo.Seed(t.Context(), mux, server.app.PublicURL, server.clock)

			assert.NoError(t, err)
		})
	}
}
