// Package gateway posts JSON to an HTTP endpoint that the operator configures.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

const requestTimeout = 10 * time.Second

// Client posts to one endpoint.
type Client struct {
	url, token string
	httpClient *http.Client
}

// NewClient returns a Client for endpointURL. A token that is not empty is sent as a bearer token.
func NewClient(endpointURL, token string) *Client {
	return &Client{url: endpointURL, token: token, httpClient: &http.Client{
		Timeout: requestTimeout,
		// A followed 301 or 302 becomes a GET without the body, whose 200 would look like a delivery.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// PostJSON returns an error unless the gateway answers body with a 2xx status.
func (c *Client) PostJSON(ctx context.Context, body any) error {
	content, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode gateway request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.url, bytes.NewReader(content))
	if err != nil {
		return fmt.Errorf("parse gateway URL: %w", stripURL(err))
	}
	request.Header.Set("Content-Type", "application/json")
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("post to gateway: %w", stripURL(err))
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("gateway returned status %d", response.StatusCode)
	}
	return nil
}

// stripURL keeps the gateway URL, whose query can hold a secret, out of logged errors.
func stripURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}
