package demo

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
)

// object is a JSON request body.
type object = map[string]any

// client calls the API in this process, as staff, as a user or anonymously.
type client struct {
	*seeder
	bearerToken string
	businessID  string
}

func post[Response any](c client, path string, body any) Response {
	return sendJSON[Response](c, http.MethodPost, path, body)
}

func sendJSON[Response any](c client, method, path string, body any) Response {
	content, err := json.Marshal(body)
	c.recordError(err)
	var response Response
	if responseContent := c.sendRequest(method, path, "application/json", content); len(responseContent) > 0 {
		c.recordError(json.Unmarshal(responseContent, &response))
	}
	return response
}

func (c client) sendRequest(method, path, contentType string, content []byte) []byte {
	if c.err != nil {
		return nil
	}
	request := httptest.NewRequestWithContext(c.ctx, method, c.baseURL+path, bytes.NewReader(content))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.bearerToken)
	request.Header.Set("X-Business-Id", c.businessID)
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)
	if recorder.Code >= http.StatusBadRequest {
		c.recordError(fmt.Errorf("%s %s returned %d: %s", method, path, recorder.Code, recorder.Body))
		return nil
	}
	return recorder.Body.Bytes()
}
