//go:build faults

package faults_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
	"passfold/server/test/localdb"
)

// deployment is the production binary as an API and a worker process, with a Redis of its own.
type deployment struct {
	t *testing.T
	// server provides the schema, the fakes and the factories. Its own jobs never run.
	server *apitest.Server
	// studio and its customers send their requests to the API process.
	studio  *apitest.Business
	gateway *apitest.Client

	environment                             []string
	redisSocketPath                         string
	redisProcess, apiProcess, workerProcess *process
	// afterConfirm runs when the gateway has charged a card and has not yet answered.
	afterConfirm atomic.Pointer[func()]
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{t: t, server: apitest.NewServer(t)}
	// The binary uses the system clock, so the factories' times must be relative to it.
	d.server.Clock.Advance(time.Since(apitest.StartTime))
	gatewayServer := httptest.NewServer(http.HandlerFunc(d.serveGateway))
	t.Cleanup(gatewayServer.Close)
	d.gateway = apitest.NewClient(t, gatewayServer.URL)

	// A port chosen in advance could be taken by another program, so Redis uses a Unix socket and
	// the API reports the port that it was given.
	d.redisSocketPath = filepath.Join(filepath.Dir(binaryPath), "redis.sock")
	d.redisProcess = startProcess(t, `(?i)ready to accept connections`, nil,
		"redis-server", "--port", "0", "--unixsocket", d.redisSocketPath, "--save", "", "--dir", t.TempDir())
	d.environment = d.buildEnvironment()
	d.apiProcess = startProcess(t, `"API started","address":"(.+)"`, d.environment, binaryPath, "serve")
	d.workerProcess = startProcess(t, `"worker started"`, d.environment, binaryPath, "worker")

	d.server.Anonymous = apitest.NewClient(t, "http://"+d.getAPIAddress())
	d.studio = d.server.CreateBusiness()
	return d
}

// getAPIAddress returns another address after each restart.
func (d *deployment) getAPIAddress() string {
	return d.apiProcess.readyMatch[1]
}

// buildEnvironment overrides every address that the developer's own environment might set.
func (d *deployment) buildEnvironment() []string {
	smtp, s3 := d.server.Fakes.SMTP.GetClientConfig(), d.server.Fakes.S3.GetClientConfig()
	return append(os.Environ(),
		"DATABASE_URL="+localdb.GetURL(),
		"DATABASE_SCHEMA="+d.server.Schema.Name,
		"DATABASE_MAX_CONNECTIONS=4",
		// dropDatabaseConnections finds this deployment's connections by their application name.
		"PGAPPNAME="+d.server.Schema.Name,
		"REDIS_URL=unix://"+d.redisSocketPath,
		"HTTP_ADDR=127.0.0.1:0",
		"PUBLIC_URL=https://api.passfold.example",
		"TOKEN_SECRET="+string(d.server.App.TokenSecret),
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
		"PAYMENT_GATEWAY_URL="+d.gateway.BaseURL+fakegateway.BasePath,
		"PAYMENT_GATEWAY_API_KEY="+fakegateway.APIKey,
		"PAYMENT_CARD_TOKEN_URL="+d.gateway.BaseURL+fakegateway.TokenPath,
		"PUSH_GATEWAY_URL=",
		"PUSH_IOS_TOPIC=",
	)
}

func (d *deployment) serveGateway(writer http.ResponseWriter, request *http.Request) {
	// net/http buffers a response this small until the handler returns.
	d.server.Fakes.Gateway.ServeHTTP(writer, request)
	if hook := d.afterConfirm.Load(); hook != nil && strings.HasSuffix(request.URL.Path, "/confirm") {
		(*hook)()
	}
}

// bookByCard books a new session at 15.00.
func (d *deployment) bookByCard(customer *apitest.Customer) api.Booking {
	d.t.Helper()
	hold := customer.CreateHold(d.studio.CreateSession().ID)
	customer.PayOrder(*hold.OrderID, d.gateway.NewCard(fakegateway.ApprovedVisa))
	return customer.GetBooking(hold.ID)
}

func (d *deployment) listIntents(orderID uuid.UUID) []apitest.Intent {
	d.t.Helper()
	path := fakegateway.BasePath + "/intents?orderId=" + orderID.String()
	return apitest.Get[struct{ Items []apitest.Intent }](d.gateway, path).Items
}

// countRows reads the database directly, because a read through the API can itself settle what is due.
func (d *deployment) countRows(table, condition string) int64 {
	d.t.Helper()
	var rowCount int64
	require.NoError(d.t, d.server.App.DB.WithContext(d.t.Context()).Table(table).Where(condition).Count(&rowCount).Error)
	return rowCount
}

func (d *deployment) waitForOutboxRetry() {
	d.t.Helper()
	waitUntil(d.t, "an outbox message is retried", func() bool { return d.countRows("outbox_messages", "attempt_count > 1") > 0 })
}

func (d *deployment) waitForEmptyOutbox() {
	d.t.Helper()
	waitUntil(d.t, "the outbox is empty", func() bool { return d.countRows("outbox_messages", "true") == 0 })
}
