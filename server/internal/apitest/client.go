package apitest

import (
	"bytes"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/model"
)

// Client sends requests as one user, or anonymously if Token is empty.
type Client struct {
	model.User
	Token string
	// Page is an employer's first business page.
	Page   model.BusinessPage
	Server *Server
}

// Object is a JSON request body.
type Object = map[string]any

// RawBody is a request body that is sent without encoding.
type RawBody string

// Anonymous returns a client without a session.
func (s *Server) Anonymous() *Client {
	return &Client{Server: s}
}

// OnNode returns a client with the same session that talks to node.
func (c *Client) OnNode(node *Server) *Client {
	copied := *c
	copied.Server = node
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON. A nil body sends none.
func (c *Client) SendJSON(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	var content []byte
	if raw, isRaw := body.(RawBody); isRaw {
		content = []byte(raw)
	} else if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	return c.Send(t, method, path, http.Header{"Content-Type": {"application/json"}}, content)
}

// Send sends content with header, and does not follow redirects.
func (c *Client) Send(t testing.TB, method, path string, header http.Header, content []byte) *Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	maps.Copy(request.Header, header)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

// RunConcurrently calls run count times at once, and returns the results by index.
func RunConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}
