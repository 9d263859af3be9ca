package match

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

type matchInput struct {
	MatchID uuid.UUID `path:"matchId"`
}

type matchBodyInput[Body any] struct {
	MatchID uuid.UUID `path:"matchId"`
	Body    Body
}

type createInput struct {
	GameID uuid.UUID `path:"gameId"`
	Body   CreateMatchRequest
}

// RegisterRoutes adds the match operations to api. Joining and leaving are socket requests.
func RegisterRoutes(api *httpapi.API, s *Service) {
	// Socket events carry each change, so no write invalidates the tag Match.
	writeTags := []string{"MatchAction"}
	limit := httpapi.RateLimit{Count: 30, Window: 10 * time.Minute}
	httpapi.Register(api, httpapi.Operation{
		ID: "getMatch", Method: http.MethodGet, Path: "/matches/{matchId}",
		Summary: "Get a match with its players and results", Tags: []string{"Match"}, Audience: access.Drivers,
	}, s.handleGet)
	httpapi.Register(api, httpapi.Operation{
		ID: "createMatch", Method: http.MethodPost, Path: "/games/{gameId}/matches", Status: http.StatusCreated,
		Summary: "Open a match, to be joined with match:join", Tags: writeTags, Audience: access.Drivers, RateLimit: limit,
	}, s.handleCreate)
	httpapi.Register(api, httpapi.Operation{
		ID: "createRematch", Method: http.MethodPost, Path: "/matches/{matchId}/rematch",
		Summary: "Get the match that follows this one", Tags: writeTags, Audience: access.Drivers, RateLimit: limit,
	}, s.handleCreateRematch)
	httpapi.Register(api, httpapi.Operation{
		ID: "inviteToMatch", Method: http.MethodPost, Path: "/matches/{matchId}/invitations",
		Summary: "Invite a connected driver", Tags: writeTags, Audience: access.Drivers, RateLimit: limit,
	}, s.handleInvite)
	httpapi.Register(api, httpapi.Operation{
		ID: "launchGame", Method: http.MethodPost, Path: "/matches/{matchId}/launch",
		Summary: "Get the game's address with a match token", Tags: writeTags, Audience: access.Drivers,
	}, s.handleLaunch)
}

func (s *Service) handleGet(ctx context.Context, input *matchInput) (*httpapi.Response[MatchDetail], error) {
	return httpapi.Respond(s.GetMatch(ctx, access.GetViewer(ctx).UserID, input.MatchID))
}

func (s *Service) handleCreate(ctx context.Context, input *createInput) (*httpapi.Response[MatchReference], error) {
	return httpapi.Respond(s.CreateMatch(ctx, input.GameID, input.Body))
}

func (s *Service) handleCreateRematch(ctx context.Context, input *matchInput) (*httpapi.Response[MatchReference], error) {
	return httpapi.Respond(s.CreateRematch(ctx, access.GetViewer(ctx).UserID, input.MatchID))
}

func (s *Service) handleInvite(ctx context.Context, input *matchBodyInput[MatchInvitationRequest]) (*httpapi.NoContent, error) {
	return nil, s.InviteDriver(ctx, access.GetViewer(ctx).UserID, input.MatchID, input.Body.DriverID)
}

func (s *Service) handleLaunch(ctx context.Context, input *matchBodyInput[LaunchGameRequest]) (*httpapi.Response[GameLaunch], error) {
	return httpapi.Respond(s.LaunchGame(ctx, access.GetViewer(ctx), input.MatchID, input.Body))
}
