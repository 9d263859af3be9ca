package feed

import (
	"context"
	"net/http"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

// RegisterRoutes adds the Feed operation to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listFeed", Method: http.MethodGet, Path: "/feed",
		Summary: "List the posts of joined groups and the news of followed pages, newest first",
		Tags:    []string{"Feed", "GroupPost"}, Audience: access.Drivers,
	}, s.handleListFeed)
}

func (s *Service) handleListFeed(ctx context.Context, params *pagination.Params) (*httpapi.Response[pagination.Page[FeedItem]], error) {
	return httpapi.Respond(s.ListFeed(ctx, access.GetViewer(ctx), *params))
}
