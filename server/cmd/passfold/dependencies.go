package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"passfold/server/internal/app"
	"passfold/server/internal/config"
	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
	"passfold/server/internal/mail"
	"passfold/server/internal/payment"
	"passfold/server/internal/push"
)

// runWithApp calls run with an App whose dependencies come from the environment. Only PostgreSQL
// has to be reachable: the other clients connect on first use.
func runWithApp(run func(*app.App, config.Config) error) error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	mailer, err := mail.NewClient(settings.Mail)
	if err != nil {
		return err
	}
	redisClient, err := newRedisClient(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	db, err := database.Open(settings.Database)
	if err != nil {
		return err
	}
	defer db.Close()

	application, err := app.New(app.Dependencies{
		DB:                db,
		Redis:             redisClient,
		Clock:             clockwork.NewRealClock(),
		Mailer:            mailer,
		Push:              newPushService(settings.Push),
		Storage:           filestorage.NewClient(settings.Storage),
		PaymentGateway:    newPaymentGateway(settings),
		CardTokenURL:      settings.PaymentCardTokenURL,
		PublicURL:         settings.PublicURL,
		TokenSecret:       []byte(settings.TokenSecret),
		BcryptCost:        bcrypt.DefaultCost,
		OutboxConcurrency: settings.OutboxConcurrency,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	return run(application, settings)
}

func newPushService(settings push.Config) push.Service {
	if settings.GatewayURL == "" {
		return push.Disabled{}
	}
	return push.NewGorushClient(settings)
}

func newPaymentGateway(settings config.Config) payment.Gateway {
	if settings.PaymentGatewayURL == "" {
		return nil
	}
	return payment.NewHTTPGateway(settings.PaymentGatewayURL, settings.PaymentGatewayAPIKey)
}

func newRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error can quote the URL's password.
		return nil, errors.New("REDIS_URL must be a URL such as redis://user:password@host:6379/0")
	}
	options.ContextTimeoutEnabled = true
	redis.SetLogger(redisLogger{})
	return redis.NewClient(options), nil
}

// redisLogger uses the debug level, because the callers of a failed command log it too.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.DebugContext(ctx, "redis", "detail", fmt.Sprintf(format, args...))
}
