package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"

	"passfold/server/internal/app"
	"passfold/server/internal/config"
	"passfold/server/internal/httpapi"
)

// heapBallastBytes sets a minimum heap size, for which Go has no setting. The API's live heap is a few
// megabytes, so under load the garbage collector would otherwise run almost continuously.
const heapBallastBytes = 24 << 20

func runServe(ctx context.Context, args []string) error {
	parseFlags(flag.NewFlagSet("serve", flag.ExitOnError), args)
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	return runWithApp(func(application *app.App, settings config.Config) error {
		router, err := application.API.NewRouter(httpapi.Options{
			GetBaseURL:              func(*http.Request) string { return settings.PublicURL },
			TrustedProxies:          settings.TrustedProxies,
			RequestsPerMinute:       settings.RequestsPerMinute,
			SignInRequestsPerMinute: settings.SignInRequestsPerMinute,
		})
		if err != nil {
			return err
		}
		listener, err := net.Listen("tcp", settings.HTTPAddr)
		if err != nil {
			return fmt.Errorf("HTTP_ADDR: %w", err)
		}
		slog.InfoContext(ctx, "API started", "address", listener.Addr().String())
		return application.RunAPI(ctx, listener, router)
	})
}

func runWorker(ctx context.Context, args []string) error {
	parseFlags(flag.NewFlagSet("worker", flag.ExitOnError), args)
	return runWithApp(func(application *app.App, _ config.Config) error {
		slog.InfoContext(ctx, "worker started")
		return application.RunWorker(ctx)
	})
}
