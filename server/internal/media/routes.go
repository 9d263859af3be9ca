package media

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"highbeam/server/internal/access"
	"highbeam/server/internal/apperror"
	"highbeam/server/internal/httpapi"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// multipartOverheadBytes allows for the boundaries, part headers and purpose field.
const multipartOverheadBytes = 16 << 10

// UploadedMedia describes a stored image. Its URLs are relative to the server.
type UploadedMedia struct {
	ID           uuid.UUID `json:"id"`
	URL          string    `json:"url"`
	ThumbnailURL string    `json:"thumbnailUrl"`
	Width        int       `json:"width"`
	Height       int       `json:"height"`
}

// The handler requires File, because Huma's own error for a missing file has no field path.
type uploadForm struct {
	File    huma.FormFile      `form:"file" required:"false" doc:"Required. JPEG, PNG or WebP of at most 10 MiB and 25 megapixels"`
	Purpose model.MediaPurpose `form:"purpose" required:"true" enum:"avatar,licence,logo,post,message"`
}

type uploadInput struct {
	RawBody huma.MultipartFormFiles[uploadForm]
}

type fileInput struct {
	ID uuid.UUID `path:"id"`
}

type fileOutput struct {
	ContentType  string `header:"Content-Type"`
	CacheControl string `header:"Cache-Control"`
	Body         []byte
}

// RegisterRoutes serves the media operations.
func RegisterRoutes(api *httpapi.API, service *Service) {
	httpapi.Register(api, httpapi.Operation{
		ID: "uploadMedia", Method: http.MethodPost, Path: "/media", Summary: "Upload an image",
		Tags: []string{"Media"}, Audience: access.SignedIn, Status: http.StatusCreated,
		MaxBodyBytes: MaxFileBytes + multipartOverheadBytes,
		RateLimit:    httpapi.RateLimit{Count: 60, Window: 10 * time.Minute},
	}, service.handleUpload)

	httpapi.Register(api, httpapi.Operation{
		ID: "getMedia", Method: http.MethodGet, Path: "/media/{id}",
		Summary: "Get an image as JPEG; a licence or message image needs a token",
		Tags:    []string{"Media"}, Audience: access.Public, ContentType: ContentType,
	}, service.createFileHandler(Full))

	httpapi.Register(api, httpapi.Operation{
		ID: "getMediaThumbnail", Method: http.MethodGet, Path: "/media/{id}/thumbnail",
		Summary: "Get an image's thumbnail as JPEG, under the image's access rule",
		Tags:    []string{"Media"}, Audience: access.Public, ContentType: ContentType,
	}, service.createFileHandler(Thumbnail))
}

func (s *Service) handleUpload(ctx context.Context, input *uploadInput) (*httpapi.Response[UploadedMedia], error) {
	form := input.RawBody.Data()
	if !form.File.IsSet {
		return nil, apperror.NewField("file", "required", "the form has no file part")
	}
	defer func() { _ = form.File.Close() }()
	stored, err := s.Store(ctx, access.GetViewer(ctx).UserID, form.Purpose, form.File)
	return httpapi.Respond(UploadedMedia{
		ID:           stored.ID,
		URL:          summary.BuildImageURL(&stored.ID),
		ThumbnailURL: summary.BuildThumbnailURL(&stored.ID),
		Width:        stored.Width,
		Height:       stored.Height,
	}, err)
}

func (s *Service) createFileHandler(variant Variant) func(context.Context, *fileInput) (*fileOutput, error) {
	return func(ctx context.Context, input *fileInput) (*fileOutput, error) {
		file, err := s.Open(ctx, input.ID, variant)
		if err != nil {
			return nil, err
		}
		return &fileOutput{ContentType: ContentType, CacheControl: file.CacheControl, Body: file.Content}, nil
	}
}
