// Package publicurl builds the absolute URLs that phones and browsers open.
package publicurl

import (
	"context"
	"strings"
)

type baseKey struct{}

// WithBase returns a context in which paths resolve against baseURL.
// The context of every request and every job has a base.
func WithBase(ctx context.Context, baseURL string) context.Context {
	return context.WithValue(ctx, baseKey{}, strings.TrimSuffix(baseURL, "/"))
}

// Resolve prefixes a reference that starts with "/" with the context's base URL.
// It returns any other reference, such as an absolute URL or "", unchanged.
func Resolve(ctx context.Context, reference string) string {
	if !strings.HasPrefix(reference, "/") {
		return reference
	}
	baseURL, _ := ctx.Value(baseKey{}).(string)
	return baseURL + reference
}
