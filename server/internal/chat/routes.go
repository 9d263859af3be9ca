package chat

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/realtime"
)

type peerInput struct {
	UserID uuid.UUID `path:"userId"`
}

// RegisterRoutes adds the chat operations to api, and the chat requests to the hub.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listConversations", Method: http.MethodGet, Path: "/conversations",
		Summary: "List conversations", Tags: []string{"Conversation"}, Audience: access.Members,
	}, s.handleListConversations)
	httpapi.Register(api, httpapi.Operation{
		ID: "listMessages", Method: http.MethodGet, Path: "/conversations/{userId}/messages",
		Summary: "List the messages exchanged with a user", Audience: access.Members,
	}, s.handleListMessages)
	httpapi.Register(api, httpapi.Operation{
		ID: "getConversationContext", Method: http.MethodGet, Path: "/conversations/{userId}/context",
		Summary: "Get the application that a conversation is about", Tags: []string{"Application"}, Audience: access.Members,
	}, s.handleGetContext)
	httpapi.Register(api, httpapi.Operation{
		ID: "getInboxCounts", Method: http.MethodGet, Path: "/me/inbox",
		Summary: "Count unread messages and connection requests", Tags: []string{"Conversation", "Connection"}, Audience: access.Members,
	}, s.handleGetInboxCounts)

	realtime.Handle(s.hub, "message:send", access.Members, s.handleSend)
	realtime.Handle(s.hub, "message:read", access.Members, s.handleRead)
	realtime.Handle(s.hub, "message:typing", access.Members, s.handleTyping)
}

func (s *Service) handleListConversations(ctx context.Context, input *pagination.Params) (*httpapi.Response[pagination.Page[ConversationSummary]], error) {
	return httpapi.Respond(s.ListConversations(ctx, access.GetViewer(ctx).UserID, *input))
}

func (s *Service) handleListMessages(ctx context.Context, input *HistoryParams) (*httpapi.Response[MessageHistory], error) {
	return httpapi.Respond(s.ListMessages(ctx, access.GetViewer(ctx).UserID, *input))
}

func (s *Service) handleGetContext(ctx context.Context, input *peerInput) (*httpapi.Response[ConversationContext], error) {
	return httpapi.Respond(s.GetContext(ctx, access.GetViewer(ctx), input.UserID))
}

func (s *Service) handleGetInboxCounts(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[InboxCounts], error) {
	return httpapi.Respond(s.GetInboxCounts(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleSend(ctx context.Context, _ *realtime.Conn, request SendMessageRequest) (ChatMessage, error) {
	return s.SendMessage(ctx, access.GetViewer(ctx).UserID, request)
}

func (s *Service) handleRead(ctx context.Context, _ *realtime.Conn, request MarkConversationReadRequest) (realtime.Empty, error) {
	return realtime.Empty{}, s.MarkRead(ctx, access.GetViewer(ctx).UserID, request)
}

func (s *Service) handleTyping(ctx context.Context, _ *realtime.Conn, request TypingSignal) (realtime.Empty, error) {
	return realtime.Empty{}, s.SignalTyping(ctx, access.GetViewer(ctx).UserID, request.UserID)
}
