package chat

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// SendMessageRequest is the payload of the request message:send. It needs a body or an image.
type SendMessageRequest struct {
	ID          uuid.UUID  `json:"id" doc:"Client-generated; a retry with the same id returns the stored message"`
	RecipientID uuid.UUID  `json:"recipientId"`
	Body        string     `json:"body,omitempty" maxGraphemes:"2000"`
	ImageID     *uuid.UUID `json:"imageId,omitempty"`
}

// ChatMessage is a stored message. One without a body and an image was removed.
type ChatMessage struct { //nolint:revive // Schema names are unique across packages.
	ID          uuid.UUID     `json:"id"`
	Sequence    int64         `json:"sequence" doc:"Counts from 1 in the conversation, without gaps"`
	SenderID    uuid.UUID     `json:"senderId"`
	RecipientID uuid.UUID     `json:"recipientId"`
	Body        string        `json:"body"`
	Image       *MessageImage `json:"image,omitempty"`
	CreatedAt   time.Time     `json:"createdAt"`
}

// MessageImage is the private image of a message.
type MessageImage struct {
	URL          string `json:"url"`
	ThumbnailURL string `json:"thumbnailUrl"`
	Width        int    `json:"width"`
	Height       int    `json:"height"`
}

// MessageHistory is a range of a conversation.
type MessageHistory struct {
	Messages         []ChatMessage `json:"messages" doc:"Oldest first"`
	PeerReadSequence int64         `json:"peerReadSequence" doc:"The other user has seen the messages up to this one"`
}

// ConversationSummary is one row of the conversation list.
type ConversationSummary struct {
	Peer          summary.UserSummary `json:"peer"`
	BusinessName  string              `json:"businessName,omitempty"`
	Preview       string              `json:"preview" doc:"The start of the last message"`
	HasImage      bool                `json:"hasImage,omitzero"`
	IsOwnMessage  bool                `json:"isOwnMessage,omitzero"`
	LastMessageAt time.Time           `json:"lastMessageAt"`
	UnreadCount   int                 `json:"unreadCount"`
}

// InboxCounts are the badge counts of the Messages tab. Each reads at most 100 rows.
type InboxCounts struct {
	UnreadCount  int `json:"unreadCount"`
	RequestCount int `json:"requestCount"`
}

// RelatedApplication is the latest application between the two users of a conversation.
type RelatedApplication struct {
	ID        uuid.UUID               `json:"id"`
	JobID     uuid.UUID               `json:"jobId"`
	JobTitle  string                  `json:"jobTitle"`
	Business  summary.BusinessSummary `json:"business"`
	Status    model.ApplicationStatus `json:"status"`
	CreatedAt time.Time               `json:"createdAt"`
}

// ConversationContext is what a chat shows above its messages.
type ConversationContext struct {
	Application *RelatedApplication `json:"application,omitempty"`
}

// MarkConversationReadRequest is the payload of the request message:read.
type MarkConversationReadRequest struct {
	UserID   uuid.UUID `json:"userId" doc:"The other user"`
	Sequence int64     `json:"sequence" minimum:"1"`
}

// ReadReceipt is the payload of the event message:seen, which both users receive.
type ReadReceipt struct {
	ReaderID uuid.UUID `json:"readerId"`
	Sequence int64     `json:"sequence"`
}

// TypingSignal is the payload of the request and the event message:typing.
type TypingSignal struct {
	UserID uuid.UUID `json:"userId" doc:"The other user"`
}
