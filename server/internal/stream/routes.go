package stream

import (
	"context"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/realtime"
)

var streamTags = []string{"Stream"}

type streamInput struct {
	StreamID uuid.UUID `path:"streamId"`
}

type thumbnailResponse struct {
	ContentType  string `header:"Content-Type"`
	CacheControl string `header:"Cache-Control"`
	Body         []byte
}

// RegisterRoutes adds the stream operations to api, the HLS files to router, and the chat requests to the hub.
func RegisterRoutes(api *httpapi.API, router fiber.Router, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listLiveStreams", Method: http.MethodGet, Path: "/streams",
		Summary: "List the streams on air, newest first", Tags: streamTags, Audience: access.Members,
	}, func(ctx context.Context, params *pagination.Params) (*httpapi.Response[pagination.Page[StreamSummary]], error) {
		return httpapi.Respond(s.ListLiveStreams(ctx, access.GetViewer(ctx), *params))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "getStream", Method: http.MethodGet, Path: "/streams/{streamId}",
		Summary: "Get a stream and its playlist URL", Tags: streamTags, Audience: access.Members,
	}, func(ctx context.Context, input *streamInput) (*httpapi.Response[StreamDetail], error) {
		return httpapi.Respond(s.GetStream(ctx, access.GetViewer(ctx), input.StreamID))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "getStreamThumbnail", Method: http.MethodGet, Path: "/streams/{streamId}/thumbnail",
		Summary: "Get the latest still of a stream on air", Audience: access.Public, ContentType: "image/jpeg",
	}, s.getThumbnail)
	httpapi.Register(api, httpapi.Operation{
		ID: "createStream", Method: http.MethodPost, Path: "/streams",
		Summary: "Start a stream", Tags: streamTags, Audience: access.Drivers,
		RateLimit: httpapi.RateLimit{Count: 30, Window: time.Hour},
	}, func(ctx context.Context, input *httpapi.Request[CreateStreamRequest]) (*httpapi.Response[HostedStream], error) {
		return httpapi.Respond(s.CreateStream(ctx, access.GetViewer(ctx), input.Body))
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "endStream", Method: http.MethodPost, Path: "/streams/{streamId}/end",
		Summary: "End a stream, as its host", Tags: streamTags, Audience: access.Drivers,
	}, func(ctx context.Context, input *streamInput) (*httpapi.Response[StreamState], error) {
		return httpapi.Respond(s.EndStream(ctx, access.GetViewer(ctx).UserID, input.StreamID))
	})
	router.Get("/hls/:token/:name", s.sendMediaFile)

	realtime.Handle(s.Hub, "stream:join", access.Members, s.handleJoin)
	realtime.Handle(s.Hub, "stream:leave", access.Members, handleLeave)
	realtime.Handle(s.Hub, "stream:chat", access.Members, s.handleChat)
	realtime.Handle(s.Hub, "stream:ban", access.Drivers, s.handleBan)
}

func (s *Service) getThumbnail(ctx context.Context, input *streamInput) (*thumbnailResponse, error) {
	viewer, _ := access.FindViewer(ctx)
	if access.Members.Authorize(viewer) != nil {
		viewer = access.Viewer{}
	}
	db := s.DB.WithContext(ctx)
	if _, err := findStream(db, viewer, input.StreamID); err != nil {
		return nil, err
	}
	jpeg, err := ReadThumbnail(db, input.StreamID)
	return &thumbnailResponse{ContentType: "image/jpeg", CacheControl: "private, max-age=10", Body: jpeg}, err
}
