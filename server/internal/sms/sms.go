// Package sms sends text messages through the operator's HTTP gateway.
package sms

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

const sendTimeout = 10 * time.Second

// Sender delivers a text message to an E.164 phone number.
type Sender interface {
	Send(ctx context.Context, phoneNumber, text string) error
}

// Config holds the gateway settings. An empty GatewayURL disables phone sign-in.
type Config struct {
	GatewayURL   string `env:"SMS_GATEWAY_URL"`
	GatewayToken string `env:"SMS_GATEWAY_TOKEN"`
}

// GatewaySender posts each message to the gateway, in the format of docs/gateways.md.
type GatewaySender struct {
	config Config
	client *http.Client
}

type gatewayRequest struct {
	To   string `json:"to"`
	Text string `json:"text"`
}

// NewGatewaySender returns a Sender for the gateway in config.
func NewGatewaySender(config Config) *GatewaySender {
	return &GatewaySender{config: config, client: &http.Client{
		Timeout: sendTimeout,
		// A followed 301 or 302 becomes a GET without the body, whose 200 would look like a delivery.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// Send returns an error unless the gateway answers with a 2xx status.
func (s *GatewaySender) Send(ctx context.Context, phoneNumber, text string) error {
	body, err := json.Marshal(gatewayRequest{To: phoneNumber, Text: text})
	if err != nil {
		return fmt.Errorf("encode SMS gateway request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.GatewayURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("parse SMS_GATEWAY_URL: %w", stripURL(err))
	}
	request.Header.Set("Content-Type", "application/json")
	if s.config.GatewayToken != "" {
		request.Header.Set("Authorization", "Bearer "+s.config.GatewayToken)
	}

	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to SMS gateway: %w", stripURL(err))
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway returned status %d", response.StatusCode)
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
