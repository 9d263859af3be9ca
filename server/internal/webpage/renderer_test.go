package webpage

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"
	"testing/fstest"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const browserAccept = "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8"

var testRenderer = NewRenderer(fstest.MapFS{
	"templates/sample.html":         {Data: []byte(`{{define "content"}}{{template "quote" .Data}}{{end}}`)},
	"templates/partials/quote.html": {Data: []byte(`{{define "quote"}}<q>{{.}}</q>{{end}}`)},
	"static/sample.css":             {Data: []byte(`q {}`)},
	"static/sample.js":              {Data: []byte(`void 0;`)},
}, nil)

func createRouter(page Page) *fiber.App {
	router := fiber.New()
	router.Use(HandleErrors)
	RegisterRoutes(router)
	testRenderer.RegisterAssets(router)
	router.Get("/sample", func(c fiber.Ctx) error { return testRenderer.Render(c, http.StatusOK, "sample", page) })
	router.Get("/failure", func(fiber.Ctx) error { return errors.New("internal detail") })
	return router
}

type testResponse struct {
	status int
	header http.Header
	body   string
}

func sendRequest(t *testing.T, page Page, target, accept string) testResponse {
	t.Helper()
	request := httptest.NewRequest(http.MethodGet, target, nil)
	request.Header.Set("Accept", accept)
	response, err := createRouter(page).Test(request, fiber.TestConfig{})
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return testResponse{response.StatusCode, response.Header, string(body)}
}

func renderSample(t *testing.T, page Page) testResponse {
	t.Helper()
	return sendRequest(t, page, "/sample", browserAccept)
}

func TestRender_EscapesUserText(t *testing.T) {
	markup := `"><script>alert(1)</script>`

	response := renderSample(t, Page{Title: markup, Description: markup, ImageURL: markup, Data: markup})

	assert.Contains(t, response.body, "<q>&#34;&gt;&lt;script&gt;")
	assert.NotContains(t, response.body, "<script")
}

func TestRender_WritesAbsolutePreviewURLs(t *testing.T) {
	response := sendRequest(t, Page{ImageURL: "/media/1"}, "/sample?token=secret", browserAccept)

	assert.Contains(t, response.body, `property="og:image" content="http://example.com/media/1"`)
	assert.Contains(t, response.body, `property="og:url" content="http://example.com/sample"`)
}

func TestRender_SetsNoIndexOnlyOnRequest(t *testing.T) {
	unlisted, listed := renderSample(t, Page{IsNoIndex: true}), renderSample(t, Page{})

	assert.Contains(t, unlisted.body, `name="robots"`)
	assert.Equal(t, "noindex, nofollow", unlisted.header.Get("X-Robots-Tag"))
	assert.NotContains(t, listed.body, `name="robots"`)
	assert.Empty(t, listed.header.Get("X-Robots-Tag"))
}

func TestRender_SetsStrictHeadersByDefault(t *testing.T) {
	header := renderSample(t, Page{}).header

	assert.Equal(t, "base-uri 'none'; default-src 'none'; font-src 'self'; form-action 'self'; "+
		"frame-ancestors 'none'; img-src 'self'; style-src 'self'", header.Get("Content-Security-Policy"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "same-origin", header.Get("Referrer-Policy"))
}

func TestRender_AddsPageSourcesToPolicy(t *testing.T) {
	page := Page{Scripts: []string{"sample.js"}, Sources: map[string][]string{"img-src": {"data:"}}}

	policy := renderSample(t, page).header.Get("Content-Security-Policy")

	assert.Contains(t, policy, "img-src 'self' data:; script-src 'self';")
}

func TestRender_SendsNoPartialPageWhenTemplateFails(t *testing.T) {
	response := renderSample(t, Page{Title: "Sample title", Stylesheets: []string{"missing.css"}})

	assert.Equal(t, http.StatusInternalServerError, response.status)
	assert.NotContains(t, response.body, "Sample title")
}

func TestRegisterAssets_ServesLinkedAssetsAsImmutable(t *testing.T) {
	body := renderSample(t, Page{Stylesheets: []string{"sample.css"}, Scripts: []string{"sample.js"}}).body
	assetURLs := regexp.MustCompile(`/assets/[^"]+`).FindAllString(body, -1)
	require.NotEmpty(t, assetURLs)

	for _, assetURL := range assetURLs {
		assert.Contains(t, sendRequest(t, Page{}, assetURL, "*/*").header.Get("Cache-Control"), "immutable", assetURL)
	}
}

func TestRegisterAssets_ForbidsCachingOfAnotherVersion(t *testing.T) {
	response := sendRequest(t, Page{}, "/assets/base.css?v=previous", "*/*")

	assert.Equal(t, http.StatusOK, response.status)
	assert.Equal(t, "no-store", response.header.Get("Cache-Control"))
}

func TestHandleErrors_RendersNotFoundPageForBrowser(t *testing.T) {
	response := sendRequest(t, Page{}, "/unknown", browserAccept)

	assert.Equal(t, http.StatusNotFound, response.status)
	assert.Contains(t, response.body, "find that page")
}

func TestHandleErrors_HidesInternalErrorText(t *testing.T) {
	response := sendRequest(t, Page{}, "/failure", browserAccept)

	assert.Equal(t, http.StatusInternalServerError, response.status)
	assert.Contains(t, response.body, "Something went wrong")
	assert.NotContains(t, response.body, "internal detail")
}

func TestHandleErrors_LeavesAPIClientsToErrorHandler(t *testing.T) {
	for _, accept := range []string{"", "*/*", "application/json, text/plain, */*"} {
		assert.NotContains(t, sendRequest(t, Page{}, "/unknown", accept).body, "<html", "Accept %q", accept)
	}
}

func TestGetInitials(t *testing.T) {
	for name, expected := range map[string]string{
		"Amara Okafor": "AO", "amara": "A", "Jan van der Berg": "JB", "Smith & (Sons)": "SS", "e\u0301mile": "E\u0301", " ": "",
	} {
		assert.Equal(t, expected, getInitials(name), "name %q", name)
	}
}
