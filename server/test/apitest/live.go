package apitest

import (
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/testdb"
)

const liveEventTimeout = 20 * time.Second

// LiveConnection is a client's WebSocket connection.
type LiveConnection struct {
	t    testdb.TB
	conn *websocket.Conn
}

// OpenLiveConnection connects with the client's token and business, and waits until it is ready.
func (c *Client) OpenLiveConnection() *LiveConnection {
	c.T.Helper()
	connection := c.DialLiveConnection()
	connection.WaitForEvent("ready")
	return connection
}

// DialLiveConnection is OpenLiveConnection for credentials that the server may refuse.
func (c *Client) DialLiveConnection() *LiveConnection {
	c.T.Helper()
	conn, response, err := new(websocket.Dialer).Dial("ws"+strings.TrimPrefix(c.BaseURL, "http")+"/ws", nil)
	require.NoError(c.T, err)
	defer response.Body.Close()
	c.T.Cleanup(func() { _ = conn.Close() })

	credentials := JSON{"token": strings.TrimPrefix(c.header.Get("Authorization"), "Bearer ")}
	if businessID := c.header.Get("X-Business-Id"); businessID != "" {
		credentials["businessId"] = businessID
	}
	require.NoError(c.T, conn.WriteJSON(credentials))
	return &LiveConnection{t: c.T, conn: conn}
}

// ReadEvent returns the next event.
func (l *LiveConnection) ReadEvent() api.LiveEvent {
	l.t.Helper()
	var event api.LiveEvent
	require.NoError(l.t, l.conn.SetReadDeadline(time.Now().Add(liveEventTimeout)))
	require.NoError(l.t, l.conn.ReadJSON(&event))
	return event
}

// WaitForEvent returns the next event of eventType, and discards those before it.
func (l *LiveConnection) WaitForEvent(eventType api.LiveEventType) api.LiveEvent {
	l.t.Helper()
	for {
		if event := l.ReadEvent(); event.Type == eventType {
			return event
		}
	}
}

// WaitForClose discards events until the server closes the connection, and returns the close code.
func (l *LiveConnection) WaitForClose() int {
	l.t.Helper()
	err := l.conn.SetReadDeadline(time.Now().Add(liveEventTimeout))
	for err == nil {
		_, _, err = l.conn.NextReader()
	}
	var closeErr *websocket.CloseError
	require.ErrorAs(l.t, err, &closeErr)
	return closeErr.Code
}
