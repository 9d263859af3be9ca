package application

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
)

// Path is the path parameter of the operations on one application.
type Path struct {
	ApplicationID uuid.UUID `path:"applicationId"`
}

type createInput struct {
	job.Path
	Body CreateApplicationRequest
}

type statusInput struct {
	Path
	Body ApplicationStatusRequest
}

type closeJobInput struct {
	job.Path
	Body CloseJobRequest
}

// RegisterRoutes adds the application operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "createApplication", Method: http.MethodPost, Path: "/jobs/{jobId}/applications",
		Summary: "Apply to a job", Tags: []string{"Application", "Job", "Connection"}, Audience: access.Drivers,
		Status: http.StatusCreated, RateLimit: httpapi.RateLimit{Count: 100, Window: time.Hour},
	}, s.handleCreate)
	httpapi.Register(api, httpapi.Operation{
		ID: "listOwnApplications", Method: http.MethodGet, Path: "/me/applications",
		Summary: "List the driver's applications", Tags: []string{"Application"}, Audience: access.Drivers,
	}, s.handleListOwn)
	httpapi.Register(api, httpapi.Operation{
		ID: "getOwnApplication", Method: http.MethodGet, Path: "/me/applications/{applicationId}",
		Summary: "Get one of the driver's applications with its timeline", Tags: []string{"Application"}, Audience: access.Drivers,
	}, s.handleGetOwn)
	httpapi.Register(api, httpapi.Operation{
		ID: "withdrawApplication", Method: http.MethodPost, Path: "/applications/{applicationId}/withdraw",
		Summary: "Withdraw an application", Tags: []string{"Application", "Job"}, Audience: access.Drivers,
	}, s.handleWithdraw)

	httpapi.Register(api, httpapi.Operation{
		ID: "listApplicants", Method: http.MethodGet, Path: "/jobs/{jobId}/applications",
		Summary: "List a job's applicants", Tags: []string{"Application"}, Audience: access.Employers,
	}, s.handleListApplicants)
	httpapi.Register(api, httpapi.Operation{
		ID: "markApplicationViewed", Method: http.MethodPost, Path: "/applications/{applicationId}/view",
		Summary: "Record that the employer opened an application", Tags: []string{"Application", "OwnJob"}, Audience: access.Employers,
	}, s.handleMarkViewed)
	httpapi.Register(api, httpapi.Operation{
		ID: "setApplicationStatus", Method: http.MethodPut, Path: "/applications/{applicationId}/status",
		Summary: "Shortlist, reject or hire an applicant", Tags: []string{"Application", "OwnJob"}, Audience: access.Employers,
	}, s.handleSetStatus)
	httpapi.Register(api, httpapi.Operation{
		ID: "closeJob", Method: http.MethodPost, Path: "/jobs/{jobId}/close",
		Summary: "Close a job, and optionally tell the remaining applicants", Tags: []string{"Application", "Job"}, Audience: access.Employers,
	}, s.handleCloseJob)
}

func (s *Service) handleCreate(ctx context.Context, input *createInput) (*httpapi.Response[Application], error) {
	return httpapi.Respond(s.CreateApplication(ctx, access.GetViewer(ctx).UserID, input.JobID, input.Body))
}

func (s *Service) handleListOwn(ctx context.Context, input *pagination.Params) (*httpapi.Response[pagination.Page[OwnApplication]], error) {
	return httpapi.Respond(s.ListOwnApplications(ctx, access.GetViewer(ctx), *input))
}

func (s *Service) handleGetOwn(ctx context.Context, input *Path) (*httpapi.Response[OwnApplicationDetail], error) {
	return httpapi.Respond(s.GetOwnApplication(ctx, access.GetViewer(ctx), input.ApplicationID))
}

func (s *Service) handleWithdraw(ctx context.Context, input *Path) (*httpapi.NoContent, error) {
	return nil, s.Withdraw(ctx, access.GetViewer(ctx), input.ApplicationID)
}

func (s *Service) handleListApplicants(ctx context.Context, input *ApplicantsParams) (*httpapi.Response[pagination.Page[Applicant]], error) {
	return httpapi.Respond(s.ListApplicants(ctx, access.GetViewer(ctx).UserID, *input))
}

func (s *Service) handleMarkViewed(ctx context.Context, input *Path) (*httpapi.NoContent, error) {
	return nil, s.MarkViewed(ctx, access.GetViewer(ctx), input.ApplicationID)
}

func (s *Service) handleSetStatus(ctx context.Context, input *statusInput) (*httpapi.NoContent, error) {
	return nil, s.SetStatus(ctx, access.GetViewer(ctx), input.ApplicationID, model.ApplicationStatus(input.Body.Status))
}

func (s *Service) handleCloseJob(ctx context.Context, input *closeJobInput) (*httpapi.NoContent, error) {
	return nil, s.CloseJob(ctx, access.GetViewer(ctx).UserID, input.JobID, input.Body)
}
