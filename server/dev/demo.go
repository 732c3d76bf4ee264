package main

import (
	"context"
	"net/http"
)

// seedDemoData runs before the server accepts requests and before the worker starts.
func (s *devServer) seedDemoData(context.Context, *http.ServeMux) error {
	return nil
}
