package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"
)

const relayTimeout = 10 * time.Second

var gorushPlatformCodes = map[Platform]int{PlatformIOS: 1, PlatformAndroid: 2}

// rejectedTokenPattern matches the APNs and FCM error texts for an invalid token, which gorush passes on.
var rejectedTokenPattern = regexp.MustCompile(
	`(?i)BadDeviceToken|Unregistered|not.?registered|entity was not found|not a valid FCM registration token`)

// Config says how to reach the push relay. An empty GatewayURL means that there is none.
type Config struct {
	GatewayURL string `env:"PUSH_GATEWAY_URL"`
	// IOSTopic is the app's bundle identifier.
	IOSTopic string `env:"PUSH_IOS_TOPIC"`
}

// GorushClient is the Service that posts to a relay in the request format of gorush.
type GorushClient struct {
	config     Config
	httpClient *http.Client
}

type gorushNotification struct {
	ID       string            `json:"notif_id"`
	Tokens   []string          `json:"tokens"`
	Platform int               `json:"platform"`
	Title    string            `json:"title"`
	Message  string            `json:"message"`
	Priority string            `json:"priority"`
	Sound    string            `json:"sound"`
	Topic    string            `json:"topic,omitempty"`
	Data     map[string]string `json:"data,omitempty"`
}

type gorushResponse struct {
	Logs []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// NewGorushClient returns a client for the relay at config.GatewayURL.
func NewGorushClient(config Config) *GorushClient {
	return &GorushClient{config: config, httpClient: &http.Client{Timeout: relayTimeout}}
}

// Send implements Service.
func (c *GorushClient) Send(ctx context.Context, message Message) error {
	request, err := c.newRequest(ctx, message)
	if err != nil {
		return fmt.Errorf("build push request: %w", err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("post to push relay: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("push relay returned status %d", response.StatusCode)
	}

	// gorush answers 200 for a failed delivery too, and lists the failure in its logs.
	var result gorushResponse
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil {
		return fmt.Errorf("decode push relay response: %w", err)
	}
	for _, entry := range result.Logs {
		if rejectedTokenPattern.MatchString(entry.Error) {
			return ErrTokenRejected
		}
		if entry.Type == "failed-push" {
			return fmt.Errorf("push relay reported %q", entry.Error)
		}
	}
	return nil
}

func (c *GorushClient) newRequest(ctx context.Context, message Message) (*http.Request, error) {
	notification := gorushNotification{
		ID:       message.ID,
		Tokens:   []string{message.PushToken},
		Platform: gorushPlatformCodes[message.Platform],
		Title:    message.Title,
		Message:  message.Body,
		Priority: "high",
		Sound:    "default",
		Data:     message.Data,
	}
	// On Android a topic would broadcast the message to the topic's subscribers.
	if message.Platform == PlatformIOS {
		notification.Topic = c.config.IOSTopic
	}
	body, err := json.Marshal(map[string]any{"notifications": []gorushNotification{notification}})
	if err != nil {
		return nil, err
	}
	pushURL := strings.TrimSuffix(c.config.GatewayURL, "/") + "/api/push"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, pushURL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	return request, nil
}
