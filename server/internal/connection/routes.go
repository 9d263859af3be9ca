package connection

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

var (
	readTags = []string{"Connection"}
	// A connection decides whether an employer can open a driver's profile.
	writeTags = []string{"Connection", "Driver"}
)

type peerInput struct {
	UserID uuid.UUID `path:"userId"`
}

type listInput struct {
	pagination.Params
	State string `query:"state" enum:"connected,incoming,outgoing" required:"true"`
}

type contactPageResponse = httpapi.Response[pagination.Page[Contact]]

// RegisterRoutes adds the connection, block and driver search operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listConnections", Method: http.MethodGet, Path: "/connections",
		Summary: "List connections or pending requests", Tags: readTags, Audience: access.Members,
	}, s.handleListConnections)
	httpapi.Register(api, httpapi.Operation{
		ID: "getContact", Method: http.MethodGet, Path: "/connections/{userId}",
		Summary: "Get the relation to a user", Tags: readTags, Audience: access.Members,
	}, s.handleGetContact)
	httpapi.Register(api, httpapi.Operation{
		ID: "removeConnection", Method: http.MethodDelete, Path: "/connections/{userId}",
		Summary: "Remove a connection", Tags: writeTags, Audience: access.Members,
	}, buildPeerHandler(s.RemoveConnection))
	httpapi.Register(api, httpapi.Operation{
		ID: "requestConnection", Method: http.MethodPut, Path: "/connections/{userId}/request",
		Summary: "Send a request, or accept a crossed one", Tags: writeTags, Audience: access.Members,
		RateLimit: httpapi.RateLimit{Count: 100, Window: 24 * time.Hour},
	}, buildPeerHandler(s.RequestConnection))
	httpapi.Register(api, httpapi.Operation{
		ID: "cancelConnectionRequest", Method: http.MethodDelete, Path: "/connections/{userId}/request",
		Summary: "Cancel a sent request", Tags: writeTags, Audience: access.Members,
	}, buildPeerHandler(s.CancelRequest))
	httpapi.Register(api, httpapi.Operation{
		ID: "acceptConnection", Method: http.MethodPost, Path: "/connections/{userId}/accept",
		Summary: "Accept a request", Tags: writeTags, Audience: access.Members,
	}, s.buildAnswerHandler(model.ConnectionAccepted))
	httpapi.Register(api, httpapi.Operation{
		ID: "declineConnection", Method: http.MethodPost, Path: "/connections/{userId}/decline",
		Summary: "Decline a request", Tags: writeTags, Audience: access.Members,
	}, s.buildAnswerHandler(model.ConnectionDeclined))
	httpapi.Register(api, httpapi.Operation{
		ID: "searchDrivers", Method: http.MethodGet, Path: "/driver-search",
		Summary: "Find drivers by name and city", Tags: readTags, Audience: access.Drivers,
		RateLimit: httpapi.RateLimit{Count: 120, Window: time.Minute},
	}, s.handleSearchDrivers)
	httpapi.Register(api, httpapi.Operation{
		ID: "listDriverSuggestions", Method: http.MethodGet, Path: "/driver-suggestions",
		Summary: "List drivers that the viewer may know", Tags: readTags, Audience: access.Drivers,
	}, s.handleListSuggestions)
	httpapi.Register(api, httpapi.Operation{
		ID: "listBlockedUsers", Method: http.MethodGet, Path: "/blocks",
		Summary: "List blocked users", Tags: readTags, Audience: access.Members,
	}, s.handleListBlockedUsers)
	httpapi.Register(api, httpapi.Operation{
		ID: "blockUser", Method: http.MethodPut, Path: "/blocks/{userId}",
		Summary: "Block a user", Tags: readTags, Audience: access.Members,
	}, buildPeerHandler(s.BlockUser))
	httpapi.Register(api, httpapi.Operation{
		ID: "unblockUser", Method: http.MethodDelete, Path: "/blocks/{userId}",
		Summary: "Unblock a user", Tags: readTags, Audience: access.Members,
	}, buildPeerHandler(s.UnblockUser))
}

type peerHandler = func(context.Context, *peerInput) (*httpapi.NoContent, error)

func buildPeerHandler(write func(ctx context.Context, viewerID, peerID uuid.UUID) error) peerHandler {
	return func(ctx context.Context, input *peerInput) (*httpapi.NoContent, error) {
		return nil, write(ctx, access.GetViewer(ctx).UserID, input.UserID)
	}
}

func (s *Service) buildAnswerHandler(answer model.ConnectionStatus) peerHandler {
	return buildPeerHandler(func(ctx context.Context, viewerID, peerID uuid.UUID) error {
		return s.AnswerRequest(ctx, viewerID, peerID, answer)
	})
}

func (s *Service) handleListConnections(ctx context.Context, input *listInput) (*contactPageResponse, error) {
	return httpapi.Respond(s.ListConnections(ctx, access.GetViewer(ctx), State(input.State), input.Params))
}

func (s *Service) handleGetContact(ctx context.Context, input *peerInput) (*httpapi.Response[Contact], error) {
	return httpapi.Respond(s.GetContact(ctx, access.GetViewer(ctx), input.UserID))
}

func (s *Service) handleSearchDrivers(ctx context.Context, input *SearchParams) (*contactPageResponse, error) {
	return httpapi.Respond(s.SearchDrivers(ctx, access.GetViewer(ctx), *input))
}

func (s *Service) handleListSuggestions(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[SuggestionList], error) {
	return httpapi.Respond(s.ListSuggestions(ctx, access.GetViewer(ctx)))
}

func (s *Service) handleListBlockedUsers(ctx context.Context, input *pagination.Params) (*contactPageResponse, error) {
	return httpapi.Respond(s.ListBlockedUsers(ctx, access.GetViewer(ctx), *input))
}
