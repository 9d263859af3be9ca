package integration

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/realtime"
)

func TestAccept_TakesTokenFromFirstFrame(t *testing.T) {
	socket := apitest.DialSocket(t, startHubNode(t).origin+"/ws", "")

	socket.Send(t, "auth", map[string]string{"token": newHubUser().token})

	socket.AwaitEvent(t, "ready")
	assert.Equal(t, "ack", socket.Request(t, "ping", realtime.Empty{}).Type)
}

func TestAccept_RefusesInvalidHeaderToken(t *testing.T) {
	socket := apitest.DialSocket(t, startHubNode(t).origin+"/ws", "invalid")

	assert.Equal(t, closeCodeUnauthenticated, socket.AwaitClose(t))
}

func TestAccept_RefusesInvalidFirstFrame(t *testing.T) {
	node := startHubNode(t)
	for _, text := range []string{
		`{"type":"auth","payload":{"token":"invalid"}}`,
		`{"type":"auth","payload":{"token":1}}`,
		`{"type":"auth"}`,
		`{"type":"ping","payload":{"token":"` + newHubUser().token + `"}}`,
		`{`,
	} {
		socket := apitest.DialSocket(t, node.origin+"/ws", "")

		socket.SendText(t, text)

		assert.Equal(t, closeCodeUnauthenticated, socket.AwaitClose(t), text)
	}
}

func TestAccept_ClosesSocketWithTokenOnlyInURL(t *testing.T) {
	node := startHubNode(t, func(config *realtime.Config) { config.Limits.AuthTimeout = 10 * time.Millisecond })

	socket := apitest.DialSocket(t, node.origin+"/ws?token="+newHubUser().token, "")

	assert.Equal(t, closeCodeAuthTimeout, socket.AwaitClose(t))
}

func TestAccept_ReportsAuthenticatorFailureAsTemporary(t *testing.T) {
	node := startHubNode(t, func(config *realtime.Config) {
		config.Authenticate = func(context.Context, string) (realtime.Identity, error) {
			return realtime.Identity{}, errors.New("connection refused")
		}
	})

	socket := apitest.DialSocket(t, node.origin+"/ws", newHubUser().token)

	assert.EqualValues(t, websocket.StatusTryAgainLater, socket.AwaitClose(t))
}

func TestAccept_RefusesSessionRevokedDuringAuthentication(t *testing.T) {
	var hub *realtime.Hub
	var isRevoked atomic.Bool
	node := newHubNode(t, miniredis.RunT(t), func(config *realtime.Config) {
		config.Authenticate = func(ctx context.Context, token string) (realtime.Identity, error) {
			if isRevoked.Swap(true) {
				return realtime.Identity{}, apperror.ErrUnauthenticated
			}
			identity, err := authenticateHubUser(ctx, token)
			hub.CloseSessions(ctx, []uuid.UUID{identity.SessionID})
			return identity, err
		}
	})
	hub = node.hub

	socket := apitest.DialSocket(t, node.start(t).origin+"/ws", newHubUser().token)

	assert.Equal(t, closeCodeUnauthenticated, socket.AwaitClose(t))
}

func TestAccept_ClosesOldestSocketBeyondUserLimit(t *testing.T) {
	node := startHubNode(t, func(config *realtime.Config) { config.Limits.MaxSocketsPerUser = 2 })
	user := newHubUser()
	oldest, second := node.connect(t, user), node.connect(t, user)

	node.connect(t, user)

	assert.EqualValues(t, websocket.StatusPolicyViolation, oldest.AwaitClose(t))
	assert.Equal(t, "ack", second.Request(t, "ping", realtime.Empty{}).Type)
}

func TestHeartbeat_ClosesSocketWhoseTokenExpired(t *testing.T) {
	var isExpired atomic.Bool
	node := startHubNode(t, func(config *realtime.Config) {
		config.Limits.HeartbeatInterval, config.Limits.TokenCheckInterval = time.Second, 0
		config.Authenticate = func(ctx context.Context, token string) (realtime.Identity, error) {
			if isExpired.Load() {
				return realtime.Identity{}, apperror.ErrUnauthenticated
			}
			return authenticateHubUser(ctx, token)
		}
	})
	socket := node.connect(t, newHubUser())

	isExpired.Store(true)

	assert.Equal(t, closeCodeUnauthenticated, socket.AwaitClose(t))
}

func TestHeartbeat_KeepsSocketThatAnswersPings(t *testing.T) {
	var checkCount atomic.Int32
	node := startHubNode(t, func(config *realtime.Config) {
		config.Limits.HeartbeatInterval, config.Limits.TokenCheckInterval = time.Second, 0
		config.Authenticate = func(ctx context.Context, token string) (realtime.Identity, error) {
			checkCount.Add(1)
			return authenticateHubUser(ctx, token)
		}
	})
	socket := node.connect(t, newHubUser())

	waitUntil(t, "the token has been checked again", func() bool { return checkCount.Load() > 3 })

	assert.Equal(t, "ack", socket.Request(t, "ping", realtime.Empty{}).Type)
}

func TestHeartbeat_ClosesSocketThatAnswersNoPing(t *testing.T) {
	node := startHubNode(t, func(config *realtime.Config) { config.Limits.HeartbeatInterval = 500 * time.Millisecond })
	user := newHubUser()

	dialAndStopReading(t, node, user)

	waitUntil(t, "the user is offline", func() bool { return !node.hub.IsOnline(t.Context(), user.UserID) })
}

// dialAndStopReading opens a socket that reads nothing after the ready event, and so answers no ping.
func dialAndStopReading(t *testing.T, node *hubNode, user hubUser) *websocket.Conn {
	t.Helper()
	options := &websocket.DialOptions{HTTPHeader: map[string][]string{"Authorization": {"Bearer " + user.token}}}
	conn, _, err := websocket.Dial(t.Context(), node.origin+"/ws", options) //nolint:bodyclose // Dial takes over the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.CloseNow() })
	_, _, err = conn.Read(t.Context())
	require.NoError(t, err)
	return conn
}
