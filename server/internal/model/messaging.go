package model

import (
	"bytes"
	"time"

	"github.com/google/uuid"
)

// ConnectionStatus is the addressee's answer to a connection request.
type ConnectionStatus string

// The connection statuses.
const (
	ConnectionPending  ConnectionStatus = "pending"
	ConnectionAccepted ConnectionStatus = "accepted"
	ConnectionDeclined ConnectionStatus = "declined"
)

// Connection is the one row of a pair of users. UpdatedAt is the time of the last status change.
type Connection struct {
	ID          uuid.UUID
	RequesterID uuid.UUID
	AddresseeID uuid.UUID
	Status      ConnectionStatus
	CreatedAt   time.Time
	UpdatedAt   time.Time
}

// Message is a private message. Sequence counts from 1 in its conversation, without gaps.
// A message without Body and ImageID was removed.
type Message struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	Sequence       int64
	SenderID       uuid.UUID
	Body           string
	ImageID        *uuid.UUID
	CreatedAt      time.Time
}

// SortUserPair returns two user ids in PostgreSQL's order, which is the key of a connection and of a conversation.
func SortUserPair(firstID, secondID uuid.UUID) (lowID, highID uuid.UUID) {
	if bytes.Compare(firstID[:], secondID[:]) > 0 {
		return secondID, firstID
	}
	return firstID, secondID
}
