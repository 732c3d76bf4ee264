package payments_test

import (
	"context"
	"io"
	"net/http"
	"runtime"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/internal/app"
	"passfold/server/internal/httpapi"
	"passfold/server/internal/payment"
	"passfold/server/test/apitest"
	"passfold/server/test/fakegateway"
)

// crashingGateway ends the request's goroutine after the card is charged, as a crash would.
type crashingGateway struct{ payment.Gateway }

func (g crashingGateway) Confirm(ctx context.Context, intentID uuid.UUID, cardToken string) (payment.Intent, error) {
	defer runtime.Goexit()
	return g.Gateway.Confirm(ctx, intentID, cardToken)
}

func crashAfterCharge(dependencies *app.Dependencies, _ *httpapi.Options) {
	dependencies.PaymentGateway = crashingGateway{dependencies.PaymentGateway}
}

// droppingGateway loses every confirm request before it reaches the gateway.
type droppingGateway struct{ payment.Gateway }

func (droppingGateway) Confirm(context.Context, uuid.UUID, string) (payment.Intent, error) {
	return payment.Intent{}, context.DeadlineExceeded
}

func dropConfirmRequests(dependencies *app.Dependencies, _ *httpapi.Options) {
	dependencies.PaymentGateway = droppingGateway{dependencies.PaymentGateway}
}

func payWithTimeout(customer *apitest.Customer, orderID uuid.UUID) api.Order {
	return apitest.Decode[api.Order](customer.TryPayOrder(orderID, customer.NewCard(fakegateway.TimeoutCard)), http.StatusOK)
}

func TestTimeoutLeavesTheOrderPending(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	pending := payWithTimeout(customer, holdSession(customer))

	assert.Equal(t, api.OrderStatusPending, pending.Status)
	assert.Equal(t, &api.PaymentAttempt{Status: "processing"}, pending.LastPaymentAttempt)
}

func TestReadingTheOrderAfterATimeoutCompletesIt(t *testing.T) {
	t.Parallel()
	_, _, customer := startStudio(t)

	pending := payWithTimeout(customer, holdSession(customer))

	assert.Equal(t, api.OrderStatusPaid, customer.GetOrder(pending.ID).Status)
}

func TestChargeSurvivesACrashBeforeTheOrderIsUpdated(t *testing.T) {
	t.Parallel()
	server, studio, customer := startStudio(t)
	hold := customer.CreateHold(studio.CreateSession().ID)
	body := customer.PreparePayment(*hold.OrderID, customer.NewCard(fakegateway.ApprovedVisa))
	crashingClient := customer.WithInstance(server.StartInstance(crashAfterCharge))
	_, err := crashingClient.TrySend(http.MethodPost, "/orders/"+hold.OrderID.String()+"/pay", body)
	require.ErrorIs(t, err, io.EOF)

	server.RunDueJobs()

	assert.Equal(t, api.BookingStatusConfirmed, customer.GetBooking(hold.ID).Status)
	assert.Equal(t, api.OrderStatusPaid, customer.GetOrder(*hold.OrderID).Status)
	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, server.ListIntents(*hold.OrderID))
}

func TestPayWhileAnAttemptIsProcessingStartsNoOther(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t, dropConfirmRequests)
	orderID := holdSession(customer)
	payWithTimeout(customer, orderID)

	customer.TryPayOrder(orderID, customer.NewCard(fakegateway.ApprovedVisa)).RequireStatus(http.StatusOK)

	assert.Equal(t, []apitest.Intent{{Status: "created", Amount: 1500}}, server.ListIntents(orderID))
}

func TestAttemptThatIsUnconfirmedAfterAMinuteHasFailed(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t, dropConfirmRequests)
	pending := payWithTimeout(customer, holdSession(customer))

	server.AdvanceClock(time.Minute)

	assert.Equal(t, &api.PaymentAttempt{Status: "failed"}, customer.GetOrder(pending.ID).LastPaymentAttempt)
}

func TestAttemptStaysOpenWhileTheGatewayIsDown(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	pending := payWithTimeout(customer, holdSession(customer))
	server.Fakes.Gateway.SetUnavailable(true)

	server.AdvanceClock(5 * time.Minute)

	assert.Equal(t, &api.PaymentAttempt{Status: "processing"}, customer.GetOrder(pending.ID).LastPaymentAttempt)
}

func TestPayCanBeRetriedAtOnceAfterAGatewayOutage(t *testing.T) {
	t.Parallel()
	server, _, customer := startStudio(t)
	orderID := holdSession(customer)
	server.Fakes.Gateway.SetUnavailable(true)
	customer.TryPayOrder(orderID, customer.NewCard(fakegateway.ApprovedVisa)).
		RequireError(http.StatusServiceUnavailable, "service_unavailable")
	server.Fakes.Gateway.SetUnavailable(false)

	customer.PayOrder(orderID)

	assert.Equal(t, []apitest.Intent{{Status: "succeeded", Amount: 1500}}, server.ListIntents(orderID))
}
