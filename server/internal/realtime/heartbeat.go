package realtime

import (
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
)

// heartbeat pings one socket and periodically authenticates its token again, which catches an expiry and a
// revocation that never reached this node. It runs on a timer, so it needs no goroutine between ticks.
type heartbeat struct {
	conn *Conn

	mutex          sync.Mutex
	timer          *time.Timer
	tokenCheckTime time.Time
	isStopped      bool
}

func startHeartbeat(conn *Conn) *heartbeat {
	h := &heartbeat{conn: conn, tokenCheckTime: time.Now()}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.timer = time.AfterFunc(conn.hub.config.Limits.HeartbeatInterval, h.runTick)
	return h
}

// stop waits for a running tick.
func (h *heartbeat) stop() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopped = true
	h.timer.Stop()
}

func (h *heartbeat) runTick() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return
	}
	limits := &h.conn.hub.config.Limits
	h.timer.Reset(limits.HeartbeatInterval)
	// A ping that cannot be written gets no pong, so the read deadline closes the socket.
	_ = h.conn.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))

	if time.Since(h.tokenCheckTime) < limits.TokenCheckInterval {
		return
	}
	h.tokenCheckTime = time.Now()
	if _, status, _ := h.conn.hub.authenticate(h.conn.token); status == closeUnauthenticated {
		h.conn.writer.close(status)
	}
}
