package apitest

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"sync"

	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/testdb"
)

// Response is a fully read HTTP response. Call its methods from the test's own goroutine.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t           testdb.TB
	requestLine string
}

// Decode requires expectedStatus and returns the decoded JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body), response.requestLine)
	return body
}

// Get requests path, requires status 200 and returns the decoded JSON body.
func Get[T any](client interface{ Get(path string) *Response }, path string) T {
	response := client.Get(path)
	response.t.Helper()
	return Decode[T](response, http.StatusOK)
}

// RequireStatus ends the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s returned %s", r.requestLine, r.Body)
}

// RequireError ends the test unless the response is the expected error, whose details it returns.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) map[string]any {
	r.t.Helper()
	body := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "%s returned %s", r.requestLine, r.Body)
	if body.Details == nil {
		return nil
	}
	return *body.Details
}

// RequireInvalidFields ends the test unless the response is invalid_request for exactly expectedFields.
func (r *Response) RequireInvalidFields(expectedFields ...string) {
	r.t.Helper()
	details := r.RequireError(http.StatusBadRequest, "invalid_request")
	require.ElementsMatch(r.t, expectedFields, slices.Collect(maps.Keys(details)), "%s returned %s", r.requestLine, r.Body)
}

// SendConcurrently starts requestCount requests at once, and returns their responses by index.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []*Response) map[int]int {
	countsByStatus := map[int]int{}
	for _, response := range responses {
		countsByStatus[response.Status]++
	}
	return countsByStatus
}
