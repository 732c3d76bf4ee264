// Command dev runs the API and the worker for development: the production code against the
// developer's PostgreSQL and in-process fakes, with demo data and the /dev routes.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/rs/cors"
	"golang.org/x/sync/errgroup"

	"passfold/server/dev/devclock"
	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
	"passfold/server/test/fakes"
	"passfold/server/test/localdb"
)

// settings is what the dev server reads from the environment, besides DATABASE_URL.
type settings struct {
	HTTPAddr string `env:"HTTP_ADDR" envDefault:":8080"`
	// Schema is deleted and recreated at each start.
	Schema         string     `env:"DATABASE_SCHEMA" envDefault:"passfold_dev"`
	MaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"6"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

// devServer is the application with the fakes and the clock that the /dev routes control.
type devServer struct {
	app   *app.App
	fakes *fakes.Services
	clock *devclock.Clock
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Passfold dev server:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(config.LogLevel)

	// Binding comes first, so that a second dev server fails before it deletes the first one's schema.
	// Requests wait in the listener's backlog until the demo data is ready.
	listener, err := net.Listen("tcp", config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("set HTTP_ADDR to a free address: %w", err)
	}
	defer listener.Close()
	db, err := localdb.RecreateSchema(ctx, config.Schema, config.MaxConnections)
	if err != nil {
		return err
	}
	defer db.Close()

	server := &devServer{clock: devclock.New()}
	if server.fakes, err = fakes.Start(server.clock); err != nil {
		return err
	}
	defer server.fakes.Close()
	localURL := fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	if server.app, err = app.New(server.fakes.NewDependencies(db, localURL)); err != nil {
		return err
	}
	defer server.app.Close()
	return server.serve(ctx, listener)
}

func (s *devServer) serve(ctx context.Context, listener net.Listener) error {
	mux, err := s.newMux()
	if err != nil {
		return err
	}
	if err := s.seedDemoData(ctx, mux); err != nil {
		return fmt.Errorf("seed demo data: %w", err)
	}

	fmt.Println("Passfold dev server is ready at", s.app.PublicURL)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.app.RunAPI(ctx, listener, allowAnyOrigin(mux)) })
	group.Go(func() error { return s.app.RunWorker(ctx) })
	return group.Wait()
}

// newMux serves the API, the fake gateway and the /dev routes.
func (s *devServer) newMux() (*http.ServeMux, error) {
	mux, err := s.fakes.NewMux(s.app, httpapi.Options{})
	if err != nil {
		return nil, err
	}
	mux.Handle("/dev/", s.newDevRouter())
	return mux, nil
}

// allowAnyOrigin lets the browser preview, which Metro serves on another port, call the API.
func allowAnyOrigin(handler http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"X-Server-Time", "Retry-After"},
		MaxAge:         3600,
	}).Handler(handler)
}
