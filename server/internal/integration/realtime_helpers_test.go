package integration

import (
	"context"
	"log/slog"
	"net"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apitest"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/realtime"
)

const (
	closeCodeUnauthenticated = 4401
	closeCodeAuthTimeout     = 4408
)

type hubNote struct {
	Text  string `json:"text" minGraphemes:"1" maxGraphemes:"10"`
	Level string `json:"level,omitempty" enum:"low,high"`
}

type hubUser struct {
	realtime.Identity
	token string
}

// newHubUser returns a user whose token is its user id, which is also its session id.
func newHubUser() hubUser {
	id := uuid.New()
	identity, _ := authenticateHubUser(context.Background(), id.String())
	return hubUser{Identity: identity, token: id.String()}
}

func authenticateHubUser(_ context.Context, token string) (realtime.Identity, error) {
	id, err := uuid.Parse(token)
	if err != nil {
		return realtime.Identity{}, apperror.ErrUnauthenticated
	}
	viewer := access.Viewer{UserID: id, SessionID: id, Role: model.RoleDriver, IsOnboarded: true}
	return realtime.Identity{Viewer: viewer}, nil
}

// hubNode is a hub with the requests echo and subscribe, and the event note.
type hubNode struct {
	hub    *realtime.Hub
	router *fiber.App
	api    *httpapi.API
	config realtime.Config
	note   realtime.Event[hubNote]
	origin string
}

func newHubNode(t *testing.T, redisServer *miniredis.Miniredis, options ...func(*realtime.Config)) *hubNode {
	t.Helper()
	logger := slog.New(slog.DiscardHandler)
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	node := &hubNode{router: httpapi.NewRouter(httpapi.RouterConfig{}, logger), config: realtime.Config{
		Name: "Test", Path: "/ws", Authenticate: authenticateHubUser, Limits: realtime.DefaultLimits(), Redis: client, Logger: logger,
	}}
	for _, option := range options {
		option(&node.config)
	}
	node.api = httpapi.NewAPI(node.router, nil, nil, nil, logger)
	node.hub = realtime.NewHub(node.router, node.api, node.config)
	node.note = realtime.NewEvent[hubNote](node.hub, "note")
	realtime.Handle(node.hub, "echo", access.Drivers, func(_ context.Context, _ *realtime.Conn, note hubNote) (hubNote, error) {
		return note, nil
	})
	realtime.Handle(node.hub, "subscribe", access.Drivers,
		func(_ context.Context, conn *realtime.Conn, topic hubNote) (realtime.Empty, error) {
			conn.Subscribe(topic.Text)
			return realtime.Empty{}, nil
		})
	return node
}

func startHubNode(t *testing.T, options ...func(*realtime.Config)) *hubNode {
	t.Helper()
	return newHubNode(t, miniredis.RunT(t), options...).start(t)
}

// startHubNodeWithHandler starts a node whose request "run" calls handler.
func startHubNodeWithHandler(t *testing.T, handler func(ctx context.Context, conn *realtime.Conn) error) *hubNode {
	t.Helper()
	node := newHubNode(t, miniredis.RunT(t))
	node.handleRun(access.Drivers, handler)
	return node.start(t)
}

func (n *hubNode) handleRun(audience access.Audience, handler func(ctx context.Context, conn *realtime.Conn) error) {
	realtime.Handle(n.hub, "run", audience, func(ctx context.Context, conn *realtime.Conn, _ realtime.Empty) (realtime.Empty, error) {
		return realtime.Empty{}, handler(ctx, conn)
	})
}

func (n *hubNode) start(t *testing.T) *hubNode {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	n.origin = "ws://" + listener.Addr().String()
	require.NoError(t, n.hub.Start(t.Context()))
	stopped := make(chan error, 1)
	go func() { stopped <- n.router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	t.Cleanup(func() {
		require.NoError(t, n.hub.Close())
		require.NoError(t, listener.Close())
		require.NoError(t, <-stopped)
	})
	return n
}

func (n *hubNode) connect(t *testing.T, user hubUser) *apitest.Socket {
	t.Helper()
	return apitest.ConnectSocket(t, n.origin+"/ws", user.token)
}

func (n *hubNode) connectToTopic(t *testing.T, user hubUser, topic string) *apitest.Socket {
	t.Helper()
	socket := n.connect(t, user)
	require.Empty(t, socket.Request(t, "subscribe", hubNote{Text: topic}).ErrorCode())
	return socket
}

func awaitNote(t *testing.T, socket *apitest.Socket) string {
	t.Helper()
	return apitest.DecodeFrame[hubNote](t, socket.AwaitEvent(t, "note")).Text
}
