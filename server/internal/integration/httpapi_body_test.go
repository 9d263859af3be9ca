package integration

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

func TestRouter_LimitsAChunkedBody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for paddingBytes, expectedStatus := range map[int]int{
		100_000: http.StatusOK, 200_000: http.StatusRequestEntityTooLarge, 2_000_000: http.StatusRequestEntityTooLarge,
	} {
		// The client cannot know the length of a MultiReader, and so sends chunks.
		body := io.MultiReader(bytes.NewReader(bytes.Repeat([]byte(" "), paddingBytes)), strings.NewReader(`{"email":"a@example.com"}`))

		response, err := http.Post(server.URL+"/auth/code", "application/json", body)

		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expectedStatus, response.StatusCode, paddingBytes)
	}
	http.DefaultClient.CloseIdleConnections()
}
