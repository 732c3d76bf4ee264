// Package fakes runs every outside system except PostgreSQL in this process, and connects the
// production clients to them. The dev entry point and the tests share it.
package fakes

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"net/http/httptest"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"passfold/server/dev/fakepush"
	"passfold/server/internal/app"
	"passfold/server/internal/database"
	"passfold/server/internal/filestorage"
	"passfold/server/internal/httpapi"
	"passfold/server/internal/mail"
	"passfold/server/internal/payment"
	"passfold/server/test/fakegateway"
	"passfold/server/test/fakesmtp"
)

// Services is a set of running fakes.
type Services struct {
	Redis   *miniredis.Miniredis
	SMTP    *fakesmtp.Server
	S3      *S3
	Push    *fakepush.Service
	Gateway *fakegateway.Gateway
	// GatewayServer serves Gateway on loopback.
	GatewayServer *httptest.Server

	clock       clockwork.Clock
	redisClient *redis.Client
	mailer      *mail.Client
	tokenSecret []byte
}

// Start starts every fake. Their deadlines follow clock.
func Start(clock clockwork.Clock) (*Services, error) {
	services := &Services{
		Push:        &fakepush.Service{},
		Gateway:     fakegateway.New(clock),
		clock:       clock,
		tokenSecret: []byte(rand.Text() + rand.Text()),
	}
	var err error
	if services.Redis, err = miniredis.Run(); err != nil {
		return nil, fmt.Errorf("start fake Redis: %w", err)
	}
	services.Redis.ClockTTL(true)
	services.redisClient = redis.NewClient(&redis.Options{Addr: services.Redis.Addr()})
	if services.S3, err = startS3(); err != nil {
		return nil, fmt.Errorf("start fake S3: %w", err)
	}
	if services.SMTP, err = fakesmtp.Start(); err != nil {
		return nil, fmt.Errorf("start fake SMTP server: %w", err)
	}
	if services.mailer, err = mail.NewClient(services.SMTP.GetClientConfig()); err != nil {
		return nil, err
	}
	services.GatewayServer = httptest.NewServer(services.Gateway)
	return services, nil
}

// Close stops every fake.
func (s *Services) Close() {
	s.GatewayServer.Close()
	s.S3.server.Close()
	_ = s.SMTP.Close()
	_ = s.redisClient.Close()
	s.Redis.Close()
}

// NewDependencies returns the dependencies of an App that uses db and these fakes.
func (s *Services) NewDependencies(db *database.DB, publicURL string) app.Dependencies {
	return app.Dependencies{
		DB:             db,
		Redis:          s.redisClient,
		Clock:          s.clock,
		Mailer:         s.mailer,
		Push:           s.Push,
		Storage:        filestorage.NewClient(s.S3.GetClientConfig()),
		PaymentGateway: payment.NewHTTPGateway(s.GatewayServer.URL+fakegateway.BasePath, fakegateway.APIKey),
		CardTokenURL:   fakegateway.TokenPath,
		PublicURL:      publicURL,
		TokenSecret:    s.tokenSecret,
		BcryptCost:     bcrypt.MinCost,
		// One delivery at a time keeps emails and push messages in the order of their causes.
		OutboxConcurrency: 1,
	}
}

// NewMux serves the API of application beside the gateway's card token and challenge pages.
// Absolute URLs use each request's Host header, so that they work from a phone on the local network.
func (s *Services) NewMux(application *app.App, options httpapi.Options) (*http.ServeMux, error) {
	options.GetBaseURL = func(request *http.Request) string { return "http://" + request.Host }
	router, err := application.API.NewRouter(options)
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.Handle("/", router)
	mux.Handle(fakegateway.BasePath+"/", s.Gateway)
	return mux, nil
}
