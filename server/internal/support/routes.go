package support

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

// RegisterRoutes adds the ticket operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	tags := []string{"Ticket"}
	httpapi.Register(api, httpapi.Operation{
		ID: "listTickets", Method: http.MethodGet, Path: "/support/tickets",
		Summary: "List the account's support tickets, last changed first", Tags: tags, Audience: access.Members,
	}, s.handleList)
	httpapi.Register(api, httpapi.Operation{
		ID: "createTicket", Method: http.MethodPost, Path: "/support/tickets",
		Summary: "Open a support ticket", Tags: tags, Audience: access.Members,
		RateLimit: httpapi.RateLimit{Count: 10, Window: time.Hour},
	}, s.handleCreate)
	httpapi.Register(api, httpapi.Operation{
		ID: "getTicket", Method: http.MethodGet, Path: "/support/tickets/{ticketId}",
		Summary: "Get a support ticket with its replies", Tags: tags, Audience: access.Members,
	}, s.handleGet)
	httpapi.Register(api, httpapi.Operation{
		ID: "createTicketReply", Method: http.MethodPost, Path: "/support/tickets/{ticketId}/replies",
		Summary: "Reply to a support ticket, which reopens it", Tags: tags, Audience: access.Members,
		RateLimit: httpapi.RateLimit{Count: 30, Window: time.Hour},
	}, s.handleReply)
}

type ticketInput struct {
	TicketID uuid.UUID `path:"ticketId"`
}

type replyInput struct {
	TicketID uuid.UUID `path:"ticketId"`
	Body     CreateTicketReplyRequest
}

func (s *Service) handleList(ctx context.Context, input *pagination.Params) (*httpapi.Response[pagination.Page[TicketSummary]], error) {
	return httpapi.Respond(s.ListTickets(ctx, access.GetViewer(ctx).UserID, *input))
}

func (s *Service) handleCreate(ctx context.Context, input *httpapi.Request[CreateTicketRequest]) (*httpapi.Response[TicketDetail], error) {
	return httpapi.Respond(s.CreateTicket(ctx, access.GetViewer(ctx).UserID, input.Body))
}

func (s *Service) handleGet(ctx context.Context, input *ticketInput) (*httpapi.Response[TicketDetail], error) {
	return httpapi.Respond(s.GetTicket(ctx, access.GetViewer(ctx).UserID, input.TicketID))
}

func (s *Service) handleReply(ctx context.Context, input *replyInput) (*httpapi.NoContent, error) {
	return nil, s.CreateUserReply(ctx, access.GetViewer(ctx).UserID, input.TicketID, input.Body)
}
