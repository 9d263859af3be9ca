// Package call implements group calls: rooms, their participants and traffic alerts.
// PostgreSQL decides who is in a room, so a participant's socket can be on any node. Package sfu carries the media.
package call

import (
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/clock"
	"highbeam/server/internal/realtime"
	"highbeam/server/internal/sfu"
)

// MaxParticipants is the capacity of every room.
const MaxParticipants = 25

// Config sets how many speakers each participant receives at once.
type Config struct {
	AudioSlotCount uint8 `env:"CALL_AUDIO_SLOTS" envDefault:"3"`
	VideoSlotCount uint8 `env:"CALL_VIDEO_SLOTS" envDefault:"5"`
}

// Dependencies are the parts that a Service uses.
type Dependencies struct {
	Config    Config
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	MediaRoom sfu.MediaRoom
	// NodeURL identifies this node, and travels with the join tokens of its rooms.
	NodeURL string
}

// Service owns the call tables.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	logger    *slog.Logger
	mediaRoom sfu.MediaRoom
	nodeURL   string
	slots     sfu.SlotCounts

	stateEvent     realtime.Event[CallState]
	removedEvent   realtime.Event[CallRemoval]
	occupancyEvent realtime.Event[CallOccupancy]

	// mutex guards the state of this node's sockets.
	mutex            sync.Mutex
	admissionsByConn map[*realtime.Conn]sfu.Admission
	watchedByConn    map[*realtime.Conn][]uuid.UUID

	stopRenewals func()
}

// NewService returns a Service, and declares its events on hub.
func NewService(dependencies Dependencies, hub *realtime.Hub) *Service {
	return &Service{
		db:        dependencies.DB,
		clock:     dependencies.Clock,
		logger:    dependencies.Logger,
		mediaRoom: dependencies.MediaRoom,
		nodeURL:   dependencies.NodeURL,
		slots:     sfu.SlotCounts{Audio: int(dependencies.Config.AudioSlotCount), Video: int(dependencies.Config.VideoSlotCount)},

		stateEvent:     realtime.NewEvent[CallState](hub, "room:state"),
		removedEvent:   realtime.NewEvent[CallRemoval](hub, "room:removed"),
		occupancyEvent: realtime.NewEvent[CallOccupancy](hub, "room:occupancy"),

		admissionsByConn: map[*realtime.Conn]sfu.Admission{},
		watchedByConn:    map[*realtime.Conn][]uuid.UUID{},
		stopRenewals:     func() {},
	}
}
