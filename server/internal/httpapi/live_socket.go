package httpapi

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"passfold/server/internal/apperror"
)

const (
	liveHandshakeTimeout = 10 * time.Second
	liveWriteTimeout     = 10 * time.Second
	livePingInterval     = 25 * time.Second
	livePongTimeout      = 2*livePingInterval + liveWriteTimeout
	liveMaxMessageBytes  = 2 << 10
)

// liveCloseCodes holds the close codes after which the client must not reconnect unchanged.
var liveCloseCodes = map[apperror.Code]int{
	apperror.InvalidRequest:  websocket.ClosePolicyViolation,
	apperror.Unauthenticated: 4401,
	apperror.Forbidden:       4403,
}

// liveSocket is a WebSocket connection with a deadline on every read and write.
// One goroutine reads and one writes.
type liveSocket struct {
	conn *websocket.Conn
}

// upgradeToLiveSocket has answered the request when it returns an error.
func upgradeToLiveSocket(c *gin.Context) (liveSocket, error) {
	upgrader := websocket.Upgrader{
		// The token arrives in a message, not in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			WriteError(c, apperror.NewInvalidField("Upgrade", "the request must be a WebSocket handshake"))
		},
	}
	// Only the request log reads this status: the upgrader writes to the raw connection.
	c.Status(http.StatusSwitchingProtocols)
	conn, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return liveSocket{}, err
	}
	conn.SetReadLimit(liveMaxMessageBytes)
	return liveSocket{conn: conn}, nil
}

func (s liveSocket) readCredentials() (liveCredentials, error) {
	var credentials liveCredentials
	if err := s.conn.SetReadDeadline(time.Now().Add(liveHandshakeTimeout)); err != nil {
		return credentials, err
	}
	_, message, err := s.conn.ReadMessage()
	if err != nil {
		return credentials, err
	}
	if err := json.Unmarshal(message, &credentials); err != nil {
		return credentials, apperror.New(apperror.InvalidRequest, "the first message must be {token, businessId?}")
	}
	return credentials, nil
}

// readUntilClosed discards messages, and returns when the client closes or stops answering pings.
func (s liveSocket) readUntilClosed() error {
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(livePongTimeout)) }
	s.conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.conn.NextReader()
	}
	return err
}

func (s liveSocket) writeEvent(encodedEvent []byte) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(liveWriteTimeout)); err != nil {
		return err
	}
	return s.conn.WriteMessage(websocket.TextMessage, encodedEvent)
}

func (s liveSocket) writePing() error {
	return s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(liveWriteTimeout))
}

// closeWithError tells the client whether to reconnect. The client may already be gone.
func (s liveSocket) closeWithError(reason error) {
	message := websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "reconnect and refetch")
	appErr := toAppError(reason)
	if closeCode, ok := liveCloseCodes[appErr.Code]; ok {
		message = websocket.FormatCloseMessage(closeCode, appErr.Message)
	}
	_ = s.conn.WriteControl(websocket.CloseMessage, message, time.Now().Add(liveWriteTimeout))
	_ = s.conn.Close()
}
