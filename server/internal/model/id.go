// Package model holds the GORM model of every table. Responses never use these types.
package model

import "github.com/google/uuid"

// NewID returns a new UUIDv7.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ResolveID returns the client-generated id of a create request, or a new id if the request has none.
func ResolveID(clientID *uuid.UUID) uuid.UUID {
	if clientID == nil || *clientID == uuid.Nil {
		return NewID()
	}
	return *clientID
}
