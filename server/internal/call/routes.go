package call

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/realtime"
)

var roomTags = []string{"CallRoom"}

type listInput struct {
	pagination.Params
	CityID   int32 `query:"cityId" required:"true"`
	RadiusKm int   `query:"radiusKm" minimum:"0" maximum:"500" required:"true"`
}

type cityInput struct {
	CityID int32 `path:"cityId"`
}

type roomInput struct {
	RoomID uuid.UUID `path:"roomId"`
}

// AlertPath is exported because Huma reads the parameters of exported embedded types only.
type AlertPath struct {
	RoomID uuid.UUID              `path:"roomId"`
	Kind   model.TrafficAlertKind `path:"kind"`
}

type putAlertInput struct {
	AlertPath
	Body PutTrafficAlertRequest
}

type roomResponse = httpapi.Response[CallRoomSummary]

// RegisterRoutes adds the call operations to api, and the room requests to hub.
func RegisterRoutes(api *httpapi.API, hub *realtime.Hub, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listCallRooms", Method: http.MethodGet, Path: "/call-rooms",
		Summary: "List the rooms around a city, nearest first", Tags: roomTags, Audience: access.Drivers,
	}, func(ctx context.Context, input *listInput) (*httpapi.Response[pagination.Page[CallRoomSummary]], error) {
		return httpapi.Respond(s.ListRooms(ctx, access.GetViewer(ctx), input.CityID, input.RadiusKm, input.Params))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "getTrafficRoom", Method: http.MethodGet, Path: "/traffic-rooms/{cityId}",
		Summary: "Get a city's traffic room", Tags: roomTags, Audience: access.Drivers,
	}, func(ctx context.Context, input *cityInput) (*roomResponse, error) {
		return httpapi.Respond(s.GetRoom(ctx, access.GetViewer(ctx), GetTrafficRoomID(input.CityID)))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "getCallRoom", Method: http.MethodGet, Path: "/call-rooms/{roomId}",
		Summary: "Get a room", Tags: roomTags, Audience: access.Drivers,
	}, func(ctx context.Context, input *roomInput) (*roomResponse, error) {
		return httpapi.Respond(s.GetRoom(ctx, access.GetViewer(ctx), input.RoomID))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "createCallRoom", Method: http.MethodPost, Path: "/call-rooms",
		Summary: "Create a room", Tags: roomTags, Audience: access.Drivers,
		RateLimit: httpapi.RateLimit{Count: 30, Window: time.Hour},
	}, func(ctx context.Context, input *httpapi.Request[CreateCallRoomRequest]) (*roomResponse, error) {
		return httpapi.Respond(s.CreateRoom(ctx, access.GetViewer(ctx), input.Body))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteCallRoom", Method: http.MethodDelete, Path: "/call-rooms/{roomId}",
		Summary: "Delete a room, as its creator", Tags: roomTags, Audience: access.Drivers,
	}, func(ctx context.Context, input *roomInput) (*httpapi.NoContent, error) {
		return nil, s.DeleteRoom(ctx, access.GetViewer(ctx).UserID, input.RoomID)
	})
	// The alert operations have no tags, because room:state carries their result.
	httpapi.Register(api, httpapi.Operation{
		ID: "putTrafficAlert", Method: http.MethodPut, Path: "/call-rooms/{roomId}/alerts/{kind}",
		Summary: "Post or replace the caller's alert of one kind", Audience: access.Drivers,
		RateLimit: httpapi.RateLimit{Count: 10, Window: time.Minute},
	}, func(ctx context.Context, input *putAlertInput) (*httpapi.NoContent, error) {
		return nil, s.PutAlert(ctx, input.buildAlert(ctx, input.Body.Note))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteTrafficAlert", Method: http.MethodDelete, Path: "/call-rooms/{roomId}/alerts/{kind}",
		Summary: "Clear the caller's alert of one kind", Audience: access.Drivers,
	}, func(ctx context.Context, input *AlertPath) (*httpapi.NoContent, error) {
		return nil, s.DeleteAlert(ctx, input.buildAlert(ctx, ""))
	})

	realtime.Handle(hub, "room:join", access.Drivers, s.handleJoin)
	realtime.Handle(hub, "room:leave", access.Drivers, s.handleLeave)
	realtime.Handle(hub, "room:watch", access.Drivers, s.handleWatch)
}

func (p AlertPath) buildAlert(ctx context.Context, note string) model.TrafficAlert {
	return model.TrafficAlert{RoomID: p.RoomID, AuthorID: access.GetViewer(ctx).UserID, Kind: p.Kind, Note: note}
}
