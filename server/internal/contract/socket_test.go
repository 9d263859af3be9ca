package contract

import (
	"net/http"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/match"
	"highbeam/server/internal/model"
	"highbeam/server/internal/realtime"
)

// socketPayloads builds a payload that succeeds for the driver, by request type.
var socketPayloads = map[string]func(f *fixture) object{
	"ping": buildEmptyPayload,

	"message:send": func(f *fixture) object {
		return object{"id": model.NewID(), "recipientId": f.getPeer().ID, "body": "Hello"}
	},
	"message:read":   func(f *fixture) object { return object{"userId": f.getPeer().ID, "sequence": 1} },
	"message:typing": func(f *fixture) object { return object{"userId": f.getPeer().ID} },

	"room:join":  func(f *fixture) object { return object{"roomId": f.getRoomID(), "joinId": uuid.New()} },
	"room:leave": func(*fixture) object { return object{"joinId": uuid.New()} },
	"room:watch": func(f *fixture) object { return object{"roomIds": []uuid.UUID{f.getRoomID()}} },

	"stream:join":  func(f *fixture) object { return object{"streamId": f.getStreamID()} },
	"stream:leave": func(f *fixture) object { return object{"streamId": f.getStreamID()} },
	"stream:chat": func(f *fixture) object {
		return object{"id": model.NewID(), "streamId": f.getStreamID(), "body": "Hello"}
	},
	"stream:ban": func(f *fixture) object { return object{"streamId": f.getStreamID(), "userId": f.getPeer().ID} },

	"lobby:subscribe":   func(f *fixture) object { return object{"gameId": f.getGameID()} },
	"lobby:unsubscribe": func(f *fixture) object { return object{"gameId": f.getGameID()} },
	"match:join":        func(f *fixture) object { return object{"matchId": f.getMatchID()} },
	"match:leave":       func(f *fixture) object { return object{"matchId": f.getMatchID()} },

	"game:join":   func(f *fixture) object { return object{"matchId": f.getMatchID()} },
	"game:clock":  buildEmptyPayload,
	"game:send":   func(*fixture) object { return object{"data": `{"lap":1}`} },
	"game:result": func(*fixture) object { return object{"score": 60_000} },
	"game:exit":   buildEmptyPayload,
}

func buildEmptyPayload(*fixture) object { return object{} }

// hub is one WebSocket endpoint.
type hub struct {
	protocolName, path string
	limits             realtime.Limits
}

var (
	gameHub    = hub{"GameProtocol", "/games/ws", match.BuildGameSocketLimits()}
	accountHub = hub{"RealtimeProtocol", "/ws", realtime.DefaultLimits()}
	hubs       = []hub{accountHub, gameHub}
)

// listRequests returns the schema of each request type.
func (h hub) listRequests() map[string]*schema {
	return document.Components.Schemas[h.protocolName].Properties["requests"].Properties
}

func (h hub) getToken(f *fixture) string {
	if h == gameHub {
		return f.getDriver().CreateMatchToken(f.t, match.MatchReference{MatchID: f.getStartedMatchID()}, true)
	}
	return f.getDriver().Token
}

func (h hub) connect(f *fixture) *apitest.Socket {
	socket := apitest.ConnectSocket(f.t, f.server.GetSocketURL(h.path), h.getToken(f))
	if h == gameHub {
		require.Empty(f.t, socket.Request(f.t, "game:join", socketPayloads["game:join"](f)).ErrorCode())
	}
	return socket
}

func TestSocketRequest_HandlesUnusualInput(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	foreign := createForeignIDs(newFixture(t, server))
	for _, endpoint := range hubs {
		for requestType, described := range endpoint.listRequests() {
			t.Run(endpoint.protocolName+" "+requestType, func(t *testing.T) {
				t.Parallel()
				require.Contains(t, socketPayloads, requestType, "add the request to socketPayloads")
				sendSocketMutations(newFixture(t, server), endpoint, requestType, described, foreign)
			})
		}
	}
}

func sendSocketMutations(f *fixture, endpoint hub, requestType string, described *schema, foreign foreignIDs) {
	t, socket := f.t, endpoint.connect(f)
	sendMutation := func(change mutation) (status int, body []byte) {
		payload := change.apply(request{body: socketPayloads[requestType](f)}).body
		reply := socket.Request(t, requestType, payload)
		assertNoForeignPersonalData(t, f.getDriver(), reply.Payload, change.String())
		if reply.Type == "ack" {
			assertMatchesSchema(t, described.Properties["ack"].Ref, reply.Payload, change.String())
			return http.StatusOK, reply.Payload
		}
		assertMatchesSchema(t, "#/components/schemas/Problem", reply.Payload, change.String())
		return getFrameOutcome(t, reply), reply.Payload
	}
	status, body := sendMutation(nil)
	require.Equal(t, http.StatusOK, status, "the valid request failed: %s", body)

	for _, change := range listMutations(requestType, listMemberEdits(described.Properties["payload"], nil, foreign)) {
		if encoded, _ := json.Marshal(change.apply(request{}).body); len(encoded) > int(endpoint.limits.MaxFrameBytes)*9/10 {
			continue
		}
		status, body := sendMutation(change)
		if status == http.StatusTooManyRequests || status == http.StatusConflict {
			f = newFixture(t, f.server)
			socket = endpoint.connect(f)
			status, body = sendMutation(change)
		}
		assertHandled(t, change, status, body)
	}
}
