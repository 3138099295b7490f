package fake

import (
	"sync"
	"time"
)

// Clock is a settable clock.
type Clock struct {
	mutex     sync.Mutex
	instant   time.Time
	setAt     time.Time
	isRunning bool
}

// NewStoppedClock returns a clock that stays at instant until it is set.
func NewStoppedClock(instant time.Time) *Clock {
	return &Clock{instant: instant}
}

// NewRunningClock returns a clock that starts at real time and keeps running after it is set.
func NewRunningClock() *Clock {
	now := time.Now()
	return &Clock{instant: now, setAt: now, isRunning: true}
}

// Now returns the clock's instant in UTC.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isRunning {
		return c.instant.Add(time.Since(c.setAt)).UTC()
	}
	return c.instant.UTC()
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.instant, c.setAt = instant, time.Now()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.instant = c.instant.Add(duration)
}
