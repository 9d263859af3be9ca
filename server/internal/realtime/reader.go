package realtime

import (
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"golang.org/x/time/rate"

	"highbeam/server/internal/apperror"
)

// serve handles an authenticated socket's frames one at a time, in order, until the socket closes.
func (c *Conn) serve() {
	heartbeat := startHeartbeat(c)
	status := c.readFrames()
	heartbeat.stop()
	c.release(status)
}

func (c *Conn) readFrames() closeStatus {
	limits := &c.hub.config.Limits
	limiter := rate.NewLimiter(rate.Limit(limits.FramesPerSecond), limits.FrameBurst)
	consecutiveRefusalCount := 0
	c.socket.SetPongHandler(func(string) error { return c.extendReadDeadline() })
	for {
		if err := c.extendReadDeadline(); err != nil {
			return closeNormal
		}
		messageType, data, err := c.socket.ReadMessage()
		// Frames that were buffered before a revocation must not be handled after it.
		if err != nil || !c.writer.isOpen() {
			return closeNormal
		}
		request, err := parseFrame(data)
		if err != nil || messageType != websocket.TextMessage {
			return closeMalformedFrame
		}
		if limiter.Allow() {
			consecutiveRefusalCount = 0
			c.dispatch(request)
			continue
		}
		if consecutiveRefusalCount++; consecutiveRefusalCount > limits.FrameBurst {
			return closeRateLimited
		}
		c.sendError(request, apperror.ErrRateLimited)
	}
}

func (c *Conn) extendReadDeadline() error {
	return c.socket.SetReadDeadline(time.Now().Add(2 * c.hub.config.Limits.HeartbeatInterval))
}
