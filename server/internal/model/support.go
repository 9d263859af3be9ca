package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// TicketCategory is the subject of a support ticket.
type TicketCategory string

// Schema implements huma.SchemaProvider.
func (TicketCategory) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "TicketCategory", "bug", "feedback", "account")
}

// TicketStatus is the state of a support ticket.
type TicketStatus string

// The ticket statuses.
const (
	TicketOpen   TicketStatus = "open"
	TicketClosed TicketStatus = "closed"
)

// Schema implements huma.SchemaProvider.
func (TicketStatus) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "TicketStatus", TicketOpen, TicketClosed)
}

// SupportTicket is a user's request for help, or their feedback.
type SupportTicket struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Category   TicketCategory
	Message    string
	DeviceInfo string
	Status     TicketStatus
	// IsAnswered is true if an admin wrote the last message.
	IsAnswered bool
	ReplyCount int
	CreatedAt  time.Time
	// StatusChangedAt is the last change of Status or IsAnswered, so a second message keeps the queue position.
	StatusChangedAt time.Time
}

// SupportReply is a later message on a ticket, from its user or from an admin.
type SupportReply struct {
	ID        uuid.UUID
	TicketID  uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time
}
