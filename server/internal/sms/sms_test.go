package sms

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const phoneNumber = "+447700900123"

func startGateway(t *testing.T, handler http.HandlerFunc) *GatewaySender {
	t.Helper()
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	return NewGatewaySender(Config{GatewayURL: gateway.URL + "/send?key=query-secret", GatewayToken: "token"})
}

func TestSend_PostsDocumentedRequest(t *testing.T) {
	var request *http.Request
	var body []byte
	sender := startGateway(t, func(writer http.ResponseWriter, received *http.Request) {
		request = received
		body, _ = io.ReadAll(received.Body)
		writer.WriteHeader(http.StatusAccepted)
	})

	require.NoError(t, sender.Send(t.Context(), phoneNumber, `Code "042917"`))

	assert.Equal(t, http.MethodPost, request.Method)
	assert.Equal(t, "Bearer token", request.Header.Get("Authorization"))
	assert.Equal(t, "application/json", request.Header.Get("Content-Type"))
	assert.JSONEq(t, `{"to": "+447700900123", "text": "Code \"042917\""}`, string(body))
}

func TestSend_FailsOnErrorStatus(t *testing.T) {
	sender := startGateway(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusBadGateway)
	})

	assert.ErrorContains(t, sender.Send(t.Context(), phoneNumber, "text"), "status 502")
}

func TestSend_FailsOnRedirect(t *testing.T) {
	sender := startGateway(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/send" {
			http.Redirect(writer, request, "/login", http.StatusFound)
		}
	})

	assert.ErrorContains(t, sender.Send(t.Context(), phoneNumber, "text"), "status 302")
}

func TestSend_OmitsGatewayURLFromError(t *testing.T) {
	sender := startGateway(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := sender.Send(t.Context(), phoneNumber, "text")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "query-secret")
}
