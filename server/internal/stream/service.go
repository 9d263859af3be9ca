// Package stream implements live streams: who can watch, their lifecycle and their chat.
// PostgreSQL holds a stream's state, so any node can list it, end it and carry its chat. Its media stays on the node
// that created it, where package sfu receives it and package hls transcodes it.
package stream

import (
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/hls"
	"highbeam/server/internal/ratelimit"
	"highbeam/server/internal/realtime"
	"highbeam/server/internal/sfu"
)

// Config holds the stream settings.
type Config struct {
	// MaxCount is how many streams one node transcodes at once.
	MaxCount int `env:"STREAM_MAX_COUNT" envDefault:"4"`
	HLS      hls.Config
}

// Dependencies are the parts that a Service uses.
type Dependencies struct {
	Config    Config
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Hub       *realtime.Hub
	Limiter   *ratelimit.Limiter
	MediaRoom sfu.MediaRoom
	// NodeURL is this node's own origin, or empty if there is one node.
	NodeURL   string
	PublicURL string
	// TokenKey signs playback tokens.
	TokenKey []byte
}

// Service owns the stream tables.
type Service struct {
	Dependencies
	stateEvent realtime.Event[StreamState]
	chatEvent  realtime.Event[StreamMessage]
	banEvent   realtime.Event[StreamChatBan]

	// mutex guards broadcasts, the streams of this node.
	mutex      sync.Mutex
	broadcasts map[uuid.UUID]*broadcast
}

// NewService returns a Service, and declares its events on the hub.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		stateEvent:   realtime.NewEvent[StreamState](dependencies.Hub, "stream:state"),
		chatEvent:    realtime.NewEvent[StreamMessage](dependencies.Hub, "stream:chat"),
		banEvent:     realtime.NewEvent[StreamChatBan](dependencies.Hub, "stream:banned"),
		broadcasts:   map[uuid.UUID]*broadcast{},
	}
}

func getTopic(streamID uuid.UUID) string {
	return "stream:" + streamID.String()
}
