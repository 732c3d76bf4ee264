// Package devclock provides a running clock that can be moved.
package devclock

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// Clock is the system clock plus an offset.
type Clock struct {
	clockwork.Clock
	offset atomic.Int64
}

// New returns a Clock that shows the system time.
func New() *Clock {
	return &Clock{Clock: clockwork.NewRealClock()}
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// SetTime moves the clock, forwards or backwards, to instant.
func (c *Clock) SetTime(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

// Now implements clockwork.Clock, at the precision of JavaScript's Date.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).Truncate(time.Millisecond)
}

// Since implements clockwork.Clock.
func (c *Clock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

// Until implements clockwork.Clock.
func (c *Clock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}
