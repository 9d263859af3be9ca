package integration

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
)

func TestRouter_CompressesJSONAndPagesOnRequest(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).CreateDriver(t)
	for _, path := range []string{"/me", "/privacy"} {
		response := driver.Send(t, http.MethodGet, path, http.Header{"Accept-Encoding": {"gzip"}}, nil).RequireOK(t)

		reader, err := gzip.NewReader(bytes.NewReader(response.Body))
		require.NoError(t, err, path)
		body, err := io.ReadAll(reader)
		require.NoError(t, err, path)
		assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"), path)
		assert.Equal(t, string(driver.Get(t, path).Body), string(body), path)
	}
}
