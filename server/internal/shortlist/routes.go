package shortlist

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
)

// ShortlistNoteRequest replaces a note. An empty note clears it.
type ShortlistNoteRequest struct {
	Note string `json:"note" maxGraphemes:"500"`
}

type driverInput struct {
	DriverID uuid.UUID `path:"driverId"`
}

type noteInput struct {
	DriverID uuid.UUID `path:"driverId"`
	Body     ShortlistNoteRequest
}

// RegisterRoutes adds the shortlist operations to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	tags := []string{"Shortlist"}
	httpapi.Register(api, httpapi.Operation{
		ID: "listShortlist", Method: http.MethodGet, Path: "/shortlist",
		Summary: "List the drivers that the employer has starred", Tags: tags, Audience: access.Employers,
	}, s.handleList)
	httpapi.Register(api, httpapi.Operation{
		ID: "addToShortlist", Method: http.MethodPut, Path: "/shortlist/{driverId}",
		Summary: "Star a driver", Tags: tags, Audience: access.Employers,
	}, s.handleAdd)
	httpapi.Register(api, httpapi.Operation{
		ID: "removeFromShortlist", Method: http.MethodDelete, Path: "/shortlist/{driverId}",
		Summary: "Remove a driver's star", Tags: tags, Audience: access.Employers,
	}, s.handleRemove)
	httpapi.Register(api, httpapi.Operation{
		ID: "updateShortlistNote", Method: http.MethodPut, Path: "/shortlist/{driverId}/note",
		Summary: "Replace the private note on a starred driver", Tags: tags, Audience: access.Employers,
	}, s.handleUpdateNote)
}

func (s *Service) handleList(ctx context.Context, params *pagination.Params) (*httpapi.Response[ShortlistPage], error) {
	return httpapi.Respond(s.ListDrivers(ctx, access.GetViewer(ctx), *params))
}

func (s *Service) handleAdd(ctx context.Context, input *driverInput) (*httpapi.NoContent, error) {
	return nil, s.AddDriver(ctx, access.GetViewer(ctx), input.DriverID)
}

func (s *Service) handleRemove(ctx context.Context, input *driverInput) (*httpapi.NoContent, error) {
	return nil, s.RemoveDriver(ctx, access.GetViewer(ctx).UserID, input.DriverID)
}

func (s *Service) handleUpdateNote(ctx context.Context, input *noteInput) (*httpapi.NoContent, error) {
	return nil, s.UpdateNote(ctx, access.GetViewer(ctx).UserID, input.DriverID, input.Body.Note)
}
