package realtime

import (
	"errors"
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/gofiber/contrib/v3/websocket"
)

// Frame types that belong to the protocol itself.
const (
	typeAuth  = "auth"
	typeReady = "ready"
	typePing  = "ping"
	typeAck   = "ack"
	typeError = "error"
)

// maxFrameFieldBytes bounds a frame's type and id.
const maxFrameFieldBytes = 64

// Empty is the payload of a request, ack or event that carries no data.
type Empty struct{}

// frame is the unit of the protocol, as it is received.
type frame struct {
	Type    string         `json:"type"`
	ID      string         `json:"id,omitempty"`
	Payload jsontext.Value `json:"payload"`
}

// outboundFrame is a frame whose payload is not encoded yet.
type outboundFrame struct {
	Type    string `json:"type"`
	ID      string `json:"id,omitempty"`
	Payload any    `json:"payload"`
}

// closeStatus is the content of a WebSocket close frame.
type closeStatus struct {
	code   int
	reason string
}

var (
	closeNormal          = closeStatus{websocket.CloseNormalClosure, ""}
	closeShutdown        = closeStatus{websocket.CloseGoingAway, "shutdown"}
	closeMalformedFrame  = closeStatus{websocket.CloseInvalidFramePayloadData, "malformed_frame"}
	closeRateLimited     = closeStatus{websocket.ClosePolicyViolation, "rate_limited"}
	closeTooManySockets  = closeStatus{websocket.ClosePolicyViolation, "too_many_sockets"}
	closeEventsMissed    = closeStatus{websocket.CloseServiceRestart, "events_missed"}
	closeUnavailable     = closeStatus{websocket.CloseTryAgainLater, "unavailable"}
	closeSlowConsumer    = closeStatus{websocket.CloseTryAgainLater, "slow_consumer"}
	closeUnauthenticated = closeStatus{4401, "unauthenticated"}
	closeAuthTimeout     = closeStatus{4408, "auth_timeout"}
)

// parseFrame decodes an inbound frame. A missing payload becomes {}.
// Invalid UTF-8 and duplicate names pass here and fail in payload validation, which can answer with an error frame.
func parseFrame(data []byte) (frame, error) {
	var parsed frame
	err := json.Unmarshal(data, &parsed,
		json.RejectUnknownMembers(true), jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
	if err != nil {
		return frame{}, fmt.Errorf("decode frame: %w", err)
	}
	if parsed.Type == "" {
		return frame{}, errors.New("frame has no type")
	}
	if len(parsed.Type) > maxFrameFieldBytes || len(parsed.ID) > maxFrameFieldBytes {
		return frame{}, fmt.Errorf("frame type or id exceeds %d bytes", maxFrameFieldBytes)
	}
	if parsed.Payload == nil {
		parsed.Payload = jsontext.Value("{}")
	}
	return parsed, nil
}

func encodeFrame(frameType, id string, payload any) ([]byte, error) {
	data, err := json.Marshal(outboundFrame{Type: frameType, ID: id, Payload: payload})
	if err != nil {
		return nil, fmt.Errorf("encode payload of %q frame: %w", frameType, err)
	}
	return data, nil
}
