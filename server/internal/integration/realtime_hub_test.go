package integration

import (
	"context"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/realtime"
)

func TestPublishToUsers_ReachesEachSocketOfThoseUsersOnce(t *testing.T) {
	node, user := startHubNode(t), newHubUser()
	phone, tablet, other := node.connect(t, user), node.connect(t, user), node.connect(t, newHubUser())

	node.note.PublishToUsers(hubNote{Text: "a"}, user.UserID, user.UserID)

	assert.Equal(t, "a", awaitNote(t, phone))
	assert.Equal(t, "a", awaitNote(t, tablet))
	phone.AssertNoEvent(t, "note")
	other.AssertNoEvent(t, "note")
}

func TestPublishToTopic_ReachesOnlySubscribers(t *testing.T) {
	node := startHubNode(t)
	subscriber, other := node.connectToTopic(t, newHubUser(), "room:1"), node.connectToTopic(t, newHubUser(), "room:2")

	node.note.PublishToTopic(hubNote{Text: "a"}, "room:1")

	assert.Equal(t, "a", awaitNote(t, subscriber))
	other.AssertNoEvent(t, "note")
}

func TestUnsubscribe_StopsTopicEvents(t *testing.T) {
	node := startHubNodeWithHandler(t, func(_ context.Context, conn *realtime.Conn) error {
		if !conn.IsSubscribed("room:1") {
			return apperror.ErrNotFound
		}
		conn.Unsubscribe("room:1")
		return nil
	})
	socket := node.connectToTopic(t, newHubUser(), "room:1")

	require.Empty(t, socket.Request(t, "run", realtime.Empty{}).ErrorCode())

	node.note.PublishToTopic(hubNote{Text: "a"}, "room:1")
	socket.AssertNoEvent(t, "note")
	assert.Equal(t, "not_found", socket.Request(t, "run", realtime.Empty{}).ErrorCode())
}

func TestPublish_DropsOnlyTheSlowConsumer(t *testing.T) {
	node, slowUser, user := startHubNode(t), newHubUser(), newHubUser()
	dialAndStopReading(t, node, slowUser)
	socket := node.connect(t, user)
	note := hubNote{Text: strings.Repeat("a", 256<<10)}

	require.Eventually(t, func() bool {
		node.note.PublishToUsers(note, slowUser.UserID)
		return !node.hub.IsOnline(t.Context(), slowUser.UserID)
	}, 30*time.Second, 5*time.Millisecond)

	node.note.PublishToUsers(hubNote{Text: "b"}, user.UserID)
	assert.Equal(t, "b", awaitNote(t, socket))
}

func TestOnClose_RunsLatestCallbackOfEachKey(t *testing.T) {
	calls := make(chan string, 4)
	node := startHubNodeWithHandler(t, func(_ context.Context, conn *realtime.Conn) error {
		conn.OnClose("room", func(context.Context) { calls <- "replaced" })
		conn.OnClose("room", func(context.Context) { calls <- "latest" })
		conn.OnClose("stream", func(context.Context) { calls <- "removed" })
		conn.RemoveOnClose("stream")
		conn.OnClose("match", func(context.Context) { panic("contained") })
		return nil
	})
	socket := node.connect(t, newHubUser())
	socket.Request(t, "run", realtime.Empty{})

	socket.Close()

	assert.Equal(t, "latest", <-calls)
	require.NoError(t, node.hub.Close())
	assert.Empty(t, calls)
}

func TestOnClose_RunsCallbackSetAfterClose(t *testing.T) {
	conns := make(chan *realtime.Conn, 1)
	node := startHubNodeWithHandler(t, func(_ context.Context, conn *realtime.Conn) error {
		conns <- conn
		return nil
	})
	node.connect(t, newHubUser()).Request(t, "run", realtime.Empty{})
	require.NoError(t, node.hub.Close())

	var hasRun atomic.Bool
	(<-conns).OnClose("room", func(context.Context) { hasRun.Store(true) })

	waitUntil(t, "the callback has run", hasRun.Load)
}

func TestClose_ClosesAuthenticatedAndPendingSockets(t *testing.T) {
	node := startHubNode(t)
	pending, authenticated := apitest.DialSocket(t, node.origin+"/ws", ""), node.connect(t, newHubUser())

	require.NoError(t, node.hub.Close())

	assert.EqualValues(t, websocket.StatusGoingAway, authenticated.AwaitClose(t))
	assert.EqualValues(t, websocket.StatusGoingAway, pending.AwaitClose(t))
}

func TestClose_RefusesNewSockets(t *testing.T) {
	node := startHubNode(t)
	require.NoError(t, node.hub.Close())

	socket := apitest.DialSocket(t, node.origin+"/ws", newHubUser().token)

	assert.EqualValues(t, websocket.StatusGoingAway, socket.AwaitClose(t))
}

func TestNewHub_KeepsTwoHubsOfOneNodeApart(t *testing.T) {
	node, user := newHubNode(t, miniredis.RunT(t)), newHubUser()
	config := node.config
	config.Name, config.Path = "Game", "/games/ws"
	config.Authenticate = func(ctx context.Context, token string) (realtime.Identity, error) {
		userID, isMatchToken := strings.CutPrefix(token, "match-")
		if !isMatchToken {
			return realtime.Identity{}, apperror.ErrUnauthenticated
		}
		return authenticateHubUser(ctx, userID)
	}
	gameHub := realtime.NewHub(node.router, node.api, config)
	require.NoError(t, gameHub.Start(t.Context()))
	t.Cleanup(func() { require.NoError(t, gameHub.Close()) })
	gameURL := node.start(t).origin + "/games/ws"

	socket := apitest.ConnectSocket(t, gameURL, "match-"+user.token)

	assert.Equal(t, "unknown_type", socket.Request(t, "echo", hubNote{Text: "a"}).ErrorCode())
	assert.False(t, node.hub.IsOnline(t.Context(), user.UserID))
	assert.Equal(t, closeCodeUnauthenticated, apitest.DialSocket(t, gameURL, user.token).AwaitClose(t))
}
