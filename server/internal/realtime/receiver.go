package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	// receiveTimeout is the silence after which Redis is pinged, and the time that it has to answer.
	receiveTimeout = 5 * time.Second
	reconnectDelay = time.Second
)

// Run keeps the Hub subscribed to Redis until ctx is cancelled. Each time the subscription ends,
// the Hub's own subscriptions are told that they are stale.
func (h *Hub) Run(ctx context.Context) {
	for {
		err := h.receiveEnvelopes(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.WarnContext(ctx, "resubscribing to live events", "error", err)
		}
	}
}

// receiveEnvelopes does not use PubSub.Channel, which reconnects without reporting the gap.
func (h *Hub) receiveEnvelopes(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	pubsub := h.redis.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = pubsub.Close() })

	// The first reply confirms the subscription.
	if _, err := pubsub.ReceiveTimeout(ctx, receiveTimeout); err != nil {
		return err
	}
	h.markConnected()
	defer h.markDisconnected()

	for {
		reply, err := receiveReply(ctx, pubsub)
		if err != nil {
			return err
		}
		if message, ok := reply.(*redis.Message); ok {
			if err := h.dispatchBatch(message.Payload); err != nil {
				return err
			}
		}
	}
}

// receiveReply returns the next message or pong, or an error when the connection is dead.
func receiveReply(ctx context.Context, pubsub *redis.PubSub) (any, error) {
	reply, err := pubsub.ReceiveTimeout(ctx, receiveTimeout)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}
	if err := pubsub.Ping(ctx); err != nil {
		return nil, err
	}
	return pubsub.ReceiveTimeout(ctx, receiveTimeout)
}

func (h *Hub) dispatchBatch(encodedBatch string) error {
	var batch []envelope
	if err := json.Unmarshal([]byte(encodedBatch), &batch); err != nil {
		return fmt.Errorf("decode message on %s: %w", redisChannel, err)
	}
	for _, message := range batch {
		if err := h.dispatchEnvelope(message); err != nil {
			return err
		}
	}
	return nil
}
