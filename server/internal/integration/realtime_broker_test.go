package integration

import (
	"context"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/alicebob/miniredis/v2/server"
	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/access"
	"highbeam/server/internal/realtime"
)

func startTwoHubNodes(t *testing.T) (local, remote *hubNode, redisServer *miniredis.Miniredis) {
	t.Helper()
	redisServer = miniredis.RunT(t)
	return newHubNode(t, redisServer).start(t), newHubNode(t, redisServer).start(t), redisServer
}

func TestTwoNodes_DeliverEventsOnceAndInOrder(t *testing.T) {
	local, remote, _ := startTwoHubNodes(t)
	user := newHubUser()
	localSocket, remoteSocket := local.connect(t, user), remote.connect(t, user)

	for index := range 300 {
		local.note.PublishToUsers(hubNote{Text: strconv.Itoa(index)}, user.UserID)
	}

	for index := range 300 {
		require.Equal(t, strconv.Itoa(index), awaitNote(t, localSocket))
		require.Equal(t, strconv.Itoa(index), awaitNote(t, remoteSocket))
	}
	localSocket.AssertNoEvent(t, "note")
}

func TestTwoNodes_SkipExcludedUser(t *testing.T) {
	local, remote, _ := startTwoHubNodes(t)
	user := newHubUser()
	socket := remote.connectToTopic(t, user, "room:1")

	local.note.PublishToTopic(hubNote{Text: "excluded"}, "room:1", user.UserID)
	local.note.PublishToTopic(hubNote{Text: "included"}, "room:1")

	assert.Equal(t, "included", awaitNote(t, socket))
}

func TestTwoNodes_UnsubscribeUser(t *testing.T) {
	local, remote, _ := startTwoHubNodes(t)
	user := newHubUser()
	removed, other := remote.connectToTopic(t, user, "room:1"), remote.connectToTopic(t, newHubUser(), "room:1")

	local.hub.UnsubscribeUser(user.UserID, "room:1")

	local.note.PublishToTopic(hubNote{Text: "topic"}, "room:1")
	local.note.PublishToUsers(hubNote{Text: "direct"}, user.UserID)
	assert.Equal(t, "direct", awaitNote(t, removed))
	assert.Equal(t, "topic", awaitNote(t, other))
}

func TestTwoNodes_CloseOnlyRevokedSessions(t *testing.T) {
	local, remote, _ := startTwoHubNodes(t)
	user := newHubUser()
	localSocket, remoteSocket, other := local.connect(t, user), remote.connect(t, user), remote.connect(t, newHubUser())

	local.hub.CloseSessions(t.Context(), []uuid.UUID{user.SessionID})

	assert.Equal(t, closeCodeUnauthenticated, localSocket.AwaitClose(t))
	assert.Equal(t, closeCodeUnauthenticated, remoteSocket.AwaitClose(t))
	assert.Equal(t, "ack", other.Request(t, "ping", realtime.Empty{}).Type)
}

func TestTwoNodes_SharePresence(t *testing.T) {
	local, remote, _ := startTwoHubNodes(t)
	user := newHubUser()
	require.False(t, local.hub.IsOnline(t.Context(), user.UserID))

	socket := remote.connect(t, user)
	waitUntil(t, "the user is online", func() bool { return local.hub.IsOnline(t.Context(), user.UserID) })

	socket.Close()
	waitUntil(t, "the user is offline", func() bool { return !local.hub.IsOnline(t.Context(), user.UserID) })
}

func TestTwoNodes_DeliverEventOfCloseCallbackAtShutdown(t *testing.T) {
	redisServer, user := miniredis.RunT(t), newHubUser()
	local, remote := newHubNode(t, redisServer), newHubNode(t, redisServer).start(t)
	local.handleRun(access.Drivers, func(_ context.Context, conn *realtime.Conn) error {
		conn.OnClose("room", func(context.Context) { local.note.PublishToUsers(hubNote{Text: "left"}, user.UserID) })
		return nil
	})
	local.start(t).connect(t, newHubUser()).Request(t, "run", realtime.Empty{})
	socket := remote.connect(t, user)

	require.NoError(t, local.hub.Close())

	assert.Equal(t, "left", awaitNote(t, socket))
}

func TestRedisOutage_KeepsLocalDelivery(t *testing.T) {
	redisServer, user := miniredis.RunT(t), newHubUser()
	node := newHubNode(t, redisServer).start(t)
	redisServer.Close()
	socket := node.connect(t, user)

	node.note.PublishToUsers(hubNote{Text: "a"}, user.UserID)

	assert.Equal(t, "a", awaitNote(t, socket))
	assert.True(t, node.hub.IsOnline(t.Context(), user.UserID))
}

func TestRedisRestart_ClosesSocketsAndResumesFanOut(t *testing.T) {
	local, remote, redisServer := startTwoHubNodes(t)
	user := newHubUser()
	socket := remote.connect(t, user)

	redisServer.Close()
	require.NoError(t, redisServer.Restart())

	require.EqualValues(t, websocket.StatusServiceRestart, socket.AwaitClose(t))
	socket = remote.connect(t, user)
	waitUntil(t, "the user is online", func() bool { return local.hub.IsOnline(t.Context(), user.UserID) })
	local.note.PublishToUsers(hubNote{Text: "a"}, user.UserID)
	assert.Equal(t, "a", awaitNote(t, socket))
}

func TestFailedPublish_ClosesSocketsOfOtherNodes(t *testing.T) {
	local, remote, redisServer := startTwoHubNodes(t)
	user := newHubUser()
	socket := remote.connect(t, user)
	var hasFailed atomic.Bool
	redisServer.Server().SetPreHook(func(peer *server.Peer, name string, _ ...string) bool {
		shouldFail := name == "PUBLISH" && !hasFailed.Swap(true)
		if shouldFail {
			peer.WriteError("ERR injected failure")
		}
		return shouldFail
	})

	local.note.PublishToUsers(hubNote{Text: "lost"}, user.UserID)

	assert.EqualValues(t, websocket.StatusServiceRestart, socket.AwaitClose(t))
}

func TestStart_FailsWithoutRedis(t *testing.T) {
	redisServer := miniredis.RunT(t)
	node := newHubNode(t, redisServer)
	redisServer.Close()

	assert.ErrorContains(t, node.hub.Start(t.Context()), "subscribe to Redis channel")
}
