// Package sms sends text messages through the operator's HTTP gateway.
package sms

import (
	"context"
	"fmt"

	"highbeam/server/internal/gateway"
)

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
	client *gateway.Client
}

type gatewayRequest struct {
	To   string `json:"to"`
	Text string `json:"text"`
}

// NewGatewaySender returns a Sender for the gateway in config.
func NewGatewaySender(config Config) *GatewaySender {
	return &GatewaySender{client: gateway.NewClient(config.GatewayURL, config.GatewayToken)}
}

// Send returns an error unless the gateway answers with a 2xx status.
func (s *GatewaySender) Send(ctx context.Context, phoneNumber, text string) error {
	if err := s.client.PostJSON(ctx, gatewayRequest{To: phoneNumber, Text: text}); err != nil {
		return fmt.Errorf("send message to SMS_GATEWAY_URL: %w", err)
	}
	return nil
}
