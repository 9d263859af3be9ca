package integration

import (
	"testing"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/chat"
	"highbeam/server/internal/pagination"
)

// createPair returns two connected drivers on a new server.
func createPair(t *testing.T) (server *apitest.Server, sender, recipient *apitest.Client) {
	t.Helper()
	server = apitest.NewServer(t)
	sender, recipient = server.CreateDriver(t), server.CreateDriver(t, apitest.UserOptions{Name: "Tomasz Kowal"})
	server.CreateConnection(t, sender, recipient)
	return server, sender, recipient
}

func listMessages(t *testing.T, viewer, peer *apitest.Client, query string) chat.MessageHistory {
	t.Helper()
	return apitest.Decode[chat.MessageHistory](t, viewer.Get(t, "/conversations/"+peer.ID.String()+"/messages"+query))
}

func listConversations(t *testing.T, viewer *apitest.Client, query string) pagination.Page[chat.ConversationSummary] {
	t.Helper()
	return apitest.Decode[pagination.Page[chat.ConversationSummary]](t, viewer.Get(t, "/conversations"+query))
}

func getInboxCounts(t *testing.T, viewer *apitest.Client) chat.InboxCounts {
	t.Helper()
	return apitest.Decode[chat.InboxCounts](t, viewer.Get(t, "/me/inbox"))
}

func awaitMessage(t *testing.T, socket *apitest.Socket) chat.ChatMessage {
	t.Helper()
	return apitest.DecodeFrame[chat.ChatMessage](t, socket.AwaitEvent(t, "message:new"))
}

func listSequences(history chat.MessageHistory) (sequences []int64) {
	for _, message := range history.Messages {
		sequences = append(sequences, message.Sequence)
	}
	return sequences
}
