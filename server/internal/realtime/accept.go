package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"highbeam/server/internal/httpapi"
)

// acceptSocket authenticates an upgraded socket. It returns once the socket is ready, so that Fiber frees the
// request and this goroutine, whose stack has grown during the database query.
func (h *Hub) acceptSocket(socket *websocket.Conn) {
	conn := &Conn{hub: h, socket: socket, writer: newWriter(socket, h.config.Limits.MaxQueuedBytes)}
	if !h.trackSocket(conn) {
		conn.writer.close(closeShutdown)
		return
	}
	socket.SetReadLimit(h.config.Limits.MaxFrameBytes)
	if status, isRefused := conn.admit(); isRefused {
		conn.release(status)
		return
	}
	h.ready.SendToConn(Empty{}, conn)
	go conn.serve()
}

// admit authenticates the socket and registers it for its user's events.
func (c *Conn) admit() (status closeStatus, isRefused bool) {
	c.token = httpapi.ParseBearerToken(c.socket.Headers(fiber.HeaderAuthorization))
	if c.token == "" {
		if status, isRefused = c.readTokenFrame(); isRefused {
			return status, true
		}
	}

	revocationCount := c.hub.revocationCount.Load()
	if c.identity, status, isRefused = c.hub.authenticate(c.token); isRefused {
		return status, true
	}
	closeAll(c.hub.registry.addToUser(c, c.hub.config.Limits.MaxSocketsPerUser), closeTooManySockets)
	// A revocation between the query and the registration could not find this socket.
	if c.hub.revocationCount.Load() != revocationCount {
		_, status, isRefused = c.hub.authenticate(c.token)
	}
	return status, isRefused
}

func (c *Conn) readTokenFrame() (status closeStatus, isRefused bool) {
	timer := time.AfterFunc(c.hub.config.Limits.AuthTimeout, func() { c.writer.close(closeAuthTimeout) })
	defer timer.Stop()
	_, data, err := c.socket.ReadMessage()
	if err != nil {
		return closeNormal, true
	}
	var payload struct {
		Token string `json:"token"`
	}
	first, err := parseFrame(data)
	if err != nil || first.Type != typeAuth || json.Unmarshal(first.Payload, &payload) != nil {
		return closeUnauthenticated, true
	}
	c.token = payload.Token
	return closeStatus{}, false
}

// authenticate distinguishes a refused token, which signs the app out, from a temporary failure.
func (h *Hub) authenticate(token string) (identity Identity, status closeStatus, isRefused bool) {
	ctx, cancel := context.WithTimeout(context.Background(), h.config.Limits.HandlerTimeout)
	defer cancel()
	err := callRecovering(func() (err error) {
		identity, err = h.config.Authenticate(ctx, token)
		return err
	})
	switch {
	case err == nil:
		return identity, closeStatus{}, false
	case httpapi.BuildProblem(ctx, h.logger, err).Status >= http.StatusInternalServerError:
		return Identity{}, closeUnavailable, true
	default:
		return Identity{}, closeUnauthenticated, true
	}
}
