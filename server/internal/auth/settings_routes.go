package auth

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

type sessionInput struct {
	SessionID uuid.UUID `path:"sessionId"`
}

// RegisterSettingsRoutes adds the operations on signed-in devices and the second contact to api.
func RegisterSettingsRoutes(api *httpapi.API, s *Service) {
	sessionTags := []string{"Session"}
	httpapi.Register(api, httpapi.Operation{
		ID: "listSessions", Method: http.MethodGet, Path: "/me/sessions",
		Summary: "List the signed-in devices", Tags: sessionTags, Audience: access.SignedIn,
	}, s.handleListSessions)
	httpapi.Register(api, httpapi.Operation{
		ID: "revokeOtherSessions", Method: http.MethodDelete, Path: "/me/sessions",
		Summary: "Sign out every other device", Tags: sessionTags, Audience: access.SignedIn,
	}, s.handleRevokeOtherSessions)
	httpapi.Register(api, httpapi.Operation{
		ID: "revokeSession", Method: http.MethodDelete, Path: "/me/sessions/{sessionId}",
		Summary: "Sign out one device", Tags: sessionTags, Audience: access.SignedIn,
	}, s.handleRevokeSession)
	httpapi.Register(api, httpapi.Operation{
		ID: "requestContactCode", Method: http.MethodPost, Path: "/me/contacts/code",
		Summary: "Send a code to a second email address or phone number", Audience: access.SignedIn,
		RateLimit: httpapi.RateLimit{Count: hourlySendsPerDestination, Window: time.Hour},
	}, s.handleRequestContactCode)
	httpapi.Register(api, httpapi.Operation{
		ID: "addContact", Method: http.MethodPost, Path: "/me/contacts",
		Summary: "Add a second email address or phone number", Tags: []string{"CurrentUser"}, Audience: access.SignedIn,
	}, s.handleAddContact)
}

func (s *Service) handleListSessions(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[DeviceSessionList], error) {
	return httpapi.Respond(s.ListSessions(ctx, access.GetViewer(ctx)))
}

func (s *Service) handleRevokeOtherSessions(ctx context.Context, _ *httpapi.NoInput) (*httpapi.NoContent, error) {
	return nil, s.RevokeOtherSessions(ctx, access.GetViewer(ctx))
}

func (s *Service) handleRevokeSession(ctx context.Context, input *sessionInput) (*httpapi.NoContent, error) {
	return nil, s.RevokeSession(ctx, access.GetViewer(ctx).UserID, input.SessionID)
}

func (s *Service) handleRequestContactCode(ctx context.Context, input *httpapi.Request[ContactCodeRequest]) (*httpapi.Response[RequestCodeResponse], error) {
	return httpapi.Respond(s.RequestContactCode(ctx, access.GetViewer(ctx).UserID, input.Body.Contact))
}

func (s *Service) handleAddContact(ctx context.Context, input *httpapi.Request[AddContactRequest]) (*httpapi.Response[CurrentUser], error) {
	return httpapi.Respond(s.AddContact(ctx, access.GetViewer(ctx).UserID, input.Body))
}
