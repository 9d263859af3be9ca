package integration

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/chat"
)

func TestSend_DeliversBothWaysAcrossNodes(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createPair(t)
	amaraSocket, tomaszSocket := amara.ConnectSocket(t), tomasz.OnNode(server.AddNode(t)).ConnectSocket(t)

	question := amaraSocket.SendMessage(t, tomasz, "  Is the M62 open? '; -- @now ?  ")
	assert.Equal(t, question, awaitMessage(t, tomaszSocket))
	answer := tomaszSocket.SendMessage(t, amara, "Yes")

	assert.Equal(t, "Is the M62 open? '; -- @now ?", question.Body)
	assert.Equal(t, question, awaitMessage(t, amaraSocket), "the sender's phones receive their own message")
	assert.Equal(t, answer, awaitMessage(t, amaraSocket))
	assert.Equal(t, []chat.ChatMessage{question, answer}, listMessages(t, amara, tomasz, "").Messages)
}

func TestSend_RetryAfterLostAckStoresOneRow(t *testing.T) {
	t.Parallel()
	server, sender, recipient := createPair(t)
	recipientSocket, firstSocket := recipient.ConnectSocket(t), sender.ConnectSocket(t)
	request := apitest.BuildMessageRequest(recipient, "Hello")
	firstSocket.Send(t, "message:send", request)
	delivered := awaitMessage(t, recipientSocket)
	firstSocket.Close()

	secondSocket := sender.ConnectSocket(t)
	retried := apitest.DecodeFrame[chat.ChatMessage](t, secondSocket.Request(t, "message:send", request))

	assert.Equal(t, delivered, retried)
	assert.Equal(t, 1, server.CountRows(t, "messages", "true"))
	assert.Equal(t, 1, getInboxCounts(t, recipient).UnreadCount)
	assert.EqualValues(t, 2, secondSocket.SendMessage(t, recipient, "Next").Sequence)
}

func TestSend_RetrySucceedsAfterConnectionEnded(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createPair(t)
	socket, request := sender.ConnectSocket(t), apitest.BuildMessageRequest(recipient, "Hello")
	first := socket.Request(t, "message:send", request)
	recipient.Delete(t, "/connections/"+sender.ID.String()).RequireOK(t)

	assert.JSONEq(t, string(first.Payload), string(socket.Request(t, "message:send", request).Payload))
}

func TestSend_NumbersConcurrentMessagesWithoutGaps(t *testing.T) {
	t.Parallel()
	server, amara, tomasz := createPair(t)
	users := []*apitest.Client{amara, tomasz}
	requests := make([]chat.SendMessageRequest, 20)
	for index := range requests {
		requests[index] = apitest.BuildMessageRequest(users[1-index%2], "Hello")
	}

	sendErrors := apitest.RunConcurrently(2*len(requests), func(index int) error {
		_, err := server.Chat.SendMessage(t.Context(), users[index%2].ID, requests[index%len(requests)])
		return err
	})

	assert.Equal(t, make([]error, len(sendErrors)), sendErrors)
	sequences := listSequences(listMessages(t, amara, tomasz, ""))
	require.Len(t, sequences, 20)
	assert.EqualValues(t, 20, sequences[19])
	assert.Equal(t, 10, getInboxCounts(t, amara).UnreadCount)
}

func TestSend_RequiresAcceptedConnection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sender, stranger, addressee := server.CreateDriver(t), server.CreateDriver(t), server.CreateDriver(t)
	sender.Put(t, "/connections/"+addressee.ID.String()+"/request", nil).RequireOK(t)
	socket := sender.ConnectSocket(t)

	for _, recipient := range []*apitest.Client{stranger, addressee, sender, server.Anonymous()} {
		assert.Equal(t, "not_connected", socket.Request(t, "message:send", apitest.BuildMessageRequest(recipient, "Hi")).ErrorCode())
		assert.Equal(t, "not_connected", socket.Request(t, "message:typing", chat.TypingSignal{UserID: recipient.ID}).ErrorCode())
	}
	assert.Zero(t, server.CountRows(t, "conversations", "true"))
}

func TestSend_ValidatesInput(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createPair(t)
	socket := sender.ConnectSocket(t)
	foreignID := recipient.ConnectSocket(t).SendMessage(t, sender, "Mine").ID
	testCases := []struct {
		request  chat.SendMessageRequest
		expected map[string]string
	}{
		{chat.SendMessageRequest{ID: uuid.New(), Body: " \n "}, map[string]string{"body": "required"}},
		{chat.SendMessageRequest{ID: uuid.New(), Body: strings.Repeat("👩‍👩‍👧‍👦", 2000)}, map[string]string{}},
		{chat.SendMessageRequest{ID: uuid.New(), Body: strings.Repeat("a", 2001)}, map[string]string{"body": "too_long"}},
		{chat.SendMessageRequest{ID: uuid.New(), ImageID: new(uuid.New())}, map[string]string{"imageId": "invalid"}},
		{chat.SendMessageRequest{ID: foreignID, Body: "Hi"}, map[string]string{"id": "invalid"}},
		{chat.SendMessageRequest{Body: "Hi"}, map[string]string{"id": "invalid"}},
	}

	for _, testCase := range testCases {
		testCase.request.RecipientID = recipient.ID
		assert.Equal(t, testCase.expected, socket.Request(t, "message:send", testCase.request).FieldErrors())
	}
}

func TestSend_PushesOnlyWithoutSocket(t *testing.T) {
	t.Parallel()
	server, sender, recipient := createPair(t)
	recipient.RegisterPushToken(t, "recipient-push-token")
	socket := sender.ConnectSocket(t)

	socket.SendMessage(t, recipient, "While away")
	recipient.ConnectSocket(t)
	socket.SendMessage(t, recipient, "While connected")

	assert.Equal(t, 1, server.CountRows(t, "pending_pushes", "true"))
	assert.Equal(t, 1, server.CountRows(t, "pending_pushes", "body = 'While away' AND link_path = ?", "/chat/"+sender.ID.String()))
}

func TestTyping_ReachesOnlyThePeer(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createPair(t)
	senderSocket, recipientSocket := sender.ConnectSocket(t), recipient.ConnectSocket(t)

	senderSocket.Send(t, "message:typing", chat.TypingSignal{UserID: recipient.ID})

	assert.Equal(t, sender.ID, apitest.DecodeFrame[chat.TypingSignal](t, recipientSocket.AwaitEvent(t, "message:typing")).UserID)
	senderSocket.AssertNoEvent(t, "message:typing")
}
