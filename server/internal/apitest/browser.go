package apitest

import (
	"html"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var csrfFieldPattern = regexp.MustCompile(`name="csrf" value="([^"]+)"`)

// Browser requests server-rendered pages. It keeps cookies and follows redirects.
type Browser struct {
	// Path is the path and query of the last response.
	Path string
	// CSRFToken comes from the last page that had a form. Submit sends it.
	CSRFToken string
	Cookies   map[string]*http.Cookie
	client    *Client
}

// NewBrowser returns a Browser without cookies.
func (s *Server) NewBrowser() *Browser {
	return &Browser{Cookies: map[string]*http.Cookie{}, client: s.Anonymous()}
}

// Open loads path.
func (b *Browser) Open(t testing.TB, path string) *Response {
	t.Helper()
	return b.sendRequest(t, http.MethodGet, path, nil)
}

// Submit posts fields to path, with the CSRF token.
func (b *Browser) Submit(t testing.TB, path string, fields map[string]string) *Response {
	t.Helper()
	values := url.Values{"csrf": {b.CSRFToken}}
	for name, value := range fields {
		values.Set(name, value)
	}
	return b.sendRequest(t, http.MethodPost, path, []byte(values.Encode()))
}

// GetText returns the body with its HTML entities decoded, and without line break opportunities.
func (r *Response) GetText() string {
	return html.UnescapeString(strings.ReplaceAll(string(r.Body), "<wbr />", ""))
}

func (b *Browser) sendRequest(t testing.TB, method, path string, content []byte) *Response {
	t.Helper()
	request := http.Request{Header: http.Header{"Accept": {"text/html"}, "Content-Type": {"application/x-www-form-urlencoded"}}}
	for _, cookie := range b.Cookies {
		request.AddCookie(cookie)
	}
	response := b.client.Send(t, method, path, request.Header, content)
	for _, line := range response.Header.Values("Set-Cookie") {
		cookie, err := http.ParseSetCookie(line)
		require.NoError(t, err)
		b.Cookies[cookie.Name] = cookie
	}
	if location := response.Header.Get("Location"); location != "" {
		return b.Open(t, location)
	}
	if match := csrfFieldPattern.FindSubmatch(response.Body); match != nil {
		b.CSRFToken = string(match[1])
	}
	b.Path = path
	return response
}
