package report

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
)

// CreateReportRequest reports one piece of content, or describes a problem when TargetType is other.
type CreateReportRequest struct {
	ID           *uuid.UUID             `json:"id,omitempty"`
	TargetType   model.ReportTargetType `json:"targetType"`
	TargetID     *uuid.UUID             `json:"targetId,omitempty" doc:"Required unless targetType is other"`
	Reason       model.ReportReason     `json:"reason"`
	Details      string                 `json:"details,omitempty" maxGraphemes:"1000" doc:"Required if targetType or reason is other"`
	ScreenshotID *uuid.UUID             `json:"screenshotId,omitempty" doc:"An image with the purpose message; read only if targetType is other"`
}

// RegisterRoutes adds the report operation to api.
func RegisterRoutes(api *httpapi.API, s *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "createReport", Method: http.MethodPost, Path: "/reports",
		Summary: "Report content to the moderators", Audience: access.Members,
		RateLimit: httpapi.RateLimit{Count: 30, Window: time.Hour},
	}, s.handleCreate)
}

func (s *Service) handleCreate(ctx context.Context, input *httpapi.Request[CreateReportRequest]) (*httpapi.NoContent, error) {
	return nil, s.CreateReport(ctx, access.GetViewer(ctx), input.Body)
}
