// Package apperror defines the one error type that the API reports to clients.
// Any other error is logged and reported as internal_error.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"
)

// Error is a failure whose Code, Message and Details are safe to send to the client.
type Error struct {
	Code    Code
	Message string
	Details map[string]any
	// RetryAfter is set for RateLimited.
	RetryAfter time.Duration
	// cause is logged and never sent.
	cause error
}

// New returns an error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns an InvalidRequest error whose details map field to the formatted problem.
func NewInvalidField(field, format string, args ...any) *Error {
	return NewInvalidFields(map[string]string{field: fmt.Sprintf(format, args...)})
}

// NewInvalidFields returns an InvalidRequest error whose details map each field to its problem.
func NewInvalidFields(problemsByField map[string]string) *Error {
	details := make(map[string]any, len(problemsByField))
	descriptions := make([]string, 0, len(problemsByField))
	for _, field := range slices.Sorted(maps.Keys(problemsByField)) {
		details[field] = problemsByField[field]
		descriptions = append(descriptions, field+": "+problemsByField[field])
	}
	return &Error{Code: InvalidRequest, Message: strings.Join(descriptions, "; "), Details: details}
}

// NewRateLimited returns a RateLimited error that tells the client to wait for retryAfter.
func NewRateLimited(retryAfter time.Duration, format string, args ...any) *Error {
	return &Error{Code: RateLimited, Message: fmt.Sprintf(format, args...), RetryAfter: retryAfter}
}

// NewUnavailable returns a ServiceUnavailable error for an outside system that failed with cause.
func NewUnavailable(serviceName string, cause error) *Error {
	return &Error{Code: ServiceUnavailable, Message: serviceName + " is unavailable", cause: cause}
}

// WithDetail returns a copy of the error with one more entry in Details.
func (e *Error) WithDetail(key string, value any) *Error {
	extended := *e
	extended.Details = make(map[string]any, len(e.Details)+1)
	maps.Copy(extended.Details, e.Details)
	extended.Details[key] = value
	return &extended
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.cause
}

// HasCode reports whether err is or wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Code == code
}
