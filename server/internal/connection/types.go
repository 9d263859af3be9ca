package connection

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// State is the viewer's relation to another user.
type State string

// The states.
const (
	StateNone      State = "none"
	StateOutgoing  State = "outgoing"
	StateIncoming  State = "incoming"
	StateConnected State = "connected"
	// StateDeclined lasts until the viewer can send another request.
	StateDeclined State = "declined"
	// StateBlocked means that the viewer blocks the user.
	StateBlocked State = "blocked"
	// StateUnavailable means that the pair cannot connect.
	StateUnavailable State = "unavailable"
)

// Schema implements huma.SchemaProvider.
func (State) Schema(registry huma.Registry) *huma.Schema {
	return model.BuildEnumSchema(registry, "ConnectionState",
		StateNone, StateOutgoing, StateIncoming, StateConnected, StateDeclined, StateBlocked, StateUnavailable)
}

// Contact is another user and the viewer's relation to them.
type Contact struct {
	User        summary.UserSummary `json:"user"`
	State       State               `json:"state"`
	Description string              `json:"description,omitempty" doc:"A driver's headline or an employer's business name"`
	City        *city.City          `json:"city,omitempty"`
	RetryAt     *time.Time          `json:"retryAt,omitempty" doc:"When a declined request can be sent again"`
	MutualCount int                 `json:"mutualCount,omitzero" doc:"Drivers that both are connected with; suggestions only"`
}

// SuggestionList holds the drivers that the viewer may know.
type SuggestionList struct {
	Items []Contact `json:"items"`
}

// ConnectionChange is the payload of the event connection:changed.
type ConnectionChange struct {
	UserID uuid.UUID `json:"userId"`
	State  State     `json:"state"`
}
