package account

import (
	"context"
	"net/http"
	"time"

	"highbeam/server/internal/access"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/profile"
)

// RegisterRoutes adds the update, export and deletion operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "updateAccount", Method: http.MethodPut, Path: "/me",
		Summary: "Replace the employer's name, photo and city", Tags: []string{"CurrentUser"}, Audience: access.Employers,
	}, s.handleUpdateAccount)
	// A POST, so that no HTTP cache stores the response.
	httpapi.Register(api, httpapi.Operation{
		ID: "exportAccountData", Method: http.MethodPost, Path: "/me/export",
		Summary: "Export the account's data", Audience: access.SignedIn,
		RateLimit: httpapi.RateLimit{Count: 5, Window: time.Hour},
	}, s.handleExportData)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteAccount", Method: http.MethodDelete, Path: "/me",
		Summary: "Delete the account", Audience: access.SignedIn,
	}, s.handleDeleteAccount)
}

func (s *Service) handleUpdateAccount(ctx context.Context, input *httpapi.Request[profile.AccountDetails]) (*httpapi.Response[auth.CurrentUser], error) {
	return httpapi.Respond(s.UpdateAccount(ctx, access.GetViewer(ctx).UserID, input.Body))
}

func (s *Service) handleExportData(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[DataExport], error) {
	return httpapi.Respond(s.ExportData(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleDeleteAccount(ctx context.Context, _ *httpapi.NoInput) (*httpapi.NoContent, error) {
	return nil, s.DeleteAccount(ctx, access.GetViewer(ctx).UserID)
}
