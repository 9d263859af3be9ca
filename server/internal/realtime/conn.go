package realtime

import (
	"context"
	"sync"

	"github.com/gofiber/contrib/v3/websocket"

	"highbeam/server/internal/access"
)

// Conn is one client's socket. Its exported methods are safe for concurrent use, also after it has closed.
type Conn struct {
	hub    *Hub
	socket *websocket.Conn
	writer *writer
	// token and identity do not change after authentication.
	token    string
	identity Identity

	mutex          sync.Mutex
	closeCallbacks map[string]func(context.Context)
	isReleased     bool
}

// Identity returns who authenticated the socket.
func (c *Conn) Identity() Identity {
	return c.identity
}

// Subscribe adds the socket to topic until Unsubscribe, Hub.UnsubscribeUser or the socket's close.
// The caller must have authorized the user for topic.
func (c *Conn) Subscribe(topic string) {
	c.hub.registry.subscribe(c, topic)
}

// Unsubscribe removes the socket from topic.
func (c *Conn) Unsubscribe(topic string) {
	c.hub.registry.unsubscribe(c, topic)
}

// IsSubscribed reports whether the socket receives the events of topic.
func (c *Conn) IsSubscribed(topic string) bool {
	return c.hub.registry.isSubscribed(c, topic)
}

// OnClose sets the callback for key, replacing an earlier one. It runs once, after the socket has closed and its
// last handler has returned, or at once in a new goroutine if that has already happened.
func (c *Conn) OnClose(key string, callback func(ctx context.Context)) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isReleased {
		go c.runCloseCallback(key, callback)
		return
	}
	if c.closeCallbacks == nil {
		c.closeCallbacks = map[string]func(context.Context){}
	}
	c.closeCallbacks[key] = callback
}

// RemoveOnClose removes the callback for key without running it.
func (c *Conn) RemoveOnClose(key string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	delete(c.closeCallbacks, key)
}

// release closes the socket with status unless it is already closing, unregisters it and runs its close callbacks.
func (c *Conn) release(status closeStatus) {
	defer c.hub.openSockets.Done()
	c.writer.close(status)
	c.hub.registry.remove(c)

	c.mutex.Lock()
	callbacks := c.closeCallbacks
	c.closeCallbacks = nil
	c.isReleased = true
	c.mutex.Unlock()

	for key, callback := range callbacks {
		c.runCloseCallback(key, callback)
	}
	<-c.writer.closed
}

func (c *Conn) runCloseCallback(key string, callback func(context.Context)) {
	ctx, cancel := c.newContext()
	defer cancel()
	err := callRecovering(func() error {
		callback(ctx)
		return nil
	})
	if err != nil {
		c.hub.logger.Error("close callback failed", "key", key, "error", err)
	}
}

// newContext returns a context with the viewer and the handler deadline.
// A disconnect does not cancel it, so a write that has started completes.
func (c *Conn) newContext() (context.Context, context.CancelFunc) {
	ctx := access.WithViewer(context.Background(), c.identity.Viewer)
	return context.WithTimeout(ctx, c.hub.config.Limits.HandlerTimeout)
}
