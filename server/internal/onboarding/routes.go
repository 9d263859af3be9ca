package onboarding

import (
	"context"
	"net/http"

	"highbeam/server/internal/access"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/httpapi"
)

// RegisterRoutes adds the onboarding operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "completeDriverOnboarding", Method: http.MethodPost, Path: "/onboarding/driver",
		Summary: "Finish a driver's onboarding", Tags: []string{"CurrentUser"}, Audience: access.SignedIn,
	}, s.handleCompleteDriver)
	httpapi.Register(api, httpapi.Operation{
		ID: "completeEmployerOnboarding", Method: http.MethodPost, Path: "/onboarding/employer",
		Summary: "Finish an employer's onboarding", Tags: []string{"CurrentUser"}, Audience: access.SignedIn,
	}, s.handleCompleteEmployer)
}

func (s *Service) handleCompleteDriver(ctx context.Context, input *httpapi.Request[DriverOnboardingRequest]) (*httpapi.Response[auth.CurrentUser], error) {
	return httpapi.Respond(s.CompleteDriver(ctx, access.GetViewer(ctx).UserID, input.Body))
}

func (s *Service) handleCompleteEmployer(ctx context.Context, input *httpapi.Request[EmployerOnboardingRequest]) (*httpapi.Response[auth.CurrentUser], error) {
	return httpapi.Respond(s.CompleteEmployer(ctx, access.GetViewer(ctx).UserID, input.Body))
}
