//go:build faults

package faults_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
)

func TestRedisFlushLosesNoQueuedEmail(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	d.Server.Fakes.SMTP.SetUnavailable(true)
	d.bookByCard(customer)
	d.waitForOutboxRetry()
	redisClient := redis.NewClient(&redis.Options{Network: "unix", Addr: d.RedisSocketPath})
	defer redisClient.Close()

	require.NoError(t, redisClient.FlushAll(t.Context()).Err())

	d.Server.Fakes.SMTP.SetUnavailable(false)
	d.WaitForEmptyOutbox()
	assert.Len(t, d.Server.Fakes.SMTP.ListEmails(customer.User.Email), 1)
}

func TestBookingWorksWhileRedisIsDown(t *testing.T) {
	d := startDeployment(t)

	d.RedisProcess.Kill()

	assert.Equal(t, api.BookingStatusConfirmed, d.bookByCard(d.studio.CreateCustomer()).Status)
}

func TestEmailQueuedDuringRedisOutageIsSentOnce(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	d.RedisProcess.Kill()
	d.bookByCard(customer)

	d.RedisProcess.Start()

	d.WaitForEmptyOutbox()
	assert.Len(t, d.Server.Fakes.SMTP.ListEmails(customer.User.Email), 1)
}

func TestLiveEventsResumeAfterRedisOutage(t *testing.T) {
	d := startDeployment(t)
	customer := d.studio.CreateCustomer()
	staleConnection := customer.OpenLiveConnection()
	d.RedisProcess.Kill()
	require.Equal(t, websocket.CloseTryAgainLater, staleConnection.WaitForClose())
	d.RedisProcess.Start()
	connection := customer.OpenLiveConnection()

	customer.CreateHold(d.studio.CreateSession().ID)

	assert.Equal(t, new(9), connection.WaitForEvent("availability").RemainingCapacity)
}
