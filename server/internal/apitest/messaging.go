package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"highbeam/server/internal/chat"
	"highbeam/server/internal/model"
)

// CreateConnection gives two users an accepted connection, without the side effects of the API operations.
func (s *Server) CreateConnection(t testing.TB, requester, addressee *Client) {
	t.Helper()
	require.NoError(t, s.DB.Create(&model.Connection{
		ID: model.NewID(), RequesterID: requester.ID, AddresseeID: addressee.ID, Status: model.ConnectionAccepted,
	}).Error)
}

// SendMessage sends body to recipient through the socket, and returns the acknowledged message.
func (s *Socket) SendMessage(t testing.TB, recipient *Client, body string) chat.ChatMessage {
	t.Helper()
	return DecodeFrame[chat.ChatMessage](t, s.Request(t, "message:send", BuildMessageRequest(recipient, body)))
}

// BuildMessageRequest returns a message:send payload with a new id.
func BuildMessageRequest(recipient *Client, body string) chat.SendMessageRequest {
	return chat.SendMessageRequest{ID: model.NewID(), RecipientID: recipient.ID, Body: body}
}
