package main

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin/render"

	"passfold/server/dev/demo"
)

// seedDemoData plays the last month through the API, and then serves the test logins and staff keys.
// It runs before the server accepts requests and before the worker starts.
func (s *devServer) seedDemoData(ctx context.Context, mux *http.ServeMux) error {
	manifest, err := demo.Seed(ctx, mux, s.app.PublicURL, s.clock)
	if err != nil {
		return err
	}
	s.clock.SetTime(time.Now())
	mux.HandleFunc("GET /dev/demo", func(writer http.ResponseWriter, _ *http.Request) {
		_ = render.WriteJSON(writer, manifest)
	})
	return s.app.RunDueJobs(ctx)
}
