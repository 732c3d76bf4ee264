package push_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/internal/push"
)

const successResponse = `{"counts": 1, "logs": [], "success": "ok"}`

// sendToRelay sends one message to a relay that answers with responseBody, and returns the request's body.
func sendToRelay(t *testing.T, platform push.Platform, responseBody string) (string, error) {
	t.Helper()
	var requestBody []byte
	mux := http.NewServeMux()
	mux.HandleFunc("POST /api/push", func(writer http.ResponseWriter, request *http.Request) {
		requestBody, _ = io.ReadAll(request.Body)
		_, _ = io.WriteString(writer, responseBody)
	})
	relay := httptest.NewServer(mux)

	err := push.NewGorushClient(push.Config{GatewayURL: relay.URL, IOSTopic: "com.example.app"}).Send(t.Context(), push.Message{
		ID: "id-1", Platform: platform, PushToken: "token-1", Title: "Booked", Body: "See you at 18:00",
		Data: map[string]string{"type": "confirmation"},
	})
	relay.Close()
	return string(requestBody), err
}

func TestSendPostsGorushNotification(t *testing.T) {
	requestBody, err := sendToRelay(t, push.PlatformIOS, successResponse)

	require.NoError(t, err)
	assert.JSONEq(t, `{"notifications": [{
		"notif_id": "id-1", "tokens": ["token-1"], "platform": 1, "topic": "com.example.app",
		"title": "Booked", "message": "See you at 18:00", "priority": "high", "sound": "default",
		"data": {"type": "confirmation"}
	}]}`, requestBody)
}

func TestSendOmitsTopicForAndroid(t *testing.T) {
	requestBody, err := sendToRelay(t, push.PlatformAndroid, successResponse)

	require.NoError(t, err)
	assert.Contains(t, requestBody, `"platform":2`)
	assert.NotContains(t, requestBody, "topic")
}

func TestSendReportsFailureListedInLogs(t *testing.T) {
	_, err := sendToRelay(t, push.PlatformIOS, `{"logs": [{"type": "failed-push", "error": "TooManyRequests"}]}`)

	assert.EqualError(t, err, `push relay reported "TooManyRequests"`)
}

func TestSendRecognizesRejectedToken(t *testing.T) {
	for _, providerError := range []string{"BadDeviceToken", "Unregistered", "Requested entity was not found."} {
		_, err := sendToRelay(t, push.PlatformIOS, `{"logs": [{"type": "failed-push", "error": "`+providerError+`"}]}`)

		assert.ErrorIs(t, err, push.ErrTokenRejected)
	}
}
