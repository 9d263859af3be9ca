package business

import (
	"context"
	"net/http"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

// RegisterRoutes adds the directory operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listOwnPages", Method: http.MethodGet, Path: "/me/pages",
		Summary: "List the employer's business pages", Tags: []string{"BusinessPage"}, Audience: access.Employers,
	}, s.handleListOwnPages)
}

func (s *Service) handleListOwnPages(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[OwnPageList], error) {
	return httpapi.Respond(s.ListOwnPages(ctx, access.GetViewer(ctx).UserID))
}
