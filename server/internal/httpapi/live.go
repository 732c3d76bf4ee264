package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/realtime"
)

var errSubscriptionStale = errors.New("live events were lost")

// liveCredentials is the client's first WebSocket message.
type liveCredentials struct {
	Token      string    `json:"token"`
	BusinessID uuid.UUID `json:"businessId"`
}

func (s *Server) openLiveConnection(c *gin.Context) {
	socket, err := upgradeToLiveSocket(c)
	if err != nil {
		return
	}
	socket.closeWithError(s.serveLiveSocket(c.Request.Context(), socket))
}

// serveLiveSocket returns the reason why the connection ends.
func (s *Server) serveLiveSocket(ctx context.Context, socket liveSocket) error {
	credentials, err := socket.readCredentials()
	if err != nil {
		return err
	}
	claims, err := s.Auth.ParseToken(credentials.Token)
	if err != nil {
		return err
	}

	// Subscribing before authorizing leaves no gap in which a revocation goes unnoticed.
	subscribeCtx, cancel := context.WithTimeout(ctx, liveHandshakeTimeout)
	defer cancel()
	subscription, err := s.Hub.Subscribe(subscribeCtx, claims.UserID, credentials.BusinessID)
	if err != nil {
		return err
	}
	defer s.Hub.Unsubscribe(subscription)
	if err := s.authorizeLiveCredentials(ctx, credentials); err != nil {
		return err
	}

	if err := socket.writeEvent([]byte(`{"type":"ready"}`)); err != nil {
		return err
	}
	return s.forwardLiveEvents(ctx, socket, subscription, credentials)
}

func (s *Server) forwardLiveEvents(
	ctx context.Context, socket liveSocket, subscription *realtime.Subscription, credentials liveCredentials,
) error {
	readErrors := make(chan error, 1)
	go func() { readErrors <- socket.readUntilClosed() }()
	pingTicks := time.Tick(livePingInterval)

	var err error
	for err == nil {
		select {
		case encodedEvent := <-subscription.Events:
			err = socket.writeEvent(encodedEvent)
		case <-subscription.Reauthorize:
			err = s.authorizeLiveCredentials(ctx, credentials)
		case <-subscription.Stale:
			err = errSubscriptionStale
		case <-pingTicks:
			_, expiryErr := s.Auth.ParseToken(credentials.Token)
			err = errors.Join(expiryErr, socket.writePing())
		case err = <-readErrors:
		}
	}
	return err
}

func (s *Server) authorizeLiveCredentials(ctx context.Context, credentials liveCredentials) error {
	claims, err := s.Auth.ParseToken(credentials.Token)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	if credentials.BusinessID == uuid.Nil {
		_, err = auth.AuthorizeUser(s.DB.WithContext(ctx), claims.AuthSessionID)
	} else {
		_, err = business.AuthorizeScope(s.DB.WithContext(ctx), claims.AuthSessionID, credentials.BusinessID)
	}
	return err
}
