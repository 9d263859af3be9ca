package fake

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"highbeam/server/internal/push"
)

// PushRecorder is a push.Sender that records and logs instead of delivering. It is safe for concurrent use.
type PushRecorder struct {
	logger *slog.Logger

	mutex          sync.Mutex
	devices        []push.Device
	payloadsByUser map[uuid.UUID][]push.Payload
	failure        error
}

// NewPushRecorder returns an empty PushRecorder.
func NewPushRecorder(logger *slog.Logger) *PushRecorder {
	return &PushRecorder{logger: logger, payloadsByUser: map[uuid.UUID][]push.Payload{}}
}

// Register implements push.Sender.
func (r *PushRecorder) Register(_ context.Context, device push.Device) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.failure != nil {
		return r.failure
	}
	r.devices = append(r.devices, device)
	return nil
}

// Send implements push.Sender.
func (r *PushRecorder) Send(ctx context.Context, userID uuid.UUID, payload push.Payload) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.failure != nil {
		return r.failure
	}
	r.payloadsByUser[userID] = append(r.payloadsByUser[userID], payload)
	r.logger.InfoContext(ctx, "push", "userID", userID, "title", payload.Title, "body", payload.Body, "linkPath", payload.LinkPath)
	return nil
}

// SetFailure makes Register and Send return err and record nothing. A nil err restores them.
func (r *PushRecorder) SetFailure(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failure = err
}

// ListDevices returns the registered devices, oldest first.
func (r *PushRecorder) ListDevices() []push.Device {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.devices)
}

// ListPayloads returns the pushes sent to userID, oldest first.
func (r *PushRecorder) ListPayloads(userID uuid.UUID) []push.Payload {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.payloadsByUser[userID])
}
