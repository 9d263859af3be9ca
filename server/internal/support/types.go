package support

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

const previewGraphemes = 140

// CreateTicketRequest opens a support ticket.
type CreateTicketRequest struct {
	ID         *uuid.UUID           `json:"id,omitempty"`
	Category   model.TicketCategory `json:"category"`
	Message    string               `json:"message" minGraphemes:"1" maxGraphemes:"2000"`
	DeviceInfo string               `json:"deviceInfo,omitempty" maxLength:"300" doc:"App version, phone model and operating system"`
}

// CreateTicketReplyRequest adds a message to a ticket.
type CreateTicketReplyRequest struct {
	ID   *uuid.UUID `json:"id,omitempty"`
	Body string     `json:"body" minGraphemes:"1" maxGraphemes:"2000"`
}

// TicketSummary is a row of the user's ticket list.
type TicketSummary struct {
	ID         uuid.UUID            `json:"id"`
	Category   model.TicketCategory `json:"category"`
	Preview    string               `json:"preview"`
	Status     model.TicketStatus   `json:"status"`
	IsAnswered bool                 `json:"isAnswered" doc:"Support wrote the last message"`
	UpdatedAt  time.Time            `json:"updatedAt"`
}

// TicketMessage is the ticket's first message or a reply. It never names the admin who wrote it.
type TicketMessage struct {
	ID            uuid.UUID `json:"id"`
	Body          string    `json:"body"`
	IsFromSupport bool      `json:"isFromSupport"`
	CreatedAt     time.Time `json:"createdAt"`
}

// TicketDetail is a ticket with its messages, oldest first.
type TicketDetail struct {
	TicketSummary
	Messages []TicketMessage `json:"messages"`
}

func buildSummary(ticket model.SupportTicket) TicketSummary {
	return TicketSummary{
		ID:         ticket.ID,
		Category:   ticket.Category,
		Preview:    text.Truncate(text.CollapseSpaces(ticket.Message), previewGraphemes),
		Status:     ticket.Status,
		IsAnswered: ticket.IsAnswered,
		UpdatedAt:  ticket.StatusChangedAt,
	}
}
