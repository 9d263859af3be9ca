package integration

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/call"
	"highbeam/server/internal/pagination"
)

var leedsRoomID = call.GetTrafficRoomID(apitest.Leeds)

// caller is a driver with a socket.
type caller struct {
	*apitest.Client
	socket *apitest.Socket
	joinID uuid.UUID
}

func connectCaller(t *testing.T, driver *apitest.Client) caller {
	return caller{Client: driver, socket: driver.ConnectSocket(t), joinID: uuid.New()}
}

func connectCallers(t *testing.T, server *apitest.Server, count int) []caller {
	return apitest.RunConcurrently(count, func(int) caller { return connectCaller(t, server.CreateDriver(t)) })
}

// createCall returns count drivers who have joined the Leeds traffic room in order.
func createCall(t *testing.T, server *apitest.Server, count int) []caller {
	callers := connectCallers(t, server, count)
	for _, joining := range callers {
		require.Equal(t, "joined", joining.join(t, leedsRoomID).Status)
	}
	return callers
}

func (c caller) requestJoin(t *testing.T, roomID uuid.UUID) apitest.Frame {
	return c.socket.Request(t, "room:join", call.JoinCallRequest{RoomID: roomID, JoinID: c.joinID})
}

func (c caller) join(t *testing.T, roomID uuid.UUID) call.JoinCallAck {
	return apitest.DecodeFrame[call.JoinCallAck](t, c.requestJoin(t, roomID))
}

// rejoin repeats the caller's join on a new socket, as the app does after a reconnect.
func (c caller) rejoin(t *testing.T, roomID uuid.UUID) call.JoinCallAck {
	request := call.JoinCallRequest{RoomID: roomID, JoinID: c.joinID, IsRejoin: true}
	return apitest.DecodeFrame[call.JoinCallAck](t, c.ConnectSocket(t).Request(t, "room:join", request))
}

func (c caller) leave(t *testing.T) {
	require.Empty(t, c.socket.Request(t, "room:leave", call.LeaveCallRequest{JoinID: c.joinID}).ErrorCode())
}

// awaitState skips room:state events until one matches.
func (c caller) awaitState(t *testing.T, isMatch func(call.CallState) bool) call.CallState {
	for {
		if state := apitest.DecodeFrame[call.CallState](t, c.socket.AwaitEvent(t, "room:state")); isMatch(state) {
			return state
		}
	}
}

func hasParticipantCount(count int) func(call.CallState) bool {
	return func(state call.CallState) bool { return state.ParticipantCount == count }
}

func createRoom(t *testing.T, creator *apitest.Client, name string, cityID int32) call.CallRoomSummary {
	return apitest.Decode[call.CallRoomSummary](t, creator.Post(t, "/call-rooms", call.CreateCallRoomRequest{Name: name, CityID: cityID}))
}

func getRoom(t *testing.T, viewer *apitest.Client, roomID uuid.UUID) call.CallRoomSummary {
	return apitest.Decode[call.CallRoomSummary](t, viewer.Get(t, "/call-rooms/"+roomID.String()))
}

func listRooms(t *testing.T, viewer *apitest.Client, query string) pagination.Page[call.CallRoomSummary] {
	path := fmt.Sprintf("/call-rooms?cityId=%d&radiusKm=100%s", apitest.Leeds, query)
	return apitest.Decode[pagination.Page[call.CallRoomSummary]](t, viewer.Get(t, path))
}

func listRoomNames(page pagination.Page[call.CallRoomSummary]) (names []string) {
	for _, room := range page.Items {
		names = append(names, room.Name)
	}
	return names
}
