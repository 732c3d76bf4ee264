package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

const (
	pluginName     = "realtime"
	flushInterval  = 50 * time.Millisecond
	publishTimeout = 2 * time.Second
)

// Publisher sends events to Redis in batches. It is a GORM plugin, so that code that holds only a
// transaction can reach it: register it with DB.Use.
type Publisher struct {
	redis *redis.Client

	mutex   sync.Mutex
	pending []envelope
}

// NewPublisher returns a Publisher that queues events until Run sends them.
func NewPublisher(redisClient *redis.Client) *Publisher {
	return &Publisher{redis: redisClient}
}

// Name implements gorm.Plugin.
func (*Publisher) Name() string {
	return pluginName
}

// Initialize implements gorm.Plugin.
func (*Publisher) Initialize(*gorm.DB) error {
	return nil
}

// Run sends the queued events until ctx is cancelled, and then once more.
func (p *Publisher) Run(ctx context.Context) {
	ticks := time.Tick(flushInterval)
	wasFailing := false
	for isRunning := true; isRunning; {
		select {
		case <-ticks:
		case <-ctx.Done():
			isRunning = false
		}
		err := p.flush(context.WithoutCancel(ctx))
		if err != nil && !wasFailing {
			slog.WarnContext(ctx, "cannot publish live events", "error", err)
		}
		wasFailing = err != nil
	}
}

func (p *Publisher) enqueue(message envelope) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pending = append(p.pending, message)
}

// flush replaces a batch that it cannot send with one reset, which makes the clients reconnect and
// refetch. The queue therefore stays small while Redis is down.
func (p *Publisher) flush(ctx context.Context) error {
	p.mutex.Lock()
	batch := p.pending
	p.pending = nil
	p.mutex.Unlock()
	if len(batch) == 0 {
		return nil
	}

	encoded, err := json.Marshal(dropSupersededAvailability(batch))
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	if err := p.redis.Publish(ctx, redisChannel, encoded).Err(); err != nil {
		p.enqueue(envelope{Action: actionReset})
		return err
	}
	return nil
}
