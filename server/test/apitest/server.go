// Package apitest runs the whole server for one test: real HTTP, a PostgreSQL schema of its own,
// the production clients against in-process fakes, and a clock that only the test moves.
package apitest

import (
	"context"
	"net"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
	"passfold/server/internal/push"
	"passfold/server/test/fakes"
	"passfold/server/test/fakesmtp"
	"passfold/server/test/testdb"
)

// StartTime is where each test's clock starts: a Monday, when Europe/London is at UTC.
var StartTime = time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)

// Server is a running deployment. No job runs unless the test calls AdvanceClock or RunDueJobs.
type Server struct {
	*Instance
	Clock  *clockwork.FakeClock
	Fakes  *fakes.Services
	Schema *testdb.Schema

	t testdb.TB
}

// Instance is one API process of a Server, with its own connection pool.
type Instance struct {
	App *app.App
	// Anonymous sends requests without credentials.
	Anonymous *Client
}

// InstanceOption changes an instance's dependencies or HTTP options before it starts.
type InstanceOption func(*app.Dependencies, *httpapi.Options)

// NewServer starts a deployment with one instance and no data. It stops when the test ends.
func NewServer(t testdb.TB, options ...InstanceOption) *Server {
	t.Helper()
	server := &Server{t: t, Schema: testdb.AcquireSchema(t), Clock: clockwork.NewFakeClockAt(StartTime)}
	var err error
	server.Fakes, err = fakes.Start(server.Clock)
	require.NoError(t, err)
	t.Cleanup(server.Fakes.Close)
	server.Instance = server.StartInstance(options...)
	return server
}

// StartInstance starts another API instance on the same schema, clock and fakes.
func (s *Server) StartInstance(options ...InstanceOption) *Instance {
	s.t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	baseURL := "http://" + listener.Addr().String()

	dependencies := s.Fakes.NewDependencies(s.Schema.Open(s.t), baseURL)
	var httpOptions httpapi.Options
	for _, applyOption := range options {
		applyOption(&dependencies, &httpOptions)
	}
	application, err := app.New(dependencies)
	require.NoError(s.t, err)
	s.t.Cleanup(application.Close)
	mux, err := s.Fakes.NewMux(application, httpOptions)
	require.NoError(s.t, err)

	ctx, stop := context.WithCancel(context.Background())
	serveErrors := make(chan error)
	go func() { serveErrors <- application.RunAPI(ctx, listener, mux) }()
	s.t.Cleanup(func() {
		stop()
		require.NoError(s.t, <-serveErrors)
	})
	return &Instance{App: application, Anonymous: NewClient(s.t, baseURL)}
}

// AdvanceClock moves the clock and runs the jobs that are then due. To let time pass with the
// worker stopped, call Clock.Advance instead.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.Clock.Advance(duration)
	s.RunDueJobs()
}

// AdvanceClockTo is AdvanceClock for an absolute time.
func (s *Server) AdvanceClockTo(instant time.Time) {
	s.t.Helper()
	s.AdvanceClock(s.Clock.Until(instant))
}

// RunDueJobs runs every job once, which also delivers the outbox.
func (s *Server) RunDueJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.RunDueJobs(context.Background()))
}

// ListEmails runs the due jobs, and returns the emails to address, newest first.
func (s *Server) ListEmails(address string) []fakesmtp.Email {
	s.t.Helper()
	s.RunDueJobs()
	return s.Fakes.SMTP.ListEmails(address)
}

// ListPushMessages runs the due jobs, and returns the messages for pushToken, newest first.
func (s *Server) ListPushMessages(pushToken string) []push.Message {
	s.t.Helper()
	s.RunDueJobs()
	return s.Fakes.Push.ListMessages(pushToken)
}

// ListFileKeys runs the due jobs, and returns the key of every stored file.
func (s *Server) ListFileKeys() []string {
	s.t.Helper()
	s.RunDueJobs()
	keys, err := s.Fakes.S3.ListKeys()
	require.NoError(s.t, err)
	return keys
}
