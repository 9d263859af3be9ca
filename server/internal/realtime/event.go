package realtime

import (
	"reflect"

	"github.com/google/uuid"
)

// Event sends server events of one type. Its methods never block or fail: delivery is at most once, and a client that
// may have missed an event is disconnected so that it backfills. Call them after the transaction has committed.
type Event[Payload any] struct {
	hub       *Hub
	eventType string
}

// NewEvent declares a server event and adds it to the OpenAPI document. Call it before Hub.Start.
// It panics if eventType is already declared.
func NewEvent[Payload any](hub *Hub, eventType string) Event[Payload] {
	hub.protocol.addEvent(eventType, reflect.TypeFor[Payload]())
	return Event[Payload]{hub: hub, eventType: eventType}
}

// PublishToUsers sends payload to every socket of userIDs, on every node.
func (e Event[Payload]) PublishToUsers(payload Payload, userIDs ...uuid.UUID) {
	if data, ok := e.encode(payload); ok {
		e.hub.broadcast(command{Kind: commandSendToUsers, UserIDs: userIDs, Frame: data})
	}
}

// PublishToTopic sends payload to the subscribers of topic on every node, except the sockets of excludedUserIDs.
func (e Event[Payload]) PublishToTopic(payload Payload, topic string, excludedUserIDs ...uuid.UUID) {
	if data, ok := e.encode(payload); ok {
		e.hub.broadcast(command{Kind: commandSendToTopic, Topic: topic, ExcludedUserIDs: excludedUserIDs, Frame: data})
	}
}

// SendToConn sends payload to one socket of this node.
func (e Event[Payload]) SendToConn(payload Payload, conn *Conn) {
	if data, ok := e.encode(payload); ok {
		conn.writer.enqueue(data)
	}
}

func (e Event[Payload]) encode(payload Payload) ([]byte, bool) {
	data, err := encodeFrame(e.eventType, "", payload)
	if err != nil {
		e.hub.logger.Error("encode event", "error", err)
	}
	return data, err == nil
}
