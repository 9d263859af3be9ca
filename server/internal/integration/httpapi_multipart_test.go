package integration

import (
	"bytes"
	"compress/gzip"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/httpapi"
)

const formEnd = "--b--\r\n"

func buildTextPart(byteCount int) string {
	return "--b\r\nContent-Disposition: form-data; name=note\r\n\r\n" + strings.Repeat("a", byteCount) + "\r\n"
}

func buildFilePart(name string, byteCount int) string {
	return "--b\r\nContent-Disposition: form-data; name=file; filename=" + name + "\r\n\r\n" + strings.Repeat("a", byteCount) + "\r\n"
}

// postForm returns 200 if form reaches a handler. header overrides the request's headers.
func postForm(t *testing.T, form io.Reader, header map[string]string) (status int) {
	t.Helper()
	router := httpapi.NewRouter(httpapi.RouterConfig{}, slog.New(slog.DiscardHandler))
	router.Post("/", func(c fiber.Ctx) error {
		_, err := c.MultipartForm()
		return err
	})
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/", form)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=b")
	for name, value := range header {
		request.Header.Set(name, value)
	}
	response, err := router.Test(request, fiber.TestConfig{})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestRouter_AcceptsALargeFileWithTextBelowTheLimit(t *testing.T) {
	t.Parallel()
	form := buildTextPart(120_000) + buildFilePart("a.png", 10<<20) + buildTextPart(5000) + formEnd

	assert.Equal(t, http.StatusOK, postForm(t, strings.NewReader(form), nil))
}

func TestRouter_RefusesAFormWithTooMuchText(t *testing.T) {
	t.Parallel()
	for name, form := range map[string]string{
		"one field":            buildTextPart(httpapi.MaxBodyBytes),
		"a field after a file": buildFilePart("a.png", 1<<20) + buildTextPart(httpapi.MaxBodyBytes),
		"fields between files": strings.Repeat(buildFilePart("a.png", 10_000)+buildTextPart(2000), 100),
		"a part header":        buildFilePart(strings.Repeat("a", httpapi.MaxBodyBytes), 1),
		"a file without name":  buildFilePart(`""`, httpapi.MaxBodyBytes),
	} {
		assert.Equal(t, http.StatusRequestEntityTooLarge, postForm(t, strings.NewReader(form+formEnd), nil), name)
	}
}

func TestRouter_DoesNotDecompressAForm(t *testing.T) {
	t.Parallel()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, buildTextPart(1<<20)+formEnd)
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	assert.Equal(t, http.StatusBadRequest, postForm(t, &compressed, map[string]string{"Content-Encoding": "gzip"}))
}

func TestRouter_AcceptsAFormTypeInAnyLetterCase(t *testing.T) {
	t.Parallel()
	header := map[string]string{"Content-Type": "Multipart/Form-Data; Boundary=b"}

	assert.Equal(t, http.StatusOK, postForm(t, strings.NewReader(buildTextPart(1)+formEnd), header))
}

func TestRouter_RefusesATruncatedMultipartForm(t *testing.T) {
	t.Parallel()
	for _, form := range []string{"--b\r\nContent-", buildTextPart(1), buildFilePart("a.png", 1)} {
		assert.Equal(t, http.StatusBadRequest, postForm(t, strings.NewReader(form), nil), form)
	}
}

func TestRouter_DeletesTheTemporaryFileOfARefusedForm(t *testing.T) {
	t.Setenv("TMPDIR", t.TempDir())

	postForm(t, strings.NewReader(buildTextPart(httpapi.MaxBodyBytes)+formEnd), nil)

	entries, err := os.ReadDir(os.TempDir())
	require.NoError(t, err)
	assert.Empty(t, entries)
}
