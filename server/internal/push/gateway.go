package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"highbeam/server/internal/gateway"
)

// Config holds the gateway settings. An empty GatewayURL keeps notifications in-app and local.
type Config struct {
	GatewayURL   string `env:"PUSH_GATEWAY_URL"`
	GatewayToken string `env:"PUSH_GATEWAY_TOKEN"`
}

// GatewaySender posts to the gateway, in the format of docs/gateways.md.
type GatewaySender struct {
	client *gateway.Client
}

type registerRequest struct {
	Type string `json:"type"`
	Device
}

type sendRequest struct {
	Type   string    `json:"type"`
	UserID uuid.UUID `json:"userId"`
	Payload
}

// NewGatewaySender returns a Sender for the gateway in config.
func NewGatewaySender(config Config) *GatewaySender {
	return &GatewaySender{client: gateway.NewClient(config.GatewayURL, config.GatewayToken)}
}

// Register implements Sender.
func (s *GatewaySender) Register(ctx context.Context, device Device) error {
	if err := s.client.PostJSON(ctx, registerRequest{Type: "register", Device: device}); err != nil {
		return fmt.Errorf("register %s device at PUSH_GATEWAY_URL: %w", device.Platform, err)
	}
	return nil
}

// Send implements Sender.
func (s *GatewaySender) Send(ctx context.Context, userID uuid.UUID, payload Payload) error {
	if err := s.client.PostJSON(ctx, sendRequest{Type: "send", UserID: userID, Payload: payload}); err != nil {
		return fmt.Errorf("send push %s to PUSH_GATEWAY_URL: %w", payload.ID, err)
	}
	return nil
}
