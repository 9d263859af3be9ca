package realtime

import (
	"runtime"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
)

type commandKind string

const (
	commandSendToUsers     commandKind = "sendToUsers"
	commandSendToTopic     commandKind = "sendToTopic"
	commandUnsubscribeUser commandKind = "unsubscribeUser"
	commandCloseSessions   commandKind = "closeSessions"
	// commandResync reports that earlier commands were lost.
	commandResync commandKind = "resync"
)

// command is an operation that every node applies to its own sockets.
type command struct {
	Kind            commandKind    `json:"kind"`
	NodeID          uuid.UUID      `json:"nodeId"`
	Topic           string         `json:"topic,omitzero"`
	UserIDs         []uuid.UUID    `json:"userIds,omitzero"`
	ExcludedUserIDs []uuid.UUID    `json:"excludedUserIds,omitzero"`
	SessionIDs      []uuid.UUID    `json:"sessionIds,omitzero"`
	Frame           jsontext.Value `json:"frame,omitzero"`
}

// broadcast applies cmd on this node before it returns, and queues it for the other nodes.
func (h *Hub) broadcast(cmd command) {
	h.applyCommand(cmd)
	// Yielding lets the sockets' writers run before the Redis publisher and the rest of the handler.
	runtime.Gosched()
	h.broker.enqueue(cmd)
}

func (h *Hub) applyCommand(cmd command) {
	switch cmd.Kind {
	case commandSendToUsers:
		sendToAll(h.registry.listByUsers(cmd.UserIDs...), cmd.Frame)
	case commandSendToTopic:
		sendToAll(h.registry.listByTopic(cmd.Topic, cmd.ExcludedUserIDs), cmd.Frame)
	case commandUnsubscribeUser:
		for _, conn := range h.registry.listByUsers(cmd.UserIDs...) {
			conn.Unsubscribe(cmd.Topic)
		}
	case commandCloseSessions:
		h.revocationCount.Add(1)
		closeAll(h.registry.listBySessions(cmd.SessionIDs), closeUnauthenticated)
	case commandResync:
		// A lost command may be a revocation or an unsubscribe, so clients must authenticate and subscribe again.
		closeAll(h.registry.listAll(), closeEventsMissed)
	}
}

func sendToAll(conns []*Conn, data []byte) {
	for _, conn := range conns {
		conn.writer.enqueue(data)
	}
}

func closeAll(conns []*Conn, status closeStatus) {
	for _, conn := range conns {
		conn.writer.close(status)
	}
}
