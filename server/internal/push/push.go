// Package push delivers notifications to phones through the operator's HTTP gateway.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Sender is the boundary to the platforms' push services.
type Sender interface {
	// Register announces a device token before its first push. Repeating it is harmless.
	Register(ctx context.Context, device Device) error
	// Send delivers payload to the devices that it lists.
	Send(ctx context.Context, userID uuid.UUID, payload Payload) error
}

// Device is an APNs or FCM token.
type Device struct {
	Platform string `json:"platform"`
	Token    string `json:"token"`
}

// Payload is one push. Its text is shown on the lock screen.
type Payload struct {
	// ID is the same in every attempt, so that the gateway can drop a repeat.
	ID        uuid.UUID `json:"id"`
	Title     string    `json:"title"`
	Body      string    `json:"body"`
	LinkPath  string    `json:"linkPath"`
	ChannelID string    `json:"channelId"`
	// Devices are the user's signed-in devices at the time of the attempt.
	Devices []Device `json:"devices"`
}
