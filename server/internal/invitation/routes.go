package invitation

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/job"
)

type stateInput struct {
	DriverID uuid.UUID `path:"driverId"`
}

type inviteInput struct {
	job.Path
	DriverID uuid.UUID `path:"driverId"`
}

// RegisterRoutes adds the invitation operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getInvitationState", Method: http.MethodGet, Path: "/me/invitations/{driverId}",
		Summary: "Get the employer's invitations to a driver", Tags: []string{"Invitation"}, Audience: access.Employers,
	}, s.handleGetState)
	httpapi.Register(api, httpapi.Operation{
		ID: "inviteDriver", Method: http.MethodPut, Path: "/jobs/{jobId}/invitations/{driverId}",
		Summary: "Invite a driver to apply", Tags: []string{"Invitation"}, Audience: access.Employers,
	}, s.handleInvite)
}

func (s *Service) handleGetState(ctx context.Context, input *stateInput) (*httpapi.Response[InvitationState], error) {
	return httpapi.Respond(s.GetState(ctx, access.GetViewer(ctx), input.DriverID))
}

func (s *Service) handleInvite(ctx context.Context, input *inviteInput) (*httpapi.NoContent, error) {
	return nil, s.InviteDriver(ctx, access.GetViewer(ctx), input.JobID, input.DriverID)
}
