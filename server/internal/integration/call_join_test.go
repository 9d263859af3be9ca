package integration

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/call"
)

// It does not run in parallel: the joins take one lock in turn, and all must end within a request's deadline.
func TestJoin_AdmitsExactly25Of40SimultaneousCallersOnTwoNodes(t *testing.T) {
	server := apitest.NewServer(t)
	callers := append(connectCallers(t, server, 20), connectCallers(t, server.AddNode(t), 20)...)

	acks := apitest.RunConcurrently(len(callers), func(index int) call.JoinCallAck { return callers[index].join(t, leedsRoomID) })

	statusCounts, nodeURLs := map[string]int{}, map[string]bool{}
	for _, ack := range acks {
		statusCounts[ack.Status]++
		if ack.Media != nil {
			nodeURLs[ack.Media.NodeURL] = true
		}
	}
	assert.Equal(t, map[string]int{"joined": 25, "full": 15}, statusCounts)
	assert.Equal(t, 25, getRoom(t, callers[0].Client, leedsRoomID).ParticipantCount)
	assert.Len(t, nodeURLs, 1)
}

func TestJoin_KeepsTheSlotOfADroppedCallerInAFullRoom(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	dropped := createCall(t, server, call.MaxParticipants)[0]
	dropped.socket.Close()

	outsiderAck := connectCaller(t, server.CreateDriver(t)).join(t, leedsRoomID)
	ack := connectCaller(t, dropped.Client).join(t, leedsRoomID)

	assert.Equal(t, call.JoinCallAck{Status: "full"}, outsiderAck)
	require.Equal(t, "joined", ack.Status)
	assert.Len(t, ack.State.Participants, call.MaxParticipants)
	assert.Equal(t, dropped.ID, ack.State.Participants[0].ID)
}

func TestRenewLeases_RemovesOnlyTheCallerWithoutASocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	callers := createCall(t, server, 2)
	callers[0].socket.Close()

	waitUntil(t, "the lease to expire", func() bool {
		server.Clock.Advance(20 * time.Second)
		return server.Calls.RenewLeases(t.Context()) == nil && server.CountRows(t, "call_participants", "true") < 2
	})

	assert.Equal(t, callers[1].ID, callers[1].awaitState(t, hasParticipantCount(1)).Participants[0].ID)
}

func TestJoin_ReplacesTheCallOnAnotherPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstPhone := createCall(t, server, 1)[0]

	connectCaller(t, firstPhone.Client).join(t, leedsRoomID)
	firstPhone.leave(t)

	removal := apitest.DecodeFrame[call.CallRemoval](t, firstPhone.socket.AwaitEvent(t, "room:removed"))
	assert.Equal(t, call.CallRemoval{JoinID: firstPhone.joinID, Reason: "replaced"}, removal)
	assert.Equal(t, 1, getRoom(t, firstPhone.Client, leedsRoomID).ParticipantCount)
}

func TestRejoin_LeavesTheCallWithTheSecondPhone(t *testing.T) {
	t.Parallel()
	roomIDs := map[string]uuid.UUID{"same room": leedsRoomID, "another room": call.GetTrafficRoomID(apitest.Bradford)}
	for name, secondRoomID := range roomIDs {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			firstPhone := createCall(t, server, 1)[0]
			firstPhone.socket.Close()
			secondPhone := connectCaller(t, firstPhone.Client)
			secondPhone.join(t, secondRoomID)
			secondPhone.socket.AwaitEvent(t, "room:removed") // For the first phone's joinId.

			ack := firstPhone.rejoin(t, leedsRoomID)

			assert.Equal(t, call.JoinCallAck{Status: "replaced"}, ack)
			assert.Equal(t, 1, server.CountRows(t, "call_participants", "join_id = ?", secondPhone.joinID))
			secondPhone.socket.AssertNoEvent(t, "room:removed")
		})
	}
}

func TestRejoin_KeepsItsOwnSlot(t *testing.T) {
	t.Parallel()
	dropped := createCall(t, apitest.NewServer(t), 1)[0]
	dropped.socket.Close()

	assert.Equal(t, "joined", dropped.rejoin(t, leedsRoomID).Status)
}

func TestRejoin_TakesANewSlotAfterItsOwnWasRemoved(t *testing.T) {
	t.Parallel()
	removed := createCall(t, apitest.NewServer(t), 1)[0]
	removed.leave(t)

	assert.Equal(t, "joined", removed.rejoin(t, leedsRoomID).Status)
}

func TestJoin_LeavesThePreviousRoom(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	callers := createCall(t, server, 2)

	connectCaller(t, callers[0].Client).join(t, call.GetTrafficRoomID(apitest.Bradford))

	assert.Equal(t, callers[1].ID, callers[1].awaitState(t, hasParticipantCount(1)).Participants[0].ID)
}

func TestJoin_KeepsThePreviousCallIfTheRoomIsFull(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCall(t, server, call.MaxParticipants)
	firstPhone := connectCaller(t, server.CreateDriver(t))
	firstPhone.join(t, call.GetTrafficRoomID(apitest.Bradford))

	ack := connectCaller(t, firstPhone.Client).join(t, leedsRoomID)

	assert.Equal(t, "full", ack.Status)
	assert.Equal(t, 1, server.CountRows(t, "call_participants", "join_id = ?", firstPhone.joinID))
	firstPhone.socket.AssertNoEvent(t, "room:removed")
}

func TestJoin_RefusesAnEmployer(t *testing.T) {
	t.Parallel()
	employer := apitest.NewServer(t).CreateEmployer(t)

	assert.Equal(t, "forbidden", connectCaller(t, employer).requestJoin(t, leedsRoomID).ErrorCode())
	assert.Equal(t, "forbidden", employer.Get(t, "/call-rooms/"+leedsRoomID.String()).ErrorCode())
}

func TestJoin_RefusesAnUnknownRoom(t *testing.T) {
	t.Parallel()
	driver := connectCallers(t, apitest.NewServer(t), 1)[0]

	assert.Equal(t, "not_found", driver.requestJoin(t, uuid.New()).ErrorCode())
	assert.Equal(t, "not_found", driver.requestJoin(t, call.GetTrafficRoomID(1)).ErrorCode())
}

func TestWatch_ReportsOccupancyUntilTheListIsReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	participant, watcher := createCall(t, server, 1)[0], server.CreateDriver(t).ConnectSocket(t)

	reply := watcher.Request(t, "room:watch", call.WatchCallRoomsRequest{RoomIDs: []uuid.UUID{leedsRoomID}})
	participant.leave(t)

	before := apitest.DecodeFrame[call.WatchCallRoomsAck](t, reply).Rooms[0]
	after := apitest.DecodeFrame[call.CallOccupancy](t, watcher.AwaitEvent(t, "room:occupancy"))
	assert.Equal(t, []int{1, 0}, []int{before.ParticipantCount, after.ParticipantCount})
	assert.Greater(t, after.Version, before.Version)
	require.Empty(t, watcher.Request(t, "room:watch", call.WatchCallRoomsRequest{}).ErrorCode())
	participant.join(t, leedsRoomID)
	watcher.AssertNoEvent(t, "room:occupancy")
}
