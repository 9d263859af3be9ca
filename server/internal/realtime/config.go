// Package realtime serves typed requests and events over WebSocket, across API nodes.
// It contains no feature: features add requests with Handle and events with NewEvent.
package realtime

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"highbeam/server/internal/access"
)

// Identity is the result of authenticating a token.
type Identity struct {
	access.Viewer
	// ScopeID is the one resource that the token is limited to, such as a match.
	// It is uuid.Nil for an account token.
	ScopeID uuid.UUID
	// Alias stands for the user within that scope, where clients must not learn UserID.
	Alias string
}

// Config describes one hub. Every field is required.
type Config struct {
	// Name, in PascalCase, identifies the hub in Redis and prefixes its OpenAPI schema: <Name>Protocol.
	Name string
	// Path is the URL path of the WebSocket endpoint.
	Path string
	// Authenticate resolves a token. An error whose HTTP status is 5xx is temporary; any other refuses the token.
	Authenticate func(ctx context.Context, token string) (Identity, error)
	Limits       Limits
	Redis        redis.UniversalClient
	Logger       *slog.Logger
}

// Limits bounds what one socket can cost. Start from DefaultLimits.
type Limits struct {
	// MaxFrameBytes is the size of the largest inbound frame.
	MaxFrameBytes int64
	// FramesPerSecond and FrameBurst configure the token bucket for inbound frames.
	FramesPerSecond float64
	FrameBurst      int
	// MaxQueuedBytes is the size of the outbound queue. A socket that exceeds it is closed.
	MaxQueuedBytes int
	// MaxSocketsPerUser applies per node. A further socket closes the user's oldest one.
	MaxSocketsPerUser int
	// AuthTimeout is how long a socket may stay open without presenting a token.
	AuthTimeout time.Duration
	// HandlerTimeout is the deadline of the context passed to handlers, close callbacks and Authenticate.
	HandlerTimeout time.Duration
	// HeartbeatInterval is the period of server pings. A socket that is silent for two periods is closed.
	HeartbeatInterval time.Duration
	// TokenCheckInterval is how often the token of an open socket is authenticated again.
	TokenCheckInterval time.Duration
}

// DefaultLimits returns the limits of the account hub.
func DefaultLimits() Limits {
	return Limits{
		MaxFrameBytes:      64 << 10,
		FramesPerSecond:    20,
		FrameBurst:         60,
		MaxQueuedBytes:     1 << 20,
		MaxSocketsPerUser:  10,
		AuthTimeout:        5 * time.Second,
		HandlerTimeout:     10 * time.Second,
		HeartbeatInterval:  25 * time.Second,
		TokenCheckInterval: 5 * time.Minute,
	}
}
