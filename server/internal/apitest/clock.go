package apitest

import (
	"sync/atomic"
	"time"

	"highbeam/server/internal/model"
)

// Clock runs at the speed of the system clock, at an offset that a test controls.
type Clock struct {
	offset atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).UTC().Truncate(time.Microsecond)
}

// Advance moves the clock forward. A session expires after 30 days: Client.RenewSession replaces it.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

// GetDate returns the UTC date dayCount days from now.
func (c *Clock) GetDate(dayCount int) model.Date {
	return model.GetDate(c.Now()).AddDays(dayCount)
}
