// Package streampage serves the web page of a public stream.
package streampage

import (
	"embed"
	"errors"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/stream"
	"highbeam/server/internal/webpage"
)

//go:embed templates static
var files embed.FS

var renderer = webpage.NewRenderer(files, nil)

// RegisterRoutes adds GET /s/:streamId to router, and the state that the page polls.
func RegisterRoutes(router fiber.Router, streams *stream.Service) {
	getStream := func(c fiber.Ctx) (stream.StreamDetail, error) {
		streamID, err := uuid.Parse(c.Params("streamId"))
		if err != nil {
			return stream.StreamDetail{}, apperror.ErrNotFound
		}
		return streams.GetStream(c.Context(), access.Viewer{}, streamID)
	}

	renderer.RegisterAssets(router)
	router.Get("/s/:streamId", func(c fiber.Ctx) error {
		detail, err := getStream(c)
		if errors.Is(err, apperror.ErrNotFound) {
			// A drivers-only stream looks like one that does not exist.
			return renderer.Render(c, fiber.StatusNotFound, "unavailable", webpage.Page{Title: "Live stream", IsNoIndex: true, Data: c.Params("streamId")})
		}
		if err != nil {
			return err
		}
		return renderer.Render(c, fiber.StatusOK, "stream", buildPage(detail))
	})
	router.Get("/s/:streamId/state", func(c fiber.Ctx) error {
		detail, err := getStream(c)
		if err != nil {
			return err
		}
		c.Set(fiber.HeaderCacheControl, "no-store")
		return c.JSON(detail.State)
	})
}

func buildPage(detail stream.StreamDetail) webpage.Page {
	page := webpage.Page{
		Title: detail.Title, Description: "A live stream by " + detail.Host.DisplayName + " on Highbeam.",
		IsNoIndex: true, Stylesheets: []string{"stream.css"}, Data: detail,
	}
	switch detail.State.Status {
	case model.StreamEnded:
		return page
	case model.StreamLive:
		page.ImageURL, page.Scripts = stream.GetThumbnailURL(detail.ID), []string{"hls.light.min.js"}
	case model.StreamScheduled:
	}
	nodeURL, _, _ := strings.Cut(detail.PlaylistURL, "/hls/")
	page.Scripts = append(page.Scripts, "stream.js")
	page.Sources = map[string][]string{"connect-src": {"'self'", nodeURL}, "media-src": {"'self'", "blob:", nodeURL}}
	return page
}
