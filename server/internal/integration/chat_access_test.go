package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/chat"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
)

func TestBlock_StopsOpenSocketsBothWays(t *testing.T) {
	t.Parallel()
	server, blocker, blocked := createPair(t)
	blockerSocket, blockedSocket := blocker.ConnectSocket(t), blocked.OnNode(server.AddNode(t)).ConnectSocket(t)

	blocker.Put(t, "/blocks/"+blocked.ID.String(), nil).RequireOK(t)

	change := apitest.DecodeFrame[connection.ConnectionChange](t, blockedSocket.AwaitEvent(t, "connection:changed"))
	assert.Equal(t, connection.ConnectionChange{UserID: blocker.ID, State: connection.StateUnavailable}, change)
	assert.Equal(t, "not_connected", blockedSocket.Request(t, "message:send", apitest.BuildMessageRequest(blocker, "Hi")).ErrorCode())
	assert.Equal(t, "not_connected", blockerSocket.Request(t, "message:send", apitest.BuildMessageRequest(blocked, "Hi")).ErrorCode())
	assert.Zero(t, server.CountRows(t, "messages", "true"))
}

func TestBlock_LeavesHistoryToTheBlockerOnly(t *testing.T) {
	t.Parallel()
	_, blocked, blocker := createPair(t)
	blockedSocket := blocked.ConnectSocket(t)
	blockedSocket.SendMessage(t, blocker, "Abuse")

	blocker.Put(t, "/blocks/"+blocked.ID.String(), nil).RequireOK(t)

	assert.Len(t, listMessages(t, blocker, blocked, "").Messages, 1)
	assert.Empty(t, listMessages(t, blocked, blocker, "").Messages)
	assert.Empty(t, listConversations(t, blocker, "").Items)
	assert.Empty(t, listConversations(t, blocked, "").Items)
	assert.Zero(t, getInboxCounts(t, blocker).UnreadCount)
	blocker.ConnectSocket(t).Request(t, "message:read", chat.MarkConversationReadRequest{UserID: blocked.ID, Sequence: 1})
	blockedSocket.AssertNoEvent(t, "message:seen")
}

func TestSignOut_ClosesTheSocketOnAnotherNode(t *testing.T) {
	t.Parallel()
	server, driver, _ := createPair(t)
	socket := driver.OnNode(server.AddNode(t)).ConnectSocket(t)

	driver.Post(t, "/auth/signout", nil).RequireOK(t)

	assert.Equal(t, 4401, socket.AwaitClose(t))
}

func TestSend_RefusesSuspendedUserWhoseSocketIsStillOpen(t *testing.T) {
	t.Parallel()
	server, suspended, peer := createPair(t)
	suspendedSocket, peerSocket := suspended.ConnectSocket(t), peer.ConnectSocket(t)

	require.NoError(t, server.DB.Model(&suspended.User).Update("suspended_at", server.Clock.Now()).Error)

	assert.Equal(t, "not_connected", suspendedSocket.Request(t, "message:send", apitest.BuildMessageRequest(peer, "Hi")).ErrorCode())
	assert.Equal(t, "not_connected", peerSocket.Request(t, "message:send", apitest.BuildMessageRequest(suspended, "Hi")).ErrorCode())
}

func sendImage(t *testing.T, sender, recipient *apitest.Client) chat.ChatMessage {
	t.Helper()
	request := apitest.BuildMessageRequest(recipient, "")
	request.ImageID = new(sender.StoreImage(t, model.MediaMessage))
	return apitest.DecodeFrame[chat.ChatMessage](t, sender.ConnectSocket(t).Request(t, "message:send", request))
}

func TestImage_IsPrivateToThePair(t *testing.T) {
	t.Parallel()
	server, sender, recipient := createPair(t)
	outsider := server.CreateDriver(t)
	server.CreateConnection(t, sender, outsider)
	sender.ConnectSocket(t).SendMessage(t, outsider, "Hello")

	message := sendImage(t, sender, recipient)

	require.NotNil(t, message.Image)
	assert.Equal(t, 40, message.Image.Width)
	assert.Equal(t, http.StatusOK, recipient.Get(t, message.Image.URL).Status)
	assert.Equal(t, http.StatusNotFound, outsider.Get(t, message.Image.URL).Status)
	assert.Equal(t, http.StatusNotFound, server.Anonymous().Get(t, message.Image.URL).Status)
}

func removeMessage(t *testing.T, server *apitest.Server, message chat.ChatMessage) {
	t.Helper()
	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *gorm.DB) error {
		return server.Chat.RemoveMessage(tx, message.ID)
	}))
}

func TestRemoveMessage_ReachesTheOpenSocketsOfBothUsers(t *testing.T) {
	t.Parallel()
	server, sender, recipient := createPair(t)
	senderSocket, recipientSocket := sender.ConnectSocket(t), recipient.ConnectSocket(t)
	message := senderSocket.SendMessage(t, recipient, "Send me your bank details")

	removeMessage(t, server, message)

	message.Body = ""
	for _, socket := range []*apitest.Socket{senderSocket, recipientSocket} {
		assert.Equal(t, message, apitest.DecodeFrame[chat.ChatMessage](t, socket.AwaitEvent(t, "message:removed")))
	}
}

func TestRemoveMessage_ErasesContentAndKeepsTheSequence(t *testing.T) {
	t.Parallel()
	server, sender, recipient := createPair(t)
	message := sendImage(t, sender, recipient)

	removeMessage(t, server, message)

	assert.Equal(t, http.StatusNotFound, recipient.Get(t, message.Image.URL).Status)
	message.Image = nil
	assert.Equal(t, []chat.ChatMessage{message}, listMessages(t, recipient, sender, "").Messages)
}

func deleteAccount(t *testing.T, user *apitest.Client) {
	t.Helper()
	db := user.Server.DB
	require.NoError(t, db.Model(&user.User).Update("deleted_at", user.Server.Clock.Now()).Error)
	require.NoError(t, connection.DeleteUserData(db, user.ID))
	require.NoError(t, chat.DeleteUserData(db, user.ID))
}

func TestDeleteUserData_LeavesAnonymousMessages(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createPair(t)
	sender.ConnectSocket(t).SendMessage(t, recipient, "Goodbye")

	deleteAccount(t, sender)

	assert.Equal(t, "Deleted user", listConversations(t, recipient, "").Items[0].Peer.DisplayName)
	assert.Equal(t, "Goodbye", listMessages(t, recipient, sender, "").Messages[0].Body)
	response := recipient.Get(t, "/connections/"+sender.ID.String())
	assert.Equal(t, connection.StateUnavailable, apitest.Decode[connection.Contact](t, response).State)
	assert.NotContains(t, string(response.Body), "Amara")
	assert.NotContains(t, string(response.Body), "Leeds")
}

func TestDeleteUserData_DeletesMessagesOnceBothUsersAreDeleted(t *testing.T) {
	t.Parallel()
	server, sender, recipient := createPair(t)
	sender.ConnectSocket(t).SendMessage(t, recipient, "Goodbye")

	deleteAccount(t, sender)
	deleteAccount(t, recipient)

	assert.Zero(t, server.CountRows(t, "messages", "true"))
}
