package job

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

// Path is the path parameter of the operations on one job.
type Path struct {
	JobID uuid.UUID `path:"jobId"`
}

type updateInput struct {
	Path
	Body JobRequest
}

// maxJobBodyBytes holds a description at its limit in any script.
const maxJobBodyBytes = 256 << 10

// RegisterRoutes adds the job operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listJobs", Method: http.MethodGet, Path: "/jobs",
		Summary: "Search the open jobs", Tags: []string{"Job"}, Audience: access.Members,
	}, s.handleSearch)
	httpapi.Register(api, httpapi.Operation{
		ID: "getJob", Method: http.MethodGet, Path: "/jobs/{jobId}",
		Summary: "Get a job", Tags: []string{"Job", "Application"}, Audience: access.Members,
	}, s.handleGet)
	httpapi.Register(api, httpapi.Operation{
		ID: "recordJobView", Method: http.MethodPut, Path: "/jobs/{jobId}/view",
		Summary: "Count the driver among a job's viewers", Tags: []string{"OwnJob"}, Audience: access.Drivers,
	}, s.handleRecordView)

	httpapi.Register(api, httpapi.Operation{
		ID: "listSavedJobs", Method: http.MethodGet, Path: "/me/saved-jobs",
		Summary: "List the driver's saved jobs", Tags: []string{"SavedJob", "Job"}, Audience: access.Drivers,
	}, s.handleListSaved)
	httpapi.Register(api, httpapi.Operation{
		ID: "saveJob", Method: http.MethodPut, Path: "/me/saved-jobs/{jobId}",
		Summary: "Save a job", Tags: []string{"SavedJob"}, Audience: access.Drivers,
	}, s.handleSave)
	httpapi.Register(api, httpapi.Operation{
		ID: "unsaveJob", Method: http.MethodDelete, Path: "/me/saved-jobs/{jobId}",
		Summary: "Remove a saved job", Tags: []string{"SavedJob"}, Audience: access.Drivers,
	}, s.handleUnsave)

	httpapi.Register(api, httpapi.Operation{
		ID: "listOwnJobs", Method: http.MethodGet, Path: "/me/jobs",
		Summary: "List the employer's jobs", Tags: []string{"OwnJob", "Job"}, Audience: access.Employers,
	}, s.handleListOwn)
	httpapi.Register(api, httpapi.Operation{
		ID: "getOwnJob", Method: http.MethodGet, Path: "/me/jobs/{jobId}",
		Summary: "Get one of the employer's jobs with its counts", Tags: []string{"OwnJob", "Job"}, Audience: access.Employers,
	}, s.handleGetOwn)
	httpapi.Register(api, httpapi.Operation{
		ID: "createJob", Method: http.MethodPost, Path: "/jobs",
		Summary: "Create a job", Tags: []string{"Job"}, Audience: access.Employers, Status: http.StatusCreated,
		MaxBodyBytes: maxJobBodyBytes, RateLimit: httpapi.RateLimit{Count: 200, Window: time.Hour},
	}, s.handleCreate)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateJob", Method: http.MethodPut, Path: "/jobs/{jobId}",
		Summary: "Edit, publish or reopen a job", Tags: []string{"Job"}, Audience: access.Employers, MaxBodyBytes: maxJobBodyBytes,
	}, s.handleUpdate)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteDraftJob", Method: http.MethodDelete, Path: "/jobs/{jobId}",
		Summary: "Delete a draft", Tags: []string{"OwnJob"}, Audience: access.Employers,
	}, s.handleDeleteDraft)
}

func (s *Service) handleSearch(ctx context.Context, input *SearchParams) (*httpapi.Response[JobSearchPage], error) {
	return httpapi.Respond(s.SearchJobs(ctx, access.GetViewer(ctx), *input))
}

func (s *Service) handleGet(ctx context.Context, input *Path) (*httpapi.Response[JobDetail], error) {
	return httpapi.Respond(s.GetJob(ctx, access.GetViewer(ctx), input.JobID))
}

func (s *Service) handleRecordView(ctx context.Context, input *Path) (*httpapi.NoContent, error) {
	return nil, s.RecordView(ctx, access.GetViewer(ctx).UserID, input.JobID)
}

func (s *Service) handleListSaved(ctx context.Context, input *pagination.Params) (*httpapi.Response[pagination.Page[JobSummary]], error) {
	return httpapi.Respond(s.ListSavedJobs(ctx, access.GetViewer(ctx), *input))
}

func (s *Service) handleSave(ctx context.Context, input *Path) (*httpapi.NoContent, error) {
	return nil, s.SaveJob(ctx, access.GetViewer(ctx).UserID, input.JobID)
}

func (s *Service) handleUnsave(ctx context.Context, input *Path) (*httpapi.NoContent, error) {
	return nil, s.UnsaveJob(ctx, access.GetViewer(ctx).UserID, input.JobID)
}

func (s *Service) handleListOwn(ctx context.Context, input *OwnJobsParams) (*httpapi.Response[pagination.Page[OwnJob]], error) {
	return httpapi.Respond(s.ListOwnJobs(ctx, access.GetViewer(ctx).UserID, *input))
}

func (s *Service) handleGetOwn(ctx context.Context, input *Path) (*httpapi.Response[OwnJob], error) {
	return httpapi.Respond(s.GetOwnJob(ctx, access.GetViewer(ctx).UserID, input.JobID))
}

func (s *Service) handleCreate(ctx context.Context, input *httpapi.Request[CreateJobRequest]) (*httpapi.Response[JobDetail], error) {
	return httpapi.Respond(s.CreateJob(ctx, access.GetViewer(ctx), input.Body))
}

func (s *Service) handleUpdate(ctx context.Context, input *updateInput) (*httpapi.Response[JobDetail], error) {
	return httpapi.Respond(s.UpdateJob(ctx, access.GetViewer(ctx), input.JobID, input.Body))
}

func (s *Service) handleDeleteDraft(ctx context.Context, input *Path) (*httpapi.NoContent, error) {
	return nil, s.DeleteDraft(ctx, access.GetViewer(ctx).UserID, input.JobID)
}
