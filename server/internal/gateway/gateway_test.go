package gateway

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestPostJSON_TimesOutOnSilentGateway(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	}))
	t.Cleanup(server.Close)
	client := NewClient(server.URL, "")
	client.httpClient.Timeout = 50 * time.Millisecond

	assert.ErrorIs(t, client.PostJSON(t.Context(), "body"), context.DeadlineExceeded)
}
