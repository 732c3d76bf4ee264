// Package api holds the OpenAPI definition of the HTTP API and the Go code generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
