// Package config reads the production settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"

	"github.com/caarlos0/env/v11"

	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
	"passfold/server/internal/mail"
	"passfold/server/internal/push"
)

const minTokenSecretLength = 32

// Config holds every setting of the serve and worker commands. docs/deployment.md describes them.
type Config struct {
	Database database.Config
	Mail     mail.Config
	Storage  filestorage.Config
	Push     push.Config

	RedisURL    string     `env:"REDIS_URL,notEmpty"`
	PublicURL   string     `env:"PUBLIC_URL,notEmpty"`
	TokenSecret string     `env:"TOKEN_SECRET,notEmpty"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	HTTPAddr                string   `env:"HTTP_ADDR" envDefault:":8080"`
	TrustedProxies          []string `env:"TRUSTED_PROXIES"`
	RequestsPerMinute       uint64   `env:"RATE_LIMIT_PER_MINUTE" envDefault:"1200"`
	SignInRequestsPerMinute uint64   `env:"SIGN_IN_RATE_LIMIT_PER_MINUTE" envDefault:"60"`
	OutboxConcurrency       int      `env:"OUTBOX_CONCURRENCY" envDefault:"8"`

	PaymentGatewayURL    string `env:"PAYMENT_GATEWAY_URL"`
	PaymentGatewayAPIKey string `env:"PAYMENT_GATEWAY_API_KEY"`
	PaymentCardTokenURL  string `env:"PAYMENT_CARD_TOKEN_URL"`
}

// Load parses environment, a list of KEY=value entries. Its error names each missing or unsafe setting.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(
		validateMinimum("the length of TOKEN_SECRET", len(config.TokenSecret), minTokenSecretLength),
		validateMinimum("DATABASE_MAX_CONNECTIONS", config.Database.MaxConnections, 1),
		validateMinimum("OUTBOX_CONCURRENCY", config.OutboxConcurrency, 1),
		validatePublicURL("PUBLIC_URL", config.PublicURL),
		validateServiceURL("S3_ENDPOINT", config.Storage.Endpoint),
		validatePaymentSettings(config),
		validatePushSettings(config.Push),
	)
}

// LoadDatabase parses only the database settings, which is all that the administrative commands need.
func LoadDatabase(environment []string) (database.Config, error) {
	return env.ParseAsWithOptions[database.Config](env.Options{Environment: env.ToMap(environment)})
}

func validatePaymentSettings(config Config) error {
	if config.PaymentGatewayURL+config.PaymentGatewayAPIKey+config.PaymentCardTokenURL == "" {
		return nil
	}
	if config.PaymentGatewayURL == "" || config.PaymentGatewayAPIKey == "" || config.PaymentCardTokenURL == "" {
		return errors.New("PAYMENT_GATEWAY_URL, PAYMENT_GATEWAY_API_KEY and PAYMENT_CARD_TOKEN_URL must be set together")
	}
	return errors.Join(
		validateServiceURL("PAYMENT_GATEWAY_URL", config.PaymentGatewayURL),
		validatePublicURL("PAYMENT_CARD_TOKEN_URL", config.PaymentCardTokenURL),
	)
}

func validatePushSettings(config push.Config) error {
	if (config.GatewayURL == "") != (config.IOSTopic == "") {
		return errors.New("PUSH_GATEWAY_URL and PUSH_IOS_TOPIC must be set together")
	}
	return validateServiceURL("PUSH_GATEWAY_URL", config.GatewayURL)
}

func validateMinimum(name string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s is %d and must be at least %d", name, value, minimum)
	}
	return nil
}

// validateServiceURL checks an optional URL that only the server calls, possibly on a private network.
func validateServiceURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL", name)
	}
	return nil
}

// validatePublicURL checks a URL to which phones send tokens or card numbers.
func validatePublicURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err == nil && parsed.Scheme == "http" && !isLoopbackHost(parsed.Hostname()) {
		return fmt.Errorf("%s must use https unless its host is loopback", name)
	}
	return validateServiceURL(name, value)
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}
