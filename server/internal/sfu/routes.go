package sfu

import (
	"context"
	"net/http"
	"time"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
)

// RegisterRoutes serves the signalling of mediaRoom.
func RegisterRoutes(api *httpapi.API, mediaRoom MediaRoom) {
	httpapi.Register(api, httpapi.Operation{
		ID: "negotiateMedia", Method: http.MethodPost, Path: "/sfu/offers", Audience: access.Drivers,
		Summary:   "Answer a WebRTC offer on the node of a media room",
		RateLimit: httpapi.RateLimit{Count: 30, Window: time.Minute},
	}, func(ctx context.Context, input *httpapi.Request[MediaOffer]) (*httpapi.Response[MediaAnswer], error) {
		return httpapi.Respond(mediaRoom.Negotiate(ctx, access.GetViewer(ctx).UserID, input.Body))
	})
}
