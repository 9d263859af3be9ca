package auth

import (
	"context"
	"net/http"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

// RegisterRoutes adds the sign-in and session operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getSignInOptions", Method: http.MethodGet, Path: "/auth/options",
		Summary: "List the available ways to sign in", Audience: access.Public,
	}, s.handleGetSignInOptions)
	httpapi.Register(api, httpapi.Operation{
		ID: "requestCode", Method: http.MethodPost, Path: "/auth/code",
		Summary: "Send a sign-in code", Audience: access.Public,
	}, s.handleRequestCode)
	httpapi.Register(api, httpapi.Operation{
		ID: "verifyCode", Method: http.MethodPost, Path: "/auth/verify",
		Summary: "Exchange a code for a session token", Audience: access.Public,
	}, s.handleVerifyCode)
	httpapi.Register(api, httpapi.Operation{
		ID: "signOut", Method: http.MethodPost, Path: "/auth/signout",
		Summary: "Revoke the current session", Audience: access.SignedIn,
	}, s.handleSignOut)
	httpapi.Register(api, httpapi.Operation{
		ID: "getCurrentUser", Method: http.MethodGet, Path: "/me",
		Summary: "Get the signed-in account", Tags: []string{"CurrentUser"}, Audience: access.SignedIn,
	}, s.handleGetCurrentUser)
}

func (s *Service) handleGetSignInOptions(context.Context, *httpapi.NoInput) (*httpapi.Response[SignInOptions], error) {
	return httpapi.Respond(SignInOptions{IsPhoneEnabled: s.smsSender != nil}, nil)
}

func (s *Service) handleRequestCode(ctx context.Context, input *httpapi.Request[RequestCodeRequest]) (*httpapi.Response[RequestCodeResponse], error) {
	return httpapi.Respond(s.RequestSignInCode(ctx, input.Body))
}

func (s *Service) handleVerifyCode(ctx context.Context, input *httpapi.Request[VerifyCodeRequest]) (*httpapi.Response[SignInResponse], error) {
	return httpapi.Respond(s.SignIn(ctx, input.Body))
}

func (s *Service) handleSignOut(ctx context.Context, _ *httpapi.NoInput) (*httpapi.NoContent, error) {
	viewer := access.GetViewer(ctx)
	return nil, s.RevokeSession(ctx, viewer.UserID, viewer.SessionID)
}

func (s *Service) handleGetCurrentUser(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[CurrentUser], error) {
	return httpapi.Respond(s.GetCurrentUser(ctx, access.GetViewer(ctx).UserID))
}
