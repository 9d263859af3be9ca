package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"highbeam/server/internal/apitest"
)

func TestWeb_ServesTermsWithoutSession(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Anonymous().Get(t, "/terms").RequireOK(t)

	assert.Contains(t, string(response.Body), "Example Operator")
}

func TestWeb_AnswersUnknownPathInPreferredFormat(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	page := client.Send(t, http.MethodGet, "/unknown", http.Header{"Accept": {"text/html,*/*;q=0.8"}}, nil)

	assert.Equal(t, http.StatusNotFound, page.Status)
	assert.Equal(t, "text/html; charset=utf-8", page.Header.Get("Content-Type"))
	assert.Equal(t, "not_found", client.Get(t, "/unknown").ErrorCode())
}
