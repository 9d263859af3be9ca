package profile

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

type driverInput struct {
	UserID uuid.UUID `path:"userId"`
}

type slugInput struct {
	Slug string `path:"slug"`
}

type workEntryInput struct {
	EntryID uuid.UUID `path:"entryId"`
}

type saveWorkEntryInput struct {
	EntryID uuid.UUID `path:"entryId"`
	Body    WorkEntryRequest
}

// RegisterRoutes adds the profile operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	ownProfileTags := []string{"OwnProfile"}
	workEntryTags := []string{"OwnProfile", "HiddenBusiness"}

	httpapi.Register(api, httpapi.Operation{
		ID: "getDriverProfile", Method: http.MethodGet, Path: "/drivers/{userId}",
		Summary: "Get a driver's profile; an employer's first request counts as a view of the card",
		Tags:    []string{"Driver"}, Audience: access.Members,
	}, s.handleGetDriver)
	httpapi.Register(api, httpapi.Operation{
		ID: "getLinkedProfile", Method: http.MethodGet, Path: "/profile-links/{slug}",
		Summary: "Get the profile behind a public link", Tags: []string{"Driver"}, Audience: access.Public,
	}, s.handleGetLinked)
	httpapi.Register(api, httpapi.Operation{
		ID: "getOwnProfile", Method: http.MethodGet, Path: "/me/profile",
		Summary: "Get the driver's own profile", Tags: ownProfileTags, Audience: access.Drivers,
	}, s.handleGetOwn)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateProfile", Method: http.MethodPut, Path: "/me/profile",
		Summary: "Replace the driver's profile fields", Tags: []string{"OwnProfile", "CurrentUser", "Job"}, Audience: access.Drivers,
	}, s.handleUpdate)
	httpapi.Register(api, httpapi.Operation{
		ID: "saveWorkEntry", Method: http.MethodPut, Path: "/me/work-entries/{entryId}",
		Summary: "Create or replace a work entry", Tags: workEntryTags, Audience: access.Drivers,
	}, s.handleSaveWorkEntry)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteWorkEntry", Method: http.MethodDelete, Path: "/me/work-entries/{entryId}",
		Summary: "Delete a work entry", Tags: workEntryTags, Audience: access.Drivers,
	}, s.handleDeleteWorkEntry)
	httpapi.Register(api, httpapi.Operation{
		ID: "getOwnLicence", Method: http.MethodGet, Path: "/me/licence",
		Summary: "Get the driver's own licence", Tags: []string{"OwnLicence"}, Audience: access.Drivers,
	}, s.handleGetLicence)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateLicence", Method: http.MethodPut, Path: "/me/licence",
		Summary: "Replace the licence and submit it for review",
		Tags:    []string{"OwnLicence", "OwnProfile", "CurrentUser", "Job"}, Audience: access.Drivers,
	}, s.handleUpdateLicence)
	httpapi.Register(api, httpapi.Operation{
		ID: "enablePublicLink", Method: http.MethodPut, Path: "/me/public-link",
		Summary: "Turn the public link on", Tags: ownProfileTags, Audience: access.Drivers,
	}, s.handleEnableLink)
	httpapi.Register(api, httpapi.Operation{
		ID: "disablePublicLink", Method: http.MethodDelete, Path: "/me/public-link",
		Summary: "Turn the public link off", Tags: ownProfileTags, Audience: access.Drivers,
	}, s.handleDisableLink)
	// A POST, so that the app neither caches nor stores the document.
	httpapi.Register(api, httpapi.Operation{
		ID: "createCv", Method: http.MethodPost, Path: "/me/cv",
		Summary: "Render the driver's CV as self-contained HTML", Tags: []string{"Cv"}, Audience: access.Drivers,
	}, s.handleCreateCV)
}

func (s *Service) handleGetDriver(ctx context.Context, input *driverInput) (*httpapi.Response[DriverProfile], error) {
	return httpapi.Respond(s.GetDriverProfile(ctx, access.GetViewer(ctx), input.UserID))
}

func (s *Service) handleGetLinked(ctx context.Context, input *slugInput) (*httpapi.Response[ProfileDetails], error) {
	viewer, _ := access.FindViewer(ctx)
	return httpapi.Respond(s.GetLinkedProfile(ctx, viewer.UserID, input.Slug))
}

func (s *Service) handleGetOwn(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[OwnProfile], error) {
	return httpapi.Respond(s.GetOwnProfile(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleUpdate(ctx context.Context, input *httpapi.Request[UpdateProfileRequest]) (*httpapi.NoContent, error) {
	return nil, s.UpdateProfile(ctx, access.GetViewer(ctx).UserID, input.Body)
}

func (s *Service) handleSaveWorkEntry(ctx context.Context, input *saveWorkEntryInput) (*httpapi.NoContent, error) {
	return nil, s.SaveWorkEntry(ctx, access.GetViewer(ctx), input.EntryID, input.Body)
}

func (s *Service) handleDeleteWorkEntry(ctx context.Context, input *workEntryInput) (*httpapi.NoContent, error) {
	return nil, s.DeleteWorkEntry(ctx, access.GetViewer(ctx).UserID, input.EntryID)
}

func (s *Service) handleGetLicence(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[OwnLicence], error) {
	return httpapi.Respond(s.GetLicence(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleUpdateLicence(ctx context.Context, input *httpapi.Request[UpdateLicenceRequest]) (*httpapi.NoContent, error) {
	return nil, s.UpdateLicence(ctx, access.GetViewer(ctx), input.Body.Licence)
}

func (s *Service) handleEnableLink(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[PublicLink], error) {
	return httpapi.Respond(s.EnablePublicLink(ctx, access.GetViewer(ctx).UserID))
}

func (s *Service) handleDisableLink(ctx context.Context, _ *httpapi.NoInput) (*httpapi.NoContent, error) {
	return nil, s.DisablePublicLink(ctx, access.GetViewer(ctx).UserID)
}

func (s *Service) handleCreateCV(ctx context.Context, _ *httpapi.NoInput) (*httpapi.Response[CvDocument], error) {
	return httpapi.Respond(s.CreateCV(ctx, access.GetViewer(ctx).UserID))
}
