// Package jobpage serves the public web page of a job.
package jobpage

import (
	"embed"
	"errors"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
	"highbeam/server/internal/webpage"
)

const previewLength = 160

//go:embed templates
var files embed.FS

var renderer = webpage.NewRenderer(files, nil)

type pageData struct {
	job.JobDetail
	IsOpen       bool
	Pay          string
	Facts        []fact
	Requirements []string
	// Posting is nil for a closed job, which search engines must drop.
	Posting jobPosting
}

// RegisterRoutes adds GET /j/:jobId to router.
func RegisterRoutes(router fiber.Router, jobs *job.Service) {
	router.Get("/j/:jobId", func(c fiber.Ctx) error {
		jobID, err := uuid.Parse(c.Params("jobId"))
		if err != nil {
			return webpage.RenderError(c, fiber.StatusNotFound)
		}
		detail, err := jobs.GetJob(c.Context(), access.Viewer{}, jobID)
		if errors.Is(err, apperror.ErrNotFound) {
			return webpage.RenderError(c, fiber.StatusNotFound)
		}
		if err != nil {
			return err
		}
		return renderer.Render(c, fiber.StatusOK, "job", buildPage(detail))
	})
}

func buildPage(detail job.JobDetail) webpage.Page {
	data := pageData{
		JobDetail: detail, IsOpen: detail.Status == model.JobOpen,
		Pay: FormatPay(detail.JobPay), Facts: listFacts(detail), Requirements: listRequirements(detail),
	}
	if data.IsOpen {
		data.Posting = buildPosting(detail)
	}
	return webpage.Page{
		Title:       detail.Title + " at " + detail.Business.Name,
		Description: text.Truncate(text.CollapseSpaces(detail.Description), previewLength),
		ImageURL:    detail.Business.LogoURL,
		IsNoIndex:   !data.IsOpen,
		Data:        data,
	}
}
