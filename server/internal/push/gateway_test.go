package push

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testDevice = Device{Platform: "ios", Token: "device-token"}

type recordedRequest struct{ authorization, body string }

func startGateway(t *testing.T, status int) (*GatewaySender, <-chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 2)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- recordedRequest{authorization: request.Header.Get("Authorization"), body: string(body)}
		writer.WriteHeader(status)
	}))
	t.Cleanup(server.Close)
	return NewGatewaySender(Config{GatewayURL: server.URL, GatewayToken: "secret"}), requests
}

func TestRegister_PostsDevice(t *testing.T) {
	sender, requests := startGateway(t, http.StatusNoContent)

	require.NoError(t, sender.Register(t.Context(), testDevice))

	request := <-requests
	assert.Equal(t, "Bearer secret", request.authorization)
	assert.JSONEq(t, `{"type": "register", "platform": "ios", "token": "device-token"}`, request.body)
}

func TestSend_PostsPayload(t *testing.T) {
	sender, requests := startGateway(t, http.StatusAccepted)
	userID, pushID := uuid.New(), uuid.New()

	require.NoError(t, sender.Send(t.Context(), userID, Payload{
		ID: pushID, Title: "Tom", Body: `Say "hello"`, LinkPath: "/chat/1", ChannelID: "messages", Devices: []Device{testDevice},
	}))

	assert.JSONEq(t, `{
		"type": "send", "userId": "`+userID.String()+`", "id": "`+pushID.String()+`",
		"title": "Tom", "body": "Say \"hello\"", "linkPath": "/chat/1", "channelId": "messages",
		"devices": [{"platform": "ios", "token": "device-token"}]
	}`, (<-requests).body)
}

func TestSender_FailsOnErrorStatus(t *testing.T) {
	sender, _ := startGateway(t, http.StatusBadGateway)

	assert.ErrorContains(t, sender.Register(t.Context(), testDevice), "status 502")
	assert.ErrorContains(t, sender.Send(t.Context(), uuid.New(), Payload{}), "status 502")
}
