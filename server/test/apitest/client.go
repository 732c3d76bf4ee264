package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/stretchr/testify/assert"

	"passfold/server/test/testdb"
)

const responseTimeout = time.Minute

// JSON is a request body, for tests that do not need or cannot use a generated type.
type JSON = map[string]any

// Client sends requests with fixed headers, and fails the test when a response contradicts
// openapi.yaml. Its methods are safe to call from any goroutine.
type Client struct {
	T       testdb.TB
	BaseURL string

	header     http.Header
	httpClient *http.Client
}

// NewClient returns a client without credentials for the API at baseURL.
func NewClient(t testdb.TB, baseURL string) *Client {
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: responseTimeout}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{T: t, BaseURL: baseURL, header: http.Header{"Content-Type": {"application/json"}}, httpClient: httpClient}
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// WithBearerToken returns a copy of the client that sends a user's token or a staff key.
func (c *Client) WithBearerToken(token string) *Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// WithInstance returns a copy of the client that sends its requests to another instance.
func (c *Client) WithInstance(instance *Instance) *Client {
	client := *instance.Anonymous
	client.header = c.header
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.T.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.T.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.T.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.T.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.T.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends a request to a path, or to an absolute URL that the API returned. A nil body sends
// nothing, a []byte is sent as it is, and any other value is encoded as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	c.T.Helper()
	response, err := c.TrySend(method, path, body)
	assert.NoError(c.T, err, "%s %s", method, path)
	return response
}

// TrySend is Send for a request that may get no response, in which case Status is 0.
func (c *Client) TrySend(method, path string, body any) (*Response, error) {
	response := &Response{t: c.T, requestLine: method + " " + path}
	content, err := encodeBody(body)
	if err != nil {
		return response, err
	}
	if strings.HasPrefix(path, "/") {
		path = c.BaseURL + path
	}
	request, err := http.NewRequest(method, path, bytes.NewReader(content))
	if err != nil {
		return response, err
	}
	request.Header = c.header.Clone()

	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return response, err
	}
	defer httpResponse.Body.Close()
	response.Status, response.Header = httpResponse.StatusCode, httpResponse.Header
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return response, err
	}
	return response, validateResponse(request, response)
}

func encodeBody(body any) ([]byte, error) {
	switch typed := body.(type) {
	case nil:
		return nil, nil
	case []byte:
		return typed, nil
	default:
		return json.Marshal(body)
	}
}
