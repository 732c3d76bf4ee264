// Package app assembles the services and jobs from the dependencies that an entry point passes in.
package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"sync"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
	"passfold/server/internal/httpapi"
	"passfold/server/internal/mail"
	"passfold/server/internal/payment"
	"passfold/server/internal/publicurl"
	"passfold/server/internal/push"
	"passfold/server/internal/realtime"
	"passfold/server/internal/worker"
)

// Dependencies holds the outside systems and settings. The entry point opens and closes them.
type Dependencies struct {
	DB      *database.DB
	Redis   *redis.Client
	Clock   clockwork.Clock
	Mailer  *mail.Client
	Push    push.Service
	Storage *filestorage.Client
	// PaymentGateway is nil, and CardTokenURL empty, in a deployment that takes no cards.
	PaymentGateway payment.Gateway
	CardTokenURL   string

	// PublicURL is the base of the URLs that jobs build.
	PublicURL         string
	TokenSecret       []byte
	BcryptCost        int
	OutboxConcurrency int
}

// App is one process's services and jobs.
type App struct {
	Dependencies
	API *httpapi.Server

	worker        *worker.Worker
	stopPublisher func()
}

// New assembles an App and starts publishing its live events. Call Close to stop.
func New(deps Dependencies) (*App, error) {
	publisher := realtime.NewPublisher(deps.Redis)
	if err := deps.DB.Use(publisher); err != nil {
		return nil, fmt.Errorf("register live event publisher: %w", err)
	}

	a := &App{Dependencies: deps, API: newAPIServer(deps)}
	a.worker = worker.New(a.listJobs())
	a.stopPublisher = startInBackground(publisher.Run)
	return a, nil
}

// Close sends the live events that are still queued.
func (a *App) Close() {
	a.stopPublisher()
}

// RunAPI serves handler, which contains the router of a.API, until ctx is cancelled.
func (a *App) RunAPI(ctx context.Context, listener net.Listener, handler http.Handler) error {
	// Stopping the hub closes the WebSocket connections, which http.Server does not track.
	stopHub := startInBackground(a.API.Hub.Run)
	defer stopHub()
	return httpapi.Serve(ctx, listener, handler)
}

// RunWorker runs the jobs on their schedules until ctx is cancelled.
func (a *App) RunWorker(ctx context.Context) error {
	return a.worker.Run(publicurl.WithBase(ctx, a.PublicURL), a.Redis)
}

// RunDueJobs runs every job once, and returns when all that was due has been handled.
func (a *App) RunDueJobs(ctx context.Context) error {
	return a.worker.RunOnce(publicurl.WithBase(ctx, a.PublicURL))
}

// startInBackground returns a function that cancels run's context and waits for it to return.
func startInBackground(run func(context.Context)) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { run(ctx) })
	return func() {
		cancel()
		group.Wait()
	}
}
