package contract

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/match"
)

// unauthorizedCloseCode closes a socket whose token the endpoint does not accept.
const unauthorizedCloseCode = 4000 + http.StatusUnauthorized

var (
	// The payloads name the driver's peer, and the driver's stream for drivers.
	onlyConnected = anyMember.override(http.StatusForbidden, otherDriver, employer, otherEmployer)
	streamViewers = anyMember.override(http.StatusNotFound, employer, otherEmployer)
)

// socketStatuses holds the expected result of each request of /ws, with its payload from socketPayloads.
var socketStatuses = map[string]statuses{
	"ping": anyAccount,

	"message:send":   onlyConnected,
	"message:read":   anyMember,
	"message:typing": onlyConnected,

	"room:join":  anyDriver,
	"room:leave": anyDriver,
	"room:watch": anyDriver,

	"stream:join":  streamViewers,
	"stream:leave": anyMember,
	"stream:chat":  streamViewers,
	"stream:ban":   anyDriver.override(http.StatusForbidden, otherDriver),

	"lobby:subscribe":   anyDriver,
	"lobby:unsubscribe": anyDriver,
	"match:join":        anyDriver,
	"match:leave":       anyDriver,
}

// getFrameOutcome returns success for an ack, and the status of an error frame.
func getFrameOutcome(t *testing.T, reply apitest.Frame) int {
	if reply.Type == "ack" {
		return success
	}
	reply.Type = "ack"
	return apitest.DecodeFrame[httpapi.Problem](t, reply).Status
}

func TestSocketRequest_GivesEachActorItsExpectedStatus(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for requestType := range accountHub.listRequests() {
		t.Run(requestType, func(t *testing.T) {
			t.Parallel()
			require.Contains(t, socketStatuses, requestType, "add the request to socketStatuses")
			f := newFixture(t, server)
			for _, caller := range []actor{newAccount, otherDriver, otherEmployer, employer, driver} {
				reply := f.getClient(caller).ConnectSocket(t).Request(t, requestType, socketPayloads[requestType](f))

				assert.Equal(t, socketStatuses[requestType][caller], getFrameOutcome(t, reply), "%s: %.300s", caller, reply.Payload)
				assertNoForeignPersonalData(t, f.getClient(caller), reply.Payload, string(caller))
			}
		})
	}
}

func TestSocketRequest_OfAStrangerChangesNothingForTheDriver(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	joinID := f.getRoomID()
	f.getDriver().ConnectSocket(t).Request(t, "room:join", object{"roomId": f.getRoomID(), "joinId": joinID})
	f.getDriver().ConnectSocket(t).SendMessage(t, f.getPeer(), privateMessage)
	stranger := f.getClient(otherDriver).ConnectSocket(t)

	stranger.Request(t, "room:leave", object{"joinId": joinID})
	stranger.Request(t, "match:leave", object{"matchId": f.getMatchID()})
	stranger.Request(t, "message:read", object{"userId": f.getDriver().ID, "sequence": 1})

	assert.Equal(t, 1, f.server.CountRows(t, "call_participants", "user_id = ?", f.getDriver().ID))
	assert.Equal(t, 1, f.server.CountRows(t, "match_players", "user_id = ? AND NOT has_left", f.getDriver().ID))
	assert.Contains(t, f.getPeer().Get(t, "/conversations").RequireOK(t).GetText(), `"unreadCount":1`)
}

func TestSocket_ClosesForAnInvalidToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, endpoint := range hubs {
		assert.Equal(t, unauthorizedCloseCode, apitest.DialSocket(t, server.GetSocketURL(endpoint.path), "invalid").AwaitClose(t), endpoint.path)
	}
}

func TestGameSocket_ClosesForEverySessionToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startServer(t))
	f.getStartedMatchID()
	for _, caller := range []actor{newAccount, otherDriver, employer, driver} {
		socket := apitest.DialSocket(t, f.server.GetSocketURL(gameHub.path), f.getClient(caller).Token)

		assert.Equal(t, unauthorizedCloseCode, socket.AwaitClose(t), caller)
	}
}

func TestGameSocket_OfAnotherMatchChangesNothingInTheDriversMatch(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for requestType := range gameHub.listRequests() {
		t.Run(requestType, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, server)
			player, stranger := gameHub.connect(f), gameHub.connect(newFixture(t, server))
			reference := match.MatchReference{MatchID: f.getMatchID()}
			initialMatch := f.getDriver().GetMatch(t, reference)

			reply := stranger.Request(t, requestType, socketPayloads[requestType](f))

			assert.NotContains(t, string(reply.Payload), reference.MatchID.String())
			assert.Equal(t, initialMatch.Players, f.getDriver().GetMatch(t, reference).Players)
			player.AssertNoEvent(t, "game:message")
		})
	}
}
