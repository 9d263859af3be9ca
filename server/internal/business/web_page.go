package business

import (
	"cmp"
	"context"
	"embed"
	"errors"
	"fmt"
	"html/template"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/job"
	"highbeam/server/internal/jobpage"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/webpage"
)

const (
	webPageJobCount  = 20
	webPagePostCount = 10
)

//go:embed templates static
var files embed.FS

var renderer = webpage.NewRenderer(files, template.FuncMap{"formatPay": jobpage.FormatPay})

type webPageData struct {
	BusinessPageDetail
	CategoryLabel string
	Jobs          []job.JobSummary
	Posts         []NewsPostSummary
}

// RegisterWebPage serves the public page of each business.
func RegisterWebPage(router fiber.Router, s *Service) {
	renderer.RegisterAssets(router)
	router.Get("/b/:pageId", s.renderWebPage)
}

func (s *Service) renderWebPage(c fiber.Ctx) error {
	pageID, err := uuid.Parse(c.Params("pageId"))
	if err != nil {
		return webpage.RenderError(c, fiber.StatusNotFound)
	}
	data, err := s.loadWebPageData(c.Context(), pageID)
	if errors.Is(err, apperror.ErrNotFound) {
		return webpage.RenderError(c, fiber.StatusNotFound)
	}
	if err != nil {
		return err
	}
	return renderer.Render(c, fiber.StatusOK, "business", webpage.Page{
		Title:       data.Name,
		Description: cmp.Or(data.Excerpt, data.CategoryLabel+" · "+data.City.Name),
		ImageURL:    data.LogoURL,
		Stylesheets: []string{"business.css"},
		Data:        data,
	})
}

func (s *Service) loadWebPageData(ctx context.Context, pageID uuid.UUID) (webPageData, error) {
	page, err := s.GetPage(ctx, uuid.Nil, pageID)
	if err != nil {
		return webPageData{}, err
	}
	jobs, err := s.listOpenJobs(ctx, pageID)
	if err != nil {
		return webPageData{}, err
	}
	posts, err := s.ListNewsPosts(ctx, uuid.Nil, pageID, pagination.Params{Limit: webPagePostCount})
	return webPageData{BusinessPageDetail: page, CategoryLabel: categoryLabels[page.Category], Jobs: jobs, Posts: posts.Items}, err
}

func (s *Service) listOpenJobs(ctx context.Context, pageID uuid.UUID) ([]job.JobSummary, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var jobIDs []uuid.UUID
	err := db.Table("jobs").Where("page_id = ?", pageID).Where(job.IsOpen(now)).
		Order("published_at DESC, id DESC").Limit(webPageJobCount).Pluck("id", &jobIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list open jobs of business page %s: %w", pageID, err)
	}
	summariesByID, err := job.ListSummaries(db, access.Viewer{}, jobIDs, now)
	var jobs []job.JobSummary
	for _, jobID := range jobIDs {
		if summary, isVisible := summariesByID[jobID]; isVisible {
			jobs = append(jobs, summary)
		}
	}
	return jobs, err
}
