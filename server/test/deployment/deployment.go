// Package deployment runs the production binary for the fault tests and the benchmark.
// It needs redis-server on PATH.
package deployment

import (
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"passfold/server/internal/database"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
	"passfold/server/test/localdb"
)

// Deployment is the production binary as an API and a worker process, with a Redis of its own.
type Deployment struct {
	// Server provides the schema, the fakes and the factories. Its clients send their requests to
	// APIProcess, and its own jobs never run.
	Server  *apitest.Server
	Gateway *apitest.Client

	RedisSocketPath string
	RedisProcess    *Process
	APIProcess      *Process
	WorkerProcess   *Process

	t            testing.TB
	binaryPath   string
	environment  []string
	afterConfirm atomic.Pointer[func()]
}

// Start starts a deployment with no data, which stops when the test ends. Each of settings is a
// KEY=value entry that overrides a default. LOG_LEVEL must stay at info, which reports readiness.
func Start(t testing.TB, settings ...string) *Deployment {
	t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	d := &Deployment{t: t, binaryPath: binaryPath, Server: apitest.NewServer(t)}
	// The binary uses the system clock, so the factories' times must be relative to it.
	d.Server.Clock.Advance(time.Since(apitest.StartTime))
	gatewayServer := httptest.NewServer(http.HandlerFunc(d.serveGateway))
	t.Cleanup(gatewayServer.Close)
	d.Gateway = apitest.NewClient(t, gatewayServer.URL)

	// A port chosen in advance could be taken by another program, so Redis uses a Unix socket and
	// the API reports the port that it was given. t.TempDir is too long for a socket path.
	d.RedisSocketPath = filepath.Join(os.TempDir(), "redis-"+rand.Text()+".sock")
	t.Cleanup(func() { _ = os.Remove(d.RedisSocketPath) })
	d.RedisProcess = startProcess(t, `(?i)ready to accept connections`, nil,
		"redis-server", "--port", "0", "--unixsocket", d.RedisSocketPath, "--save", "", "--dir", t.TempDir())
	d.environment = append(d.buildEnvironment(), settings...)
	d.APIProcess = startProcess(t, `"API started","address":"(.+)"`, d.environment, binaryPath, "serve")
	d.WorkerProcess = startProcess(t, `"worker started"`, d.environment, binaryPath, "worker")

	d.Server.Anonymous = apitest.NewClient(t, d.GetAPIURL())
	return d
}

// GetAPIURL returns another URL after each restart.
func (d *Deployment) GetAPIURL() string {
	return "http://" + d.APIProcess.readyMatch[1]
}

// buildEnvironment overrides every address that the developer's own environment might set.
func (d *Deployment) buildEnvironment() []string {
	smtp, s3 := d.Server.Fakes.SMTP.GetClientConfig(), d.Server.Fakes.S3.GetClientConfig()
	return append(os.Environ(),
		"DATABASE_URL="+localdb.GetURL(),
		"DATABASE_SCHEMA="+d.Server.Schema.Name,
		"DATABASE_MAX_CONNECTIONS=4",
		// The application name identifies this deployment's connections in pg_stat_activity.
		"PGAPPNAME="+d.Server.Schema.Name,
		"REDIS_URL=unix://"+d.RedisSocketPath,
		"HTTP_ADDR=127.0.0.1:0",
		"PUBLIC_URL=https://api.passfold.example",
		"TOKEN_SECRET="+string(d.Server.App.TokenSecret),
		"LOG_LEVEL=info",
		"RATE_LIMIT_PER_MINUTE=0",
		"SMTP_HOST="+smtp.Host,
		"SMTP_PORT="+strconv.Itoa(smtp.Port),
		"SMTP_TLS="+smtp.TLSMode,
		"SMTP_USERNAME=",
		"MAIL_FROM="+smtp.From,
		"S3_ENDPOINT="+s3.Endpoint,
		"S3_BUCKET="+s3.Bucket,
		"S3_ACCESS_KEY_ID="+s3.AccessKeyID,
		"S3_SECRET_ACCESS_KEY="+s3.SecretAccessKey,
		"PAYMENT_GATEWAY_URL="+d.Gateway.BaseURL+fakegateway.BasePath,
		"PAYMENT_GATEWAY_API_KEY="+fakegateway.APIKey,
		"PAYMENT_CARD_TOKEN_URL="+d.Gateway.BaseURL+fakegateway.TokenPath,
		"PUSH_GATEWAY_URL=",
		"PUSH_IOS_TOPIC=",
	)
}

func (d *Deployment) serveGateway(writer http.ResponseWriter, request *http.Request) {
	// net/http buffers a response this small until the handler returns.
	d.Server.Fakes.Gateway.ServeHTTP(writer, request)
	if hook := d.afterConfirm.Load(); hook != nil && strings.HasSuffix(request.URL.Path, "/confirm") {
		(*hook)()
	}
}

// SetAfterConfirm makes hook run each time the gateway has charged a card and has not yet answered.
func (d *Deployment) SetAfterConfirm(hook func()) {
	d.afterConfirm.Store(&hook)
}

// NewCommand returns a command that runs the binary with the deployment's settings.
func (d *Deployment) NewCommand(args ...string) *exec.Cmd {
	command := exec.Command(d.binaryPath, args...)
	command.Env = slices.Clone(d.environment)
	return command
}

// HasRow reads the database directly, because a read through the API can itself settle what is due.
func (d *Deployment) HasRow(table, condition string) bool {
	d.t.Helper()
	exists, err := database.Exists(d.Server.App.DB.WithContext(d.t.Context()).Table(table).Where(condition))
	require.NoError(d.t, err)
	return exists
}

// WaitForRow returns once a row of table matches condition.
func (d *Deployment) WaitForRow(table, condition string) {
	d.t.Helper()
	WaitUntil(d.t, table+" has a row where "+condition, func() bool { return d.HasRow(table, condition) })
}

// WaitForEmptyOutbox returns once the worker has delivered every message.
func (d *Deployment) WaitForEmptyOutbox() {
	d.t.Helper()
	WaitUntil(d.t, "the outbox is empty", func() bool { return !d.HasRow("outbox_messages", "true") })
}
