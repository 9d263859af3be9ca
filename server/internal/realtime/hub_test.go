package realtime_test

import (
	"context"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/realtime"
)

func TestMain(m *testing.M) {
	// fasthttp's date updater and compression workers last for the process, and its worker pool's cleaner sleeps for 10 s after a stop.
	goleak.VerifyTestMain(m,
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.updateServerDate.func1"),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp/stackless.funcWorker"),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.(*workerPool).Start.func2"))
}

func TestPublishToUsers_ReachesEachSocketOfThoseUsersOnce(t *testing.T) {
	node, user := startNode(t), newUser()
	phone, tablet, other := node.connect(t, user), node.connect(t, user), node.connect(t, newUser())

	node.note.PublishToUsers(Note{Text: "a"}, user.UserID, user.UserID)

	assert.Equal(t, "a", awaitNote(t, phone))
	assert.Equal(t, "a", awaitNote(t, tablet))
	phone.AssertNoEvent(t, "note")
	other.AssertNoEvent(t, "note")
}

func TestPublishToTopic_ReachesOnlySubscribers(t *testing.T) {
	node := startNode(t)
	subscriber, other := node.connectToTopic(t, newUser(), "room:1"), node.connectToTopic(t, newUser(), "room:2")

	node.note.PublishToTopic(Note{Text: "a"}, "room:1")

	assert.Equal(t, "a", awaitNote(t, subscriber))
	other.AssertNoEvent(t, "note")
}

func TestUnsubscribe_StopsTopicEvents(t *testing.T) {
	node := startNodeWithHandler(t, func(_ context.Context, conn *realtime.Conn) error {
		if !conn.IsSubscribed("room:1") {
			return apperror.ErrNotFound
		}
		conn.Unsubscribe("room:1")
		return nil
	})
	socket := node.connectToTopic(t, newUser(), "room:1")

	require.Empty(t, socket.Request(t, "run", realtime.Empty{}).ErrorCode())

	node.note.PublishToTopic(Note{Text: "a"}, "room:1")
	socket.AssertNoEvent(t, "note")
	assert.Equal(t, "not_found", socket.Request(t, "run", realtime.Empty{}).ErrorCode())
}

func TestPublish_DropsOnlyTheSlowConsumer(t *testing.T) {
	node, slowUser, user := startNode(t), newUser(), newUser()
	dialAndStopReading(t, node, slowUser)
	socket := node.connect(t, user)
	note := Note{Text: strings.Repeat("a", 256<<10)}

	waitUntil(t, func() bool {
		node.note.PublishToUsers(note, slowUser.UserID)
		return !node.hub.IsOnline(t.Context(), slowUser.UserID)
	})

	node.note.PublishToUsers(Note{Text: "b"}, user.UserID)
	assert.Equal(t, "b", awaitNote(t, socket))
}

func TestOnClose_RunsLatestCallbackOfEachKey(t *testing.T) {
	calls := make(chan string, 4)
	node := startNodeWithHandler(t, func(_ context.Context, conn *realtime.Conn) error {
		conn.OnClose("room", func(context.Context) { calls <- "replaced" })
		conn.OnClose("room", func(context.Context) { calls <- "latest" })
		conn.OnClose("stream", func(context.Context) { calls <- "removed" })
		conn.RemoveOnClose("stream")
		conn.OnClose("match", func(context.Context) { panic("contained") })
		return nil
	})
	socket := node.connect(t, newUser())
	socket.Request(t, "run", realtime.Empty{})

	socket.Close()

	assert.Equal(t, "latest", <-calls)
	require.NoError(t, node.hub.Close())
	assert.Empty(t, calls)
}

func TestOnClose_RunsCallbackSetAfterClose(t *testing.T) {
	conns := make(chan *realtime.Conn, 1)
	node := startNodeWithHandler(t, func(_ context.Context, conn *realtime.Conn) error {
		conns <- conn
		return nil
	})
	node.connect(t, newUser()).Request(t, "run", realtime.Empty{})
	require.NoError(t, node.hub.Close())

	var hasRun atomic.Bool
	(<-conns).OnClose("room", func(context.Context) { hasRun.Store(true) })

	waitUntil(t, hasRun.Load)
}

func TestClose_ClosesAuthenticatedAndPendingSockets(t *testing.T) {
	node := startNode(t)
	pending, authenticated := apitest.DialSocket(t, node.origin+"/ws", ""), node.connect(t, newUser())

	require.NoError(t, node.hub.Close())

	assert.EqualValues(t, websocket.StatusGoingAway, authenticated.AwaitClose(t))
	assert.EqualValues(t, websocket.StatusGoingAway, pending.AwaitClose(t))
}

func TestClose_RefusesNewSockets(t *testing.T) {
	node := startNode(t)
	require.NoError(t, node.hub.Close())

	socket := apitest.DialSocket(t, node.origin+"/ws", newUser().token)

	assert.EqualValues(t, websocket.StatusGoingAway, socket.AwaitClose(t))
}

func TestNewHub_KeepsTwoHubsOfOneNodeApart(t *testing.T) {
	node, user := newNode(t, miniredis.RunT(t)), newUser()
	config := node.config
	config.Name, config.Path = "Game", "/games/ws"
	config.Authenticate = func(ctx context.Context, token string) (realtime.Identity, error) {
		userID, isMatchToken := strings.CutPrefix(token, "match-")
		if !isMatchToken {
			return realtime.Identity{}, apperror.ErrUnauthenticated
		}
		return authenticate(ctx, userID)
	}
	gameHub := realtime.NewHub(node.router, node.api, config)
	require.NoError(t, gameHub.Start(t.Context()))
	t.Cleanup(func() { require.NoError(t, gameHub.Close()) })
	gameURL := node.start(t).origin + "/games/ws"

	socket := apitest.ConnectSocket(t, gameURL, "match-"+user.token)

	assert.Equal(t, "unknown_type", socket.Request(t, "echo", Note{Text: "a"}).ErrorCode())
	assert.False(t, node.hub.IsOnline(t.Context(), user.UserID))
	assert.Equal(t, closeCodeUnauthenticated, apitest.DialSocket(t, gameURL, user.token).AwaitClose(t))
}
