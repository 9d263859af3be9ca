package jobalert

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/job"
)

type alertPath struct {
	AlertID uuid.UUID `path:"alertId"`
}

// RegisterRoutes adds the alert operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listJobAlerts", Method: http.MethodGet, Path: "/me/job-alerts",
		Summary: "List the driver's job alerts", Tags: []string{"JobAlert"}, Audience: access.Drivers,
	}, s.handleList)
	httpapi.Register(api, httpapi.Operation{
		ID: "createJobAlert", Method: http.MethodPost, Path: "/me/job-alerts",
		Summary: "Create an alert from search filters", Tags: []string{"JobAlert"}, Audience: access.Drivers, Status: http.StatusCreated,
	}, s.handleCreate)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteJobAlert", Method: http.MethodDelete, Path: "/me/job-alerts/{alertId}",
		Summary: "Delete an alert", Tags: []string{"JobAlert"}, Audience: access.Drivers,
	}, s.handleDelete)
}

func (s *Service) handleList(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[JobAlertList], error) {
	return httpapi.Respond(s.ListAlerts(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleCreate(ctx context.Context, input *httpapi.Request[job.JobFilter]) (*httpapi.Response[JobAlert], error) {
	return httpapi.Respond(s.CreateAlert(ctx, access.GetViewer(ctx).UserID, input.Body))
}

func (s *Service) handleDelete(ctx context.Context, input *alertPath) (*httpapi.NoContent, error) {
	return nil, s.DeleteAlert(ctx, access.GetViewer(ctx).UserID, input.AlertID)
}
