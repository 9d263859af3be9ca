package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
	"highbeam/server/internal/stream"
)

// chatRoom is a stream that its host and one viewer have joined.
type chatRoom struct {
	testStream
	server                   *apitest.Server
	viewer                   *apitest.Client
	hostSocket, viewerSocket *apitest.Socket
}

func createChatRoom(t *testing.T) chatRoom {
	t.Parallel()
	server := apitest.NewServer(t)
	room := chatRoom{testStream: createListedStream(t, server, model.StreamForDrivers), server: server, viewer: server.CreateDriver(t)}
	room.hostSocket, _ = room.join(t, room.host)
	room.viewerSocket, _ = room.join(t, room.viewer)
	return room
}

func TestChat_ReachesViewersOnAnotherNode(t *testing.T) {
	room := createChatRoom(t)
	remote, _ := room.join(t, room.server.CreateDriver(t).OnNode(room.server.AddNode(t)))

	room.sendChat(t, room.viewerSocket, " Any snow\nup top? ")

	message := apitest.DecodeFrame[stream.StreamMessage](t, remote.AwaitEvent(t, "stream:chat"))
	assert.Equal(t, "Any snow up top?", message.Body)
	assert.Equal(t, room.viewer.DisplayName, message.Author.DisplayName)
}

func TestChat_StoresARetryOnce(t *testing.T) {
	room := createChatRoom(t)
	request := stream.SendStreamMessageRequest{ID: model.NewID(), StreamID: room.Stream.ID, Body: "Hello"}

	room.viewerSocket.Request(t, "stream:chat", request)
	require.Empty(t, room.viewerSocket.Request(t, "stream:chat", request).ErrorCode())

	_, ack := room.join(t, room.host)
	assert.Len(t, ack.Messages, 1)
	assert.Equal(t, 1, ack.State.MessageCount)
}

func TestChat_RefusesALongMessage(t *testing.T) {
	room := createChatRoom(t)

	assert.Equal(t, "too_long", room.sendChat(t, room.viewerSocket, strings.Repeat("a", 201)).FieldErrors()["body"])
}

func TestChat_RefusesASixthMessageInARow(t *testing.T) {
	room := createChatRoom(t)
	for range 5 {
		require.Empty(t, room.sendChat(t, room.viewerSocket, "Hello").ErrorCode())
	}

	assert.Equal(t, "rate_limited", room.sendChat(t, room.viewerSocket, "Hello").ErrorCode())
}

func TestChat_ClosesWithTheStream(t *testing.T) {
	room := createChatRoom(t)

	room.host.Post(t, room.path+"/end", nil).RequireOK(t)

	assert.Equal(t, "stream_ended", room.sendChat(t, room.viewerSocket, "Hello").ErrorCode())
}

func TestChat_HidesMessagesBetweenBlockedViewers(t *testing.T) {
	room := createChatRoom(t)
	blocker := room.server.CreateDriver(t)
	room.server.CreateBlock(t, blocker, room.viewer)
	socket, _ := room.join(t, blocker)

	room.sendChat(t, room.viewerSocket, "Hello")

	socket.AssertNoEvent(t, "stream:chat")
	_, ack := room.join(t, blocker)
	assert.Empty(t, ack.Messages)
}

func TestBan_DeletesTheUsersMessagesAndRefusesMore(t *testing.T) {
	room := createChatRoom(t)
	room.sendChat(t, room.viewerSocket, "Spam")

	room.hostSocket.Request(t, "stream:ban", stream.StreamChatBan{StreamID: room.Stream.ID, UserID: room.viewer.ID})

	room.viewerSocket.AwaitEvent(t, "stream:banned")
	socket, ack := room.join(t, room.viewer)
	assert.True(t, ack.IsChatBanned)
	assert.Empty(t, ack.Messages)
	assert.Equal(t, "stream_chat_banned", room.sendChat(t, socket, "More spam").ErrorCode())
}

func TestBan_RefusesAViewer(t *testing.T) {
	room := createChatRoom(t)

	reply := room.viewerSocket.Request(t, "stream:ban", stream.StreamChatBan{StreamID: room.Stream.ID, UserID: room.host.ID})

	assert.Equal(t, "forbidden", reply.ErrorCode())
}
